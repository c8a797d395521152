import { expect, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { buildFailure } from '@/test/fakes/fakeApi';
import { buildCustomer } from '@/test/fakes/records';
import { advanceTime, renderApp } from '@/test/fakes/renderApp';
import { enterCode, requestCode } from './signInSteps';

test('an invalid number is refused without a request', async () => {
  const { api } = await renderApp({ isSignedIn: false });
  await requestCode('12000000000');

  expect(await screen.findByText(/11-digit mainland China/)).toBeOnTheScreen();
  expect(api.getCalls('requestSignInCode')).toEqual([]);
});

test('a pasted number and a pasted SMS sign in', async () => {
  const { api } = await renderApp({ isSignedIn: false });
  await requestCode('+86 192-0000-0000');
  await enterCode('【匠邻】5 分钟内有效，验证码：１２３４５６');

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  expect(api.getCalls('signIn')[0].body).toEqual({ phone: '+8619200000000', code: '123456' });
});

test("a wrong code shows the server's message", async () => {
  const signIn = buildFailure('code_incorrect', { code: 'Wrong code' });
  await renderApp({ isSignedIn: false, answers: { signIn } });
  await requestCode();
  await enterCode('000000');

  expect(await screen.findByText('Wrong code')).toBeOnTheScreen();
});

test('a new code can be requested once the countdown ends', async () => {
  const { api } = await renderApp({ isSignedIn: false });
  await requestCode();
  expect(await screen.findByRole('button', { name: /Send a new code in/ })).toBeDisabled();

  await advanceTime(61_000);
  await userEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText('A new code is on its way')).toBeOnTheScreen();
  expect(api.getCalls('requestSignInCode')).toHaveLength(2);
});

test('going back and forward again reuses the code just sent', async () => {
  const { api } = await renderApp({ isSignedIn: false });
  await requestCode();
  await userEvent.press(await screen.findByRole('button', { name: 'Back' }));
  await requestCode();

  expect(await screen.findByLabelText('Verification code')).toBeOnTheScreen();
  expect(api.getCalls('requestSignInCode')).toHaveLength(1);
});

test('a new account that chooses Customer reaches Home', async () => {
  await renderApp({ user: buildCustomer({ roles: [] }) });
  await userEvent.press(await screen.findByRole('button', { name: /^Customer/ }));

  expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a new account that chooses Worker gets onboarding on top of the job feed', async () => {
  await renderApp({ user: buildCustomer({ roles: [] }) });
  await userEvent.press(await screen.findByRole('button', { name: /^Worker/ }));
  await userEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByRole('tab', { name: 'Job Feed' })).toBeSelected();
});
