import type { OptionalTimeWindow, SlotPart } from '@jianglin/contract';
import { useMemo } from 'react';
import * as format from '@/lib/format';
import * as time from '@/lib/formatTime';
import { usePreferences } from '@/providers/PreferencesProvider';
import { getServerNow } from '@/services/serverClock';

interface Formatters {
  formatMoney: (amountCny: number) => string;
  formatDistance: (distanceKm: number, isApproximate: boolean) => string;
  formatRating: (worker: format.Rated) => string;
  formatName: (record: format.Named) => string;
  formatDistrict: (code: string) => string;
  formatDate: (instant: time.Instant) => string;
  formatDay: (instant: time.Instant) => string;
  formatTime: (instant: time.Instant) => string;
  formatDateTime: (instant: time.Instant) => string;
  formatTimeOrDay: (instant: time.Instant) => string;
  formatAge: (instant: time.Instant) => string;
  formatCountdown: (deadline: time.Instant, now: Date) => string;
  formatSlotPart: (slotPart: SlotPart) => string;
  formatTimeWindow: (timeWindow: OptionalTimeWindow) => string;
}

/** Returns the formatters bound to the user's language and the server's clock. */
export function useFormat(): Formatters {
  const { language } = usePreferences();
  return useMemo<Formatters>(
    () => ({
      formatMoney: format.formatMoney,
      formatDistance: (distanceKm, isApproximate) =>
        format.formatDistance(distanceKm, isApproximate, language),
      formatRating: (worker) => format.formatRating(worker, language),
      formatName: (record) => format.formatName(record, language),
      formatDistrict: (code) => format.formatDistrict(code, language),
      formatDate: (instant) => time.formatDate(instant, language),
      formatDay: (instant) => time.formatDay(instant, getServerNow(), language),
      formatTime: time.formatTime,
      formatDateTime: (instant) => time.formatDateTime(instant, getServerNow(), language),
      formatTimeOrDay: (instant) => time.formatTimeOrDay(instant, getServerNow(), language),
      formatAge: (instant) => time.formatAge(instant, getServerNow(), language),
      formatCountdown: (deadline, now) => time.formatCountdown(deadline, now, language),
      formatSlotPart: (slotPart) => time.formatSlotPart(slotPart, language),
      formatTimeWindow: (timeWindow) => time.formatTimeWindow(timeWindow, getServerNow(), language),
    }),
    [language],
  );
}
