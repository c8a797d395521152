import { z } from 'zod';

import { addressInputShape, addressShape, checkCoordinatePair } from '../fields/address';
import { idField, photoUrlsField, timestampField, tradeIdField } from '../fields/common';
import { optionalAmountField } from '../fields/numeric';
import { createTextField } from '../fields/text';
import {
  checkSlotIsComplete,
  clearUnusedSlot,
  timeWindowInputShape,
  timeWindowShape,
} from '../fields/timeWindow';
import { LIMITS } from '../limits';
import { ORDER_STATUSES } from '../orderTransitions';
import { receivedResponseSchema, responseSchema } from './responses';

export const requestInputSchema = z
  .object({
    tradeId: tradeIdField,
    description: createTextField(LIMITS.descriptionLength),
    photoUrls: photoUrlsField,
    ...addressInputShape,
    ...timeWindowInputShape,
    budgetCny: optionalAmountField,
    /** The request that this one copies; the workers who quoted on it are notified first. */
    sourceRequestId: idField.optional(),
  })
  .superRefine(checkCoordinatePair)
  .superRefine(checkSlotIsComplete)
  .overwrite(clearUnusedSlot);
export type RequestInput = z.output<typeof requestInputSchema>;

/** The fields of a request that do not locate the customer. */
const publicRequestSchema = z.object({
  id: idField,
  tradeId: idField,
  description: z.string(),
  photoUrls: z.array(z.string()),
  district: z.string(),
  /** The point is the district's centre, so distances to it are approximate. */
  isApproximate: z.boolean(),
  ...timeWindowShape,
  budgetCny: z.int().nullable(),
  status: z.enum(['open', 'assigned', 'expired', 'cancelled']),
  expiresAt: timestampField,
  createdAt: timestampField,
});
export type RequestStatus = z.output<typeof publicRequestSchema>['status'];

const orderSummarySchema = z.object({
  id: idField,
  status: z.enum(ORDER_STATUSES),
  priceCny: z.int(),
  /** The agreed time, which an accepted proposal may have moved from the request's. */
  ...timeWindowShape,
  counterpartName: z.string(),
  hasReview: z.boolean(),
  /** The other party has proposed a price or time, and the viewer has not answered. */
  hasProposalToAnswer: z.boolean(),
});
export type OrderSummary = z.output<typeof orderSummarySchema>;

/** A request as its customer sees it. */
export const requestSchema = publicRequestSchema.extend({
  customerId: idField,
  ...addressShape,
  /** Responses that were not withdrawn. */
  responseCount: z.int(),
  /** Counted from the privacy grid points of the bases. Null until matching has run. */
  notifiedWorkerCount: z.int().nullable(),
  order: orderSummarySchema.nullable(),
});
export type JobRequest = z.output<typeof requestSchema>;

export const requestDetailSchema = requestSchema.extend({
  isEditable: z.boolean(),
  /** Withdrawn responses are left out. */
  responses: z.array(receivedResponseSchema),
});
export type RequestDetail = z.output<typeof requestDetailSchema>;

/** A request as a worker sees it. */
export const jobSchema = publicRequestSchema.extend({ distanceKm: z.number() });
export type Job = z.output<typeof jobSchema>;

export const jobDetailSchema = jobSchema.extend({
  responseCount: z.int(),
  /** The worker's own latest response. */
  response: responseSchema.nullable(),
  /** Present only for the assigned worker. */
  order: orderSummarySchema.nullable(),
});
export type JobDetail = z.output<typeof jobDetailSchema>;

export const feedSummarySchema = z.object({ jobCount: z.int() });
