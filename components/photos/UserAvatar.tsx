import type { ReactNode } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { usePhotoSource } from '@/hooks/usePhotoSource';

interface UserAvatarProps {
  name: string;
  avatarUrl: string | null;
  size?: number;
}

export function UserAvatar({ name, avatarUrl, size }: UserAvatarProps): ReactNode {
  const source = usePhotoSource(avatarUrl, 'thumbnail');
  return <Avatar name={name} source={source} size={size} />;
}
