import { randomUUID } from 'node:crypto';

import type { Account } from './api/accounts';

interface StorageEntry {
  name: string;
  value: string;
}

/** Returns the localStorage entries with which the browser app starts signed in as `account`. */
export async function createSignedInStorage(
  account: Account,
  isLargeText = false,
): Promise<StorageEntry[]> {
  const session = {
    user: await account.callRoute('getMe'),
    preferredRole: null,
    pushToken: randomUUID(),
  };
  return [
    { name: 'preferences', value: JSON.stringify({ hasConsented: true, isLargeText }) },
    { name: 'secret:session-token', value: account.token },
    { name: 'file:session.json', value: JSON.stringify(session) },
  ];
}
