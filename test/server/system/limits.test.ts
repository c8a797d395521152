import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { json as readJson } from 'node:stream/consumers';

import { type ErrorCode, LIMITS, ROUTES } from '@jianglin/contract';
import { sql } from 'kysely';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { updateWorkerProfile } from '@/test/support/apiActions';
import { createJpeg, createOrder, createUser, generatePhone } from '@/test/support/builders';
import { createDeployment } from '@/test/support/deployment';
import { connectSocket } from '@/test/support/sockets';

const MEGABYTE = 1024 * 1024;
const MAX_RETAINED_GROWTH_BYTES = 4 * MEGABYTE;
const MAX_PEAK_GROWTH_BYTES = 200 * MEGABYTE;
/** Fills a body, so that a server that kept each refused one would exceed the bound above. */
const PADDING = 'x'.repeat(60_000);
const REFUSAL_COUNT = 100;

const deployment = await createDeployment();
afterAll(deployment.stop);
const probeUrl = new URL('support/memoryProbe.mjs', import.meta.url);
const server = await deployment.startServer({
  NODE_OPTIONS: `--expose-gc --import ${probeUrl}`,
});
const { customer, worker, order } = await createOrder(server);

async function measureMemory() {
  server.child.send('measure');
  const [memory] = await once(server.child, 'message');
  return memory;
}

/** `sendCall` is refused with `code` every time, and the server's memory does not grow. */
async function expectBoundedRefusals(
  code: ErrorCode,
  sendCall: () => Promise<unknown>,
  callCount = REFUSAL_COUNT,
) {
  const before = await measureMemory();
  for (let index = 0; index < callCount; index += 1) {
    await expect(sendCall()).rejects.toMatchObject({ code });
  }
  await expect
    .poll(async () => (await measureMemory()).retainedBytes - before.retainedBytes)
    .toBeLessThan(MAX_RETAINED_GROWTH_BYTES);
  const { peakResidentBytes } = await measureMemory();
  expect(peakResidentBytes - before.peakResidentBytes).toBeLessThan(MAX_PEAK_GROWTH_BYTES);
}

/** Never ends the body, so an answer shows that the server did not wait for the rest. */
async function sendUnfinishedBody(path: string, headers: object, content: Buffer) {
  const request = createHttpRequest(server.url + path, {
    method: 'POST',
    headers: { authorization: `Bearer ${customer.token}`, ...headers },
  });
  onTestFinished(() => void request.destroy());
  request.write(content);
  const [response] = await once(request, 'response');
  return readJson(response);
}

test('a JSON body is refused as soon as it passes the limit', async () => {
  const answer = await sendUnfinishedBody(
    ROUTES.publishRequest.path,
    { 'content-type': 'application/json' },
    Buffer.alloc(LIMITS.jsonBodyBytes + 1, ' '),
  );

  expect(answer).toMatchObject({ code: 'body_too_large' });
});

test('a photo that declares too large a size is refused before it is sent', async () => {
  const answer = await sendUnfinishedBody(
    ROUTES.uploadPhoto.path,
    { 'content-type': 'multipart/form-data; boundary=x', 'content-length': 2 * LIMITS.photoBytes },
    Buffer.from('--x'),
  );

  expect(answer).toMatchObject({ code: 'photo_too_large' });
});

test('a photo of undeclared size is refused as soon as it passes the limit', async () => {
  const partHeader = '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';

  const answer = await sendUnfinishedBody(
    ROUTES.uploadPhoto.path,
    { 'content-type': 'multipart/form-data; boundary=x' },
    Buffer.concat([Buffer.from(partHeader), Buffer.alloc(LIMITS.photoBytes + 100)]),
  );

  expect(answer).toMatchObject({ code: 'photo_too_large' });
});

test('a socket event over the JSON limit closes the socket', async () => {
  const socket = await connectSocket(customer);
  const message = { orderId: order.id, clientId: 'large', text: PADDING.repeat(2) };

  await expect(socket.emitWithAck('chat:send', message)).rejects.toThrow('disconnected');
});

test('refusing large JSON bodies retains no memory', async () => {
  const body = { displayName: PADDING.repeat(2) };

  await expectBoundedRefusals('body_too_large', () => customer.callRoute('updateMe', { body }));
});

test('refusing long text retains no memory', async () => {
  const options = { params: { id: order.id }, body: { reason: PADDING } };

  await expectBoundedRefusals('invalid_input', () => customer.callRoute('reportOrder', options));
});

test('refusing large photos retains no memory', async () => {
  const content = Buffer.alloc(LIMITS.photoBytes + 1);

  await expectBoundedRefusals('photo_too_large', () => customer.uploadPhoto('chat', content), 3);
});

test('a photo of 256 megapixels is refused from its header, without being decoded', async () => {
  const content = await createJpeg();
  const frameHeaderOffset = content.indexOf('ffc0', 0, 'hex');
  // The height and the width.
  content.writeUInt16BE(16_000, frameHeaderOffset + 5);
  content.writeUInt16BE(16_000, frameHeaderOffset + 7);

  await expectBoundedRefusals(
    'photo_too_many_pixels',
    () => customer.uploadPhoto('chat', content),
    3,
  );
});

test("refusing uploads past the day's limit retains no memory", async () => {
  const user = await createUser(server, 'customer');
  await sql`
    insert into uploads (id, owner_id, purpose, is_stored, created_at)
    select gen_random_uuid(), ${user.id}, 'chat', true, now()
    from generate_series(1, ${LIMITS.uploadsPerDay})`.execute(server.db);

  await expectBoundedRefusals('upload_limit', () => user.uploadPhoto('chat', Buffer.from(PADDING)));
});

test('refusing repeated sign-in codes retains no memory', async () => {
  const options = { body: { phone: generatePhone(), padding: PADDING } };
  await customer.callRoute('requestSignInCode', options);
  // Keeps the code inside the limit's window however slowly the test runs.
  await sql`update sign_in_codes set created_at = now() + interval '10 minutes'`.execute(server.db);

  await expectBoundedRefusals('code_minute_limit', () =>
    customer.callRoute('requestSignInCode', options),
  );
});

test("refusing service area changes past the day's limit retains no memory", async () => {
  for (let index = 0; index < LIMITS.serviceAreaChangesPerDay; index += 1) {
    await updateWorkerProfile(worker, { radiusKm: 20 + index });
  }

  await expectBoundedRefusals('service_area_limit', () =>
    updateWorkerProfile(worker, { radiusKm: 5, padding: PADDING }),
  );
});

test("refusing chat messages past the minute's limit retains no memory", async () => {
  const socket = await connectSocket(customer);
  onTestFinished(() => void socket.close());
  async function sendMessage() {
    const message = { orderId: order.id, clientId: randomUUID(), text: '您好', padding: PADDING };
    const result = await socket.emitWithAck('chat:send', message);
    if (!result.ok) throw result.error;
  }
  await Promise.all(Array.from({ length: LIMITS.chatMessagesPerMinute }, sendMessage));
  await sql`update messages set created_at = now() + interval '10 minutes'`.execute(server.db);

  await expectBoundedRefusals('chat_limit', sendMessage);
});
