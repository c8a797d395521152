import { expect, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import {
  buildAppConfig,
  buildCustomer,
  buildOperator,
  buildWorker,
  PHOTO_URL,
} from '@/test/fakes/records';
import { renderApp } from '@/test/fakes/renderApp';

const ROLE_ROWS = ['Saved addresses', 'Worker profile', 'My page', 'Certificates', 'Look up'];

test.each([
  ['a customer', buildCustomer(), ['Saved addresses']],
  ['a verified worker', buildWorker(), ['Worker profile', 'My page', 'Certificates']],
  ['a worker before onboarding', buildWorker({ worker: null }), ['Worker profile']],
  ['an operator', buildOperator(), ['Look up']],
])('%s sees only the rows of that role', async (_title, user, expectedRows) => {
  await renderApp({ user, path: 'profile' });
  await screen.findByText('Settings');

  expect(ROLE_ROWS.filter((title) => screen.queryByText(title))).toEqual(expectedRows);
});

test('the hotline row dials the configured number', async () => {
  const { ports } = await renderApp({ path: 'profile' });

  await userEvent.press(await screen.findByRole('button', { name: /Call the hotline/ }));

  expect(ports.dialer.dialNumber).toHaveBeenCalledWith(buildAppConfig().hotline, undefined);
});

test('choosing Chinese translates the screen', async () => {
  await renderApp({ path: 'profile' });

  await userEvent.press(await screen.findByRole('button', { name: /Language/ }));
  await userEvent.press(screen.getByRole('radio', { name: '简体中文' }));

  expect(await screen.findByText('退出登录')).toBeOnTheScreen();
});

test('deletion is disabled until it is acknowledged', async () => {
  await renderApp({ path: 'profile' });
  await userEvent.press(await screen.findByRole('button', { name: 'Delete account' }));
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();

  await userEvent.press(screen.getByRole('checkbox'));

  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeEnabled();
});

test('a blank name gets a message and is not sent', async () => {
  const { api } = await renderApp({ path: 'profile/edit' });

  await userEvent.paste(await screen.findByLabelText('Name'), '  ');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(api.getCalls('updateMe')).toEqual([]);
});

test('removing the photo does not send the unchanged name', async () => {
  const { api } = await renderApp({
    user: buildCustomer({ avatarUrl: PHOTO_URL }),
    path: 'profile/edit',
  });

  await userEvent.press(await screen.findByRole('button', { name: 'Remove photo 1' }));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(api.getCalls('updateMe')[0].body).toEqual({ avatarUrl: null });
});
