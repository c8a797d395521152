import { afterAll, expect, test } from 'vitest';

import type { Account } from '@/dev/api/accounts';
import {
  acceptChange,
  changeStatus,
  chooseQuote,
  getOrder,
  getRequest,
  proposeChange,
  reviewOrder,
  withdrawQuote,
} from '@/test/support/apiActions';
import {
  buildRequestBody,
  createOrder,
  createQuotedRequest,
  createUser,
  createVerifiedWorker,
  publishRequest,
  submitQuote,
} from '@/test/support/builders';
import { createDeployment, switchServer } from '@/test/support/deployment';
import { blockUserWrites } from '@/test/support/writeBarrier';

const RACE_OPTIONS = { repeats: Number(process.env.RACE_ROUND_COUNT ?? 5) - 1 };

const deployment = await createDeployment();
afterAll(deployment.stop);
const [server, secondServer] = await Promise.all([
  deployment.startServer(),
  deployment.startServer(),
]);
const worker = await createVerifiedWorker(server);
const secondWorker = await createVerifiedWorker(server);

function switchToSecondServer(account: Account) {
  return switchServer(account, secondServer);
}

/** A deadlock shows as `internal_error`, which no test expects. */
function getOutcome(call: Promise<unknown>): Promise<string> {
  return call.then(
    () => 'ok',
    (error) => error.code,
  );
}

/** Lets the writes go at the same moment, once each has reached the database. */
async function raceWrites(...writes: (() => Promise<unknown>)[]) {
  const barrier = await blockUserWrites(server.db);
  const outcomes = Promise.all(writes.map((startWrite) => getOutcome(startWrite())));
  await barrier.waitForWrites(writes.length);
  await barrier.release();
  return outcomes;
}

test('seven publishes leave five open requests', RACE_OPTIONS, async () => {
  const customer = await createUser(server, 'customer');
  const sessions = [customer, switchToSecondServer(customer)];
  const body = await buildRequestBody(server);

  const outcomes = await raceWrites(
    ...Array.from(
      { length: 7 },
      (_, index) => () => sessions[index % 2].callRoute('publishRequest', { body }),
    ),
  );

  expect(outcomes.sort()).toEqual([...Array(5).fill('ok'), ...Array(2).fill('open_request_limit')]);
  expect((await customer.callRoute('listRequests')).items).toHaveLength(5);
});

test('a publish repeated with its Idempotency-Key makes one request', RACE_OPTIONS, async () => {
  const customer = await createUser(server, 'customer');
  const options = { body: await buildRequestBody(server), headers: { 'idempotency-key': 'key' } };

  const outcomes = await raceWrites(
    () => customer.callRoute('publishRequest', options),
    () => switchToSecondServer(customer).callRoute('publishRequest', options),
  );

  expect(outcomes).toEqual(['ok', 'ok']);
  expect((await customer.callRoute('listRequests')).items).toHaveLength(1);
});

test(
  'of two chooses, one makes the order and the other quote is declined',
  RACE_OPTIONS,
  async () => {
    const { customer, request, response } = await createQuotedRequest(server, { worker });
    const secondResponse = await submitQuote(secondWorker, request.id);

    const outcomes = await raceWrites(
      () => chooseQuote(customer, response.id),
      () => chooseQuote(switchToSecondServer(customer), secondResponse.id),
    );

    const { responses } = await getRequest(customer, request.id);
    expect([...outcomes, ...responses.map(({ status }) => status)]).toBeOneOf([
      ['ok', 'request_not_open', 'chosen', 'declined'],
      ['request_not_open', 'ok', 'declined', 'chosen'],
    ]);
  },
);

