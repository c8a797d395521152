import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDatabase } from '@jianglin/server/db/database';

import { Account } from '@/dev/api/accounts';
import { DEMO_LOCATION } from '@/dev/seed/demoLocation';

import { type Environment, type ServerProcess, startServerProcess } from './serverProcess';
import { createTestDatabase } from './testDatabase';
import { startWebhookReceiver } from './webhookReceiver';

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;
export type DeployedServer = Awaited<ReturnType<Deployment['startServer']>>;

function generateSecret() {
  return randomBytes(32).toString('base64');
}

/** A database, a photo directory and a gateway, shared by any number of production processes. */
export async function createDeployment(templateName?: string) {
  const database = await createTestDatabase(templateName);
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'jianglin-photos-'));
  const webhookSecret = `whsec_${generateSecret()}`;
  const gateway = await startWebhookReceiver(webhookSecret);
  // A lost connection also rejects the query that needed it, which fails the test.
  const db = createDatabase(database.url, () => {});
  const processes: ServerProcess[] = [];
  const environment = {
    DATABASE_URL: database.url,
    SECRET_KEY: generateSecret(),
    RELAY_SECRET: generateSecret(),
    WEBHOOK_SECRET: webhookSecret,
    SMS_WEBHOOK_URL: `${gateway.url}/sms`,
    MAIL_WEBHOOK_URL: `${gateway.url}/mail`,
    PUSH_WEBHOOK_URL: `${gateway.url}/push`,
    OPERATOR_EMAIL: 'operators@example.com',
    HOTLINE_NUMBER: '400-000-0000',
    RELAY_NUMBER: '400-000-0001',
    COMPANY_NAME: '测试公司',
    ICP_FILING_NUMBER: '测试ICP备00000000号',
    TRUSTED_PROXIES: 'none',
    PHOTO_DIRECTORY: photoDirectory,
  };

  return {
    db,
    environment,
    gateway,
    /** The result can be passed to the builders as their `server`. */
    startServer: async (overrides: Environment = {}) => {
      const serverProcess = await startServerProcess({ ...environment, PORT: '0', ...overrides });
      processes.push(serverProcess);
      return { ...serverProcess, db, clock: { getNow: () => new Date() }, location: DEMO_LOCATION };
    },
    stop: async () => {
      await Promise.all(processes.map((serverProcess) => serverProcess.stop('SIGKILL')));
      await Promise.all([gateway.stop(), db.destroy(), rm(photoDirectory, { recursive: true })]);
      await database.drop();
    },
  };
}

/** Returns the same session, calling the server at `url`. */
export function switchServer({ token, id, phone }: Account, { url }: { url: string }) {
  return new Account(url, token, id, phone);
}
