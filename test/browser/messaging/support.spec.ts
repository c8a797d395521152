import { createUser } from '@/test/support/builders';

import { expect, test } from '../support/fixtures';

test('a search finds an answer, and the hotline dials', async ({ server, openApp }) => {
  const customer = await createUser(server, 'customer');
  const { hotline } = await customer.callRoute('getAppConfig', {});
  const page = await openApp({ account: customer, path: 'support' });

  await page.getByRole('searchbox', { name: 'Search questions' }).fill('Alipay');
  await page.getByRole('button', { name: 'How is the job paid for?' }).click();
  await expect(page.getByText('Jianglin only records the price')).toBeVisible();

  await page.getByRole('button', { name: /hotline/i }).click();
  await expect(page.getByRole('dialog', { name: 'Dialer' })).toContainText(hotline);
});
