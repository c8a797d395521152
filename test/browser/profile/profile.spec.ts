import type { Locator } from '@playwright/test';

import { createUser, publishRequest } from '../../support/builders';
import { expect, test } from '../support/fixtures';
import { uploadPhoto } from '../support/photos';

function getFontSize(text: Locator) {
  return text.evaluate((element) => parseFloat(getComputedStyle(element).fontSize));
}

test('a new name and photo show in Profile', async ({ server, openApp }) => {
  const customer = await createUser(server, 'customer');
  const page = await openApp({ account: customer, path: 'profile' });
  await page.getByRole('button', { name: 'Edit profile' }).click();

  await uploadPhoto(page.getByRole('button', { name: 'From album' }));
  await page.getByRole('textbox', { name: 'Name' }).fill('林测试');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('button', { name: '林测试' }).locator('img')).toBeVisible();
  expect((await customer.callRoute('getMe')).avatarUrl).toMatch(/^\/uploads\//);
});

test('a customer adds the worker role and switches back', async ({ server, openApp }) => {
  const page = await openApp({ account: await createUser(server, 'customer'), path: 'profile' });

  await page.getByRole('button', { name: 'Become a worker' }).click();
  await page.getByRole('button', { name: 'Add role' }).click();
  await expect(page.getByRole('textbox', { name: 'Real name' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByRole('tab', { name: 'Job Feed', selected: true })).toBeVisible();
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Switch to customer' }).click();

  await expect(page.getByRole('tab', { name: 'Home', selected: true })).toBeVisible();
});

test('the large-text switch gives body text of 18 or more', async ({ server, openApp }) => {
  const customer = await createUser(server, 'customer');
  const request = await publishRequest(server, customer);
  const page = await openApp({ account: customer, path: `request/${request.id}` });
  const description = page.getByText(request.description).filter({ visible: true });
  expect(await getFontSize(description)).toBeLessThan(18);

  await page.goto('/profile');
  await page.getByRole('switch', { name: 'Large text' }).check();
  await page.goto(`/request/${request.id}`);

  expect(await getFontSize(description)).toBeGreaterThanOrEqual(18);
});
