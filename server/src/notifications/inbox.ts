import {
  type Badges,
  type InboxNotification,
  NOTIFICATION_TYPES,
  type NotificationFilter,
  type NotificationQuery,
  type Page,
} from '@jianglin/contract';
import { type RawBuilder, sql } from 'kysely';

import type { Serializable, UserContext } from '../core/context';
import { matchAnyId } from '../db/expressions';
import { fetchPage, getCreationKey } from '../db/pagination';

/** A badge shows "99+" beyond this, so counting stops here. */
const MAX_BADGE_COUNT = 100;

function matchFilter(filter: NotificationFilter): RawBuilder<boolean> {
  if (filter === 'unread') return sql`read_at is null`;
  const types = Object.entries(NOTIFICATION_TYPES)
    .filter(([, { category }]) => category === filter)
    .map(([type]) => type);
  return sql`type = any(${types})`;
}

export function listNotifications(
  { db, userId }: UserContext,
  { cursor, filter }: NotificationQuery,
): Promise<Page<Serializable<InboxNotification>>> {
  const query = db
    .selectFrom('notifications')
    .select(['id', 'type', 'requestId', 'orderId', 'tradeId', 'isSilent', 'readAt', 'createdAt'])
    .where('userId', '=', userId)
    .where('isDismissed', '=', false);
  return fetchPage(filter ? query.where(matchFilter(filter)) : query, cursor, {
    columns: ['createdAt', 'id'],
    direction: 'desc',
    getKey: getCreationKey,
  });
}

/** Marks every unread notification when `ids` is undefined. */
export async function markNotificationsRead(
  { db, now, userId }: UserContext,
  ids: string[] | undefined,
): Promise<void> {
  const unread = db
    .updateTable('notifications')
    .set({ readAt: now })
    .where('userId', '=', userId)
    .where('readAt', 'is', null);
  await (ids ? unread.where('id', '=', matchAnyId(ids)) : unread).execute();
}

export async function markChatNotificationsRead(
  { db, now, userId }: UserContext,
  orderId: string,
): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ readAt: now })
    .where('userId', '=', userId)
    .where('orderId', '=', orderId)
    .where('type', '=', 'chat_message')
    .where('readAt', 'is', null)
    .execute();
}

/**
 * Deletes the notification of a thread's previous message, so that a run of messages from one
 * sender takes one row of the inbox.
 */
export async function deleteChatNotification(
  { db }: UserContext,
  notification: { userId: string; orderId: string; createdAt: Date },
): Promise<void> {
  await db
    .deleteFrom('notifications')
    .where((builder) => builder.and({ ...notification, type: 'chat_message' }))
    .execute();
}

/** The rows stay, so that editing a request does not announce the same job again. */
export async function dismissNotifications(context: UserContext, ids: string[]): Promise<void> {
  await markNotificationsRead(context, ids);
  await context.db
    .updateTable('notifications')
    .set({ isDismissed: true })
    .where('userId', '=', context.userId)
    .where('id', '=', matchAnyId(ids))
    .execute();
}

export function getBadges({ db, userId }: UserContext): Promise<Badges> {
  return db
    .selectNoFrom([
      sql<number>`(select count(*)::int from (
        select from notifications where user_id = ${userId} and read_at is null
        order by created_at desc limit ${sql.lit(MAX_BADGE_COUNT)}) as unread)`.as(
        'unreadNotificationCount',
      ),
      sql<number>`(select coalesce(sum(last_sequence - read_sequence), 0)::int from chat_threads
        where user_id = ${userId} and read_sequence < last_sequence)`.as('unreadMessageCount'),
    ])
    .executeTakeFirstOrThrow();
}
