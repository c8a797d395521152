import { expect, test } from 'vitest';

import { createVerifiedWorker } from '@/test/support/builders';
import { DAY_SECONDS, HOUR_SECONDS } from '@/test/support/clockControl';
import { startServerForFile } from '@/test/support/serverPerFile';

const server = await startServerForFile();

test.for([
  { table: 'signInCodes', days: 1 },
  { table: 'idempotencyKeys', days: 1 },
  { table: 'notifications', days: 30 },
  { table: 'sessions', days: 90 },
  { table: 'deviceTokens', days: 90 },
] as const)('rows of $table are deleted at the end of day $days', async ({ table, days }) => {
  const worker = await createVerifiedWorker(server);
  await worker.callRoute('requestSignInCode', { body: { phone: worker.phone } });
  await worker.callRoute('registerDevice', {
    body: { token: worker.id, platform: 'android' },
    headers: { 'idempotency-key': 'key' },
  });
  const rows = server.db.selectFrom(table).selectAll();

  await server.advanceClock(days * DAY_SECONDS - HOUR_SECONDS);
  expect(await rows.execute()).not.toEqual([]);

  await server.advanceClock(HOUR_SECONDS + 1);
  expect(await rows.execute()).toEqual([]);
});
