import { beforeEach, describe, expect, test } from 'vitest';

import { advanceOrder } from '@/dev/api/scenarios';

import {
  acceptChange,
  changeStatus,
  getJob,
  getOrder,
  getPhotoStatus,
  getRequest,
  listNotificationTypes,
  proposeChange,
  uploadJpeg,
} from '../../support/apiActions';
import { createOrder, createUser, createVerifiedWorker } from '../../support/builders';
import { DAY_SECONDS, getServerDate } from '../../support/clockControl';
import { startServerForFile } from '../../support/serverPerFile';

const server = await startServerForFile();
let customer;
let worker;
let order;

beforeEach(async () => {
  ({ customer, worker, order } = await createOrder(server, {
    quote: { quoteCny: 180, warrantyDays: 90 },
  }));
});

function advanceTo(status) {
  return advanceOrder({ customer, worker }, order, status);
}

describe('the price lock', () => {
  test('the price changes only when the other party accepts', async () => {
    const change = await proposeChange(worker, order.id, { priceCny: 260 });
    await server.advanceClock(5 * DAY_SECONDS);

    expect((await getOrder(customer, order.id)).priceCny).toBe(180);
    await acceptChange(customer, change.id);
    expect((await getOrder(customer, order.id)).priceCny).toBe(260);
  });

  test("an open proposal shows in the other party's order summary only", async () => {
    await proposeChange(worker, order.id, { priceCny: 260 });

    expect((await getRequest(customer, order.requestId)).order.hasProposalToAnswer).toBe(true);
    expect((await getJob(worker, order.requestId)).order.hasProposalToAnswer).toBe(false);
  });

  test('the order keeps every figure', async () => {
    const declined = await proposeChange(worker, order.id, { priceCny: 400 });
    await customer.callRoute('declineChange', { params: { id: declined.id } });
    await acceptChange(worker, (await proposeChange(customer, order.id, { priceCny: 220 })).id);
    const withdrawn = await proposeChange(worker, order.id, { priceCny: 300 });
    await worker.callRoute('withdrawChange', { params: { id: withdrawn.id } });

    expect(await advanceTo('completed')).toMatchObject({
      priceCny: 220,
      response: { quoteCny: 180 },
      changes: [
        { proposedBy: 'worker', previousPriceCny: 180, priceCny: 400, status: 'declined' },
        { proposedBy: 'customer', previousPriceCny: 180, priceCny: 220, status: 'accepted' },
        { proposedBy: 'worker', previousPriceCny: 220, priceCny: 300, status: 'withdrawn' },
      ],
    });
  });

  test.each([
    ['acceptChange', 'change_accepted'],
    ['declineChange', 'change_declined'],
  ])('a proposal and its %s notify the other party', async (routeName, expectedType) => {
    const { id } = await proposeChange(worker, order.id, { priceCny: 260 });
    await customer.callRoute(routeName, { params: { id } });

    expect((await listNotificationTypes(customer))[0]).toBe('change_proposed');
    expect((await listNotificationTypes(worker))[0]).toBe(expectedType);
  });

  test('neither the proposer nor an operator can accept', async () => {
    const { id } = await proposeChange(worker, order.id, { priceCny: 260 });

    for (const account of [worker, await createUser(server, 'operator')]) {
      await expect(acceptChange(account, id)).rejects.toMatchObject({ status: 403 });
    }
  });

  test('a declined proposal cannot be accepted later', async () => {
    const { id } = await proposeChange(worker, order.id, { priceCny: 260 });
    await customer.callRoute('declineChange', { params: { id } });

    await expect(acceptChange(customer, id)).rejects.toMatchObject({ code: 'change_not_pending' });
  });

  test('one proposal is open at a time', async () => {
    await proposeChange(worker, order.id, { priceCny: 260 });

    await expect(proposeChange(customer, order.id, { priceCny: 200 })).rejects.toMatchObject({
      code: 'change_pending',
    });
  });

  test.each(['awaiting_confirmation', 'cancelled'])('a proposal lapses on %s', async (status) => {
    const { id } = await proposeChange(worker, order.id, { priceCny: 260 });

    expect(await advanceTo(status)).toMatchObject({
      priceCny: 180,
      changes: [{ status: 'lapsed' }],
    });
    await expect(acceptChange(customer, id)).rejects.toMatchObject({ code: 'change_not_pending' });
  });

  test('nothing can be proposed once the work is marked completed', async () => {
    await advanceTo('awaiting_confirmation');

    await expect(proposeChange(worker, order.id, { priceCny: 260 })).rejects.toMatchObject({
      code: 'invalid_transition',
    });
  });

  test.each([
    ['reason', { priceCny: 260, reason: '' }],
    ['priceCny', {}],
    ['priceCny', { priceCny: 180 }],
    ['priceCny', { priceCny: 100_001 }],
    ['priceCny', { priceCny: 260, slotDate: '2099-01-01', slotPart: 'morning' }],
    ['slotDate', { slotDate: '2020-01-01', slotPart: 'morning' }],
  ])('%s is refused in %j', async (fieldName, fields) => {
    await expect(proposeChange(worker, order.id, fields)).rejects.toHaveProperty(
      `fields.${fieldName}`,
    );
  });

  test('a new time is agreed the same way', async () => {
    const slot = { slotDate: getServerDate(server, 1), slotPart: 'evening' };
    await acceptChange(worker, (await proposeChange(customer, order.id, slot)).id);

    expect(await getOrder(worker, order.id)).toMatchObject({
      ...slot,
      timePref: 'slot',
      priceCny: 180,
    });
  });

  test('a proposed time that has since ended cannot be accepted', async () => {
    const slot = { slotDate: getServerDate(server, 1), slotPart: 'evening' };
    const { id } = await proposeChange(customer, order.id, slot);
    await server.advanceClock(2 * DAY_SECONDS);

    await expect(acceptChange(worker, id)).rejects.toHaveProperty('fields.slotDate');
  });

  test("the other party sees a proposal's photo", async () => {
    const photoUrl = await uploadJpeg(worker, 'order');
    await proposeChange(worker, order.id, { priceCny: 260, photoUrl });

    expect(await getPhotoStatus(customer, photoUrl)).toBe(200);
  });
});

