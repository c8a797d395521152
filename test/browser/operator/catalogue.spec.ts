import { createUser, publishRequest } from '../../support/builders';
import { expect, test } from '../support/fixtures';

test('a deactivated trade leaves posting, and an existing request still shows it', async ({
  server,
  openApp,
}) => {
  const customer = await createUser(server, 'customer');
  const request = await publishRequest(server, customer);
  const { groups } = await customer.callRoute('getCatalogue');
  const group = groups.find(({ key }) => key === 'water_repair');
  const customerPage = await openApp({ account: customer, path: `trade-group/${group?.id}` });
  const tradeButton = customerPage.getByRole('button', { name: 'Tap repair' });
  await expect(tradeButton).toBeVisible();
  const page = await openApp({
    account: await createUser(server, 'operator'),
    path: 'catalogue-editor',
  });

  await page.getByRole('button', { name: 'Water repair' }).click();
  await page.getByRole('switch', { name: 'Tap repair' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Deactivate' }).click();

  await expect(page.getByRole('switch', { name: 'Tap repair' })).not.toBeChecked();
  await expect(tradeButton).toBeHidden();
  await customerPage.goto(`/request/${request.id}`);
  await expect(
    customerPage.getByText('Tap repair').filter({ visible: true }).first(),
  ).toBeVisible();
});
