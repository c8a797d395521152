import type { z } from 'zod';

import { ACCOUNT_ROUTES } from './accountRoutes';
import { MESSAGING_ROUTES } from './messagingRoutes';
import { OPERATOR_ROUTES } from './operatorRoutes';
import { ORDER_ROUTES } from './orderRoutes';
import { REQUEST_ROUTES } from './requestRoutes';
import { WORKER_ROUTES } from './workerRoutes';

/** The whole HTTP API. The server's router, the app's client and OpenAPI derive from it. */
export const ROUTES = {
  ...ACCOUNT_ROUTES,
  ...REQUEST_ROUTES,
  ...WORKER_ROUTES,
  ...ORDER_ROUTES,
  ...MESSAGING_ROUTES,
  ...OPERATOR_ROUTES,
};

/** Every response carries the server's clock in this header, as ISO 8601. */
export const SERVER_TIME_HEADER = 'x-server-time';
export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';

type Routes = typeof ROUTES;
export type RouteName = keyof Routes;

type PathParameterName<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | PathParameterName<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type RouteSchema<Name extends RouteName, Part extends string> =
  Routes[Name] extends Record<Part, infer Schema> ? Schema : z.ZodUndefined;

export type RouteParams<Name extends RouteName> = Record<
  PathParameterName<Routes[Name]['path']>,
  string
>;

/** What a caller sends. */
export type RouteInput<Name extends RouteName, Part extends 'query' | 'body'> = z.input<
  RouteSchema<Name, Part>
>;

/** What a handler receives after validation. */
export type ParsedRouteInput<Name extends RouteName, Part extends 'query' | 'body'> = z.output<
  RouteSchema<Name, Part>
>;

export type RouteResponse<Name extends RouteName> = Routes[Name] extends { response: infer Schema }
  ? z.output<Schema>
  : void;

export function buildRoutePath(name: RouteName, params: Record<string, string> = {}): string {
  return ROUTES[name].path.replace(/:(\w+)/g, (_match, parameterName: string) =>
    encodeURIComponent(params[parameterName] ?? ''),
  );
}
