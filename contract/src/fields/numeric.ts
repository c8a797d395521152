import { type MetadataJson, parsePhoneNumberFromString } from 'libphonenumber-js/core';
import { z } from 'zod';

import type { LocalizedText } from '../language';
import { LIMITS, type Range } from '../limits';
import {
  describeAmountRange,
  describeDigitCount,
  describeIntegerRange,
  VALIDATION_MESSAGES,
} from '../messages/validationMessages';
import chinaMobileMetadata from './chinaMobileMetadata.json';
import { addIssue } from './issues';
import { INVISIBLE_MARKS } from './text';

/**
 * China's part of the library's metadata, written by `npm run phone-metadata`, which keeps every
 * other country out of the app's bundle. The cast is needed because JSON widens 'CN' to string.
 */
const PHONE_METADATA = chinaMobileMetadata as MetadataJson;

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
  const digits = removeDigitSeparators(text);
  if (!/^(\+86|0086|86)?\d{11}$/.test(digits)) return undefined;
  const phoneNumber = parsePhoneNumberFromString(digits, 'CN', PHONE_METADATA);
  return phoneNumber?.country === 'CN' && phoneNumber.isValid() ? phoneNumber.number : undefined;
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
