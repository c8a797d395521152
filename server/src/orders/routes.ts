import type { RouteHandlers } from '../http/routeHandlers';
import { closeChange, proposeChange } from './changes';
import { chooseResponse } from './choosing';
import { checkDoorCode } from './doorCode';
import { getOrder } from './orderView';
import { getPriceGuide } from './priceGuide';
import { routeRelayCall } from './relay';
import { reportOrder, resolveReport } from './reports';
import { replyToReview, reviewOrder } from './reviews';
import { listWorkerReviews } from './reviewViews';
import { changeOrderStatus } from './transitions';

export const orderRoutes = {
  chooseResponse: async (context, { params }) =>
    getOrder(context, await chooseResponse(context, params.id)),
  getOrder: (context, { params }) => getOrder(context, params.id),
  changeOrderStatus: async (context, { params, body }) => {
    await changeOrderStatus(context, params.id, body);
    return getOrder(context, params.id);
  },
  checkDoorCode: async (context, { params, body }) => {
    await checkDoorCode(context, params.id, body.code);
    return getOrder(context, params.id);
  },
  proposeChange: (context, { params, body }) => proposeChange(context, params.id, body),
  acceptChange: (context, { params }) => closeChange(context, params.id, 'accepted'),
  declineChange: (context, { params }) => closeChange(context, params.id, 'declined'),
  withdrawChange: (context, { params }) => closeChange(context, params.id, 'withdrawn'),
  reviewOrder: (context, { params, body }) => reviewOrder(context, params.id, body),
  replyToReview: (context, { params, body }) => replyToReview(context, params.id, body.reply),
  listWorkerReviews: (context, { params, query }) =>
    listWorkerReviews(context, params.userId, query),
  reportOrder: (context, { params, body }) => reportOrder(context, params.id, body),
  resolveReport: (context, { params, body }) => resolveReport(context, params.id, body.resolution),
  routeRelayCall: (context, { body }) => routeRelayCall(context, body),
  getPriceGuide: (context, { query }) => getPriceGuide(context, query),
} satisfies Partial<RouteHandlers>;