describe('the door code', () => {
  function checkDoorCode(account, code) {
    return account.callRoute('checkDoorCode', { params: { id: order.id }, body: { code } });
  }

  function enterWrongCode() {
    return checkDoorCode(worker, order.doorCode === '0000' ? '0001' : '0000');
  }

  test('is four digits that only the customer sees', async () => {
    expect(order.doorCode).toMatch(/^\d{4}$/);
    for (const account of [worker, await createUser(server, 'operator')]) {
      expect((await getOrder(account, order.id)).doorCode).toBeNull();
    }
  });

  test('is recorded for the customer when the assigned worker confirms it', async () => {
    await checkDoorCode(worker, order.doorCode);

    expect((await getOrder(customer, order.id)).doorCodeConfirmedAt).not.toBeNull();
  });

  test('cannot be confirmed by the customer or by another worker', async () => {
    await customer.callRoute('addRole', { body: { role: 'worker' } });
    const otherWorker = await createVerifiedWorker(server);

    await expect(checkDoorCode(customer, order.doorCode)).rejects.toMatchObject({ status: 403 });
    await expect(checkDoorCode(otherWorker, order.doorCode)).rejects.toMatchObject({ status: 404 });
  });

  test('locks after five wrong tries', async () => {
    for (const doorCodeAttemptsLeft of [4, 3, 2, 1, 0]) {
      expect(await enterWrongCode()).toMatchObject({
        doorCodeAttemptsLeft,
        doorCodeConfirmedAt: null,
      });
    }

    await expect(checkDoorCode(worker, order.doorCode)).rejects.toMatchObject({
      code: 'door_code_locked',
    });
  });

  test('does not block Started, even when locked', async () => {
    await Promise.all(Array.from({ length: 5 }, enterWrongCode));

    expect((await changeStatus(worker, order.id, 'in_progress')).status).toBe('in_progress');
  });
});

describe('the job record', () => {
  test("the customer sees the worker's photos before confirming", async () => {
    await advanceTo('in_progress');
    const body = {
      status: 'awaiting_confirmation',
      photoUrls: [await uploadJpeg(worker, 'order')],
    };
    await worker.callRoute('changeOrderStatus', { params: { id: order.id }, body });

    expect((await getOrder(customer, order.id)).events.at(-1)).toMatchObject(body);
    expect(await getPhotoStatus(customer, body.photoUrls[0])).toBe(200);
  });

  test('the warranty runs from completion', async () => {
    await server.advanceClock(DAY_SECONDS);
    const { completedAt, warrantyEndsAt } = await advanceTo('completed');

    expect(order.warrantyEndsAt).toBeNull();
    expect(Date.parse(warrantyEndsAt) - Date.parse(completedAt)).toBe(90 * DAY_SECONDS * 1000);
  });
});
