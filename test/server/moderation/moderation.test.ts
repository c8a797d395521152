import { MASKED_TEXT } from '@jianglin/contract';
import { describe, expect, test } from 'vitest';

import {
  changeStatus,
  chooseQuote,
  getJob,
  getOrder,
  getRequest,
  getWorker,
  listAuditEntries,
  listFeedIds,
  reviewOrder,
} from '../../support/apiActions';
import {
  createOrder,
  createQuotedRequest,
  createUser,
  createVerifiedWorker,
  publishRequest,
  submitQuote,
} from '../../support/builders';
import { startServerForFile } from '../../support/serverPerFile';

const server = await startServerForFile();
const operator = await createUser(server, 'operator', 'customer');

function createFlag(account, subjectType, subjectId, shouldBlockAuthor) {
  return account.callRoute('createFlag', {
    body: { subjectType, subjectId, shouldBlockAuthor, reason: '辱骂' },
  });
}

function resolveFlag({ id }, shouldMaskText) {
  return operator.callRoute('resolveFlag', {
    params: { id },
    body: { resolution: '已核实', shouldMaskText },
  });
}

function blockUser(account, { id }) {
  return account.callRoute('blockUser', { body: { userId: id } });
}

async function createReviewedOrder() {
  const booking = await createOrder(server, { status: 'completed' });
  return {
    ...booking,
    review: await reviewOrder(booking.customer, booking.order.id, 1, '骂人的话'),
  };
}

describe('a flag', () => {
  test('reaches the queue with the text and its author', async () => {
    const { customer, worker, response } = await createQuotedRequest(server, {
      quote: { note: '加我微信' },
    });
    const { id } = await createFlag(customer, 'response', response.id);

    expect((await operator.callRoute('listFlagCases')).items.at(-1)).toMatchObject({
      id,
      subjectText: '加我微信',
      authorId: worker.id,
    });
  });

  test('that is repeated stays one case', async () => {
    const { worker, request } = await createQuotedRequest(server);
    const { id } = await createFlag(worker, 'request', request.id);

    expect((await createFlag(worker, 'request', request.id)).id).toBe(id);
  });

  test.each(['request', 'response'])(
    'is refused on a %s that the user cannot see',
    async (subjectType) => {
      const quoted = await createQuotedRequest(server);
      const stranger = await createUser(server, 'customer', 'worker');

      await expect(createFlag(stranger, subjectType, quoted[subjectType].id)).rejects.toMatchObject(
        { status: 404 },
      );
    },
  );

  test('is refused on a reply that does not exist', async () => {
    const { customer, review } = await createReviewedOrder();

    await expect(createFlag(customer, 'reply', review.id)).rejects.toMatchObject({ status: 404 });
  });

  test('is limited to twenty a day', async () => {
    const worker = await createVerifiedWorker(server);
    const [extraRequest, ...requests] = await Promise.all(
      Array.from({ length: 21 }, async () =>
        publishRequest(server, await createUser(server, 'customer')),
      ),
    );
    for (const { id } of requests) await resolveFlag(await createFlag(worker, 'request', id));

    await expect(createFlag(worker, 'request', extraRequest.id)).rejects.toMatchObject({
      code: 'flag_limit',
    });
  });

  test('that is dismissed leaves the text, and cannot be decided again', async () => {
    const { worker, request } = await createQuotedRequest(server);
    const flag = await createFlag(worker, 'request', request.id);
    await resolveFlag(flag, false);

    await expect(resolveFlag(flag, true)).rejects.toMatchObject({ code: 'already_decided' });
    expect((await getJob(worker, request.id)).description).toBe(request.description);
  });

  test("cannot be resolved by the text's author", async () => {
    const { worker, request } = await createQuotedRequest(server, { customer: operator });

    await expect(
      resolveFlag(await createFlag(worker, 'request', request.id)),
    ).rejects.toMatchObject({ code: 'own_case' });
  });
});

describe('masking', () => {
  test("hides a review's text and keeps its stars", async () => {
    const { worker, order, review } = await createReviewedOrder();
    await resolveFlag(await createFlag(worker, 'review', review.id), true);

    expect(await getOrder(worker, order.id)).toMatchObject({
      review: { rating: 1, comment: MASKED_TEXT },
      worker: { ratingAvg: 1, ratingCount: 1 },
    });
  });

  test('of a reply leaves the review', async () => {
    const { customer, worker, order, review } = await createReviewedOrder();
    await worker.callRoute('replyToReview', { params: { id: review.id }, body: { reply: '回骂' } });
    await resolveFlag(await createFlag(customer, 'reply', review.id), true);

    expect((await getOrder(worker, order.id)).review).toMatchObject({
      comment: review.comment,
      reply: MASKED_TEXT,
    });
  });

  test('is on record, with the original text', async () => {
    const { worker, review } = await createReviewedOrder();
    const flag = await resolveFlag(await createFlag(worker, 'review', review.id), true);

    expect(flag.subjectText).toBe(review.comment);
    expect(await listAuditEntries(server, flag.id)).toMatchObject([
      { actorId: operator.id, action: 'flag_masked' },
    ]);
  });
});

describe.each([
  ['customer', 'worker'],
  ['worker', 'customer'],
])('when the %s blocks the %s', (blocker, blocked) => {
  test('they are not matched again', async () => {
    const booking = await createOrder(server, { status: 'cancelled' });
    await blockUser(booking[blocker], booking[blocked]);
    const { id } = await publishRequest(server, booking.customer);
    await server.runDueTasks();

    expect(await listFeedIds(booking.worker)).toEqual([]);
    expect((await getRequest(booking.customer, id)).notifiedWorkerCount).toBe(0);
    await expect(submitQuote(booking.worker, id)).rejects.toMatchObject({ status: 404 });
  });

  test("the quote between them is withdrawn, and others' quotes stay", async () => {
    const quoted = await createQuotedRequest(server);
    const otherResponse = await submitQuote(await createVerifiedWorker(server), quoted.request.id);
    await blockUser(quoted[blocker], quoted[blocked]);

    await expect(chooseQuote(quoted.customer, quoted.response.id)).rejects.toMatchObject({
      code: 'response_not_active',
    });
    await expect(chooseQuote(quoted.customer, otherResponse.id)).resolves.toHaveProperty(
      'status',
      'assigned',
    );
  });

  test('their active order goes on', async () => {
    const booking = await createOrder(server);
    await blockUser(booking[blocker], booking[blocked]);

    expect((await changeStatus(booking.worker, booking.order.id, 'in_progress')).status).toBe(
      'in_progress',
    );
  });
});

test("a flag can block the text's author, until the block is removed", async () => {
  const { customer, worker, request } = await createQuotedRequest(server);
  await createFlag(worker, 'request', request.id, true);

  expect(await listFeedIds(worker)).toEqual([]);
  await worker.callRoute('unblockUser', { params: { userId: customer.id } });
  expect(await listFeedIds(worker)).toEqual([request.id]);
});

test('only the blocker sees a block or can remove it', async () => {
  const { customer, worker } = await createQuotedRequest(server);
  await blockUser(customer, worker);
  await worker.callRoute('unblockUser', { params: { userId: customer.id } });

  expect((await worker.callRoute('listBlocks')).items).toEqual([]);
  expect((await customer.callRoute('listBlocks')).items).toMatchObject([{ userId: worker.id }]);
  expect((await getWorker(customer, worker.id)).isBlocked).toBe(true);
});
