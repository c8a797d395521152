import type { RouteDefinition } from '@jianglin/contract';
import * as fc from 'fast-check';
import { z } from 'zod';

import { badCursor, badText, generateBadValue, type JsonSchema } from './badValues';
import type { RouteCase } from './routeCases';

/** `rawBody` is sent as it is, in place of `body`. */
export interface BadRequest extends Pick<RouteCase, 'params' | 'query'> {
  body?: unknown;
  rawBody?: string | Uint8Array<ArrayBuffer>;
  headers?: Record<string, string>;
}

const NESTED_ARRAY_JSON = '['.repeat(30_000) + ']'.repeat(30_000);

const badHeaders = fc.dictionary(
  fc.constantFrom('accept-language', 'idempotency-key', 'content-type', 'authorization'),
  fc.oneof(
    fc.string(),
    fc.constantFrom(
      'en;q=NaN,*',
      'Bearer',
      'text/plain',
      'multipart/form-data',
      'multipart/form-data; boundary=x',
    ),
  ),
  { minKeys: 1, maxKeys: 1 },
);

const badRawBody = fc.oneof(
  fc.uint8Array(),
  fc.json(),
  fc.constantFrom('', '{', '{"__proto__":{"isAdmin":true}}', NESTED_ARRAY_JSON),
);

/** The valid input with one of the schema's fields replaced. */
function replaceOneField(schema: z.ZodType, validInput: object | undefined, knownTexts: string[]) {
  const { properties = {} } = z.toJSONSchema(schema, { io: 'input' });
  const variants = Object.entries(properties).map(([name, fieldSchema]) => {
    const badValue =
      name === 'cursor' ? badCursor : generateBadValue(fieldSchema as JsonSchema, knownTexts);
    return badValue.map((value) => ({ ...validInput, [name]: value }));
  });
  return fc.oneof(...variants);
}

/** The valid body with a field that the schema ignores, nested too deeply to serialise again. */
function addNestedField(validBody: object | undefined) {
  return JSON.stringify({ ...validBody, nested: 0 }).replace(/0}$/, `${NESTED_ARRAY_JSON}}`);
}

export function generateBadRequest(
  route: RouteDefinition,
  { params, query, body }: RouteCase,
  knownTexts: string[],
) {
  const changes: fc.WeightedArbitrary<BadRequest>[] = [
    { arbitrary: fc.record({ headers: badHeaders }), weight: 1 },
  ];
  for (const name of Object.keys(params ?? {})) {
    const badParams = fc.record({ [name]: fc.oneof(badText, fc.constantFrom(...knownTexts)) });
    changes.push({ arbitrary: fc.record({ params: badParams }), weight: 3 });
  }
  if (route.query) {
    const badQuery = replaceOneField(route.query, query, knownTexts);
    changes.push({ arbitrary: fc.record({ query: badQuery }), weight: 10 });
  }
  if (route.body) {
    const badBody = replaceOneField(route.body, body, knownTexts);
    changes.push({ arbitrary: fc.record({ body: badBody }), weight: 20 });
  }
  if (route.method !== 'GET') {
    changes.push(
      { arbitrary: fc.record({ rawBody: badRawBody }), weight: 2 },
      { arbitrary: fc.constant({ rawBody: addNestedField(body) }), weight: 1 },
    );
  }
  return fc.oneof(...changes).map((change): BadRequest => ({ params, query, body, ...change }));
}

/** Forms with a bad purpose or a damaged photo, and bodies that are not whole forms. */
export function generateBadUpload(jpeg: Buffer): fc.Arbitrary<BadRequest> {
  const formParts = fc.record({
    purpose: fc.oneof(fc.constant('avatar'), badText),
    damageOffset: fc.nat(jpeg.length),
    damage: fc.uint8Array(),
    missingByteCount: fc.oneof(fc.constant(0), fc.nat(jpeg.length + 100)),
  });
  return formParts.map(({ purpose, damageOffset, damage, missingByteCount }) => {
    const form = Buffer.concat([
      Buffer.from(`--x\r\nContent-Disposition: form-data; name="purpose"\r\n\r\n${purpose}\r\n`),
      Buffer.from('--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'),
      jpeg.subarray(0, damageOffset),
      damage,
      jpeg.subarray(damageOffset + damage.length),
      Buffer.from('\r\n--x--\r\n'),
    ]);
    return {
      headers: { 'content-type': 'multipart/form-data; boundary=x' },
      rawBody: form.subarray(0, form.length - missingByteCount),
    };
  });
}
