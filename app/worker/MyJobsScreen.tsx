import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function MyJobsScreen(): ReactNode {
  return (
    <AppScreen title="MyJobs" isTab>
      {null}
    </AppScreen>
  );
}
