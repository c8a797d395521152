import { ROUTES } from '@jianglin/contract';
import { afterAll, expect, test } from 'vitest';

import { ApiClient } from '@/dev/api/apiClient';
import { generatePhone } from '@/test/support/builders';
import { createDeployment, type DeployedServer } from '@/test/support/deployment';

const deployment = await createDeployment();
afterAll(deployment.stop);
const [server, proxiedServer] = await Promise.all([
  deployment.startServer({ METRICS_PORT: '0' }),
  deployment.startServer({ TRUSTED_PROXIES: '127.0.0.0/8, ::1' }),
]);
const client = new ApiClient(server.url);

/** Returns how many addresses the code limit attributes the requests to. */
async function countRequesterAddresses({ url, db }: DeployedServer, forwardedValues: string[]) {
  await db.deleteFrom('signInCodes').execute();
  for (const forwardedValue of forwardedValues) {
    await new ApiClient(url).callRoute('requestSignInCode', {
      body: { phone: generatePhone() },
      headers: { 'x-forwarded-for': forwardedValue },
    });
  }
  return (await db.selectFrom('signInCodes').select('ipHash').distinct().execute()).length;
}

test('there is no /dev route', async () => {
  const phone = generatePhone();
  await client.callRoute('requestSignInCode', { body: { phone } });

  const responses = await Promise.all([
    fetch(`${server.url}/dev/codes/${phone}`),
    fetch(`${server.url}/dev/clock`, { method: 'POST' }),
  ]);

  expect(responses.map(({ status }) => status)).toEqual([404, 404]);
});

test('answers carry security headers and allow no other origin', async () => {
  const response = await client.sendRequest('getAppConfig', {
    headers: { origin: 'http://localhost:8081' },
  });

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'strict-transport-security': expect.stringContaining('max-age='),
    'content-security-policy': expect.stringContaining('default-src'),
    'x-content-type-options': 'nosniff',
  });
  expect(response.headers.has('access-control-allow-origin')).toBe(false);
});

test("OpenAPI describes exactly the contract's routes", async () => {
  const { paths } = await (await client.sendRequest('getOpenApi')).json();

  const operationIds = Object.values<object>(paths)
    .flatMap(Object.values)
    .map(({ operationId }) => operationId);
  expect(operationIds.sort()).toEqual(Object.keys(ROUTES).sort());
});

test('metrics are not on the public port', async () => {
  expect((await fetch(`${server.url}/metrics`)).status).toBe(404);
});

test('the metrics port reports requests by route, queues and sockets', async () => {
  await client.callRoute('checkReadiness');

  const metrics = await (await fetch(`${server.metricsUrl}/metrics`)).text();

  expect(metrics.split('\n')).toEqual(
    expect.arrayContaining([
      'http_request_duration_seconds_count{method="GET",route="/ready",status="204"} 1',
      'queue_length{queue="push"} 0',
      'socket_connections 0',
    ]),
  );
});

test('X-Forwarded-For is ignored from an address that is not a trusted proxy', async () => {
  expect(await countRequesterAddresses(server, ['192.0.2.1', '192.0.2.2'])).toBe(1);
});

test('behind a trusted proxy, each client has its own address limit', async () => {
  expect(await countRequesterAddresses(proxiedServer, ['192.0.2.1', '192.0.2.2'])).toBe(2);
});

test('behind a trusted proxy, an address that the client supplied is ignored', async () => {
  const forwardedValues = ['198.51.100.1, 192.0.2.1', '198.51.100.2, 192.0.2.1'];

  expect(await countRequesterAddresses(proxiedServer, forwardedValues)).toBe(1);
});
