import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useBadges } from '@/hooks/useBadges';

export function NotificationBell(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const unreadCount = useBadges().unreadNotificationCount ?? 0;
  const label = t('common.notifications');
  return (
    <IconButton
      icon={Bell}
      label={unreadCount > 0 ? t('common.withUnreadCount', { label, unreadCount }) : label}
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
