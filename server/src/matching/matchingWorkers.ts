import { type Coordinates, LIMITS } from '@jianglin/contract';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { Database } from '../db/database';
import { countRows } from '../db/expressions';
import type { Tables } from '../db/tables';
import { IS_REQUEST_COVERED, selectExcludedUserIds } from './conditions';
import { getBoundingMargins } from './geometry';

interface LocatedRequest extends Coordinates {
  id: string;
  customerId: string;
}

export function selectMatchingWorkerIds(
  db: Database,
  { id, customerId, lat, lng }: LocatedRequest,
): SelectQueryBuilder<Tables, 'requests' | 'workerCoverage', { workerId: string }> {
  const { latMargin, lngMargin } = getBoundingMargins(lat, LIMITS.radiusKm.max);
  return db
    .selectFrom('requests')
    .innerJoin('workerCoverage', (join) => join.on(IS_REQUEST_COVERED))
    .select('workerId')
    .where('requests.id', '=', id)
    .where((builder) => builder.between('workerCoverage.lat', lat - latMargin, lat + latMargin))
    .where((builder) => builder.between('workerCoverage.lng', lng - lngMargin, lng + lngMargin))
    .where('workerId', '<>', sql<string>`all(${selectExcludedUserIds(customerId)})`);
}

/** Applies the matching rule whatever the request's status. */
export async function isWorkerMatched(
  db: Database,
  workerId: string,
  requestId: string,
): Promise<boolean> {
  const matches = db
    .selectFrom('requests')
    .innerJoin('workerCoverage', (join) => join.on(IS_REQUEST_COVERED))
    .where('requests.id', '=', requestId)
    .where('workerId', '=', workerId)
    .where('customerId', '<>', sql<string>`all(${selectExcludedUserIds(workerId)})`);
  return (await countRows(db, matches)) > 0;
}
