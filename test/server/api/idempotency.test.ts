import { expect, test } from 'vitest';

import { cancelRequest } from '../../support/apiActions';
import {
  buildRequestBody,
  createJpeg,
  createOrder,
  createQuotedRequest,
  createUser,
  createVerifiedWorker,
  publishRequest,
} from '../../support/builders';
import { startServerForFile } from '../../support/serverPerFile';

const headers = { 'Idempotency-Key': 'first-attempt' };

const server = await startServerForFile();

async function prepareOrderWrite(status, party, body) {
  const booking = await createOrder(server, { status });
  return { account: booking[party], params: { id: booking.order.id }, body };
}

async function publishWithKey(customer, fields) {
  return customer.callRoute('publishRequest', {
    body: await buildRequestBody(server, fields),
    headers,
  });
}

async function countTableRows(table) {
  return (await server.db.selectFrom(table).selectAll().execute()).length;
}

test.each([
  [
    'publishRequest',
    'requests',
    async () => ({
      account: await createUser(server, 'customer'),
      body: await buildRequestBody(server),
    }),
  ],
  [
    'submitResponse',
    'responses',
    async () => {
      const { id } = await publishRequest(server, await createUser(server, 'customer'));
      return {
        account: await createVerifiedWorker(server),
        params: { id },
        body: { quoteCny: 180 },
      };
    },
  ],
  [
    'chooseResponse',
    'orders',
    async () => {
      const { customer, response } = await createQuotedRequest(server);
      return { account: customer, params: { id: response.id } };
    },
  ],
  [
    'changeOrderStatus',
    'orderEvents',
    () => prepareOrderWrite('assigned', 'worker', { status: 'in_progress' }),
  ],
  [
    'proposeChange',
    'orderChanges',
    () => prepareOrderWrite('assigned', 'worker', { priceCny: 260, reason: '换阀芯' }),
  ],
  ['reviewOrder', 'reviews', () => prepareOrderWrite('completed', 'customer', { rating: 4 })],
])('a double tap and a retry of %s add one row to %s', async (routeName, table, prepareWrite) => {
  const { account, ...options } = await prepareWrite();
  const sendWrite = () => account.callRoute(routeName, { ...options, headers });
  const initialRowCount = await countTableRows(table);

  const [firstAnswer, secondAnswer] = await Promise.all([sendWrite(), sendWrite()]);

  expect(secondAnswer).toEqual(firstAnswer);
  expect(await sendWrite()).toEqual(firstAnswer);
  expect(await countTableRows(table)).toBe(initialRowCount + 1);
});

test('a repeated upload gets the first URL', async () => {
  const user = await createUser(server);
  const body = new FormData();
  body.set('purpose', 'avatar');
  body.set('file', new Blob([await createJpeg()]), 'photo.jpg');
  const firstAnswer = await user.callRoute('uploadPhoto', { body, headers });

  expect(await user.callRoute('uploadPhoto', { body, headers })).toEqual(firstAnswer);
});

test('a repeat gets the first answer after the record has changed', async () => {
  const customer = await createUser(server, 'customer');
  const request = await publishWithKey(customer);
  await cancelRequest(customer, request.id);

  expect(await publishWithKey(customer)).toEqual(request);
});

test('a key is refused for a different body', async () => {
  const customer = await createUser(server, 'customer');
  await publishWithKey(customer);

  await expect(publishWithKey(customer, { budgetCny: 200 })).rejects.toMatchObject({
    code: 'idempotency_key_reused',
  });
});

test("a key never returns another user's answer", async () => {
  await publishWithKey(await createUser(server, 'customer'));
  const otherCustomer = await createUser(server, 'customer');

  expect((await publishWithKey(otherCustomer)).customerId).toBe(otherCustomer.id);
});

test('a refused write leaves its key free', async () => {
  const customer = await createUser(server, 'customer');
  const [request] = await Promise.all(
    Array.from({ length: 5 }, () => publishRequest(server, customer)),
  );

  await expect(publishWithKey(customer)).rejects.toMatchObject({ code: 'open_request_limit' });
  await cancelRequest(customer, request.id);
  await expect(publishWithKey(customer)).resolves.toHaveProperty('status', 'open');
});
