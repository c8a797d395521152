import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildAppConfig, buildWorker } from '@/test/fakes/records';
import { renderApp } from '@/test/fakes/renderApp';

test("Help lists the questions of the user's role", async () => {
  await renderApp({ user: buildWorker(), path: 'support' });

  expect(await screen.findByText("Why can't I see any jobs?")).toBeOnTheScreen();
  expect(screen.queryByText('What if nobody quotes?')).toBeNull();
});

test("About shows the company and filing number from the server's configuration", async () => {
  await renderApp({ path: 'about' });

  expect(await screen.findByText(buildAppConfig().companyName)).toBeOnTheScreen();
  expect(screen.getByText(buildAppConfig().icpFilingNumber)).toBeOnTheScreen();
});

test('the privacy policy opens before consent without a request', async () => {
  const { api } = await renderApp({
    path: 'legal/privacy',
    isSignedIn: false,
    hasConsented: false,
  });

  expect(await screen.findByText(/What we collect, and why/)).toBeOnTheScreen();
  expect(api.calls).toEqual([]);
});
