import { isValidPhoneNumber } from 'libphonenumber-js/mobile';
import { parseMobileNumber } from '@jianglin/contract';
import { expect, test } from 'vitest';

test('the accepted number ranges are those of the installed libphonenumber-js', () => {
  const numbers = Array.from({ length: 10_000 }, (_number, index) => `${10_000 + index}000000`);

  expect(numbers.filter(parseMobileNumber)).toEqual(
    numbers.filter((number) => isValidPhoneNumber(number, 'CN')),
  );
});
