import type { Block } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { useUnblockUser } from '@/hooks/useBlocks';
import { useToast } from '@/providers/ToastProvider';

export function UnblockButton({
  user,
}: {
  user: Pick<Block, 'userId' | 'displayName'>;
}): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const unblockUser = useUnblockUser();
  return (
    <ActionButton
      label={t('moderation.block.undo')}
      aria-label={t('moderation.block.undoFor', { name: user.displayName })}
      variant="secondary"
      size="small"
      hasOfflineMessage={false}
      isBusy={unblockUser.isPending}
      onPress={() =>
        unblockUser.mutate(
          { params: { userId: user.userId } },
          { onSuccess: () => showSuccess(t('moderation.block.undone')) },
        )
      }
    />
  );
}
