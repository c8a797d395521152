import type { Badges, InboxNotification, Page, PageQuery } from '@jianglin/contract';
import { sql } from 'kysely';

import type { Serializable, UserContext } from '../core/context';
import { matchAnyId } from '../db/expressions';
import { fetchPage, getCreationKey } from '../db/pagination';

/** A badge shows "99+" beyond this, so counting stops here. */
const MAX_BADGE_COUNT = 100;

export function listNotifications(
  { db, userId }: UserContext,
  { cursor }: PageQuery,
): Promise<Page<Serializable<InboxNotification>>> {
  const query = db
    .selectFrom('notifications')
    .select(['id', 'type', 'requestId', 'orderId', 'tradeId', 'isSilent', 'readAt', 'createdAt'])
    .where('userId', '=', userId)
    .where('isDismissed', '=', false);
  return fetchPage(query, cursor, {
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
