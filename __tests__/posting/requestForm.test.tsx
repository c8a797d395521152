import { expect, jest, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import {
  buildCatalogue,
  buildRequestDetail,
  buildTrade,
  buildTradeGroup,
  IDS,
} from '@/test/fakes/records';
import {
  describeAndPublish,
  DESCRIPTION,
  fillField,
  pressControl,
  renderPostRequest,
} from './postingSteps';

const COPY_PATH = `post-request?copyRequestId=${IDS.request}`;

test.each([
  ['１８０元', 180],
  ['¥1,280', 1280],
])('a budget typed as %s is sent as %i', async (text, expectedCny) => {
  const { api } = await renderPostRequest();
  await fillField('Budget (optional)', text);
  await describeAndPublish();
  expect(api.getCalls('publishRequest')).toMatchObject([{ body: { budgetCny: expectedCny } }]);
});

test('a budget with decimals is refused beside its field', async () => {
  await renderPostRequest();
  await fillField('Budget (optional)', '1.5');
  await describeAndPublish();
  expect(screen.getByText('Enter whole yuan, with no decimals')).toBeOnTheScreen();
});

test('the price guide shows the range for the trade and district', async () => {
  const getPriceGuide = { range: { lowCny: 120, highCny: 260, orderCount: 48 } };
  const { api } = await renderPostRequest({ answers: { getPriceGuide } });
  expect(await screen.findByText('Usually ¥120–¥260 in this city')).toBeOnTheScreen();
  expect(api.getCalls('getPriceGuide')[0]?.query).toEqual({
    tradeId: IDS.trade,
    district: '330106',
  });
});

test('no price is suggested without a range', async () => {
  await renderPostRequest();
  await screen.findByLabelText('Budget (optional)');
  expect(screen.queryByText(/^Usually/)).toBeNull();
});

test.each([
  ['water_repair', 'tap_repair', /Shut off the water/],
  ['electrical_repair', 'switch_repair', /Cut the power/],
  ['appliance_repair', 'boiler_repair', /no flame, switch or phone indoors/],
])('%s %s shows its safety card', async (groupKey, tradeKey, expectedAdvice) => {
  const group = buildTradeGroup({ key: groupKey, trades: [buildTrade({ key: tradeKey })] });
  await renderPostRequest({ answers: { getCatalogue: buildCatalogue({ groups: [group] }) } });
  expect(await screen.findByText(expectedAdvice)).toBeOnTheScreen();
});

test('after midnight in China the calendar starts on the new day', async () => {
  jest.setSystemTime(new Date('2027-03-01T16:30:00Z'));
  await renderPostRequest();
  await pressControl('radio', 'Pick a time');
  expect(screen.getByLabelText('2 Mar 2027')).toBeChecked();
  expect(screen.getByLabelText('1 Mar 2027')).toBeDisabled();
});

test('a slot that has ended is disabled', async () => {
  jest.setSystemTime(new Date('2027-03-01T12:00:00+08:00'));
  await renderPostRequest();
  await pressControl('radio', 'Pick a time');
  expect(screen.getByRole('radio', { name: /^Morning/ })).toBeDisabled();
  expect(screen.getByRole('radio', { name: /^Afternoon/ })).toBeEnabled();
});

test('a copy names its source request', async () => {
  const { api } = await renderPostRequest({ path: COPY_PATH });
  await pressControl('button', 'Publish');
  expect(api.getCalls('publishRequest')).toMatchObject([
    { body: { sourceRequestId: IDS.request, description: buildRequestDetail().description } },
  ]);
});

test('a copy does not reuse a slot that has ended', async () => {
  const getRequest = buildRequestDetail({
    timePref: 'slot',
    slotDate: '2027-02-20',
    slotPart: 'evening',
  });
  const { api } = await renderPostRequest({ path: COPY_PATH, answers: { getRequest } });
  await pressControl('button', 'Publish');
  expect(screen.getByText('Choose a time slot')).toBeOnTheScreen();
  expect(api.getCalls('publishRequest')).toEqual([]);
});

test('an edit of an approximate request does not send the centre as a fix', async () => {
  const { api } = await renderPostRequest({
    path: `post-request?editRequestId=${IDS.request}`,
    answers: { getRequest: buildRequestDetail({ isApproximate: true }) },
  });
  await fillField('Description', DESCRIPTION);
  await pressControl('button', 'Save changes');
  expect(api.getCalls('editRequest')).toMatchObject([
    { body: { description: DESCRIPTION, lat: null, lng: null } },
  ]);
});
