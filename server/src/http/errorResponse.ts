import { type ErrorBody, type ErrorCode, ERRORS, type Language } from '@jianglin/contract';
import type { FastifyBaseLogger } from 'fastify';

import { ApiError, ValidationError } from '../core/errors';

function getErrorCode(error: unknown): ErrorCode {
  if (error instanceof ApiError) return error.code;
  if (error instanceof ValidationError) return 'invalid_input';
  // Fastify marks a request that it cannot read with a 4xx `statusCode`.
  const statusCode =
    error instanceof Error && 'statusCode' in error ? Number(error.statusCode) : 500;
  if (statusCode === 413) return 'body_too_large';
  return statusCode < 500 ? 'malformed_request' : 'internal_error';
}

/** The one translation from a thrown value to an answer, for HTTP and sockets. Logs each 5xx. */
export function createErrorResponse(
  error: unknown,
  language: Language,
  log: FastifyBaseLogger,
): { status: number; body: ErrorBody } {
  const code = getErrorCode(error);
  const { status, [language]: message } = ERRORS[code];
  if (status >= 500) log.error({ err: error }, 'Operation failed');

  const fields = error instanceof ValidationError ? error.fields : {};
  if (error instanceof ApiError && error.fieldName) fields[error.fieldName] = message;
  return { status, body: { code, message, fields } };
}
