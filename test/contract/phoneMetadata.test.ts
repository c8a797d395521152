import { isValidPhoneNumber } from 'libphonenumber-js/mobile';
import { parseMobileNumber } from '@jianglin/contract';
import { expect, test } from 'vitest';

// After an upgrade of libphonenumber-js, `npm run phone-metadata` makes this pass again.
test('the accepted number ranges are those of the installed libphonenumber-js', () => {
  const numbers = Array.from({ length: 1000 }, (_number, index) => `${1000 + index}0000000`);

  expect(numbers.filter(parseMobileNumber)).toEqual(
    numbers.filter((number) => isValidPhoneNumber(number, 'CN')),
  );
});
