import {
  chatSendSchema,
  countCharacters,
  createErrorMap,
  getChinaDate,
  hasSlotEnded,
  parseMobileNumber,
  ROUTES,
} from '@jianglin/contract';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 300 };
const SAMPLE_ID = '0198c0de-0000-7000-8000-000000000001';

const VALID_BODIES = {
  signIn: { phone: '13800138000', code: '012345' },
  publishRequest: {
    tradeId: SAMPLE_ID,
    description: '厨房水龙头关不紧，一直在滴水',
    addressLine: '测试路 18 号',
    district: '330106',
    timePref: 'asap',
  },
  submitResponse: { quoteCny: 180 },
  saveWorkerProfile: {
    realName: '王测试',
    idPhotoUrl: `/uploads/${SAMPLE_ID}`,
    idConsent: true,
    tradeIds: [SAMPLE_ID],
    baseLat: 30,
    baseLng: 120,
    radiusKm: 10,
  },
  reviewOrder: { rating: 5 },
  changeOrderStatus: { status: 'cancelled' },
};

/** Returns the parsed value of one field, or the English message that it is refused with. */
function parseField(routeName, fieldName, input) {
  const result = ROUTES[routeName].body.safeParse(
    { ...VALID_BODIES[routeName], [fieldName]: input },
    { error: createErrorMap('en') },
  );
  if (result.success) return { value: result.data[fieldName] };
  return { message: result.error.issues.find(({ path }) => path[0] === fieldName).message };
}

function convertToFullWidth(text) {
  return text.replace(/[!-~]/g, (symbol) => String.fromCharCode(symbol.charCodeAt(0) + 0xfee0));
}

