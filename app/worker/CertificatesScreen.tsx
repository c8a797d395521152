import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function CertificatesScreen(): ReactNode {
  return <AppScreen title="Certificates">{null}</AppScreen>;
}
