import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function ReviewScreen(): ReactNode {
  return <AppScreen title="Review">{null}</AppScreen>;
}
