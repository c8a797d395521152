import * as fc from 'fast-check';
import type { z } from 'zod';

export type JsonSchema = z.core.JSONSchema.JSONSchema;

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const HOSTILE_TEXTS = [
  ...['', ' ', '\0', 'ten or more \0 characters', 'unpaired \ud800 surrogate', '\u200b\u202e'],
  ...["'; drop table users; --", '<script>alert(1)</script>', '{"a":{', '%', '\\', '$1', '\r\n'],
  ...[
    '__proto__',
    'constructor',
    'null',
    'NaN',
    'Infinity',
    '1e999',
    '-0',
    '１８０',
    '9'.repeat(40),
  ],
  ...['漏'.repeat(501), '😭'.repeat(30), `e${'\u0301'.repeat(3000)}`, 'x'.repeat(1024)],
  ...['0000-01-01', '9999-12-31', '2027-02-30', '0000-01-01T00:00:00+23:59'],
  ...[UNKNOWN_ID, `/uploads/${UNKNOWN_ID}`, '/uploads/../me'],
];
const HOSTILE_NUMBERS = [0, -1, 0.5, 2 ** 31 - 1, 2 ** 31, 2 ** 53, 1e308, -1e308, 5e-324];

export const badText = fc.oneof(
  { arbitrary: fc.constantFrom(...HOSTILE_TEXTS), weight: 3 },
  { arbitrary: fc.string({ unit: 'binary' }), weight: 1 },
);
const badNumber = fc.oneof(fc.constantFrom(...HOSTILE_NUMBERS), fc.double());

/** Has the encoding of a real cursor, so that its parts reach the query. */
export const badCursor = fc
  .tuple(fc.oneof(badText, badNumber, fc.nat()), fc.subarray([UNKNOWN_ID]))
  .map(([first, rest]) => Buffer.from([first, ...rest].join(',')).toString('base64url'));

/** Values of the type that `schema` declares, at and beyond its bounds. */
function generateTypedValue(schema: JsonSchema, knownTexts: string[]): fc.Arbitrary<unknown> {
  const generateChild = (child: unknown) => generateTypedValue(child as JsonSchema, knownTexts);
  if (schema.anyOf) return fc.oneof(...schema.anyOf.map(generateChild));
  if (schema.enum) return fc.constantFrom(...schema.enum);
  const { minimum = 0, maximum = 100_000, maxItems = 1, properties = {} } = schema;
  switch (schema.type) {
    case 'number':
    case 'integer':
      return fc.oneof(badNumber, fc.constantFrom(minimum - 1, minimum, maximum, maximum + 1));
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    case 'array':
      return fc.array(generateChild(schema.items), { maxLength: maxItems + 1 });
    case 'object':
      return fc.record(
        Object.fromEntries(
          Object.entries(properties).map(([name, child]) => [name, generateChild(child)]),
        ),
      );
    default:
      return fc.oneof(badText, fc.constantFrom(...knownTexts));
  }
}

/** `knownTexts` are the ids and photo URLs of real records, mostly of the wrong kind. */
export function generateBadValue(schema: JsonSchema, knownTexts: string[]) {
  return fc.oneof(
    { arbitrary: generateTypedValue(schema, knownTexts), weight: 3 },
    { arbitrary: fc.oneof(fc.jsonValue(), badText, badNumber, fc.constant(undefined)), weight: 1 },
  );
}
