import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { useBadges } from '@/hooks/useBadges';
import { useMarkNotificationsRead } from '@/hooks/useInbox';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useIsScreenVisible } from '@/hooks/useIsScreenVisible';
import { listTypesShownOn, type NotifiedScreen } from '@/lib/notifiedScreens';

interface NotificationReadMarkerProps {
  screen: NotifiedScreen;
  /** Restricts marking to one request and its order. */
  requestId?: string;
}

/**
 * Marks notifications as read while the screen that shows their subject is visible. It is a
 * component, not a hook, so that a change of focus or badge does not re-render that screen.
 */
export function NotificationReadMarker({
  screen,
  requestId,
}: NotificationReadMarkerProps): ReactNode {
  const isVisible = useIsScreenVisible();
  const isOnline = useIsOnline();
  const { unreadNotificationCount = 0 } = useBadges();
  const { mutate } = useMarkNotificationsRead();
  const unreadCount = isVisible && isOnline ? unreadNotificationCount : 0;
  const previousUnreadCountRef = useRef(0);

  const markNotificationsRead = useEffectEvent(() => {
    // A failed call is repeated by the next notification, reconnection or visit.
    mutate({ body: { types: listTypesShownOn(screen), requestId } }, { onError: undefined });
  });

  useEffect(() => {
    // Marking lowers the count, which must not cause another call.
    if (unreadCount > previousUnreadCountRef.current) markNotificationsRead();
    previousUnreadCountRef.current = unreadCount;
  }, [unreadCount]);

  return null;
}
