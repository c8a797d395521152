import type { InboxNotification, NotificationFilter } from '@jianglin/contract';
import { useMemo, useState } from 'react';
import { groupNotifications, type InboxNotice } from '@/lib/inboxNotices';
import { useToast } from '@/providers/ToastProvider';
import { useSwitchRole } from './useAppNavigation';
import { useOpenNotification } from './useOpenNotification';
import { usePagedRouteQuery, type PagedQuery } from './usePagedRouteQuery';
import { useRouteMutation, type RouteMutation } from './useRouteMutation';

export type InboxFilter = 'all' | NotificationFilter;

interface Inbox {
  query: PagedQuery<InboxNotification>;
  /** Undefined until the first page has loaded. */
  notices: InboxNotice[] | undefined;
  openNotice: (notice: InboxNotice) => void;
  dismissNotice: (notice: InboxNotice) => void;
}

function listIds({ notifications }: InboxNotice): string[] {
  return notifications.map(({ id }) => id);
}

export function useMarkNotificationsRead(): RouteMutation<'markNotificationsRead'> {
  return useRouteMutation('markNotificationsRead', ['notifications']);
}

export function useInbox(filter: InboxFilter): Inbox {
  const { showError } = useToast();
  const query = usePagedRouteQuery('listNotifications', {
    query: filter === 'all' ? {} : { filter },
  });
  const markRead = useMarkNotificationsRead();
  const dismiss = useRouteMutation('dismissNotifications', ['notifications']);
  const openNotification = useOpenNotification();
  const switchRole = useSwitchRole();
  // A dismissed notice leaves at once, and returns if the request fails.
  const [dismissedIds, setDismissedIds] = useState<string[]>([]);

  const notices = useMemo(
    () =>
      query.data &&
      groupNotifications(query.data.filter((item) => !dismissedIds.includes(item.id))),
    [query.data, dismissedIds],
  );

  function openNotice(notice: InboxNotice): void {
    const ids = listIds(notice);
    if (ids.length === 1) return openNotification(notice.latest);
    // A burst opens the Job Feed, which is the worker's first tab.
    markRead.mutate({ body: { ids } }, { onError: undefined });
    switchRole('worker');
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
