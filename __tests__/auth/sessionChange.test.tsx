import { describe, expect, jest, test } from '@jest/globals';
import { screen, userEvent } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import { buildFailure } from '@/test/fakes/fakeApi';
import { buildCustomer, createSampleId } from '@/test/fakes/records';
import { advanceTime, renderApp } from '@/test/fakes/renderApp';
import { DESCRIPTION, fillField, pressControl, renderPostRequest } from '../posting/postingSteps';
import { completeSignIn } from './signInSteps';

describe('after a session expires', () => {
  /** Leaves the app on Sign-in, where any code signs in as `nextUser`. */
  async function expireSessionWithDraft(nextUser = buildCustomer()) {
    const { api, ports, emitDataChanged } = await renderPostRequest();
    await fillField('Description', DESCRIPTION);
    await pressControl('button', 'Take photo');
    await advanceTime(1000);
    api.setAnswers({ getMe: buildFailure('unauthenticated') });
    await emitDataChanged('account');
    await screen.findByLabelText('Mobile number');
    api.setAnswers({ getMe: nextUser, signIn: { token: 'new-token', user: nextUser } });
    return ports;
  }

  test('only unsent input stays on the device', async () => {
    const { storedFiles, storedSecrets } = await expireSessionWithDraft();

    expect([...storedFiles.keys(), ...storedSecrets.keys()].sort()).toEqual([
      'owner.txt',
      'photo-1.jpg',
      'request-drafts.json',
    ]);
  });

  test('the same user gets their draft back', async () => {
    await expireSessionWithDraft();
    await completeSignIn();
    await pressControl('button', /^Continue your draft/);

    expect(screen.getByDisplayValue(DESCRIPTION)).toBeOnTheScreen();
  });

  test("another user's sign-in deletes the draft and its photo", async () => {
    const { storedFiles } = await expireSessionWithDraft(buildCustomer({ id: createSampleId(1) }));
    await completeSignIn();
    await screen.findByRole('tab', { name: 'Home' });

    expect([...storedFiles.keys()].filter((name) => /draft|photo/.test(name))).toEqual([]);
  });
});

describe('a link', () => {
  test('that arrives while signed out opens after sign-in', async () => {
    await renderApp({ isSignedIn: false });
    await screen.findByLabelText('Mobile number');
    jest.mocked(getLinkingURL).mockReturnValue('jianglin://post-request');
    await completeSignIn();

    expect(await screen.findByRole('button', { name: 'Publish' })).toBeOnTheScreen();
  });

  test('that one session opened does not open in the next', async () => {
    await renderApp({ path: 'profile' });
    await pressControl('button', 'Sign out');
    const [, confirmButton] = screen.getAllByRole('button', { name: 'Sign out' });
    await userEvent.press(confirmButton);
    await completeSignIn();

    expect(await screen.findByRole('tab', { name: 'Home' })).toBeSelected();
  });
});
