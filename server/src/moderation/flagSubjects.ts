import { type Flag, type FlagSubjectType, MASKED_TEXT } from '@jianglin/contract';
import { sql } from 'kysely';

import type { UserContext } from '../core/context';
import { createNotFoundError } from '../core/errors';
import { countRows } from '../db/expressions';
import { canViewJob } from '../jobs/jobViews';

type SubjectReference = Pick<Flag, 'subjectType' | 'subjectId'>;

interface SubjectSource {
  table: string;
  textColumn: string;
  authorColumn: string;
  canView(context: UserContext, subjectId: string): boolean | Promise<boolean>;
}

async function hasReceivedResponse(
  { db, userId }: UserContext,
  responseId: string,
): Promise<boolean> {
  const response = db
    .selectFrom('responses')
    .innerJoin('requests', 'requests.id', 'responses.requestId')
    .where('responses.id', '=', responseId)
    .where('customerId', '=', userId);
  return (await countRows(db, response)) > 0;
}

async function hasReply({ db }: UserContext, reviewId: string): Promise<boolean> {
  const review = db.selectFrom('reviews').where('id', '=', reviewId).where('reply', 'is not', null);
  return (await countRows(db, review)) > 0;
}

const SUBJECT_SOURCES: Record<FlagSubjectType, SubjectSource> = {
  request: {
    table: 'requests',
    textColumn: 'description',
    authorColumn: 'customerId',
    canView: canViewJob,
  },
  response: {
    table: 'responses',
    textColumn: 'note',
    authorColumn: 'workerId',
    canView: hasReceivedResponse,
  },
  review: {
    table: 'reviews',
    textColumn: 'comment',
    authorColumn: 'authorId',
    canView: () => true,
  },
  reply: { table: 'reviews', textColumn: 'reply', authorColumn: 'workerId', canView: hasReply },
};

/** Returns another person's text, provided that the user can see it. */
export async function getFlagSubject(
  context: UserContext,
  { subjectType, subjectId }: SubjectReference,
): Promise<{ authorId: string; subjectText: string }> {
  const { table, textColumn, authorColumn, canView } = SUBJECT_SOURCES[subjectType];
  const { rows } = await sql<{ authorId: string; subjectText: string }>`
    select ${sql.ref(authorColumn)} as author_id, coalesce(${sql.ref(textColumn)}, '') as subject_text
    from ${sql.table(table)} where id = ${subjectId}`.execute(context.db);
  const [subject] = rows;
  if (!subject || subject.authorId === context.userId || !(await canView(context, subjectId)))
    throw createNotFoundError();
  return subject;
}

export async function maskFlagSubject(
  { db }: UserContext,
  { subjectType, subjectId }: SubjectReference,
): Promise<void> {
  const { table, textColumn } = SUBJECT_SOURCES[subjectType];
  await sql`
    update ${sql.table(table)} set ${sql.ref(textColumn)} = ${MASKED_TEXT}
    where id = ${subjectId} and ${sql.ref(textColumn)} <> ''`.execute(db);
}
