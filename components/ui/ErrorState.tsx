import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useUiSettings } from '@/lib/uiSettings';
import { EmptyState } from './EmptyState';
import { useAnnouncement } from './useAnnouncement';

interface ErrorStateProps {
  title: string;
  message?: string;
  onRetry: () => void;
  isRetrying?: boolean;
}

export function ErrorState({ title, message, onRetry, isRetrying }: ErrorStateProps): ReactNode {
  const { labels } = useUiSettings();
  useAnnouncement(title);
  return (
    <EmptyState
      title={title}
      message={message}
      icon={CircleAlert}
      tone="error"
      action={{ label: labels.retry, onPress: onRetry, icon: RotateCw, isBusy: isRetrying }}
    />
  );
}
