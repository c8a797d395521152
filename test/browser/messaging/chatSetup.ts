import { randomUUID } from 'node:crypto';

import type { Order } from '@jianglin/contract';

import type { Account } from '@/dev/api/accounts';
import { connectSocket } from '@/test/support/sockets';
import type { TestServer } from '@/test/support/testServer';

export async function sendMessages(
  sender: Account,
  orderId: string,
  ...contents: { text?: string; photoUrl?: string }[]
) {
  const socket = await connectSocket(sender);
  for (const content of contents) {
    const result = await socket.emitWithAck('chat:send', {
      orderId,
      clientId: randomUUID(),
      ...content,
    });
    if (!result.ok) throw new Error(`chat:send was refused with ${result.error.code}`);
  }
  socket.close();
}

/** Writes "Message 1" onwards straight to the database, because the send limit forbids the API. */
export async function insertHistory({ db }: TestServer, order: Order, messageCount: number) {
  const messages = Array.from({ length: messageCount }, (_, index) => ({
    id: randomUUID(),
    orderId: order.id,
    sequence: index + 1,
    senderId: index % 3 === 0 ? order.customerId : order.workerId,
    clientId: String(index),
    text: `Message ${index + 1}`,
    photoUrl: null,
    createdAt: new Date(Date.parse(order.assignedAt) - (messageCount - index) * 60_000),
  }));
  await db.insertInto('messages').values(messages).execute();
  await db
    .updateTable('chatThreads')
    .set({ lastSequence: messageCount, readSequence: messageCount })
    .where('orderId', '=', order.id)
    .execute();
}
