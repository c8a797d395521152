import { expect, type Page } from '@playwright/test';

export async function openSheet(page: Page, buttonName: string) {
  await page.getByRole('button', { name: buttonName }).first().click();
  await expect(page.getByRole('dialog').getByRole('button').first()).toBeInViewport({ ratio: 1 });
}

/** Escape is the browser's equivalent of Android's back button. */
export async function closeSheet(page: Page) {
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
