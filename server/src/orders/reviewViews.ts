import type { Page, PageQuery } from '@jianglin/contract';
import type { SelectQueryBuilder } from 'kysely';

import type { RequestContext } from '../core/context';
import { selectDisplayName } from '../core/displayName';
import type { Row } from '../db/database';
import { fetchPage, getCreationKey } from '../db/pagination';
import type { Tables } from '../db/tables';

export type ReviewRow = Row<'reviews'> & { authorName: string };

export function selectReviews({
  db,
  language,
}: RequestContext): SelectQueryBuilder<Tables, 'reviews' | 'users', ReviewRow> {
  return db
    .selectFrom('reviews')
    .innerJoin('users', 'users.id', 'reviews.authorId')
    .selectAll('reviews')
    .select(selectDisplayName('users', language).as('authorName'));
}

export function listWorkerReviews(
  context: RequestContext,
  workerId: string,
  { cursor }: PageQuery,
): Promise<Page<ReviewRow>> {
  return fetchPage(selectReviews(context).where('workerId', '=', workerId), cursor, {
    columns: ['reviews.createdAt', 'reviews.id'],
    direction: 'desc',
    getKey: getCreationKey,
  });
}
