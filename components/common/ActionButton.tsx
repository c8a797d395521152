import { clsx } from 'clsx';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';

interface ActionButtonProps extends ComponentProps<typeof Button> {
  /** Turn off on all but one of a group of buttons. */
  hasOfflineMessage?: boolean;
}

export function OfflineActionMessage(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return (
    <Text variant="caption" color="warningText" className="text-center">
      {t('common.offline.action')}
    </Text>
  );
}

/** A button whose action needs the server. Offline, it is disabled and says why. */
export function ActionButton({
  hasOfflineMessage = true,
  isDisabled,
  className,
  ...buttonProps
}: ActionButtonProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <View className={clsx('gap-1.5', className)}>
      <Button {...buttonProps} isDisabled={isDisabled || !isOnline} />
      {hasOfflineMessage && <OfflineActionMessage />}
    </View>
  );
}
