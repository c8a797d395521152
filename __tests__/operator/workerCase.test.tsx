import { expect, test } from '@jest/globals';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { buildFailure, type RouteAnswers } from '@/test/fakes/fakeApi';
import { buildOperator, buildPage, buildWorkerCase, createSampleId } from '@/test/fakes/records';
import { renderApp } from '@/test/fakes/renderApp';
import { decideWithReason, finishPhotoLoad, pressButton } from './operatorActions';

const WORKERS = [1, 2, 3].map((position) =>
  buildWorkerCase({
    userId: createSampleId(position),
    realName: `Applicant ${position}`,
    submittedAt: `2027-02-0${position}T00:00:00.000Z`,
  }),
);

async function openFirstCase(answers: RouteAnswers = {}) {
  const app = await renderApp({
    user: buildOperator(),
    answers: {
      listWorkerCases: buildPage(WORKERS),
      getWorkerCase: ({ params }) => WORKERS.find(({ userId }) => userId === params.userId)!,
      decideVerification: ({ params, body }) => ({
        ...WORKERS.find(({ userId }) => userId === params.userId)!,
        verification: body.verification,
      }),
      ...answers,
    },
  });
  await pressButton(/Applicant 1/);
  await screen.findByRole('heading', { name: 'Applicant 1' });
  return app;
}

test('Approve is disabled until the ID photo has loaded', async () => {
  await openFirstCase();
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();

  await finishPhotoLoad('ID photo');

  expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
});

test('an ID photo that failed can be loaded again', async () => {
  await openFirstCase();
  await fireEvent(screen.getByLabelText('ID photo'), 'error', { nativeEvent: {} });

  await pressButton(/The photo did not load/);
  await finishPhotoLoad('ID photo');

  expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled();
});

test('a rejection carries its reason and the submission time', async () => {
  const { api } = await openFirstCase();

  await decideWithReason('Reject', 'The ID has expired');

  expect(api.getCalls('decideVerification')[0].body).toEqual({
    verification: 'rejected',
    reason: 'The ID has expired',
    submittedAt: WORKERS[0].submittedAt,
  });
});

test('a skipped case does not come back after the next decision', async () => {
  await openFirstCase();
  await pressButton('Skip');
  await screen.findByRole('heading', { name: 'Applicant 2' });

  await finishPhotoLoad('ID photo');
  await pressButton('Approve');

  expect(await screen.findByRole('heading', { name: 'Applicant 3' })).toBeOnTheScreen();
});

test('the next case is found on a later page', async () => {
  await openFirstCase({
    listWorkerCases: ({ query }) =>
      query.cursor ? buildPage([WORKERS[1]]) : { items: [WORKERS[0]], nextCursor: 'second' },
  });

  await pressButton('Skip');

  expect(await screen.findByRole('heading', { name: 'Applicant 2' })).toBeOnTheScreen();
});

test('a failed decision keeps the case open', async () => {
  await openFirstCase({ decideVerification: buildFailure('timeout') });
  await finishPhotoLoad('ID photo');

  await pressButton('Approve');

  expect(await screen.findByText('That timed out. Try again')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Applicant 1' })).toBeOnTheScreen();
});

test('a case that another operator decides offers only the next case', async () => {
  const { api, emitDataChanged } = await openFirstCase();

  api.setAnswers({ getWorkerCase: { ...WORKERS[0], verification: 'verified' } });
  await emitDataChanged('operator');

  expect(await screen.findByRole('button', { name: 'Next case' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Approve|Reject|Suspend/ })).toBeNull();
});

test('a new submission has to be acknowledged before a decision', async () => {
  const { api, emitDataChanged } = await openFirstCase();
  await finishPhotoLoad('ID photo');
  const submittedAt = '2027-02-09T00:00:00.000Z';
  api.setAnswers({ getWorkerCase: { ...WORKERS[0], realName: 'Another Name', submittedAt } });
  await emitDataChanged('operator');
  await screen.findByRole('heading', { name: 'Another Name' });
  expect(screen.getByRole('button', { name: 'Approve' })).toBeDisabled();

  await pressButton('I have checked them');
  await pressButton('Approve');

  expect(api.getCalls('decideVerification')[0].body).toMatchObject({ submittedAt });
});

test('decisions are disabled offline', async () => {
  const { setOnline } = await openFirstCase();

  await setOnline(false);

  expect(screen.getByRole('button', { name: 'Reject' })).toBeDisabled();
  expect(screen.getByText('Reconnect to the internet to do this')).toBeOnTheScreen();
});

test('a worker in the suspended list is reinstated with a reason', async () => {
  const worker = buildWorkerCase({ verification: 'suspended', rejectReason: 'Did not turn up' });
  const { api } = await renderApp({
    user: buildOperator(),
    answers: {
      listWorkerCases: ({ query }) => buildPage(query.verification === 'suspended' ? [worker] : []),
      getWorkerCase: worker,
      decideVerification: buildWorkerCase({ verification: 'verified' }),
    },
  });
  await userEvent.press(await screen.findByRole('radio', { name: 'Suspended' }));
  await pressButton(/Did not turn up/);

  await decideWithReason('Reinstate', 'The appeal was upheld');

  expect(api.getCalls('decideVerification')[0].body).toMatchObject({
    verification: 'verified',
    reason: 'The appeal was upheld',
  });
});
