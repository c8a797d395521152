import { z } from 'zod';

import { addressShape } from '../fields/address';
import { idField, optionalReasonField, photoUrlsField, timestampField } from '../fields/common';
import { createDigitCodeField, phoneField } from '../fields/numeric';
import { timeWindowShape } from '../fields/timeWindow';
import { LIMITS } from '../limits';
import { ORDER_ACTORS, ORDER_STATUSES } from '../orderTransitions';
import { changeSchema } from './changes';
import { reportSchema } from './moderation';
import { responseSchema } from './responses';
import { reviewSchema } from './reviews';
import { workerSummarySchema } from './workers';

export const ORDER_NUMBER_LENGTH = 8;

export const statusInputSchema = z.object({
  status: z.enum(ORDER_STATUSES),
  reason: optionalReasonField,
  photoUrls: photoUrlsField,
});
export type StatusInput = z.output<typeof statusInputSchema>;

/** The order entered `status`. */
const orderEventSchema = z.object({
  status: z.enum(ORDER_STATUSES),
  actor: z.enum(ORDER_ACTORS),
  reason: z.string().nullable(),
  photoUrls: z.array(z.string()),
  createdAt: timestampField,
});
export type OrderEvent = z.output<typeof orderEventSchema>;

export const doorCodeInputSchema = z.object({ code: createDigitCodeField(LIMITS.doorCodeLength) });

export const orderSchema = z.object({
  id: idField,
  /** Read out on the hotline, and dialled as the relay's extension. */
  number: z.string(),
  requestId: idField,
  customerId: idField,
  workerId: idField,
  viewerRole: z.enum(ORDER_ACTORS).exclude(['system']),
  status: z.enum(ORDER_STATUSES),
  tradeId: idField,
  description: z.string(),
  photoUrls: z.array(z.string()),
  ...addressShape,
  /** Null, like `lat` and `lng`, for anyone but the customer once the order has closed. */
  addressLine: z.string().nullable(),
  isApproximate: z.boolean(),
  ...timeWindowShape,
  priceCny: z.int(),
  /** The chosen quote. */
  response: responseSchema,
  worker: workerSummarySchema,
  customer: z.object({ displayName: z.string(), avatarUrl: z.string().nullable() }),
  /** Only for the parties, while the order is active. */
  relay: z.object({ number: z.string(), extension: z.string() }).nullable(),
  /** Only for the customer, until the work is marked completed. */
  doorCode: z.string().nullable(),
  doorCodeAttemptsLeft: z.int(),
  doorCodeConfirmedAt: timestampField.nullable(),
  events: z.array(orderEventSchema),
  changes: z.array(changeSchema),
  /** A party sees their own reports, and an operator sees all. */
  reports: z.array(reportSchema),
  review: reviewSchema.nullable(),
  isChatClosed: z.boolean(),
  unreadMessageCount: z.int(),
  /** The other party has read the chat up to this sequence. */
  counterpartReadSequence: z.int(),
  cancelledBy: z.enum(ORDER_ACTORS).nullable(),
  cancelReason: z.string().nullable(),
  assignedAt: timestampField,
  startedAt: timestampField.nullable(),
  finishedAt: timestampField.nullable(),
  completedAt: timestampField.nullable(),
  disputedAt: timestampField.nullable(),
  cancelledAt: timestampField.nullable(),
  autoCompleteAt: timestampField.nullable(),
  warrantyEndsAt: timestampField.nullable(),
});
export type Order = z.output<typeof orderSchema>;

export const relayInputSchema = z.object({
  caller: phoneField,
  extension: createDigitCodeField(ORDER_NUMBER_LENGTH),
});
export type RelayInput = z.output<typeof relayInputSchema>;

export const relayRouteSchema = z.object({ callee: z.string() });
