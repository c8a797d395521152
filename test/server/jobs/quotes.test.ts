import { describe, expect, test } from 'vitest';

import {
  chooseQuote,
  getJob,
  getRequest,
  listFeedIds,
  listNotificationTypes,
  withdrawQuote,
} from '../../support/apiActions';
import {
  createQuotedRequest,
  createUser,
  createVerifiedWorker,
  moveNorth,
  publishRequest,
  submitQuote,
} from '../../support/builders';
import { startServerForFile } from '../../support/serverPerFile';

const server = await startServerForFile();

async function createRequestWithTwoQuotes() {
  const quoted = await createQuotedRequest(server);
  const otherWorker = await createVerifiedWorker(server);
  const otherResponse = await submitQuote(otherWorker, quoted.request.id, { quoteCny: 150 });
  return { ...quoted, otherWorker, otherResponse };
}

describe('quoting', () => {
  test('the customer sees the quote with its terms and its worker', async () => {
    const quote = {
      quoteCny: 180,
      note: '含阀芯',
      arrivalMinutes: 30,
      warrantyDays: 90,
      labourCny: 120,
      materialsCny: 60,
      callOutCny: 0,
    };
    const { customer, request } = await createQuotedRequest(server, { quote });

    expect((await getRequest(customer, request.id)).responses).toMatchObject([
      {
        ...quote,
        status: 'active',
        distanceKm: 0,
        worker: {
          displayName: '王师傅',
          verification: 'verified',
          ratingCount: 0,
          completedJobCount: 0,
        },
      },
    ]);
    expect(await listNotificationTypes(customer)).toEqual(['new_quote']);
  });

  test.each([
    ['quoteCny', { quoteCny: 0 }],
    ['quoteCny', { quoteCny: 100_001 }],
    ['quoteCny', { quoteCny: 180, labourCny: 120, materialsCny: 50 }],
    ['labourCny', { quoteCny: 180, labourCny: -20, materialsCny: 200 }],
    ['warrantyDays', { warrantyDays: -1 }],
    ['arrivalMinutes', { arrivalMinutes: 0 }],
  ])('%s is refused in %j', async (fieldName, quote) => {
    await expect(createQuotedRequest(server, { quote })).rejects.toHaveProperty(
      `fields.${fieldName}`,
    );
  });

  test('a worker holds one active quote on a request', async () => {
    const { worker, request } = await createQuotedRequest(server);

    await expect(submitQuote(worker, request.id)).rejects.toMatchObject({
      code: 'response_exists',
    });
  });

  test('after withdrawing, a new quote replaces the old one in every list', async () => {
    const { customer, worker, request, response } = await createQuotedRequest(server);
    await withdrawQuote(worker, response.id);
    await submitQuote(worker, request.id, { quoteCny: '１６０元' });

    expect(await getRequest(customer, request.id)).toMatchObject({
      responseCount: 1,
      responses: [{ quoteCny: 160 }],
    });
    expect((await worker.callRoute('listJobs', { query: { tab: 'active' } })).items).toMatchObject([
      { response: { quoteCny: 160 } },
    ]);
  });

  test('a worker outside the radius cannot quote', async () => {
    const request = moveNorth(server.location, 15);

    await expect(createQuotedRequest(server, { request })).rejects.toMatchObject({ status: 404 });
  });

  test('a worker is never matched with their own request', async () => {
    const worker = await createVerifiedWorker(server);
    await worker.callRoute('addRole', { body: { role: 'customer' } });
    const request = await publishRequest(server, worker);
    await server.runDueTasks();

    expect(await listFeedIds(worker)).toEqual([]);
    expect((await getRequest(worker, request.id)).notifiedWorkerCount).toBe(0);
    await expect(submitQuote(worker, request.id)).rejects.toMatchObject({ status: 404 });
  });

  test('a worker sees how many others quoted, but only their own quote', async () => {
    const { worker, request, response, otherWorker } = await createRequestWithTwoQuotes();
    const job = await getJob(worker, request.id);

    expect(job).toMatchObject({ responseCount: 2, response: { id: response.id } });
    expect(JSON.stringify(job)).not.toContain(otherWorker.id);
  });

  test("a worker cannot withdraw another's quote", async () => {
    const { worker, otherResponse } = await createRequestWithTwoQuotes();

    await expect(withdrawQuote(worker, otherResponse.id)).rejects.toMatchObject({ status: 404 });
  });
});

describe('choosing', () => {
  test('creates an assigned order at the quoted price, and declines the rest', async () => {
    const { customer, request, otherWorker, otherResponse } = await createRequestWithTwoQuotes();

    expect(await chooseQuote(customer, otherResponse.id)).toMatchObject({
      status: 'assigned',
      priceCny: 150,
      workerId: otherWorker.id,
    });
    expect(await getRequest(customer, request.id)).toMatchObject({
      status: 'assigned',
      responses: [{ status: 'declined' }, { status: 'chosen' }],
    });
  });

  test('tells each quoter their result', async () => {
    const { customer, worker, response, otherWorker } = await createRequestWithTwoQuotes();
    await chooseQuote(customer, response.id);

    expect(await listNotificationTypes(worker)).toContain('quote_chosen');
    expect(await listNotificationTypes(otherWorker)).toContain('quote_declined');
  });

  test('happens once', async () => {
    const { customer, response, otherResponse } = await createRequestWithTwoQuotes();
    await chooseQuote(customer, response.id);

    await expect(chooseQuote(customer, otherResponse.id)).rejects.toMatchObject({
      code: 'request_not_open',
    });
  });

  test('is refused for a withdrawn quote', async () => {
    const { customer, worker, response } = await createQuotedRequest(server);
    await withdrawQuote(worker, response.id);

    await expect(chooseQuote(customer, response.id)).rejects.toMatchObject({
      code: 'response_not_active',
    });
  });

  test('ends the right to withdraw', async () => {
    const { customer, worker, response } = await createQuotedRequest(server);
    await chooseQuote(customer, response.id);

    await expect(withdrawQuote(worker, response.id)).rejects.toMatchObject({ status: 409 });
  });

  test('is refused to another customer', async () => {
    const { response } = await createQuotedRequest(server);

    await expect(
      chooseQuote(await createUser(server, 'customer'), response.id),
    ).rejects.toMatchObject({ status: 404 });
  });
});

describe('pausing', () => {
  function setPaused(worker, isPaused) {
    return worker.callRoute('setAvailability', { body: { isPaused } });
  }

  test('stops new jobs until the worker resumes', async () => {
    const worker = await createVerifiedWorker(server);
    await setPaused(worker, true);
    const request = await publishRequest(server, await createUser(server, 'customer'));
    await server.runDueTasks();

    expect(await listNotificationTypes(worker)).not.toContain('new_job');
    expect(await listFeedIds(worker)).toEqual([]);
    await setPaused(worker, false);
    expect(await listFeedIds(worker)).toEqual([request.id]);
  });

  test('leaves existing quotes valid', async () => {
    const { customer, worker, response } = await createQuotedRequest(server);
    await setPaused(worker, true);

    expect((await chooseQuote(customer, response.id)).status).toBe('assigned');
  });
});
