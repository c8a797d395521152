import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import { useToast } from '@/providers/ToastProvider';

export function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { showError, showSuccess } = useToast();
  return (text) =>
    setStringAsync(text).then(() => showSuccess(t('orders.detail.copied')), showError);
}
