import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/chromium';

export default defineConfig({
  projects: [
    { name: 'browser', testDir: 'test/browser' },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
  globalSetup: './test/browser/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    // Not China's zone, so that any use of the device's zone shows.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
});
