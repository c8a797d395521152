import { describe, expect, jest, test } from '@jest/globals';
import { IDEMPOTENCY_KEY_HEADER } from '@jianglin/contract';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { ReasonSheet } from '@/components/forms/ReasonSheet';
import { useRouteMutation } from '@/hooks/useRouteMutation';
import { buildFailure, type RouteAnswers } from '@/test/fakes/fakeApi';
import { buildReport, IDS, PHOTO_URL } from '@/test/fakes/records';
import { advanceTime, renderApp } from '@/test/fakes/renderApp';

const mockScreen = <ReportSheetScreen />;
jest.mock('@/app/customer/HomeScreen', () => ({ HomeScreen: () => mockScreen }));

const handleClose = jest.fn();

function ReportSheetScreen() {
  const report = useRouteMutation('reportOrder', ['orders']);
  return (
    <ReasonSheet
      isOpen
      onClose={handleClose}
      title="Report"
      presets={['Late', 'Rude']}
      photosLabel="Photos"
      submitLabel="Send"
      onSubmit={(body) => report.mutateAsync({ params: { id: IDS.order }, body })}
    />
  );
}

async function pressButton(name: string) {
  await userEvent.press(await screen.findByRole('button', { name }));
  await advanceTime(0);
}

async function chooseReason(name: string) {
  await userEvent.press(await screen.findByRole('radio', { name }));
}

async function renderFilledSheet(answers: RouteAnswers = {}) {
  const app = await renderApp({
    answers: { reportOrder: buildReport(), uploadPhoto: { url: PHOTO_URL }, ...answers },
  });
  await chooseReason('Late');
  const getSentKeys = () =>
    app.api.getCalls('reportOrder').map(({ headers }) => headers[IDEMPOTENCY_KEY_HEADER]);
  return { ...app, getSentKeys };
}

describe('idempotency key', () => {
  test('stays the same for a retry after a timeout', async () => {
    const { getSentKeys } = await renderFilledSheet({ reportOrder: buildFailure('timeout') });
    await pressButton('Send');
    await pressButton('Send');

    expect(getSentKeys()).toEqual([expect.any(String), getSentKeys()[0]]);
  });

  test('changes with the input', async () => {
    const { getSentKeys } = await renderFilledSheet({ reportOrder: buildFailure('timeout') });
    await pressButton('Send');
    await chooseReason('Rude');
    await pressButton('Send');

    expect(new Set(getSentKeys()).size).toBe(2);
  });

  test('changes after a success', async () => {
    const { getSentKeys } = await renderFilledSheet();
    await pressButton('Send');
    await pressButton('Send');

    expect(new Set(getSentKeys()).size).toBe(2);
  });
});

describe('form', () => {
  test("the server's field message outlasts a toast", async () => {
    await renderFilledSheet({ reportOrder: buildFailure('invalid_input', { reason: 'Say more' }) });
    await pressButton('Send');
    await advanceTime(10_000);

    expect(screen.getByText('Say more')).toBeOnTheScreen();
  });

  test('offline, submitting is disabled with a message', async () => {
    const { setOnline } = await renderFilledSheet();
    await setOnline(false);

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
    expect(screen.getByText('Reconnect to the internet to do this')).toBeOnTheScreen();
  });

  test('typed text is not discarded without a question', async () => {
    await renderFilledSheet();
    await chooseReason('Another reason');
    await userEvent.paste(screen.getByLabelText('Describe the reason'), 'Left early');
    await pressButton('Close');
    await pressButton('Keep editing');

    expect(handleClose).not.toHaveBeenCalled();
  });
});

describe('photo field', () => {
  test("submits an uploaded photo's URL", async () => {
    const { api } = await renderFilledSheet();
    await pressButton('Take photo');
    await pressButton('Send');

    expect(api.getCalls('reportOrder')[0].body).toEqual({ reason: 'Late', photoUrls: [PHOTO_URL] });
  });

  test('retries 3 times, then marks the photo as failed', async () => {
    const { api } = await renderFilledSheet({ uploadPhoto: buildFailure('internal_error') });
    await pressButton('Take photo');

    expect(await screen.findByText('Upload failed')).toBeOnTheScreen();
    expect(api.getCalls('uploadPhoto')).toHaveLength(4);
  });

  test('does not retry a refused photo, and names the cause', async () => {
    const { api } = await renderFilledSheet({ uploadPhoto: buildFailure('upload_limit') });
    await pressButton('Take photo');

    expect(await screen.findByText('You can upload 200 photos a day')).toBeOnTheScreen();
    expect(api.getCalls('uploadPhoto')).toHaveLength(1);
  });

  test('blocks submitting until a failed photo is removed', async () => {
    const { api } = await renderFilledSheet({ uploadPhoto: buildFailure('upload_limit') });
    await pressButton('Take photo');
    await pressButton('Send');
    await pressButton('Remove photo 1');
    await pressButton('Send');

    expect(api.getCalls('reportOrder').map(({ body }) => body.photoUrls)).toEqual([[]]);
  });

  test('uploads a photo taken offline once the connection returns', async () => {
    const { api, setOnline } = await renderFilledSheet();
    await setOnline(false);
    await pressButton('Take photo');
    await screen.findByText('Uploads when online');
    await setOnline(true);

    await waitFor(() => expect(api.getCalls('uploadPhoto')).toHaveLength(1));
  });

  test('keeps the readable photos of a selection, and reports the other', async () => {
    const { ports } = await renderFilledSheet({ uploadPhoto: () => new Promise(() => {}) });
    ports.camera.pickPhotos.mockResolvedValue(['first.jpg', null, 'third.jpg']);
    await pressButton('From album');

    expect(screen.getAllByLabelText(/^Remove photo/)).toHaveLength(2);
    expect(screen.getByText(/could not be added/)).toBeOnTheScreen();
  });

  test('shows a hint when the camera is denied', async () => {
    const { ports } = await renderFilledSheet();
    ports.camera.takePhoto.mockResolvedValue('denied');
    await pressButton('Take photo');

    expect(await screen.findByText(/enable the camera in Settings/)).toBeOnTheScreen();
  });

  test('recovers a photo after the app was killed behind the camera', async () => {
    const { ports, restartApp } = await renderFilledSheet();
    ports.camera.takePhoto.mockReturnValue(new Promise(() => {}));
    ports.camera.recoverPhotos.mockResolvedValueOnce(['recovered.jpg']);
    await pressButton('Take photo');
    await restartApp();

    expect(await screen.findByRole('button', { name: 'View photo 1' })).toBeOnTheScreen();
  });
});
