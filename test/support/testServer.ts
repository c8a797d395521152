import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DEMO_LOCATION } from '@/dev/seed/demoLocation';
import { createDevServer, type DevServer } from '@/dev/server/devServer';

import { createTestDatabase } from './testDatabase';

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Starts the real server on loopback, with its own empty database and photo directory. */
export async function startTestServer(configureServer?: (server: DevServer) => Promise<void>) {
  const database = await createTestDatabase();
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'jianglin-photos-'));
  const server = await createDevServer(database.url, photoDirectory);
  await configureServer?.(server);
  return {
    ...server,
    photoDirectory,
    url: await server.app.listen({ host: '127.0.0.1', port: 0 }),
    /** Where the builders put workers and requests unless told otherwise. */
    location: DEMO_LOCATION,
    stop: async () => {
      await server.app.close();
      await database.drop();
      await rm(photoDirectory, { recursive: true });
    },
  };
}
