import { z } from 'zod';

import { findDistrict } from '../districts/districts';
import type { LocalizedText } from '../language';
import { LIMITS, type Range } from '../limits';
import { VALIDATION_MESSAGES } from '../messages/validationMessages';
import { createOptionalTextField, createTextField } from './text';

export const idField = z.guid().toLowerCase();
export const timestampField = z.string().meta({ format: 'date-time' });

/** Accepts the strings that `schema` accepts, and reports any other string with `text`. */
function createCheckedString(schema: z.ZodType, text: LocalizedText): z.ZodString {
  return z.string().refine((value) => schema.safeParse(value).success, { params: { text } });
}

export const tradeIdField = createCheckedString(idField, VALIDATION_MESSAGES.trade).toLowerCase();
export const dateField = createCheckedString(z.iso.date(), VALIDATION_MESSAGES.date);

export const photoUrlField = createCheckedString(
  z.templateLiteral(['/uploads/', z.guid()]),
  VALIDATION_MESSAGES.photo,
);

export const photoUrlsField = z
  .array(photoUrlField)
  .max(LIMITS.photoCount)
  .nullish()
  .transform((photoUrls) => [...new Set(photoUrls)]);

export const reasonField = createTextField(LIMITS.reasonLength);
export const optionalReasonField = createOptionalTextField(LIMITS.reasonLength);

export const districtField = z
  .string()
  .refine((code) => findDistrict(code) !== undefined, {
    params: { text: VALIDATION_MESSAGES.district },
  })
  .meta({ description: 'Six-digit GB/T 2260 code' });

function createCoordinateField({ min, max }: Range): z.ZodNumber {
  return z
    .number()
    .refine((degrees) => degrees >= min && degrees <= max, {
      params: { text: VALIDATION_MESSAGES.coordinates },
    })
    .meta({ minimum: min, maximum: max });
}

/** China's bounding box, which also rejects a swapped pair and the (0, 0) of a failed fix. */
export const latitudeField = createCoordinateField({ min: 3, max: 54 });
export const longitudeField = createCoordinateField({ min: 73, max: 136 });
