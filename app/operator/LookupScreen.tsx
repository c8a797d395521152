import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function LookupScreen(): ReactNode {
  return <AppScreen title="Lookup">{null}</AppScreen>;
}
