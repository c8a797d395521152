import type { RouteHandlers } from '../http/routeHandlers';
import { listMessages } from './messages';
import { listThreads, markMessagesRead } from './threads';

export const chatRoutes = {
  listThreads: (context, { query }) => listThreads(context, query),
  listMessages: (context, { params, query }) => listMessages(context, params.id, query),
  markMessagesRead: (context, { params, body }) =>
    markMessagesRead(context, params.id, body.sequence),
} satisfies Partial<RouteHandlers>;
