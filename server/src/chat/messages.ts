import {
  type ChatMessage,
  type ChatSendInput,
  isOrderActive,
  LIMITS,
  type Page,
  type PageQuery,
} from '@jianglin/contract';
import { subMinutes } from 'date-fns/subMinutes';
import { sql } from 'kysely';
import { v7 as createId } from 'uuid';
import { z } from 'zod';

import type { UserContext } from '../core/context';
import { ApiError, createNotFoundError } from '../core/errors';
import type { Database, Row } from '../db/database';
import { countRows } from '../db/expressions';
import { createPage, decodeCursor, PAGE_FETCH_COUNT } from '../db/pagination';
import { deleteChatNotification } from '../notifications/inbox';
import { getParty, lockOrder, type OrderRow } from '../orders/access';
import { notifyOtherParties } from '../orders/orderNotifications';
import { publishEvents } from '../realtime/events';
import { attachPhotos } from '../uploads/attachments';
import { IS_CHAT_CLOSED } from './closing';
import { canReadChat, getOwnThread } from './threads';

const sequenceCursorSchema = z.tuple([z.coerce.number().pipe(z.int32())]);

function convertToChatMessage(message: Row<'messages'>): ChatMessage {
  return { ...message, createdAt: message.createdAt.toISOString() };
}

async function assertChatIsOpen({ db }: UserContext, order: OrderRow): Promise<void> {
  // Saves the query for nearly every message.
  if (isOrderActive(order.status)) return;
  const { isChatClosed } = await db
    .selectFrom('orders')
    .select(IS_CHAT_CLOSED.as('isChatClosed'))
    .where('id', '=', order.id)
    .executeTakeFirstOrThrow();
  if (isChatClosed) throw new ApiError('chat_closed');
}

async function assertWithinSendLimit({ db, now, userId }: UserContext): Promise<void> {
  const recentMessages = db
    .selectFrom('messages')
    .where('senderId', '=', userId)
    .where('createdAt', '>', subMinutes(now, 1));
  if ((await countRows(db, recentMessages)) >= LIMITS.chatMessagesPerMinute)
    throw new ApiError('chat_limit');
}

export async function sendMessage(
  context: UserContext,
  input: ChatSendInput,
): Promise<ChatMessage> {
  const { db, now, userId: senderId } = context;
  const { orderId, clientId } = input;
  const order = await lockOrder(context, orderId);
  const party = getParty(context, order);

  const earlierMessage = await db
    .selectFrom('messages')
    .selectAll()
    .where((builder) => builder.and({ orderId, senderId, clientId }))
    .executeTakeFirst();
  if (earlierMessage) return convertToChatMessage(earlierMessage);

  const thread = await getOwnThread(context, orderId);
  await assertChatIsOpen(context, order);
  await assertWithinSendLimit(context);
  await attachPhotos(context, { purpose: 'chat', subjectId: orderId, fieldName: 'photoUrl' }, [
    input.photoUrl,
  ]);

  const sequence = thread.lastSequence + 1;
  const message = { ...input, id: createId(), senderId, sequence, createdAt: now };
  await db.insertInto('messages').values(message).execute();
  await db
    .updateTable('chatThreads')
    .set({
      lastSequence: sequence,
      // A queued message can be sent with the chat closed, so sending skips no unread message.
      readSequence: sql`case when user_id = ${senderId} and read_sequence = last_sequence
        then ${sequence} else read_sequence end`,
      updatedAt: now,
    })
    .where('orderId', '=', orderId)
    .execute();
  await publishEvents(context, { type: 'messageStored', orderId, sequence });
  await deleteChatNotification(context, {
    userId: thread.counterpartId,
    orderId,
    createdAt: thread.updatedAt,
  });
  await notifyOtherParties(context, order, party, 'chat_message');
  return convertToChatMessage(message);
}

export async function getMessage(
  db: Database,
  orderId: string,
  sequence: number,
): Promise<ChatMessage> {
  const message = await db
    .selectFrom('messages')
    .selectAll()
    .where('orderId', '=', orderId)
    .where('sequence', '=', sequence)
    .executeTakeFirstOrThrow();
  return convertToChatMessage(message);
}

export async function listMessages(
  context: UserContext,
  orderId: string,
  { cursor }: PageQuery,
): Promise<Page<Row<'messages'>>> {
  if (!(await canReadChat(context, orderId))) throw createNotFoundError();
  const key = decodeCursor(cursor, sequenceCursorSchema);
  const messages = context.db.selectFrom('messages').selectAll().where('orderId', '=', orderId);
  const rows = await (key ? messages.where('sequence', '<', key[0]) : messages)
    .orderBy('sequence', 'desc')
    .limit(sql.lit(PAGE_FETCH_COUNT))
    .execute();
  return createPage(rows, (message) => [message.sequence]);
}
