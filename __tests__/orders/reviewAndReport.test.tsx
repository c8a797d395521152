import { expect, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { buildFailure } from '@/test/fakes/fakeApi';
import { buildOrder, buildReport, IDS } from '@/test/fakes/records';
import { renderApp } from '@/test/fakes/renderApp';

const REVIEW_PATH = `order/${IDS.order}/review`;
const REPORT_PATH = `order/${IDS.order}/report`;
const completedOrder = buildOrder({ status: 'completed' });

test('a review without stars is not sent', async () => {
  const { api } = await renderApp({ path: REVIEW_PATH, answers: { getOrder: completedOrder } });

  await userEvent.press(await screen.findByRole('button', { name: 'Submit review' }));

  expect(await screen.findByText('Choose 1 to 5 stars')).toBeOnTheScreen();
  expect(api.getCalls('reviewOrder')).toHaveLength(0);
});

test('a review that fails to send keeps its comment', async () => {
  const { api } = await renderApp({
    path: REVIEW_PATH,
    answers: { getOrder: completedOrder, reviewOrder: buildFailure('service_unavailable') },
  });

  await userEvent.press(await screen.findByRole('radio', { name: '5 stars' }));
  await userEvent.paste(screen.getByLabelText('Comment (optional)'), 'Quick and tidy');
  await userEvent.press(screen.getByRole('button', { name: 'Submit review' }));

  expect(api.getCalls('reviewOrder')).toHaveLength(1);
  expect(screen.getByDisplayValue('Quick and tidy')).toBeOnTheScreen();
});

test('an order that is not completed has no review form', async () => {
  await renderApp({ path: REVIEW_PATH, answers: { getOrder: buildOrder() } });

  expect(await screen.findByRole('button', { name: 'Back to the order' })).toBeOnTheScreen();
  expect(screen.queryByText('Submit review')).toBeNull();
});

test('a submitted report shows on the order as under review', async () => {
  const report = buildReport({ reason: 'Someone else came instead' });
  const { api } = await renderApp({ path: REPORT_PATH, answers: { getOrder: buildOrder() } });
  await userEvent.press(await screen.findByRole('radio', { name: report.reason }));

  api.setAnswers({ reportOrder: report, getOrder: buildOrder({ reports: [report] }) });
  await userEvent.press(screen.getByRole('button', { name: 'Submit report' }));

  expect(await screen.findByText('Your reports')).toBeOnTheScreen();
  expect(screen.getByText('Under review')).toBeOnTheScreen();
  expect(api.getCalls('reportOrder')[0].body).toMatchObject({ reason: report.reason });
});

test('an open report takes the place of the report form', async () => {
  const getOrder = buildOrder({ reports: [buildReport()] });
  await renderApp({ path: REPORT_PATH, answers: { getOrder } });

  expect(await screen.findByText(/Support is handling your report/)).toBeOnTheScreen();
  expect(screen.queryByText('Submit report')).toBeNull();
});

test("a resolved report shows support's answer", async () => {
  const report = buildReport({ status: 'resolved', resolution: 'The worker was warned' });
  const getOrder = buildOrder({ reports: [report] });
  await renderApp({ path: `order/${IDS.order}`, answers: { getOrder } });

  expect(await screen.findByText('The worker was warned')).toBeOnTheScreen();
});
