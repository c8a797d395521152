import { migrateDatabase } from '@jianglin/server/db/migrate';

import { createTestDatabase } from './testDatabase';

/** Global set-up for Vitest and Playwright. Returns the teardown. */
export default async function createTemplateDatabase() {
  const template = await createTestDatabase('template0');
  await migrateDatabase(template.url);
  process.env.TEST_TEMPLATE_DATABASE = template.name;
  return template.drop;
}
