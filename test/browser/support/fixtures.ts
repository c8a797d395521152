import type { Language } from '@jianglin/contract';
import {
  test as baseTest,
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
} from '@playwright/test';

import type { Account } from '@/dev/api/accounts';
import { createSignedInStorage } from '@/dev/browserStorage';

import { startTestServer, type TestServer } from '../../support/testServer';
import { serveWebApp } from './webApp';

/** Chromium itself logs every refused or failed request, which tests cause on purpose. */
const NETWORK_LOG_ENTRY = /^(Failed to load resource|WebSocket connection to)/;

interface AppOptions extends BrowserContextOptions {
  /** Without an account, the app starts as a fresh install. */
  account?: Account;
  path?: string;
  language?: Language;
  isLargeText?: boolean;
}

interface Fixtures {
  server: TestServer;
  /** Opens the app on a new phone. The test fails if that app logs an error. */
  openApp: (options?: AppOptions) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the destructuring pattern.
  server: async ({}, provideFixture) => {
    const server = await startTestServer(serveWebApp);
    await provideFixture(server);
    await server.stop();
  },

  openApp: async ({ browser, server }, provideFixture) => {
    const contexts: BrowserContext[] = [];
    const loggedErrors: string[] = [];

    await provideFixture(
      async ({ account, path = '', language = 'en', isLargeText, ...contextOptions } = {}) => {
        const localStorage = account ? await createSignedInStorage(account, isLargeText) : [];
        const context = await browser.newContext({
          baseURL: server.url,
          locale: language === 'en' ? 'en-GB' : 'zh-CN',
          reducedMotion: 'reduce',
          storageState: { cookies: [], origins: [{ origin: server.url, localStorage }] },
          ...contextOptions,
        });
        contexts.push(context);
        context.on('weberror', (webError) => loggedErrors.push(String(webError.error().stack)));
        context.on('console', (message) => {
          if (message.type() === 'error' && !NETWORK_LOG_ENTRY.test(message.text()))
            loggedErrors.push(message.text());
        });
        const page = await context.newPage();
        await page.goto(`/${path}`);
        return page;
      },
    );

    await Promise.all(contexts.map((context) => context.close()));
    expect(loggedErrors).toEqual([]);
  },
});

export { expect };
