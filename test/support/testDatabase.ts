import { randomUUID } from 'node:crypto';

import { getSiblingDatabaseUrl, runAsAdministrator } from '@/dev/server/localDatabase';

/** Clones the migrated template; pass 'template0' for an empty database. */
export async function createTestDatabase(templateName = process.env.TEST_TEMPLATE_DATABASE) {
  const name = `jianglin_test_${randomUUID().replaceAll('-', '')}`;
  await runAsAdministrator((client) =>
    client.query(`create database ${name} template ${templateName} encoding 'UTF8'`),
  );
  // No test crashes PostgreSQL itself, so none needs to wait for the disk.
  await runAsAdministrator((client) =>
    client.query(`alter database ${name} set synchronous_commit = off`),
  );
  return {
    name,
    url: getSiblingDatabaseUrl(name),
    drop: async () => {
      await runAsAdministrator((client) => client.query(`drop database ${name} with (force)`));
    },
  };
}
