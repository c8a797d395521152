import { migrateDatabase } from '@jianglin/server/db/migrate';

import { createTestDatabase } from './testDatabase';

/** Creates the database that `createTestDatabase` clones. Returns the function that drops it. */
export async function createTemplateDatabase() {
  const template = await createTestDatabase('template0');
  await migrateDatabase(template.url);
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
