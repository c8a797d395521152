import type { RouteDefinition } from '@jianglin/contract';
import type { FastifySchema } from 'fastify';
import { z } from 'zod';

const errorSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()),
});

export function convertToJsonSchema(schema: z.ZodType, io: 'input' | 'output'): object {
  return z.toJSONSchema(schema, { io, target: 'openapi-3.0' });
}

/**
 * Returns the route's JSON Schema, for OpenAPI and for Fastify's serialiser. The serialiser
 * writes only declared fields, which keeps each audience's answer free of private columns.
 */
export function createRouteSchema(name: string, route: RouteDefinition): FastifySchema {
  return {
    operationId: name,
    summary: route.summary,
    tags: [route.access],
    security: route.access === 'public' ? [] : [{ bearer: [] }],
    ...(route.query && { querystring: convertToJsonSchema(route.query, 'input') }),
    ...(route.body && { body: convertToJsonSchema(route.body, 'input') }),
    response: {
      ...(route.response ? { 200: convertToJsonSchema(route.response, 'output') } : { '2xx': {} }),
      '4xx': convertToJsonSchema(errorSchema, 'output'),
    },
  };
}
