import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useRepublishRequest } from '@/hooks/useRequests';
import { playSuccessHaptic } from '@/lib/haptics';
import { useToast } from '@/providers/ToastProvider';
import { getErrorMessage, isClientError } from '@/services/api/apiError';

export function RepublishButton({ requestId }: { requestId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { showError, showSuccess, showToast } = useToast();
  const republish = useRepublishRequest();

  function handleSuccess({ id }: { id: string }): void {
    playSuccessHaptic();
    showSuccess(t('requests.republish.done'));
    navigation.replace('RequestDetail', { requestId: id });
  }

  function handleError(error: Error): void {
    // A field error is an ended slot or a deactivated trade, which the form lets the customer change.
    const hasFieldError = isClientError(error) && Object.keys(error.fields).length > 0;
    if (!hasFieldError) return showError(error);
    showToast({ tone: 'info', message: getErrorMessage(error) });
    navigation.navigate('PostRequest', { copyRequestId: requestId });
  }

  return (
    <ActionButton
      label={t('requests.republish.action')}
      icon={RotateCcw}
      isBusy={republish.isPending}
      onPress={() =>
        republish.mutate(
          { params: { id: requestId } },
          { onSuccess: handleSuccess, onError: handleError },
        )
      }
    />
  );
}
