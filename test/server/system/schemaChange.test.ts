import { createDatabase } from '@jianglin/server/db/database';
import { expect, onTestFinished, test } from 'vitest';

import { createTestDatabase } from '@/test/support/testDatabase';

test('a query recovers after a migration adds a column to its result', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const db = createDatabase(database.url, () => {});
  onTestFinished(() => db.destroy());
  const query = db.selectFrom('requests').selectAll();
  await query.execute();

  await db.schema.alterTable('requests').addColumn('added', 'text').execute();

  await expect(query.execute()).rejects.toMatchObject({ code: '0A000' });
  expect(await query.execute()).toEqual([]);
});
