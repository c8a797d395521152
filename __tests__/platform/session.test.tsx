import { describe, expect, jest, test } from '@jest/globals';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppScreen } from '@/components/common/AppScreen';
import { PagedList } from '@/components/common/PagedList';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { usePagedRouteQuery } from '@/hooks/usePagedRouteQuery';
import { useSignOut } from '@/hooks/useSignOut';
import { buildFailure } from '@/test/fakes/fakeApi';
import { buildNotification, buildPage, buildRequest, buildWorker, IDS } from '@/test/fakes/records';
import { advanceTime, renderApp } from '@/test/fakes/renderApp';

const mockScreen = <RequestListScreen />;
jest.mock('@/app/customer/HomeScreen', () => ({ HomeScreen: () => mockScreen }));

function RequestListScreen() {
  const requests = usePagedRouteQuery('listRequests', {});
  const signOut = useSignOut();
  return (
    <AppScreen body="fixed" isTab>
      <Button label="Sign out" onPress={signOut} />
      <PagedList
        query={requests}
        getKey={({ id }) => id}
        renderItem={({ description }) => <Text>{description}</Text>}
        empty={<Text>No requests</Text>}
      />
    </AppScreen>
  );
}

const listRequests = buildPage([buildRequest({ description: 'Leaking tap' })]);

async function renderLoadedList() {
  const app = await renderApp({ answers: { listRequests } });
  await screen.findByText('Leaking tap');
  return app;
}

describe('cache', () => {
  test('a list survives an offline restart, under the banner', async () => {
    const { restartApp } = await renderLoadedList();
    await restartApp({ isOnline: false });

    expect(await screen.findByText('Leaking tap')).toBeOnTheScreen();
    expect(screen.getByText(/You are offline/)).toBeOnTheScreen();
  });

  test('a list whose last refetch failed is still saved', async () => {
    const { api, emitDataChanged, restartApp } = await renderLoadedList();
    api.setAnswers({ listRequests: buildFailure('timeout') });
    await emitDataChanged('requests');
    await screen.findByText(/Could not update/);
    await restartApp({ isOnline: false });

    expect(await screen.findByText('Leaking tap')).toBeOnTheScreen();
  });

  test('only the first two pages of a list are saved', async () => {
    const { restartApp } = await renderApp({
      answers: {
        listRequests: ({ query: { cursor = '1' } }) =>
          buildPage(
            [buildRequest({ id: cursor, description: `Page ${cursor}` })],
            cursor === '3' ? null : String(Number(cursor) + 1),
          ),
      },
    });
    await screen.findByText('Page 3');
    await restartApp({ isOnline: false });

    expect(await screen.findByText('Page 2')).toBeOnTheScreen();
    expect(screen.queryByText('Page 3')).toBeNull();
  });

  test('a list without a saved copy loads when the connection returns', async () => {
    const { setOnline } = await renderApp({ answers: { listRequests }, isOnline: false });
    await screen.findByText('No saved copy yet');
    await setOnline(true);

    expect(await screen.findByText('Leaking tap')).toBeOnTheScreen();
  });

  test('a burst of 20 change events refetches twice', async () => {
    const { api, emitDataChanged } = await renderLoadedList();
    const initialCallCount = api.getCalls('listRequests').length;
    for (let eventCount = 0; eventCount < 20; eventCount += 1) await emitDataChanged('requests');
    await advanceTime(1000);

    expect(api.getCalls('listRequests')).toHaveLength(initialCallCount + 2);
  });

  test("an unanswered request probes the server's own health route", async () => {
    const { api } = await renderApp({ answers: { listRequests: buildFailure('timeout') } });
    await screen.findByText('That timed out. Try again');

    expect(api.getCalls('checkHealth')).not.toEqual([]);
  });
});

describe('session', () => {
  test('signing out leaves no file or secret on the device', async () => {
    const { ports } = await renderLoadedList();
    await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));
    await advanceTime(2000);

    expect([...ports.storedFiles.keys(), ...ports.storedSecrets.keys()]).toEqual([]);
  });

  test('signing out revokes the token and the push registration', async () => {
    const { api, ports } = await renderLoadedList();
    await userEvent.press(screen.getByRole('button', { name: 'Sign out' }));

    await waitFor(() => expect(api.getCalls('signOut')).toHaveLength(1));
    expect(ports.pushChannel.unregister).toHaveBeenCalled();
  });

  test('a rejected token signs out with an explanation', async () => {
    await renderApp({ answers: { getMe: buildFailure('unauthenticated') } });

    expect(await screen.findByText('You were signed out. Sign in again.')).toBeOnTheScreen();
  });

  test("the account's language follows the app's", async () => {
    const { api } = await renderApp({ language: 'zh' });

    await waitFor(() => expect(api.getCalls('updateMe')[0]?.body).toEqual({ language: 'zh' }));
  });
});

describe('push', () => {
  const user = buildWorker({ roles: ['customer', 'worker'] });
  const newJob = buildNotification({ type: 'new_job' });

  test('pressing the toast of a push opens its screen', async () => {
    const { api, deliverPush } = await renderApp({ user });
    await screen.findByText('No requests');
    await deliverPush(newJob);
    await userEvent.press(await screen.findByText('Water repair · Tap repair'));

    expect(await screen.findByRole('button', { name: 'Back' })).toBeOnTheScreen();
    expect(api.getCalls('markNotificationsRead')[0].body).toEqual({ ids: [IDS.notification] });
  });

  test('a burst of jobs is one toast, which switches to the job feed', async () => {
    const { deliverPush } = await renderApp({ user });
    await screen.findByText('No requests');
    await deliverPush(newJob);
    await deliverPush(newJob);
    await userEvent.press(await screen.findByText('2 new jobs nearby'));

    expect(await screen.findByRole('tab', { name: 'Job Feed' })).toBeSelected();
  });

  test('a message in the open chat shows no toast', async () => {
    const { deliverPush } = await renderApp({ path: `order/${IDS.order}/chat` });
    await screen.findByRole('button', { name: 'Back' });
    await deliverPush(buildNotification({ type: 'chat_message', orderId: IDS.order }));

    expect(screen.queryByText('You have a new message')).toBeNull();
  });
});
