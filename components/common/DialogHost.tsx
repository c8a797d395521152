import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '@/components/ui/Dialog';
import { useCurrentDialog } from '@/providers/DialogProvider';

export function DialogHost(): ReactNode {
  const { t } = useTranslation();
  const dialog = useCurrentDialog();
  if (!dialog) return null;
  const { confirmLabel, cancelLabel = t('common.cancel'), isDestructive, onAnswer } = dialog;
  return (
    <Dialog
      isOpen
      title={dialog.title}
      message={dialog.message}
      confirm={{ label: confirmLabel, isDestructive, onPress: () => onAnswer(true) }}
      cancelLabel={cancelLabel ?? undefined}
      onClose={() => onAnswer(false)}
    />
  );
}
