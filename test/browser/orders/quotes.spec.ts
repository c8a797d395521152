import { getRequest, reviewOrder } from '../../support/apiActions';
import {
  createOrder,
  createQuotedRequest,
  createUser,
  createVerifiedWorker,
  moveNorth,
  publishRequest,
  submitQuote,
} from '../../support/builders';
import type { TestServer } from '../../support/testServer';
import { expect, test } from '../support/fixtures';
import { waitForPushRegistration } from '../support/pushRegistration';
import { pressDialogButton } from './orderPages';

async function createNamedWorker(server: TestServer, displayName: string, distanceKm = 1) {
  const worker = await createVerifiedWorker(server, {
    baseLat: moveNorth(server.location, distanceKm).lat,
  });
  await worker.callRoute('updateMe', { body: { displayName } });
  return worker;
}

test('acceptance check 6: choosing a quote creates the order and declines the other', async ({
  server,
  openApp,
}) => {
  const customer = await createUser(server, 'customer');
  const chosenWorker = await createNamedWorker(server, 'Zhang');
  const declinedWorker = await createNamedWorker(server, 'Li');
  const request = await publishRequest(server, customer);
  await submitQuote(declinedWorker, request.id, { quoteCny: 220 });
  const declinedPage = await openApp({ account: declinedWorker });
  await waitForPushRegistration(server, declinedWorker);
  const page = await openApp({ account: customer, path: `request/${request.id}` });
  await expect(page.getByRole('heading', { name: 'Quotes (1)' })).toBeVisible();
  await submitQuote(chosenWorker, request.id, { quoteCny: 180 });

  const quote = page.getByRole('group', { name: 'Quote from Zhang' });
  await quote.getByRole('button', { name: 'Choose this worker' }).click();
  await pressDialogButton(page, 'Choose');

  await expect(declinedPage.getByRole('alert')).toContainText('The customer chose another worker');
  await expect(page.getByRole('heading', { name: 'Your worker is booked' })).toBeVisible();
  expect((await getRequest(customer, request.id)).order).toMatchObject({
    status: 'assigned',
    priceCny: 180,
  });
  await page.goto(`/request/${request.id}`);
  await expect(page.getByRole('heading', { name: 'You chose Zhang' })).toBeVisible();
  await expect(page.getByText('Assigned', { exact: true }).filter({ visible: true })).toBeVisible();
});

test('a choice whose answer is lost still leads to the order', async ({ server, openApp }) => {
  const { customer, request } = await createQuotedRequest(server);
  const page = await openApp({ account: customer, path: `request/${request.id}` });
  await page.route('**/choose', async (route) => {
    await route.fetch();
    await route.abort('connectionreset');
  });

  await page.getByRole('button', { name: 'Choose this worker' }).click();
  await pressDialogButton(page, 'Choose');

  await expect(page.getByRole('button', { name: 'View order' })).toBeVisible();
});

test('quotes sort by price, rating and distance', async ({ server, openApp }) => {
  const cheapestWorker = await createNamedWorker(server, 'Cheapest', 8);
  const bestRatedWorker = await createNamedWorker(server, 'Best rated', 5);
  const nearestWorker = await createNamedWorker(server, 'Nearest', 1);
  const { customer, order } = await createOrder(server, {
    worker: bestRatedWorker,
    status: 'completed',
  });
  await reviewOrder(customer, order.id, 5);
  const request = await publishRequest(server, customer);
  await submitQuote(nearestWorker, request.id, { quoteCny: 200 });
  await submitQuote(bestRatedWorker, request.id, { quoteCny: 1000 });
  await submitQuote(cheapestWorker, request.id, { quoteCny: 90 });

  const page = await openApp({ account: customer, path: `request/${request.id}` });
  const quotes = page.getByRole('group', { name: 'Quote from' });

  await expect(quotes).toContainText(['Cheapest', 'Nearest', 'Best rated']);
  await page.getByRole('radio', { name: 'Rating' }).click();
  await expect(quotes).toContainText(['Best rated', 'Nearest', 'Cheapest']);
  await page.getByRole('radio', { name: 'Distance' }).click();
  await expect(quotes).toContainText(['Nearest', 'Best rated', 'Cheapest']);
});

test('an urgent request with no quote after 10 minutes offers the hotline', async ({
  server,
  openApp,
}) => {
  await createVerifiedWorker(server);
  const customer = await createUser(server, 'customer');
  const request = await publishRequest(server, customer);
  await server.advanceClock(10 * 60);

  const page = await openApp({ account: customer, path: `request/${request.id}` });

  await expect(page.getByText('1 worker nearby was told')).toBeVisible();
  await expect(page.getByText('No quote after 10 minutes')).toBeVisible();
  await page.getByRole('button', { name: 'Call the hotline' }).click();
  await expect(page.getByRole('dialog', { name: 'Dialer' })).toContainText('400-000-0000');
});

test('an open request shows the usual price range in its city', async ({ server, openApp }) => {
  const quotesCnyByWorker = [
    [100, 100, 100],
    [150, 150, 150, 150],
    [200, 200, 200],
  ];
  const customer = await createUser(server, 'customer');
  for (const quotesCny of quotesCnyByWorker) {
    const worker = await createVerifiedWorker(server);
    for (const quoteCny of quotesCny) {
      await createOrder(server, { customer, worker, quote: { quoteCny }, status: 'completed' });
    }
  }
  const request = await publishRequest(server, customer);

  const page = await openApp({ account: customer, path: `request/${request.id}` });

  await expect(page.getByText('Usually ¥100–¥200 in this city')).toBeVisible();
});
