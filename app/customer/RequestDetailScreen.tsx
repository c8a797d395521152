import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function RequestDetailScreen(): ReactNode {
  return <AppScreen title="RequestDetail">{null}</AppScreen>;
}
