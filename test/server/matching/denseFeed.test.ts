import { randomUUID } from 'node:crypto';

import { getDistanceKm } from '@jianglin/contract';
import { snapToPrivacyGrid } from '@jianglin/server/matching/geometry';
import { createLocationColumns } from '@jianglin/server/requests/location';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { listFeedIds } from '../../support/apiActions';
import { createUser, createVerifiedWorker, publishRequest } from '../../support/builders';
import { startServerForFile } from '../../support/serverPerFile';

const SEED = 20270104;
const RADIUS_KM = 30;
/** The pages then end near the edges of the search circles, of every size. */
const REQUEST_COUNTS = [80, 400, 2500];

const server = await startServerForFile();

function scatterPoints(centre, pointCount) {
  const offset = fc.integer({ min: -300_000, max: 300_000 }).map((value) => value / 1e6);
  return fc
    .sample(fc.tuple(offset, offset), { seed: SEED, numRuns: pointCount, unbiased: true })
    .map(([north, east]) => ({ lat: centre.lat + north, lng: centre.lng + 1.5 * east }));
}

async function insertRequests(points) {
  const { id } = await publishRequest(server, await createUser(server, 'customer'));
  const template = await server.db
    .selectFrom('requests')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  const requests = points.map((point) => ({
    ...template,
    ...createLocationColumns({ district: template.district, ...point }),
    id: randomUUID(),
  }));
  await server.db.insertInto('requests').values(requests).execute();
  return requests;
}

test.each(REQUEST_COUNTS.map((requestCount, index) => [requestCount, 120.0013 + 3 * index]))(
  'a feed among %i requests pages through its matches in brute-force order',
  async (requestCount, baseLng) => {
    const base = { lat: 50.0007, lng: baseLng };
    const worker = await createVerifiedWorker(server, {
      baseLat: base.lat,
      baseLng,
      radiusKm: RADIUS_KM,
    });
    const requests = await insertRequests(scatterPoints(base, requestCount));

    const expectedIds = requests
      .filter((request) => getDistanceKm(base, request) <= RADIUS_KM)
      .map((request) => ({ id: request.id, km: getDistanceKm(base, snapToPrivacyGrid(request)) }))
      .sort((left, right) => left.km - right.km || (left.id < right.id ? -1 : 1))
      .map(({ id }) => id);
    expect(expectedIds.length).toBeGreaterThan(requestCount / 2);
    expect(await listFeedIds(worker)).toEqual(expectedIds);
  },
);

test('a request that snaps into the first search circle keeps its rank', async () => {
  const worker = await createVerifiedWorker(server, { baseLat: 50, baseLng: 110 });
  // 3.05 km away, and 2.78 km once snapped. The others fill the page at 2.86 km.
  const snappedPoint = { lat: 50.0274, lng: 110 };
  const otherPoints = Array.from({ length: 25 }, () => ({ lat: 50, lng: 110.04 }));
  const [snappedRequest] = await insertRequests([snappedPoint, ...otherPoints]);

  expect((await listFeedIds(worker))[0]).toBe(snappedRequest.id);
});
