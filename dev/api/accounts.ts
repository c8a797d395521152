import type { Role } from '@jianglin/contract';
import { findOrCreateUser, grantRole } from '@jianglin/server/accounts/users';
import { createSession } from '@jianglin/server/auth/sessions';
import type { Clock } from '@jianglin/server/core/ports';
import type { Database } from '@jianglin/server/db/database';

import { ApiClient } from './apiClient';

export interface ServerAccess {
  url: string;
  db: Database;
  clock: Clock;
}

export class Account extends ApiClient {
  constructor(
    baseUrl: string,
    override readonly token: string,
    readonly id: string,
    readonly phone: string,
  ) {
    super(baseUrl, token);
  }
}

/** Signs the E.164 `phone` in through the database, so that no code limit is used up. */
export async function createAccount(
  { url, db, clock }: ServerAccess,
  phone: string,
  roles: Role[],
): Promise<Account> {
  const now = clock.getNow();
  const userId = await findOrCreateUser({ db, now, language: 'zh' }, phone);
  for (const role of roles) await grantRole({ db }, userId, role);
  return new Account(url, await createSession({ db, now }, userId), userId, phone);
}
