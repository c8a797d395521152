import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppScreen } from '@/components/common/AppScreen';
import { CATEGORY_STYLES } from '@/components/notifications/categoryStyles';
import { QuietHoursCard } from '@/components/notifications/QuietHoursCard';
import { RowGroup } from '@/components/ui/RowGroup';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMe } from '@/hooks/useMe';
import { useNotificationSettings } from '@/hooks/useNotificationSettings';

const CATEGORIES = ['newJobs', 'quotes', 'orders', 'chat'] as const;

export function NotificationSettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isWorker = useMe().roles.includes('worker');
  const { settings, updateSettings } = useNotificationSettings();
  return (
    <AppScreen title={t('notifications.settings.title')}>
      <View className="gap-2">
        <RowGroup>
          {CATEGORIES.filter((category) => isWorker || category !== 'newJobs').map((category) => (
            <SwitchRow
              key={category}
              icon={CATEGORY_STYLES[category].icon}
              label={t(`notifications.settings.categories.${category}.title`)}
              description={t(`notifications.settings.categories.${category}.description`)}
              isOn={settings[category]}
              isDisabled={!isOnline}
              onChange={(isOn) => updateSettings({ [category]: isOn })}
            />
          ))}
        </RowGroup>
        <Text variant="caption" color="muted" className="px-1">
          {t(isOnline ? 'notifications.settings.hint' : 'common.offline.action')}
        </Text>
      </View>
      {isWorker && settings.newJobs && (
        <QuietHoursCard
          value={settings.quietHours}
          isDisabled={!isOnline}
          onChange={(quietHours) => updateSettings({ quietHours })}
        />
      )}
    </AppScreen>
  );
}
