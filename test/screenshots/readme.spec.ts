import sharp from 'sharp';

import { colors } from '@/lib/theme';

import { expect, test } from '../browser/support/fixtures';
import { openScreen, seedScreenTour } from '../browser/support/screenTour';

const OUTPUT_PATH = 'docs/screenshots.png';

test(`write ${OUTPUT_PATH}`, async ({ server, openApp }) => {
  const { customer, worker } = await seedScreenTour(server);
  const screens = [
    { account: customer.account, link: customer.links.home },
    { account: customer.account, link: customer.links.postRequest },
    { account: worker.account, link: worker.links.jobFeed },
    { account: customer.account, link: customer.links.requestDetail },
    { account: customer.account, link: customer.links.orderWithProposal },
  ];

  const screenshots = [];
  for (const { account, link } of screens) {
    await account.callRoute('markNotificationsRead', { body: {} });
    const page = await openApp({ account, language: 'zh', deviceScaleFactor: 2 });
    await openScreen(page, link);
    await page.waitForLoadState('networkidle');
    await expect(page.getByRole('alert')).toHaveCount(0);
    screenshots.push(await page.screenshot());
  }

  const join = { across: screens.length, shim: 24, background: colors.border };
  await sharp(screenshots, { join })
    .resize({ width: 2400 })
    .png({ palette: true })
    .toFile(OUTPUT_PATH);
});
