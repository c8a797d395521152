import { userUpdateSchema, workerProfileInputSchema, type User } from '@jianglin/contract';
import { z } from 'zod';

const DEFAULT_RADIUS_KM = 10;
const { baseLat, baseLng, baseDistrict, idPhotoUrl } = workerProfileInputSchema.shape;

/** The contract's profile and the account's portrait. Null marks a field that is not filled in. */
export const profileFormSchema = workerProfileInputSchema.extend({
  idPhotoUrl: z
    .string()
    .nullable()
    .transform((photo) => photo ?? '')
    .pipe(idPhotoUrl),
  baseLat: z.number().nullable().pipe(baseLat),
  baseLng: z.number().nullable().pipe(baseLng),
  baseDistrict: baseDistrict.unwrap(),
  avatarUrl: userUpdateSchema.shape.avatarUrl.unwrap(),
});
export type ProfileValues = z.input<typeof profileFormSchema>;
export type ProfileSubmission = z.output<typeof profileFormSchema>;

/** Checks types only, since a draft holds unfinished input. */
export const profileDraftSchema = z
  .object({
    realName: z.string(),
    idConsent: z.boolean(),
    idPhotoUrl: z.string().nullable(),
    tradeIds: z.array(z.string()),
    baseLat: z.number().nullable(),
    baseLng: z.number().nullable(),
    baseDistrict: z.string().nullable(),
    radiusKm: z.number(),
    avatarUrl: z.string().nullable(),
    bio: z.string(),
  })
  .partial();
export type ProfileDraft = z.output<typeof profileDraftSchema>;

export function getSavedProfileValues({ worker, avatarUrl }: User): ProfileValues {
  return {
    realName: worker?.realName ?? '',
    idConsent: worker !== null,
    idPhotoUrl: worker?.idPhotoUrl ?? null,
    tradeIds: worker?.tradeIds ?? [],
    baseLat: worker?.baseLat ?? null,
    baseLng: worker?.baseLng ?? null,
    baseDistrict: worker?.baseDistrict ?? null,
    radiusKm: worker?.radiusKm ?? DEFAULT_RADIUS_KM,
    avatarUrl,
    bio: worker?.bio ?? '',
  };
}

/** Keeps only the changed fields, so that an old draft cannot undo a change made elsewhere. */
export function createProfileDraft(
  values: ProfileValues,
  savedValues: Record<string, unknown>,
): ProfileDraft | null {
  const changes = Object.entries(values).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(savedValues[name]),
  );
  return changes.length > 0 ? Object.fromEntries(changes) : null;
}

/** Whether saving would return a verified worker to pending. */
export function needsNewVerification(
  { worker }: User,
  { realName, idPhotoUrl }: Pick<ProfileValues, 'realName' | 'idPhotoUrl'>,
): boolean {
  if (worker?.verification !== 'verified') return false;
  return realName.trim() !== worker.realName || idPhotoUrl !== worker.idPhotoUrl;
}
