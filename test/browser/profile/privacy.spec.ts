import { json } from 'node:stream/consumers';

import { advanceOrder } from '@/dev/api/scenarios';

import { createOrder, createUser, publishRequest } from '../../support/builders';
import { expect, test } from '../support/fixtures';

test('an active order blocks deletion; afterwards the review stays under "Former user"', async ({
  server,
  openApp,
}) => {
  const { customer, worker, order } = await createOrder(server);
  const page = await openApp({ account: customer, path: 'profile' });
  const sheet = page.getByRole('dialog', { name: 'Delete account' });

  async function requestDeletion() {
    await page.getByRole('button', { name: 'Delete account' }).click();
    await sheet.getByRole('checkbox', { name: 'I understand this cannot be undone' }).check();
    await sheet.getByRole('button', { name: 'Delete my account' }).click();
  }

  await requestDeletion();
  await expect(sheet.getByRole('alert')).toContainText('while an order is active');
  await sheet.getByRole('button', { name: 'Close' }).click();
  await advanceOrder({ customer, worker }, order, 'completed');
  await customer.callRoute('reviewOrder', {
    params: { id: order.id },
    body: { rating: 5, comment: '修得很快' },
  });
  await requestDeletion();

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  const workerPage = await openApp({ account: worker, path: `worker/${worker.id}` });
  await expect(workerPage.getByText('Former user')).toBeVisible();
  await expect(workerPage.getByText('修得很快')).toBeVisible();
});

test('after sign-out, the next user sees nothing of the previous one while offline', async ({
  server,
  openApp,
}) => {
  const previousUser = await createUser(server, 'customer');
  const nextUser = await createUser(server, 'customer');
  const { description } = await publishRequest(server, previousUser);
  const page = await openApp({ account: previousUser, path: 'my-requests' });
  const readStorage = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(readStorage).toContain(description);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(nextUser.phone);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Verification code' });
  await codeField.waitFor();
  await codeField.fill(server.findLastCode(nextUser.phone)!);
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'My Requests' }).click();

  await expect(page.getByRole('status').filter({ hasText: 'You are offline' })).toBeVisible();
  await expect(page.getByText(description)).toHaveCount(0);
  for (const value of [description, previousUser.id, previousUser.phone, previousUser.token]) {
    expect(await readStorage()).not.toContain(value);
  }
});

test('export downloads the user’s own data', async ({ server, openApp }) => {
  const customer = await createUser(server, 'customer');
  const { description } = await publishRequest(server, customer);
  const page = await openApp({ account: customer, path: 'profile' });

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Export my data' }).click();

  expect(await json(await (await download).createReadStream())).toMatchObject({
    user: { phone: customer.phone },
    records: { requests: [{ description }] },
  });
});
