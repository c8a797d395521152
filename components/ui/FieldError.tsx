import type { ReactNode } from 'react';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message?: string }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" weight="medium" color="destructive">
      {message}
    </Text>
  );
}
