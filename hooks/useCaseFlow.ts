import { StackActions } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { playSuccessHaptic } from '@/lib/haptics';
import { useConnection } from '@/providers/SessionProvider';
import { useToast } from '@/providers/ToastProvider';
import { ApiError } from '@/services/api/apiError';
import { findNextEntry, type QueueEntry } from '@/services/operatorQueue';
import { useAppNavigation, useGoBack } from './useAppNavigation';

interface DecisionSubmission {
  sendDecision: () => Promise<unknown>;
  successMessage: string;
}

export interface CaseFlow {
  /** Rejects unless the case ends up decided, by this operator or by another. */
  submitDecision: (submission: DecisionSubmission) => Promise<void>;
  openNextCase: () => void;
  isBusy: boolean;
}

/** Without an `entry`, as after a look-up, the screen stays open after a decision. */
export function useCaseFlow(entry: QueueEntry | undefined): CaseFlow {
  const { api } = useConnection();
  const { showSuccess, showError } = useToast();
  const navigation = useAppNavigation();
  const goBack = useGoBack();

  function openEntry(nextEntry: QueueEntry | undefined): void {
    if (!navigation.isFocused()) return;
    if (!nextEntry) return goBack();
    navigation.dispatch(StackActions.replace(nextEntry.route.name, nextEntry.route.params));
  }

  const advance = useMutation({
    mutationFn: (currentEntry: QueueEntry) => findNextEntry(api, currentEntry),
    onSuccess: openEntry,
    onError: showError,
  });

  function openNextCase(): void {
    if (entry) advance.mutate(entry);
  }

  async function decideCase({ sendDecision, successMessage }: DecisionSubmission): Promise<void> {
    try {
      await sendDecision();
      playSuccessHaptic();
      showSuccess(successMessage);
    } catch (error) {
      if (!(error instanceof ApiError && error.code === 'already_decided')) throw error;
      showError(error);
    }
    openNextCase();
  }

  const decision = useMutation({ mutationFn: decideCase });

  return {
    submitDecision: decision.mutateAsync,
    openNextCase,
    isBusy: decision.isPending || advance.isPending,
  };
}
