import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function OrderDetailScreen(): ReactNode {
  return <AppScreen title="OrderDetail">{null}</AppScreen>;
}
