import { expect } from 'vitest';

import { isActive, isInFeed, type Model, type ModelRequest, type ModelUser } from './state';

async function checkCustomerView(request: ModelRequest) {
  const { id, status, order, responses, customer } = request;
  if (customer.isDeleted) return;
  const detail = await customer.account.callRoute('getRequest', { params: { id } });
  expect(detail).toMatchObject({
    status,
    tradeId: request.tradeId,
    isEditable: status === 'open' && responses.length === 0,
    order: order ? { id: order.id, status: order.status, priceCny: order.priceCny } : null,
  });
  // The quotes on an expired request are declined only when the scheduler reaches it.
  if (status === 'expired') return;
  expect(detail.responses).toMatchObject(
    responses
      .filter((response) => response.status !== 'withdrawn')
      .map((response) => ({ id: response.id, status: response.status })),
  );
}

async function checkWorkerView({ order }: ModelRequest) {
  if (!order || order.worker.isDeleted) return;
  const detail = await order.worker.account.callRoute('getOrder', { params: { id: order.id } });
  expect(detail).toMatchObject({
    status: order.status,
    addressLine: isActive(order) ? expect.any(String) : null,
    relay: isActive(order) ? expect.any(Object) : null,
    review: order.rating ? { rating: order.rating } : null,
  });
}

async function checkFeed(model: Model, worker: ModelUser) {
  const feed = worker.account.callRoute('listFeed');
  if (worker.isSuspended) {
    await expect(feed).rejects.toMatchObject({ code: 'worker_not_verified' });
    return;
  }
  const expectedRequests = model.requests.filter((request) => isInFeed(worker, request));
  expect((await feed).items.map(({ id }) => id).sort()).toEqual(
    expectedRequests.map(({ id }) => id).sort(),
  );
}

async function checkReputation(model: Model, worker: ModelUser) {
  const orders = model.orders.filter((order) => order.worker === worker);
  const ratings = orders.flatMap((order) => order.rating ?? []);
  const ratingSum = ratings.reduce((sum, rating) => sum + rating, 0);
  expect((await worker.account.callRoute('getMe')).worker).toMatchObject({
    ratingAvg: expect.closeTo(ratingSum / Math.max(ratings.length, 1), 6),
    ratingCount: ratings.length,
    completedCount: ratings.length,
    completedJobCount: orders.filter((order) => order.status === 'completed').length,
  });
}

/** Compares what the API shows of `requests` and `users` with the model. */
export async function checkViews(model: Model, requests: ModelRequest[], users: ModelUser[]) {
  for (const request of requests) {
    await Promise.all([checkCustomerView(request), checkWorkerView(request)]);
  }
  for (const user of users) {
    await Promise.all([checkFeed(model, user), checkReputation(model, user)]);
  }
}
