import type { RouteHandlers } from '../http/routeHandlers';
import { registerDevice, unregisterDevice } from './devices';
import { dismissNotifications, getBadges, listNotifications, markNotificationsRead } from './inbox';

export const notificationRoutes = {
  listNotifications: (context, { query }) => listNotifications(context, query),
  markNotificationsRead: (context, { body }) => markNotificationsRead(context, body),
  dismissNotifications: (context, { body }) => dismissNotifications(context, body.ids),
  getBadges: (context) => getBadges(context),
  registerDevice: (context, { body }) => registerDevice(context, body),
  unregisterDevice: (context) => unregisterDevice(context),
} satisfies Partial<RouteHandlers>;
