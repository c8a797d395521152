import { type Kysely, sql } from 'kysely';

export async function createSecretKeyCheck(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table secret_key_check (fingerprint bytea not null);
    create unique index secret_key_check_one_row on secret_key_check ((true))`.execute(db);
}
