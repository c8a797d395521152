import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function BlockedUsersScreen(): ReactNode {
  return <AppScreen title="BlockedUsers">{null}</AppScreen>;
}
