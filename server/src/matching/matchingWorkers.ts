import { type Coordinates, LIMITS } from '@jianglin/contract';
import { sql } from 'kysely';

import type { Database } from '../db/database';
import { type Operands, precompileQuery } from '../db/precompiledQuery';
import { IS_REQUEST_COVERED, isCovered, selectExcludedUserIds } from './conditions';
import { convertToUnitVector, getBoundingMargins } from './geometry';

export interface MatchingRequest extends Coordinates {
  tradeId: string;
  customerId: string;
}

type SearchArea = Record<'x' | 'y' | 'z' | 'minLat' | 'maxLat' | 'minLng' | 'maxLng', number>;

// One string parses several times faster than thousands of rows.
const matchingWorkersQuery = precompileQuery(
  (search: Operands<MatchingRequest & SearchArea>) => sql<{ workerIds: string | null }>`
    select string_agg(worker_id::text, ',') as worker_ids from worker_coverage
    where ${isCovered(search)}
      and lat between ${search.minLat} and ${search.maxLat}
      and lng between ${search.minLng} and ${search.maxLng}
      and worker_id <> all(${selectExcludedUserIds(search.customerId)})`,
);

export async function findMatchingWorkerIds(
  db: Database,
  request: MatchingRequest,
): Promise<string[]> {
  const { lat, lng } = request;
  const { latMargin, lngMargin } = getBoundingMargins(lat, LIMITS.radiusKm.max);
  const { workerIds } = await matchingWorkersQuery.executeTakeFirstOrThrow({
    db,
    ...request,
    ...convertToUnitVector(request),
    minLat: lat - latMargin,
    maxLat: lat + latMargin,
    minLng: lng - lngMargin,
    maxLng: lng + lngMargin,
  });
  return workerIds?.split(',') ?? [];
}

const matchQuery = precompileQuery(
  ({ db, workerId, requestId }: Operands<{ workerId: string; requestId: string }>) =>
    db
      .selectFrom('requests')
      .innerJoin('workerCoverage', (join) => join.on(IS_REQUEST_COVERED))
      .select('workerId')
      .where('requests.id', '=', requestId)
      .where('workerId', '=', workerId)
      .where('customerId', '<>', sql<string>`all(${selectExcludedUserIds(workerId)})`),
);

/** Applies the matching rule whatever the request's status. */
export async function isWorkerMatched(
  db: Database,
  workerId: string,
  requestId: string,
): Promise<boolean> {
  return (await matchQuery.execute({ db, workerId, requestId })).length > 0;
}
