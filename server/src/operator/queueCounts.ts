import type { QueueCounts } from '@jianglin/contract';
import { type RawBuilder, sql } from 'kysely';

import type { Context } from '../core/context';
import { ROW_COUNT } from '../db/database';
import type { Tables } from '../db/tables';

function countCases(table: keyof Tables, column: string, value: string): RawBuilder<number> {
  return sql`(
    select ${ROW_COUNT} from ${sql.table(table)} where ${sql.ref(column)} = ${sql.lit(value)})`;
}

export function getQueueCounts({ db }: Context): Promise<QueueCounts> {
  return db
    .selectNoFrom([
      countCases('workerProfiles', 'verification', 'pending').as('workers'),
      countCases('orders', 'status', 'disputed').as('disputes'),
      countCases('reports', 'status', 'open').as('reports'),
      countCases('certificates', 'status', 'pending').as('certificates'),
      countCases('flags', 'status', 'open').as('flags'),
    ])
    .executeTakeFirstOrThrow();
}
