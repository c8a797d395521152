import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';

import { type Database, ROW_COUNT } from './database';
import type { Operand } from './precompiledQuery';

/** The subquery hides the array's length, for which PostgreSQL would plan each call afresh. */
export function matchAnyElement<Element>(array: RawBuilder<Element[]>): RawBuilder<Element> {
  return sql`any(array(select unnest(${array})))`;
}

/** For `where('id', '=', matchAnyId(ids))`: one statement text for a list of any length. */
export function matchAnyId(ids: Operand<readonly string[]>): RawBuilder<string> {
  return matchAnyElement(sql`${ids}::uuid[]`);
}

export async function countRows<Schema, TableName extends keyof Schema>(
  db: Database,
  query: SelectQueryBuilder<Schema, TableName, object>,
): Promise<number> {
  const { rows } = await sql<{ rowCount: number }>`
    select ${ROW_COUNT} as row_count from ${query} as counted`.execute(db);
  return rows[0]?.rowCount ?? 0;
}

/** For a `chat_threads` row: the counterpart's messages after the read position. */
export const UNREAD_MESSAGE_COUNT = sql<number>`(
  select count(*)::int from messages
  where messages.order_id = chat_threads.order_id
    and sequence > read_sequence and sender_id = counterpart_id)`;
