/* Writes this release's fixture for storedData.test.ts. It needs pg_dump; the test does not. */

import { execFileSync } from 'node:child_process';
import { cp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { buildRoutePath, ROUTES } from '@jianglin/contract';

import type { Account } from '@/dev/api/accounts';
import { CURRENT_JOBS, PAST_JOBS } from '@/dev/seed/demoJobs';
import { type DemoAccounts, seedAccounts, uploadDemoPhoto } from '@/dev/seed/seedAccounts';
import { seedJob } from '@/dev/seed/seedJobs';
import { version } from '@/package.json';
import { DAY_SECONDS } from '@/test/support/clockControl';
import { connectSocket } from '@/test/support/sockets';
import { createTemplateDatabase } from '@/test/support/templateDatabase';
import { startTestServer, type TestServer } from '@/test/support/testServer';

import { fetchAnswer, type FixtureManifest } from './answers';

const NOTICE = 'Demo data: every person, address, photo, token and key here is invented.';
const OUTPUT_DIRECTORY = path.join(__dirname, 'fixtures', version);

const LIST_ROUTES = {
  customer: [
    ROUTES.getMe,
    ROUTES.listRequests,
    ROUTES.listAddresses,
    ROUTES.listBlocks,
    ROUTES.listNotifications,
  ],
  plumber: [ROUTES.getMe, ROUTES.listFeed, ROUTES.listCertificates, ROUTES.getBadges],
  operator: [ROUTES.listWorkerCases, ROUTES.listReportCases, ROUTES.listFlagCases],
};

async function seedFixtureData(server: TestServer) {
  server.clock.addSeconds(-4 * DAY_SECONDS);
  const accounts = await seedAccounts(server);
  for (const job of PAST_JOBS) await seedJob(server, accounts, job);
  await server.advanceClock(4 * DAY_SECONDS);
  for (const job of CURRENT_JOBS) await seedJob(server, accounts, job);

  const { customer, rejected } = accounts;
  await customer.callRoute('blockUser', { body: { userId: rejected.id } });
  const [{ orderId }] = (await customer.callRoute('listThreads')).items;
  const photoUrl = await uploadDemoPhoto(customer, 'chat');
  const socket = await connectSocket(customer);
  await socket.emitWithAck('chat:send', {
    orderId,
    clientId: 'demo',
    text: '到了请按门铃 🔔',
    photoUrl,
  });
  socket.close();
  await server.runDueTasks();
  return accounts;
}

async function listOrderPaths(customer: Account) {
  const { items } = await customer.callRoute('listThreads');
  return items.flatMap(({ orderId: id }) => [
    buildRoutePath('getOrder', { id }),
    buildRoutePath('listMessages', { id }),
  ]);
}

/** Also records each photo that an answer refers to. */
async function recordAnswers(account: Account, urlPaths: string[]) {
  const answers: Record<string, object> = {};
  for (const urlPath of urlPaths) answers[urlPath] = await fetchAnswer(account, urlPath);
  for (const photoUrl of JSON.stringify(answers).match(/\/uploads\/[\w-]+/g) ?? []) {
    for (const urlPath of [photoUrl, `${photoUrl}?size=thumbnail`]) {
      answers[urlPath] = await fetchAnswer(account, urlPath);
    }
  }
  return answers;
}

async function createManifest(
  server: TestServer,
  accounts: DemoAccounts,
): Promise<FixtureManifest> {
  const answers: FixtureManifest['answers'] = {};
  for (const name of ['customer', 'plumber', 'operator'] as const) {
    const urlPaths: string[] = LIST_ROUTES[name].map((route) => route.path);
    if (name === 'customer') urlPaths.push(...(await listOrderPaths(accounts.customer)));
    answers[accounts[name].token] = await recordAnswers(accounts[name], urlPaths);
  }
  const writtenAt = server.clock.getNow().toISOString();
  return { notice: NOTICE, writtenAt, secretKey: server.settings.secretKey, answers };
}

/** Plain SQL that any driver and PostgreSQL version can run: no psql command, COPY or SET. */
function dumpDatabase(databaseUrl: string) {
  const options = ['--no-owner', '--no-privileges', '--rows-per-insert=1000', '--encoding=UTF8'];
  const dump = execFileSync('pg_dump', [...options, databaseUrl], { encoding: 'utf8' });
  return `-- ${NOTICE}\n${dump.replace(/^((--|\\|SET ).*)?\n/gm, '')}`;
}

async function writeFixture() {
  const dropTemplateDatabase = await createTemplateDatabase();
  const server = await startTestServer();
  try {
    const manifest = await createManifest(server, await seedFixtureData(server));
    const dump = dumpDatabase(server.databaseUrl);
    await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
    await cp(server.photoDirectory, path.join(OUTPUT_DIRECTORY, 'photos'), { recursive: true });
    await writeFile(path.join(OUTPUT_DIRECTORY, 'database.sql'), dump);
    await writeFile(path.join(OUTPUT_DIRECTORY, 'manifest.json'), JSON.stringify(manifest));
    console.log(`Wrote ${path.relative('.', OUTPUT_DIRECTORY)}`);
  } finally {
    await server.stop();
    await dropTemplateDatabase();
  }
}

void writeFixture();
