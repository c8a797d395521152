import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function OrderCaseScreen(): ReactNode {
  return <AppScreen title="OrderCase">{null}</AppScreen>;
}
