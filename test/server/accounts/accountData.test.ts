import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { beforeEach, describe, expect, test } from 'vitest';

import { createAccount } from '@/dev/api/accounts';

import {
  ENGLISH_HEADERS,
  getJob,
  getOrder,
  getPhotoStatus,
  getRequest,
  listFeedIds,
} from '../../support/apiActions';
import {
  createOrder,
  createQuotedRequest,
  createUser,
  publishRequest,
} from '../../support/builders';
import { findTablesContaining } from '../../support/databaseScan';
import { startServerForFile } from '../../support/serverPerFile';
import { createAccountHistory } from './accountHistory';

const server = await startServerForFile();

describe('deletion', () => {
  test.each(['assigned', 'in_progress', 'awaiting_confirmation', 'disputed'])(
    'is blocked for both parties of an order that is %s',
    async (status) => {
      const { customer, worker } = await createOrder(server, { status });

      for (const account of [customer, worker]) {
        await expect(account.callRoute('deleteMe')).rejects.toMatchObject({
          code: 'active_order_exists',
        });
      }
    },
  );

  test.each(['customer', 'worker'])(
    "leaves none of a %s's private values in any table",
    async (party) => {
      const history = await createAccountHistory(server);
      const privateValues = Object.entries(history[`${party}Data`]);
      for (const [name, value] of privateValues) {
        expect(await findTablesContaining(server, String(value)), name).not.toEqual([]);
      }

      await history[party].callRoute('deleteMe');

      for (const [name, value] of privateValues) {
        expect.soft(await findTablesContaining(server, String(value)), name).toEqual([]);
      }
    },
  );

  test('stops serving the photos at once, and removes their files', async () => {
    const { worker, workerData, operator } = await createAccountHistory(server);
    const photoUrls = Object.values(workerData).filter((value) => /^\/uploads\//.test(value));
    await worker.callRoute('deleteMe');

    expect(await Promise.all(photoUrls.map((url) => getPhotoStatus(operator, url)))).toEqual(
      Array(5).fill(404),
    );
    await server.runDueTasks();
    const fileNames = (await readdir(server.photoDirectory, { recursive: true })).join();
    expect(photoUrls.filter((url) => fileNames.includes(path.basename(url)))).toEqual([]);
  });

  test('keeps the order and the review under "Former user"', async () => {
    const { customer, worker, order } = await createAccountHistory(server);
    await customer.callRoute('deleteMe');

    expect(
      await worker.callRoute('getOrder', { params: { id: order.id }, headers: ENGLISH_HEADERS }),
    ).toMatchObject({
      customer: { displayName: 'Former user', avatarUrl: null },
      review: { authorName: 'Former user', rating: 4, comment: '手艺不错' },
      worker: { ratingCount: 1 },
    });
  });

  test("keeps a worker's order readable for its customer", async () => {
    const { customer, worker, order } = await createOrder(server, { status: 'completed' });
    await worker.callRoute('deleteMe');

    expect(await getOrder(customer, order.id)).toMatchObject({
      priceCny: 180,
      worker: { displayName: '已注销用户', isDeleted: true },
    });
  });

  test('cancels open requests', async () => {
    const { customer, worker, request } = await createQuotedRequest(server);
    await customer.callRoute('deleteMe');

    expect(await listFeedIds(worker)).toEqual([]);
    expect((await getJob(worker, request.id)).status).toBe('cancelled');
  });

  test('withdraws quotes, and ends matching', async () => {
    const { customer, worker, request } = await createQuotedRequest(server);
    await worker.callRoute('deleteMe');
    const laterRequest = await publishRequest(server, customer);
    await server.runDueTasks();

    expect((await getRequest(customer, request.id)).responses).toEqual([]);
    expect((await getRequest(customer, laterRequest.id)).notifiedWorkerCount).toBe(0);
  });

  test('signs out every device', async () => {
    const user = await createUser(server);
    const otherDevice = await createAccount(server, user.phone, []);
    await user.callRoute('deleteMe');

    await expect(otherDevice.callRoute('getMe')).rejects.toMatchObject({ status: 401 });
  });

  test('lets the number start a new, empty account', async () => {
    const { customer } = await createQuotedRequest(server);
    await customer.callRoute('deleteMe');
    const newAccount = await createAccount(server, customer.phone, ['customer']);

    expect((await newAccount.callRoute('listRequests')).items).toEqual([]);
  });
});

describe.each([
  ['customer', 'worker', ['responses', 'certificates']],
  ['worker', 'customer', ['savedAddresses', 'requests', 'reports']],
])("a %s's export", (party, otherParty, expectedEmptyKinds) => {
  test('holds all that they stored', async () => {
    const history = await createAccountHistory(server);
    const accountExport = await history[party].callRoute('exportAccount');
    const { records } = accountExport;

    expect(Object.keys(records).filter((kind) => records[kind].length === 0)).toEqual(
      expectedEmptyKinds,
    );
    for (const [name, value] of Object.entries(history[`${party}Data`])) {
      // A push token is a credential, so it is not exported.
      expect(JSON.stringify(accountExport).includes(value), name).toBe(name !== 'deviceToken');
    }
  });

  test(`holds nothing private to the ${otherParty}`, async () => {
    const history = await createAccountHistory(server);
    const text = JSON.stringify(await history[party].callRoute('exportAccount'));
    const privateValues = Object.values(history[`${otherParty}Data`]).filter(
      (value) => value !== history.workerData.orderPhotoUrl,
    );

    expect(privateValues.filter((value) => text.includes(value))).toEqual([]);
  });
});

describe('saved addresses', () => {
  let customer;

  function saveAddress(addressLine, label) {
    return customer.callRoute('createAddress', {
      body: { ...server.location, addressLine, label },
    });
  }

  async function listAddresses() {
    return (await customer.callRoute('listAddresses')).items;
  }

  beforeEach(async () => {
    customer = await createUser(server, 'customer');
  });

  test('list the one last published to first', async () => {
    const addresses = [await saveAddress('1 号'), await saveAddress('2 号')];
    await publishRequest(server, customer, { addressLine: '1 号' });

    expect(await listAddresses()).toEqual(addresses);
  });

  test('hold a repeated address once, with its label', async () => {
    const address = await saveAddress('1 号', '家');
    await saveAddress('1 号');

    expect(await listAddresses()).toEqual([address]);
  });

  test.each([
    ['updateAddress', [{ addressLine: '2 号' }]],
    ['deleteAddress', []],
  ])('allow %s to their owner alone', async (routeName, expectedAddresses) => {
    const { id } = await saveAddress('1 号');
    const options = { params: { id }, body: { ...server.location, addressLine: '2 号' } };
    const stranger = await createUser(server, 'customer');

    await expect(stranger.callRoute(routeName, options)).rejects.toMatchObject({ status: 404 });
    await customer.callRoute(routeName, options);
    expect(await listAddresses()).toMatchObject(expectedAddresses);
  });

  test('are limited to twenty', async () => {
    await Promise.all(Array.from({ length: 20 }, (_, index) => saveAddress(`${index} 号`)));

    await expect(saveAddress('20 号')).rejects.toMatchObject({ code: 'saved_address_limit' });
  });
});
