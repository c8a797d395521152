import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function ProfileScreen(): ReactNode {
  return (
    <AppScreen title="Profile" isTab>
      {null}
    </AppScreen>
  );
}
