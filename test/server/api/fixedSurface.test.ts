import { grantOperatorRole } from '@jianglin/server/accounts/operatorRole';
import { io } from 'socket.io-client';
import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { createJpeg, generatePhone } from '../../support/builders';
import { startServerForFile } from '../../support/serverPerFile';

/* Outside programs rely on these paths and fields, so this file takes none from the contract. */

const server = await startServerForFile();

async function callApi(session, route, body) {
  const [method, path] = route.split(' ');
  const isForm = body instanceof FormData;
  const response = await fetch(server.url + path, {
    method,
    headers: {
      ...(session && { Authorization: `Bearer ${session.token}` }),
      ...(!isForm && { 'Content-Type': 'application/json' }),
    },
    body: isForm ? body : JSON.stringify(body),
  });
  const answer = await response.json();
  expect(response.status, `${route}: ${JSON.stringify(answer)}`).toBe(200);
  return answer;
}

async function signIn(role) {
  const phone = generatePhone();
  await callApi(null, 'POST /auth/code', { phone });
  const { code } = await callApi(null, `GET /dev/codes/${phone}`);
  const session = await callApi(null, 'POST /auth/verify', { phone, code });
  if (role === 'operator') await grantOperatorRole(server.db, phone);
  else await callApi(session, 'POST /me/roles', { role });
  return session;
}

async function onboardWorker(tradeId, { lat, lng }) {
  const worker = await signIn('worker');
  const form = new FormData();
  form.set('purpose', 'id');
  form.set('file', new Blob([await createJpeg()], { type: 'image/jpeg' }), 'id.jpg');
  const { url } = await callApi(worker, 'POST /uploads', form);
  await callApi(worker, 'PUT /me/worker', {
    realName: '王测试',
    idPhotoUrl: url,
    idConsent: true,
    tradeIds: [tradeId],
    baseLat: lat,
    baseLng: lng,
    radiusKm: 10,
    bio: '',
  });
  await callApi(await signIn('operator'), `POST /operator/workers/${worker.user.id}/verification`, {
    verification: 'verified',
  });
  return worker;
}

describe('the routes', () => {
  let customer;
  let worker;
  let request;
  let response;

  function chooseResponse() {
    return callApi(customer, `POST /responses/${response.id}/choose`);
  }

  beforeEach(async () => {
    const { groups } = await callApi(null, 'GET /catalogue');
    const tradeId = groups
      .flatMap(({ trades }) => trades)
      .find(({ nameEn }) => nameEn === 'Tap repair').id;
    customer = await signIn('customer');
    worker = await onboardWorker(tradeId, server.location);
    request = await callApi(customer, 'POST /requests', {
      tradeId,
      description: '厨房水龙头关不紧，一直在滴水',
      photoUrls: [],
      addressLine: '测试路 18 号',
      district: '330106',
      lat: server.location.lat,
      lng: server.location.lng,
      timePref: 'asap',
    });
    response = await callApi(worker, `POST /requests/${request.id}/responses`, {
      quoteCny: 180,
      note: '',
    });
  });

  test('list and show a request to each side', async () => {
    const job = { id: request.id, district: '330106', distanceKm: expect.any(Number) };

    expect(await callApi(customer, 'GET /requests')).toMatchObject({
      items: [server.location],
      nextCursor: null,
    });
    expect(await callApi(customer, `GET /requests/${request.id}`)).toMatchObject({
      responses: [{ id: response.id, quoteCny: 180 }],
    });
    expect(await callApi(worker, 'GET /feed')).toMatchObject({ items: [job], nextCursor: null });
    expect(await callApi(worker, `GET /jobs/${request.id}`)).toMatchObject(job);
  });

  test('withdraw a response and cancel a request', async () => {
    expect(await callApi(worker, `POST /responses/${response.id}/withdraw`)).toMatchObject({
      id: response.id,
      status: 'withdrawn',
    });
    expect(await callApi(customer, `POST /requests/${request.id}/cancel`)).toMatchObject({
      id: request.id,
      status: 'cancelled',
    });
  });

  test('take an order through auto-completion to its review', async () => {
    const { id } = await chooseResponse();
    await callApi(worker, `POST /orders/${id}/status`, { status: 'in_progress' });
    await callApi(worker, `POST /orders/${id}/status`, { status: 'awaiting_confirmation' });
    await callApi(null, 'POST /dev/clock', { advanceSeconds: 72 * 3600 });
    await callApi(customer, `POST /orders/${id}/review`, { rating: 4 });

    expect(await callApi(customer, `GET /orders/${id}`)).toMatchObject({
      status: 'completed',
      addressLine: '测试路 18 号',
      worker: {
        displayName: '王师傅',
        avatarUrl: null,
        verification: 'verified',
        ratingAvg: 4,
        ratingCount: 1,
      },
    });
  });

  test.each([
    ['accept', 260],
    ['decline', 180],
  ])('%s a proposal', async (action, expectedPriceCny) => {
    const { id } = await chooseResponse();
    const change = await callApi(worker, `POST /orders/${id}/changes`, {
      priceCny: 260,
      reason: '换阀芯',
    });
    await callApi(customer, `POST /changes/${change.id}/${action}`);

    expect((await callApi(worker, `GET /orders/${id}`)).priceCny).toBe(expectedPriceCny);
  });

  test('carry chat over Socket.IO with its default transports', async () => {
    const { id: orderId } = await chooseResponse();
    const socket = io(server.url, { auth: { token: customer.token }, forceNew: true });
    onTestFinished(() => socket.close());
    const delivery = new Promise((resolve) => socket.once('chat:message', resolve));
    await socket.emitWithAck('chat:join', { orderId });
    await socket.emitWithAck('chat:send', { orderId, text: '你好', clientId: 'first' });

    expect(await delivery).toMatchObject({
      id: expect.any(String),
      orderId,
      senderId: customer.user.id,
      text: '你好',
      photoUrl: null,
      createdAt: expect.any(String),
    });
    expect((await callApi(worker, `GET /orders/${orderId}/messages`)).items).toEqual([
      await delivery,
    ]);
  });

  test('register a device and list notifications', async () => {
    await callApi(worker, 'POST /devices', { token: 'device-token', platform: 'android' });
    const order = await chooseResponse();
    const { items } = await callApi(worker, 'GET /notifications');

    expect(items.find(({ type }) => type === 'quote_chosen')).toMatchObject({
      requestId: request.id,
      orderId: order.id,
    });
  });

  test('show and delete the user', async () => {
    expect(await callApi(customer, 'GET /me')).toMatchObject({
      id: customer.user.id,
      roles: ['customer'],
      deletedAt: null,
    });
    expect(await callApi(customer, 'DELETE /me')).toMatchObject({
      id: customer.user.id,
      deletedAt: expect.any(String),
    });
  });
});

