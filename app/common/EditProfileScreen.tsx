import type { ReactNode } from 'react';
import { AppScreen } from '@/components/common/AppScreen';

export function EditProfileScreen(): ReactNode {
  return <AppScreen title="EditProfile">{null}</AppScreen>;
}
