import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function TradeGroupScreen(): ReactNode {
  return <AppScreen title="TradeGroup">{null}</AppScreen>;
}
