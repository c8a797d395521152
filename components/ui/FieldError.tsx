import { createContext, useContext, useEffect, useRef } from 'react';
import type { ComponentRef, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface ErrorScroller {
  scrollToError: (errorView: ComponentRef<typeof View>) => void;
  /** A change makes the errors that already show call `scrollToError` again. */
  submitCount: number | undefined;
}

/** Provided by a container that scrolls to an error when it appears. */
export const ErrorScrollerContext = createContext<ErrorScroller | null>(null);

export function FieldError({ message }: { message?: string }): ReactNode {
  const scroller = useContext(ErrorScrollerContext);
  const viewRef = useRef<ComponentRef<typeof View>>(null);
  useAnnouncement(message);

  useEffect(() => {
    if (message && viewRef.current) scroller?.scrollToError(viewRef.current);
  }, [message, scroller]);

  if (!message) return null;
  return (
    <View ref={viewRef}>
      <Text role="alert" variant="caption" weight="medium" color="destructive">
        {message}
      </Text>
    </View>
  );
}
