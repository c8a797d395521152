import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function NotificationsScreen(): ReactNode {
  return <AppScreen title="Notifications">{null}</AppScreen>;
}
