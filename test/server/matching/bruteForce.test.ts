import { findDistrict } from '@jianglin/contract';
import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';

import { getTradeId } from '@/dev/api/scenarios';

import { getJob, getRequest, listFeed, listFeedIds, listInbox } from '../../support/apiActions';
import { createUser, createVerifiedWorker, publishRequest } from '../../support/builders';
import { startServerForFile } from '../../support/serverPerFile';

const SEED = 20270301;
const EARTH_RADIUS_KM = 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;
const PAGE_SIZE = 20;
/** 10 cm. */
const EDGE_OFFSET_KM = 0.0001;
const TRADE_KEYS = ['tap_repair', 'tiling', 'door_unlocking'];

const server = await startServerForFile();

function measureDistanceKm(from, to) {
  const haversine =
    Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2) ** 2 +
    Math.cos(from.lat * RADIANS_PER_DEGREE) *
      Math.cos(to.lat * RADIANS_PER_DEGREE) *
      Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.atan2(Math.sqrt(haversine), Math.sqrt(1 - haversine));
}

function snapToGrid({ lat, lng }) {
  return { lat: Math.round(lat / 0.005) * 0.005, lng: Math.round(lng / 0.005) * 0.005 };
}

function movePoint(origin, { bearingDegrees, distanceKm }) {
  const angle = distanceKm / EARTH_RADIUS_KM;
  const bearing = bearingDegrees * RADIANS_PER_DEGREE;
  const startLatitude = origin.lat * RADIANS_PER_DEGREE;
  const endLatitude = Math.asin(
    Math.sin(startLatitude) * Math.cos(angle) +
      Math.cos(startLatitude) * Math.sin(angle) * Math.cos(bearing),
  );
  const longitudeChange = Math.atan2(
    Math.sin(bearing) * Math.sin(angle) * Math.cos(startLatitude),
    Math.cos(angle) - Math.sin(startLatitude) * Math.sin(endLatitude),
  );
  return {
    lat: endLatitude / RADIANS_PER_DEGREE,
    lng: origin.lng + longitudeChange / RADIANS_PER_DEGREE,
  };
}

function isMatch(worker, request) {
  return (
    worker.tradeKeys.includes(request.tradeKey) &&
    measureDistanceKm(worker.base, request.point) <= worker.radiusKm
  );
}

function generateLayout(centre, seed) {
  const drawSamples = (arbitrary, numRuns) =>
    fc.sample(arbitrary, { seed: seed + numRuns, numRuns, unbiased: true });
  const nearbyPoint = fc
    .record({
      bearingDegrees: fc.nat(359),
      distanceKm: fc.nat(40_000).map((metres) => metres / 1000),
    })
    .map((offset) => movePoint(centre, offset));
  const randomWorker = fc.record({
    base: nearbyPoint,
    radiusKm: fc.integer({ min: 5, max: 50 }),
    tradeKeys: fc.subarray(TRADE_KEYS, { minLength: 1 }),
  });
  const randomRequest = fc.record({ point: nearbyPoint, tradeKey: fc.constantFrom(...TRADE_KEYS) });

  const workers = [
    { base: centre, radiusKm: 50, tradeKeys: TRADE_KEYS, edgeBearings: [0, 90, 180, 270] },
    ...drawSamples(randomWorker, 7).map((worker, index) => ({
      ...worker,
      edgeBearings: [45 * (index + 1)],
    })),
  ];
  const edgeRequests = workers.flatMap(({ base, radiusKm, tradeKeys, edgeBearings }) =>
    edgeBearings.flatMap((bearingDegrees) =>
      [radiusKm - EDGE_OFFSET_KM, radiusKm + EDGE_OFFSET_KM].map((distanceKm) => ({
        point: movePoint(base, { bearingDegrees, distanceKm }),
        tradeKey: tradeKeys[0],
      })),
    ),
  );
  // More than a page of equal distances puts a page boundary inside the tie.
  const tiedRequests = Array.from({ length: PAGE_SIZE + 3 }, (_, index) => ({
    point: centre,
    tradeKey: TRADE_KEYS[index % TRADE_KEYS.length],
    isAtCentre: true,
  }));
  return {
    workers,
    requests: [...drawSamples(randomRequest, 25), ...edgeRequests, ...tiedRequests],
  };
}

