import type { Locator } from '@playwright/test';

import { createJpeg } from '../../support/builders';
import { expect } from '../support/fixtures';

/** Takes a photo with the one photo field inside `container`, and waits for its upload. */
export async function takePhoto(container: Locator) {
  const fileChooser = container.page().waitForEvent('filechooser');
  await container.getByRole('button', { name: 'Take photo' }).click();
  const photo = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await createJpeg() };
  const upload = container.page().waitForResponse('**/uploads');
  await (await fileChooser).setFiles(photo);
  await upload;
  await expect(container.getByText('Uploading')).toBeHidden();
}
