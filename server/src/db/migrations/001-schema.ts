import { type Kysely, sql } from 'kysely';

import { ACCOUNT_TABLES } from './initialSchema/accounts';
import { MARKETPLACE_TABLES } from './initialSchema/marketplace';
import { MESSAGING_TABLES } from './initialSchema/messaging';
import { ORDER_TABLES } from './initialSchema/orders';

export async function createInitialSchema(db: Kysely<unknown>): Promise<void> {
  for (const statements of [ACCOUNT_TABLES, MARKETPLACE_TABLES, ORDER_TABLES, MESSAGING_TABLES]) {
    await sql.raw(statements).execute(db);
  }
}
