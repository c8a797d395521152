import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function AboutScreen(): ReactNode {
  return <AppScreen title="About">{null}</AppScreen>;
}
