import { sql } from 'kysely';

import { ApiError } from '../core/errors';
import type { RouteHandlers } from './routeHandlers';

export const systemRoutes = {
  checkHealth: async () => {},
  checkReadiness: async ({ db }) => {
    await sql`select 1`.execute(db).catch((cause: unknown) => {
      throw new ApiError('service_unavailable', undefined, { cause });
    });
  },
  getOpenApi: async (_context, { reply }) => reply.send(reply.server.swagger()),
  getAppConfig: async ({ ports }) => {
    const { hotline, companyName, icpFilingNumber } = ports.settings;
    return { hotline, companyName, icpFilingNumber };
  },
} satisfies Partial<RouteHandlers>;
