import { sql } from 'kysely';

import { revokeAllSessions } from '../auth/sessions';
import type { Database } from '../db/database';
import { findOrCreateUser, grantRole } from './users';

/** Creates the account when the E.164 `phone` has none. No route grants this role. */
export async function grantOperatorRole(db: Database, phone: string): Promise<void> {
  const user = await db
    .selectFrom('users')
    .select('language')
    .where('phone', '=', phone)
    .executeTakeFirst();
  const language = user?.language ?? 'zh';
  const userId = await findOrCreateUser({ db, now: new Date(), language }, phone);
  await grantRole({ db }, userId, 'operator');
}

/** Also signs the account out. Resolves to false when `phone` is not an operator's. */
export async function revokeOperatorRole(db: Database, phone: string): Promise<boolean> {
  const user = await db
    .updateTable('users')
    .set({ roles: sql`array_remove(roles, 'operator')` })
    .where('phone', '=', phone)
    .where(sql<boolean>`'operator' = any(roles)`)
    .returning('id')
    .executeTakeFirst();
  if (user) await revokeAllSessions({ db }, user.id);
  return user !== undefined;
}
