import { expect, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { buildFailure } from '@/test/fakes/fakeApi';
import {
  buildOrder,
  buildOrderSummary,
  buildPage,
  buildReceivedResponse,
  buildRequest,
  buildRequestDetail,
  IDS,
} from '@/test/fakes/records';
import { advanceTime, renderApp } from '@/test/fakes/renderApp';

const path = `request/${IDS.request}`;

test('My Requests loads the list of the selected tab', async () => {
  const { api } = await renderApp({ path: 'my-requests' });

  await userEvent.press(await screen.findByRole('tab', { name: 'Cancelled' }));

  expect(await screen.findByText('No cancelled requests')).toBeOnTheScreen();
  expect(api.getCalls('listRequests').at(-1)?.query).toMatchObject({ tab: 'cancelled' });
});

test('a request with an order shows and opens that order', async () => {
  const order = buildOrderSummary({ status: 'in_progress' });
  await renderApp({
    path: 'my-requests',
    answers: {
      listRequests: buildPage([buildRequest({ status: 'assigned', order })]),
      getOrder: buildOrder({ status: 'in_progress' }),
    },
  });

  await userEvent.press(await screen.findByText('In progress'));

  expect(await screen.findByText('Work is under way')).toBeOnTheScreen();
});

test('the expiry countdown runs while the request is on screen', async () => {
  const getRequest = buildRequestDetail({ expiresAt: '2027-03-01T02:05:10.000Z' });
  await renderApp({ path, answers: { getRequest } });
  expect(await screen.findByText(/Expires in 5 min/)).toBeOnTheScreen();

  await advanceTime(15_000);

  expect(screen.getByText(/Expires in 4 min/)).toBeOnTheScreen();
});

test('the hotline is offered at once when no worker was told', async () => {
  await renderApp({
    path,
    answers: { getRequest: buildRequestDetail({ notifiedWorkerCount: 0 }) },
  });

  expect(await screen.findByRole('button', { name: 'Call the hotline' })).toBeOnTheScreen();
});

test('the hotline appears when an urgent request reaches 10 minutes without a quote', async () => {
  const getRequest = buildRequestDetail({ createdAt: '2027-03-01T01:50:10.000Z' });
  await renderApp({ path, answers: { getRequest } });
  await screen.findByText('3 workers nearby were told');
  expect(screen.queryByText('No quote after 10 minutes')).toBeNull();

  await advanceTime(15_000);

  expect(screen.getByText('No quote after 10 minutes')).toBeOnTheScreen();
});

test('a quote shows its breakdown, arrival time and warranty', async () => {
  const response = buildReceivedResponse({
    labourCny: 110,
    materialsCny: 70,
    callOutCny: 0,
    arrivalMinutes: 90,
    warrantyDays: 30,
  });
  const getRequest = buildRequestDetail({ responses: [response], responseCount: 1 });
  await renderApp({ path, answers: { getRequest } });

  for (const text of ['¥110', '¥70', '¥0', /within 1 h 30 min/, '30-day warranty']) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test('a request is cancelled only after confirmation', async () => {
  const { api } = await renderApp({
    path,
    answers: {
      getRequest: buildRequestDetail(),
      cancelRequest: buildRequestDetail({ status: 'cancelled' }),
    },
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Cancel request' }));
  expect(api.getCalls('cancelRequest')).toHaveLength(0);
  await userEvent.press(screen.getByRole('button', { name: 'Cancel it' }));

  expect(api.getCalls('cancelRequest')).toHaveLength(1);
});

test.each([
  ['slot has ended', buildFailure('invalid_input', { slotDate: 'That time slot has ended' })],
  ['trade is gone', buildFailure('trade_unavailable', { tradeId: 'Choose another service' })],
])('Republish opens a filled form when the %s', async (_cause, republishRequest) => {
  const getRequest = buildRequestDetail({ status: 'expired' });
  await renderApp({ path, answers: { getRequest, republishRequest } });

  await userEvent.press(await screen.findByRole('button', { name: 'Republish' }));

  expect(await screen.findByDisplayValue(getRequest.description)).toBeOnTheScreen();
});
