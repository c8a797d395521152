import type { Page } from '@playwright/test';

import { createUser, generatePhone } from '../support/builders';
import type { TestServer } from '../support/testServer';
import { pressDialogButton } from './orders/orderPages';
import { expect, test } from './support/fixtures';
import { uploadPhoto } from './support/photos';

const DESCRIPTION = '水管爆了，正在大量漏水';
const ADDRESS_LINE = '测试路 18 号 502 室';
const RESEND_INTERVAL_SECONDS = 60;

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

function expectText(page: Page, text: string) {
  return expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
}

async function signIn(page: Page, server: TestServer, phone: string) {
  await pressButton(page, '跳过');
  await pressButton(page, '同意并继续');
  await page.getByRole('textbox', { name: '手机号' }).fill(phone.replace('+86', ''));
  await pressButton(page, '获取验证码');
  const codeField = page.getByRole('textbox', { name: '验证码' });
  await codeField.waitFor();
  await codeField.fill(String(server.findLastCode(phone)));
}

async function pickCurrentLocation(page: Page) {
  await pressButton(page, '使用当前位置');
  await page.getByRole('dialog').getByRole('button', { name: '西湖区' }).first().click();
}

async function publishRequest(page: Page) {
  await pressButton(page, /^我要找师傅/);
  await pressButton(page, '水管漏水');
  await page.getByRole('checkbox', { name: DESCRIPTION }).click();
  await page.getByRole('textbox', { name: '详细地址' }).fill(ADDRESS_LINE);
  await pickCurrentLocation(page);
  await pressButton(page, '立即发布');
}

async function submitOnboarding(page: Page) {
  await pressButton(page, /^我是师傅/);
  await page.getByRole('textbox', { name: '真实姓名' }).fill('王测试');
  await page.getByRole('checkbox', { name: '同意用我的身份证照片做实名核验' }).click();
  const idPhotoField = page.getByRole('group', { name: '身份证人像面' });
  await uploadPhoto(idPhotoField.getByRole('button', { name: '拍照' }));
  await pressButton(page, /^会做的活儿/);
  await page.getByRole('searchbox').fill('水管');
  await page.getByRole('checkbox', { name: '水管维修' }).click();
  await pressButton(page, /^完成/);
  await pickCurrentLocation(page);
  await pressButton(page, '提交审核');
}

async function sendChatText(page: Page, text: string) {
  await pressButton(page, /^发消息/);
  await page.getByRole('textbox', { name: '消息内容' }).fill(text);
  await pressButton(page, '发送');
}

test('a job goes from first sign-in to review on three phones, in Chinese', async ({
  server,
  openApp,
}) => {
  test.slow();
  // Only the server grants the operator role. Creating the account uses up a sign-in code.
  const operator = await createUser(server, 'operator');
  server.clock.addSeconds(RESEND_INTERVAL_SECONDS);
  const phoneOptions = {
    language: 'zh' as const,
    geolocation: { latitude: server.location.lat, longitude: server.location.lng },
    permissions: ['geolocation', 'camera'],
  };
  const customerPage = await openApp(phoneOptions);
  const workerPage = await openApp(phoneOptions);
  const operatorPage = await openApp(phoneOptions);

  await test.step('the customer publishes a request', async () => {
    await signIn(customerPage, server, generatePhone());
    await publishRequest(customerPage);
    await expectText(customerPage, '等待师傅报价');
  });

  await test.step('the worker applies', async () => {
    await signIn(workerPage, server, generatePhone());
    await submitOnboarding(workerPage);
    await expectText(workerPage, '资料审核中');
  });

  await test.step('the operator approves the worker', async () => {
    await signIn(operatorPage, server, operator.phone);
    await pressButton(operatorPage, /王测试/);
    await pressButton(operatorPage, '通过');
    await expectText(operatorPage, '没有待审核的师傅');
  });

  await test.step('the worker quotes without seeing the address', async () => {
    await workerPage.getByRole('button', { name: DESCRIPTION }).click();
    await workerPage.getByRole('textbox', { name: '我的报价' }).fill('260');
    await pressButton(workerPage, '发送报价');
    await expectText(workerPage, '等客户选师傅');
    await expect(workerPage.getByText(ADDRESS_LINE)).toHaveCount(0);
  });

  await test.step('the customer chooses the quote', async () => {
    await pressButton(customerPage, '选这位师傅');
    await pressDialogButton(customerPage, '确定选择');
    await expectText(customerPage, '等待师傅上门');
    await pressButton(workerPage, '查看订单');
    await expectText(workerPage, ADDRESS_LINE);
  });

  await test.step('they chat', async () => {
    await sendChatText(customerPage, '总阀已经关了');
    await sendChatText(workerPage, '二十分钟就到');
    await expectText(workerPage, '总阀已经关了');
    await expectText(customerPage, '二十分钟就到');
    await pressButton(customerPage, /查看订单/);
    await pressButton(workerPage, /查看订单/);
  });

  await test.step('the worker starts and completes the work', async () => {
    await pressButton(workerPage, '开始施工');
    await pressDialogButton(workerPage, '开工');
    await expectText(customerPage, '师傅正在施工');
    await pressButton(workerPage, '我已完工');
    await pressDialogButton(workerPage, '请客户验收');
  });

  await test.step('the customer confirms and reviews', async () => {
    await pressButton(customerPage, '确认完成');
    await expect(customerPage.getByRole('dialog')).toContainText('¥260');
    await pressDialogButton(customerPage, '确认');
    await pressButton(customerPage, '去评价');
    await customerPage.getByRole('radio', { name: '5 星' }).click();
    await customerPage.getByRole('textbox', { name: '评价内容' }).fill('来得快，没加价');
    await pressButton(customerPage, '提交评价');
    await expectText(workerPage, '这单已完成');
    await expectText(workerPage, '来得快，没加价');
  });
});
