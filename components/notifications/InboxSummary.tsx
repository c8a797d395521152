import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ActionButton } from '@/components/common/ActionButton';
import { formatBadgeCount } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useBadges } from '@/hooks/useBadges';
import { useMarkNotificationsRead } from '@/hooks/useInbox';

export function InboxSummary(): ReactNode {
  const { t } = useTranslation();
  const unreadCount = useBadges().unreadNotificationCount;
  const markRead = useMarkNotificationsRead();
  if (unreadCount === undefined) return null;
  const hasUnread = unreadCount > 0;
  return (
    <View className="flex-row flex-wrap items-center gap-3 rounded-2xl bg-sageDark p-4">
      <View className="shrink grow flex-row items-center gap-3">
        <View className="size-11 items-center justify-center rounded-xl bg-white/15">
          <Icon icon={hasUnread ? Bell : CheckCheck} color="white" />
        </View>
        <Text variant="heading" color="white" className="shrink">
          {hasUnread
            ? t('notifications.unread', { countText: formatBadgeCount(unreadCount) })
            : t('notifications.allRead')}
        </Text>
      </View>
      {hasUnread && (
        <ActionButton
          label={t('notifications.markAllRead')}
          variant="secondary"
          size="small"
          hasOfflineMessage={false}
          isDisabled={markRead.isPending}
          onPress={() => markRead.mutate({ body: {} })}
        />
      )}
    </View>
  );
}
