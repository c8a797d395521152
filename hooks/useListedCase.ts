import { useState } from 'react';
import type { PagedQuery } from './usePagedRouteQuery';

export interface CaseQuery<Case> {
  /** Null when the case is no longer in its queue. */
  data: Case | null | undefined;
  error: Error | null;
  isFetching: boolean;
  refetch: () => unknown;
}

/** Reads one case from its queue's list, and keeps it after a decision removes it from the list. */
export function useListedCase<Case extends { id: string }>(
  { data: cases, error, isFetching, refetch }: PagedQuery<Case>,
  caseId: string,
): CaseQuery<Case> & { isDecided: boolean } {
  const listedCase = cases?.find(({ id }) => id === caseId);
  const [retainedCase, setRetainedCase] = useState<Case | null>(null);
  if (listedCase && !retainedCase) setRetainedCase(listedCase);
  const isDecided = cases !== undefined && !listedCase;
  return { data: isDecided ? retainedCase : listedCase, error, isFetching, refetch, isDecided };
}
