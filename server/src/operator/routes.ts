import type { RouteHandlers } from '../http/routeHandlers';
import { withdrawResponsesUnlessVerified } from '../jobs/responses';
import { decideVerification } from '../workers/verification';
import { listDisputes, listReportCases, lookUpOrders } from './orderCases';
import { getQueueCounts } from './queueCounts';

export const operatorRoutes = {
  getQueueCounts: (context) => getQueueCounts(context),
  decideVerification: async (context, { params, body }) => {
    const worker = await decideVerification(context, params.userId, body);
    await withdrawResponsesUnlessVerified(context, worker);
    return worker;
  },
  listDisputes: (context, { query }) => listDisputes(context, query),
  listReportCases: (context, { query }) => listReportCases(context, query),
  lookUpOrders: (context, { body }) => lookUpOrders(context, body.query),
} satisfies Partial<RouteHandlers>;
