import { z } from 'zod';

import type { Language, LocalizedText } from '../language';
import {
  describeAllowedValues,
  describeTooLong,
  describeTooMany,
  VALIDATION_MESSAGES,
} from '../messages/validationMessages';

/** Records an issue that carries its text in every language; the error map selects one. */
export function addIssue(context: z.RefinementCtx, text: LocalizedText, fieldName?: string): never {
  context.addIssue({ code: 'custom', params: { text }, path: fieldName ? [fieldName] : [] });
  return z.NEVER;
}

function describeIssue(issue: z.core.$ZodRawIssue): LocalizedText {
  if (issue.code === 'custom' && issue.params) return issue.params.text;
  if (issue.input === undefined || issue.input === null || issue.input === '') {
    return VALIDATION_MESSAGES.required;
  }
  if (issue.code === 'invalid_value') return describeAllowedValues(issue.values);
  if (issue.code === 'too_big' && issue.origin === 'array')
    return describeTooMany(Number(issue.maximum));
  if (issue.code === 'too_big' && issue.origin === 'string')
    return describeTooLong(Number(issue.maximum));
  return VALIDATION_MESSAGES.invalid;
}

/** Returns the `error` option for parsing a contract schema, in a form or on the server. */
export function createErrorMap(language: Language): z.core.$ZodErrorMap {
  return (issue) => describeIssue(issue)[language];
}
