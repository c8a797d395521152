import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

import type { Range } from '../limits';
import {
  describeTooLong,
  describeTooShort,
  VALIDATION_MESSAGES,
} from '../messages/validationMessages';
import { addIssue } from './issues';

/** Soft hyphen, zero-width and directional marks. U+200D is absent because it joins emoji. */
export const INVISIBLE_MARKS = /[\u00ad\u200b\u200c\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

/** NUL and unpaired surrogates, which PostgreSQL cannot store. */
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** Covers the longest emoji sequence, and bounds text made of stacked combining marks. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

function getVisibleText(text: string): string {
  return text.replace(INVISIBLE_MARKS, '').trim();
}

/** Counts characters as a reader does: grapheme clusters, after trimming. */
export function countCharacters(text: string): number {
  return countGraphemes(getVisibleText(text));
}

/** Free text is trimmed and otherwise kept as typed. */
export function createTextField({ min, max }: Range): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .superRefine((text, context) => {
      if (text.length > max * MAX_CODE_UNITS_PER_CHARACTER)
        return addIssue(context, describeTooLong(max));
      if (UNSTORABLE_CHARACTER.test(text))
        return addIssue(context, VALIDATION_MESSAGES.unsupportedCharacter);
      const characterCount = countCharacters(text);
      if (characterCount > max) return addIssue(context, describeTooLong(max));
      if (characterCount < min) {
        return addIssue(context, min === 1 ? VALIDATION_MESSAGES.required : describeTooShort(min));
      }
    })
    .meta({ description: `${min} to ${max} characters` });
}

/** Missing and blank text both become null. */
export function createOptionalTextField({
  max,
}: Range): z.ZodPipe<
  z.ZodOptional<z.ZodNullable<z.ZodType<string, string>>>,
  z.ZodTransform<string | null, string | null | undefined>
> {
  return createTextField({ min: 0, max })
    .nullish()
    .transform((text) => (text && getVisibleText(text) ? text : null));
}
