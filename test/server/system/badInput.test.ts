import { buildRoutePath, ERRORS, type RouteName, ROUTES } from '@jianglin/contract';
import * as fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

import { startTestServer } from '@/test/support/testServer';

import { type BadRequest, generateBadRequest, generateBadUpload } from './support/badRequests';
import { buildRouteCases } from './support/routeCases';
import { createRouteFixture } from './support/routeFixture';

const ROUTE_NAMES = Object.keys(ROUTES) as RouteName[];
const INPUT_COUNT = Number(process.env.BAD_INPUT_COUNT ?? 1000);
const PARAMETERS = {
  seed: Number(process.env.TEST_SEED ?? 1),
  numRuns: Math.ceil(INPUT_COUNT / ROUTE_NAMES.length),
};

const server = await startTestServer();
afterAll(server.stop);
const fixture = await createRouteFixture(server);

function sendBadRequest(routeName: RouteName, token: string | undefined, request: BadRequest) {
  // A URL cannot carry an unpaired surrogate.
  const params = Object.entries(request.params ?? {}).map(([name, value]) => [
    name,
    value.toWellFormed(),
  ]);
  const url = new URL(buildRoutePath(routeName, Object.fromEntries(params)), server.url);
  for (const [name, value] of Object.entries(request.query ?? {})) {
    url.searchParams.set(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  return fetch(url, {
    method: ROUTES[routeName].method,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      'idempotency-key': 'key',
      ...request.headers,
    },
    body: request.rawBody ?? JSON.stringify(request.body),
  });
}

test.for(ROUTE_NAMES)(
  '%s accepts bad input or refuses it with a 4xx error body',
  { timeout: INPUT_COUNT * 200 },
  async (routeName) => {
    const route = ROUTES[routeName];
    const routeCase = buildRouteCases(fixture, 'worker')[routeName]!;
    const { token } = fixture.actors[routeCase.allowed[0]];
    const badRequests =
      routeName === 'uploadPhoto'
        ? generateBadUpload(fixture.jpeg)
        : generateBadRequest(route, routeCase, fixture.knownTexts);

    const property = fc.asyncProperty(badRequests, async (request) => {
      const response = await sendBadRequest(routeName, token, request);
      const text = await response.text();
      if (response.ok) {
        if (route.method !== 'GET') await fixture.restoreDatabase();
        return;
      }
      expect(response.status).toBeLessThan(500);
      expect(JSON.parse(text)).toEqual({
        code: expect.toBeOneOf(Object.keys(ERRORS)),
        message: expect.any(String),
        fields: expect.any(Object),
      });
    });
    await fc.assert(property, PARAMETERS);
  },
);
