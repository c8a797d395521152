import type { Job, JobDetail, ListTab, Page, RouteResponse } from '@jianglin/contract';
import type { InfiniteData, QueryClient, UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useConnection } from '@/providers/SessionProvider';
import { usePagedRouteQuery, type PagedQuery } from './usePagedRouteQuery';
import { useRouteMutation, type RouteMutation } from './useRouteMutation';
import { useRouteQuery, useSetRouteData } from './useRouteQuery';

type JobQuery = Pick<UseQueryResult<JobDetail>, 'data' | 'error' | 'isFetching' | 'refetch'>;

export function useFeedSummary(): UseQueryResult<RouteResponse<'getFeedSummary'>> {
  return useRouteQuery('getFeedSummary', {});
}

export function useJobs(tab: ListTab): PagedQuery<JobDetail> {
  return usePagedRouteQuery('listJobs', { query: { tab } });
}

/** The worker's quoted prices by job id, from the loaded pages of their active jobs. */
export function useStandingQuotes(): Map<string, number | undefined> {
  const { data: jobs = [] } = useJobs('active');
  return new Map(jobs.map((job) => [job.id, job.response?.quoteCny]));
}

/** A row of `listJobs` comes first, since a feed row lacks the worker's own response. */
function findListedJob(queryClient: QueryClient, id: string): JobDetail | undefined {
  const row = ['listJobs', 'listFeed']
    .flatMap((name) => queryClient.getQueriesData<InfiniteData<Page<Job>>>({ queryKey: [name] }))
    .flatMap(([, data]) => data?.pages ?? [])
    .flatMap((page) => page.items)
    .find((job) => job.id === id);
  return row && { responseCount: 0, response: null, order: null, ...row };
}

/** Until the job has loaded, and offline, `data` is its cached list row. */
export function useJob(id: string): JobQuery {
  const { queryClient } = useConnection();
  const { data, error, isFetching, refetch } = useRouteQuery('getJob', { params: { id } });
  const listedJob = useMemo(() => findListedJob(queryClient, id), [queryClient, id]);
  return { data: data ?? listedJob, error, isFetching, refetch };
}

export function useSubmitResponse(job: JobDetail): RouteMutation<'submitResponse'> {
  const setRouteData = useSetRouteData();
  return useRouteMutation('submitResponse', ['jobs'], (response) =>
    setRouteData('getJob', { params: { id: job.id } }, { ...job, response }),
  );
}

export function useWithdrawResponse(job: JobDetail): RouteMutation<'withdrawResponse'> {
  const setRouteData = useSetRouteData();
  return useRouteMutation('withdrawResponse', ['jobs'], (response) =>
    setRouteData('getJob', { params: { id: job.id } }, { ...job, response }),
  );
}
