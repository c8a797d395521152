import {
  buildRoutePath,
  type ErrorBody,
  type RouteInput,
  type RouteName,
  type RouteParams,
  type RouteResponse,
  ROUTES,
  type UploadPurpose,
} from '@jianglin/contract';

export interface CallOptions<Name extends RouteName> {
  params?: RouteParams<Name>;
  query?: RouteInput<Name, 'query'>;
  body?: RouteInput<Name, 'body'> | FormData;
  headers?: Record<string, string>;
}

class ApiCallError extends Error {
  readonly code: ErrorBody['code'];
  readonly fields: ErrorBody['fields'];

  constructor(
    routeName: RouteName,
    readonly status: number,
    readonly body: ErrorBody,
  ) {
    super(`${routeName} answered with status ${status}: ${JSON.stringify(body)}`);
    this.code = body.code;
    this.fields = body.fields;
  }
}

export function createPhotoForm(purpose: UploadPurpose, content: Buffer): FormData {
  const form = new FormData();
  form.set('purpose', purpose);
  form.set('file', new Blob([new Uint8Array(content)]), 'photo');
  return form;
}

/** Calls the HTTP API from Node, for the seed, the tests and the benchmark. */
export class ApiClient {
  constructor(
    readonly baseUrl: string,
    readonly token?: string,
  ) {}

  sendRequest<Name extends RouteName>(
    name: Name,
    { params, query, body, headers }: CallOptions<Name> = {},
  ): Promise<Response> {
    const url = new URL(buildRoutePath(name, params), this.baseUrl);
    for (const [key, value] of Object.entries(query ?? {})) {
      if (value !== undefined) url.searchParams.set(key, String(value));
    }
    const isForm = body instanceof FormData;
    return fetch(url, {
      method: ROUTES[name].method,
      headers: {
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(body !== undefined && !isForm && { 'content-type': 'application/json' }),
        ...headers,
      },
      body: isForm ? body : JSON.stringify(body),
    });
  }

  /** Resolves to the answer's body, or rejects with an ApiCallError. */
  async callRoute<Name extends RouteName>(
    name: Name,
    options?: CallOptions<Name>,
  ): Promise<RouteResponse<Name>> {
    const response = await this.sendRequest(name, options);
    const text = await response.text();
    const body = text === '' ? undefined : JSON.parse(text);
    if (!response.ok) throw new ApiCallError(name, response.status, body);
    return body;
  }

  async uploadPhoto(purpose: UploadPurpose, content: Buffer): Promise<string> {
    const body = createPhotoForm(purpose, content);
    const { url } = await this.callRoute('uploadPhoto', { body });
    return url;
  }
}
