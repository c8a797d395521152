import type { JobRequest } from '@jianglin/contract';
import { useEffect, useState } from 'react';
import {
  createBlankValues,
  createCopyValues,
  findDraft,
  type DraftFilter,
  type RequestDraft,
} from '@/lib/requestDraft';
import { createId } from '@/services/createId';
import { useAddresses } from './useAddresses';
import { useRequestDrafts } from './useRequestDrafts';

/** On a slow connection, the form opens without the default address after this time. */
const ADDRESS_TIMEOUT_MS = 3000;

interface InitialDraft {
  draft: RequestDraft;
  /** Present when `draft` was stored earlier. Replaces it with a fresh one. */
  startOver?: () => void;
}

/**
 * Resumes the stored draft that matches `filter`, or else creates one. The choice is made once,
 * so that data arriving later cannot replace what the user has typed. Undefined until then.
 */
export function useInitialDraft(
  filter: DraftFilter,
  sourceRequest: JobRequest | undefined,
): InitialDraft | undefined {
  const { isLoaded, drafts } = useRequestDrafts();
  const addressQuery = useAddresses();
  const [choice, setChoice] = useState<{ draft: RequestDraft; isResumed: boolean }>();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const isWaitingForAddresses =
    addressQuery.isLoading && addressQuery.failureCount === 0 && !hasTimedOut;

  useEffect(() => {
    if (!isWaitingForAddresses) return;
    const timer = setTimeout(() => setHasTimedOut(true), ADDRESS_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isWaitingForAddresses]);

  function startFreshDraft(): void {
    const values = sourceRequest
      ? createCopyValues(sourceRequest)
      : createBlankValues(filter.tradeId ?? '', addressQuery.data?.items[0]);
    setChoice({ draft: { id: createId(), values }, isResumed: false });
  }

  if (!choice && isLoaded && !isWaitingForAddresses) {
    const draft = findDraft(drafts, filter);
    if (draft) setChoice({ draft, isResumed: true });
    else startFreshDraft();
  }

  return (
    choice && { draft: choice.draft, startOver: choice.isResumed ? startFreshDraft : undefined }
  );
}
