import { type RouteName, ROUTES } from '@jianglin/contract';
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { reportOrder } from '@/test/support/apiActions';
import { connectSocket } from '@/test/support/sockets';
import { startTestServer } from '@/test/support/testServer';

import { buildRouteCases, EVERYONE, PARTIES, SIGNED_IN } from './support/routeCases';
import { type ActorName, createRouteFixture } from './support/routeFixture';

const server = await startTestServer();
afterAll(server.stop);
const fixture = await createRouteFixture(server);
const { actors } = fixture;

/** Each private value, and the only callers whose answers may hold it. */
const PRIVATE_VALUES: [string, ActorName[]][] = [
  [fixture.request.addressLine, [...PARTIES, 'operator']],
  [actors.customer.phone.slice(3), ['customer', 'relay']],
  [actors.worker.phone.slice(3), ['worker']],
];

describe.each(Object.keys(ROUTES) as RouteName[])('%s', (routeName) => {
  const routeCase = buildRouteCases(fixture, 'worker')[routeName];
  const answers: { actorName: ActorName; status: number; text: string }[] = [];

  function getExpectedStatus(actorName: ActorName) {
    if (routeCase!.allowed.includes(actorName)) return expect.toBeOneOf([200, 204]);
    if (!SIGNED_IN.includes(actorName) || ROUTES[routeName].access === 'relay') return 401;
    return expect.toBeOneOf([403, 404, routeCase!.refusalStatus]);
  }

  beforeAll(async () => {
    expect(routeCase, `routeCases.ts needs a row for ${routeName}`).toBeDefined();
    for (const actorName of EVERYONE) {
      const options = buildRouteCases(fixture, actorName)[routeName];
      const response = await actors[actorName].sendRequest(routeName, options);
      answers.push({ actorName, status: response.status, text: await response.text() });
      if (response.ok && ROUTES[routeName].method !== 'GET') await fixture.restoreDatabase();
    }
  });

  test('succeeds for the callers in its row and refuses all others', () => {
    expect(answers).toMatchObject(
      EVERYONE.map((actorName) => ({ actorName, status: getExpectedStatus(actorName) })),
    );
  });

  test("gives no caller another person's phone number or street line", () => {
    const leakingAnswers = answers.filter(({ actorName, text }) =>
      PRIVATE_VALUES.some(
        ([value, readers]) => text.includes(value) && !readers.includes(actorName),
      ),
    );
    expect(leakingAnswers).toEqual([]);
  });
});

describe('sockets', () => {
  const message = { orderId: fixture.order.id, clientId: 'first', text: '您好' };
  afterEach(fixture.restoreDatabase);

  async function connectActor(actorName: ActorName) {
    const socket = await connectSocket(actors[actorName]);
    onTestFinished(() => void socket.close());
    const receivedNames: string[] = [];
    socket.on('chat:message', () => receivedNames.push('chat:message'));
    socket.on('data:changed', ({ topics }) => receivedNames.push(...topics));
    return { actorName, socket, receivedNames };
  }

  /** Events keep their order, so one that everyone receives shows that the earlier ones are in. */
  async function listRecipients(clients: Awaited<ReturnType<typeof connectActor>>[], name: string) {
    await expect.poll(() => clients.flatMap((client) => client.receivedNames)).toContain(name);
    await actors.operator.callRoute('updateTrade', {
      params: { id: fixture.trade.id },
      body: { active: false },
    });
    for (const { receivedNames } of clients) {
      await expect.poll(() => receivedNames).toContain('catalogue');
    }
    return clients
      .filter((client) => client.receivedNames.includes(name))
      .map((client) => client.actorName);
  }

  test('the handshake admits only signed-in users', async () => {
    const results = await Promise.allSettled(EVERYONE.map(connectActor));

    expect(EVERYONE.filter((_, index) => results[index].status === 'fulfilled')).toEqual(SIGNED_IN);
  });

  test.each(['chat:join', 'chat:send'] as const)(
    '%s succeeds only for the parties',
    async (eventName) => {
      const clients = await Promise.all(SIGNED_IN.map(connectActor));

      const results = await Promise.all(
        clients.map(({ socket }) => socket.emitWithAck(eventName, message)),
      );

      expect(SIGNED_IN.filter((_, index) => results[index].ok)).toEqual(PARTIES);
    },
  );

  test('chat:message reaches only the parties, whoever asked to join', async () => {
    const clients = await Promise.all(SIGNED_IN.map(connectActor));
    await Promise.all(clients.map(({ socket }) => socket.emitWithAck('chat:join', message)));

    await clients[0].socket.emitWithAck('chat:send', message);

    expect(await listRecipients(clients, 'chat:message')).toEqual(PARTIES);
  });

  test('data:changed about an order reaches only the parties', async () => {
    const clients = await Promise.all(SIGNED_IN.map(connectActor));

    await actors.worker.callRoute('withdrawChange', { params: { id: fixture.change.id } });

    expect(await listRecipients(clients, 'orders')).toEqual(PARTIES);
  });

  test('data:changed about the operator queue reaches only operators', async () => {
    const clients = await Promise.all(SIGNED_IN.map(connectActor));

    await reportOrder(actors.worker, fixture.newOrder.id);

    expect(await listRecipients(clients, 'operator')).toEqual(['operator']);
  });
});
