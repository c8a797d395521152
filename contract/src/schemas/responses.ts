import { z } from 'zod';

import { idField, timestampField } from '../fields/common';
import { addIssue } from '../fields/issues';
import { amountField, breakdownAmountField, createIntegerField } from '../fields/numeric';
import { createOptionalTextField } from '../fields/text';
import { LIMITS } from '../limits';
import { VALIDATION_MESSAGES } from '../messages/validationMessages';
import { workerSummarySchema } from './workers';

export const responseInputSchema = z
  .object({
    quoteCny: amountField,
    note: createOptionalTextField(LIMITS.noteLength).transform((note) => note ?? ''),
    /** Time to arrive, counted from being chosen. */
    arrivalMinutes: createIntegerField(LIMITS.arrivalMinutes).nullable().default(null),
    warrantyDays: createIntegerField(LIMITS.warrantyDays).nullable().default(null),
    labourCny: breakdownAmountField,
    materialsCny: breakdownAmountField,
    callOutCny: breakdownAmountField,
  })
  .superRefine(({ quoteCny, labourCny, materialsCny, callOutCny }, context) => {
    const amounts = [labourCny, materialsCny, callOutCny].filter((amount) => amount !== null);
    const totalCny = amounts.reduce((sum, amount) => sum + amount, 0);
    if (amounts.length > 0 && totalCny !== quoteCny) {
      addIssue(context, VALIDATION_MESSAGES.breakdownTotal, 'quoteCny');
    }
  });
export type ResponseInput = z.output<typeof responseInputSchema>;

/** A worker's quote on a request. */
export const responseSchema = z.object({
  id: idField,
  requestId: idField,
  workerId: idField,
  quoteCny: z.int(),
  note: z.string(),
  arrivalMinutes: z.int().nullable(),
  warrantyDays: z.int().nullable(),
  labourCny: z.int().nullable(),
  materialsCny: z.int().nullable(),
  callOutCny: z.int().nullable(),
  status: z.enum(['active', 'withdrawn', 'chosen', 'declined']),
  createdAt: timestampField,
});
export type JobResponse = z.output<typeof responseSchema>;

export const receivedResponseSchema = responseSchema.extend({
  worker: workerSummarySchema,
  distanceKm: z.number(),
});
export type ReceivedResponse = z.output<typeof receivedResponseSchema>;
