import { UTCDateMini } from '@date-fns/utc/date/mini';

/** Mainland China is UTC+8 all year, so no time zone database is needed. */
const CHINA_UTC_OFFSET_MS = 8 * 60 * 60 * 1000;

export const SLOT_PARTS = ['morning', 'afternoon', 'evening'] as const;
export type SlotPart = (typeof SLOT_PARTS)[number];

export const SLOT_TIMES: Record<SlotPart, { start: string; end: string }> = {
  morning: { start: '08:00', end: '12:00' },
  afternoon: { start: '12:00', end: '18:00' },
  evening: { start: '18:00', end: '22:00' },
};

/**
 * Returns a date whose getters, and so date-fns, read China's wall clock in any device zone.
 * Its epoch value is shifted: format it, and never store it.
 */
export function convertToChinaTime(instant: Date | string | number): Date {
  return new UTCDateMini(new Date(instant).getTime() + CHINA_UTC_OFFSET_MS);
}

/** Returns the calendar date in China as YYYY-MM-DD. */
export function getChinaDate(instant: Date | string | number): string {
  return convertToChinaTime(instant).toISOString().slice(0, 10);
}

export function hasSlotEnded(slotDate: string, slotPart: SlotPart, now: Date): boolean {
  return new Date(`${slotDate}T${SLOT_TIMES[slotPart].end}:00+08:00`) <= now;
}
