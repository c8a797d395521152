import { z } from 'zod';

import { idField, photoUrlField, reasonField, timestampField } from '../fields/common';
import { optionalAmountField } from '../fields/numeric';
import {
  checkSlotIsComplete,
  clearUnusedSlot,
  timeWindowInputShape,
  timeWindowShape,
} from '../fields/timeWindow';
import { VALIDATION_MESSAGES } from '../messages/validationMessages';
import { ORDER_PARTIES } from '../orderTransitions';

/** Proposes either a price or a time window. A slot implies `timePref: 'slot'`. */
export const changeInputSchema = z
  .object({
    priceCny: optionalAmountField,
    ...timeWindowInputShape,
    timePref: timeWindowShape.timePref.nullable().default(null),
    reason: reasonField,
    photoUrl: photoUrlField.nullable().default(null),
  })
  .overwrite((input) => ({
    ...input,
    timePref: input.timePref ?? (input.slotDate || input.slotPart ? 'slot' : null),
  }))
  .refine(({ priceCny, timePref }) => (priceCny === null) !== (timePref === null), {
    path: ['priceCny'],
    params: { text: VALIDATION_MESSAGES.changeSubject },
  })
  .superRefine(checkSlotIsComplete)
  .overwrite(clearUnusedSlot);
export type ChangeInput = z.output<typeof changeInputSchema>;

export const changeSchema = z.object({
  id: idField,
  orderId: idField,
  proposedBy: z.enum(ORDER_PARTIES),
  /** The agreed price when the proposal was made. */
  previousPriceCny: z.int(),
  priceCny: z.int().nullable(),
  ...timeWindowShape,
  timePref: timeWindowShape.timePref.nullable(),
  reason: z.string(),
  photoUrl: z.string().nullable(),
  status: z.enum(['open', 'accepted', 'declined', 'withdrawn', 'lapsed']),
  createdAt: timestampField,
  closedAt: timestampField.nullable(),
});
export type OrderChange = z.output<typeof changeSchema>;
