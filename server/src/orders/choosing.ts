import { LIMITS } from '@jianglin/contract';
import { v7 as createId } from 'uuid';

import type { UserContext } from '../core/context';
import { getDistrict } from '../core/districts';
import { ApiError, createNotFoundError } from '../core/errors';
import { generateDigits } from '../core/secrets';
import { lockResponse } from '../jobs/responses';
import { closeRequest } from '../requests/closing';
import { assertRequestIsOpen } from '../requests/locking';
import { notifyOtherParties } from './orderNotifications';

/** Turns the request into an order at the quoted price, and returns the order's id. */
export async function chooseResponse(context: UserContext, responseId: string): Promise<string> {
  const { db, now, userId: customerId } = context;
  const { response, request } = await lockResponse(context, responseId);
  if (request.customerId !== customerId) throw createNotFoundError();
  assertRequestIsOpen(context, request);
  if (response.status !== 'active') throw new ApiError('response_not_active');

  await db
    .updateTable('responses')
    .set({ status: 'chosen' })
    .where('id', '=', responseId)
    .execute();
  await closeRequest(context, request, 'assigned');

  const { workerId } = response;
  const order = await db
    .insertInto('orders')
    .values({
      id: createId(),
      requestId: request.id,
      responseId,
      customerId,
      workerId,
      tradeId: request.tradeId,
      cityCode: getDistrict(request.district).cityCode,
      priceCny: response.quoteCny,
      timePref: request.timePref,
      slotDate: request.slotDate,
      slotPart: request.slotPart,
      status: 'assigned',
      assignedAt: now,
      statusChangedAt: now,
      doorCode: generateDigits(LIMITS.doorCodeLength),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  const orderId = order.id;
  await db
    .insertInto('orderEvents')
    .values({ orderId, status: 'assigned', actor: 'customer', photoUrls: [], createdAt: now })
    .execute();
  await db
    .insertInto('chatThreads')
    .values([
      { orderId, userId: customerId, counterpartId: workerId, updatedAt: now },
      { orderId, userId: workerId, counterpartId: customerId, updatedAt: now },
    ])
    .execute();
  await notifyOtherParties(context, order, 'customer', 'quote_chosen');
  return orderId;
}
