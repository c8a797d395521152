import { idField, type RouteDefinition, type RouteName, ROUTES } from '@jianglin/contract';
import type { FastifyInstance, FastifyReply, FastifyRequest, RouteOptions } from 'fastify';
import { z } from 'zod';

import { authenticateUser } from '../auth/authenticate';
import type { Context, RequestContext, UserContext } from '../core/context';
import { ApiError, createNotFoundError, parseInput } from '../core/errors';
import { isSameSecret } from '../core/secrets';
import { runIdempotentWrite } from './idempotency';
import { negotiateLanguage } from './language';
import type { RouteHandlers } from './routeHandlers';
import { createRouteSchema } from './routeSchema';

interface UntypedInput {
  params: Record<string, string>;
  query: unknown;
  body: unknown;
  request: FastifyRequest;
  reply: FastifyReply;
}
type UntypedHandler = (context: RequestContext, input: UntypedInput) => Promise<unknown>;

const paramsSchema = z.record(z.string(), idField);

function parseRequest(
  route: RouteDefinition,
  { language }: RequestContext,
  reply: FastifyReply,
): UntypedInput {
  const { request } = reply;
  const params = paramsSchema.safeParse(Object.assign({}, request.params));
  if (!params.success) throw createNotFoundError();
  return {
    params: params.data,
    query: route.query && parseInput(route.query, request.query, language),
    body: route.body && parseInput(route.body, request.body, language),
    request,
    reply,
  };
}

/** Checks access, then validates, then runs the handler; a write runs in one transaction. */
async function runHandler(
  route: RouteDefinition,
  handler: UntypedHandler,
  context: RequestContext,
  reply: FastifyReply,
): Promise<unknown> {
  const token = /^Bearer +(\S+)$/i.exec(reply.request.headers.authorization ?? '')?.[1] ?? '';
  if (route.access === 'relay' && !isSameSecret(token, context.ports.settings.relaySecret)) {
    throw new ApiError('unauthenticated');
  }
  if (route.access === 'public' || route.access === 'relay') {
    return handler(context, parseRequest(route, context, reply));
  }

  const userContext = await authenticateUser(context, token);
  if (route.access !== 'user' && !userContext.roles.includes(route.access))
    throw new ApiError('forbidden');
  const input = parseRequest(route, context, reply);
  // An upload opens its transaction itself, after the slow transfer has ended.
  if (route.method === 'GET' || route === ROUTES.uploadPhoto) return handler(userContext, input);
  return runIdempotentWrite(userContext, input, (writeContext) => handler(writeContext, input));
}

export function createRouteOptions(
  name: string,
  route: RouteDefinition,
  routeHandler: (context: UserContext, input: never) => Promise<unknown>,
  createContext: () => Context,
): RouteOptions {
  // RouteHandlers ties each handler to its route's types; one function cannot express that pairing.
  const handler = routeHandler as UntypedHandler;
  return {
    method: route.method,
    url: route.path,
    schema: createRouteSchema(name, route),
    handler: async (request, reply) => {
      const language = negotiateLanguage(request.headers['accept-language']);
      const result = await runHandler(route, handler, { ...createContext(), language }, reply);
      return reply.sent ? reply : reply.code(result === undefined ? 204 : 200).send(result);
    },
  };
}

export function registerRoutes(
  app: FastifyInstance,
  handlers: RouteHandlers,
  createContext: () => Context,
): void {
  for (const [name, route] of Object.entries(ROUTES)) {
    // Object.entries types its keys as string.
    app.route(createRouteOptions(name, route, handlers[name as RouteName], createContext));
  }
}
