import type { JobRequest, ListTab, RequestDetail } from '@jianglin/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { usePagedRouteQuery, type PagedQuery } from './usePagedRouteQuery';
import { useRouteMutation, type RouteMutation } from './useRouteMutation';
import { useRouteQuery, useSetRouteData } from './useRouteQuery';

export function useRequests(tab: ListTab): PagedQuery<JobRequest> {
  return usePagedRouteQuery('listRequests', { query: { tab } });
}

/** An undefined `id` disables the query. */
export function useRequest(id: string | undefined): UseQueryResult<RequestDetail> {
  return useRouteQuery('getRequest', id ? { params: { id } } : null);
}

function useCacheRequest(): (request: RequestDetail) => void {
  const setRouteData = useSetRouteData();
  return (request) => setRouteData('getRequest', { params: { id: request.id } }, request);
}

export function usePublishRequest(): RouteMutation<'publishRequest'> {
  return useRouteMutation('publishRequest', ['requests'], useCacheRequest());
}

export function useEditRequest(): RouteMutation<'editRequest'> {
  return useRouteMutation('editRequest', ['requests'], useCacheRequest());
}

export function useCancelRequest(): RouteMutation<'cancelRequest'> {
  return useRouteMutation('cancelRequest', ['requests'], useCacheRequest());
}

export function useRepublishRequest(): RouteMutation<'republishRequest'> {
  return useRouteMutation('republishRequest', ['requests'], useCacheRequest());
}
