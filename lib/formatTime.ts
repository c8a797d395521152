import { convertToChinaTime, getChinaDate, SLOT_TIMES } from '@jianglin/contract';
import type { Language, LocalizedText, OptionalTimeWindow, SlotPart } from '@jianglin/contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { format } from 'date-fns/format';

/** A timestamp, or a calendar date as YYYY-MM-DD, whose UTC midnight is the same day in China. */
export type Instant = Date | string;

const DATE_PATTERNS: LocalizedText = { zh: 'yyyy年M月d日', en: 'd MMM yyyy' };
const MONTH_DAY_PATTERNS: LocalizedText = { zh: 'M月d日', en: 'd MMM' };
const ASAP_LABEL: LocalizedText = { zh: '尽快上门', en: 'As soon as possible' };

const DAY_LABELS_BY_OFFSET: Record<number, LocalizedText> = {
  [-1]: { zh: '昨天', en: 'Yesterday' },
  0: { zh: '今天', en: 'Today' },
  1: { zh: '明天', en: 'Tomorrow' },
};

const SLOT_LABELS: Record<SlotPart, LocalizedText> = {
  morning: { zh: '上午', en: 'Morning' },
  afternoon: { zh: '下午', en: 'Afternoon' },
  evening: { zh: '晚上', en: 'Evening' },
};

export function formatDate(instant: Instant, language: Language): string {
  return format(convertToChinaTime(instant), DATE_PATTERNS[language]);
}

/** Uses "Today" and its neighbours, and omits the current year. */
export function formatDay(instant: Instant, now: Date, language: Language): string {
  const date = convertToChinaTime(instant);
  const today = convertToChinaTime(now);
  const label = DAY_LABELS_BY_OFFSET[differenceInCalendarDays(date, today)];
  if (label) return label[language];
  const patterns = date.getFullYear() === today.getFullYear() ? MONTH_DAY_PATTERNS : DATE_PATTERNS;
  return format(date, patterns[language]);
}

export function formatTime(instant: Instant): string {
  return format(convertToChinaTime(instant), 'HH:mm');
}

export function formatDateTime(instant: Instant, now: Date, language: Language): string {
  return `${formatDay(instant, now, language)} ${formatTime(instant)}`;
}

/** The time for an instant of today, and the day for any other. */
export function formatTimeOrDay(instant: Instant, now: Date, language: Language): string {
  const isToday = getChinaDate(instant) === getChinaDate(now);
  return isToday ? formatTime(instant) : formatDay(instant, now, language);
}

export function formatAge(instant: Instant, now: Date, language: Language): string {
  const minutes = differenceInMinutes(now, instant);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return { zh: '刚刚', en: 'Just now' }[language];
  if (hours < 1) return { zh: `${minutes} 分钟前`, en: `${minutes} min ago` }[language];
  if (hours < 24) return { zh: `${hours} 小时前`, en: `${hours} h ago` }[language];
  return formatDay(instant, now, language);
}

/** Shows hours and minutes; in the last hour, minutes and seconds. Stops at zero. */
export function formatCountdown(deadline: Instant, now: Date, language: Language): string {
  const totalSeconds = Math.max(0, differenceInSeconds(deadline, now));
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = totalSeconds % 60;
  return hours > 0
    ? { zh: `${hours} 小时 ${minutes} 分`, en: `${hours} h ${minutes} min` }[language]
    : { zh: `${minutes} 分 ${seconds} 秒`, en: `${minutes} min ${seconds} s` }[language];
}

export function formatSlotPart(slotPart: SlotPart, language: Language): string {
  const { start, end } = SLOT_TIMES[slotPart];
  return `${SLOT_LABELS[slotPart][language]} ${start}–${end}`;
}

export function formatTimeWindow(
  { timePref, slotDate, slotPart }: OptionalTimeWindow,
  now: Date,
  language: Language,
): string {
  if (timePref !== 'slot' || !slotDate || !slotPart) return ASAP_LABEL[language];
  return `${formatDay(slotDate, now, language)} · ${formatSlotPart(slotPart, language)}`;
}
