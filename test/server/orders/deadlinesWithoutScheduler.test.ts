import { describe, expect, test } from 'vitest';

import { ApiClient } from '@/dev/api/apiClient';

import {
  cancelRequest,
  changeStatus,
  chooseQuote,
  getJob,
  getOrder,
  getRequest,
  listFeedIds,
  republishRequest,
  reviewOrder,
  withdrawQuote,
} from '../../support/apiActions';
import {
  buildRequestBody,
  createOrder,
  createQuotedRequest,
  createUser,
  createVerifiedWorker,
  publishRequest,
  submitQuote,
} from '../../support/builders';
import { HOUR_SECONDS } from '../../support/clockControl';
import { startServerForFile } from '../../support/serverPerFile';

const server = await startServerForFile();
await server.stopScheduler();

/** The unchanged row proves that the scheduler has not run. */
async function advancePastDeadline(table, { id, status }) {
  await server.advanceClock(72 * HOUR_SECONDS);
  const row = await server.db
    .selectFrom(table)
    .select('status')
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  expect(row.status).toBe(status);
}

async function createOverdueRequest() {
  const quoted = await createQuotedRequest(server);
  await advancePastDeadline('requests', quoted.request);
  return quoted;
}

async function createOverdueOrder() {
  const booking = await createOrder(server, { status: 'awaiting_confirmation' });
  await advancePastDeadline('orders', booking.order);
  return booking;
}

async function countTabItems(account, routeName, tab) {
  return (await account.callRoute(routeName, { query: { tab } })).items.length;
}

describe('a request past its expiry', () => {
  test('reads as expired, with its quotes declined', async () => {
    const { customer, worker, request } = await createOverdueRequest();

    expect(await getRequest(customer, request.id)).toMatchObject({
      status: 'expired',
      responses: [{ status: 'declined' }],
    });
    expect(await getJob(worker, request.id)).toMatchObject({
      status: 'expired',
      response: { status: 'declined' },
    });
  });

  test('is out of the feed', async () => {
    const { worker } = await createOverdueRequest();

    expect(await listFeedIds(worker)).toEqual([]);
    expect(await worker.callRoute('getFeedSummary')).toMatchObject({ jobCount: 0 });
  });

  test('is on the Cancelled tab of both lists', async () => {
    const { customer, worker } = await createOverdueRequest();

    expect(await countTabItems(customer, 'listRequests', 'cancelled')).toBe(1);
    expect(await countTabItems(worker, 'listJobs', 'cancelled')).toBe(1);
  });

  test.each([
    ['choosing', ({ customer, response }) => chooseQuote(customer, response.id)],
    ['cancelling', ({ customer, request }) => cancelRequest(customer, request.id)],
    ['withdrawing', ({ worker, response }) => withdrawQuote(worker, response.id)],
    ['quoting', async ({ request }) => submitQuote(await createVerifiedWorker(server), request.id)],
    [
      'editing',
      async ({ customer, request }) =>
        customer.callRoute('editRequest', {
          params: { id: request.id },
          body: await buildRequestBody(server),
        }),
    ],
  ])('refuses %s', async (_name, performWrite) => {
    await expect(performWrite(await createOverdueRequest())).rejects.toMatchObject({
      code: 'request_not_open',
    });
  });

  test('does not count toward five, and can be republished', async () => {
    const customer = await createUser(server, 'customer');
    const [request] = await Promise.all(
      Array.from({ length: 5 }, () => publishRequest(server, customer)),
    );
    await advancePastDeadline('requests', request);

    expect((await republishRequest(customer, request.id)).status).toBe('open');
  });
});

describe('an order past its confirmation deadline', () => {
  test('reads as closed for the worker', async () => {
    const { worker, order } = await createOverdueOrder();

    expect(await getOrder(worker, order.id)).toMatchObject({
      status: 'completed',
      addressLine: null,
      relay: null,
    });
  });

  test('reads as completed for an operator', async () => {
    const { order } = await createOverdueOrder();

    expect((await getOrder(await createUser(server, 'operator'), order.id)).status).toBe(
      'completed',
    );
  });

  test.each([
    ['customer', 'listRequests'],
    ['worker', 'listJobs'],
  ])("is on the %s's Completed tab", async (party, routeName) => {
    const booking = await createOverdueOrder();

    expect(await countTabItems(booking[party], routeName, 'completed')).toBe(1);
  });

  test('can be reviewed', async () => {
    const { customer, order } = await createOverdueOrder();

    expect((await reviewOrder(customer, order.id, 4)).rating).toBe(4);
  });

  test('cannot be disputed', async () => {
    const { customer, order } = await createOverdueOrder();

    await expect(changeStatus(customer, order.id, 'disputed', '还在漏')).rejects.toMatchObject({
      code: 'invalid_transition',
    });
  });

  test('does not block account deletion', async () => {
    const { customer } = await createOverdueOrder();

    expect((await customer.callRoute('deleteMe')).phone).toBeNull();
  });

  test('routes no relay call', async () => {
    const { worker, order } = await createOverdueOrder();
    const telephoneSystem = new ApiClient(server.url, server.settings.relaySecret);
    const body = { caller: worker.phone, extension: order.number };

    await expect(telephoneSystem.callRoute('routeRelayCall', { body })).rejects.toMatchObject({
      status: 404,
    });
  });
});
