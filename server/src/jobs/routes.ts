import { sendSerializedJson } from '../http/jsonReply';
import type { RouteHandlers } from '../http/routeHandlers';
import { getFeedSummary, serializeFeed } from './feed';
import { getJob, listJobs } from './jobViews';
import { submitResponse, withdrawResponse } from './responses';

export const jobRoutes = {
  listFeed: async (context, { query, reply }) =>
    sendSerializedJson(reply, await serializeFeed(context, query)),
  getFeedSummary: (context) => getFeedSummary(context),
  listJobs: (context, { query }) => listJobs(context, query),
  getJob: (context, { params }) => getJob(context, params.id),
  submitResponse: (context, { params, body }) => submitResponse(context, params.id, body),
  withdrawResponse: (context, { params }) => withdrawResponse(context, params.id),
} satisfies Partial<RouteHandlers>;
