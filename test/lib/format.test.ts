import { expect, test } from 'vitest';
import { formatDistance, formatDistrict, formatMoney, formatRating } from '@/lib/format';
import { formatAge, formatCountdown, formatDateTime, formatTimeWindow } from '@/lib/formatTime';

/** 00:30 on 2 March in China. */
const NOW = new Date('2027-03-01T16:30:00Z');

test('money has thousands separators', () => {
  expect([180, 100_000, -1280].map(formatMoney)).toEqual(['¥180', '¥100,000', '-¥1,280']);
});

test('a distance to a district centre is labelled approximate', () => {
  expect(formatDistance(4.26, true, 'zh')).toBe('约 4.3 公里');
});

test('a worker without ratings is new', () => {
  expect(formatRating({ ratingAvg: 0, ratingCount: 0 }, 'en')).toBe('New');
});

test.each([
  ['330106', '杭州市西湖区'],
  ['441900', '东莞市'],
])('district %s names its city once', (code, expected) => {
  expect(formatDistrict(code, 'zh')).toBe(expected);
});

test("today is China's date", () => {
  const timeWindow = { timePref: 'slot', slotDate: '2027-03-02', slotPart: 'morning' } as const;

  expect(formatTimeWindow(timeWindow, NOW, 'en')).toBe('Today · Morning 08:00–12:00');
});

test.each([
  ['2027-03-01T15:59:00Z', '昨天 23:59'],
  ['2026-12-31T16:00:00Z', '1月1日 00:00'],
  ['2026-12-31T15:00:00Z', '2026年12月31日 23:00'],
])('%s is shown in China time', (instant, expected) => {
  expect(formatDateTime(instant, NOW, 'zh')).toBe(expected);
});

test.each([
  ['2027-03-01T16:31:00Z', 'Just now'],
  ['2027-03-01T16:25:00Z', '5 min ago'],
  ['2027-03-01T13:00:00Z', '3 h ago'],
  ['2027-02-20T00:00:00Z', '20 Feb'],
])('the age of %s is %s', (instant, expected) => {
  expect(formatAge(instant, NOW, 'en')).toBe(expected);
});

test.each([
  ['2027-03-04T16:29:30Z', '71 h 59 min'],
  ['2027-03-01T16:31:05Z', '1 min 5 s'],
  ['2027-03-01T16:00:00Z', '0 min 0 s'],
])('the countdown to %s is %s', (deadline, expected) => {
  expect(formatCountdown(deadline, NOW, 'en')).toBe(expected);
});
