import { chooseQuote } from '../../support/apiActions';
import {
  createQuotedRequest,
  createUser,
  createVerifiedWorker,
  publishRequest,
} from '../../support/builders';
import type { TestServer } from '../../support/testServer';
import { expect, test } from '../support/fixtures';

async function createOpenJob(server: TestServer) {
  const worker = await createVerifiedWorker(server);
  const customer = await createUser(server, 'customer');
  const request = await publishRequest(server, customer);
  await server.runDueTasks();
  return { worker, customer, request };
}

test('acceptance check 8: the worker sees the district before assignment, and the address after', async ({
  server,
  openApp,
}) => {
  const { worker, customer, request, response } = await createQuotedRequest(server);
  const page = await openApp({ account: worker, path: `job/${request.id}` });
  await expect(page.getByText('Waiting for the customer')).toBeVisible();
  await expect(page.getByText('Xihu District, Hangzhou').filter({ visible: true })).toBeVisible();
  await expect(page.getByText(request.addressLine)).toHaveCount(0);

  await chooseQuote(customer, response.id);

  await expect(page.getByRole('heading', { name: 'You were chosen' })).toBeVisible();
  await expect(page.getByText(request.addressLine)).toBeVisible();
});

test("a quote takes 3 taps from the feed, and appears on the customer's screen", async ({
  server,
  openApp,
}) => {
  const { worker, customer, request } = await createOpenJob(server);
  const customerPage = await openApp({ account: customer, path: `request/${request.id}` });
  const workerPage = await openApp({ account: worker });
  const taps = await workerPage.evaluateHandle(() => {
    const counter = { count: 0 };
    window.addEventListener('touchstart', () => (counter.count += 1), { capture: true });
    return counter;
  });

  await workerPage.getByRole('button', { name: request.description }).tap();
  await workerPage.getByRole('textbox', { name: 'Your quote' }).tap();
  await workerPage.keyboard.type('180');
  await workerPage.getByRole('button', { name: 'Send quote' }).tap();

  await expect(workerPage.getByRole('group', { name: 'Your quote' })).toContainText('¥180');
  await expect(customerPage.getByText('¥180', { exact: true })).toBeVisible();
  expect(await taps.jsonValue()).toEqual({ count: 3 });
});

test('an itemised quote must add up, and can be withdrawn and sent again', async ({
  server,
  openApp,
}) => {
  const { worker, customer, request } = await createOpenJob(server);
  const customerPage = await openApp({ account: customer, path: `request/${request.id}` });
  const workerPage = await openApp({ account: worker, path: `job/${request.id}` });
  const sendButton = workerPage.getByRole('button', { name: 'Send quote' });
  const totalError = workerPage.getByText('must add up to the quote');

  await workerPage.getByRole('textbox', { name: 'Your quote' }).fill('200');
  await workerPage.getByRole('radio', { name: '30 min' }).click();
  await workerPage.getByRole('radio', { name: '90 days' }).click();
  await workerPage.getByRole('textbox', { name: 'Labour' }).fill('120');
  await workerPage.getByRole('textbox', { name: 'Materials' }).fill('50');
  await workerPage.getByRole('textbox', { name: 'Note to the customer' }).fill('New cartridge');
  await sendButton.click();
  await expect(totalError).toBeVisible();
  await workerPage.getByRole('textbox', { name: 'Call-out' }).fill('30');
  await expect(totalError).toBeHidden();
  await sendButton.click();
  for (const text of ['¥200', '¥120', '¥50', '¥30', '90-day warranty', 'New cartridge']) {
    await expect(customerPage.getByText(text, { exact: true })).toBeVisible();
  }

  await workerPage.getByRole('button', { name: 'Withdraw quote' }).click();
  await workerPage.getByRole('dialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(customerPage.getByText('¥200', { exact: true })).toBeHidden();

  await workerPage.getByRole('textbox', { name: 'Call-out' }).fill('0');
  await workerPage.getByRole('button', { name: 'Use ¥170 as the quote' }).click();
  await sendButton.click();
  await expect(customerPage.getByText('¥170', { exact: true })).toBeVisible();
  await expect(customerPage.getByText('within 30 min')).toBeVisible();
});

test('a flag with a block reaches the operator, and hides the job until unblocked', async ({
  server,
  openApp,
}) => {
  const { worker, request } = await createOpenJob(server);
  const operator = await createUser(server, 'operator');
  const page = await openApp({ account: worker });

  await page.getByRole('button', { name: request.description }).click();
  await page.getByRole('button', { name: 'Flag this request' }).click();
  await page.getByRole('radio', { name: 'Advert or scam' }).click();
  await page.getByRole('checkbox', { name: 'Also block this person' }).click();
  await page.getByRole('button', { name: 'Send flag' }).click();

  await expect(page.getByText('No jobs nearby right now')).toBeVisible();
  const { items: flags } = await operator.callRoute('listFlagCases', {});
  expect(flags).toMatchObject([{ subjectId: request.id, reason: 'Advert or scam' }]);

  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Blocked' }).click();
  await page.getByRole('button', { name: 'Unblock' }).click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Job Feed' }).click();
  await expect(page.getByRole('button', { name: request.description })).toBeVisible();
});
