import type { RouteHandlers } from '../http/routeHandlers';
import { getFeedSummary, listFeed } from './feed';
import { getJob, listJobs } from './jobViews';
import { submitResponse, withdrawResponse } from './responses';

export const jobRoutes = {
  listFeed: (context, { query }) => listFeed(context, query),
  getFeedSummary: (context) => getFeedSummary(context),
  listJobs: (context, { query }) => listJobs(context, query),
  getJob: (context, { params }) => getJob(context, params.id),
  submitResponse: (context, { params, body }) => submitResponse(context, params.id, body),
  withdrawResponse: (context, { params }) => withdrawResponse(context, params.id),
} satisfies Partial<RouteHandlers>;
