import { cp, mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createDirectoryPhotoStore } from '@jianglin/server/adapters/directoryPhotoStore';
import { createServer } from '@jianglin/server/createServer';
import { migrateDatabase } from '@jianglin/server/db/migrate';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';

import { ApiClient } from '@/dev/api/apiClient';
import { DEV_SETTINGS, RecordingSender } from '@/dev/server/standIns';
import { createTestDatabase } from '@/test/support/testDatabase';

import { fetchAnswer, type FixtureManifest } from './storedData/answers';

const FIXTURES_DIRECTORY = path.join(import.meta.dirname, 'storedData/fixtures');

async function restoreDatabase(fixtureDirectory: string) {
  const database = await createTestDatabase('template0');
  onTestFinished(database.drop);
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query(await readFile(path.join(fixtureDirectory, 'database.sql'), 'utf8'));
  await client.end();
  return database.url;
}

async function restorePhotos(fixtureDirectory: string) {
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'jianglin-photos-'));
  onTestFinished(() => rm(photoDirectory, { recursive: true }));
  await cp(path.join(fixtureDirectory, 'photos'), photoDirectory, { recursive: true });
  return photoDirectory;
}

/** The clock stands at the time of writing, so that nothing in the fixture has expired. */
async function startUpgradedServer(fixtureDirectory: string, manifest: FixtureManifest) {
  const databaseUrl = await restoreDatabase(fixtureDirectory);
  await migrateDatabase(databaseUrl);
  const { app } = await createServer({
    databaseUrl,
    photoStore: createDirectoryPhotoStore(await restorePhotos(fixtureDirectory)),
    settings: { ...DEV_SETTINGS, secretKey: manifest.secretKey },
    clock: { getNow: () => new Date(manifest.writtenAt) },
    sms: new RecordingSender(),
    mail: new RecordingSender(),
    push: new RecordingSender(),
  });
  onTestFinished(() => app.close());
  return app.listen({ host: '127.0.0.1', port: 0 });
}

test.for(await readdir(FIXTURES_DIRECTORY))(
  'the sessions, records and photos that release %s stored open whole',
  async (version) => {
    const fixtureDirectory = path.join(FIXTURES_DIRECTORY, version);
    const manifest: FixtureManifest = JSON.parse(
      await readFile(path.join(fixtureDirectory, 'manifest.json'), 'utf8'),
    );

    const url = await startUpgradedServer(fixtureDirectory, manifest);

    expect.hasAssertions();
    for (const [token, answers] of Object.entries(manifest.answers)) {
      for (const [urlPath, expected] of Object.entries(answers)) {
        expect(await fetchAnswer(new ApiClient(url, token), urlPath), urlPath).toMatchObject(
          expected,
        );
      }
    }
  },
);
