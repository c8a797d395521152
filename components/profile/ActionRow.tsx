import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { useIsOnline } from '@/hooks/useIsOnline';
import { colors } from '@/lib/theme';

interface ActionRowProps extends Omit<ComponentProps<typeof ListRow>, 'trailing'> {
  isBusy: boolean;
}

/** A row whose action needs the server. Offline, it cannot be pressed and says why. */
export function ActionRow({
  isBusy,
  description,
  onPress,
  ...rowProps
}: ActionRowProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <ListRow
      {...rowProps}
      description={isOnline ? description : t('common.offline.action')}
      trailing={
        isBusy && <ActivityIndicator aria-label={t('common.ui.loading')} color={colors.sage} />
      }
      onPress={isOnline && !isBusy ? onPress : undefined}
    />
  );
}
