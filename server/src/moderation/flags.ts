import {
  type FlagInput,
  type FlagResolution,
  LIMITS,
  type Page,
  type PageQuery,
} from '@jianglin/contract';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';
import { v7 as createId } from 'uuid';

import { recordAuditEntry } from '../core/auditLog';
import type { QueryContext, UserContext } from '../core/context';
import { selectDisplayName } from '../core/displayName';
import { ApiError, createNotFoundError } from '../core/errors';
import type { Row } from '../db/database';
import { countRows } from '../db/expressions';
import { getCreationKey, precompilePagedQuery } from '../db/pagination';
import { publishOperatorQueueChange } from '../realtime/events';
import { blockUser } from './blocks';
import { getFlagSubject, maskFlagSubject } from './flagSubjects';

type FlagRow = Row<'flags'>;

/** Flagging the same text again while the first flag is open replaces the reason. */
export async function createFlag(
  context: UserContext,
  { shouldBlockAuthor, ...input }: FlagInput,
): Promise<FlagRow> {
  const { db, now, userId } = context;
  const subject = await getFlagSubject(context, input);
  const recentFlags = db
    .selectFrom('flags')
    .where('reporterId', '=', userId)
    .where('createdAt', '>', subHours(now, 24));
  if ((await countRows(db, recentFlags)) >= LIMITS.flagsPerDay) throw new ApiError('flag_limit');

  if (shouldBlockAuthor) await blockUser(context, subject.authorId);
  const flag = await db
    .insertInto('flags')
    .values({
      ...input,
      ...subject,
      id: createId(),
      reporterId: userId,
      status: 'open',
      createdAt: now,
    })
    .onConflict((conflict) =>
      conflict
        .columns(['reporterId', 'subjectType', 'subjectId'])
        .where('status', '=', sql.lit('open'))
        .doUpdateSet({ reason: input.reason }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  await publishOperatorQueueChange(context);
  return flag;
}

const flagCasesQuery = precompilePagedQuery(
  ({ db, language }: QueryContext) =>
    db
      .selectFrom('flags')
      .innerJoin('users', 'users.id', 'flags.authorId')
      .selectAll('flags')
      .select(selectDisplayName('users', language).as('authorName'))
      .where('status', '=', sql.lit('open')),
  { columns: ['flags.createdAt', 'flags.id'], direction: 'asc', getKey: getCreationKey },
);

export function listFlagCases(
  context: UserContext,
  { cursor }: PageQuery,
): Promise<Page<FlagRow & { authorName: string }>> {
  return flagCasesQuery.fetchPage(context, cursor);
}

export async function resolveFlag(
  context: UserContext,
  flagId: string,
  { resolution, shouldMaskText }: FlagResolution,
): Promise<FlagRow> {
  const { db, userId } = context;
  const flag = await db
    .selectFrom('flags')
    .selectAll()
    .where('id', '=', flagId)
    .executeTakeFirstOrThrow(createNotFoundError);
  if (flag.authorId === userId || flag.reporterId === userId) throw new ApiError('own_case');

  if (shouldMaskText) await maskFlagSubject(context, flag);
  const resolvedFlag = await db
    .updateTable('flags')
    .set({ status: 'resolved', resolution })
    .where('id', '=', flagId)
    .where('status', '=', 'open')
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('already_decided'));
  await recordAuditEntry(
    context,
    shouldMaskText ? 'flag_masked' : 'flag_dismissed',
    flagId,
    resolution,
  );
  await publishOperatorQueueChange(context);
  return resolvedFlag;
}
