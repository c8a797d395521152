import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import sharp from 'sharp';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { fetchPhoto, getPhotoStatus, uploadJpeg } from '@/test/support/apiActions';
import { createJpeg, createUser } from '@/test/support/builders';
import { createDeployment, switchServer } from '@/test/support/deployment';

const S3_ENVIRONMENT = {
  PHOTO_DIRECTORY: undefined,
  S3_BUCKET: 'photos',
  S3_REGION: 'test-region',
  S3_ACCESS_KEY_ID: 'test-key-id',
  S3_SECRET_ACCESS_KEY: 'test-secret-key',
  S3_FORCE_PATH_STYLE: 'true',
};

async function startS3Server() {
  const { S3_BUCKET, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY } = S3_ENVIRONMENT;
  const directory = await mkdtemp(path.join(tmpdir(), 'jianglin-s3-'));
  await mkdir(path.join(directory, S3_BUCKET));
  const options = ['--addr=127.0.0.1:0', `--auth-key=${S3_ACCESS_KEY_ID},${S3_SECRET_ACCESS_KEY}`];
  const child = spawn('rclone', ['serve', 's3', ...options, directory]);
  await once(child, 'spawn');
  let output = '';
  child.stderr.on('data', (data) => (output += data));
  const [url] = await vi.waitUntil(() => /http:\/\/127\.0\.0\.1:\d+\//.exec(output), 60_000);
  return {
    url,
    child,
    listFiles: () => readdir(directory, { recursive: true }),
    stop: async () => {
      child.kill('SIGKILL');
      await rm(directory, { recursive: true });
    },
  };
}

const s3Server = await startS3Server();
afterAll(s3Server.stop);
const deployment = await createDeployment();
afterAll(deployment.stop);
const environment = { ...S3_ENVIRONMENT, S3_ENDPOINT: s3Server.url };
const [server, secondServer] = await Promise.all([
  deployment.startServer(environment),
  deployment.startServer(environment),
]);

async function countObjects(photoUrl: string) {
  const filePaths = await s3Server.listFiles();
  return filePaths.filter((filePath) => filePath.includes(path.basename(photoUrl))).length;
}

test.for(['request', 'id'] as const)(
  'one server serves the %s photo that another stored',
  async (purpose) => {
    const user = await createUser(server, 'customer');
    const photoUrl = await user.uploadPhoto(purpose, await createJpeg(320, 240));

    const response = await fetchPhoto(switchServer(user, secondServer), photoUrl);

    expect(await sharp(await response.arrayBuffer()).metadata()).toMatchObject({
      width: 320,
      height: 240,
    });
  },
);

test("deleting an account deletes its photos' objects", async () => {
  const user = await createUser(server, 'customer');
  const photoUrl = await uploadJpeg(user, 'avatar');
  expect(await countObjects(photoUrl)).toBe(2);

  await user.callRoute('deleteMe');

  await expect.poll(() => countObjects(photoUrl)).toBe(0);
});

test('an upload with wrong credentials fails', async () => {
  const misconfiguredServer = await deployment.startServer({
    ...environment,
    S3_SECRET_ACCESS_KEY: 'wrong-key',
  });
  const user = await createUser(misconfiguredServer, 'customer');

  await expect(uploadJpeg(user, 'avatar')).rejects.toMatchObject({
    status: expect.toBeOneOf([500, 503]),
  });
});

test('a store that stops answering fails the download instead of hanging it', async () => {
  const user = await createUser(server, 'customer');
  const photoUrl = await uploadJpeg(user, 'avatar');
  s3Server.child.kill('SIGSTOP');
  onTestFinished(() => void s3Server.child.kill('SIGCONT'));

  expect(await getPhotoStatus(user, photoUrl)).toBeGreaterThanOrEqual(500);
});
