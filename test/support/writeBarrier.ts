import type { Database } from '@jianglin/server/db/database';
import { sql } from 'kysely';
import { expect } from 'vitest';

/** Holds every signed-in write at its first statement, which locks a row of `users`. Reads pass. */
export async function blockUserWrites(db: Database) {
  const transaction = await db.startTransaction().execute();
  await sql`lock table users in exclusive mode`.execute(transaction);

  async function countBlockedWrites() {
    const { rows } = await sql`
      select from pg_locks
      where relation = 'users'::regclass and not granted
        and database = (select oid from pg_database where datname = current_database())
    `.execute(transaction);
    return rows.length;
  }

  return {
    waitForWrites: async (writeCount: number) => {
      await expect.poll(countBlockedWrites, { interval: 2 }).toBeGreaterThanOrEqual(writeCount);
    },
    release: () => transaction.commit().execute(),
  };
}
