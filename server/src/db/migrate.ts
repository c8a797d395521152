import { Kysely, PostgresDialect } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';
import pg from 'pg';

import { createInitialSchema } from './migrations/001-schema';
import { installCatalogue } from './migrations/002-catalogue';
import { addRequestRevisions } from './migrations/003-request-revisions';
import { createSecretKeyCheck } from './migrations/004-secret-key-check';

/** Append only: a released migration never changes. */
const MIGRATIONS: Record<string, Migration> = {
  '001-schema': { up: createInitialSchema },
  '002-catalogue': { up: installCatalogue },
  '003-request-revisions': { up: addRequestRevisions },
  '004-secret-key-check': { up: createSecretKeyCheck },
};

/** Safe in concurrent processes: Kysely's migrator holds an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  const db = new Kysely<unknown>({ dialect: new PostgresDialect({ pool }) });
  try {
    const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
    const { error } = await migrator.migrateToLatest();
    if (error) throw error;
  } finally {
    await db.destroy();
  }
}
