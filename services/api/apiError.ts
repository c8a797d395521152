import { ERRORS, type ErrorBody, type ErrorCode } from '@jianglin/contract';
import { AxiosError } from 'axios';
import { getLanguage, i18n } from '@/services/i18n';

type ApiErrorCode = ErrorCode | 'timeout' | 'unreachable';

/** `message` and `fields` are in the user's language. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly fields: ErrorBody['fields'];
  /** Null when no response came from the API. */
  readonly status: number | null;

  constructor(
    code: ApiErrorCode,
    message: string,
    status: number | null = null,
    fields: ErrorBody['fields'] = {},
  ) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
  }
}

export function convertToApiError({ code, response }: AxiosError<ErrorBody | null>): ApiError {
  if (response?.data?.code) {
    const { data: body, status } = response;
    return new ApiError(body.code, body.message, status, body.fields);
  }
  // A response without an error body comes from a proxy or a captive portal.
  if (response) {
    return new ApiError('service_unavailable', ERRORS.service_unavailable[getLanguage()]);
  }
  return code === AxiosError.ETIMEDOUT
    ? new ApiError('timeout', i18n.t('common.errors.timeout'))
    : new ApiError('unreachable', i18n.t('common.errors.unreachable'));
}

/** A 4xx answer is final: the request had no effect, and repeating it would not help. */
export function isClientError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status !== null && error.status < 500;
}

export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('common.errors.unexpected');
  return Object.values(error.fields)[0] ?? error.message;
}
