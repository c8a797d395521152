import type { Locator } from '@playwright/test';
import { createOrder } from '../support/builders';
import { expect, test as appTest } from './support/fixtures';

const test = appTest.extend<{ sheet: Locator }>({
  /** A sheet whose content is taller than the screen. */
  async sheet({ server, openApp }, provide) {
    const { customer, order } = await createOrder(server, { status: 'awaiting_confirmation' });
    const page = await openApp({
      account: customer,
      path: `order/${order.id}`,
      isLargeText: true,
      viewport: { width: 320, height: 568 },
    });
    await page.getByRole('button', { name: /dispute/i }).click();
    await provide(page.getByRole('dialog'));
  },
});

test("a long sheet's button is in view without scrolling", async ({ sheet }) => {
  await expect(sheet.getByRole('button', { name: /dispute/i })).toBeInViewport({ ratio: 1 });
});

test('a long sheet scrolls to the error of a field that is not text', async ({ sheet }) => {
  await sheet.getByRole('button', { name: /dispute/i }).click();

  await expect(sheet.getByRole('alert')).toBeInViewport({ ratio: 1 });
});
