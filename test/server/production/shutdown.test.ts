import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';

import { io } from 'socket.io-client';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { createUser, publishRequest } from '@/test/support/builders';
import { createDeployment, type DeployedServer } from '@/test/support/deployment';
import { blockUserWrites } from '@/test/support/writeBarrier';

/* A shutdown that runs into its timeout exits with code 1. */

const deployment = await createDeployment();
afterAll(deployment.stop);

async function connectPollingClient(server: DeployedServer) {
  const { token } = await createUser(server, 'customer');
  const socket = io(server.url, { auth: { token }, transports: ['polling'], reconnectionDelay: 1 });
  onTestFinished(() => void socket.close());
  await expect.poll(() => socket.connected).toBe(true);
  return socket;
}

/** Like a phone that has lost its signal, it never answers the closing handshake. */
async function openSilentWebSocket({ url }: DeployedServer) {
  const upgradeRequest = request(`${url}/socket.io/?EIO=4&transport=websocket`, {
    headers: {
      connection: 'upgrade',
      upgrade: 'websocket',
      'sec-websocket-version': '13',
      'sec-websocket-key': Buffer.alloc(16).toString('base64'),
    },
  });
  const [, connection] = await once(upgradeRequest.end(), 'upgrade');
  onTestFinished(() => void connection.destroy());
}

async function openUnusedConnection({ url }: DeployedServer) {
  const connection = connect(Number(new URL(url).port), '127.0.0.1');
  onTestFinished(() => void connection.destroy());
  await once(connection, 'connect');
}

test('a write in progress is answered before the process exits, despite a second signal', async () => {
  const server = await deployment.startServer();
  const customer = await createUser(server, 'customer');
  const barrier = await blockUserWrites(server.db);
  const publication = publishRequest(server, customer);
  await barrier.waitForWrites(1);

  const exit = server.stop('SIGTERM');
  await expect.poll(() => server.output.stdout).toContain('Shutting down');
  server.child.kill('SIGTERM');
  await barrier.release();

  expect(await publication).toMatchObject({ status: 'open' });
  expect(await exit).toMatchObject({ exitCode: 0 });
});

test('connections with no request in progress do not hold up the exit', async () => {
  const server = await deployment.startServer({ METRICS_PORT: '0' });
  await openUnusedConnection(server);
  await openSilentWebSocket(server);
  await connectPollingClient(server);
  await fetch(`${server.metricsUrl}/metrics`);

  expect(await server.stop('SIGINT')).toMatchObject({ exitCode: 0, stderr: '' });
});

test('a socket is closed in a way that makes its client reconnect', async () => {
  const server = await deployment.startServer();
  const socket = await connectPollingClient(server);

  await server.stop('SIGTERM');

  await expect.poll(() => socket.connected).toBe(false);
  expect(socket.active).toBe(true);
});
