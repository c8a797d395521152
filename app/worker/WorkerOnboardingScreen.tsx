import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function WorkerOnboardingScreen(): ReactNode {
  return <AppScreen title="WorkerOnboarding">{null}</AppScreen>;
}
