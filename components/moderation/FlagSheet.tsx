import type { FlagSubjectType } from '@jianglin/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet } from '@/components/forms/ReasonSheet';
import { CheckboxRow } from '@/components/ui/CheckboxRow';
import { useCreateFlag } from '@/hooks/useBlocks';
import { useToast } from '@/providers/ToastProvider';

export interface FlagSubjectProps {
  subjectType: FlagSubjectType;
  subjectId: string;
  /** Called when the flag also blocked the author. */
  onBlocked?: () => void;
}

interface FlagSheetProps extends FlagSubjectProps {
  isOpen: boolean;
  onClose: () => void;
}

export function FlagSheet({
  isOpen,
  onClose,
  subjectType,
  subjectId,
  onBlocked,
}: FlagSheetProps): ReactNode {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const createFlag = useCreateFlag();
  const [shouldBlockAuthor, setShouldBlockAuthor] = useState(false);
  const reasonGroup = subjectType === 'reply' ? 'review' : subjectType;

  function handleClose(): void {
    setShouldBlockAuthor(false);
    onClose();
  }

  async function handleSubmit({ reason }: { reason: string }): Promise<void> {
    await createFlag.mutateAsync({ body: { subjectType, subjectId, reason, shouldBlockAuthor } });
    showSuccess(t('moderation.flag.sent'));
    if (shouldBlockAuthor) onBlocked?.();
  }

  return (
    <ReasonSheet
      isOpen={isOpen}
      onClose={handleClose}
      title={t(`moderation.flag.title.${subjectType}`)}
      message={t('moderation.flag.message')}
      presets={t(`moderation.flag.reasons.${reasonGroup}`, { returnObjects: true })}
      submitLabel={t('moderation.flag.submit')}
      onSubmit={handleSubmit}
    >
      <CheckboxRow
        label={t('moderation.flag.alsoBlock')}
        description={t('moderation.block.effect')}
        isChecked={shouldBlockAuthor}
        onChange={setShouldBlockAuthor}
      />
    </ReasonSheet>
  );
}
