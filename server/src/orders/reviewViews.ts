import type { Page, PageQuery } from '@jianglin/contract';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { QueryContext, UserContext } from '../core/context';
import { selectDisplayName } from '../core/displayName';
import type { Row } from '../db/database';
import { getCreationKey, precompilePagedQuery } from '../db/pagination';
import type { Tables } from '../db/tables';

export type ReviewRow = Row<'reviews'> & { authorName: string; isOwn: boolean };

export function selectReviews({
  db,
  language,
  userId,
}: QueryContext): SelectQueryBuilder<Tables, 'reviews' | 'users', ReviewRow> {
  return db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.authorId')
    .selectAll('reviews')
    .select(selectDisplayName('users', language).as('authorName'))
    .select(sql<boolean>`reviews.author_id = ${userId}`.as('isOwn'));
}

const workerReviewsQuery = precompilePagedQuery(
  (context: QueryContext<{ workerId: string }>) =>
    selectReviews(context).where('workerId', '=', context.workerId),
  { columns: ['reviews.createdAt', 'reviews.id'], direction: 'desc', getKey: getCreationKey },
);

export function listWorkerReviews(
  context: UserContext,
  workerId: string,
  { cursor }: PageQuery,
): Promise<Page<ReviewRow>> {
  return workerReviewsQuery.fetchPage({ ...context, workerId }, cursor);
}
