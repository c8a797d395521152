import { describe, expect, test } from '@jest/globals';
import { ERRORS } from '@jianglin/contract';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { groupNotifications } from '@/lib/inboxNotices';
import { buildFailure } from '@/test/fakes/fakeApi';
import {
  buildNotification,
  buildPage,
  buildWorker,
  createSampleId,
  IDS,
} from '@/test/fakes/records';
import { renderApp } from '@/test/fakes/renderApp';

const NEW_JOBS = [1, 2, 3].map((serialNumber) =>
  buildNotification({ id: createSampleId(serialNumber), type: 'new_job' }),
);

test.each([
  ['the open order shows no toast', IDS.order, 0],
  ['another order shows a toast', createSampleId(99), 1],
])('a push about %s', async (_name, orderId, expectedToastCount) => {
  const { deliverPush } = await renderApp({ path: `order/${IDS.order}` });
  await screen.findByRole('button', { name: 'Back' });

  await deliverPush(buildNotification({ type: 'order_started', orderId }));

  expect(screen.queryAllByText('Work has started')).toHaveLength(expectedToastCount);
});

describe('inbox', () => {
  test('an unknown unread count is not shown as all read', async () => {
    await renderApp({
      path: 'inbox',
      answers: { getBadges: buildFailure('timeout'), listNotifications: buildPage(NEW_JOBS) },
    });
    await screen.findByRole('button', { name: /3 new jobs/ });

    expect(screen.queryByText("You're up to date")).toBeNull();
  });

  test('opening a burst of new jobs marks all of them read', async () => {
    const { api } = await renderApp({
      user: buildWorker(),
      path: 'inbox',
      answers: { listNotifications: buildPage(NEW_JOBS) },
    });

    await userEvent.press(await screen.findByRole('button', { name: /3 new jobs/ }));

    expect(api.getCalls('markNotificationsRead')).toMatchObject([
      { body: { ids: NEW_JOBS.map(({ id }) => id) } },
    ]);
  });

  test('new jobs an hour apart are separate notices', () => {
    const notifications = ['2027-03-01T02:00:00Z', '2027-03-01T01:00:00Z'].map((createdAt) =>
      buildNotification({ type: 'new_job', createdAt }),
    );

    expect(groupNotifications(notifications)).toHaveLength(2);
  });

  test('other kinds are never grouped', () => {
    const notifications = [buildNotification(), buildNotification()];

    expect(groupNotifications(notifications)).toHaveLength(2);
  });

  test('a notice returns when its dismissal fails', async () => {
    await renderApp({
      path: 'inbox',
      answers: {
        listNotifications: buildPage([buildNotification()]),
        dismissNotifications: buildFailure('internal_error'),
      },
    });

    await fireEvent(
      await screen.findByRole('button', { name: /new quote/ }),
      'accessibilityAction',
    );

    expect(await screen.findByText(ERRORS.internal_error.en)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /new quote/ })).toBeOnTheScreen();
  });
});

describe('settings', () => {
  test('a customer is not offered quiet hours', async () => {
    await renderApp({ path: 'profile/notifications' });

    await screen.findByRole('switch', { name: 'Quotes' });

    expect(screen.queryByRole('switch', { name: 'Quiet hours' })).toBeNull();
  });

  test('a switch reverts when its save fails', async () => {
    const { api } = await renderApp({ path: 'profile/notifications' });
    api.setAnswers({ updateMe: buildFailure('internal_error') });

    await userEvent.press(await screen.findByRole('switch', { name: 'Quotes' }));

    expect(await screen.findByText(ERRORS.internal_error.en)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Quotes' })).toBeChecked();
  });

  test('the start of quiet hours steps past midnight and over the end', async () => {
    const notificationSettings = {
      ...buildWorker().notificationSettings,
      quietHours: { startHour: 23, endHour: 0 },
    };
    const { api } = await renderApp({
      user: buildWorker({ notificationSettings }),
      path: 'profile/notifications',
    });

    await userEvent.press(await screen.findByRole('button', { name: 'Increase From' }));

    expect(api.getCalls('updateMe').at(-1)?.body.notificationSettings?.quietHours).toEqual({
      startHour: 1,
      endHour: 0,
    });
  });
});
