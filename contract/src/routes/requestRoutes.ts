import { catalogueSchema, priceGuideQuerySchema, priceGuideSchema } from '../schemas/catalogue';
import { flagInputSchema, flagSchema } from '../schemas/moderation';
import { createPageSchema, tabQuerySchema } from '../schemas/page';
import { requestDetailSchema, requestInputSchema, requestSchema } from '../schemas/requests';
import type { RouteTable } from './routeDefinition';

export const REQUEST_ROUTES = {
  getCatalogue: {
    method: 'GET',
    path: '/catalogue',
    summary: 'Get the trade groups and their trades',
    access: 'public',
    response: catalogueSchema,
  },
  getPriceGuide: {
    method: 'GET',
    path: '/price-guide',
    summary: "Get the usual price range for a trade in a district's city",
    access: 'user',
    query: priceGuideQuerySchema,
    response: priceGuideSchema,
  },
  publishRequest: {
    method: 'POST',
    path: '/requests',
    summary: 'Publish a request',
    access: 'customer',
    body: requestInputSchema,
    response: requestDetailSchema,
  },
  listRequests: {
    method: 'GET',
    path: '/requests',
    summary: "List the customer's requests, newest first",
    access: 'customer',
    query: tabQuerySchema,
    response: createPageSchema(requestSchema),
  },
  getRequest: {
    method: 'GET',
    path: '/requests/:id',
    summary: 'Get a request with its quotes',
    access: 'customer',
    response: requestDetailSchema,
  },
  editRequest: {
    method: 'PUT',
    path: '/requests/:id',
    summary: 'Edit a request that has had no quote',
    access: 'customer',
    body: requestInputSchema,
    response: requestDetailSchema,
  },
  cancelRequest: {
    method: 'POST',
    path: '/requests/:id/cancel',
    summary: 'Cancel an open request',
    access: 'customer',
    response: requestDetailSchema,
  },
  republishRequest: {
    method: 'POST',
    path: '/requests/:id/republish',
    summary: 'Publish a copy of a request that has ended',
    access: 'customer',
    response: requestDetailSchema,
  },
  createFlag: {
    method: 'POST',
    path: '/flags',
    summary: 'Flag a request, quote, review or reply',
    access: 'user',
    body: flagInputSchema,
    response: flagSchema,
  },
} as const satisfies RouteTable;
