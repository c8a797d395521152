import { LIMITS, type WorkerProfileInput } from '@jianglin/contract';
import { subHours } from 'date-fns/subHours';

import { assertTradesAreActive } from '../catalogue/catalogue';
import type { QueryContext, UserContext } from '../core/context';
import { createWorkerDisplayName } from '../core/displayName';
import { ApiError, createNotFoundError } from '../core/errors';
import type { Row } from '../db/database';
import { precompileQuery } from '../db/precompiledQuery';
import { publishOperatorQueueChange } from '../realtime/events';
import { replacePhotos } from '../uploads/attachments';
import { lockWorkerProfile, syncCoverage } from './coverage';
import { findSuspensionReason } from './suspensions';

type Profile = Row<'workerProfiles'>;
type VerificationState = Pick<Profile, 'verification' | 'rejectReason' | 'submittedAt'>;

/** The limit stops a worker from locating a home by moving the edge of their radius. */
function recordServiceAreaChange(
  current: Profile | undefined,
  input: WorkerProfileInput,
  now: Date,
): Date[] {
  if (!current) return [];
  const recentChanges = current.serviceAreaChangedAt.filter((time) => time > subHours(now, 24));
  const isUnchanged =
    current.baseLat === input.baseLat &&
    current.baseLng === input.baseLng &&
    current.radiusKm === input.radiusKm;
  if (isUnchanged) return recentChanges;
  if (recentChanges.length >= LIMITS.serviceAreaChangesPerDay)
    throw new ApiError('service_area_limit', 'radiusKm');
  return [...recentChanges, now];
}

async function getNextVerificationState(
  context: UserContext,
  current: Profile | undefined,
  input: WorkerProfileInput,
): Promise<VerificationState> {
  const isSameIdentity =
    current?.realName === input.realName && current.idPhotoUrl === input.idPhotoUrl;
  if (isSameIdentity && current.verification !== 'rejected') {
    const { verification, rejectReason, submittedAt } = current;
    return { verification, rejectReason, submittedAt };
  }
  const suspensionReason = await findSuspensionReason(context, context.userId);
  return {
    verification: suspensionReason ? 'suspended' : 'pending',
    rejectReason: suspensionReason ?? null,
    submittedAt: context.now,
  };
}

export async function saveWorkerProfile(
  context: UserContext,
  input: WorkerProfileInput,
): Promise<Profile> {
  const { db, now, userId } = context;
  const current = await lockWorkerProfile(context, userId);
  const addedTradeIds = input.tradeIds.filter((tradeId) => !current?.tradeIds.includes(tradeId));
  await assertTradesAreActive(context, addedTradeIds, 'tradeIds');
  await replacePhotos(context, { purpose: 'id', subjectId: userId, fieldName: 'idPhotoUrl' }, [
    input.idPhotoUrl,
  ]);

  const { idConsent, ...fields } = input;
  const values = {
    ...fields,
    ...(await getNextVerificationState(context, current, input)),
    idConsentAt: now,
    serviceAreaChangedAt: recordServiceAreaChange(current, input, now),
  };
  const profile = await db
    .insertInto('workerProfiles')
    .values({ userId, ...values })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(values))
    .returningAll()
    .executeTakeFirstOrThrow();
  await syncCoverage(context, profile);
  await db
    .updateTable('users')
    .set({ displayName: createWorkerDisplayName(input.realName) })
    .where('id', '=', userId)
    .where('hasCustomName', '=', false)
    .execute();
  await publishOperatorQueueChange(context);
  return profile;
}

export async function setAvailability(context: UserContext, isPaused: boolean): Promise<Profile> {
  const profile = await context.db
    .updateTable('workerProfiles')
    .set({ isPaused })
    .where('userId', '=', context.userId)
    .returningAll()
    .executeTakeFirstOrThrow(createNotFoundError);
  await syncCoverage(context, profile);
  return profile;
}

const verifiedWorkerQuery = precompileQuery(({ db, userId }: QueryContext) =>
  db
    .selectFrom('workerProfiles')
    .select('userId')
    .where('userId', '=', userId)
    .where('verification', '=', 'verified'),
);

export async function assertWorkerIsVerified(context: UserContext): Promise<void> {
  await verifiedWorkerQuery.executeTakeFirstOrThrow(
    context,
    () => new ApiError('worker_not_verified'),
  );
}
