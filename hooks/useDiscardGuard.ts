import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '@/providers/DialogProvider';
import { useAppNavigation } from './useAppNavigation';

export function useDiscardConfirmation(): () => Promise<boolean> {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

/** Asks before the screen closes with unsaved input. Call the result after a successful save. */
export function useDiscardGuard(hasUnsavedInput: boolean, onDiscard?: () => void): () => void {
  const navigation = useAppNavigation();
  const confirmDiscard = useDiscardConfirmation();
  const isReleasedRef = useRef(false);
  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (!isReleasedRef.current) {
      if (!(await confirmDiscard())) return;
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });
  return () => {
    isReleasedRef.current = true;
  };
}
