import path from 'node:path';

import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';

import { listNotificationTypes, uploadJpeg } from '@/test/support/apiActions';
import {
  createOrder,
  createUser,
  createVerifiedWorker,
  moveNorth,
  publishRequest,
} from '@/test/support/builders';
import { DAY_SECONDS, HOUR_SECONDS } from '@/test/support/clockControl';
import { startServerForFile } from '@/test/support/serverPerFile';

const server = await startServerForFile();
// Every test here makes a task fail, and each retry logs an error.
server.app.log.level = 'silent';

/** Makes any write that notifies the user fail. Returns a function that ends the failure. */
async function failNotifications(userId: string) {
  const constraintName = sql.id(userId);
  await sql`
    alter table notifications add constraint ${constraintName}
    check (user_id <> ${sql.lit(userId)}) not valid`.execute(server.db);
  return () => sql`alter table notifications drop constraint ${constraintName}`.execute(server.db);
}

test('a fan-out that fails does not hold up the next request', async () => {
  const otherTown = moveNorth(server.location, 40);
  const customer = await createUser(server, 'customer');
  const worker = await createVerifiedWorker(server, { baseLat: otherTown.lat });
  await failNotifications((await createVerifiedWorker(server)).id);

  await publishRequest(server, customer);
  await publishRequest(server, customer, otherTown);
  await server.runDueTasks();

  expect(await listNotificationTypes(worker)).toContain('new_job');
});

test('a fan-out that failed runs again once it can succeed', async () => {
  const worker = await createVerifiedWorker(server);
  const endFailure = await failNotifications(worker.id);
  await publishRequest(server, await createUser(server, 'customer'));
  await server.runDueTasks();

  await endFailure();

  await expect.poll(() => listNotificationTypes(worker)).toContain('new_job');
});

test('a request that fails to expire does not hold up the next one', async () => {
  const failingCustomer = await createUser(server, 'customer');
  const customer = await createUser(server, 'customer');
  await publishRequest(server, failingCustomer);
  await publishRequest(server, customer);
  await failNotifications(failingCustomer.id);

  await server.advanceClock(3 * DAY_SECONDS);

  expect(await listNotificationTypes(customer)).toEqual(['request_expired']);
});

test.for([
  { hours: 48, type: 'auto_complete_reminder' },
  { hours: 72, type: 'order_completed' },
])('an order whose $type fails does not hold up the next one', async ({ hours, type }) => {
  const failingOrder = await createOrder(server, { status: 'awaiting_confirmation' });
  const { customer } = await createOrder(server, { status: 'awaiting_confirmation' });
  onTestFinished(await failNotifications(failingOrder.customer.id));

  await server.advanceClock(hours * HOUR_SECONDS);

  // Read from the table, because the customer's own call would apply the deadline.
  const notifications = server.db
    .selectFrom('notifications')
    .select('type')
    .where('userId', '=', customer.id);
  expect(await notifications.execute()).toContainEqual({ type });
});

test('a photo that the store fails to delete does not hold up the next one', async () => {
  const customer = await createUser(server, 'customer');
  const failingId = path.basename(await uploadJpeg(customer, 'request'));
  await uploadJpeg(customer, 'request');
  vi.spyOn(server.photoStore, 'deleteObject').mockImplementation(async (key) => {
    if (key.includes(failingId)) throw new Error(`Access to ${key} is denied`);
  });

  await server.advanceClock(8 * DAY_SECONDS);

  const uploads = server.db.selectFrom('uploads').select('id').where('ownerId', '=', customer.id);
  expect(await uploads.execute()).toEqual([{ id: failingId }]);
});
