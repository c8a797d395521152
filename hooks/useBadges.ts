import type { Badges } from '@jianglin/contract';
import { useRouteQuery } from './useRouteQuery';

/** Empty until the counts have loaded. */
export function useBadges(): Partial<Badges> {
  return useRouteQuery('getBadges', {}).data ?? {};
}
