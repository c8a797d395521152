import { sql } from 'kysely';

import type { TestServer } from '@/test/support/testServer';

/** Foreign keys are checked when a statement ends, so the order of `statements` does not matter. */
function combineStatements(statements: string[]) {
  const clauses = statements.map((statement, index) => `step_${index} as (${statement})`);
  return sql.raw(`with ${clauses.join(', ')} select`);
}

/** Copies every table, and returns a function that puts the copied rows back. */
export async function saveDatabaseSnapshot({ db, runDueTasks }: TestServer) {
  await runDueTasks();
  const { rows: tables } = await sql<{ name: string }>`
    select tablename as name from pg_tables where schemaname = 'public'`.execute(db);
  await sql`create schema snapshot`.execute(db);
  for (const { name } of tables) {
    await sql.raw(`create table snapshot.${name} as table ${name}`).execute(db);
  }
  const deletion = combineStatements(tables.map(({ name }) => `delete from ${name}`));
  const insertion = combineStatements(
    tables.map(({ name }) => `insert into ${name} overriding system value table snapshot.${name}`),
  );

  return async () => {
    // A task that is still working could deadlock with the deletion.
    await runDueTasks();
    await db.transaction().execute(async (transaction) => {
      await deletion.execute(transaction);
      await insertion.execute(transaction);
    });
  };
}
