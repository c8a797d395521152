import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { createUser } from '../support/builders';
import { expect, test } from './support/fixtures';
import { openScreen, seedScreenTour } from './support/screenTour';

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
  test(`axe finds no serious fault on any ${role} screen`, async ({ server, openApp }) => {
    test.slow();
    const { account, links } = (await seedScreenTour(server))[role];
    const page = await openApp({ account, language: 'zh', viewport: SMALL_PHONE });

    for (const [screenName, link] of Object.entries(links)) {
      await openScreen(page, link);
      await expect(page).toHaveURL(`/${link}`);
      expect.soft(await listSeriousFaults(page), screenName).toEqual([]);
    }
  });
}

test('axe finds no serious fault on the role choice', async ({ server, openApp }) => {
  const page = await openApp({ account: await createUser(server), viewport: SMALL_PHONE });
  await expect(page.getByRole('button', { name: /Customer/ })).toBeVisible();

  expect(await listSeriousFaults(page)).toEqual([]);
});
