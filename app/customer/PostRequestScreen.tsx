import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function PostRequestScreen(): ReactNode {
  return <AppScreen title="PostRequest">{null}</AppScreen>;
}
