import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function JobDetailScreen(): ReactNode {
  return <AppScreen title="JobDetail">{null}</AppScreen>;
}
