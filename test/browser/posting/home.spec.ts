import { generatePhone } from '../../support/builders';
import { expect, test } from '../support/fixtures';
import { createReturningCustomer, listRequests, publishForm } from './postingSteps';

test('acceptance check 1: a new customer sees the 12 groups and no orders', async ({
  server,
  openApp,
}) => {
  const phone = generatePhone();
  const page = await openApp();

  await page.getByRole('button', { name: 'Skip' }).click();
  await page.getByRole('button', { name: 'Agree and continue' }).click();
  await page.getByLabel('Mobile number').fill(phone.replace('+86', ''));
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByLabel('Verification code');
  await codeField.waitFor();
  await codeField.fill(String(server.findLastCode(phone)));
  await page.getByRole('button', { name: /^Customer/ }).click();

  await expect(page.getByText('No orders yet')).toBeVisible();
  const groups = await server.db.selectFrom('tradeGroups').select('nameEn').execute();
  expect(groups).toHaveLength(12);
  for (const { nameEn } of groups) {
    await expect(page.getByRole('button', { name: nameEn, exact: true })).toBeVisible();
  }
});

test('a returning customer publishes from Home in at most 5 taps with no typing', async ({
  server,
  openApp,
}) => {
  const customer = await createReturningCustomer(server);
  const page = await openApp({ account: customer });
  const eventTypes: string[] = [];
  await page.exposeFunction('recordEvent', (eventType: string) => eventTypes.push(eventType));
  await page.evaluate(
    `for (const type of ['pointerdown', 'input']) addEventListener(type, () => recordEvent(type), true)`,
  );

  await page.getByRole('button', { name: 'Water repair' }).click();
  await page.getByRole('button', { name: /^Tap repair/ }).click();
  await page.getByRole('checkbox', { name: /keeps dripping/ }).click();
  await publishForm(page);

  expect(new Set(eventTypes)).toEqual(new Set(['pointerdown']));
  expect(eventTypes.length).toBeLessThanOrEqual(5);
  expect(await listRequests(customer)).toMatchObject([
    {
      description: "The tap keeps dripping when it's off",
      addressLine: '测试路 18 号',
      ...server.location,
    },
  ]);
});
