import { NOTIFICATION_TYPES } from '@jianglin/contract';
import type { NotificationTarget, PushMessage, Role } from '@jianglin/contract';
import { useSessionStore } from '@/providers/SessionProvider';
import { useAppNavigation, useOpenTab } from './useAppNavigation';
import { useRouteMutation } from './useRouteMutation';

/** Orders and chats open in either role. */
const TARGET_ROLES: Partial<Record<NotificationTarget, Role>> = {
  request: 'customer',
  job: 'worker',
  feed: 'worker',
  certificates: 'worker',
};

/** Returns a function that marks a notification as read and opens its screen in the right role. */
export function useOpenNotification(): (notification: PushMessage) => void {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const { updateSession } = useSessionStore();
  const markRead = useRouteMutation('markNotificationsRead', ['notifications']);

  return ({ id, type, requestId, orderId }) => {
    // Offline, the notification stays unread and its cached screen still opens.
    markRead.mutate({ body: { ids: [id] } }, { onError: undefined });

    const { target } = NOTIFICATION_TYPES[type];
    const preferredRole = TARGET_ROLES[target];
    if (preferredRole) updateSession({ preferredRole });

    if (target === 'feed') openTab('JobFeed');
    if (target === 'certificates') navigation.navigate('Certificates');
    if (target === 'job' && requestId) navigation.navigate('JobDetail', { requestId });
    if (target === 'request' && requestId) navigation.navigate('RequestDetail', { requestId });
    if (target === 'order' && orderId) navigation.navigate('OrderDetail', { orderId });
    if (target === 'chat' && orderId) navigation.navigate('Chat', { orderId });
  };
}
