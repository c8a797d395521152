import type { Block, Page, PageQuery } from '@jianglin/contract';
import { sql } from 'kysely';

import type { QueryContext, Serializable, UserContext } from '../core/context';
import { selectDisplayName } from '../core/displayName';
import { createNotFoundError } from '../core/errors';
import { matchAnyId } from '../db/expressions';
import { precompilePagedQuery } from '../db/pagination';
import { withdrawActiveResponses } from '../jobs/responses';
import { lockRequests } from '../requests/locking';

/** A standing quote would still let the two be matched. */
async function withdrawQuotesBetween(context: UserContext, userIds: string[]): Promise<void> {
  const openRequests = context.db
    .selectFrom('requests')
    .select('id')
    .where('customerId', '=', matchAnyId(userIds))
    .where('status', '=', sql.lit('open'));
  await withdrawActiveResponses(context, userIds, await lockRequests(context, openRequests));
}

export async function blockUser(
  context: UserContext,
  blockedId: string,
): Promise<Serializable<Block>> {
  const { db, now, userId, language } = context;
  const { displayName } = await db
    .selectFrom('users')
    .select(selectDisplayName('users', language).as('displayName'))
    .where('id', '=', blockedId)
    .where('id', '<>', userId)
    .executeTakeFirstOrThrow(createNotFoundError);
  await db
    .insertInto('blocks')
    .values({ blockerId: userId, blockedId, createdAt: now })
    .onConflict((conflict) =>
      conflict.columns(['blockerId', 'blockedId']).doUpdateSet({ createdAt: now }),
    )
    .execute();
  await withdrawQuotesBetween(context, [userId, blockedId]);
  return { userId: blockedId, displayName, createdAt: now };
}

export async function unblockUser({ db, userId }: UserContext, blockedId: string): Promise<void> {
  await db
    .deleteFrom('blocks')
    .where('blockerId', '=', userId)
    .where('blockedId', '=', blockedId)
    .execute();
}

const blocksQuery = precompilePagedQuery(
  ({ db, userId, language }: QueryContext) =>
    db
      .selectFrom('blocks')
      .innerJoin('users', 'users.id', 'blocks.blockedId')
      .select([
        'blockedId as userId',
        'blocks.createdAt',
        selectDisplayName('users', language).as('displayName'),
      ])
      .where('blockerId', '=', userId),
  {
    columns: ['blocks.createdAt', 'blockedId'],
    direction: 'desc',
    getKey: (block) => [block.createdAt, block.userId],
  },
);

export function listBlocks(
  context: UserContext,
  { cursor }: PageQuery,
): Promise<Page<Serializable<Block>>> {
  return blocksQuery.fetchPage(context, cursor);
}
