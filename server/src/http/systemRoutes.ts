import { sql } from 'kysely';

import { ApiError } from '../core/errors';
import { sendSerializedJson } from './jsonReply';
import type { RouteHandlers } from './routeHandlers';

let openApiJson: Buffer | undefined;

export const systemRoutes = {
  checkHealth: async () => {},
  checkReadiness: async ({ db }) => {
    await sql`select 1`.execute(db).catch((cause: unknown) => {
      throw new ApiError('service_unavailable', undefined, { cause });
    });
  },
  getOpenApi: async (_context, { reply }) => {
    openApiJson ??= Buffer.from(JSON.stringify(reply.server.swagger()));
    return sendSerializedJson(reply, openApiJson);
  },
  getAppConfig: async ({ ports }) => {
    const { hotline, companyName, icpFilingNumber } = ports.settings;
    return { hotline, companyName, icpFilingNumber };
  },
} satisfies Partial<RouteHandlers>;
