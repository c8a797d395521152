import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';

import { ApiClient } from '@/dev/api/apiClient';
import { createOrder, createUser, generatePhone, publishRequest } from '@/test/support/builders';
import { createDeployment } from '@/test/support/deployment';
import { connectSocket } from '@/test/support/sockets';

const deployment = await createDeployment();
afterAll(deployment.stop);
const { gateway } = deployment;
const server = await deployment.startServer({ LOG_LEVEL: 'debug' });
const client = new ApiClient(server.url);

/** Returns the output of everything that happened before this call. */
async function readLogs() {
  const { headers } = await client.sendRequest('getAppConfig');
  await expect
    .poll(() => server.output.stdout)
    .toMatch(new RegExp(`${headers.get('x-request-id')}.*"statusCode".*\n`));
  return server.output.stdout + server.output.stderr;
}

test("a request is logged as JSON, with the id that the answer's header carries", async () => {
  const { headers } = await client.sendRequest('getMe');

  const entries = (await readLogs())
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const requestEntries = entries.filter(({ reqId }) => reqId === headers.get('x-request-id'));
  expect(Object.assign({}, ...requestEntries)).toMatchObject({
    req: { method: 'GET', url: '/me' },
    res: { statusCode: 401 },
  });
});

test('signing in logs no phone number, code or token, even when the SMS fails', async () => {
  const phone = generatePhone();
  gateway.isAvailable = false;
  await client.sendRequest('requestSignInCode', { body: { phone } });
  gateway.isAvailable = true;
  await client.callRoute('requestSignInCode', { body: { phone } });
  const { code } = gateway.sms[0].params;
  const { token } = await client.callRoute('signIn', { body: { phone, code } });
  await new ApiClient(server.url, token).callRoute('getMe');
  (await connectSocket(new ApiClient(server.url, token))).close();

  const logs = await readLogs();

  expect(logs).toContain('sms_failed');
  expect(logs).not.toContain(phone.slice(3));
  expect(logs).not.toContain(token);
  // Without the numeric fields, where six digits can match by chance.
  expect(logs.replace(/":[\d.]+/g, '')).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test('a booking logs no street line', async () => {
  await createOrder(server, { status: 'completed', request: { addressLine: '隐私巷 7 号' } });

  expect(await readLogs()).not.toContain('隐私巷');
});

test("a database error is logged without the failing row's values", async () => {
  await sql`alter table requests add constraint test_failure check (budget_cny <> 13)`.execute(
    server.db,
  );
  const customer = await createUser(server, 'customer');

  await expect(
    publishRequest(server, customer, { addressLine: '保密弄 9 号', budgetCny: 13 }),
  ).rejects.toMatchObject({ status: 500 });

  const logs = await readLogs();
  expect(logs).toContain('test_failure');
  expect(logs).not.toContain('保密弄');
});

test('a phone number in a URL or in a malformed body is not logged', async () => {
  const digits = generatePhone().slice(3);

  await fetch(`${server.url}/unknown/${digits}`);
  await fetch(`${server.url}/orders/${digits}%?phone=${digits}`);
  await fetch(`${server.url}/auth/code?phone=${digits}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"phone": ${digits}`,
  });

  expect(await readLogs()).not.toContain(digits);
});
