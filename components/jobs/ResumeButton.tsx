import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { useSetAvailability } from '@/hooks/useWorkerProfile';

export function ResumeButton(): ReactNode {
  const { t } = useTranslation();
  const setAvailability = useSetAvailability();
  return (
    <ActionButton
      label={t('worker.feed.resume')}
      isBusy={setAvailability.isPending}
      onPress={() => setAvailability.mutate({ body: { isPaused: false } })}
    />
  );
}
