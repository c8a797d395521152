import { expect, type Locator, type Page } from '@playwright/test';

import { createJpeg } from '../../support/builders';

/** Presses a camera or album button, and answers the file chooser that stands in for both. */
export async function choosePhoto(button: Locator) {
  const [fileChooser] = await Promise.all([
    button.page().waitForEvent('filechooser'),
    button.click(),
  ]);
  await fileChooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await createJpeg(),
  });
}

export async function uploadPhoto(button: Locator) {
  const page = button.page();
  await Promise.all([page.waitForResponse('**/uploads'), choosePhoto(button)]);
  await expect(page.getByText(/^(Uploading|上传中)$/)).toBeHidden();
}

export function getCameraButton(container: Locator | Page) {
  return container.getByRole('button', { name: 'Take photo' });
}
