import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildFailure } from '@/test/fakes/fakeApi';
import { buildPage, buildRequestDetail, IDS, PHOTO_URL } from '@/test/fakes/records';
import { advanceTime, renderApp } from '@/test/fakes/renderApp';
import { describeAndPublish, pressControl, renderPostRequest } from './postingSteps';

test('the form opens after 3 seconds when the saved addresses do not arrive', async () => {
  await renderPostRequest({ answers: { listAddresses: () => new Promise(() => {}) } });
  await screen.findByRole('button', { name: 'Back' });
  expect(screen.queryByLabelText('Description')).toBeNull();

  await advanceTime(3000);

  expect(screen.getByLabelText('Description')).toBeOnTheScreen();
});

test('a read that timed out is repeated without a press', async () => {
  const { api } = await renderApp({ answers: { listRequests: buildFailure('timeout') } });
  await screen.findByText('Your orders could not be loaded');
  api.setAnswers({ listRequests: buildPage([]) });

  await advanceTime(10_000);

  expect(await screen.findByText('No orders yet')).toBeOnTheScreen();
});

test('a successful retry of Publish clears the timeout message', async () => {
  const { api } = await renderPostRequest({ answers: { publishRequest: buildFailure('timeout') } });
  await describeAndPublish();
  await screen.findByText('That timed out. Try again');
  api.setAnswers({ publishRequest: buildRequestDetail() });

  await pressControl('button', 'Publish');

  expect(await screen.findByText('Request Detail')).toBeOnTheScreen();
  expect(screen.queryByText('That timed out. Try again')).toBeNull();
});

test('a photo that failed to load is loaded again without a press', async () => {
  await renderApp({
    path: `request/${IDS.request}`,
    answers: { getRequest: buildRequestDetail({ photoUrls: [PHOTO_URL] }) },
  });
  await fireEvent(await screen.findByLabelText('Photo 1'), 'error', { nativeEvent: {} });
  expect(screen.getByLabelText('The photo could not be loaded')).toBeOnTheScreen();

  await advanceTime(5000);

  expect(screen.getByLabelText('Photo 1')).toBeOnTheScreen();
});