test('a quote is chosen or withdrawn, never both', RACE_OPTIONS, async () => {
  const { customer, request, response } = await createQuotedRequest(server, { worker });

  const outcomes = await raceWrites(
    () => chooseQuote(customer, response.id),
    () => withdrawQuote(switchToSecondServer(worker), response.id),
  );

  expect([...outcomes, (await getRequest(customer, request.id)).status]).toBeOneOf([
    ['ok', 'request_not_open', 'assigned'],
    ['response_not_active', 'ok', 'open'],
  ]);
});

test(
  "a request is quoted on or edited out of the worker's radius, never both",
  RACE_OPTIONS,
  async () => {
    const customer = await createUser(server, 'customer');
    const { id } = await publishRequest(server, customer);
    const body = await buildRequestBody(server, { lat: server.location.lat + 0.2 });

    const outcomes = await raceWrites(
      () => customer.callRoute('editRequest', { params: { id }, body }),
      () => submitQuote(switchToSecondServer(worker), id),
    );

    expect(outcomes).toBeOneOf([
      ['ok', 'not_found'],
      ['request_has_responses', 'ok'],
    ]);
  },
);

test.for([
  { party: 'customer', refusalCode: 'unauthenticated' },
  { party: 'worker', refusalCode: 'response_not_active' },
] as const)(
  'the $party is deleted or gets the order, never both',
  RACE_OPTIONS,
  async ({ party, refusalCode }) => {
    const { response, ...parties } = await createQuotedRequest(server);

    const outcomes = await raceWrites(
      () => switchToSecondServer(parties[party]).callRoute('deleteMe'),
      () => chooseQuote(parties.customer, response.id),
    );

    expect(outcomes).toBeOneOf([
      ['ok', refusalCode],
      ['active_order_exists', 'ok'],
    ]);
  },
);

test(
  'an order at its deadline is disputed or auto-completed, never both',
  RACE_OPTIONS,
  async () => {
    const { customer, order } = await createOrder(server, {
      worker,
      status: 'awaiting_confirmation',
    });
    const barrier = await blockUserWrites(server.db);
    const dispute = getOutcome(changeStatus(customer, order.id, 'disputed', '还在漏水'));
    await barrier.waitForWrites(1);
    await server.db
      .updateTable('orders')
      .set({ deadlineAt: new Date() })
      .where('id', '=', order.id)
      .execute();

    // The worker's read applies the deadline on the second server.
    const [outcome] = await Promise.all([
      dispute,
      getOrder(switchToSecondServer(worker), order.id),
      barrier.release(),
    ]);

    const { events } = await getOrder(customer, order.id);
    expect([outcome, ...events.slice(order.events.length).map(({ status }) => status)]).toBeOneOf([
      ['ok', 'disputed'],
      ['invalid_transition', 'completed'],
    ]);
  },
);

test('of two reviews, one is stored and counted', RACE_OPTIONS, async () => {
  const { customer, order } = await createOrder(server, { worker, status: 'completed' });

  const outcomes = await raceWrites(
    () => reviewOrder(customer, order.id, 1),
    () => reviewOrder(switchToSecondServer(customer), order.id, 5),
  );

  expect(outcomes.sort()).toEqual(['ok', 'review_exists']);
  expect((await getOrder(customer, order.id)).worker.ratingCount).toBe(
    order.worker.ratingCount + 1,
  );
});

test(
  'a new price is accepted before the work is completed, or it lapses',
  RACE_OPTIONS,
  async () => {
    const { customer, order } = await createOrder(server, { worker, status: 'in_progress' });
    const change = await proposeChange(worker, order.id, { priceCny: 999 });

    const outcomes = await raceWrites(
      () => acceptChange(customer, change.id),
      () => changeStatus(switchToSecondServer(worker), order.id, 'awaiting_confirmation'),
    );

    const { priceCny, changes } = await getOrder(customer, order.id);
    expect([...outcomes, changes[0].status, priceCny]).toBeOneOf([
      ['ok', 'ok', 'accepted', 999],
      ['change_not_pending', 'ok', 'lapsed', order.priceCny],
    ]);
  },
);
