import { z } from 'zod';

import { idField, timestampField } from '../fields/common';
import { createIntegerField } from '../fields/numeric';
import { createOptionalTextField, createTextField } from '../fields/text';
import { LIMITS } from '../limits';
import { VALIDATION_MESSAGES } from '../messages/validationMessages';

export const reviewInputSchema = z.object({
  rating: createIntegerField(LIMITS.rating, VALIDATION_MESSAGES.rating),
  comment: createOptionalTextField(LIMITS.commentLength),
});
export type ReviewInput = z.output<typeof reviewInputSchema>;

export const replyInputSchema = z.object({ reply: createTextField(LIMITS.replyLength) });

export const reviewSchema = z.object({
  id: idField,
  orderId: idField,
  tradeId: idField,
  authorName: z.string(),
  /** The caller wrote this review. */
  isOwn: z.boolean(),
  rating: z.int(),
  comment: z.string().nullable(),
  reply: z.string().nullable(),
  createdAt: timestampField,
});
export type Review = z.output<typeof reviewSchema>;
