import { getChinaDate, LIMITS, type WorkerDetail, type WorkerSummary } from '@jianglin/contract';
import { type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { QueryContext, UserContext } from '../core/context';
import { selectDisplayName } from '../core/displayName';
import { createNotFoundError } from '../core/errors';
import { type Operand, precompileQuery } from '../db/precompiledQuery';
import type { Tables } from '../db/tables';

const KEPT_QUOTE_PERCENT = sql<number | null>`
  case when completed_job_count >= ${sql.lit(LIMITS.keptQuoteMinJobCount)}
    then 100 * kept_quote_count / completed_job_count end`;

export function selectWorkerSummary(
  { db, language }: QueryContext,
  workerId: Operand<string>,
): SelectQueryBuilder<Tables, 'workerProfiles' | 'users', WorkerSummary> {
  return db
    .selectFrom('workerProfiles')
    .innerJoin('users', 'users.id', 'workerProfiles.userId')
    .select(['userId', 'avatarUrl', 'verification', 'tradeIds'])
    .select(['ratingAvg', 'ratingCount', 'completedCount', 'completedJobCount'])
    .select([
      selectDisplayName('users', language).as('displayName'),
      sql<boolean>`users.deleted_at is not null`.as('isDeleted'),
      KEPT_QUOTE_PERCENT.as('keptQuotePercent'),
    ])
    .where('userId', '=', workerId);
}

const workerDetailQuery = precompileQuery(
  (context: QueryContext<{ workerId: string; today: string }>) => {
    const { db, userId, workerId, today } = context;
    const validCertificates = db
      .selectFrom('certificates')
      .select(({ fn }) => ['kind', fn.max('expiresOn').as('expiresOn')])
      .where('workerId', '=', workerId)
      .where('status', '=', 'verified')
      .where('expiresOn', '>=', today)
      .groupBy('kind')
      .orderBy('kind');
    const isBlocked = sql<boolean>`exists (
    select from blocks where blocker_id = ${userId} and blocked_id = ${workerId})`;
    return selectWorkerSummary(context, workerId)
      .select(['bio', 'ratingDistribution', isBlocked.as('isBlocked')])
      .select(jsonArrayFrom(validCertificates).as('certificates'))
      .where('deletedAt', 'is', null);
  },
);

export function getWorkerDetail(context: UserContext, workerId: string): Promise<WorkerDetail> {
  const input = { ...context, workerId, today: getChinaDate(context.now) };
  return workerDetailQuery.executeTakeFirstOrThrow(input, createNotFoundError);
}
