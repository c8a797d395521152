import { z } from 'zod';

import { idField, photoUrlsField, reasonField, timestampField } from '../fields/common';

export const reportInputSchema = z.object({ reason: reasonField, photoUrls: photoUrlsField });
export type ReportInput = z.output<typeof reportInputSchema>;

const caseShape = {
  id: idField,
  reporterId: idField,
  reason: z.string(),
  status: z.enum(['open', 'resolved']),
  resolution: z.string().nullable(),
  createdAt: timestampField,
};

/** A party's complaint about an order. */
export const reportSchema = z.object({
  ...caseShape,
  orderId: idField,
  photoUrls: z.array(z.string()),
});
export type OrderReport = z.output<typeof reportSchema>;

/** For `reply`, `subjectId` is the id of the review. */
const flagSubjectShape = {
  subjectType: z.enum(['request', 'response', 'review', 'reply']),
  subjectId: idField,
};
export type FlagSubjectType = z.output<typeof flagSubjectShape.subjectType>;

export const flagInputSchema = z.object({
  ...flagSubjectShape,
  reason: reasonField,
  shouldBlockAuthor: z.boolean().default(false),
});
export type FlagInput = z.output<typeof flagInputSchema>;

/** A complaint about a piece of text. `subjectText` is that text when it was flagged. */
export const flagSchema = z.object({ ...caseShape, ...flagSubjectShape, subjectText: z.string() });
export type Flag = z.output<typeof flagSchema>;

/** Replaces text that an operator masked. The flag keeps the original. */
export const MASKED_TEXT = '＊＊＊＊＊＊＊＊＊＊';