async function saveWorker(worker) {
  const account = await createVerifiedWorker(server, {
    baseLat: worker.base.lat,
    baseLng: worker.base.lng,
    radiusKm: worker.radiusKm,
    tradeIds: await Promise.all(worker.tradeKeys.map((key) => getTradeId(server, key))),
  });
  return { ...worker, account };
}

async function saveRequest(district, request) {
  const customer = await createUser(server, 'customer');
  const { id } = await publishRequest(server, customer, {
    district,
    tradeId: await getTradeId(server, request.tradeKey),
    ...(request.isAtCentre ? { lat: null, lng: null } : request.point),
  });
  return { ...request, id, customer };
}

describe.each([
  ['Mohe, in the far north', '232701'],
  ['Hangzhou', '330106'],
  ['Sanya, in the far south', '460203'],
])('around %s', (_name, district) => {
  let workers;
  let requests;

  function listExpectedIds(worker) {
    const matchingRequests = requests.filter((request) => isMatch(worker, request));
    return matchingRequests.map((request) => request.id).sort();
  }

  beforeAll(async () => {
    const { lat, lng } = findDistrict(district)!;
    const layout = generateLayout({ lat, lng }, SEED + Number(district));
    workers = await Promise.all(layout.workers.map(saveWorker));
    requests = await Promise.all(layout.requests.map((request) => saveRequest(district, request)));
    await server.runDueTasks();
  });

  test('the pages of each feed hold exactly the brute-force matches', async () => {
    expect(listExpectedIds(workers[0]).length).toBeGreaterThan(2 * PAGE_SIZE);
    for (const worker of workers) {
      expect((await listFeedIds(worker.account)).sort()).toEqual(listExpectedIds(worker));
    }
  });

  test('each feed shows, and is sorted by, the distance to the grid point', async () => {
    for (const worker of workers) {
      let previousDistanceKm = 0;
      for (const job of await listFeed(worker.account)) {
        const { point } = requests.find((request) => request.id === job.id);
        const distanceKm = measureDistanceKm(worker.base, snapToGrid(point));
        expect(job.distanceKm).toBe(Math.round(distanceKm * 10) / 10);
        expect(distanceKm).toBeGreaterThan(previousDistanceKm - 1e-6);
        previousDistanceKm = distanceKm;
      }
    }
  });

  test('the feed summary counts the brute-force matches', async () => {
    for (const worker of workers) {
      const { jobCount } = await worker.account.callRoute('getFeedSummary');
      expect(jobCount).toBe(listExpectedIds(worker).length);
    }
  });

  test('the fan-out notifies exactly the brute-force matches', async () => {
    for (const worker of workers) {
      const newJobs = (await listInbox(worker.account)).filter(({ type }) => type === 'new_job');
      expect(newJobs.map(({ requestId }) => requestId).sort()).toEqual(listExpectedIds(worker));
    }
  });

  test("the number of workers that a customer sees depends only on the bases' grid points", async () => {
    const gridWorkers = workers.map((worker) => ({ ...worker, base: snapToGrid(worker.base) }));
    for (const request of requests) {
      const { notifiedWorkerCount } = await getRequest(request.customer, request.id);
      expect(notifiedWorkerCount).toBe(
        gridWorkers.filter((worker) => isMatch(worker, request)).length,
      );
    }
  });

  test('a job opens only for a worker that it matches', async () => {
    const worker = workers[1];
    const results = await Promise.allSettled(requests.map(({ id }) => getJob(worker.account, id)));

    expect(results.map(({ status }) => status === 'fulfilled')).toEqual(
      requests.map((request) => isMatch(worker, request)),
    );
  });
});
