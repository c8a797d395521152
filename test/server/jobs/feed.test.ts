import { serializeFeedPage } from '@jianglin/server/jobs/feedPage';
import { expect, test, vi } from 'vitest';

import { getJob, listFeed } from '../../support/apiActions';
import { createUser, createVerifiedWorker, publishRequest } from '../../support/builders';
import { startServerForFile } from '../../support/serverPerFile';

const NEW_DESCRIPTION = '水管爆了，厨房已经积水，请尽快上门。';

const server = await startServerForFile();

async function publishJob(overrides = {}) {
  const worker = await createVerifiedWorker(server);
  const customer = await createUser(server, 'customer');
  const request = await publishRequest(server, customer, overrides);
  // The fan-out updates the request too.
  await server.runDueTasks();
  return { worker, customer, request };
}

function updateDescription(requestId) {
  return server.db
    .updateTable('requests')
    .set({ description: NEW_DESCRIPTION })
    .where('id', '=', requestId)
    .execute();
}

test('a cached job has the values of its detail, whatever characters it holds', async () => {
  const description = '漏水😭 "引号" \\ }]\n𠮷 é <b>很急</b>';
  const { worker, request } = await publishJob({ description });
  await listFeed(worker);

  const [job] = await listFeed(worker);

  expect(job.description).toBe(description);
  expect(await getJob(worker, request.id)).toMatchObject(job);
});

test('an edit shows in the next feed', async () => {
  const { worker, customer, request } = await publishJob();
  await listFeed(worker);

  await customer.callRoute('editRequest', {
    params: { id: request.id },
    body: { ...request, description: NEW_DESCRIPTION },
  });

  expect(await listFeed(worker)).toMatchObject([{ description: NEW_DESCRIPTION }]);
});

test('an update made outside the server shows in the next feed', async () => {
  const { worker, request } = await publishJob();
  await listFeed(worker);

  await updateDescription(request.id);

  expect(await listFeed(worker)).toMatchObject([{ description: NEW_DESCRIPTION }]);
});

test('the search is repeated when a request is updated between the search and the load', async () => {
  const { request } = await publishJob();
  async function searchRequests() {
    const rows = await server.db
      .selectFrom('requests')
      .select(['id', 'revision'])
      .where('id', '=', request.id)
      .execute();
    return rows.map(({ id, revision }) => [id, revision, 0]);
  }
  const findRequests = vi.fn(searchRequests).mockImplementationOnce(async () => {
    const requests = await searchRequests();
    await updateDescription(request.id);
    return requests;
  });

  const json = await serializeFeedPage({ db: server.db, now: server.clock.getNow() }, findRequests);

  expect(findRequests).toHaveBeenCalledTimes(2);
  expect(JSON.parse(String(json)).items).toMatchObject([{ description: NEW_DESCRIPTION }]);
});

test('workers who ask at the same time each get their own feed', async () => {
  const { lat, lng } = server.location;
  const jobs = await Promise.all(
    Array.from({ length: 5 }, async (_, index) => {
      const point = { lat: lat + 0.1 * index, lng };
      const base = { baseLat: point.lat, baseLng: lng, radiusKm: 5 };
      const worker = await createVerifiedWorker(server, base);
      const { id } = await publishRequest(server, await createUser(server, 'customer'), point);
      return { worker, id };
    }),
  );
  const calls = Array.from({ length: 23 }, (_, index) => jobs[index % jobs.length]);

  // Injected requests all arrive in one event loop iteration, so they share batches.
  const answers = await Promise.all(
    calls.map(({ worker }) =>
      server.app.inject({ url: '/feed', headers: { authorization: `Bearer ${worker.token}` } }),
    ),
  );

  expect(answers.map((answer) => answer.json().items)).toMatchObject(
    calls.map(({ id }) => [{ id }]),
  );
});

// A value that PostgreSQL rejected would also fail the other workers' searches in its batch.
test.each([Number.MIN_VALUE, 1])(
  'a cursor at the squared chord %d is searched',
  async (chordSquared) => {
    const { worker, request } = await publishJob();
    const cursor = Buffer.from(`${chordSquared},${request.id}`).toString('base64url');

    const answer = await worker.sendRequest('listFeed', { query: { cursor } });

    expect(answer.status).toBe(200);
  },
);
