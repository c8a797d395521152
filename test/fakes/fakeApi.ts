import { ERRORS, ROUTES } from '@jianglin/contract';
import type {
  ErrorCode,
  ParsedRouteInput,
  RouteDefinition,
  RouteName,
  RouteParams,
  RouteResponse,
} from '@jianglin/contract';
import axios, { AxiosError, type InternalAxiosRequestConfig } from 'axios';

interface RouteCall<Name extends RouteName> {
  params: RouteParams<Name>;
  query: ParsedRouteInput<Name, 'query'>;
  body: ParsedRouteInput<Name, 'body'>;
  headers: Record<string, unknown>;
}

class Failure {
  constructor(
    readonly code: ErrorCode | 'timeout' | 'unreachable',
    readonly fields: Record<string, string>,
  ) {}
}

/** Builds an answer that makes the call fail. */
export function buildFailure(code: Failure['code'], fields: Failure['fields'] = {}) {
  return new Failure(code, fields);
}

type Answer<Name extends RouteName> = RouteResponse<Name> | Failure;

export type RouteAnswers = {
  [Name in RouteName]?:
    Answer<Name> | ((call: RouteCall<Name>) => Answer<Name> | Promise<Answer<Name>>);
};

function matchRoute({ method, url = '' }: InternalAxiosRequestConfig) {
  for (const [name, route] of Object.entries<RouteDefinition>(ROUTES)) {
    const match = new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`).exec(url);
    if (match && route.method === method?.toUpperCase()) {
      return { name: name as RouteName, route, params: { ...match.groups } };
    }
  }
  throw new Error(`No route matches ${method} ${url}`);
}

/** An empty page for a list, no content for a 204 route, and 404 for anything else. */
function getDefaultAnswer({ response }: RouteDefinition) {
  if (!response) return undefined;
  return response.safeParse({ items: [], nextCursor: null }).data ?? buildFailure('not_found');
}

function convertToAxiosError({ code, fields }: Failure, config: InternalAxiosRequestConfig) {
  if (code === 'timeout') return new AxiosError(code, AxiosError.ETIMEDOUT, config);
  if (code === 'unreachable') return new AxiosError(code, AxiosError.ERR_NETWORK, config);
  const { status, en: message } = ERRORS[code];
  const response = { status, statusText: '', headers: {}, config, data: { code, message, fields } };
  return new AxiosError(message, AxiosError.ERR_BAD_REQUEST, config, null, response);
}

/** Answers by route name every request of the axios clients that are created afterwards. */
export function installFakeApi(initialAnswers: RouteAnswers = {}) {
  const answers = { ...initialAnswers };
  const calls: { name: RouteName }[] = [];
  let isReachable = true;

  axios.defaults.adapter = async (config) => {
    const { name, route, params } = matchRoute(config);
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const call = { name, params, query: config.params, body, headers: config.headers.toJSON() };
    calls.push(call);
    if (!isReachable) throw convertToAxiosError(buildFailure('unreachable'), config);

    const answer: unknown = answers[name] ?? getDefaultAnswer(route);
    const data = typeof answer === 'function' ? await answer(call) : answer;
    if (data instanceof Failure) throw convertToAxiosError(data, config);
    return { status: data === undefined ? 204 : 200, statusText: '', headers: {}, config, data };
  };

  return {
    calls,
    getCalls: <Name extends RouteName>(name: Name) =>
      calls.filter((call) => call.name === name) as unknown as RouteCall<Name>[],
    setAnswers(nextAnswers: RouteAnswers) {
      Object.assign(answers, nextAnswers);
    },
    setReachable(nextIsReachable: boolean) {
      isReachable = nextIsReachable;
    },
  };
}
