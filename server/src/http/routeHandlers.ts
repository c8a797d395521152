import type {
  ParsedRouteInput,
  RouteName,
  RouteParams,
  RouteResponse,
  ROUTES,
} from '@jianglin/contract';
import type { FastifyReply, FastifyRequest } from 'fastify';

import type { RequestContext, Serializable, UserContext } from '../core/context';

interface HandlerInput<Name extends RouteName> {
  params: RouteParams<Name>;
  query: ParsedRouteInput<Name, 'query'>;
  body: ParsedRouteInput<Name, 'body'>;
  request: FastifyRequest;
  reply: FastifyReply;
}

type HandlerContext<Name extends RouteName> = (typeof ROUTES)[Name]['access'] extends
  'public' | 'relay'
  ? RequestContext
  : UserContext;

/** A handler returns its answer, nothing for a 204, or the reply that it has sent itself. */
type HandlerResult<Name extends RouteName> =
  (RouteResponse<Name> extends void ? void : Serializable<RouteResponse<Name>>) | FastifyReply;

export type RouteHandlers = {
  [Name in RouteName]: (
    context: HandlerContext<Name>,
    input: HandlerInput<Name>,
  ) => Promise<HandlerResult<Name>>;
};
