import { getChinaDate, type InboxNotification } from '@jianglin/contract';

const MAX_BURST_GAP_MS = 10 * 60_000;
/** Keeps a notice's ids within what one read or dismiss request accepts. */
const MAX_BURST_SIZE = 99;

/** One card of the inbox. */
export interface InboxNotice {
  latest: InboxNotification;
  /** Newest first. More than one for a burst of new jobs. */
  notifications: InboxNotification[];
}

function isPartOfBurst({ notifications }: InboxNotice, older: InboxNotification): boolean {
  const newer = notifications.at(-1);
  return (
    older.type === 'new_job' &&
    newer?.type === 'new_job' &&
    notifications.length < MAX_BURST_SIZE &&
    Date.parse(newer.createdAt) - Date.parse(older.createdAt) <= MAX_BURST_GAP_MS &&
    getChinaDate(newer.createdAt) === getChinaDate(older.createdAt)
  );
}

/** `notifications` is newest first. */
export function groupNotifications(notifications: InboxNotification[]): InboxNotice[] {
  const notices: InboxNotice[] = [];
  for (const notification of notifications) {
    const notice = notices.at(-1);
    if (notice && isPartOfBurst(notice, notification)) notice.notifications.push(notification);
    else notices.push({ latest: notification, notifications: [notification] });
  }
  return notices;
}
