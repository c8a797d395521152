import { describe, expect, test } from 'vitest';

import { advanceOrder, getTradeId } from '@/dev/api/scenarios';

import {
  acceptChange,
  getOrder,
  getWorker,
  proposeChange,
  reviewOrder,
} from '../../support/apiActions';
import { createOrder, createUser, createVerifiedWorker } from '../../support/builders';
import { DAY_SECONDS } from '../../support/clockControl';
import { startServerForFile } from '../../support/serverPerFile';

const QUOTE_CNY = 180;

const server = await startServerForFile();

async function completeOrder(worker, priceCny, request) {
  const booking = await createOrder(server, { worker, request, quote: { quoteCny: QUOTE_CNY } });
  if (priceCny !== QUOTE_CNY) {
    const change = await proposeChange(worker, booking.order.id, { priceCny });
    await acceptChange(booking.customer, change.id);
  }
  return advanceOrder(booking, booking.order, 'completed');
}

function replyToReview(worker, id) {
  return worker.callRoute('replyToReview', { params: { id }, body: { reply: '谢谢支持' } });
}

describe('a review', () => {
  test.each(['assigned', 'in_progress', 'awaiting_confirmation', 'disputed', 'cancelled'])(
    'is refused while the order is %s',
    async (status) => {
      const { customer, order } = await createOrder(server, { status });

      await expect(reviewOrder(customer, order.id, 5)).rejects.toMatchObject({
        code: 'review_not_available',
      });
    },
  );

  test('counts once for an order', async () => {
    const { customer, worker, order } = await createOrder(server, { status: 'completed' });
    await reviewOrder(customer, order.id, 4);

    await expect(reviewOrder(customer, order.id, 1)).rejects.toMatchObject({
      code: 'review_exists',
    });
    expect(await getWorker(customer, worker.id)).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  });

  test('takes 1 to 5 whole stars', async () => {
    const { customer, order } = await createOrder(server, { status: 'completed' });

    for (const rating of [0, 6, 4.5]) {
      await expect(reviewOrder(customer, order.id, rating)).rejects.toHaveProperty('fields.rating');
    }
  });

  test('cannot come from the worker', async () => {
    const { worker, order } = await createOrder(server, { status: 'completed' });
    await worker.callRoute('addRole', { body: { role: 'customer' } });

    await expect(reviewOrder(worker, order.id, 5)).rejects.toMatchObject({ status: 403 });
  });

  test('updates the mean and the spread, and is listed newest first', async () => {
    const worker = await createVerifiedWorker(server);
    for (const rating of [5, 5, 1]) {
      const { customer, order } = await createOrder(server, { worker, status: 'completed' });
      await reviewOrder(customer, order.id, rating);
    }

    expect(await getWorker(worker, worker.id)).toMatchObject({
      ratingAvg: expect.closeTo(11 / 3, 10),
      ratingCount: 3,
      ratingDistribution: [1, 0, 0, 0, 2],
    });
    const { items } = await worker.callRoute('listWorkerReviews', {
      params: { userId: worker.id },
    });
    expect(items.map(({ rating }) => rating)).toEqual([1, 5, 5]);
  });

  test('is marked as their own for its author only', async () => {
    const { customer, worker, order } = await createOrder(server, { status: 'completed' });
    await reviewOrder(customer, order.id, 5);
    const request = { params: { userId: worker.id } };

    expect((await customer.callRoute('listWorkerReviews', request)).items[0].isOwn).toBe(true);
    expect((await worker.callRoute('listWorkerReviews', request)).items[0].isOwn).toBe(false);
  });

  test('raises completedCount, while completed jobs count without it', async () => {
    const { customer, worker, order } = await createOrder(server, { status: 'completed' });

    expect(order.worker).toMatchObject({ completedJobCount: 1, completedCount: 0 });
    await reviewOrder(customer, order.id, 5);
    expect(await getWorker(customer, worker.id)).toMatchObject({
      completedJobCount: 1,
      completedCount: 1,
    });
  });

  test('takes one reply', async () => {
    const { customer, worker, order } = await createOrder(server, { status: 'completed' });
    const { id } = await reviewOrder(customer, order.id, 5);
    await replyToReview(worker, id);

    await expect(replyToReview(worker, id)).rejects.toMatchObject({ code: 'reply_exists' });
    expect((await getOrder(customer, order.id)).review.reply).toBe('谢谢支持');
  });

  test('takes no reply from another worker', async () => {
    const { customer, order } = await createOrder(server, { status: 'completed' });
    const { id } = await reviewOrder(customer, order.id, 5);

    await expect(replyToReview(await createVerifiedWorker(server), id)).rejects.toMatchObject({
      status: 404,
    });
  });
});

test('from the fifth job, a worker shows how often the price kept to the quote', async () => {
  const worker = await createVerifiedWorker(server);
  const percentages = [];
  for (const priceCny of [QUOTE_CNY, 260, 150, QUOTE_CNY, QUOTE_CNY]) {
    percentages.push((await completeOrder(worker, priceCny)).worker.keptQuotePercent);
  }

  expect(percentages).toEqual([null, null, null, null, 80]);
});

describe('the price guide', () => {
  /** The final prices are 100, 200, 300 and so on. */
  async function completeOrders(district, { orderCount, workerCount }) {
    const workers = await Promise.all(
      Array.from({ length: workerCount }, () => createVerifiedWorker(server)),
    );
    await Promise.all(
      Array.from({ length: orderCount }, (_, index) =>
        completeOrder(workers[index % workerCount], 100 * (index + 1), { district }),
      ),
    );
  }

  async function getPriceRange(district, tradeKey = 'tap_repair') {
    const user = await createUser(server);
    const query = { district, tradeId: await getTradeId(server, tradeKey) };
    return (await user.callRoute('getPriceGuide', { query })).range;
  }

  test('gives the middle half of final prices, for that trade in that city only', async () => {
    await completeOrders('110105', { orderCount: 10, workerCount: 3 });

    expect(await getPriceRange('110108')).toEqual({ lowCny: 300, highCny: 800, orderCount: 10 });
    expect(await getPriceRange('110105', 'tiling')).toBeNull();
    expect(await getPriceRange('120101')).toBeNull();
  });

  test('needs ten completed orders', async () => {
    await completeOrders('310101', { orderCount: 9, workerCount: 3 });
    await createOrder(server, { status: 'cancelled', request: { district: '310101' } });

    expect(await getPriceRange('310101')).toBeNull();
  });

  test('needs three workers', async () => {
    await completeOrders('440106', { orderCount: 10, workerCount: 2 });

    expect(await getPriceRange('440106')).toBeNull();
  });

  test('leaves out orders older than a year', async () => {
    await completeOrders('510104', { orderCount: 10, workerCount: 3 });
    server.clock.addSeconds(367 * DAY_SECONDS);

    expect(await getPriceRange('510104')).toBeNull();
  });
});
