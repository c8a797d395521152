import path from 'node:path';

import { afterAll, expect, test } from 'vitest';

import { ApiClient } from '@/dev/api/apiClient';
import { createDeployment } from '@/test/support/deployment';
import { runServerToExit } from '@/test/support/serverProcess';

const deployment = await createDeployment('template0');
const { environment } = deployment;
afterAll(deployment.stop);

test('each missing setting is named, with what it should hold', async () => {
  const { exitCode, stderr } = await runServerToExit({});

  const names = stderr
    .trim()
    .split('\n')
    .map((line) => /^(\w+) is missing: expected (?!Invalid)/.exec(line)?.[1]);
  expect(names.sort()).toEqual(Object.keys(environment).sort());
  expect(exitCode).toBe(1);
});

test('each invalid setting is named, without its value', async () => {
  const { stderr } = await runServerToExit({
    ...environment,
    DATABASE_URL: 'mysql://user:password@127.0.0.1/jianglin',
    SECRET_KEY: 'short-secret',
    WEBHOOK_SECRET: `whsec_${'a'.repeat(33)}`,
    SMS_WEBHOOK_URL: 'not a URL',
    TRUSTED_PROXIES: 'true',
    PORT: '70000',
  });

  expect(stderr.trim().split('\n')).toEqual([
    'DATABASE_URL is invalid: expected a postgres:// URL',
    'SECRET_KEY is invalid: expected a random secret of at least 32 characters',
    'WEBHOOK_SECRET is invalid: expected "whsec_" followed by at least 24 random bytes in base64',
    'SMS_WEBHOOK_URL is invalid: expected an http(s) URL',
    expect.stringMatching(/^TRUSTED_PROXIES is invalid: expected comma-separated IP addresses/),
    'PORT is invalid: expected a TCP port',
  ]);
});

test('a bucket needs the other S3 settings in place of a directory', async () => {
  const { stderr } = await runServerToExit({
    ...environment,
    PHOTO_DIRECTORY: undefined,
    S3_BUCKET: 'photos',
  });

  expect(stderr.match(/^\w+(?= is missing)/gm)).toEqual([
    'S3_ENDPOINT',
    'S3_REGION',
    'S3_ACCESS_KEY_ID',
    'S3_SECRET_ACCESS_KEY',
  ]);
});

test('a photo directory that does not exist stops the start', async () => {
  const PHOTO_DIRECTORY = path.join(environment.PHOTO_DIRECTORY, 'mistyped');

  expect(await runServerToExit({ ...environment, PHOTO_DIRECTORY })).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^PHOTO_DIRECTORY is unusable: ENOENT.*\n$/),
  });
});

test('a database that does not exist stops the start', async () => {
  const databaseUrl = new URL(environment.DATABASE_URL);
  databaseUrl.pathname += '_mistyped';

  expect(await runServerToExit({ ...environment, DATABASE_URL: databaseUrl.href })).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^DATABASE_URL is unusable: .*_mistyped.*\n$/),
  });
});

test('three processes that start together on an empty database migrate it once', async () => {
  const servers = await Promise.all(Array.from({ length: 3 }, () => deployment.startServer()));

  for (const { url } of servers) {
    const { groups } = await new ApiClient(url).callRoute('getCatalogue');
    expect(groups).toHaveLength(12);
  }
});

test('a secret key other than that of an earlier start stops the start', async () => {
  await deployment.startServer();

  expect(await runServerToExit({ ...environment, SECRET_KEY: 'x'.repeat(32) })).toMatchObject({
    exitCode: 1,
    stderr: 'SECRET_KEY is unusable: it differs from the key recorded in this database\n',
  });
});
