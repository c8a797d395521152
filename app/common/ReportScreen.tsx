import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function ReportScreen(): ReactNode {
  return <AppScreen title="Report">{null}</AppScreen>;
}
