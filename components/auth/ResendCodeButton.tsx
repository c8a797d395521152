import { useMutation } from '@tanstack/react-query';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { useNow } from '@/hooks/useNow';
import { useSignIn } from '@/hooks/useSignIn';
import { useToast } from '@/providers/ToastProvider';

interface ResendCodeButtonProps {
  phone: string;
  initialResendAt: string;
  onResent: () => void;
}

export function ResendCodeButton({
  phone,
  initialResendAt,
  onResent,
}: ResendCodeButtonProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess, showError } = useToast();
  const { requestCode } = useSignIn();
  const now = useNow();
  const resend = useMutation({
    mutationFn: requestCode,
    onSuccess() {
      showSuccess(t('auth.code.resent'));
      onResent();
    },
    onError: showError,
  });
  const seconds = differenceInSeconds(resend.data ?? initialResendAt, now, {
    roundingMethod: 'ceil',
  });
  return (
    <ActionButton
      label={seconds > 0 ? t('auth.code.resendCountdown', { seconds }) : t('auth.code.resend')}
      variant="text"
      size="small"
      isDisabled={seconds > 0}
      isBusy={resend.isPending}
      hasOfflineMessage={false}
      onPress={() => resend.mutate(phone)}
    />
  );
}
