import { expect, jest, test } from '@jest/globals';
import type { Order, OrderParty, OrderStatus } from '@jianglin/contract';
import { screen, userEvent } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { buildFailure } from '@/test/fakes/fakeApi';
import {
  buildCustomer,
  buildOrder,
  buildOrderChange,
  buildWorker,
  IDS,
} from '@/test/fakes/records';
import { renderApp } from '@/test/fakes/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const TRANSITION_LABELS = [
  'Mark as started',
  'Mark as completed',
  'Confirm completion',
  'Dispute',
  'Cancel order',
];

async function renderOrder(fields: Partial<Order>) {
  const app = await renderApp({
    user: fields.viewerRole === 'worker' ? buildWorker() : buildCustomer(),
    path: `order/${IDS.order}`,
    answers: { getOrder: buildOrder(fields) },
  });
  await screen.findByText('Timeline');
  return app;
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

test.each<[OrderParty, OrderStatus, string[]]>([
  ['customer', 'assigned', ['Cancel order']],
  ['worker', 'assigned', ['Mark as started', 'Cancel order']],
  ['customer', 'in_progress', []],
  ['worker', 'in_progress', ['Mark as completed']],
  ['customer', 'awaiting_confirmation', ['Confirm completion', 'Dispute']],
  ['worker', 'awaiting_confirmation', []],
  ['customer', 'disputed', []],
])('the %s of an order that is %s is offered %j', async (viewerRole, status, expectedLabels) => {
  await renderOrder({ viewerRole, status });

  expect(TRANSITION_LABELS.filter((label) => screen.queryByText(label))).toEqual(expectedLabels);
});

test('a locked door code does not block starting', async () => {
  const { api } = await renderOrder({ viewerRole: 'worker', doorCodeAttemptsLeft: 0 });

  await pressButton('Mark as started');
  await pressButton('Start');

  expect(api.getCalls('changeOrderStatus')[0].body).toEqual({ status: 'in_progress' });
});

test('a dispute is sent with its reason', async () => {
  const { api } = await renderOrder({ status: 'awaiting_confirmation' });

  await pressButton('Dispute');
  await userEvent.press(await screen.findByRole('radio', { name: 'The problem is not fixed' }));
  await pressButton('Raise dispute');

  expect(api.getCalls('changeOrderStatus')[0].body).toMatchObject({
    status: 'disputed',
    reason: 'The problem is not fixed',
  });
});

test('finishing warns that an open proposal will lapse', async () => {
  await renderOrder({ viewerRole: 'worker', status: 'in_progress', changes: [buildOrderChange()] });

  await pressButton('Mark as completed');

  expect(await screen.findByText(/It lapses if you finish now/)).toBeOnTheScreen();
});

test('the proposer can only withdraw a proposal', async () => {
  const { api } = await renderOrder({ viewerRole: 'worker', changes: [buildOrderChange()] });
  expect(screen.queryByText('Accept')).toBeNull();

  await pressButton('Withdraw');

  expect(api.getCalls('withdrawChange')[0].params).toEqual({ id: IDS.change });
});

test("a half-written proposal survives the other party's proposal arriving", async () => {
  const { api, emitDataChanged } = await renderOrder({});
  await pressButton('Change price');
  await userEvent.paste(await screen.findByLabelText('Reason'), 'I bought the part myself');

  api.setAnswers({ getOrder: buildOrder({ changes: [buildOrderChange()] }) });
  await emitDataChanged('orders');

  await screen.findByText('¥60 more than the agreed ¥180', { includeHiddenElements: true });
  expect(screen.getByDisplayValue('I bought the part myself')).toBeOnTheScreen();
});

test('Chat states the unread count', async () => {
  await renderOrder({ unreadMessageCount: 3 });

  expect(screen.getByRole('button', { name: 'Chat, 3 unread' })).toBeOnTheScreen();
});

test('the copied address has the Chinese district name that navigation apps need', async () => {
  await renderOrder({ viewerRole: 'worker', district: '330106', addressLine: '文三路 18 号' });

  await pressButton('Copy address');

  expect(setStringAsync).toHaveBeenCalledWith('杭州市西湖区 文三路 18 号');
});

test('offline, status actions are disabled and Call is not', async () => {
  const { setOnline } = await renderOrder({ viewerRole: 'worker' });

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Mark as started' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Call' })).toBeEnabled();
});

test('a link to an order that is not found gives the likely cause, and no retry', async () => {
  await renderApp({ path: `order/${IDS.order}`, answers: { getOrder: buildFailure('not_found') } });

  expect(await screen.findByText(/belong to another account/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});
