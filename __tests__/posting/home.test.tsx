import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildPage, buildRequest, IDS } from '@/test/fakes/records';
import { renderApp } from '@/test/fakes/renderApp';
import { fillField, pressControl } from './postingSteps';

test('Home lists an active request', async () => {
  await renderApp({ answers: { listRequests: buildPage([buildRequest()]) } });
  expect(await screen.findByText(buildRequest().description)).toBeOnTheScreen();
});

test('a search by symptom opens Post Request with the trade selected', async () => {
  await renderApp();
  await fillField('Search services', '滴水');
  await pressControl('button', 'Tap repair, Water repair');
  expect(await screen.findByLabelText('Trade, Water repair · Tap repair')).toBeOnTheScreen();
});

test('a search with no match offers the catch-alls', async () => {
  await renderApp();
  await fillField('Search services', 'qqqq');
  expect(await screen.findByText(/^No service matches/)).toBeOnTheScreen();
  expect(screen.getByText('Other water repair')).toBeOnTheScreen();
});

test('a group lists only its active trades', async () => {
  await renderApp({ path: `trade-group/${IDS.group}` });
  expect(await screen.findByText('Tap repair')).toBeOnTheScreen();
  expect(screen.queryByText('Pump repair')).toBeNull();
});
