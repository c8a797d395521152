import { createErrorMap, type ErrorCode, type Language } from '@jianglin/contract';
import type { z } from 'zod';

/** A refusal. With `fieldName`, its message also appears beside that field. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly fieldName?: string,
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}

export class ValidationError extends Error {
  constructor(readonly fields: Record<string, string>) {
    super(`Invalid fields: ${Object.keys(fields).join(', ')}`);
  }
}

/** For `executeTakeFirstOrThrow`. A record that the caller may not see is also "not found". */
export function createNotFoundError(): ApiError {
  return new ApiError('not_found');
}

export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  language: Language,
): Output {
  const result = schema.safeParse(input ?? {}, { error: createErrorMap(language) });
  if (result.success) return result.data;
  const fields: Record<string, string> = {};
  for (const issue of result.error.issues)
    fields[String(issue.path[0] ?? 'body')] ??= issue.message;
  throw new ValidationError(fields);
}
