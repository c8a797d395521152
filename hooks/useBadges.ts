import type { Badges } from '@jianglin/contract';
import { useRouteQuery } from './useRouteQuery';

const NO_BADGES: Badges = { unreadNotificationCount: 0, unreadMessageCount: 0 };

export function useBadges(): Badges {
  return useRouteQuery('getBadges', {}).data ?? NO_BADGES;
}
