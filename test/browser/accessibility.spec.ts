import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { createUser, generatePhone } from '../support/builders';
import { expect, test } from './support/fixtures';
import { SCREEN_CONTENTS } from './support/screenContents';
import { openScreen, seedScreenTour } from './support/screenTour';
import { closeSheet, openSheet } from './support/sheets';

const SMALL_PHONE = { width: 360, height: 640 };

async function listSeriousFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

for (const role of ['customer', 'worker', 'operator'] as const) {
  test(`each ${role} link opens its screen, and axe finds no serious fault on it or its sheets`, async ({
    server,
    openApp,
  }) => {
    test.slow();
    const { account, links } = (await seedScreenTour(server))[role];
    const page = await openApp({ account, language: 'zh', viewport: SMALL_PHONE });

    for (const [screenName, link] of Object.entries(links)) {
      const { heading, sheetButtons = [] } = SCREEN_CONTENTS[role][screenName];
      await openScreen(page, link);
      await expect(page.getByRole('heading', { name: heading }).first()).toBeVisible();
      expect.soft(await listSeriousFaults(page), screenName).toEqual([]);

      for (const buttonName of sheetButtons) {
        await openSheet(page, buttonName);
        expect.soft(await listSeriousFaults(page), `${screenName}, ${buttonName}`).toEqual([]);
        await closeSheet(page);
      }
    }
  });
}

test("axe finds no serious fault on the catalogue editor's open group or its sheet", async ({
  server,
  openApp,
}) => {
  const account = await createUser(server, 'operator');
  const page = await openApp({ account, path: 'catalogue-editor', viewport: SMALL_PHONE });

  await page.getByRole('button', { name: 'Locks' }).click();
  expect.soft(await listSeriousFaults(page), 'group').toEqual([]);

  await openSheet(page, 'Add a trade');
  expect.soft(await listSeriousFaults(page), 'sheet').toEqual([]);
});

test('axe finds no serious fault on any screen of the first launch', async ({
  server,
  openApp,
}) => {
  const phone = generatePhone();
  const page = await openApp({ viewport: SMALL_PHONE });
  await page.getByRole('button', { name: 'Skip' }).waitFor();
  expect.soft(await listSeriousFaults(page), 'introduction').toEqual([]);

  await openSheet(page, 'Skip');
  expect.soft(await listSeriousFaults(page), 'consent').toEqual([]);

  await page.getByRole('button', { name: 'Agree and continue' }).click();
  await page.getByLabel('Mobile number').fill(phone);
  expect.soft(await listSeriousFaults(page), 'signIn').toEqual([]);

  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Verification code').waitFor();
  expect.soft(await listSeriousFaults(page), 'code').toEqual([]);

  await page.getByLabel('Verification code').fill(String(server.findLastCode(phone)));
  await page.getByRole('button', { name: /^Customer/ }).waitFor();
  expect.soft(await listSeriousFaults(page), 'roleChoice').toEqual([]);
});
