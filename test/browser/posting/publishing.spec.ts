import { findDistrict } from '@jianglin/contract';

import { createUser, publishRequest } from '../../support/builders';
import { expect, test } from '../support/fixtures';
import {
  createReturningCustomer,
  DESCRIPTION,
  getDescriptionField,
  getPublishButton,
  getTapRepairPath,
  listRequests,
  publishForm,
} from './postingSteps';

test('acceptance check 2: a description of 5 characters blocks publishing', async ({
  server,
  openApp,
}) => {
  const customer = await createReturningCustomer(server);
  const page = await openApp({ account: customer, path: await getTapRepairPath(server) });

  await getDescriptionField(page).fill('Leaks');
  await page.getByLabel('Budget (optional)').fill('180');
  await getPublishButton(page).click();

  await expect(page.getByRole('alert').getByText('Write at least 10 characters')).toBeInViewport();
  expect(await listRequests(customer)).toEqual([]);
});

test('acceptance check 12: a sixth open request is refused with the limit', async ({
  server,
  openApp,
}) => {
  const customer = await createReturningCustomer(server);
  for (let index = 0; index < 5; index += 1) await publishRequest(server, customer);
  const page = await openApp({ account: customer, path: await getTapRepairPath(server) });

  await getDescriptionField(page).fill(DESCRIPTION);
  await getPublishButton(page).click();

  await expect(page.getByRole('dialog')).toContainText('the limit of 5 open requests');
  expect(await listRequests(customer)).toHaveLength(5);
});

test('with location denied, the centre of the picked district is stored', async ({
  server,
  openApp,
}) => {
  const customer = await createUser(server, 'customer');
  // Granting one permission denies every other.
  const page = await openApp({
    account: customer,
    path: await getTapRepairPath(server),
    permissions: ['camera'],
  });

  await getDescriptionField(page).fill(DESCRIPTION);
  await page.getByRole('textbox', { name: 'Street address' }).fill('江南大道 1 号');
  await page.getByRole('button', { name: 'Use my location' }).click();
  const picker = page.getByRole('dialog', { name: 'Choose a district' });
  await expect(picker).toContainText('Location access is off');
  await picker.getByRole('searchbox').fill('binjiang');
  await picker.getByRole('button', { name: /^Binjiang District/ }).click();
  await publishForm(page);

  const centre = findDistrict('330108');
  expect(await listRequests(customer)).toMatchObject([
    { district: '330108', lat: centre?.lat, lng: centre?.lng, isApproximate: true },
  ]);
});

test('a pinyin keyboard commits two characters at 498', async ({ server, openApp }) => {
  const customer = await createReturningCustomer(server);
  const page = await openApp({ account: customer, path: await getTapRepairPath(server) });
  const typedText = '水'.repeat(498);
  await getDescriptionField(page).fill(typedText);

  const session = await page.context().newCDPSession(page);
  for (let length = 1; length <= 'loushui'.length; length += 1) {
    await session.send('Input.imeSetComposition', {
      text: 'loushui'.slice(0, length),
      selectionStart: length,
      selectionEnd: length,
    });
  }
  await expect(getDescriptionField(page)).toHaveValue(`${typedText}loushui`);
  await session.send('Input.insertText', { text: '漏水' });
  await publishForm(page);

  expect(await listRequests(customer)).toMatchObject([{ description: `${typedText}漏水` }]);
});

test('a double tap publishes one request', async ({ server, openApp }) => {
  const customer = await createReturningCustomer(server);
  const page = await openApp({ account: customer, path: await getTapRepairPath(server) });
  await getDescriptionField(page).fill(DESCRIPTION);

  await getPublishButton(page).dblclick();
  await page.waitForURL('**/request/*');

  expect(await listRequests(customer)).toHaveLength(1);
});

test('a retry after a lost answer publishes one request', async ({ server, openApp }) => {
  const customer = await createReturningCustomer(server);
  const page = await openApp({ account: customer, path: await getTapRepairPath(server) });
  await getDescriptionField(page).fill(DESCRIPTION);
  await page.route(
    '**/requests',
    async (route) => {
      await route.fetch();
      await route.abort('connectionreset');
    },
    { times: 1 },
  );

  await getPublishButton(page).click();
  await expect(page.getByText('The server cannot be reached')).toBeVisible();
  const [request] = await listRequests(customer);
  await publishForm(page);

  expect(await listRequests(customer)).toMatchObject([{ id: request?.id }]);
});
