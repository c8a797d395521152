import { MASKED_TEXT } from '@jianglin/contract';

import { createJpeg, createOrder, createUser } from '../../support/builders';
import { connectSocket } from '../../support/sockets';
import { expect, test } from '../support/fixtures';
import { decideWithReason } from './decisions';

test('a dispute is resolved after reading its timeline and chat', async ({ server, openApp }) => {
  const { customer, worker, order } = await createOrder(server, { status: 'disputed' });
  const socket = await connectSocket(worker);
  await socket.emitWithAck('chat:send', { orderId: order.id, clientId: '1', text: '我没空返工' });
  socket.disconnect();
  const page = await openApp({ account: await createUser(server, 'operator') });
  await page.getByRole('tab', { name: 'Disputes 1' }).click();
  await page.getByRole('button', { name: order.number }).click();
  await expect(page.getByRole('group', { name: 'Customer’s dispute' })).toContainText(
    '修完当晚又开始漏水',
  );
  await expect(page.getByText('finished work')).toBeVisible();
  await expect(page.getByText('我没空返工')).toBeVisible();

  await decideWithReason(page, 'Cancel order', 'The work was not done as agreed');

  await expect(page.getByText('No open disputes')).toBeVisible();
  expect(await customer.callRoute('getOrder', { params: { id: order.id } })).toMatchObject({
    status: 'cancelled',
    cancelledBy: 'operator',
    cancelReason: 'The work was not done as agreed',
  });
});

test('a report that arrives live is resolved without changing its order', async ({
  server,
  openApp,
}) => {
  const { customer, order } = await createOrder(server, { status: 'in_progress' });
  const params = { id: order.id };
  const page = await openApp({ account: await createUser(server, 'operator') });
  await page.getByRole('tab', { name: 'Reports' }).click();
  await expect(page.getByText('No open reports')).toBeVisible();
  const photoUrls = [await customer.uploadPhoto('order', await createJpeg())];
  await customer.callRoute('reportOrder', { params, body: { reason: '瓷砖被砸裂了', photoUrls } });

  await page.getByRole('button', { name: '瓷砖被砸裂了' }).click();
  await expect(
    page.getByRole('group', { name: 'Customer’s report' }).getByRole('img', { name: 'Photo 1' }),
  ).toBeVisible();
  await decideWithReason(page, 'Resolve report', 'Settled with both parties');

  await expect(page.getByText('No open reports')).toBeVisible();
  expect(await customer.callRoute('getOrder', { params })).toMatchObject({
    status: 'in_progress',
    reports: [{ status: 'resolved', resolution: 'Settled with both parties' }],
  });
});

test('masking a flagged review hides its text and keeps its rating', async ({
  server,
  openApp,
}) => {
  const { customer, worker, order } = await createOrder(server, { status: 'completed' });
  const params = { id: order.id };
  const review = await customer.callRoute('reviewOrder', {
    params,
    body: { rating: 2, comment: '加我微信，更便宜' },
  });
  await worker.callRoute('createFlag', {
    body: { subjectType: 'review', subjectId: review.id, reason: '这是广告' },
  });
  const page = await openApp({ account: await createUser(server, 'operator') });
  await page.getByRole('tab', { name: 'Flags 1' }).click();
  await page.getByRole('button', { name: '加我微信，更便宜' }).click();

  await decideWithReason(page, 'Mask text', 'Advertising or fraud');

  await expect(page.getByText('No open flags')).toBeVisible();
  expect((await worker.callRoute('getOrder', { params })).review).toMatchObject({
    rating: 2,
    comment: MASKED_TEXT,
  });
});
