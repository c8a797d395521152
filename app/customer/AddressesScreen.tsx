import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function AddressesScreen(): ReactNode {
  return <AppScreen title="Addresses">{null}</AppScreen>;
}
