import { Account } from '@/dev/api/accounts';
import { advanceOrder } from '@/dev/api/scenarios';

import {
  cancelRequest,
  changeStatus,
  chooseQuote,
  proposeChange,
  reportOrder,
  reviewOrder,
  uploadJpeg,
} from '../../support/apiActions';
import { buildProfileBody, createUser, publishRequest, submitQuote } from '../../support/builders';
import { connectSocket } from '../../support/sockets';

/** Sends an Idempotency-Key with every call, as the app does, so that each answer is stored. */
class IdempotentAccount extends Account {
  override sendRequest(name, options = {}) {
    const headers = { 'idempotency-key': crypto.randomUUID(), ...options.headers };
    return super.sendRequest(name, { ...options, headers });
  }
}

async function createIdempotentUser(server, role) {
  const { baseUrl, token, id, phone } = await createUser(server, role);
  return new IdempotentAccount(baseUrl, token, id, phone);
}

let pointCount = 0;

/** Returns a point near the default location that shares neither coordinate with another. */
function generatePoint({ location }) {
  pointCount += 1;
  const offsetDegrees = 0.00013 * pointCount;
  return { lat: location.lat + offsetDegrees, lng: location.lng + offsetDegrees };
}

/** Each value is unique to the account, so that a scan of the database can look for it. */
async function createPrivateData(account, point) {
  const suffix = account.id.slice(-8);
  const data = {
    ...point,
    phone: account.phone.slice(3),
    displayName: `昵称${suffix}`,
    deviceToken: `device-${suffix}`,
    chatText: `消息${suffix}`,
    avatarUrl: await uploadJpeg(account, 'avatar'),
    chatPhotoUrl: await uploadJpeg(account, 'chat'),
    orderPhotoUrl: await uploadJpeg(account, 'order'),
  };
  await account.callRoute('updateMe', {
    body: { displayName: data.displayName, avatarUrl: data.avatarUrl },
  });
  await account.callRoute('registerDevice', { body: { token: data.deviceToken, platform: 'ios' } });
  return data;
}

async function createCustomer(server) {
  const customer = await createIdempotentUser(server, 'customer');
  const customerData = {
    ...(await createPrivateData(customer, generatePoint(server))),
    addressLine: `门牌${crypto.randomUUID()}`,
    description: `描述${crypto.randomUUID()}`,
    requestPhotoUrl: await uploadJpeg(customer, 'request'),
  };
  const { addressLine, lat, lng } = customerData;
  const address = { ...server.location, addressLine, lat, lng };
  await customer.callRoute('createAddress', { body: address });
  return { customer, customerData, address };
}

async function createWorker(server, operator) {
  const worker = await createIdempotentUser(server, 'worker');
  const base = generatePoint(server);
  const profile = {
    realName: `姓名${crypto.randomUUID()}`,
    bio: `简介${crypto.randomUUID()}`,
    idPhotoUrl: await uploadJpeg(worker, 'id'),
  };
  const workerData = {
    ...(await createPrivateData(worker, base)),
    ...profile,
    note: `备注${crypto.randomUUID()}`,
    certificateUrl: await uploadJpeg(worker, 'certificate'),
  };
  await worker.callRoute('saveWorkerProfile', {
    body: await buildProfileBody(server, worker, {
      ...profile,
      baseLat: base.lat,
      baseLng: base.lng,
    }),
  });
  await operator.callRoute('decideVerification', {
    params: { userId: worker.id },
    body: { verification: 'verified' },
  });
  const { id } = await worker.callRoute('addCertificate', {
    body: { kind: 'gas', photoUrl: workerData.certificateUrl, expiresOn: '2099-01-01' },
  });
  await operator.callRoute('decideCertificate', { params: { id }, body: { status: 'verified' } });
  return { worker, workerData };
}

async function sendMessage(account, orderId, { chatText, chatPhotoUrl }) {
  const socket = await connectSocket(account);
  await socket.emitWithAck('chat:send', {
    orderId,
    clientId: 'first',
    text: chatText,
    photoUrl: chatPhotoUrl,
  });
  socket.close();
}

async function addFlaggedRequest(server, history) {
  const { customer, customerData, address, worker, workerData, operator } = history;
  const { description } = customerData;
  const request = await publishRequest(server, customer, { ...address, description });
  const response = await submitQuote(worker, request.id, { note: workerData.note });
  for (const [reporter, subjectType, subjectId] of [
    [worker, 'request', request.id],
    [customer, 'response', response.id],
  ]) {
    const { id } = await reporter.callRoute('createFlag', {
      body: { subjectType, subjectId, reason: '广告' },
    });
    await operator.callRoute('resolveFlag', { params: { id }, body: { resolution: '不是广告' } });
  }
  await cancelRequest(customer, request.id);
}

async function addReviewedOrder(server, history) {
  const { customer, customerData, address, worker, workerData, operator } = history;
  const request = await publishRequest(server, customer, {
    ...address,
    photoUrls: [customerData.requestPhotoUrl],
  });
  const response = await submitQuote(worker, request.id, { note: workerData.note });
  const order = await advanceOrder(
    { customer, worker },
    await chooseQuote(customer, response.id),
    'in_progress',
  );
  await sendMessage(customer, order.id, customerData);
  await sendMessage(worker, order.id, workerData);
  await proposeChange(worker, order.id, { priceCny: 260, photoUrl: workerData.orderPhotoUrl });
  await reportOrder(customer, order.id, [customerData.orderPhotoUrl]);
  await operator.callRoute('lookUpOrders', { body: { query: order.number } });
  await worker.callRoute('changeOrderStatus', {
    params: { id: order.id },
    body: { status: 'awaiting_confirmation', photoUrls: [workerData.orderPhotoUrl] },
  });
  await changeStatus(customer, order.id, 'completed');
  const review = await reviewOrder(customer, order.id, 4, '手艺不错');
  await worker.callRoute('replyToReview', { params: { id: review.id }, body: { reply: '谢谢' } });
  return order;
}

/** Creates a customer and a worker who have used every feature that stores personal data. */
export async function createAccountHistory(server) {
  const operator = await createIdempotentUser(server, 'operator');
  const history = {
    operator,
    ...(await createCustomer(server)),
    ...(await createWorker(server, operator)),
  };
  await addFlaggedRequest(server, history);
  const order = await addReviewedOrder(server, history);
  await history.customer.callRoute('blockUser', { body: { userId: history.worker.id } });
  await history.worker.callRoute('blockUser', { body: { userId: history.customer.id } });
  return { ...history, order };
}
