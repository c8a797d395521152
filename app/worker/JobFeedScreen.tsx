import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function JobFeedScreen(): ReactNode {
  return (
    <AppScreen title="JobFeed" isTab>
      {null}
    </AppScreen>
  );
}
