import { defineConfig } from 'vitest/config';

/** Needs rclone, so it is a project of its own, outside `npm test`. */
const S3_TEST_PATH = 'test/server/production/s3.test.ts';

const serverTestOptions = {
  globalSetup: 'test/support/globalSetup.ts',
  testTimeout: 120_000,
  hookTimeout: 120_000,
  expect: { poll: { timeout: 30_000, interval: 20 } },
};

export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    // Importing the server again for each file would take longer than most files' tests.
    isolate: false,
    unstubEnvs: true,
    projects: [
      { extends: true, test: { name: 'unit', include: ['test/{contract,lib}/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['test/server/**/*.test.ts'],
          exclude: [S3_TEST_PATH],
          ...serverTestOptions,
        },
      },
      { extends: true, test: { name: 's3', include: [S3_TEST_PATH], ...serverTestOptions } },
    ],
  },
});
