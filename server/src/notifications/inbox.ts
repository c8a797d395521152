import {
  type Badges,
  type InboxNotification,
  NOTIFICATION_TYPES,
  type NotificationCategory,
  type NotificationQuery,
  type NotificationSelection,
  type Page,
} from '@jianglin/contract';
import { sql } from 'kysely';

import type { QueryContext, Serializable, UserContext } from '../core/context';
import { matchAnyId, UNREAD_MESSAGE_COUNT } from '../db/expressions';
import { getCreationKey, precompilePagedQuery } from '../db/pagination';
import { precompileQuery } from '../db/precompiledQuery';

/** A badge shows "99+" beyond this, so counting stops here. */
const MAX_BADGE_COUNT = 100;

const notificationsQuery = precompilePagedQuery(
  ({
    db,
    userId,
    types,
    isUnreadOnly,
  }: QueryContext<{ types: string[] | null; isUnreadOnly: boolean }>) =>
    db
      .selectFrom('notifications')
      .select(['id', 'type', 'requestId', 'orderId', 'tradeId', 'isSilent', 'readAt', 'createdAt'])
      .where('userId', '=', userId)
      .where('isDismissed', '=', false)
      .where(sql<boolean>`(${types}::text[] is null or type = any(${types}))`)
      .where(sql<boolean>`(read_at is null or not ${isUnreadOnly})`),
  { columns: ['createdAt', 'id'], direction: 'desc', getKey: getCreationKey },
);

function listTypesOfCategory(category: NotificationCategory): string[] {
  return Object.entries(NOTIFICATION_TYPES)
    .filter(([, definition]) => definition.category === category)
    .map(([type]) => type);
}

export function listNotifications(
  context: UserContext,
  { cursor, filter }: NotificationQuery,
): Promise<Page<Serializable<InboxNotification>>> {
  const isUnreadOnly = filter === 'unread';
  const types = filter && !isUnreadOnly ? listTypesOfCategory(filter) : null;
  return notificationsQuery.fetchPage({ ...context, types, isUnreadOnly }, cursor);
}

export async function markNotificationsRead(
  { db, now, userId }: UserContext,
  { ids, types, requestId }: NotificationSelection,
): Promise<void> {
  let unread = db
    .updateTable('notifications')
    .set({ readAt: now })
    .where('userId', '=', userId)
    .where('readAt', 'is', null);
  if (ids) unread = unread.where('id', '=', matchAnyId(ids));
  if (types) unread = unread.where(sql<boolean>`type = any(${types}::text[])`);
  if (requestId) unread = unread.where('requestId', '=', requestId);
  await unread.execute();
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
  await markNotificationsRead(context, { ids });
  await context.db
    .updateTable('notifications')
    .set({ isDismissed: true })
    .where('userId', '=', context.userId)
    .where('id', '=', matchAnyId(ids))
    .execute();
}

const badgesQuery = precompileQuery(({ db, userId }: QueryContext) =>
  db.selectNoFrom([
    sql<number>`(select count(*)::int from (
        select from notifications where user_id = ${userId} and read_at is null
        order by created_at desc limit ${sql.lit(MAX_BADGE_COUNT)}) as unread)`.as(
      'unreadNotificationCount',
    ),
    sql<number>`(select coalesce(sum(${UNREAD_MESSAGE_COUNT}), 0)::int from chat_threads
        where user_id = ${userId} and read_sequence < last_sequence)`.as('unreadMessageCount'),
  ]),
);

export function getBadges(context: UserContext): Promise<Badges> {
  return badgesQuery.executeTakeFirstOrThrow(context);
}
