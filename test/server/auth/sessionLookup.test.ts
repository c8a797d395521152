import { findSession } from '@jianglin/server/auth/sessionLookup';
import { expect, test } from 'vitest';

import { createUser } from '../../support/builders';
import { startServerForFile } from '../../support/serverPerFile';

const server = await startServerForFile();

test('lookups that share a query each get the session of their own token', async () => {
  const first = await createUser(server, 'customer');
  const second = await createUser(server, 'worker');
  const tokens = [second.token, 'unknown', first.token, second.token];

  const sessions = await Promise.all(tokens.map((token) => findSession(server.db, token)));

  expect(sessions.map((session) => session?.userId)).toEqual([
    second.id,
    undefined,
    first.id,
    second.id,
  ]);
});
