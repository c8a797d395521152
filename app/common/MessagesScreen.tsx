import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function MessagesScreen(): ReactNode {
  return (
    <AppScreen title="Messages" isTab>
      {null}
    </AppScreen>
  );
}
