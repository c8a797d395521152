import { z } from 'zod';

import type { LocalizedText } from '../language';
import { LIMITS, type Range } from '../limits';
import {
  describeAmountRange,
  describeDigitCount,
  describeIntegerRange,
  VALIDATION_MESSAGES,
} from '../messages/validationMessages';
import { addIssue } from './issues';
import { INVISIBLE_MARKS } from './text';

/** The assigned ranges. A test compares them with libphonenumber-js, which is too large to ship. */
const MOBILE_NUMBER =
  /^(?:\+86|0086|86)?(1(?:610\d|740[0-5])\d{6}|1(?:[38]\d|4[57]|[59][0-35-9]|6[25-7]|7[0-35-8])\d{8})$/;
const DIGIT_SEPARATORS = /[\s\u200d\u2010-\u2015\u2212().-]/g;
const CURRENCY_AFFIXES = /^(¥|rmb|cny)|(元整?|块钱?|yuan|rmb|cny|¥)$/gi;
const DECIMAL_NUMBER = /^-?(\d+|\d{1,3}([, ]\d{3})+)([.。]\d*)?$/;
/** At most two zeros, because "1.000" may mean one thousand. */
const ZERO_FRACTION = /[.。]0{0,2}$/;

/** Folds full-width forms to ASCII and removes the invisible marks that a paste brings. */
function normalizeNumericText(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE_MARKS, '').trim();
}

export function removeDigitSeparators(text: string): string {
  return normalizeNumericText(text).replace(DIGIT_SEPARATORS, '');
}

/** Returns the E.164 form of a mainland China mobile number, or undefined for any other text. */
export function parseMobileNumber(text: string): string | undefined {
  const nationalNumber = MOBILE_NUMBER.exec(removeDigitSeparators(text))?.[1];
  return nationalNumber && `+86${nationalNumber}`;
}

export const phoneField = z
  .string()
  .transform(
    (text, context) =>
      parseMobileNumber(text) ?? addIssue(context, VALIDATION_MESSAGES.mobileNumber),
  );

export function createDigitCodeField(digitCount: number): z.ZodType<string, string> {
  return z
    .string()
    .transform(removeDigitSeparators)
    .refine((code) => code.length === digitCount && /^\d+$/.test(code), {
      params: { text: describeDigitCount(digitCount) },
    });
}

export function createIntegerField(
  range: Range,
  text: LocalizedText = describeIntegerRange(range),
): z.ZodNumber {
  return z
    .number()
    .refine((value) => Number.isInteger(value) && value >= range.min && value <= range.max, {
      params: { text },
    })
    .meta({ minimum: range.min, maximum: range.max });
}

function parseAmount(value: number | string, range: Range, context: z.RefinementCtx): number {
  const text = normalizeNumericText(String(value)).replace(CURRENCY_AFFIXES, '').trim();
  if (!DECIMAL_NUMBER.test(text)) return addIssue(context, VALIDATION_MESSAGES.amountDigits);
  const integerText = text.replace(ZERO_FRACTION, '').replace(/[, ]/g, '');
  if (!/^-?\d+$/.test(integerText)) return addIssue(context, VALIDATION_MESSAGES.amountWhole);
  const amount = Number(integerText);
  if (amount < range.min || amount > range.max)
    return addIssue(context, describeAmountRange(range));
  return amount;
}

function parseOptionalAmount(
  value: number | string | null | undefined,
  range: Range,
  context: z.RefinementCtx,
): number | null {
  const text = normalizeNumericText(String(value ?? ''));
  return text === '' ? null : parseAmount(text, range, context);
}

const typedAmount = z.union([z.number(), z.string()]).meta({ description: 'Whole yuan' });

export const amountField = typedAmount.transform((value, context) =>
  parseAmount(value, LIMITS.amountCny, context),
);

export const optionalAmountField = typedAmount
  .nullish()
  .transform((value, context) => parseOptionalAmount(value, LIMITS.amountCny, context));

/** One line of a quote's breakdown, which may be zero. */
export const breakdownAmountField = typedAmount
  .nullish()
  .transform((value, context) =>
    parseOptionalAmount(value, { ...LIMITS.amountCny, min: 0 }, context),
  );
