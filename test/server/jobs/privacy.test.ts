import { describe, expect, onTestFinished, test } from 'vitest';

import { ApiClient } from '@/dev/api/apiClient';

import {
  chooseQuote,
  getJob,
  getOrder,
  getRequest,
  getWorker,
  listInbox,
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
import { startServerForFile } from '../../support/serverPerFile';
import { connectSocket } from '../../support/sockets';

const LOCATION_FIELD = /"(addressLine|lat|lng|baseLat|baseLng|[xyz]|grid[XYZ]|chordSquared)":/;

const server = await startServerForFile();

/** Returns a point about 200 m from the default location, in the same 0.005° grid cell. */
function getPointInSameCell() {
  return { lat: server.location.lat + 0.0015, lng: server.location.lng + 0.0015 };
}

async function collectWorkerAnswers(worker, requestId) {
  const answers = await Promise.all([
    getJob(worker, requestId),
    listInbox(worker),
    ...['listFeed', 'listJobs', 'listThreads'].map((routeName) => worker.callRoute(routeName)),
    worker.callRoute('exportAccount').then(({ records }) => records),
  ]);
  return JSON.stringify(answers);
}

function expectNoLocation(text, request) {
  expect(text).toContain(request.id);
  expect(text).not.toMatch(LOCATION_FIELD);
  for (const value of [request.addressLine, request.lat, request.lng]) {
    expect(text).not.toContain(String(value));
  }
}

function routeCall(caller, extension, secret = server.settings.relaySecret) {
  return new ApiClient(server.url, secret).callRoute('routeRelayCall', {
    body: { caller, extension },
  });
}

describe("the customer's location", () => {
  test('is in no answer, push or socket event before assignment', async () => {
    const worker = await createVerifiedWorker(server);
    await worker.callRoute('registerDevice', { body: { token: worker.id, platform: 'ios' } });
    const socket = await connectSocket(worker);
    onTestFinished(() => socket.close());
    const events = [];
    socket.onAny((...event) => events.push(event));

    const { request, response } = await createQuotedRequest(server, { worker });
    await server.runDueTasks();
    await expect.poll(() => events.length).toBeGreaterThan(0);

    expectNoLocation(await collectWorkerAnswers(worker, request.id), request);
    expectNoLocation(JSON.stringify(server.push.messages), request);
    expectNoLocation(JSON.stringify([events, response]), request);
  });

  test('stays hidden from a declined worker', async () => {
    const { customer, request, response } = await createQuotedRequest(server);
    const declinedWorker = await createVerifiedWorker(server);
    await submitQuote(declinedWorker, request.id);
    const order = await chooseQuote(customer, response.id);

    expectNoLocation(await collectWorkerAnswers(declinedWorker, request.id), request);
    await expect(getOrder(declinedWorker, order.id)).rejects.toMatchObject({ status: 404 });
  });

  test('can move within its grid cell without changing the feed or its cursor', async () => {
    const worker = await createVerifiedWorker(server, { baseLat: server.location.lat - 0.03 });
    const customers = await Promise.all(
      Array.from({ length: 21 }, () => createUser(server, 'customer')),
    );
    const requests = await Promise.all(
      customers.map((customer) => publishRequest(server, customer)),
    );
    const pageBefore = await worker.callRoute('listFeed');
    const jobBefore = await getJob(worker, requests[0].id);

    const body = await buildRequestBody(server, getPointInSameCell());
    await Promise.all(
      requests.map(({ id }, index) =>
        customers[index].callRoute('editRequest', { params: { id }, body }),
      ),
    );

    expect(pageBefore.nextCursor).not.toBeNull();
    expect(await worker.callRoute('listFeed')).toEqual(pageBefore);
    expect(await getJob(worker, requests[0].id)).toEqual(jobBefore);
  });

  test.each(['assigned', 'in_progress', 'awaiting_confirmation', 'disputed'])(
    'is shown, with the relay, to the worker of an order that is %s',
    async (status) => {
      const { worker, request, order } = await createOrder(server, { status });

      expect(await getOrder(worker, order.id)).toMatchObject({
        addressLine: request.addressLine,
        ...server.location,
        relay: { number: server.settings.relayNumber, extension: order.number },
      });
    },
  );

  test.each(['completed', 'cancelled'])(
    'is left to the customer alone once the order is %s',
    async (status) => {
      const { customer, worker, request, order } = await createOrder(server, { status });

      expect(await getOrder(worker, order.id)).toMatchObject({
        addressLine: null,
        lat: null,
        lng: null,
        relay: null,
      });
      expectNoLocation(await collectWorkerAnswers(worker, request.id), request);
      expect((await getOrder(customer, order.id)).addressLine).toBe(request.addressLine);
    },
  );
});

describe("the worker's details", () => {
  test('base, real name and ID photo reach no customer', async () => {
    const worker = await createVerifiedWorker(server, { baseLat: server.location.lat + 0.0321 });
    const { customer, request, order } = await createOrder(server, { worker });
    const { worker: profile } = await worker.callRoute('getMe');

    const text = JSON.stringify([
      order,
      await getRequest(customer, request.id),
      await getWorker(customer, worker.id),
      await customer.callRoute('exportAccount'),
    ]);

    for (const value of [profile.baseLat, profile.realName, profile.idPhotoUrl]) {
      expect(text).not.toContain(String(value));
    }
  });

  test('two bases in one grid cell show the same distance', async () => {
    const { customer, request } = await createQuotedRequest(server, {
      request: { lat: server.location.lat - 0.03 },
    });
    const { lat, lng } = getPointInSameCell();
    await submitQuote(
      await createVerifiedWorker(server, { baseLat: lat, baseLng: lng }),
      request.id,
    );

    const { responses } = await getRequest(customer, request.id);

    expect(responses.map(({ distanceKm }) => distanceKm)).toEqual([3.3, 3.3]);
  });
});

test("neither party is given the other's phone number", async () => {
  const { customer, worker, request, order } = await createOrder(server);
  const workerText =
    (await collectWorkerAnswers(worker, request.id)) +
    JSON.stringify(await getOrder(worker, order.id));
  const customerText = JSON.stringify([
    order,
    await getRequest(customer, request.id),
    await getWorker(customer, worker.id),
    await customer.callRoute('listThreads'),
    await customer.callRoute('exportAccount'),
  ]);

  expect(workerText).not.toContain(customer.phone.slice(3));
  expect(customerText).not.toContain(worker.phone.slice(3));
});

describe('the relay', () => {
  test('connects each party to the other', async () => {
    const { customer, worker, order } = await createOrder(server);

    expect(await routeCall(customer.phone, order.number)).toEqual({ callee: worker.phone });
    expect(await routeCall(worker.phone.slice(3), order.number)).toEqual({
      callee: customer.phone,
    });
  });

  test('gives a party to another order no answer', async () => {
    const { order } = await createOrder(server);
    const { worker } = await createOrder(server);

    await expect(routeCall(worker.phone, order.number)).rejects.toMatchObject({ status: 404 });
  });

  test.each(['completed', 'cancelled'])('gives no answer for a %s order', async (status) => {
    const { worker, order } = await createOrder(server, { status });

    await expect(routeCall(worker.phone, order.number)).rejects.toMatchObject({ status: 404 });
  });

  test("refuses a party's own token in place of the secret", async () => {
    const { worker, order } = await createOrder(server);

    await expect(routeCall(worker.phone, order.number, worker.token)).rejects.toMatchObject({
      status: 401,
    });
  });
});
