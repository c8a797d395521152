import type { RouteHandlers } from '../http/routeHandlers';
import { getCatalogue } from './catalogue';
import { createTrade, updateTrade } from './tradeEditing';

export const catalogueRoutes = {
  getCatalogue: (context) => getCatalogue(context),
  createTrade: (context, { body }) => createTrade(context, body),
  updateTrade: (context, { params, body }) => updateTrade(context, params.id, body),
} satisfies Partial<RouteHandlers>;
