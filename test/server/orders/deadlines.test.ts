import { describe, expect, test } from 'vitest';

import {
  changeStatus,
  getOrder,
  getRequest,
  listNotificationTypes,
} from '../../support/apiActions';
import { createOrder, createQuotedRequest } from '../../support/builders';
import { HOUR_SECONDS } from '../../support/clockControl';
import { startServerForFile } from '../../support/serverPerFile';

const DEADLINE_SECONDS = 72 * HOUR_SECONDS;

const server = await startServerForFile();

/** Reads the table, because a call to the API would apply the deadline by itself. */
async function getStoredStatus(table, id) {
  const row = await server.db
    .selectFrom(table)
    .select('status')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return row.status;
}

describe('the scheduler', () => {
  test('expires a request 72 hours after publishing', async () => {
    const { request } = await createQuotedRequest(server);

    await server.advanceClock(DEADLINE_SECONDS - 60);
    expect(await getStoredStatus('requests', request.id)).toBe('open');
    await server.advanceClock(60);
    expect(await getStoredStatus('requests', request.id)).toBe('expired');
  });

  test('tells the customer and the quoters of an expiry, once', async () => {
    const { customer, worker } = await createQuotedRequest(server);
    await server.advanceClock(DEADLINE_SECONDS);
    await server.advanceClock(HOUR_SECONDS);

    expect(await listNotificationTypes(customer)).toEqual(['request_expired', 'new_quote']);
    expect(await listNotificationTypes(worker)).toEqual([
      'job_expired',
      'new_job',
      'verification_approved',
    ]);
  });

  test('leaves an assigned request as it is', async () => {
    const { customer, request } = await createOrder(server);
    await server.advanceClock(DEADLINE_SECONDS);

    expect((await getRequest(customer, request.id)).status).toBe('assigned');
  });

  test('completes an order 72 hours after the work was marked completed', async () => {
    const { worker, order } = await createOrder(server, { status: 'in_progress' });
    await server.advanceClock(10 * HOUR_SECONDS);
    await changeStatus(worker, order.id, 'awaiting_confirmation');

    await server.advanceClock(DEADLINE_SECONDS - 60);
    expect(await getStoredStatus('orders', order.id)).toBe('awaiting_confirmation');
    await server.advanceClock(60);
    expect(await getStoredStatus('orders', order.id)).toBe('completed');
  });

  test('dates a late auto-completion at its deadline', async () => {
    const { customer, order } = await createOrder(server, { status: 'awaiting_confirmation' });
    await server.advanceClock(2 * DEADLINE_SECONDS);

    const { completedAt, events } = await getOrder(customer, order.id);

    expect(Date.parse(completedAt)).toBe(Date.parse(order.autoCompleteAt));
    expect(events.at(-1).actor).toBe('system');
  });

  test('tells both parties of an auto-completion', async () => {
    const { customer, worker } = await createOrder(server, { status: 'awaiting_confirmation' });
    await server.advanceClock(DEADLINE_SECONDS);

    expect(await listNotificationTypes(customer)).toContain('order_completed');
    expect(await listNotificationTypes(worker)).toContain('order_completed');
  });

  test('reminds the customer once, 24 hours before auto-completion', async () => {
    const { customer, worker } = await createOrder(server, { status: 'awaiting_confirmation' });

    await server.advanceClock(48 * HOUR_SECONDS - 60);
    const earlierTypes = await listNotificationTypes(customer);
    await server.advanceClock(60);
    await server.advanceClock(60);

    expect(earlierTypes).not.toContain('auto_complete_reminder');
    expect(await listNotificationTypes(customer)).toEqual([
      'auto_complete_reminder',
      ...earlierTypes,
    ]);
    expect(await listNotificationTypes(worker)).not.toContain('auto_complete_reminder');
  });

  test.each(['completed', 'disputed'])('sends no reminder for a %s order', async (status) => {
    const { customer } = await createOrder(server, { status });
    await server.advanceClock(50 * HOUR_SECONDS);

    expect(await listNotificationTypes(customer)).not.toContain('auto_complete_reminder');
  });
});
