import { expect, test } from 'vitest';

import { getFirstBookableDate, listMonthWeeks, shiftMonth } from '@/lib/calendar';

test.each([
  ['2027-03-01T13:59:00Z', '2027-03-01'],
  ['2027-03-01T14:00:00Z', '2027-03-02'],
  ['2027-03-01T16:30:00Z', '2027-03-02'],
])('at %s the first bookable date in China is %s', (now, expectedDate) => {
  expect(getFirstBookableDate(new Date(now))).toBe(expectedDate);
});

test('a month is laid out in weeks that start on Monday', () => {
  const weeks = listMonthWeeks('2028-02');
  expect(weeks[0]?.slice(0, 2)).toEqual([null, '2028-02-01']);
  expect(weeks.at(-1)).toEqual(['2028-02-28', '2028-02-29', null, null, null, null, null]);
});

test('the month after December is in the next year', () => {
  expect(shiftMonth('2027-12', 1)).toBe('2028-01');
});
