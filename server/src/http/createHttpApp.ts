import { randomUUID } from 'node:crypto';

import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { LIMITS, SERVER_TIME_HEADER } from '@jianglin/contract';
import createFastify, {
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
} from 'fastify';
import helmet from 'helmet';

import { createNotFoundError } from '../core/errors';
import type { ServerPorts } from '../core/ports';
import { handleClientError } from './clientError';
import { createErrorResponse } from './errorResponse';
import { negotiateLanguage } from './language';

/** Long enough for a full-size photo on a weak signal. */
const REQUEST_TIMEOUT_MS = 120_000;

function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const language = negotiateLanguage(request.headers['accept-language']);
  const { status, body } = createErrorResponse(error, language, request.log);
  reply.code(status).send(body);
}

/** Leaves out an error's other properties: PostgreSQL's `detail` quotes the row's values. */
function serializeError(error: Error): {
  type: string;
  message: string;
  stack: string;
  cause?: object;
} {
  return {
    type: error.name,
    message: error.message,
    stack: error.stack ?? '',
    cause: error.cause instanceof Error ? serializeError(error.cause) : undefined,
  };
}

/** Many HTTP clients send a JSON content type on a POST that has no body. */
function allowEmptyJsonBody(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done)),
  );
}

export async function createHttpApp({ settings, clock }: ServerPorts): Promise<FastifyInstance> {
  const app = createFastify({
    bodyLimit: LIMITS.jsonBodyBytes,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: settings.trustedProxies,
    genReqId: () => randomUUID(),
    frameworkErrors: sendError,
    clientErrorHandler: handleClientError,
    logger: {
      level: settings.logLevel,
      serializers: {
        // The route pattern stands in for the URL, which a caller can fill with private data.
        req: (request) => ({ method: request.method, url: request.routeOptions.url }),
        err: serializeError,
      },
    },
  });

  // @fastify/helmet would build this middleware again for each request.
  const setSecurityHeaders = helmet();
  app.addHook('onRequest', (request, reply, done) =>
    setSecurityHeaders(request.raw, reply.raw, () => done()),
  );
  await app.register(multipart, {
    limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 4, fieldSize: 100 },
  });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Jianglin API', version: '1' },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
  });

  allowEmptyJsonBody(app);
  // registerRoutes validates with the contract's schemas, in the caller's language.
  app.setValidatorCompiler(() => () => true);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(createNotFoundError(), request, reply));
  app.addHook('onRequest', (request, reply, done) => {
    reply.headers({
      [SERVER_TIME_HEADER]: clock.getNow().toISOString(),
      'x-request-id': request.id,
      'cache-control': 'no-store',
    });
    done();
  });
  return app;
}
