import type {
  CertificateCase,
  FlagCase,
  OrderCase,
  QueueCounts,
  ReportCase,
  WorkerCase,
  WorkerCaseQuery,
} from '@jianglin/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { usePagedRouteQuery, type PagedQuery } from './usePagedRouteQuery';
import { useRouteMutation, type RouteMutation } from './useRouteMutation';
import { useRouteQuery, useSetRouteData } from './useRouteQuery';

export function useQueueCounts(): UseQueryResult<QueueCounts> {
  return useRouteQuery('getQueueCounts', {});
}

export function useWorkerCases(
  verification: WorkerCaseQuery['verification'],
): PagedQuery<WorkerCase> {
  return usePagedRouteQuery('listWorkerCases', { query: { verification } });
}

export function useWorkerCase(userId: string): UseQueryResult<WorkerCase> {
  return useRouteQuery('getWorkerCase', { params: { userId } });
}

export function useDisputes(): PagedQuery<OrderCase> {
  return usePagedRouteQuery('listDisputes', { query: {} });
}

export function useReportCases(): PagedQuery<ReportCase> {
  return usePagedRouteQuery('listReportCases', { query: {} });
}

export function useCertificateCases(): PagedQuery<CertificateCase> {
  return usePagedRouteQuery('listCertificateCases', { query: {} });
}

export function useFlagCases(): PagedQuery<FlagCase> {
  return usePagedRouteQuery('listFlagCases', { query: {} });
}

export function useDecideVerification(): RouteMutation<'decideVerification'> {
  const setRouteData = useSetRouteData();
  return useRouteMutation('decideVerification', ['operator'], (worker) =>
    setRouteData('getWorkerCase', { params: { userId: worker.userId } }, worker),
  );
}

export function useResolveReport(): RouteMutation<'resolveReport'> {
  return useRouteMutation('resolveReport', ['operator']);
}

export function useDecideCertificate(): RouteMutation<'decideCertificate'> {
  return useRouteMutation('decideCertificate', ['operator']);
}

export function useResolveFlag(): RouteMutation<'resolveFlag'> {
  return useRouteMutation('resolveFlag', ['operator']);
}

export function useCreateTrade(): RouteMutation<'createTrade'> {
  return useRouteMutation('createTrade', ['catalogue']);
}

export function useUpdateTrade(): RouteMutation<'updateTrade'> {
  return useRouteMutation('updateTrade', ['catalogue']);
}