describe('phone numbers', () => {
  test('every mix of prefix, separators, width and invisible marks is the same number', () => {
    const separator = fc.constantFrom(
      '',
      ' ',
      '-',
      '–',
      '.',
      '\u00a0',
      '\u3000',
      '\u200b',
      '\u202c',
    );
    const spelling = fc.record({
      digits: fc.stringMatching(/^1(38|59|62|77|86|92)\d{8}$/),
      prefix: fc.constantFrom('', '+86', '86', '0086', '(+86)', '\u202a+86', '\ufeff'),
      separators: fc.array(separator, { minLength: 12, maxLength: 12 }),
      isFullWidth: fc.boolean(),
    });
    const property = fc.property(spelling, ({ digits, prefix, separators, isFullWidth }) => {
      const text = [prefix, ...digits].map((part, index) => part + separators[index]).join('');
      expect(parseMobileNumber(isFullWidth ? convertToFullWidth(text) : text)).toBe(`+86${digits}`);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each(
    '130 139 145 147 150 159 162 165 166 167 170 171 178 180 189 190 191 192 193 195 196 197 198 199'.split(
      ' ',
    ),
  )('the mobile range %s is accepted', (prefix) => {
    expect(parseMobileNumber(`${prefix}00000000`)).toBe(`+86${prefix}00000000`);
  });

  test.each([
    ['an unassigned range', '12000000000'],
    ['a Beijing landline', '010-65529988'],
    ['a Hangzhou landline', '+86 571 8765 4321'],
    ['a service number', '400-800-8888'],
    ['a Hong Kong mobile', '+852 5123 4567'],
    ['a United States number with the same digits', '+1 380 013 8000'],
    ['ten digits', '1380013800'],
    ['twelve digits', '138001380000'],
    ['a letter', '1380013800o'],
    ['empty text', ''],
  ])('%s is refused', (_kind, phone) => {
    expect(parseField('signIn', 'phone', phone).message).toMatch(/mainland China mobile/);
  });

  test.each(['012 345', '０１２３４５', '\u200e012345\n'])('the code %j keeps its zero', (code) => {
    expect(parseField('signIn', 'code', code)).toEqual({ value: '012345' });
  });
});

describe.each([
  ['submitResponse', 'quoteCny'],
  ['publishRequest', 'budgetCny'],
])('the amount in %s', (routeName, fieldName) => {
  test('every spelling of a whole amount gives that amount', () => {
    const spelling = fc.record({
      amount: fc.integer({ min: 1, max: 100_000 }),
      prefix: fc.constantFrom('', ' ', '¥', '￥', '¥ ', 'RMB ', '\u200e'),
      suffix: fc.constantFrom('', ' ', '元', ' 元', '块', '块钱', '元整', '.00', '.0元'),
      useGrouping: fc.boolean(),
      isFullWidth: fc.boolean(),
    });
    const property = fc.property(
      spelling,
      ({ amount, prefix, suffix, useGrouping, isFullWidth }) => {
        const text = prefix + amount.toLocaleString('en', { useGrouping }) + suffix;
        const input = isFullWidth ? convertToFullWidth(text) : text;
        expect(parseField(routeName, fieldName, input)).toEqual({ value: amount });
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each([
    [/whole yuan/, [1.5, '1.5', '１。５', '180.50', '1.000']],
    [/in digits/, ['1e3', '0x10', '1,28', '100-200', '两百', '1万', '元', 'Infinity']],
    [/from 1 to 100000/, [0, '0', '-5', 100_001, '99999999999999999999']],
  ])('a refusal names its cause: %s', (expectedMessage, inputs) => {
    for (const input of inputs) {
      expect(parseField(routeName, fieldName, input).message).toMatch(expectedMessage);
    }
  });
});

test.each([undefined, null, '', ' '])('a budget of %j means no budget', (budgetCny) => {
  expect(parseField('publishRequest', 'budgetCny', budgetCny)).toEqual({ value: null });
});

describe('text', () => {
  test.each([
    ['漏水了😭😭😭😭', 7],
    ['👨‍👩‍👧‍👦👍🏽🇨🇳', 3],
    ['𠮷𠀀', 2],
    ['e\u0301', 1],
    ['\u3000 漏 水\n', 3],
    ['漏\u200b\u200b水', 2],
  ])('%j counts as %i characters', (text, expectedCount) => {
    expect(countCharacters(text)).toBe(expectedCount);
  });

  test.each(['漏水了😭😭😭😭', '漏'.repeat(9), '     漏水     ', `漏水${'\u200b'.repeat(10)}`])(
    'the description %j is too short',
    (description) => {
      expect(parseField('publishRequest', 'description', description).message).toMatch(/least 10/);
    },
  );

  test.each([
    ['publishRequest', 'description', 500],
    ['publishRequest', 'addressLine', 200],
    ['submitResponse', 'note', 300],
    ['saveWorkerProfile', 'bio', 300],
    ['reviewOrder', 'comment', 300],
    ['changeOrderStatus', 'reason', 500],
  ])('%s limits %s to %i characters of any kind', (routeName, fieldName, limit) => {
    for (const character of ['a', '漏', '𠮷', '👨‍👩‍👧‍👦']) {
      const text = character.repeat(limit);
      expect(parseField(routeName, fieldName, text)).toEqual({ value: text });
      expect(parseField(routeName, fieldName, text + character).message).toContain(`most ${limit}`);
    }
  });

  test.each([
    '阿卜杜热合曼·买买提',
    '爱新觉罗•启',
    '刘䶮',
    '𠮷田',
    '欧阳娜娜',
    'བཀྲ་ཤིས',
    "Seán O'Neil",
  ])('the name %s is kept as typed', (realName) => {
    expect(parseField('saveWorkerProfile', 'realName', realName)).toEqual({ value: realName });
  });

  test.each(['含\0', '含\ud83d'])('the unstorable text %j is refused by cause', (note) => {
    expect(parseField('submitResponse', 'note', note).message).toMatch(/cannot be saved/);
  });

  test.each(['', ' \n', '\u200b \u200e'])('the chat text %j is an empty message', (text) => {
    const result = chatSendSchema.safeParse({ orderId: SAMPLE_ID, clientId: 'first', text });

    expect(result.error.issues).toMatchObject([{ path: ['text'] }]);
  });
});

describe('China time', () => {
  test.each([
    ['2027-03-01T15:59:59Z', '2027-03-01'],
    ['2027-03-01T16:00:00Z', '2027-03-02'],
    ['2027-03-01T16:30:00Z', '2027-03-02'],
    ['2027-12-31T16:00:00Z', '2028-01-01'],
    ['2028-02-28T16:00:00Z', '2028-02-29'],
  ])('at %s today is %s', (instant, expectedDate) => {
    expect(getChinaDate(instant)).toBe(expectedDate);
  });

  test.each([
    ['morning', '2027-03-02T04:00:00Z'],
    ['afternoon', '2027-03-02T10:00:00Z'],
    ['evening', '2027-03-02T14:00:00Z'],
  ])('the %s slot ends at %s', (slotPart, endTime) => {
    expect(hasSlotEnded('2027-03-02', slotPart, new Date(Date.parse(endTime) - 1))).toBe(false);
    expect(hasSlotEnded('2027-03-02', slotPart, new Date(endTime))).toBe(true);
  });
});
