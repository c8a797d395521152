import type { Context } from '../core/context';
import type { Row } from '../db/database';
import {
  convertKmToChordSquared,
  convertToUnitVector,
  getBoundingMargins,
} from '../matching/geometry';

type ServiceArea = Pick<
  Row<'workerProfiles'>,
  'userId' | 'tradeIds' | 'baseLat' | 'baseLng' | 'radiusKm'
>;

export function lockWorkerProfile(
  { db }: Context,
  userId: string,
): Promise<Row<'workerProfiles'> | undefined> {
  return db
    .selectFrom('workerProfiles')
    .selectAll()
    .where('userId', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function createCoverageRows({
  userId,
  tradeIds,
  baseLat,
  baseLng,
  radiusKm,
}: ServiceArea): Row<'workerCoverage'>[] {
  const base = { lat: baseLat, lng: baseLng };
  return tradeIds.map((tradeId) => ({
    workerId: userId,
    tradeId,
    ...base,
    ...convertToUnitVector(base),
    ...getBoundingMargins(baseLat, radiusKm),
    maxChordSquared: convertKmToChordSquared(radiusKm),
  }));
}

/** Rebuilds the worker's rows in the matching index. Every change of a profile ends with this. */
export async function syncCoverage({ db }: Context, profile: Row<'workerProfiles'>): Promise<void> {
  await db.deleteFrom('workerCoverage').where('workerId', '=', profile.userId).execute();
  if (profile.verification !== 'verified' || profile.isPaused) return;
  await db.insertInto('workerCoverage').values(createCoverageRows(profile)).execute();
}
