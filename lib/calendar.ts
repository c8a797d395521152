import { convertToChinaTime, getChinaDate, hasSlotEnded, SLOT_PARTS } from '@jianglin/contract';
import { addHours } from 'date-fns/addHours';
import { addMonths } from 'date-fns/addMonths';
import { format } from 'date-fns/format';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';

// Months are YYYY-MM and dates YYYY-MM-DD, in China's calendar. Both sort as strings.

function getMonthStart(month: string): Date {
  return convertToChinaTime(`${month}-01`);
}

export function getMonthOfDate(date: string): string {
  return date.slice(0, 7);
}

export function shiftMonth(month: string, monthCount: number): string {
  return format(addMonths(getMonthStart(month), monthCount), 'yyyy-MM');
}

export function formatMonth(month: string, pattern: string): string {
  return format(getMonthStart(month), pattern);
}

/** Returns rows of seven dates, Monday first, with null for a day outside `month`. */
export function listMonthWeeks(month: string): (string | null)[][] {
  const monthStart = getMonthStart(month);
  const leadingCount = getISODay(monthStart) - 1;
  const dayCount = getDaysInMonth(monthStart);
  return Array.from({ length: Math.ceil((leadingCount + dayCount) / 7) }, (_week, weekIndex) =>
    Array.from({ length: 7 }, (_weekday, weekdayIndex) => {
      const day = weekIndex * 7 + weekdayIndex - leadingCount + 1;
      return day >= 1 && day <= dayCount ? `${month}-${String(day).padStart(2, '0')}` : null;
    }),
  );
}

/** Returns today, or tomorrow once today's last slot has ended. */
export function getFirstBookableDate(now: Date): string {
  const today = getChinaDate(now);
  const hasOpenSlot = SLOT_PARTS.some((slotPart) => !hasSlotEnded(today, slotPart, now));
  return hasOpenSlot ? today : getChinaDate(addHours(now, 24));
}
