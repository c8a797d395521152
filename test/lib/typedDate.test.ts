import { expect, test } from 'vitest';
import { normalizeTypedDate } from '@/lib/typedDate';

test.each([
  '20300507',
  '2030-05-07',
  '2030.5.7',
  '2030/5/07',
  ' 2030 5 7 ',
  '2030年5月7日',
  '２０３００５０７',
])('"%s" is 7 May 2030', (text) => {
  expect(normalizeTypedDate(text)).toBe('2030-05-07');
});

test.each(['2030111', '05/07/2030', '2030-05', '长期'])('"%s" is not guessed at', (text) => {
  expect(normalizeTypedDate(text)).toBe(text);
});
