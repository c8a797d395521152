import { idField, type Job, type Page, type PageQuery } from '@jianglin/contract';
import { type RawBuilder, sql } from 'kysely';
import { z } from 'zod';

import type { Serializable, UserContext } from '../core/context';
import { createPage, decodeCursor, PAGE_FETCH_COUNT } from '../db/pagination';
import { IS_REQUEST_COVERED, selectExcludedUserIds } from '../matching/conditions';
import { convertChordSquaredToKm, roundDistanceKm } from '../matching/geometry';
import { isOpenAt, selectPublicRequestColumns } from '../requests/columns';
import { assertWorkerIsVerified } from '../workers/profile';

const feedCursorSchema = z.tuple([z.coerce.number(), idField]);
const FIRST_PAGE_KEY = [-1, '00000000-0000-0000-0000-000000000000'];

/** The worker's matching open requests, with the distance to each one's privacy grid point. */
function selectFeedEntries({ now, userId }: UserContext): RawBuilder<unknown> {
  return sql`(
    select requests.id,
      (grid_x - worker_coverage.x) * (grid_x - worker_coverage.x)
      + (grid_y - worker_coverage.y) * (grid_y - worker_coverage.y)
      + (grid_z - worker_coverage.z) * (grid_z - worker_coverage.z) as chord_squared
    from worker_coverage join requests on ${IS_REQUEST_COVERED}
      and requests.lat between worker_coverage.lat - lat_margin and worker_coverage.lat + lat_margin
      and requests.lng between worker_coverage.lng - lng_margin and worker_coverage.lng + lng_margin
    where worker_id = ${userId} and ${isOpenAt(now)}
      and customer_id <> all(${selectExcludedUserIds(userId)}))`;
}

export async function listFeed(
  context: UserContext,
  { cursor }: PageQuery,
): Promise<Page<Serializable<Job>>> {
  const [afterChordSquared, afterId] = decodeCursor(cursor, feedCursorSchema) ?? FIRST_PAGE_KEY;
  const page = sql<{ id: string; chordSquared: number }>`(
    select * from ${selectFeedEntries(context)} as entries
    where (chord_squared, id) > (${afterChordSquared}, ${afterId})
    order by chord_squared, id limit ${sql.lit(PAGE_FETCH_COUNT)})`;
  const rows = await context.db
    .selectFrom(page.as('page'))
    .innerJoin('requests', 'requests.id', 'page.id')
    .select([...selectPublicRequestColumns(context.now), 'chordSquared'])
    .orderBy('chordSquared')
    .orderBy('page.id')
    .execute();

  // Only a verified worker has coverage, so any row already proves verification.
  if (rows.length === 0) await assertWorkerIsVerified(context);
  const jobs = rows.map((row) => ({
    ...row,
    distanceKm: roundDistanceKm(convertChordSquaredToKm(row.chordSquared)),
  }));
  return createPage(jobs, (job) => [job.chordSquared, job.id]);
}

export async function getFeedSummary(context: UserContext): Promise<{ jobCount: number }> {
  await assertWorkerIsVerified(context);
  return context.db
    .selectNoFrom(
      sql<number>`(select count(*)::int from ${selectFeedEntries(context)} as entries)`.as(
        'jobCount',
      ),
    )
    .executeTakeFirstOrThrow();
}
