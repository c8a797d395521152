import { chatMessageSchema, chatThreadSchema, readPositionSchema } from '../schemas/chat';
import {
  badgesSchema,
  deviceSchema,
  notificationIdsSchema,
  notificationQuerySchema,
  notificationSchema,
  notificationSelectionSchema,
} from '../schemas/notifications';
import { createPageSchema, pageQuerySchema } from '../schemas/page';
import type { RouteTable } from './routeDefinition';

export const MESSAGING_ROUTES = {
  listThreads: {
    method: 'GET',
    path: '/threads',
    summary: 'List chats that have messages or an active order, most recently active first',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(chatThreadSchema),
  },
  listMessages: {
    method: 'GET',
    path: '/orders/:id/messages',
    summary: "List an order's messages, newest first",
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(chatMessageSchema),
  },
  markMessagesRead: {
    method: 'POST',
    path: '/orders/:id/messages/read',
    summary: 'Mark messages as read up to a sequence number',
    access: 'user',
    body: readPositionSchema,
  },
  listNotifications: {
    method: 'GET',
    path: '/notifications',
    summary: 'List the inbox, newest first',
    access: 'user',
    query: notificationQuerySchema,
    response: createPageSchema(notificationSchema),
  },
  markNotificationsRead: {
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark the selected notifications as read; all of them with an empty body',
    access: 'user',
    body: notificationSelectionSchema,
  },
  dismissNotifications: {
    method: 'POST',
    path: '/notifications/dismiss',
    summary: 'Remove notifications from the inbox',
    access: 'user',
    body: notificationIdsSchema,
  },
  getBadges: {
    method: 'GET',
    path: '/me/badges',
    summary: 'Count unread notifications and messages',
    access: 'user',
    response: badgesSchema,
  },
  registerDevice: {
    method: 'POST',
    path: '/devices',
    summary: "Register this session's push token",
    access: 'user',
    body: deviceSchema,
    response: deviceSchema,
  },
  unregisterDevice: {
    method: 'DELETE',
    path: '/devices',
    summary: "Remove this session's push token",
    access: 'user',
  },
} as const satisfies RouteTable;
