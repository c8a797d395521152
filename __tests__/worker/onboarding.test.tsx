import { expect, test } from '@jest/globals';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { buildFailure } from '@/test/fakes/fakeApi';
import { buildWorker, buildWorkerProfile, PHOTO_URL } from '@/test/fakes/records';
import { renderApp } from '@/test/fakes/renderApp';

const path = 'worker-onboarding';

function pressButton(name: string) {
  return userEvent.press(screen.getAllByRole('button', { name })[0]);
}

async function renderForm(profile: ReturnType<typeof buildWorkerProfile> | null) {
  const app = await renderApp({
    user: buildWorker({ worker: profile }),
    path,
    answers: { uploadPhoto: { url: PHOTO_URL }, saveWorkerProfile: buildWorkerProfile() },
  });
  await screen.findByLabelText('Real name');
  return app;
}

test('the ID photo cannot be taken before its consent is given', async () => {
  await renderForm(null);
  expect(screen.queryByLabelText('ID card, photo side')).toBeNull();

  await userEvent.press(screen.getByRole('checkbox'));

  expect(screen.getByLabelText('ID card, photo side')).toHaveTextContent(/Take photo/);
});

test('the typed name and the photo come back when the app is killed with the camera open', async () => {
  const { ports, restartApp } = await renderForm(null);
  ports.camera.takePhoto.mockReturnValue(new Promise(() => {}));
  await userEvent.press(screen.getByRole('checkbox'));
  await fireEvent.changeText(screen.getByLabelText('Real name'), '艾力·买买提');
  await pressButton('Take photo');
  ports.camera.recoverPhotos.mockResolvedValueOnce(['recovered.jpg']);

  await restartApp({ path });

  expect(await screen.findByLabelText('Real name')).toHaveDisplayValue('艾力·买买提');
  const photo = await screen.findByRole('button', { name: 'View photo 1' });
  expect(screen.getByLabelText('ID card, photo side')).toContainElement(photo);
});

test('a new radius is saved without a question, and leaves the base where it was', async () => {
  const profile = buildWorkerProfile();
  const { api } = await renderForm(profile);

  await pressButton('Increase Service radius');
  await pressButton('Save');

  await waitFor(() => expect(api.getCalls('saveWorkerProfile')).toHaveLength(1));
  const { baseLat, baseLng } = profile;
  expect(api.getCalls('saveWorkerProfile')[0].body).toMatchObject({
    radiusKm: 15,
    baseLat,
    baseLng,
  });
});

test('a verified worker must confirm a new name, which returns them to pending', async () => {
  const { api } = await renderForm(buildWorkerProfile());

  await fireEvent.changeText(screen.getByLabelText('Real name'), 'Another Name');
  expect(screen.getByText(/must be verified again/)).toBeOnTheScreen();
  await pressButton('Save');
  await screen.findByText('Verify your identity again?');
  expect(api.getCalls('saveWorkerProfile')).toEqual([]);

  await pressButton('Submit');
  await waitFor(() => expect(api.getCalls('saveWorkerProfile')).toHaveLength(1));
});

test('a discarded edit does not come back', async () => {
  const { restartApp } = await renderForm(buildWorkerProfile());
  await pressButton('Increase Service radius');
  await pressButton('Back');
  await pressButton('Discard');

  await restartApp({ path });

  expect(await screen.findByText('10 km')).toBeOnTheScreen();
});

test('without the catalogue, the chosen trades are counted and not listed without names', async () => {
  await renderApp({
    user: buildWorker(),
    path,
    answers: { getCatalogue: buildFailure('timeout') },
  });

  expect(await screen.findByText('1 chosen')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Remove(?! photo| pin)/ })).toBeNull();
});
