import { changeInputSchema, changeSchema } from '../schemas/changes';
import { reportInputSchema, reportSchema } from '../schemas/moderation';
import {
  doorCodeInputSchema,
  orderSchema,
  relayInputSchema,
  relayRouteSchema,
  statusInputSchema,
} from '../schemas/orders';
import { reviewInputSchema, reviewSchema } from '../schemas/reviews';
import type { RouteTable } from './routeDefinition';

export const ORDER_ROUTES = {
  chooseResponse: {
    method: 'POST',
    path: '/responses/:id/choose',
    summary: 'Choose a quote, which creates the order',
    access: 'customer',
    response: orderSchema,
  },
  getOrder: {
    method: 'GET',
    path: '/orders/:id',
    summary: 'Get an order, as a party or an operator',
    access: 'user',
    response: orderSchema,
  },
  changeOrderStatus: {
    method: 'POST',
    path: '/orders/:id/status',
    summary: 'Apply an order transition',
    access: 'user',
    body: statusInputSchema,
    response: orderSchema,
  },
  reviewOrder: {
    method: 'POST',
    path: '/orders/:id/review',
    summary: 'Review a completed order',
    access: 'customer',
    body: reviewInputSchema,
    response: reviewSchema,
  },
  proposeChange: {
    method: 'POST',
    path: '/orders/:id/changes',
    summary: 'Propose a new price or time',
    access: 'user',
    body: changeInputSchema,
    response: changeSchema,
  },
  acceptChange: {
    method: 'POST',
    path: '/changes/:id/accept',
    summary: "Accept the other party's proposal",
    access: 'user',
    response: changeSchema,
  },
  declineChange: {
    method: 'POST',
    path: '/changes/:id/decline',
    summary: "Decline the other party's proposal",
    access: 'user',
    response: changeSchema,
  },
  withdrawChange: {
    method: 'POST',
    path: '/changes/:id/withdraw',
    summary: "Withdraw one's own proposal",
    access: 'user',
    response: changeSchema,
  },
  checkDoorCode: {
    method: 'POST',
    path: '/orders/:id/door-code',
    summary: 'Try the door code; a wrong one lowers `doorCodeAttemptsLeft`',
    access: 'worker',
    body: doorCodeInputSchema,
    response: orderSchema,
  },
  reportOrder: {
    method: 'POST',
    path: '/orders/:id/reports',
    summary: 'Report a problem with an order',
    access: 'user',
    body: reportInputSchema,
    response: reportSchema,
  },
  routeRelayCall: {
    method: 'POST',
    path: '/relay/route',
    summary: 'Find where to connect a caller and extension',
    access: 'relay',
    body: relayInputSchema,
    response: relayRouteSchema,
  },
} as const satisfies RouteTable;
