import { expect, test } from '@jest/globals';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildFailure } from '@/test/fakes/fakeApi';
import {
  buildJob,
  buildJobDetail,
  buildPage,
  buildResponse,
  buildWorker,
  buildWorkerProfile,
  IDS,
} from '@/test/fakes/records';
import { renderApp } from '@/test/fakes/renderApp';

const user = buildWorker();
const JOB_PATH = `job/${IDS.request}`;

test('a worker with no profile is led to onboarding', async () => {
  await renderApp({ user: buildWorker({ worker: null }) });

  await userEvent.press(await screen.findByRole('button', { name: 'Get started' }));

  expect(await screen.findByLabelText('Real name')).toBeOnTheScreen();
});

test('a suspended worker sees the reason in place of the feed', async () => {
  const profile = buildWorkerProfile({ verification: 'suspended', rejectReason: 'Two no-shows' });
  const { api } = await renderApp({ user: buildWorker({ worker: profile }) });

  expect(await screen.findByText('Two no-shows')).toBeOnTheScreen();
  expect(api.getCalls('listFeed')).toEqual([]);
});

test('the feed marks a job that the worker has quoted on', async () => {
  const listJobs = buildPage([buildJobDetail({ response: buildResponse() })]);
  await renderApp({ user, answers: { listFeed: buildPage([buildJob()]), listJobs } });

  expect(await screen.findByText('Quoted ¥180')).toBeOnTheScreen();
});

test("offline, a job opens from the feed's row with quoting disabled", async () => {
  const { setOnline } = await renderApp({ user, answers: { listFeed: buildPage([buildJob()]) } });
  const card = await screen.findByText('The kitchen tap drips all night.');
  await setOnline(false);

  await userEvent.press(card);

  expect(await screen.findByRole('button', { name: 'Send quote' })).toBeDisabled();
  expect(screen.getByText('Reconnect to the internet to do this')).toBeOnTheScreen();
});

test('a quote that times out keeps the typed price', async () => {
  const answers = { getJob: buildJobDetail(), submitResponse: buildFailure('timeout') };
  await renderApp({ user, path: JOB_PATH, answers });

  await fireEvent.changeText(await screen.findByLabelText('Your quote'), '１８０元');
  await userEvent.press(screen.getByRole('button', { name: 'Send quote' }));

  expect(await screen.findByText('That timed out. Try again')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your quote')).toHaveDisplayValue('１８０元');
});

test.each([
  ['assigned', 'Another worker was chosen'],
  ['cancelled', 'The request was cancelled'],
  ['expired', 'The request expired'],
] as const)('a declined quote says that its request is %s', async (status, expectedTitle) => {
  const getJob = buildJobDetail({ status, response: buildResponse({ status: 'declined' }) });
  await renderApp({ user, path: JOB_PATH, answers: { getJob } });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('a job that closes while it is open on screen loses its quote form', async () => {
  const answers = { getJob: buildJobDetail() };
  const { api, emitDataChanged } = await renderApp({ user, path: JOB_PATH, answers });
  await screen.findByRole('button', { name: 'Send quote' });

  api.setAnswers({ getJob: buildFailure('request_not_open') });
  await emitDataChanged('jobs');

  expect(await screen.findByText('This job is no longer available')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Send quote' })).toBeNull();
});

test('My Jobs lists a pending quote under Active only', async () => {
  const pendingJob = buildJobDetail({ response: buildResponse() });
  await renderApp({
    user,
    path: 'my-jobs',
    answers: { listJobs: ({ query }) => buildPage(query.tab === 'active' ? [pendingJob] : []) },
  });
  expect(await screen.findByText('Waiting for the customer')).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('tab', { name: 'Completed' }));

  expect(await screen.findByText('No completed jobs yet')).toBeOnTheScreen();
});
