import { expect, test } from '@jest/globals';
import { ERRORS, IDEMPOTENCY_KEY_HEADER } from '@jianglin/contract';
import { screen } from '@testing-library/react-native';
import { buildFailure } from '@/test/fakes/fakeApi';
import { IDS, PHOTO_URL } from '@/test/fakes/records';
import {
  describeAndPublish,
  DESCRIPTION,
  fillField,
  pressControl,
  renderPostRequest,
  TAP_REPAIR_PATH,
} from './postingSteps';

test.each([
  ['another trade', `tradeId=${IDS.catchAllTrade}`, 'Publish'],
  ['a copy', `copyRequestId=${IDS.request}`, 'Publish'],
  ['an edit', `editRequestId=${IDS.request}`, 'Save changes'],
])('a draft outlasts submitting %s', async (_name, query, submitLabel) => {
  const { restartApp } = await renderPostRequest();
  await fillField('Description', 'Half written');
  await restartApp({ path: `post-request?${query}` });
  await fillField('Description', DESCRIPTION);
  await pressControl('button', submitLabel);

  await restartApp({ path: TAP_REPAIR_PATH });
  expect(await screen.findByDisplayValue('Half written')).toBeOnTheScreen();
});

test('publishing deletes the draft', async () => {
  const { restartApp } = await renderPostRequest();
  await describeAndPublish();
  await restartApp({ path: TAP_REPAIR_PATH });
  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('');
});

test('publishing again after a lost answer and a restart repeats the idempotency key', async () => {
  const { api, restartApp } = await renderPostRequest({
    answers: { publishRequest: buildFailure('timeout') },
  });
  await describeAndPublish();
  await restartApp({ path: TAP_REPAIR_PATH });
  await pressControl('button', 'Publish');

  const keys = api.getCalls('publishRequest').map(({ headers }) => headers[IDEMPOTENCY_KEY_HEADER]);
  expect(keys).toEqual([expect.any(String), keys[0]]);
});

test('starting over empties the form once confirmed', async () => {
  const { restartApp } = await renderPostRequest();
  await fillField('Description', DESCRIPTION);
  await restartApp({ path: TAP_REPAIR_PATH });
  await pressControl('button', 'Start over');
  await pressControl('button', 'Delete');
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('');
});

test('a draft comes back with its photos after the app is killed behind the camera', async () => {
  const { ports, restartApp } = await renderPostRequest({ isOnline: false });
  await fillField('Description', DESCRIPTION);
  await pressControl('button', 'Take photo');
  ports.camera.takePhoto.mockReturnValueOnce(new Promise(() => {}));
  await pressControl('button', 'Take photo');

  ports.camera.recoverPhotos.mockResolvedValueOnce(['recovered.jpg']);
  await restartApp({ isOnline: false });
  await pressControl('button', /^Continue your draft/);

  expect(screen.getByDisplayValue(DESCRIPTION)).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/^Remove photo/)).toHaveLength(2);
});

test('a draft photo that the server has swept is reported beside the field', async () => {
  const message = ERRORS.photo_unavailable.en;
  await renderPostRequest({
    answers: {
      uploadPhoto: { url: PHOTO_URL },
      publishRequest: buildFailure('photo_unavailable', { photoUrls: message }),
    },
  });
  await pressControl('button', 'Take photo');
  await describeAndPublish();
  expect(screen.getByText(message)).toBeOnTheScreen();

  await pressControl('button', 'Remove photo 1');
  expect(screen.queryByText(message)).toBeNull();
});
