import {
  buildRoutePath,
  IDEMPOTENCY_KEY_HEADER,
  ROUTES,
  SERVER_TIME_HEADER,
  type RouteInput,
  type RouteName,
  type RouteParams,
  type RouteResponse,
} from '@jianglin/contract';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { getLanguage } from '@/services/i18n';
import { syncServerClock } from '@/services/serverClock';
import { convertToApiError, type ApiError } from './apiError';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 60_000;

type ParamsPart<Name extends RouteName> = keyof RouteParams<Name> extends never
  ? { params?: undefined }
  : { params: RouteParams<Name> };

type BodyPart<Name extends RouteName> =
  undefined extends RouteInput<Name, 'body'>
    ? { body?: undefined }
    : { body: RouteInput<Name, 'body'> };

export type RouteRequest<Name extends RouteName> = ParamsPart<Name> &
  BodyPart<Name> & { query?: RouteInput<Name, 'query'> };

interface CallOptions {
  signal?: AbortSignal;
  idempotencyKey?: string;
}

export interface UploadOptions {
  signal?: AbortSignal;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface ApiClient {
  callRoute: <Name extends RouteName>(
    name: Name,
    request: RouteRequest<Name>,
    options?: CallOptions,
  ) => Promise<RouteResponse<Name>>;
  uploadForm: (form: FormData, options: UploadOptions) => Promise<RouteResponse<'uploadPhoto'>>;
  authorizationHeaders: Record<string, string>;
}

interface ApiClientOptions {
  apiUrl: string;
  token: string | null;
  onError: (error: ApiError) => void;
}

export function createApiClient({ apiUrl, token, onError }: ApiClientOptions): ApiClient {
  const authorizationHeaders: Record<string, string> = token
    ? { Authorization: `Bearer ${token}` }
    : {};
  const httpClient = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: authorizationHeaders,
    transitional: { clarifyTimeoutError: true },
  });

  async function sendRequest<Data>(config: AxiosRequestConfig): Promise<Data> {
    try {
      const response = await httpClient.request<Data>({
        ...config,
        headers: { ...config.headers, 'Accept-Language': getLanguage() },
      });
      const serverTime: unknown = response.headers[SERVER_TIME_HEADER];
      if (typeof serverTime === 'string') syncServerClock(serverTime);
      return response.data;
    } catch (error) {
      if (!isAxiosError(error) || config.signal?.aborted) throw error;
      const apiError = convertToApiError(error);
      onError(apiError);
      throw apiError;
    }
  }

  return {
    authorizationHeaders,
    callRoute: (name, { params, query, body }, { signal, idempotencyKey } = {}) =>
      sendRequest({
        method: ROUTES[name].method,
        url: buildRoutePath(name, params),
        params: query,
        data: body,
        headers: {
          [IDEMPOTENCY_KEY_HEADER]: idempotencyKey,
          // `false` stops axios from labelling an empty POST as a URL-encoded form.
          'Content-Type': body === undefined ? false : 'application/json',
        },
        signal,
      }),
    uploadForm: (form, { signal, onProgress }) =>
      sendRequest({
        method: ROUTES.uploadPhoto.method,
        url: ROUTES.uploadPhoto.path,
        data: form,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeout: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
        signal,
      }),
  };
}
