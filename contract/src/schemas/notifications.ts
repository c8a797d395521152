import { z } from 'zod';

import { idField, timestampField } from '../fields/common';
import { createIntegerField } from '../fields/numeric';
import { VALIDATION_MESSAGES } from '../messages/validationMessages';
import { NOTIFICATION_TYPES, type NotificationType } from '../notificationTypes';
import { pageQuerySchema } from './page';

const hourField = createIntegerField({ min: 0, max: 23 });

export const notificationSettingsSchema = z.object({
  newJobs: z.boolean(),
  quotes: z.boolean(),
  orders: z.boolean(),
  chat: z.boolean(),
  /** China time. Silences new jobs only, so an order in hand is never missed. */
  quietHours: z
    .object({ startHour: hourField, endHour: hourField })
    .refine(({ startHour, endHour }) => startHour !== endHour, {
      params: { text: VALIDATION_MESSAGES.quietHours },
    })
    .nullable(),
});
export type NotificationSettings = z.output<typeof notificationSettingsSchema>;

// Object.keys is typed as string[].
const typeField = z.enum(Object.keys(NOTIFICATION_TYPES) as NotificationType[]);

export const notificationSchema = z.object({
  id: idField,
  type: typeField,
  requestId: idField.nullable(),
  orderId: idField.nullable(),
  tradeId: idField.nullable(),
  /** The user's settings, quiet hours or a burst kept this one from alerting. */
  isSilent: z.boolean(),
  readAt: timestampField.nullable(),
  createdAt: timestampField,
});
export type InboxNotification = z.output<typeof notificationSchema>;

/** `unread`, or a notification category. */
const filterField = z.enum(['unread', 'newJobs', 'quotes', 'orders', 'chat', 'account']);
export type NotificationFilter = z.output<typeof filterField>;

export const notificationQuerySchema = pageQuerySchema.extend({ filter: filterField.optional() });
export type NotificationQuery = z.output<typeof notificationQuerySchema>;

/** What a push carries: enough to show a notice and open its screen. */
export type PushMessage = Pick<
  InboxNotification,
  'id' | 'type' | 'requestId' | 'orderId' | 'tradeId'
>;

export const notificationIdsSchema = z.object({ ids: z.array(idField).max(500) });

/** Each field that is present narrows the selection. An order's notifications have its `requestId`. */
export const notificationSelectionSchema = notificationIdsSchema
  .extend({ types: z.array(typeField).max(typeField.options.length), requestId: idField })
  .partial();
export type NotificationSelection = z.output<typeof notificationSelectionSchema>;

export const badgesSchema = z.object({
  unreadNotificationCount: z.int(),
  unreadMessageCount: z.int(),
});
export type Badges = z.output<typeof badgesSchema>;

export const deviceSchema = z.object({
  token: z.string().regex(/^[ -~]{1,1024}$/),
  platform: z.string().regex(/^[\w.-]{1,32}$/),
});
export type Device = z.output<typeof deviceSchema>;