describe('the conventions', () => {
  function postCodeRequest(body, headers) {
    return fetch(`${server.url}/auth/code`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json', ...headers },
      body,
    });
  }

  test('GET /health answers 204', async () => {
    expect((await fetch(`${server.url}/health`)).status).toBe(204);
  });

  test.each([
    ['an unknown path', 404, () => fetch(`${server.url}/unknown`)],
    ['a missing token', 401, () => fetch(`${server.url}/me`)],
    ['a malformed path', 400, () => fetch(`${server.url}/orders/%zz`)],
    ['malformed JSON', 400, () => postCodeRequest('{"phone":')],
    ['a body that is not an object', 400, () => postCodeRequest('[]')],
    [
      'another content type',
      400,
      () => postCodeRequest('<phone/>', { 'Content-Type': 'text/xml' }),
    ],
  ])(
    '%s answers %i with a code, a message and fields',
    async (_name, expectedStatus, sendRequest) => {
      const response = await sendRequest();

      expect(response.status).toBe(expectedStatus);
      expect(await response.json()).toEqual({
        code: expect.any(String),
        message: expect.any(String),
        fields: expect.any(Object),
      });
    },
  );

  test.each([
    ['en', /mobile number/],
    ['en-US,en;q=0.9,zh;q=0.8', /mobile number/],
    ['zh-CN,en;q=0.8', /手机号/],
    ['fr', /手机号/],
    ['*', /手机号/],
  ])('Accept-Language %s gives a field message like %s', async (language, expectedMessage) => {
    const response = await postCodeRequest('{"phone":"1"}', { 'Accept-Language': language });

    expect((await response.json()).fields.phone).toMatch(expectedMessage);
  });

  test('a JSON body may be 64 KB, and a larger one is refused by name', async () => {
    const body = JSON.stringify({ phone: generatePhone() }).padEnd(64 * 1024);

    expect((await (await postCodeRequest(`${body} `)).json()).message).toContain('64 KB');
    expect((await postCodeRequest(body)).status).toBe(200);
  });

  test('an oversized URL is refused with the usual error body', async () => {
    const response = await fetch(`${server.url}/orders/${'a'.repeat(17 * 1024)}`);

    expect(response.status).toBe(431);
    expect(await response.json()).toEqual({
      code: 'headers_too_large',
      message: expect.stringContaining('16 KB'),
      fields: {},
    });
  });
});
