import { z } from 'zod';

import {
  dateField,
  districtField,
  idField,
  latitudeField,
  longitudeField,
  photoUrlField,
  timestampField,
  tradeIdField,
} from '../fields/common';
import { createIntegerField } from '../fields/numeric';
import { createOptionalTextField, createTextField } from '../fields/text';
import { LIMITS } from '../limits';
import { VALIDATION_MESSAGES } from '../messages/validationMessages';

export const verificationField = z.enum(['pending', 'verified', 'rejected', 'suspended']);
export type Verification = z.output<typeof verificationField>;

export const workerProfileInputSchema = z.object({
  realName: createTextField(LIMITS.realNameLength),
  idPhotoUrl: photoUrlField,
  idConsent: z.boolean().refine(Boolean, { params: { text: VALIDATION_MESSAGES.idConsent } }),
  tradeIds: z
    .array(tradeIdField)
    .max(LIMITS.workerTradeCount.max)
    .refine((tradeIds) => tradeIds.length >= LIMITS.workerTradeCount.min, {
      params: { text: VALIDATION_MESSAGES.trade },
    })
    .transform((tradeIds) => [...new Set(tradeIds)]),
  baseLat: latitudeField,
  baseLng: longitudeField,
  /** Only labels the base; matching uses the coordinates. */
  baseDistrict: districtField.nullable().default(null),
  radiusKm: createIntegerField(LIMITS.radiusKm),
  bio: createOptionalTextField(LIMITS.bioLength).transform((bio) => bio ?? ''),
});
export type WorkerProfileInput = z.output<typeof workerProfileInputSchema>;

export const availabilityInputSchema = z.object({ isPaused: z.boolean() });

const reputationShape = {
  userId: idField,
  verification: verificationField,
  tradeIds: z.array(idField),
  ratingAvg: z.number(),
  ratingCount: z.int(),
  /** Rises with each review. Screens show `completedJobCount`. */
  completedCount: z.int(),
  /** Completed orders, reviewed or not. */
  completedJobCount: z.int(),
};

/** What any signed-in user may see of a worker. */
export const workerSummarySchema = z.object({
  ...reputationShape,
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  isDeleted: z.boolean(),
  /** Share of completed orders that cost no more than the quote; null before the fifth. */
  keptQuotePercent: z.int().nullable(),
});
export type WorkerSummary = z.output<typeof workerSummarySchema>;

/** What a worker sees of their own profile. */
export const workerProfileSchema = z.object({
  ...reputationShape,
  realName: z.string(),
  idPhotoUrl: z.string(),
  baseLat: z.number(),
  baseLng: z.number(),
  baseDistrict: z.string().nullable(),
  radiusKm: z.int(),
  bio: z.string(),
  /** The reason for a rejection or a suspension. */
  rejectReason: z.string().nullable(),
  isPaused: z.boolean(),
  submittedAt: timestampField,
});
export type WorkerProfile = z.output<typeof workerProfileSchema>;

export const CERTIFICATE_KINDS = [
  'electrician',
  'work_at_height',
  'welding',
  'refrigeration',
  'gas',
  'locksmith_filing',
] as const;
export type CertificateKind = (typeof CERTIFICATE_KINDS)[number];

export const certificateInputSchema = z.object({
  kind: z.enum(CERTIFICATE_KINDS),
  photoUrl: photoUrlField,
  /** The last valid day, in China time. */
  expiresOn: dateField,
});
export type CertificateInput = z.output<typeof certificateInputSchema>;

export const certificateSchema = certificateInputSchema.extend({
  id: idField,
  workerId: idField,
  status: z.enum(['pending', 'verified', 'rejected']),
  rejectReason: z.string().nullable(),
  createdAt: timestampField,
});
export type Certificate = z.output<typeof certificateSchema>;

export const workerDetailSchema = workerSummarySchema.extend({
  bio: z.string(),
  /** Review counts for 1 to 5 stars, in that order. */
  ratingDistribution: z.array(z.int()),
  /** Only certificates that an operator verified and that have not expired. */
  certificates: z.array(certificateSchema.pick({ kind: true, expiresOn: true })),
  isBlocked: z.boolean(),
});
export type WorkerDetail = z.output<typeof workerDetailSchema>;
