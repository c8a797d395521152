import { z } from 'zod';

import { idField, optionalReasonField, reasonField, timestampField } from '../fields/common';
import { addIssue } from '../fields/issues';
import { parseMobileNumber, removeDigitSeparators } from '../fields/numeric';
import { VALIDATION_MESSAGES } from '../messages/validationMessages';
import { ORDER_STATUSES } from '../orderTransitions';
import { flagSchema, reportSchema } from './moderation';
import { ORDER_NUMBER_LENGTH } from './orders';
import { pageQuerySchema } from './page';
import {
  certificateSchema,
  type Verification,
  verificationField,
  workerProfileSchema,
} from './workers';

const decisionField = verificationField.exclude(['pending']);
export type VerificationDecision = z.output<typeof decisionField>;

/** The decisions that an operator may make on a worker in each state. */
export const VERIFICATION_DECISIONS: Record<Verification, readonly VerificationDecision[]> = {
  pending: ['verified', 'rejected'],
  verified: ['suspended'],
  rejected: [],
  suspended: ['verified'],
};

const reasonRequiredIssue = { path: ['reason'], params: { text: VALIDATION_MESSAGES.reason } };

export const verificationInputSchema = z
  .object({
    verification: decisionField,
    reason: optionalReasonField,
    /** When given, the decision is refused if the worker has submitted again since. */
    submittedAt: z.iso.datetime({ offset: true }).optional(),
  })
  .refine(
    ({ verification, reason }) => verification === 'verified' || reason !== null,
    reasonRequiredIssue,
  );
export type VerificationInput = z.output<typeof verificationInputSchema>;

export const certificateDecisionSchema = z
  .object({ status: z.enum(['verified', 'rejected']), reason: optionalReasonField })
  .refine(({ status, reason }) => status === 'verified' || reason !== null, reasonRequiredIssue);
export type CertificateDecision = z.output<typeof certificateDecisionSchema>;

export const resolutionInputSchema = z.object({ resolution: reasonField });

export const flagResolutionSchema = resolutionInputSchema.extend({
  shouldMaskText: z.boolean().default(false),
});
export type FlagResolution = z.output<typeof flagResolutionSchema>;

export const queueCountsSchema = z.object({
  workers: z.int(),
  disputes: z.int(),
  reports: z.int(),
  certificates: z.int(),
  flags: z.int(),
});
export type QueueCounts = z.output<typeof queueCountsSchema>;

export const workerCaseQuerySchema = pageQuerySchema.extend({
  verification: verificationField.extract(['pending', 'suspended']).default('pending'),
});
export type WorkerCaseQuery = z.output<typeof workerCaseQuerySchema>;

export const workerCaseSchema = workerProfileSchema
  .omit({ baseLat: true, baseLng: true })
  .extend({ displayName: z.string(), avatarUrl: z.string().nullable() });
export type WorkerCase = z.output<typeof workerCaseSchema>;

export const certificateCaseSchema = certificateSchema.extend({ realName: z.string() });
export type CertificateCase = z.output<typeof certificateCaseSchema>;

export const orderCaseSchema = z.object({
  id: idField,
  number: z.string(),
  status: z.enum(ORDER_STATUSES),
  tradeId: idField,
  priceCny: z.int(),
  customerName: z.string(),
  workerName: z.string(),
  /** The reason given for the current status. */
  reason: z.string().nullable(),
  statusChangedAt: timestampField,
});
export type OrderCase = z.output<typeof orderCaseSchema>;

export const reportCaseSchema = reportSchema.extend({ order: orderCaseSchema });
export type ReportCase = z.output<typeof reportCaseSchema>;

export const flagCaseSchema = flagSchema.extend({ authorId: idField, authorName: z.string() });
export type FlagCase = z.output<typeof flagCaseSchema>;

/** `query` becomes an order number or an E.164 phone number. */
export const lookupInputSchema = z.object({
  query: z.string().transform((text, context) => {
    const digits = removeDigitSeparators(text).replace(/^#/, '');
    if (digits.length === ORDER_NUMBER_LENGTH && /^\d+$/.test(digits)) return digits;
    return parseMobileNumber(text) ?? addIssue(context, VALIDATION_MESSAGES.lookupQuery);
  }),
});

export const lookupResultSchema = z.object({
  user: z
    .object({ id: idField, displayName: z.string(), verification: verificationField.nullable() })
    .nullable(),
  /** The most recent orders first. */
  orders: z.array(orderCaseSchema),
});
export type LookupResult = z.output<typeof lookupResultSchema>;
