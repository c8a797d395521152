import { expect, test } from '@jest/globals';
import NetInfo from '@react-native-community/netinfo';
import { screen, userEvent } from '@testing-library/react-native';
import { advanceTime, renderApp } from '@/test/fakes/renderApp';

async function openConsentDialog() {
  const app = await renderApp({ isSignedIn: false, hasConsented: false });
  await userEvent.press(await screen.findByRole('button', { name: 'Skip' }));
  return app;
}

test('nothing reaches the network before consent', async () => {
  const { api, socket } = await openConsentDialog();
  await userEvent.press(screen.getByRole('link', { name: 'Privacy Policy' }));
  await advanceTime(1000);

  expect(api.calls).toEqual([]);
  expect(socket.connected).toBe(false);
  expect(NetInfo.addEventListener).not.toHaveBeenCalled();
});

test('declining consent stays on the introduction', async () => {
  await openConsentDialog();
  await userEvent.press(screen.getByRole('button', { name: 'Not now' }));

  expect(screen.getByRole('button', { name: 'Next' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Mobile number')).toBeNull();
});

test('consent is remembered after a restart', async () => {
  const { restartApp } = await openConsentDialog();
  await userEvent.press(screen.getByRole('button', { name: 'Agree and continue' }));
  await restartApp();

  expect(await screen.findByLabelText('Mobile number')).toBeOnTheScreen();
});

test('a link cannot skip consent', async () => {
  await renderApp({ isSignedIn: false, hasConsented: false, path: 'sign-in' });

  expect(await screen.findByRole('button', { name: 'Skip' })).toBeOnTheScreen();
});

test('the language can be switched on the introduction', async () => {
  await renderApp({ isSignedIn: false, hasConsented: false });
  await userEvent.press(await screen.findByRole('button', { name: '中文' }));

  expect(await screen.findByRole('button', { name: '跳过' })).toBeOnTheScreen();
});
