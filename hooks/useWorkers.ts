import type { Review, WorkerDetail } from '@jianglin/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { usePagedRouteQuery, type PagedQuery } from './usePagedRouteQuery';
import { useRouteMutation, type RouteMutation } from './useRouteMutation';
import { useRouteQuery } from './useRouteQuery';

export function useWorker(userId: string): UseQueryResult<WorkerDetail> {
  return useRouteQuery('getWorker', { params: { userId } });
}

export function useWorkerReviews(userId: string): PagedQuery<Review> {
  return usePagedRouteQuery('listWorkerReviews', { params: { userId } });
}

export function useReplyToReview(): RouteMutation<'replyToReview'> {
  return useRouteMutation('replyToReview', ['orders']);
}
