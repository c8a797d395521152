import { LIMITS } from '@jianglin/contract';
import { subHours } from 'date-fns/subHours';
import { sql } from 'kysely';

import { SESSION_LIFETIME_HOURS } from '../auth/sessions';
import type { Context } from '../core/context';

const DELETE_BATCH_SIZE = 10_000;

const RETENTION_RULES = [
  {
    table: 'signInCodes',
    timeColumn: 'createdAt',
    retentionHours: LIMITS.signInCodeRetentionHours,
  },
  {
    table: 'idempotencyKeys',
    timeColumn: 'createdAt',
    retentionHours: LIMITS.idempotencyKeyRetentionHours,
  },
  { table: 'sessions', timeColumn: 'lastUsedAt', retentionHours: SESSION_LIFETIME_HOURS },
  {
    table: 'notifications',
    timeColumn: 'createdAt',
    retentionHours: LIMITS.notificationRetentionDays * 24,
  },
];

export async function deleteStaleRows({ db, now }: Context): Promise<boolean> {
  let hasMoreRows = false;
  for (const { table, timeColumn, retentionHours } of RETENTION_RULES) {
    const { numAffectedRows } = await sql`
      delete from ${sql.table(table)} where ctid = any(array(
        select ctid from ${sql.table(table)}
        where ${sql.ref(timeColumn)} < ${subHours(now, retentionHours)}
        limit ${DELETE_BATCH_SIZE} for update skip locked))`.execute(db);
    hasMoreRows ||= Number(numAffectedRows) === DELETE_BATCH_SIZE;
  }
  return hasMoreRows;
}
