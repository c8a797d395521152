import { beforeAll, describe, expect, test } from 'vitest';

import { changeStatus, getOrder, listInbox, reportOrder } from '../../support/apiActions';
import { createOrder, createUser, createVerifiedWorker } from '../../support/builders';
import { DAY_SECONDS } from '../../support/clockControl';
import { startServerForFile } from '../../support/serverPerFile';

const STATUSES = [
  'assigned',
  'in_progress',
  'awaiting_confirmation',
  'completed',
  'disputed',
  'cancelled',
];
const ACTORS = ['customer', 'worker', 'operator', 'stranger'];

/* These tables restate the product's rules on purpose, independently of ORDER_TRANSITIONS. */
const ALLOWED_TARGETS = {
  assigned: { customer: ['cancelled'], worker: ['in_progress', 'cancelled'] },
  in_progress: { worker: ['awaiting_confirmation'] },
  awaiting_confirmation: { customer: ['completed', 'disputed'] },
  disputed: { operator: ['completed', 'cancelled'] },
  completed: {},
  cancelled: {},
};
const CLOSED_STATUSES = ['completed', 'cancelled'];

const server = await startServerForFile();
const sharedLocation = server.location;
const accounts = {};

beforeAll(async () => {
  accounts.customer = await createUser(server, 'customer');
  accounts.worker = await createVerifiedWorker(server);
  accounts.operator = await createUser(server, 'operator');
  accounts.stranger = await createUser(server, 'customer', 'worker');
});

async function createOrderIn(status, isReported = false) {
  const { order } = await createOrder(server, { ...accounts, status, request: sharedLocation });
  if (isReported) await reportOrder(accounts.customer, order.id);
  return order;
}

function listExpectedTargets(status, actor, isReported) {
  if (actor === 'operator' && isReported && !CLOSED_STATUSES.includes(status))
    return CLOSED_STATUSES;
  return ALLOWED_TARGETS[status][actor] ?? [];
}

describe.each([false, true])('with an open report: %s', (isReported) => {
  test.each(STATUSES)('from %s each actor reaches only the allowed statuses', async (status) => {
    let order = await createOrderIn(status, isReported);
    for (const actor of ACTORS) {
      for (const target of STATUSES) {
        const isAllowed = listExpectedTargets(status, actor, isReported).includes(target);
        const refusalStatus = actor === 'stranger' ? 404 : 409;

        const outcome = await changeStatus(accounts[actor], order.id, target, '原因').catch(
          (error) => error,
        );
        const storedOrder = await getOrder(accounts.customer, order.id);

        expect(outcome.status, `${actor} sets ${target}`).toBe(isAllowed ? target : refusalStatus);
        expect(storedOrder.status, `${actor} sets ${target}`).toBe(isAllowed ? target : status);
        if (isAllowed) order = await createOrderIn(status, isReported);
      }
    }
  });

  test('time alone completes only an order that awaits confirmation', async () => {
    const orders = [];
    for (const status of STATUSES) orders.push(await createOrderIn(status, isReported));
    await server.advanceClock(10 * DAY_SECONDS);

    for (const { id, status } of orders) {
      const expectedStatus = status === 'awaiting_confirmation' ? 'completed' : status;
      expect((await getOrder(accounts.customer, id)).status).toBe(expectedStatus);
    }
  });
});

test.each([
  ['customer', 'assigned', 'cancelled'],
  ['worker', 'assigned', 'cancelled'],
  ['customer', 'awaiting_confirmation', 'disputed'],
  ['operator', 'disputed', 'completed'],
  ['operator', 'disputed', 'cancelled'],
])('the %s needs a reason to go from %s to %s', async (actor, status, target) => {
  const order = await createOrderIn(status);

  await expect(changeStatus(accounts[actor], order.id, target, ' ')).rejects.toHaveProperty(
    'fields.reason',
  );
});

test.each([
  ['worker', 'assigned', 'in_progress', 'order_started', ['customer']],
  ['worker', 'in_progress', 'awaiting_confirmation', 'order_finished', ['customer']],
  ['worker', 'assigned', 'cancelled', 'order_cancelled', ['customer']],
  ['customer', 'assigned', 'cancelled', 'order_cancelled', ['worker']],
  ['customer', 'awaiting_confirmation', 'completed', 'order_completed', ['worker']],
  ['customer', 'awaiting_confirmation', 'disputed', 'order_disputed', ['worker']],
  ['operator', 'disputed', 'completed', 'order_completed', ['customer', 'worker']],
  ['operator', 'disputed', 'cancelled', 'order_cancelled', ['customer', 'worker']],
])('the %s going from %s to %s sends %s to %j', async (actor, status, target, type, recipients) => {
  const order = await createOrderIn(status);
  await changeStatus(accounts[actor], order.id, target, '原因');

  for (const party of ['customer', 'worker']) {
    const inbox = await listInbox(accounts[party]);
    const received = inbox.filter((item) => item.orderId === order.id && item.type === type);
    expect(received).toHaveLength(recipients.includes(party) ? 1 : 0);
  }
});

test('a cancellation records who cancelled and why', async () => {
  const order = await createOrderIn('assigned');

  expect(await changeStatus(accounts.customer, order.id, 'cancelled', '师傅没来')).toMatchObject({
    cancelledBy: 'customer',
    cancelReason: '师傅没来',
    cancelledAt: expect.any(String),
  });
});

test('an order has a time for each status that it has entered', async () => {
  const order = await createOrderIn('completed');
  const times = [order.assignedAt, order.startedAt, order.finishedAt, order.completedAt].map(
    Date.parse,
  );

  expect(times).not.toContain(NaN);
  expect(times).toEqual([...times].sort());
  expect(order).toMatchObject({ disputedAt: null, cancelledAt: null });
});

test('an operator cannot decide a dispute on their own order', async () => {
  const customer = await createUser(server, 'customer', 'operator');
  const { order } = await createOrder(server, { customer, status: 'disputed' });

  await expect(changeStatus(customer, order.id, 'cancelled', '原因')).rejects.toMatchObject({
    code: 'invalid_transition',
  });
});
