import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTransition, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useIsOnline } from '@/hooks/useIsOnline';

/** The alternative to pull to refresh for those who cannot drag. */
export function RefreshButton({ onRefresh }: { onRefresh: () => Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isRefreshing, startRefresh] = useTransition();
  return (
    <IconButton
      icon={RefreshCw}
      label={t('common.refresh')}
      isDisabled={!isOnline || isRefreshing}
      onPress={() =>
        startRefresh(async () => {
          await onRefresh();
        })
      }
    />
  );
}
