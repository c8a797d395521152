import { expect, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { buildBlock, buildPage, buildReview, buildWorkerDetail, IDS } from '@/test/fakes/records';
import { renderApp } from '@/test/fakes/renderApp';

const path = `worker/${IDS.worker}`;

test('a worker with no ratings shows as New', async () => {
  const getWorker = buildWorkerDetail({ ratingAvg: 0, ratingCount: 0 });
  await renderApp({ path, answers: { getWorker } });

  expect(await screen.findByText('New')).toBeOnTheScreen();
  expect(screen.queryByText('0.0')).toBeNull();
});

test("a customer can flag other people's reviews, but not their own", async () => {
  const reviews = [buildReview({ id: '1', isOwn: true }), buildReview({ id: '2', isOwn: false })];
  const answers = { getWorker: buildWorkerDetail(), listWorkerReviews: buildPage(reviews) };
  await renderApp({ path, answers });

  expect(await screen.findAllByRole('button', { name: 'Flag this review' })).toHaveLength(1);
});

test('blocking a worker is confirmed first', async () => {
  const { api } = await renderApp({ path, answers: { getWorker: buildWorkerDetail() } });
  await userEvent.press(await screen.findByRole('button', { name: 'Block this worker' }));
  expect(api.getCalls('blockUser')).toEqual([]);
  api.setAnswers({ blockUser: buildBlock(), getWorker: buildWorkerDetail({ isBlocked: true }) });

  await userEvent.press(screen.getByRole('button', { name: 'Block' }));

  expect(await screen.findByRole('button', { name: 'Unblock Test Worker' })).toBeOnTheScreen();
  expect(api.getCalls('blockUser')[0].body).toEqual({ userId: IDS.worker });
});

test('an unblocked user leaves the list of blocked users', async () => {
  const answers = { listBlocks: buildPage([buildBlock()]) };
  const { api } = await renderApp({ path: 'profile/blocked', answers });
  const unblockButton = await screen.findByRole('button', { name: 'Unblock Test Worker' });
  api.setAnswers({ listBlocks: buildPage([]) });

  await userEvent.press(unblockButton);

  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
  expect(api.getCalls('unblockUser')[0].params).toEqual({ userId: IDS.worker });
});
