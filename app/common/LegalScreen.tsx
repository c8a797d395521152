import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function LegalScreen(): ReactNode {
  return <AppScreen title="Legal">{null}</AppScreen>;
}
