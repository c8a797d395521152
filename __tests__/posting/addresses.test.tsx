import { expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { buildFailure } from '@/test/fakes/fakeApi';
import { buildPage, buildSavedAddress, IDS, SAMPLE_ADDRESS } from '@/test/fakes/records';
import {
  describeAndPublish,
  fillField,
  pressControl,
  renderPostRequest,
  TAP_REPAIR_PATH,
} from './postingSteps';

function renderFirstRequest() {
  return renderPostRequest({ answers: { listAddresses: buildPage([]) } });
}

async function enterLocatedAddress() {
  await pressControl('button', 'Use my location');
  await pressControl('button', /^Xihu District/);
  await fillField('Street address', SAMPLE_ADDRESS.addressLine);
}

async function selectDistrict(name: string) {
  await fillField('Search districts', name);
  await pressControl('button', new RegExp(`^${name} District`));
}

async function openSavedAddress() {
  const app = await renderPostRequest({
    path: 'addresses',
    answers: { updateAddress: buildSavedAddress() },
  });
  await pressControl('button', `Edit ${SAMPLE_ADDRESS.addressLine}`);
  return app;
}

test('a new address is published and saved with its fix', async () => {
  const { api } = await renderFirstRequest();
  await enterLocatedAddress();
  await describeAndPublish();
  expect(api.getCalls('publishRequest')).toMatchObject([{ body: SAMPLE_ADDRESS }]);
  expect(api.getCalls('createAddress')).toMatchObject([{ body: SAMPLE_ADDRESS }]);
});

test('a failure to save the address is not reported as a failure to publish', async () => {
  const { api } = await renderFirstRequest();
  api.setAnswers({
    createAddress: () =>
      new Promise((resolve) => setTimeout(resolve, 2000, buildFailure('timeout'))),
  });
  await enterLocatedAddress();
  await describeAndPublish();
  expect(await screen.findByText(/^Your request was sent, but/)).toBeOnTheScreen();
});

test('an address is not saved when the customer declines', async () => {
  const { api } = await renderFirstRequest();
  await enterLocatedAddress();
  await pressControl('checkbox', 'Save this address');
  await describeAndPublish();
  expect(api.getCalls('publishRequest')).toHaveLength(1);
  expect(api.getCalls('createAddress')).toEqual([]);
});

test('a new address does not inherit the fix of the preselected one', async () => {
  const { api } = await renderPostRequest();
  await pressControl('button', 'Change address');
  await pressControl('button', 'Use a new address');
  await pressControl('button', /^District,/);
  await selectDistrict('Binjiang');
  await fillField('Street address', '江南大道 1 号');
  await describeAndPublish();
  expect(api.getCalls('publishRequest')).toMatchObject([
    { body: { addressLine: '江南大道 1 号', lat: null, lng: null } },
  ]);
});

test('a fix far from the chosen district is not used, and the form says so', async () => {
  const { api } = await renderFirstRequest();
  await pressControl('button', 'Use my location');
  await selectDistrict('Haidian');
  expect(screen.getByText(/km from Haidian District, Beijing, so its centre/)).toBeOnTheScreen();

  await fillField('Street address', '中关村大街 1 号');
  await describeAndPublish();
  expect(api.getCalls('publishRequest')).toMatchObject([
    { body: { district: '110108', lat: null, lng: null } },
  ]);
});

test('no fix leads to the picker', async () => {
  const { ports } = await renderFirstRequest();
  ports.locator.getPosition.mockResolvedValue({ status: 'unavailable' });
  await pressControl('button', 'Use my location');
  expect(screen.getByText(/^Your location could not be found/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Search districts')).toBeOnTheScreen();
});

test('the picker opens on the last city after a restart', async () => {
  const { restartApp } = await renderFirstRequest();
  await pressControl('button', /^District,/);
  await pressControl('button', 'Beijing');
  await pressControl('button', 'Haidian District');

  await restartApp({ path: TAP_REPAIR_PATH });
  await pressControl('button', /^District,/);
  expect(screen.getByText('Chaoyang District')).toBeOnTheScreen();
});

test('changing the district removes the fix', async () => {
  const { api } = await openSavedAddress();
  await pressControl('button', /^District,/);
  await selectDistrict('Binjiang');
  await pressControl('button', 'Save');
  expect(api.getCalls('updateAddress')).toMatchObject([
    { body: { district: '330108', lat: null, lng: null } },
  ]);
});

test.each([
  ['another street removes', '天目山路 8 号', null],
  ['an added room keeps', `${SAMPLE_ADDRESS.addressLine} 室`, SAMPLE_ADDRESS.lat],
])('%s the fix', async (_name, addressLine, expectedLat) => {
  const { api } = await openSavedAddress();
  await fillField('Street address', addressLine);
  await pressControl('button', 'Save');
  expect(api.getCalls('updateAddress')).toMatchObject([
    { body: { addressLine, lat: expectedLat } },
  ]);
});

test('an address is deleted once confirmed', async () => {
  const { api } = await openSavedAddress();
  await pressControl('button', 'Delete address');
  expect(api.getCalls('deleteAddress')).toEqual([]);
  await pressControl('button', 'Delete');
  expect(api.getCalls('deleteAddress')).toMatchObject([{ params: { id: IDS.address } }]);
});
