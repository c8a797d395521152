import { createOrder, createQuotedRequest } from '@/test/support/builders';

import { expect, test } from '../support/fixtures';
import { sendMessages } from './chatSetup';

test('a notification opens its screen and becomes read', async ({ server, openApp }) => {
  const { customer, request } = await createQuotedRequest(server);
  const page = await openApp({ account: customer, path: 'messages' });

  await page.getByRole('button', { name: 'Notifications, 1 unread' }).click();
  await page.getByRole('button', { name: /You have a new quote.*Unread/ }).click();

  await expect(page).toHaveURL(`/request/${request.id}`);
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText("You're up to date")).toBeVisible();
});

test("opening an order marks its notifications as read, and no other request's", async ({
  server,
  openApp,
}) => {
  const { customer } = await createOrder(server, { status: 'in_progress' });
  await createQuotedRequest(server, { customer });
  const page = await openApp({ account: customer });
  await expect(page.getByRole('button', { name: 'Notifications, 3 unread' })).toBeVisible();

  await page.getByRole('button', { name: 'In progress' }).click();
  await page.getByRole('heading', { name: 'Work is under way' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
});

test('the inbox is filtered, marked read and emptied', async ({ server, openApp }) => {
  const { customer } = await createOrder(server, { status: 'in_progress' });
  const page = await openApp({ account: customer, path: 'inbox' });
  const quoteNotice = page.getByRole('button', { name: /^You have a new quote/ });

  await page.getByRole('button', { name: 'Mark all read' }).click();
  await expect(page.getByText("You're up to date")).toBeVisible();

  await page.getByRole('radio', { name: 'Orders' }).click();
  await page.getByRole('button', { name: 'Manage' }).click();
  await page.getByRole('button', { name: 'Dismiss: Work has started' }).click();
  await page.getByRole('button', { name: 'Show all' }).click();

  await quoteNotice.hover();
  await page.mouse.down();
  await page.mouse.move(0, (await quoteNotice.boundingBox())!.y + 30, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await expect
    .poll(async () => (await customer.callRoute('listNotifications', {})).items)
    .toEqual([]);
});

test('a switched-off setting stops the push but not the inbox row', async ({ server, openApp }) => {
  const { customer, worker, order } = await createOrder(server);
  const page = await openApp({ account: customer, path: 'inbox' });
  await page.getByRole('button', { name: 'Notification settings' }).click();
  await page.getByRole('switch', { name: 'Chat messages' }).click();
  await expect
    .poll(async () => (await customer.callRoute('getMe', {})).notificationSettings.chat)
    .toBe(false);
  await page.getByRole('button', { name: 'Back' }).click();

  await sendMessages(worker, order.id, { text: 'I am downstairs' });
  await expect(page.getByRole('button', { name: /You have a new message.*Unread/ })).toBeVisible();
  expect(await page.getByRole('alert').count()).toBe(0);

  await worker.callRoute('changeOrderStatus', {
    params: { id: order.id },
    body: { status: 'in_progress' },
  });
  await expect(page.getByRole('alert')).toContainText('Work has started');
  await server.runDueTasks();
  expect(server.push.messages.flat()).toMatchObject([{ data: { type: 'order_started' } }]);
});
