import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function HomeScreen(): ReactNode {
  return (
    <AppScreen title="Home" isTab>
      {null}
    </AppScreen>
  );
}
