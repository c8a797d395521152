import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function OperatorQueueScreen(): ReactNode {
  return (
    <AppScreen title="OperatorQueue" isTab>
      {null}
    </AppScreen>
  );
}
