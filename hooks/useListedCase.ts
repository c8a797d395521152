import { useEffect, useState } from 'react';
import type { PagedQuery } from './usePagedRouteQuery';

export interface CaseQuery<Case> {
  /** Null when the case had left its queue before it was opened. */
  data: Case | null | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Reads one case from its queue's list, and keeps it after a decision removes it from the list. */
export function useListedCase<Case extends { id: string }>(
  listQuery: PagedQuery<Case>,
  caseId: string,
): CaseQuery<Case> & { isDecided: boolean } {
  const { data: cases, error, isFetching, hasNextPage, fetchNextPage, refetch } = listQuery;
  const listedCase = cases?.find(({ id }) => id === caseId);
  const [retainedCase, setRetainedCase] = useState<Case>();
  if (listedCase && !retainedCase) setRetainedCase(listedCase);
  const isMissing = cases !== undefined && !listedCase && !isFetching && !error;
  const isDecided = isMissing && !hasNextPage;

  useEffect(() => {
    if (isMissing && hasNextPage) void fetchNextPage();
  }, [cases, isMissing, hasNextPage, fetchNextPage]);

  const data = listedCase ?? retainedCase ?? (isDecided ? null : undefined);
  return { data, error, isFetching, refetch, isDecided };
}
