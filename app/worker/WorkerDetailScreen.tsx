import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function WorkerDetailScreen(): ReactNode {
  return <AppScreen title="WorkerDetail">{null}</AppScreen>;
}
