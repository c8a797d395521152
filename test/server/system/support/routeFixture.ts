import type { Account } from '@/dev/api/accounts';
import { ApiClient } from '@/dev/api/apiClient';
import {
  decideVerification,
  proposeChange,
  reportOrder,
  reviewOrder,
  uploadJpeg,
} from '@/test/support/apiActions';
import {
  buildProfileBody,
  buildRequestBody,
  createJpeg,
  createOrder,
  createPendingWorker,
  createQuotedRequest,
  createUser,
  createVerifiedWorker,
  generatePhone,
  moveNorth,
  publishRequest,
} from '@/test/support/builders';
import { getServerDate } from '@/test/support/clockControl';
import type { TestServer } from '@/test/support/testServer';

import { saveDatabaseSnapshot } from './databaseSnapshot';

export type RouteFixture = Awaited<ReturnType<typeof createRouteFixture>>;
export type ActorName = keyof RouteFixture['actors'];

async function createActors(server: TestServer) {
  const baseLat = moveNorth(server.location, 100).lat;
  const actors = {
    anonymous: new ApiClient(server.url),
    relay: new ApiClient(server.url, server.settings.relaySecret),
    deleted: await createUser(server, 'customer', 'worker', 'operator'),
    /** A customer and verified worker in another city. */
    stranger: await createVerifiedWorker(server, { baseLat }),
    customer: await createUser(server, 'customer'),
    worker: await createVerifiedWorker(server),
    unverified: await createPendingWorker(server),
    suspended: await createVerifiedWorker(server),
    operator: await createUser(server, 'operator'),
  };
  await actors.deleted.callRoute('deleteMe');
  await actors.stranger.callRoute('addRole', { body: { role: 'customer' } });
  await decideVerification(server, actors.suspended.id, 'suspended', '多次爽约');
  return actors;
}

/** Bodies that refer to the worker's own uploads. */
async function buildWorkerBodies(server: TestServer, worker: Account) {
  const photoUrl = await uploadJpeg(worker, 'certificate');
  return {
    profile: await buildProfileBody(server, worker),
    certificate: { kind: 'gas' as const, photoUrl, expiresOn: '2099-01-01' },
  };
}

async function createRecords(server: TestServer, parties: { customer: Account; worker: Account }) {
  const { customer, worker } = parties;
  const { order } = await createOrder(server, parties);
  const completed = await createOrder(server, { ...parties, status: 'completed' });
  const { response } = await createQuotedRequest(server, parties);
  const photoUrls = [await uploadJpeg(customer, 'request')];
  const { certificate } = await buildWorkerBodies(server, worker);
  const { groups } = await customer.callRoute('getCatalogue');
  return {
    order,
    response,
    trade: groups[0].trades[0],
    endedRequest: completed.request,
    request: await publishRequest(server, customer, { photoUrls }),
    change: await proposeChange(worker, order.id, { priceCny: 240 }),
    /** Has no proposal and no report. */
    newOrder: (await createOrder(server, parties)).order,
    report: await reportOrder(customer, order.id),
    review: await reviewOrder(customer, completed.order.id, 5),
    unreviewedOrder: (await createOrder(server, { ...parties, status: 'completed' })).order,
    address: await customer.callRoute('createAddress', { body: await buildRequestBody(server) }),
    certificate: await worker.callRoute('addCertificate', {
      body: { ...certificate, kind: 'welding' },
    }),
    flag: await customer.callRoute('createFlag', {
      body: { subjectType: 'response', subjectId: response.id, reason: '这是广告' },
    }),
  };
}

/** One caller of each kind, and a record for every route to act on. It stops `server`'s clock. */
export async function createRouteFixture(server: TestServer) {
  const actors = await createActors(server);
  const records = await createRecords(server, actors);
  const workerBodies: Record<string, Awaited<ReturnType<typeof buildWorkerBodies>>> = {};
  for (const name of ['stranger', 'worker', 'unverified', 'suspended'] as const) {
    workerBodies[name] = await buildWorkerBodies(server, actors[name]);
  }

  // Keeps the sign-in code valid however long the tests take.
  const now = server.clock.getNow();
  server.clock.getNow = () => now;
  const phone = generatePhone();
  await actors.anonymous.callRoute('requestSignInCode', { body: { phone } });

  const ids = [...Object.values(records), actors.customer, actors.worker, actors.deleted].map(
    ({ id }) => id,
  );
  return {
    ...records,
    knownTexts: [...ids, ...records.request.photoUrls, records.trade.id.toUpperCase()],
    actors,
    workerBodies,
    signInBody: { phone, code: server.findLastCode(phone) },
    requestBody: await buildRequestBody(server),
    slotDate: getServerDate(server, 1),
    jpeg: await createJpeg(),
    restoreDatabase: await saveDatabaseSnapshot(server),
  };
}
