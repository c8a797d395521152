import { sql } from 'kysely';

import type { TestServer } from './testServer';

/** Returns the names of the tables in which any column holds `value`, as text or as bytes. */
export async function findTablesContaining({ db }: TestServer, value: string) {
  const tableNames: string[] = [];
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`
      select from ${sql.table(name)} as record
      where strpos(record::text, ${value}) > 0
        or strpos(record::text, ${Buffer.from(value).toString('hex')}) > 0`.execute(db);
    if (rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}
