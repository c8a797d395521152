import { z } from 'zod';

/** `order` covers photos of finished work, of a proposal, of a dispute and of a report. */
export const uploadInputSchema = z.object({
  purpose: z.enum(['request', 'id', 'avatar', 'chat', 'order', 'certificate']),
});
export type UploadPurpose = z.output<typeof uploadInputSchema>['purpose'];

export const uploadSchema = z.object({ url: z.string() });

export const photoQuerySchema = z.object({ size: z.enum(['full', 'thumbnail']).default('full') });
export type PhotoSize = z.output<typeof photoQuerySchema>['size'];
