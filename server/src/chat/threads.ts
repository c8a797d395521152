import {
  ACTIVE_ORDER_STATUSES,
  type ChatThread,
  type Page,
  type PageQuery,
} from '@jianglin/contract';
import { sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import {
  isOperator,
  type QueryContext,
  type Serializable,
  type UserContext,
} from '../core/context';
import { selectDisplayName } from '../core/displayName';
import { createNotFoundError } from '../core/errors';
import type { Row } from '../db/database';
import { UNREAD_MESSAGE_COUNT } from '../db/expressions';
import { precompilePagedQuery } from '../db/pagination';
import { markChatNotificationsRead } from '../notifications/inbox';
import { isOrderParty } from '../orders/access';
import { publishDataChange } from '../realtime/events';

export function getOwnThread(
  { db, userId }: UserContext,
  orderId: string,
): Promise<Row<'chatThreads'>> {
  return db
    .selectFrom('chatThreads')
    .selectAll()
    .where('orderId', '=', orderId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** The parties may read an order's chat, and an operator may once it is disputed or reported. */
export async function canReadChat(context: UserContext, orderId: string): Promise<boolean> {
  if (await isOrderParty(context, orderId)) return true;
  if (!isOperator(context)) return false;
  const { rows } = await sql`
    select from order_events where order_id = ${orderId} and status = 'disputed'
    union all select from reports where order_id = ${orderId}`.execute(context.db);
  return rows.length > 0;
}

const threadsQuery = precompilePagedQuery(
  ({ db, userId, language }: QueryContext) =>
    db
      .selectFrom('chatThreads')
      .innerJoin('orders', 'orders.id', 'chatThreads.orderId')
      .innerJoin('users', 'users.id', 'chatThreads.counterpartId')
      .select(['orderId', 'orders.status as orderStatus', 'tradeId', 'updatedAt'])
      .select(({ selectFrom }) => [
        'avatarUrl as counterpartAvatarUrl',
        selectDisplayName('users', language).as('counterpartName'),
        UNREAD_MESSAGE_COUNT.as('unreadCount'),
        jsonObjectFrom(
          selectFrom('messages')
            .selectAll()
            .whereRef('messages.orderId', '=', 'chatThreads.orderId')
            .whereRef('sequence', '=', 'lastSequence'),
        ).as('lastMessage'),
      ])
      .where('userId', '=', userId)
      .where(sql<boolean>`(last_sequence > 0 or orders.status = any(${ACTIVE_ORDER_STATUSES}))`),
  {
    columns: ['updatedAt', 'orderId'],
    direction: 'desc',
    getKey: (thread) => [thread.updatedAt, thread.orderId],
  },
);

export function listThreads(
  context: UserContext,
  { cursor }: PageQuery,
): Promise<Page<Serializable<ChatThread>>> {
  return threadsQuery.fetchPage(context, cursor);
}

export async function markMessagesRead(
  context: UserContext,
  orderId: string,
  sequence: number,
): Promise<void> {
  const { counterpartId } = await context.db
    .updateTable('chatThreads')
    .set({ readSequence: sql`greatest(read_sequence, least(last_sequence, ${sequence}))` })
    .where('orderId', '=', orderId)
    .where('userId', '=', context.userId)
    .returning('counterpartId')
    .executeTakeFirstOrThrow(createNotFoundError);
  await markChatNotificationsRead(context, orderId);
  await publishDataChange(context, [counterpartId], ['threads']);
}
