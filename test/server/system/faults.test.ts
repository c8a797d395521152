import { mkdir, rename, symlink } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { afterAll, expect, onTestFinished, test } from 'vitest';

import { ApiClient } from '@/dev/api/apiClient';
import { createOrder, generatePhone } from '@/test/support/builders';
import { startDatabaseProxy } from '@/test/support/databaseProxy';
import { createDeployment } from '@/test/support/deployment';

import { checkIntegrity } from './load/integrity';
import { startMixedLoad } from './load/mixedLoad';

const DATABASE_OUTAGE_MS = 10_000;

const deployment = await createDeployment();
const { environment, gateway } = deployment;
const proxy = await startDatabaseProxy(environment.DATABASE_URL);
afterAll(deployment.stop);
afterAll(proxy.stop);

const photoLinkPath = path.join(environment.PHOTO_DIRECTORY, 'current');
await mkdir(path.join(environment.PHOTO_DIRECTORY, 'volume'));
await linkPhotoDirectory('volume');

const overrides = { DATABASE_URL: proxy.url, PHOTO_DIRECTORY: photoLinkPath };
const [server, secondServer] = await Promise.all([
  deployment.startServer(overrides),
  deployment.startServer(overrides),
]);
const serverUrls = [server.url, secondServer.url];

/** Replaces the link atomically, so that no server creates a directory in its place. */
async function linkPhotoDirectory(target: string) {
  await symlink(target, `${photoLinkPath}.new`);
  await rename(`${photoLinkPath}.new`, photoLinkPath);
}

/** Call when the fault has ended. Prints how long the interrupted bookings took to complete. */
async function checkRecovery(faultName: string, load: Awaited<ReturnType<typeof startMixedLoad>>) {
  const startMs = performance.now();
  const formatElapsedTime = () => `${((performance.now() - startMs) / 1000).toFixed(1)} s`;
  const pairs = await load.stop();
  const bookingTime = formatElapsedTime();
  await checkIntegrity(deployment, pairs);
  console.log(
    `${faultName}: bookings complete in ${bookingTime}, pushes in ${formatElapsedTime()}`,
  );
  // The load fails over, so it would also pass if one server never recovered.
  for (const url of serverUrls) await new ApiClient(url).callRoute('checkReadiness');
}

test('nothing is lost or doubled when a server is killed', async () => {
  const load = await startMixedLoad(server, serverUrls);

  await secondServer.stop('SIGKILL');
  await expect.poll(load.countFailures).toBeGreaterThan(0);
  serverUrls.pop();

  await checkRecovery('Server killed', load);
  serverUrls.push((await deployment.startServer(overrides)).url);
});

test('nothing is lost or doubled when every database connection is cut', async () => {
  const load = await startMixedLoad(server, serverUrls);

  await expect
    .poll(
      () => {
        proxy.cutConnections();
        return load.countFailures();
      },
      { interval: 200 },
    )
    .toBeGreaterThan(0);

  await checkRecovery('Connections cut', load);
});

test('nothing is lost or doubled when the database is unreachable for 10 s', async () => {
  const load = await startMixedLoad(server, serverUrls);

  proxy.startDroppingData();
  await sleep(DATABASE_OUTAGE_MS);
  proxy.stopDroppingData();

  await checkRecovery('Database unreachable', load);
});

test('nothing is lost or doubled when the gateway is down', async () => {
  const load = await startMixedLoad(server, serverUrls);

  gateway.isAvailable = false;
  await expect.poll(() => gateway.refusedChannels.length).toBeGreaterThan(10);
  gateway.isAvailable = true;

  await checkRecovery('Gateway down', load);
});

test('nothing is lost or doubled when the photo store fails', async () => {
  const load = await startMixedLoad(server, serverUrls);

  await linkPhotoDirectory('unmounted-volume');
  await expect.poll(load.countFailures).toBeGreaterThan(5);
  await linkPhotoDirectory('volume');

  await checkRecovery('Photo store failing', load);
});

test("a failed SMS is reported, and does not use up the number's allowance", async () => {
  const options = { body: { phone: generatePhone() } };
  const client = new ApiClient(server.url);

  gateway.isAvailable = false;
  await expect(client.callRoute('requestSignInCode', options)).rejects.toMatchObject({
    code: 'sms_failed',
  });
  gateway.isAvailable = true;
  await client.callRoute('requestSignInCode', options);

  expect(gateway.sms).toMatchObject([{ to: options.body.phone }]);
});

test('mail that the gateway refused is sent when it is back', async () => {
  gateway.isAvailable = false;
  const { order } = await createOrder(server, { status: 'disputed' });
  await expect.poll(() => gateway.refusedChannels).toContain('mail');
  gateway.isAvailable = true;

  await expect.poll(() => gateway.mail[0]?.subject).toContain(order.number);
});

test('without its database, a server is healthy but not ready', async () => {
  const client = new ApiClient(server.url);
  proxy.startDroppingData();
  // Saves waiting for the query timeout.
  const cutTimer = setInterval(proxy.cutConnections, 50);
  onTestFinished(() => {
    clearInterval(cutTimer);
    proxy.stopDroppingData();
  });

  expect((await client.sendRequest('checkHealth')).status).toBe(204);
  expect((await client.sendRequest('checkReadiness')).status).toBe(503);
});
