import { chooseQuote, getWorker, reviewOrder } from '../../support/apiActions';
import {
  createOrder,
  createQuotedRequest,
  createVerifiedWorker,
  submitQuote,
} from '../../support/builders';
import { HOUR_SECONDS } from '../../support/clockControl';
import { expect, test } from '../support/fixtures';
import { waitForPushRegistration } from '../support/pushRegistration';
import { getCameraButton, uploadPhoto } from '../support/photos';
import { getTimelineStep, openOrderPages, pressDialogButton } from './orderPages';

test('both parties follow an order live from assigned to confirmed', async ({
  server,
  openApp,
}) => {
  const { customerPage, workerPage } = await openOrderPages(openApp, await createOrder(server));

  await workerPage.getByRole('button', { name: 'Mark as started' }).click();
  await pressDialogButton(workerPage, 'Start');
  await expect(customerPage.getByRole('heading', { name: 'Work is under way' })).toBeVisible();

  await workerPage.getByRole('button', { name: 'Mark as completed' }).click();
  await uploadPhoto(getCameraButton(workerPage.getByRole('dialog', { name: 'Finish the job' })));
  await pressDialogButton(workerPage, 'Send for confirmation');
  const completionPhotos = customerPage.getByRole('group', { name: 'The finished work' });
  await expect(completionPhotos.getByRole('img', { name: 'Photo 1' })).toBeVisible();

  await customerPage.getByRole('button', { name: 'Confirm completion' }).click();
  await pressDialogButton(customerPage, 'Confirm');
  await expect(getTimelineStep(workerPage, 'The customer confirmed completion')).toBeVisible();
  await expect(customerPage.getByRole('button', { name: 'Write a review' })).toBeVisible();
});

test('acceptance check 9: an unanswered order completes after 72 hours and can be reviewed', async ({
  server,
  openApp,
}) => {
  const booking = await createOrder(server, { status: 'awaiting_confirmation' });
  const { customerPage, workerPage } = await openOrderPages(openApp, booking);
  await expect(customerPage.getByRole('timer')).toContainText('Auto-completes in 71 h');

  await server.advanceClock(72 * HOUR_SECONDS);

  await expect(getTimelineStep(workerPage, 'Completed automatically')).toBeVisible();
  await expect(getTimelineStep(customerPage, 'Completed automatically')).toBeVisible();
  await customerPage.getByRole('button', { name: 'Write a review' }).click();
  await expect(customerPage.getByRole('button', { name: 'Submit review' })).toBeEnabled();
});

test('acceptance check 10: an order takes one review, which counts once', async ({
  server,
  openApp,
}) => {
  const booking = await createOrder(server, { status: 'completed' });
  const { customer, worker, order } = booking;
  const { customerPage, workerPage } = await openOrderPages(openApp, booking);

  await customerPage.getByRole('button', { name: 'Write a review' }).click();
  await customerPage.getByRole('radio', { name: '4 stars' }).click();
  await customerPage.getByLabel('Comment (optional)').fill('On time and tidy');
  await customerPage.getByRole('button', { name: 'Submit review' }).click();
  await expect(workerPage.getByText('On time and tidy')).toBeVisible();
  await expect(customerPage.getByRole('button', { name: 'Book again' })).toBeVisible();
  await expect(customerPage.getByRole('button', { name: 'Write a review' })).toBeHidden();

  await customerPage.goto(`/order/${order.id}/review`);
  await expect(customerPage.getByText('This order has already been reviewed')).toBeVisible();
  await expect(reviewOrder(customer, order.id, 1)).rejects.toMatchObject({ code: 'review_exists' });
  expect(await getWorker(customer, worker.id)).toMatchObject({ ratingCount: 1, ratingAvg: 4 });
});

test('a cancelled order is republished in one tap, which tells the earlier quoter', async ({
  server,
  openApp,
}) => {
  const { customer, request, response } = await createQuotedRequest(server);
  const earlierQuoter = await createVerifiedWorker(server);
  await submitQuote(earlierQuoter, request.id);
  const order = await chooseQuote(customer, response.id);
  const quoterPage = await openApp({ account: earlierQuoter });
  await waitForPushRegistration(server, earlierQuoter);
  const page = await openApp({ account: customer, path: `order/${order.id}` });

  await page.getByRole('button', { name: 'Cancel order' }).click();
  await page.getByRole('radio', { name: 'The worker did not turn up' }).click();
  await pressDialogButton(page, 'Cancel this order');
  await expect(getTimelineStep(page, 'You cancelled the order')).toContainText('did not turn up');
  await page.getByRole('button', { name: 'Republish' }).click();

  await expect(quoterPage.getByRole('alert')).toContainText('A job you quoted on is open again');
  await expect(page.getByRole('heading', { name: 'Waiting for quotes' })).toBeVisible();
});
