import { isOrderActive, LIMITS, type RequestInput, requestInputSchema } from '@jianglin/contract';
import { addHours } from 'date-fns/addHours';
import { v7 as createId } from 'uuid';

import { assertTradesAreActive } from '../catalogue/catalogue';
import type { UserContext } from '../core/context';
import { ApiError, parseInput } from '../core/errors';
import { assertSlotHasNotEnded } from '../core/slots';
import { countRows } from '../db/expressions';
import { attachPhotos, replacePhotos } from '../uploads/attachments';
import { isOpenAt } from './columns';
import { notifyEarlierQuoters, queueFanOut } from './fanOut';
import { createLocationColumns } from './location';
import { assertRequestIsOpen, lockOwnRequest } from './locking';
import { getRequestDetail } from './requestViews';
import { markAddressUsed } from './savedAddresses';

const PHOTO_TARGET = { purpose: 'request', fieldName: 'photoUrls' } as const;

/** Returns the new request's id. Matching runs afterwards, so its size does not delay the answer. */
export async function publishRequest(
  context: UserContext,
  { sourceRequestId, ...input }: RequestInput,
): Promise<string> {
  const { db, now, userId } = context;
  assertSlotHasNotEnded(context, input);
  await assertTradesAreActive(context, [input.tradeId], 'tradeId');
  const openRequests = db
    .selectFrom('requests')
    .where('customerId', '=', userId)
    .where(isOpenAt(now));
  if ((await countRows(db, openRequests)) >= LIMITS.openRequestCount)
    throw new ApiError('open_request_limit');

  const request = await db
    .insertInto('requests')
    .values({
      ...input,
      ...createLocationColumns(input),
      id: createId(),
      customerId: userId,
      status: 'open',
      expiresAt: addHours(now, LIMITS.requestLifetimeHours),
      createdAt: now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await attachPhotos(context, { ...PHOTO_TARGET, subjectId: request.id }, input.photoUrls);
  await markAddressUsed(context, input);
  if (sourceRequestId) await notifyEarlierQuoters(context, request, sourceRequestId);
  await queueFanOut(context, request.id);
  return request.id;
}

export async function editRequest(
  context: UserContext,
  requestId: string,
  { sourceRequestId, ...input }: RequestInput,
): Promise<void> {
  const request = await lockOwnRequest(context, requestId);
  assertRequestIsOpen(context, request);
  const { isEditable } = await getRequestDetail(context, requestId);
  if (!isEditable) throw new ApiError('request_has_responses');
  assertSlotHasNotEnded(context, input);
  if (input.tradeId !== request.tradeId)
    await assertTradesAreActive(context, [input.tradeId], 'tradeId');

  await context.db
    .updateTable('requests')
    .set({ ...input, ...createLocationColumns(input) })
    .where('id', '=', requestId)
    .execute();
  await replacePhotos(context, { ...PHOTO_TARGET, subjectId: requestId }, input.photoUrls);
  await queueFanOut(context, requestId);
}

/** Returns the copy's id. A slot that has ended is refused, since only the customer can move it. */
export async function republishRequest(
  context: UserContext,
  sourceRequestId: string,
): Promise<string> {
  const source = await getRequestDetail(context, sourceRequestId);
  if (source.status === 'open' || (source.order && isOrderActive(source.order.status)))
    throw new ApiError('request_still_active');
  const copy = {
    ...source,
    ...(source.isApproximate && { lat: null, lng: null }),
    sourceRequestId,
  };
  return publishRequest(context, parseInput(requestInputSchema, copy, context.language));
}
