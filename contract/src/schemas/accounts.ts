import { z } from 'zod';

import { addressInputShape, addressShape, checkCoordinatePair } from '../fields/address';
import { idField, photoUrlField, timestampField } from '../fields/common';
import { createDigitCodeField, phoneField } from '../fields/numeric';
import { createOptionalTextField, createTextField } from '../fields/text';
import { LANGUAGES } from '../language';
import { LIMITS } from '../limits';
import { notificationSettingsSchema } from './notifications';
import { workerProfileSchema } from './workers';

const roleField = z.enum(['customer', 'worker', 'operator']);
export type Role = z.output<typeof roleField>;

export const userSchema = z.object({
  id: idField,
  /** E.164; null once the account is deleted. */
  phone: z.string().nullable(),
  roles: z.array(roleField),
  displayName: z.string(),
  avatarUrl: z.string().nullable(),
  /** The language of push notifications. */
  language: z.enum(LANGUAGES),
  notificationSettings: notificationSettingsSchema,
  worker: workerProfileSchema.nullable(),
  createdAt: timestampField,
  deletedAt: timestampField.nullable(),
});
export type User = z.output<typeof userSchema>;

export const codeRequestSchema = z.object({ phone: phoneField });

export const codeReceiptSchema = z.object({
  retryAfterSeconds: z.int(),
  expiresInSeconds: z.int(),
});
export type CodeReceipt = z.output<typeof codeReceiptSchema>;

export const signInInputSchema = z.object({
  phone: phoneField,
  code: createDigitCodeField(LIMITS.signInCodeLength),
});
export type SignInInput = z.output<typeof signInInputSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema });

export const roleInputSchema = z.object({ role: roleField.exclude(['operator']) });

export const userUpdateSchema = z
  .object({
    displayName: createTextField(LIMITS.displayNameLength),
    avatarUrl: photoUrlField.nullable(),
    language: z.enum(LANGUAGES),
    notificationSettings: notificationSettingsSchema,
  })
  .partial();
export type UserUpdate = z.output<typeof userUpdateSchema>;

export const accountExportSchema = z.object({
  exportedAt: timestampField,
  user: userSchema,
  /** The user's rows, by kind of record. */
  records: z.record(z.string(), z.array(z.unknown())),
});
export type AccountExport = z.output<typeof accountExportSchema>;

export const savedAddressInputSchema = z
  .object({ label: createOptionalTextField(LIMITS.addressLabelLength), ...addressInputShape })
  .superRefine(checkCoordinatePair);
export type SavedAddressInput = z.output<typeof savedAddressInputSchema>;

export const savedAddressSchema = z.object({
  id: idField,
  label: z.string().nullable(),
  ...addressShape,
});
export type SavedAddress = z.output<typeof savedAddressSchema>;

export const blockInputSchema = z.object({ userId: idField });

export const blockSchema = z.object({
  userId: idField,
  displayName: z.string(),
  createdAt: timestampField,
});
export type Block = z.output<typeof blockSchema>;

export const appConfigSchema = z.object({
  hotline: z.string(),
  companyName: z.string(),
  icpFilingNumber: z.string(),
});
export type AppConfig = z.output<typeof appConfigSchema>;
