import { getOrder } from '../../support/apiActions';
import { createOrder } from '../../support/builders';
import { advanceToChinaTime } from '../../support/clockControl';
import { expect, test } from '../support/fixtures';
import { getCameraButton, uploadPhoto } from '../support/photos';
import { getTimelineStep, openOrderPages, pressDialogButton } from './orderPages';

test('a proposed price applies only once the other party accepts', async ({ server, openApp }) => {
  const { customerPage, workerPage } = await openOrderPages(openApp, await createOrder(server));
  const workerPrice = workerPage.getByRole('group', { name: 'Price and warranty' });

  await workerPage.getByRole('button', { name: 'Change price' }).click();
  const sheet = workerPage.getByRole('dialog', { name: 'Propose a new price' });
  await sheet.getByLabel('New total price').fill('２６０元');
  await sheet.getByLabel('Reason').fill('The valve has rusted through');
  await uploadPhoto(getCameraButton(sheet));
  await pressDialogButton(workerPage, 'Send proposal');

  const proposal = customerPage.getByRole('group', { name: 'Open proposal' });
  await expect(proposal).toContainText('¥80 more than the agreed ¥180');
  await expect(proposal.getByRole('img', { name: 'Photo 1' })).toBeVisible();
  await expect(workerPrice).toContainText(/Agreed price\s*¥180/);
  await proposal.getByRole('button', { name: 'Accept' }).click();
  await pressDialogButton(customerPage, 'Accept');

  await expect(workerPrice).toContainText(/Agreed price\s*¥260/);
  await expect(getTimelineStep(customerPage, 'The worker proposed a price')).toContainText(
    /Accepted\s*¥180 → ¥260\s*The valve has rusted through/,
  );
});

test('a declined time leaves the agreed time unchanged', async ({ server, openApp }) => {
  await advanceToChinaTime(server, '10:00');
  const booking = await createOrder(server);
  const { customerPage, workerPage } = await openOrderPages(openApp, booking);

  await customerPage.getByRole('button', { name: 'Change time' }).click();
  await customerPage.getByRole('radio', { name: 'Evening 18:00–22:00' }).click();
  await customerPage.getByLabel('Reason').fill('Nobody is home before six');
  await pressDialogButton(customerPage, 'Send proposal');
  const proposal = workerPage.getByRole('group', { name: 'Open proposal' });
  await expect(proposal).toContainText('Today · Evening 18:00–22:00');
  await proposal.getByRole('button', { name: 'Decline' }).click();

  await expect(getTimelineStep(customerPage, 'You proposed a time')).toContainText('Declined');
  expect(await getOrder(booking.customer, booking.order.id)).toMatchObject({ timePref: 'asap' });
});
