import type { RouteHandlers } from '../http/routeHandlers';
import { blockUser, listBlocks, unblockUser } from './blocks';
import { createFlag, listFlagCases, resolveFlag } from './flags';

export const moderationRoutes = {
  createFlag: (context, { body }) => createFlag(context, body),
  listFlagCases: (context, { query }) => listFlagCases(context, query),
  resolveFlag: (context, { params, body }) => resolveFlag(context, params.id, body),
  listBlocks: (context, { query }) => listBlocks(context, query),
  blockUser: (context, { body }) => blockUser(context, body.userId),
  unblockUser: (context, { params }) => unblockUser(context, params.userId),
} satisfies Partial<RouteHandlers>;
