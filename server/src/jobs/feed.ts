import { idField, type PageQuery } from '@jianglin/contract';
import { z } from 'zod';

import type { QueryContext, UserContext } from '../core/context';
import { ROW_COUNT } from '../db/database';
import { decodeCursor } from '../db/pagination';
import { precompileQuery } from '../db/precompiledQuery';
import { batchNearestSearches } from '../matching/batchedSearch';
import {
  FIRST_PAGE_CURSOR,
  selectMatchingRequests,
  selectNearestRequests,
} from '../matching/nearestRequests';
import { assertWorkerIsVerified } from '../workers/profile';
import { serializeFeedPage } from './feedPage';

const feedCursorSchema = z
  .tuple([z.coerce.number().min(0).max(1), idField])
  .transform(([afterChordSquared, afterId]) => ({ afterChordSquared, afterId }));

const findNearestRequests = batchNearestSearches(selectNearestRequests);

const feedSummaryQuery = precompileQuery((context: QueryContext) =>
  context.db
    .selectFrom(selectMatchingRequests(context).as('matches'))
    .select(ROW_COUNT.as('jobCount')),
);

/** Returns the page of jobs that follows `cursor`, as JSON. */
export function serializeFeed(context: UserContext, { cursor }: PageQuery): Promise<Buffer> {
  const { db, now, userId } = context;
  const search = { userId, now, ...(decodeCursor(cursor, feedCursorSchema) ?? FIRST_PAGE_CURSOR) };
  return serializeFeedPage(context, async () => {
    const requests = await findNearestRequests(db, search);
    // Only a verified worker has coverage, so any match already proves verification.
    if (requests.length === 0) await assertWorkerIsVerified(context);
    return requests;
  });
}

export async function getFeedSummary(context: UserContext): Promise<{ jobCount: number }> {
  const summary = await feedSummaryQuery.executeTakeFirstOrThrow(context);
  if (summary.jobCount === 0) await assertWorkerIsVerified(context);
  return summary;
}
