import type { WorkerSummary } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { useBlockUser } from '@/hooks/useBlocks';
import { useConfirmation } from '@/providers/DialogProvider';

export function BlockWorkerButton({ worker }: { worker: WorkerSummary }): ReactNode {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const blockUser = useBlockUser();

  async function handlePress(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('moderation.block.confirmTitle', { name: worker.displayName }),
      message: t('moderation.block.effect'),
      confirmLabel: t('moderation.block.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) blockUser.mutate({ body: { userId: worker.userId } });
  }

  return (
    <ActionButton
      label={t('moderation.block.confirm')}
      aria-label={t('moderation.block.action')}
      variant="destructiveText"
      size="small"
      hasOfflineMessage={false}
      isBusy={blockUser.isPending}
      onPress={handlePress}
    />
  );
}
