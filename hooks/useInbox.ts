import {
  NOTIFICATION_TYPES,
  type InboxNotification,
  type NotificationCategory,
} from '@jianglin/contract';
import { useMemo, useState } from 'react';
import { groupNotifications, type InboxNotice } from '@/lib/inboxNotices';
import { useToast } from '@/providers/ToastProvider';
import { useSwitchRole } from './useAppNavigation';
import { useOpenNotification } from './useOpenNotification';
import { usePagedRouteQuery, type PagedQuery } from './usePagedRouteQuery';
import { useRouteMutation, type RouteMutation } from './useRouteMutation';

export type InboxFilter = 'all' | 'unread' | NotificationCategory;

interface Inbox {
  query: PagedQuery<InboxNotification>;
  /** Undefined until the first page has loaded. */
  notices: InboxNotice[] | undefined;
  openNotice: (notice: InboxNotice) => void;
  dismissNotice: (notice: InboxNotice) => void;
}

function isIncluded({ type, readAt }: InboxNotification, filter: InboxFilter): boolean {
  if (filter === 'unread') return readAt === null;
  return filter === 'all' || NOTIFICATION_TYPES[type].category === filter;
}

function listIds({ notifications }: InboxNotice): string[] {
  return notifications.map(({ id }) => id);
}

export function useMarkNotificationsRead(): RouteMutation<'markNotificationsRead'> {
  return useRouteMutation('markNotificationsRead', ['notifications']);
}

export function useInbox(filter: InboxFilter): Inbox {
  const { showError } = useToast();
  const query = usePagedRouteQuery('listNotifications', {});
  const markRead = useMarkNotificationsRead();
  const dismiss = useRouteMutation('dismissNotifications', ['notifications']);
  const openNotification = useOpenNotification();
  const switchRole = useSwitchRole();
  // A dismissed notice leaves at once, and returns if the request fails.
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);

  const notices = useMemo(
    () =>
      query.data &&
      groupNotifications(
        query.data.filter((item) => isIncluded(item, filter) && !dismissedIds.includes(item.id)),
      ),
    [query.data, filter, dismissedIds],
  );

  function openNotice(notice: InboxNotice): void {
    const ids = listIds(notice);
    const isBurst = ids.length > 1;
    if (isBurst) markRead.mutate({ body: { ids } }, { onError: undefined });
    if (isBurst && notice.latest.type === 'new_job') switchRole('worker');
    else openNotification(notice.latest);
  }

  function dismissNotice(notice: InboxNotice): void {
    const ids = listIds(notice);
    setDismissedIds((currentIds) => [...currentIds, ...ids]);
    dismiss.mutateAsync({ body: { ids } }).catch((error: unknown) => {
      setDismissedIds((currentIds) => currentIds.filter((id) => !ids.includes(id)));
      showError(error);
    });
  }

  return { query, notices, openNotice, dismissNotice };
}
