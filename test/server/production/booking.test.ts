import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { Account } from '@/dev/api/accounts';
import { ApiClient } from '@/dev/api/apiClient';
import { changeStatus, fetchPhoto, reviewOrder, uploadJpeg } from '@/test/support/apiActions';
import { buildProfileBody, createOrder, generatePhone } from '@/test/support/builders';
import { createDeployment } from '@/test/support/deployment';
import { runOperatorCommand } from '@/test/support/serverProcess';

const deployment = await createDeployment();
afterAll(deployment.stop);
const { environment, gateway } = deployment;
const server = await deployment.startServer();

async function signIn(phone = generatePhone()) {
  const client = new ApiClient(server.url);
  await client.callRoute('requestSignInCode', { body: { phone } });
  const { code } = gateway.sms.findLast(({ to }) => to === phone)!.params;
  const { token, user } = await client.callRoute('signIn', { body: { phone, code } });
  return new Account(server.url, token, user.id, phone);
}

test('a booking completes with every sign-in code read from the signed SMS webhook', async () => {
  const operatorPhone = generatePhone();
  await runOperatorCommand(environment.DATABASE_URL, 'grant', operatorPhone);
  const [operator, customer, worker] = await Promise.all([
    signIn(operatorPhone),
    signIn(),
    signIn(),
  ]);
  await customer.callRoute('addRole', { body: { role: 'customer' } });
  await worker.callRoute('addRole', { body: { role: 'worker' } });
  await worker.callRoute('saveWorkerProfile', { body: await buildProfileBody(server, worker) });
  await operator.callRoute('decideVerification', {
    params: { userId: worker.id },
    body: { verification: 'verified' },
  });

  const { order } = await createOrder(server, { customer, worker, status: 'completed' });
  await reviewOrder(customer, order.id, 5);

  expect(await worker.callRoute('getMe')).toMatchObject({
    worker: { completedJobCount: 1, ratingAvg: 5 },
  });
});

test('a notification leaves as a signed push webhook', async () => {
  const { customer, worker, order } = await createOrder(server);
  const device = { token: 'device-token', platform: 'android' };
  await customer.callRoute('registerDevice', { body: device });

  await changeStatus(worker, order.id, 'in_progress');

  await expect
    .poll(() => gateway.push[0])
    .toMatchObject([{ ...device, data: { type: 'order_started', orderId: order.id } }]);
});

test("a dispute leaves as a signed mail webhook for the operators' mailbox", async () => {
  const { order } = await createOrder(server, { status: 'disputed' });

  await expect
    .poll(() => gateway.mail[0])
    .toMatchObject({
      to: environment.OPERATOR_EMAIL,
      subject: expect.stringContaining(order.number),
    });
});

test('the telephone system routes a call with RELAY_SECRET', async () => {
  const { customer, worker, order } = await createOrder(server);

  const route = await new ApiClient(server.url, environment.RELAY_SECRET).callRoute(
    'routeRelayCall',
    { body: { caller: customer.phone, extension: order.number } },
  );

  expect(route).toEqual({ callee: worker.phone });
});

test('an ID photo is encrypted in PHOTO_DIRECTORY', async () => {
  const worker = await signIn();
  const photoUrl = await uploadJpeg(worker, 'id');
  const servedPhoto = Buffer.from(await (await fetchPhoto(worker, photoUrl)).arrayBuffer());

  const filePaths = await readdir(environment.PHOTO_DIRECTORY, { recursive: true });
  const storedFiles = await Promise.all(
    filePaths
      .filter((filePath) => filePath.includes(path.basename(photoUrl)))
      .map((filePath) => readFile(path.join(environment.PHOTO_DIRECTORY, filePath))),
  );
  const jpegHeader = servedPhoto.subarray(0, 16);
  expect(storedFiles.map((content) => content.includes(jpegHeader))).toEqual([false, false]);
});
