import { createOrder, createPendingWorker, createUser } from '../../support/builders';
import { expect, test } from '../support/fixtures';
import { decideWithReason } from './decisions';

test('approving opens the next worker, and the approved worker sees the feed at once', async ({
  server,
  openApp,
}) => {
  const worker = await createPendingWorker(server, { realName: '王测试' });
  await createPendingWorker(server, { realName: '李测试' });
  const workerPage = await openApp({ account: worker });
  await expect(workerPage.getByText('Verification pending')).toBeVisible();
  const page = await openApp({ account: await createUser(server, 'operator') });

  await page.getByRole('button', { name: '王测试' }).click();
  await page.getByRole('button', { name: 'Approve' }).click();

  await expect(page.getByRole('heading', { name: '李测试' })).toBeVisible();
  await expect(page.getByText('1 waiting')).toBeVisible();
  await expect(workerPage.getByText('No jobs nearby')).toBeVisible();
});

test('a second operator’s decision is refused, and their next case opens', async ({
  server,
  openApp,
}) => {
  const worker = await createPendingWorker(server, { realName: '王测试' });
  await createPendingWorker(server, { realName: '李测试' });
  const firstOperator = await createUser(server, 'operator');
  const page = await openApp({ account: await createUser(server, 'operator') });
  await page.getByRole('button', { name: '王测试' }).click();
  await page.getByRole('button', { name: 'Reject' }).click();
  const sheet = page.getByRole('dialog', { name: 'Reject this worker' });
  await sheet.getByRole('radio', { name: 'The ID has expired' }).click();

  await firstOperator.callRoute('decideVerification', {
    params: { userId: worker.id },
    body: { verification: 'verified' },
  });
  await sheet.getByRole('button', { name: 'Reject' }).click();

  await expect(page.getByRole('alert')).toContainText('This case has already been decided');
  await expect(page.getByRole('heading', { name: '李测试' })).toBeVisible();
  expect((await worker.callRoute('getMe')).worker?.verification).toBe('verified');
});

test('a worker found by phone number is suspended, and sees the reason', async ({
  server,
  openApp,
}) => {
  const { worker, order } = await createOrder(server);
  const workerPage = await openApp({ account: worker });
  const page = await openApp({ account: await createUser(server, 'operator') });
  await page.getByRole('button', { name: 'Look up' }).click();
  await page.getByRole('textbox', { name: 'Order number or mobile number' }).fill(worker.phone);
  await page.getByRole('button', { name: 'Search' }).click();
  await expect(page.getByRole('button', { name: order.number })).toBeVisible();

  await page.getByRole('button', { name: 'Worker · Verified' }).click();
  await decideWithReason(page, 'Suspend', 'Raised the price on site');

  await expect(page.getByRole('button', { name: 'Reinstate' })).toBeVisible();
  await expect(workerPage.getByText('Raised the price on site')).toBeVisible();
});
