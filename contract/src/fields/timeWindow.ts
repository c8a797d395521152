import { z } from 'zod';

import { hasSlotEnded, SLOT_PARTS } from '../chinaTime';
import { VALIDATION_MESSAGES } from '../messages/validationMessages';
import { dateField } from './common';
import { addIssue } from './issues';

const timeWindowSchema = z.object({
  timePref: z.enum(['asap', 'slot']),
  slotDate: z.string().nullable(),
  slotPart: z.enum(SLOT_PARTS).nullable(),
});
export type TimeWindow = z.output<typeof timeWindowSchema>;

export const timeWindowShape = timeWindowSchema.shape;

export const timeWindowInputShape = {
  timePref: timeWindowShape.timePref,
  slotDate: dateField.nullable().default(null),
  slotPart: timeWindowShape.slotPart.default(null),
};

/** A price proposal has no time window, so its `timePref` is null. */
export type OptionalTimeWindow = Omit<TimeWindow, 'timePref'> & {
  timePref: TimeWindow['timePref'] | null;
};

export function checkSlotIsComplete(
  timeWindow: OptionalTimeWindow,
  context: z.RefinementCtx,
): void {
  if (timeWindow.timePref !== 'slot') return;
  if (!timeWindow.slotDate) addIssue(context, VALIDATION_MESSAGES.slotDate, 'slotDate');
  if (!timeWindow.slotPart) addIssue(context, VALIDATION_MESSAGES.slotPart, 'slotPart');
}

export function clearUnusedSlot<Input extends OptionalTimeWindow>(input: Input): Input {
  return input.timePref === 'slot' ? input : { ...input, slotDate: null, slotPart: null };
}

/**
 * Returns a refinement that rejects a slot that has ended. It is separate from the route schemas
 * because the form and the server each supply their own clock.
 */
export function createSlotEndCheck(
  getNow: () => Date,
): (timeWindow: OptionalTimeWindow, context: z.RefinementCtx) => void {
  return ({ timePref, slotDate, slotPart }, context) => {
    if (timePref !== 'slot' || !slotDate || !slotPart) return;
    const now = getNow();
    if (!hasSlotEnded(slotDate, slotPart, now)) return;
    const hasDayEnded = hasSlotEnded(slotDate, 'evening', now);
    addIssue(context, VALIDATION_MESSAGES.slotEnded, hasDayEnded ? 'slotDate' : 'slotPart');
  };
}
