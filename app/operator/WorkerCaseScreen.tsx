import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function WorkerCaseScreen(): ReactNode {
  return <AppScreen title="WorkerCase">{null}</AppScreen>;
}
