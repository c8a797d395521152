import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function ChatScreen(): ReactNode {
  return <AppScreen title="Chat">{null}</AppScreen>;
}
