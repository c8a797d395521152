import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function MyRequestsScreen(): ReactNode {
  return (
    <AppScreen title="MyRequests" isTab>
      {null}
    </AppScreen>
  );
}
