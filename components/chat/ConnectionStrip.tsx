import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useIsReconnecting } from '@/hooks/useChat';

/** `isOutdated`: messages are on screen, but the latest ones could not be read. */
export function ConnectionStrip({ isOutdated }: { isOutdated: boolean }): ReactNode {
  const { t } = useTranslation();
  const isReconnecting = useIsReconnecting();
  if (!isReconnecting && !isOutdated) return null;
  const message = t(isReconnecting ? 'chat.reconnecting' : 'common.errors.refreshFailed');
  return <Banner tone="warning" icon={WifiOff} message={message} isFullWidth />;
}
