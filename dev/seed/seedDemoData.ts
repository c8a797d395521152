import type { DevServer } from '../server/devServer';
import { CURRENT_JOBS, PAST_JOBS } from './demoJobs';
import { seedAccounts } from './seedAccounts';
import { seedJob } from './seedJobs';

const HISTORY_SECONDS = 4 * 24 * 60 * 60;

/** Fills a database that has no users, through the real API, and then closes `devServer`. */
export async function seedDemoData(devServer: DevServer): Promise<void> {
  const { app, db, clock } = devServer;
  const existingUser = await db.selectFrom('users').select('id').limit(1).executeTakeFirst();
  if (!existingUser) {
    clock.addSeconds(-HISTORY_SECONDS);
    const server = { db, clock, url: await app.listen({ host: '127.0.0.1', port: 0 }) };
    const accounts = await seedAccounts(server);
    for (const job of PAST_JOBS) await seedJob(server, accounts, job);
    await devServer.advanceClock(HISTORY_SECONDS);
    for (const job of CURRENT_JOBS) await seedJob(server, accounts, job);
    await devServer.runDueTasks();
  }
  await app.close();
}
