import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function SupportScreen(): ReactNode {
  return <AppScreen title="Support">{null}</AppScreen>;
}
