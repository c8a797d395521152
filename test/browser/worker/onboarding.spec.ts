import { decideVerification } from '../../support/apiActions';
import { createUser, publishRequest } from '../../support/builders';
import { expect, test } from '../support/fixtures';
import { getCameraButton, uploadPhoto } from '../support/photos';

test('a worker applies, is rejected, corrects the ID photo and is approved, with no refresh', async ({
  server,
  openApp,
}) => {
  const worker = await createUser(server);
  const request = await publishRequest(server, await createUser(server, 'customer'));
  const page = await openApp({
    account: worker,
    geolocation: { latitude: server.location.lat, longitude: server.location.lng },
    permissions: ['geolocation', 'camera'],
  });
  const idPhotoField = page.getByRole('group', { name: 'ID card, photo side' });

  await page.getByRole('button', { name: /^Worker/ }).click();
  await page.getByRole('textbox', { name: 'Real name' }).fill('王测试');
  await page.getByRole('checkbox', { name: 'I agree to the use of my ID photo' }).click();
  await uploadPhoto(getCameraButton(idPhotoField));
  await page.getByRole('button', { name: 'Submit for verification' }).click();
  await expect(page.getByText('Choose a trade')).toBeInViewport();
  await page.getByRole('button', { name: 'Trades,' }).click();
  await page.getByRole('searchbox').fill('tap');
  await page.getByRole('checkbox', { name: 'Tap repair' }).click();
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Use my location' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Xihu District' }).first().click();
  await page.getByRole('button', { name: 'Increase Service radius' }).click();
  await uploadPhoto(getCameraButton(page.getByRole('group', { name: 'Portrait' })));
  await page.getByRole('button', { name: 'Submit for verification' }).click();

  await expect(page.getByText('Verification pending')).toBeVisible();
  const applicant = await worker.callRoute('getMe', {});
  expect(applicant).toMatchObject({
    avatarUrl: expect.stringContaining('/uploads/'),
    worker: { realName: '王测试', radiusKm: 15, baseLat: server.location.lat },
  });

  await decideVerification(server, worker.id, 'rejected', 'The ID photo is blurred');
  await expect(page.getByText('The ID photo is blurred')).toBeVisible();
  await page.getByRole('button', { name: 'Correct and resubmit' }).click();
  await uploadPhoto(getCameraButton(idPhotoField));
  await page.getByRole('button', { name: 'Resubmit', exact: true }).click();
  await expect(page.getByText('Verification pending')).toBeVisible();
  const corrected = await worker.callRoute('getMe', {});
  expect(corrected.worker?.idPhotoUrl).not.toBe(applicant.worker?.idPhotoUrl);

  await decideVerification(server, worker.id, 'verified');
  await expect(page.getByRole('button', { name: request.description })).toBeVisible();
});
