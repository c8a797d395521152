import { type Coordinates, LIMITS } from '@jianglin/contract';
import { type RawBuilder, sql } from 'kysely';

import { type Database, ROW_COUNT } from '../db/database';
import { type Operands, precompileQuery } from '../db/precompiledQuery';
import { IS_REQUEST_COVERED, isCovered, selectExcludedUserIds } from './conditions';
import { convertToUnitVector, getBoundingMargins, PRIVACY_GRID_DEGREES } from './geometry';

export interface MatchingRequest extends Coordinates {
  tradeId: string;
  customerId: string;
}

type SearchArea = Record<'x' | 'y' | 'z' | 'minLat' | 'maxLat' | 'minLng' | 'maxLng', number>;

type WorkerSearch = Operands<MatchingRequest & SearchArea>;

const GRID_STEP = sql.lit(PRIVACY_GRID_DEGREES);

/** `worker_coverage` with each base moved to its privacy grid point. */
const GRID_COVERAGE = sql`(
  select worker_id, trade_id, lat, lng, max_chord_squared,
    cosd(grid_lat) * cosd(grid_lng) as x, cosd(grid_lat) * sind(grid_lng) as y, sind(grid_lat) as z
  from worker_coverage, lateral (
    select round(lat / ${GRID_STEP}) * ${GRID_STEP} as grid_lat,
      round(lng / ${GRID_STEP}) * ${GRID_STEP} as grid_lng) as grid_point)`;

function selectMatches(coverage: RawBuilder<unknown>, search: WorkerSearch): RawBuilder<unknown> {
  return sql`(
    select worker_id from ${coverage} as worker_coverage
    where ${isCovered(search)}
      and lat between ${search.minLat} and ${search.maxLat}
      and lng between ${search.minLng} and ${search.maxLng}
      and worker_id <> all(${selectExcludedUserIds(search.customerId)}))`;
}

function createWorkerSearch(db: Database, request: MatchingRequest): WorkerSearch {
  const { lat, lng } = request;
  // The extra kilometre takes in a base whose grid point alone is within the largest radius.
  const { latMargin, lngMargin } = getBoundingMargins(lat, LIMITS.radiusKm.max + 1);
  return {
    db,
    ...request,
    ...convertToUnitVector(request),
    minLat: lat - latMargin,
    maxLat: lat + latMargin,
    minLng: lng - lngMargin,
    maxLng: lng + lngMargin,
  };
}

// One string parses several times faster than thousands of rows.
const matchingWorkersQuery = precompileQuery(
  (search: WorkerSearch) => sql<{ workerIds: string | null }>`
    select string_agg(worker_id::text, ',') as worker_ids
    from ${selectMatches(sql`worker_coverage`, search)} as matches`,
);

export async function findMatchingWorkerIds(
  db: Database,
  request: MatchingRequest,
): Promise<string[]> {
  const search = createWorkerSearch(db, request);
  const { workerIds } = await matchingWorkersQuery.executeTakeFirstOrThrow(search);
  return workerIds?.split(',') ?? [];
}

const gridMatchCountQuery = precompileQuery(
  (search: WorkerSearch) => sql<{ workerCount: number }>`
    select ${ROW_COUNT} as worker_count from ${selectMatches(GRID_COVERAGE, search)} as matches`,
);

/**
 * The number of workers that a customer is shown. It is counted from grid points, because a
 * customer could move a request until an exact count changed, and so locate a worker's base.
 */
export async function countWorkersOnPrivacyGrid(
  db: Database,
  request: MatchingRequest,
): Promise<number> {
  const search = createWorkerSearch(db, request);
  const { workerCount } = await gridMatchCountQuery.executeTakeFirstOrThrow(search);
  return workerCount;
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
