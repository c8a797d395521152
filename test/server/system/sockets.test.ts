import { LIMITS } from '@jianglin/contract';
import { revokeAllSessions } from '@jianglin/server/auth/sessions';
import { sql } from 'kysely';
import type { Socket } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';

import type { Account } from '@/dev/api/accounts';
import { createOrder, createUser } from '@/test/support/builders';
import { DAY_SECONDS } from '@/test/support/clockControl';
import { startServerForFile } from '@/test/support/serverPerFile';
import { connectSocket } from '@/test/support/sockets';
import { blockUserWrites } from '@/test/support/writeBarrier';

const server = await startServerForFile();

async function openSocket(account: Account) {
  const socket = await connectSocket(account);
  onTestFinished(() => void socket.close());
  return socket;
}

async function terminateEventListener() {
  const { rows } = await sql`
    select pg_terminate_backend(pid, 30000) from pg_stat_activity
    where datname = current_database() and application_name = 'jianglin-events'`.execute(server.db);
  expect(rows).toHaveLength(1);
}

test('a socket whose session is revoked during its handshake is closed', async () => {
  const { customer, order } = await createOrder(server, { status: 'awaiting_confirmation' });
  const earlierSocket = await openSocket(customer);
  await earlierSocket.emitWithAck('chat:join', { orderId: order.id });
  // The handshake accepts the token, and then waits for this lock to complete the overdue order.
  const transaction = await server.db.startTransaction().execute();
  await sql`select from orders where id = ${order.id} for update`.execute(transaction);
  server.clock.addSeconds(4 * DAY_SECONDS);
  const handshake = openSocket(customer);
  const blockedLocks = sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
  await expect.poll(async () => (await blockedLocks.execute(transaction)).rows).toHaveLength(1);

  await revokeAllSessions(server, customer.id);
  await expect.poll(() => earlierSocket.connected).toBe(false);
  await transaction.commit().execute();

  const socket = await handshake;
  await expect.poll(() => socket.connected).toBe(false);
});

test('sockets are made to reconnect after a gap in which events may have been missed', async () => {
  const socket = await openSocket(await createUser(server, 'customer'));
  const disconnection = new Promise((resolve) => socket.once('disconnect', resolve));

  await terminateEventListener();

  expect(await disconnection).toBe('transport close');
});

test('a flood of events closes the socket after answering the earliest in order', async () => {
  const { customer, order } = await createOrder(server);
  const socket = await openSocket(customer);
  const answeredIndexes: number[] = [];
  const barrier = await blockUserWrites(server.db);

  for (let index = 0; index < 1000; index += 1) {
    const message = { orderId: order.id, clientId: String(index), text: '您好' };
    socket.emit('chat:send', message, () => answeredIndexes.push(index));
  }
  await barrier.waitForWrites(1);
  await barrier.release();

  await expect.poll(() => socket.connected).toBe(false);
  expect(answeredIndexes).toEqual([...answeredIndexes.keys()]);
  expect(answeredIndexes.length).toBeGreaterThan(LIMITS.chatMessagesPerMinute);
});

test('events with missing or malformed arguments leave the socket usable', async () => {
  const { customer, order } = await createOrder(server);
  const socket: Socket = await openSocket(customer);
  const payloads = [null, 7, 'text', [], {}, Buffer.from('bytes'), { orderId: { id: order.id } }];

  for (const eventName of ['chat:join', 'chat:send', 'error', 'unknown']) {
    socket.emit(eventName);
    for (const payload of payloads) socket.emit(eventName, payload);
  }
  const results = await Promise.all(
    payloads.map((payload) => socket.emitWithAck('chat:send', payload)),
  );

  expect(results).toMatchObject(payloads.map(() => ({ error: { code: 'invalid_input' } })));
  expect(await socket.emitWithAck('chat:join', { orderId: order.id })).toMatchObject({ ok: true });
});
