import { hasSlotEnded, SLOT_PARTS, type JobRequest, type SavedAddress } from '@jianglin/contract';
import { z } from 'zod';
import { EMPTY_ADDRESS, pickAddress } from './address';
import { getFirstBookableDate } from './calendar';

/** Checks types only: a draft is unfinished, so the contract's rules do not apply to it yet. */
export const requestValuesSchema = z.object({
  tradeId: z.string(),
  description: z.string(),
  photoUrls: z.array(z.string()),
  addressLine: z.string(),
  district: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  timePref: z.enum(['asap', 'slot']),
  slotDate: z.string().nullable(),
  slotPart: z.enum(SLOT_PARTS).nullable(),
  budgetCny: z.string(),
  sourceRequestId: z.string().optional(),
});
export type RequestValues = z.output<typeof requestValuesSchema>;

const requestDraftSchema = z.object({ id: z.string(), values: requestValuesSchema });
export type RequestDraft = z.output<typeof requestDraftSchema>;

/** Last changed first. */
export const requestDraftsSchema = z.array(requestDraftSchema);

export function createBlankValues(
  tradeId: string,
  address: SavedAddress | undefined,
): RequestValues {
  return {
    tradeId,
    description: '',
    photoUrls: [],
    ...pickAddress(address ?? EMPTY_ADDRESS),
    timePref: 'asap',
    slotDate: null,
    slotPart: null,
    budgetCny: '',
  };
}

export function createEditValues(request: JobRequest): RequestValues {
  return requestValuesSchema.parse({
    ...request,
    // The point of an approximate request is its district's centre, and not a device fix.
    ...(request.isApproximate && { lat: null, lng: null }),
    budgetCny: String(request.budgetCny ?? ''),
  });
}

export function createCopyValues(request: JobRequest): RequestValues {
  return {
    ...createEditValues(request),
    // After a completed order, the photos show a fault that has been repaired.
    photoUrls: request.order?.status === 'completed' ? [] : request.photoUrls,
    sourceRequestId: request.id,
  };
}

export function clearEndedSlot(values: RequestValues, now: Date): RequestValues {
  const { slotDate, slotPart } = values;
  if (!slotDate || !hasSlotEnded(slotDate, slotPart ?? 'evening', now)) return values;
  return { ...values, slotDate: getFirstBookableDate(now), slotPart: null };
}

/** A trade or a saved address alone takes one tap to restore, so it does not make a draft. */
export function hasOwnInput(values: RequestValues, isAddressSaved: boolean): boolean {
  const texts = [values.description, values.budgetCny, isAddressSaved ? '' : values.addressLine];
  return values.photoUrls.length > 0 || texts.some((text) => text.trim() !== '');
}

export interface DraftFilter {
  draftId?: string;
  tradeId?: string;
  copyRequestId?: string;
}

/** Returns the draft to resume. With an empty `filter`, that is the latest one. */
export function findDraft(
  drafts: readonly RequestDraft[],
  filter: DraftFilter,
): RequestDraft | undefined {
  const { draftId, tradeId, copyRequestId } = filter;
  if (draftId) return drafts.find(({ id }) => id === draftId);
  if (copyRequestId) return drafts.find(({ values }) => values.sourceRequestId === copyRequestId);
  if (tradeId) return drafts.find(({ values }) => values.tradeId === tradeId);
  return drafts[0];
}
