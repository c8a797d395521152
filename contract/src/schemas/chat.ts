import { z } from 'zod';

import { idField, photoUrlField, timestampField } from '../fields/common';
import { createOptionalTextField } from '../fields/text';
import { LIMITS } from '../limits';
import { VALIDATION_MESSAGES } from '../messages/validationMessages';
import { ORDER_STATUSES } from '../orderTransitions';

export const chatJoinSchema = z.object({ orderId: idField });

export const chatSendSchema = z
  .object({
    orderId: idField,
    clientId: z.string().regex(/^[ -~]{1,128}$/),
    text: createOptionalTextField(LIMITS.chatTextLength),
    photoUrl: photoUrlField.nullable().default(null),
  })
  .refine(({ text, photoUrl }) => text !== null || photoUrl !== null, {
    path: ['text'],
    params: { text: VALIDATION_MESSAGES.emptyMessage },
  });
export type ChatSendInput = z.output<typeof chatSendSchema>;

export const chatMessageSchema = z.object({
  id: idField,
  orderId: idField,
  senderId: idField,
  clientId: z.string(),
  /** Counts from 1 within the order, with no gaps. */
  sequence: z.int(),
  /** Both `text` and `photoUrl` are null once the sender has deleted their account. */
  text: z.string().nullable(),
  photoUrl: z.string().nullable(),
  createdAt: timestampField,
});
export type ChatMessage = z.output<typeof chatMessageSchema>;

export const readPositionSchema = z.object({ sequence: z.int32().min(0) });

export const chatThreadSchema = z.object({
  orderId: idField,
  orderStatus: z.enum(ORDER_STATUSES),
  tradeId: idField,
  counterpartName: z.string(),
  counterpartAvatarUrl: z.string().nullable(),
  lastMessage: chatMessageSchema.nullable(),
  unreadCount: z.int(),
  updatedAt: timestampField,
});
export type ChatThread = z.output<typeof chatThreadSchema>;
