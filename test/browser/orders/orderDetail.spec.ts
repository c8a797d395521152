import { advanceOrder } from '@/dev/api/scenarios';

import { acceptChange, proposeChange, reviewOrder, uploadJpeg } from '../../support/apiActions';
import { createOrder } from '../../support/builders';
import { expect, test } from '../support/fixtures';
import { getTimelineStep, openOrderPages, pressDialogButton } from './orderPages';

test("acceptance check 7: the order shows the worker's name, photo, rating and badge", async ({
  server,
  openApp,
}) => {
  const { customer, worker, order: pastOrder } = await createOrder(server, { status: 'completed' });
  await reviewOrder(customer, pastOrder.id, 4);
  const avatarUrl = await uploadJpeg(worker, 'avatar');
  await worker.callRoute('updateMe', { body: { displayName: 'Zhang', avatarUrl } });
  const { order } = await createOrder(server, { customer, worker });

  const page = await openApp({ account: customer, path: `order/${order.id}` });

  const workerCard = page.getByRole('group', { name: 'The worker' });
  for (const text of ['Zhang', '4.0', 'Verified', 'Tap repair']) {
    await expect(workerCard.getByText(text, { exact: true })).toBeVisible();
  }
  await expect(workerCard.locator('img')).toBeVisible();
  await expect(workerCard.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
});

test("the customer's phone confirms the worker only after the right door code", async ({
  server,
  openApp,
}) => {
  const { customerPage, workerPage } = await openOrderPages(openApp, await createOrder(server));
  const shownText = await customerPage.getByRole('img', { name: 'Door code' }).innerText();
  const doorCode = shownText.replace(/\D/g, '');
  await workerPage.getByRole('button', { name: 'Enter door code' }).click();
  const codeInput = workerPage.getByRole('textbox', { name: 'Door code' });

  await codeInput.fill(doorCode === '0000' ? '1111' : '0000');
  await pressDialogButton(workerPage, 'Check code');
  await expect(workerPage.getByText('That is not the code. 4 tries left')).toBeVisible();
  await expect(customerPage.getByText('A wrong code was entered. 4 tries left')).toBeVisible();

  await codeInput.fill(doorCode);
  await pressDialogButton(workerPage, 'Check code');
  await expect(customerPage.getByText('Identity confirmed', { exact: true })).toBeVisible();
  await expect(getTimelineStep(workerPage, 'Door code confirmed')).toBeVisible();
});

test("Call dials the relay with the order's extension for both parties", async ({
  server,
  openApp,
}) => {
  const booking = await createOrder(server);
  const pages = await openOrderPages(openApp, booking);

  for (const page of Object.values(pages)) {
    await page.getByRole('button', { name: 'Call', exact: true }).click();
    await expect(page.getByRole('dialog', { name: 'Dialer' })).toContainText(
      `400-000-0001,${booking.order.number}`,
    );
  }
});

test('a finished order is shared as text, without the street line', async ({ server, openApp }) => {
  const booking = await createOrder(server, { quote: { warrantyDays: 90 } });
  const { customer, worker, request, order } = booking;
  const change = await proposeChange(worker, order.id, { priceCny: 260 });
  await acceptChange(customer, change.id);
  await advanceOrder(booking, order, 'completed');
  const page = await openApp({ account: customer, path: `order/${order.id}` });

  await page.getByRole('button', { name: 'Share job record' }).click();

  const sharedText = page.getByRole('dialog', { name: 'Share' });
  await expect(sharedText).toContainText(`Order number: ${order.number}`);
  await expect(sharedText).toContainText('Price history: ¥180 → ¥260');
  await expect(sharedText).toContainText(/Warranty ends: \d+ \w+ \d{4}/);
  await expect(sharedText).not.toContainText(request.addressLine);
});
