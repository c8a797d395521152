import { publishRequest } from '../../support/builders';
import { expect, test } from '../support/fixtures';
import { choosePhoto, getCameraButton, uploadPhoto } from '../support/photos';
import {
  createReturningCustomer,
  DESCRIPTION,
  getDescriptionField,
  getPublishButton,
  getTapRepairPath,
  listRequests,
  publishForm,
} from './postingSteps';

test('acceptance check 11: offline, requests are cached, Publish is disabled and the draft persists', async ({
  server,
  openApp,
}) => {
  const customer = await createReturningCustomer(server);
  const request = await publishRequest(server, customer);
  const page = await openApp({ account: customer });
  const requestCard = page.getByRole('button', { name: request.description });
  await page.getByRole('heading', { name: 'Active orders' }).waitFor();
  await page.getByRole('tab', { name: 'Post Request' }).click();
  await getDescriptionField(page).fill(DESCRIPTION);
  await page.getByRole('button', { name: 'Back' }).click();

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'My Requests' }).click();
  await expect(page.getByRole('tab', { name: 'Active' })).toBeVisible();
  await expect(page.getByRole('status').getByText('You are offline')).toBeVisible();
  await expect(requestCard).toBeVisible();

  await page.getByRole('tab', { name: 'Post Request' }).click();
  await expect(getPublishButton(page)).toBeDisabled();
  await expect(page.getByText('Reconnect to the internet to do this')).toBeVisible();
  await expect(getDescriptionField(page)).toHaveValue(DESCRIPTION);
});

test('a draft comes back after a reload with its uploaded and its local photo', async ({
  server,
  openApp,
}) => {
  const customer = await createReturningCustomer(server);
  const page = await openApp({ account: customer, path: await getTapRepairPath(server) });
  await getDescriptionField(page).fill(DESCRIPTION);
  await uploadPhoto(getCameraButton(page));
  await expect(page.getByText('Uploading')).toBeHidden();
  // The second upload gets no answer, so that photo exists only on the device.
  await page.route('**/uploads', () => {}, { times: 1 });
  await Promise.all([page.waitForRequest('**/uploads'), choosePhoto(getCameraButton(page))]);

  await page.goto('/');
  await Promise.all([
    page.waitForResponse('**/uploads'),
    page.getByRole('button', { name: 'Continue your draft' }).click(),
  ]);
  await expect(page.getByText('Uploading')).toBeHidden();
  await publishForm(page);

  expect(await listRequests(customer)).toMatchObject([
    { description: DESCRIPTION, photoUrls: [expect.any(String), expect.any(String)] },
  ]);
});

test('a photo that fails after 3 retries is marked and can be removed', async ({
  server,
  openApp,
}) => {
  const customer = await createReturningCustomer(server);
  const page = await openApp({ account: customer, path: await getTapRepairPath(server) });
  let attemptCount = 0;
  await page.route('**/uploads', (route) => {
    attemptCount += 1;
    return route.fulfill({ status: 502 });
  });
  await getDescriptionField(page).fill(DESCRIPTION);

  await choosePhoto(getCameraButton(page));
  await expect(page.getByText('Upload failed')).toBeVisible();
  expect(attemptCount).toBe(4);

  await page.getByRole('button', { name: 'Remove photo 1' }).click();
  await publishForm(page);
  expect(await listRequests(customer)).toMatchObject([{ photoUrls: [] }]);
});
