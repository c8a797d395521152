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

/** A route with no response schema answers 204, or sends its own reply. */
type HandlerResult<Name extends RouteName> =
  RouteResponse<Name> extends void ? FastifyReply | void : Serializable<RouteResponse<Name>>;

export type RouteHandlers = {
  [Name in RouteName]: (
    context: HandlerContext<Name>,
    input: HandlerInput<Name>,
  ) => Promise<HandlerResult<Name>>;
};
