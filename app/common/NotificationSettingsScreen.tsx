import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function NotificationSettingsScreen(): ReactNode {
  return <AppScreen title="NotificationSettings">{null}</AppScreen>;
}
