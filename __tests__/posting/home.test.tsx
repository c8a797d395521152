import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  buildOrderSummary,
  buildPage,
  buildRequest,
  createSampleId,
  IDS,
} from '@/test/fakes/records';
import { renderApp } from '@/test/fakes/renderApp';
import { fillField, pressControl } from './postingSteps';

test('Home lists an active request', async () => {
  await renderApp({ answers: { listRequests: buildPage([buildRequest()]) } });
  expect(await screen.findByText('No quotes yet')).toBeOnTheScreen();
});

test('Home shows the two requests that wait for the customer ahead of newer ones', async () => {
  const requests = [
    { order: buildOrderSummary() },
    { responseCount: 0 },
    { responseCount: 2 },
    { order: buildOrderSummary({ hasProposalToAnswer: true, counterpartName: 'Wang' }) },
  ].map((fields, index) => buildRequest({ id: createSampleId(index + 1), ...fields }));
  await renderApp({ answers: { listRequests: buildPage(requests) } });

  expect(await screen.findByText('Answer Wang’s proposal')).toBeOnTheScreen();
  expect(screen.getByText('Compare 2 quotes')).toBeOnTheScreen();
  expect(screen.queryByText('No quotes yet')).toBeNull();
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
