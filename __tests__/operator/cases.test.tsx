import { expect, test } from '@jest/globals';
import type { Order } from '@jianglin/contract';
import { screen, userEvent } from '@testing-library/react-native';
import {
  buildCertificate,
  buildCertificateCase,
  buildFlag,
  buildFlagCase,
  buildOperator,
  buildOrder,
  buildOrderCase,
  buildPage,
  buildReport,
  buildReportCase,
  createSampleId,
  IDS,
} from '@/test/fakes/records';
import { renderApp } from '@/test/fakes/renderApp';
import { decideWithReason, finishPhotoLoad, pressButton } from './operatorActions';

const ORDER_DECISIONS = ['Cancel order', 'Complete', 'Resolve report'];

test.each<[string, Partial<Order>, string[]]>([
  ['a disputed order', { status: 'disputed' }, ['Cancel order', 'Complete']],
  ['a reported active order', { status: 'in_progress', reports: [buildReport()] }, ORDER_DECISIONS],
  [
    'a reported closed order',
    { status: 'completed', reports: [buildReport()] },
    ['Resolve report'],
  ],
  ['an order with no complaint', { status: 'in_progress' }, []],
  ['the operator’s own order', { viewerRole: 'customer', reports: [buildReport()] }, []],
])('%s offers only the allowed decisions', async (_title, fields, expectedLabels) => {
  await renderApp({
    user: buildOperator(),
    path: `queue/order/${IDS.order}`,
    answers: { getOrder: buildOrder({ viewerRole: 'operator', ...fields }) },
  });
  await screen.findByText('Timeline');

  const labels = ORDER_DECISIONS.filter((name) => screen.queryByRole('button', { name }));
  expect(labels).toEqual(expectedLabels);
});

test('of two open reports, the one opened from the queue is resolved', async () => {
  const report = buildReportCase({
    id: createSampleId(1),
    reporterId: IDS.worker,
    reason: 'Nobody was in.',
  });
  const { api } = await renderApp({
    user: buildOperator(),
    answers: {
      listReportCases: buildPage([report]),
      getOrder: buildOrder({ viewerRole: 'operator', reports: [buildReport(), report] }),
      resolveReport: report,
    },
  });
  await userEvent.press(await screen.findByRole('tab', { name: /Reports/ }));
  await pressButton(/Nobody was in/);

  await decideWithReason('Resolve report', 'Settled with both parties');

  expect(api.getCalls('resolveReport')[0].params).toEqual({ id: report.id });
});

test('approving a certificate opens the next one', async () => {
  const nextCertificate = buildCertificateCase({
    id: createSampleId(1),
    realName: 'Next Applicant',
    createdAt: '2027-03-01T02:01:00.000Z',
  });
  const { api } = await renderApp({
    user: buildOperator(),
    path: `queue/certificate/${IDS.certificate}`,
    answers: {
      listCertificateCases: buildPage([buildCertificateCase(), nextCertificate]),
      decideCertificate: buildCertificate({ status: 'verified' }),
    },
  });

  await finishPhotoLoad('Certificate photo');
  await pressButton('Approve');

  expect(await screen.findByRole('heading', { name: 'Next Applicant' })).toBeOnTheScreen();
  expect(api.getCalls('decideCertificate')).toMatchObject([
    { params: { id: IDS.certificate }, body: { status: 'verified' } },
  ]);
});

test('keeping flagged text resolves the flag without masking', async () => {
  const { api } = await renderApp({
    user: buildOperator(),
    path: `queue/flag/${IDS.flag}`,
    answers: { listFlagCases: buildPage([buildFlagCase()]), resolveFlag: buildFlag() },
  });

  await decideWithReason('Keep text', 'It breaks no rule');

  expect(api.getCalls('resolveFlag')[0].body).toEqual({
    resolution: 'It breaks no rule',
    shouldMaskText: false,
  });
});

test('a flag beyond the first page of its queue opens', async () => {
  const olderFlag = buildFlagCase({ id: createSampleId(1), authorName: 'Another Author' });
  await renderApp({
    user: buildOperator(),
    path: `queue/flag/${IDS.flag}`,
    answers: {
      listFlagCases: ({ query }) =>
        query.cursor ? buildPage([buildFlagCase()]) : { items: [olderFlag], nextCursor: 'second' },
    },
  });

  expect(await screen.findByText('By Test Worker')).toBeOnTheScreen();
});

test('look-up accepts an order number with spaces and full-width digits', async () => {
  const { api } = await renderApp({
    user: buildOperator(),
    path: 'lookup',
    answers: { lookUpOrders: { user: null, orders: [buildOrderCase()] } },
  });

  await userEvent.paste(
    await screen.findByLabelText('Order number or mobile number'),
    '１０００ 0001',
  );
  await pressButton('Search');

  expect(await screen.findByRole('button', { name: /Order 10000001/ })).toBeOnTheScreen();
  expect(api.getCalls('lookUpOrders')[0].body).toEqual({ query: '10000001' });
});
