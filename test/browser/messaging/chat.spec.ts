import type { Page } from '@playwright/test';

import { createOrder } from '@/test/support/builders';

import { expect, test } from '../support/fixtures';
import { choosePhoto } from '../support/photos';
import { insertHistory, sendMessages } from './chatSetup';

async function sendText(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(getBubble(page, text)).toBeInViewport();
}

async function sendPhoto(page: Page, buttonName: string) {
  await choosePhoto(page.getByRole('button', { name: buttonName }));
  await expect(page.getByRole('button', { name: 'View photo from you' })).toBeVisible();
}

function getBubble(page: Page, text: string | RegExp) {
  return page.getByRole('log').getByText(text, { exact: true });
}

function getReceivedPhoto(page: Page, senderName: string) {
  return page.getByRole('button', { name: `View photo from ${senderName}` }).locator('img');
}

/** Rows are recycled, so their order on screen can differ from their order in the DOM. */
function listTextsFromTop(page: Page, pattern: RegExp) {
  return getBubble(page, pattern).evaluateAll((elements) =>
    elements
      .sort((first, second) => first.getBoundingClientRect().y - second.getBoundingClientRect().y)
      .map((element) => element.textContent),
  );
}

async function scrollUpTo(page: Page, text: string) {
  await page.getByRole('log').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -400);
    await expect(getBubble(page, text)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

test('text and photos go both ways, and count as unread until the chat is opened', async ({
  server,
  openApp,
}) => {
  const { customer, worker, order } = await createOrder(server);
  const customerPage = await openApp({ account: customer, path: `order/${order.id}/chat` });
  const workerPage = await openApp({ account: worker, path: 'messages' });

  await sendText(customerPage, '水龙头 <b>还在</b> 滴水');
  await sendPhoto(customerPage, 'Take photo');
  await expect(workerPage.getByRole('tab', { name: 'Messages, 2 unread' })).toBeVisible();
  await workerPage.getByRole('button', { name: '[Photo] 2 unread' }).click();
  await expect(getBubble(workerPage, '水龙头 <b>还在</b> 滴水')).toBeVisible();
  await expect(getReceivedPhoto(workerPage, order.customer.displayName)).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );
  await expect(customerPage.getByText('Read', { exact: true })).toBeVisible();

  await sendText(workerPage, 'This is the part that I need');
  await sendPhoto(workerPage, 'From album');
  await expect(getBubble(customerPage, 'This is the part that I need')).toBeVisible();
  await expect(getReceivedPhoto(customerPage, order.worker.displayName)).not.toHaveJSProperty(
    'naturalWidth',
    0,
  );

  await workerPage.goBack();
  await expect(workerPage.getByRole('tab', { name: 'Messages', exact: true })).toBeVisible();
});

test('messages written on both sides of a dropped connection arrive once, in order', async ({
  server,
  openApp,
}) => {
  const { customer, worker, order } = await createOrder(server);
  const path = `order/${order.id}/chat`;
  const customerPage = await openApp({ account: customer, path });
  const workerPage = await openApp({ account: worker, path });
  await sendText(customerPage, 'Line 1');
  await expect(getBubble(workerPage, 'Line 1')).toBeVisible();

  await customerPage.context().setOffline(true);
  await expect(customerPage.getByText('Reconnecting')).toBeVisible();
  await sendMessages(worker, order.id, { text: 'Line 2' });
  await sendText(customerPage, 'Line 3');
  await sendText(customerPage, 'Line 4');
  await customerPage.context().setOffline(false);

  await expect(customerPage.getByText('Reconnecting')).toBeHidden();
  for (const page of [customerPage, workerPage]) {
    await expect
      .poll(() => listTextsFromTop(page, /^Line/))
      .toEqual(['Line 1', 'Line 2', 'Line 3', 'Line 4']);
  }
});

test('queued messages are sent after a reload, without the chat being opened', async ({
  server,
  openApp,
}) => {
  const { customer, worker, order } = await createOrder(server);
  const path = `order/${order.id}/chat`;
  const workerPage = await openApp({ account: worker, path });
  const customerPage = await openApp({ account: customer, path });
  const customerContext = customerPage.context();
  await expect(customerPage.getByText('Say hello')).toBeVisible();
  await customerContext.setOffline(true);
  await expect(customerPage.getByText('Reconnecting')).toBeVisible();
  await sendText(customerPage, 'Line 1');
  await sendPhoto(customerPage, 'From album');
  await sendText(customerPage, 'Line 2');

  await customerPage.goto('about:blank');
  await customerContext.setOffline(false);
  await customerPage.goto('/home');

  await expect.poll(() => listTextsFromTop(workerPage, /^Line/)).toEqual(['Line 1', 'Line 2']);
  const { items } = await worker.callRoute('listMessages', { params: { id: order.id } });
  expect(items.map(({ text }) => text)).toEqual(['Line 2', null, 'Line 1']);
});

test('scrolling up pages back to the first message', async ({ server, openApp }) => {
  const { customer, order } = await createOrder(server);
  await insertHistory(server, order, 90);
  const page = await openApp({ account: customer, path: `order/${order.id}/chat` });
  await expect(getBubble(page, 'Message 90')).toBeInViewport();

  await scrollUpTo(page, 'Message 1');

  expect((await listTextsFromTop(page, /^Message \d+$/)).slice(0, 3)).toEqual([
    'Message 1',
    'Message 2',
    'Message 3',
  ]);
});

test('a message that arrives while reading back is announced and stays unread', async ({
  server,
  openApp,
}) => {
  const { customer, worker, order } = await createOrder(server);
  await insertHistory(server, order, 30);
  const page = await openApp({ account: customer, path: `order/${order.id}/chat` });
  await expect(getBubble(page, 'Message 30')).toBeInViewport();
  await scrollUpTo(page, 'Message 1');
  const getUnreadCount = async () => (await customer.callRoute('getBadges', {})).unreadMessageCount;

  await sendMessages(worker, order.id, { text: 'I am downstairs' });
  const pill = page.getByRole('button', { name: '1 new message' });
  await expect(pill).toBeVisible();
  expect(await getUnreadCount()).toBe(1);

  await pill.click();
  await expect(getBubble(page, 'I am downstairs')).toBeInViewport();
  await expect.poll(getUnreadCount).toBe(0);
});
