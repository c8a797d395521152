import { idField, type Job, type Page, type PageQuery } from '@jianglin/contract';
import { NIL as NIL_ID } from 'uuid';
import { z } from 'zod';

import type { QueryContext, Serializable, UserContext } from '../core/context';
import { ROW_COUNT } from '../db/database';
import { createPage, decodeCursor } from '../db/pagination';
import { precompileQuery } from '../db/precompiledQuery';
import { convertChordSquaredToKm, roundDistanceKm } from '../matching/geometry';
import {
  createNearestSearch,
  type NearestSearch,
  selectMatchingRequests,
  selectNearestRequests,
} from '../matching/nearestRequests';
import { selectPublicRequestColumns } from '../requests/columns';
import { assertWorkerIsVerified } from '../workers/profile';

const feedCursorSchema = z.tuple([z.coerce.number().min(0).max(1), idField]);

const feedQuery = precompileQuery((search: QueryContext<NearestSearch>) =>
  search.db
    .selectFrom(selectNearestRequests(search).as('page'))
    .innerJoin('requests', 'requests.id', 'page.id')
    .select([...selectPublicRequestColumns(search.now), 'chordSquared'])
    .orderBy('chordSquared')
    .orderBy('page.id'),
);

const feedSummaryQuery = precompileQuery((context: QueryContext) =>
  context.db
    .selectFrom(selectMatchingRequests(context).as('matches'))
    .select(ROW_COUNT.as('jobCount')),
);

export async function listFeed(
  context: UserContext,
  { cursor }: PageQuery,
): Promise<Page<Serializable<Job>>> {
  const [afterChordSquared, afterId] = decodeCursor(cursor, feedCursorSchema) ?? [0, NIL_ID];
  const rows = await feedQuery.execute({
    ...context,
    ...createNearestSearch(afterChordSquared, afterId),
  });

  // Only a verified worker has coverage, so any row already proves verification.
  if (rows.length === 0) await assertWorkerIsVerified(context);
  const jobs = rows.map((row) =>
    Object.assign(row, { distanceKm: roundDistanceKm(convertChordSquaredToKm(row.chordSquared)) }),
  );
  return createPage(jobs, (job) => [job.chordSquared, job.id]);
}

export async function getFeedSummary(context: UserContext): Promise<{ jobCount: number }> {
  const summary = await feedSummaryQuery.executeTakeFirstOrThrow(context);
  if (summary.jobCount === 0) await assertWorkerIsVerified(context);
  return summary;
}
