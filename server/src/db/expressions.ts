import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';

import { type Database, ROW_COUNT } from './database';

/** For `where('id', '=', matchAnyId(ids))`: one statement text for a list of any length. */
export function matchAnyId(ids: readonly string[]): RawBuilder<string> {
  return sql`any(${ids}::uuid[])`;
}

export async function countRows<Schema, TableName extends keyof Schema>(
  db: Database,
  query: SelectQueryBuilder<Schema, TableName, object>,
): Promise<number> {
  const { rows } = await sql<{ rowCount: number }>`
    select ${ROW_COUNT} as row_count from ${query} as counted`.execute(db);
  return rows[0]?.rowCount ?? 0;
}
