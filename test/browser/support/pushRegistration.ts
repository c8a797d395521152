import { expect } from '@playwright/test';

import type { Account } from '@/dev/api/accounts';

import type { TestServer } from '../../support/testServer';

/** A push reaches only a device that was registered before the notification was created. */
export function waitForPushRegistration({ db }: TestServer, account: Account) {
  const devices = db.selectFrom('deviceTokens').select('token').where('userId', '=', account.id);
  return expect.poll(() => devices.execute()).toHaveLength(1);
}
