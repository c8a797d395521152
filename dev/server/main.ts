import path from 'node:path';

import { migrateDatabase } from '@jianglin/server/db/migrate';

import { seedDemoData } from '../seed/seedDemoData';
import { TEST_LOGINS } from '../seed/testLogins';
import { createDevServer } from './devServer';
import { createDatabaseIfMissing, getDevDatabaseUrl, runAsAdministrator } from './localDatabase';

const PHOTO_DIRECTORY = path.resolve(import.meta.dirname, '../../.data/photos');

function prepareDatabase(databaseUrl: string): Promise<void> {
  return runAsAdministrator(async (client) => {
    // Held until the connection ends, so that concurrent dev servers seed once.
    await client.query('select pg_advisory_lock(hashtext($1))', [databaseUrl]);
    await createDatabaseIfMissing(client, databaseUrl);
    await migrateDatabase(databaseUrl);
    await seedDemoData(await createDevServer(databaseUrl, PHOTO_DIRECTORY));
  });
}

function printInstructions(apiUrl: string): void {
  console.log(`\nJianglin API: ${apiUrl}`);
  if (process.env.APP_URL) console.log(`Jianglin app: ${process.env.APP_URL}`);
  console.log('\nTest logins (demo data). Ask for a code in the app, and it is printed here.');
  for (const { phone, description } of Object.values(TEST_LOGINS))
    console.log(`  ${phone}  ${description}`);
  console.log('Any other mobile number makes a new account.\n');
}

async function startDevServer(): Promise<void> {
  const databaseUrl = getDevDatabaseUrl();
  await prepareDatabase(databaseUrl);
  const { app, sms, mail } = await createDevServer(databaseUrl, PHOTO_DIRECTORY);
  sms.onMessage = ({ to, params }) => console.log(`Sign-in code for ${to}: ${params.code}`);
  mail.onMessage = ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`);
  printInstructions(
    await app.listen({
      host: process.env.DEV_HOST ?? 'localhost',
      port: Number(process.env.PORT ?? 3000),
    }),
  );
}

await startDevServer().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
