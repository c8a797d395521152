import type { Role } from '@jianglin/contract';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Glyph } from '@/components/ui/Glyph';
import { TabBar } from '@/components/ui/TabBar';
import { useBadges } from '@/hooks/useBadges';
import { ROLE_TABS } from '@/lib/navigation';

const TAB_ICONS = {
  Home: 'home-variant',
  MyRequests: 'clipboard-text',
  JobFeed: 'compass',
  MyJobs: 'briefcase',
  OperatorQueue: 'inbox-full',
  CatalogueEditor: 'view-grid',
  Messages: 'chat-processing',
  Profile: 'account',
} as const;

export function RoleTabBar({
  activeRole,
  state,
  navigation,
}: BottomTabBarProps & { activeRole: Role }): ReactNode {
  const { t } = useTranslation();
  const { unreadMessageCount = 0 } = useBadges();
  const postAction = {
    label: t('common.tabs.PostRequest'),
    onPress: () => navigation.navigate('PostRequest'),
  };
  return (
    <TabBar
      centerAction={activeRole === 'customer' ? postAction : undefined}
      items={ROLE_TABS[activeRole].map((name) => {
        const label = t(`common.tabs.${name}`);
        const isActive = state.routes[state.index]?.name === name;
        const unreadCount = name === 'Messages' ? unreadMessageCount : 0;
        const icon = TAB_ICONS[name];
        return {
          key: name,
          label,
          'aria-label':
            unreadCount > 0 ? t('common.withUnreadCount', { label, unreadCount }) : label,
          isActive,
          badgeCount: unreadCount,
          renderIcon: (iconProps) => (
            <Glyph name={isActive ? icon : `${icon}-outline`} {...iconProps} />
          ),
          onPress: () => navigation.navigate(name),
        };
      })}
    />
  );
}
