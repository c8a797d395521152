import type { Page } from '@playwright/test';

export async function decideWithReason(page: Page, buttonLabel: string, presetReason: string) {
  await page.getByRole('button', { name: buttonLabel }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('radio', { name: presetReason }).click();
  await sheet.getByRole('button', { name: buttonLabel }).click();
}
