import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import {
  cancelRequest,
  chooseQuote,
  listInbox,
  listNotificationTypes,
} from '../../support/apiActions';
import {
  createOrder,
  createQuotedRequest,
  createUser,
  createVerifiedWorker,
  publishRequest,
} from '../../support/builders';
import { advanceToChinaTime } from '../../support/clockControl';
import { startServerForFile } from '../../support/serverPerFile';
import { connectSocket } from '../../support/sockets';

const DEFAULT_SETTINGS = {
  newJobs: true,
  quotes: true,
  orders: true,
  chat: true,
  quietHours: null,
};

const server = await startServerForFile();
let worker;
let deviceToken;

beforeEach(async () => {
  worker = await createVerifiedWorker(server);
  deviceToken = `device-${worker.id}`;
  await registerDevice(worker);
});

function registerDevice(account) {
  return account.callRoute('registerDevice', { body: { token: deviceToken, platform: 'android' } });
}

function saveSettings(settings) {
  return worker.callRoute('updateMe', {
    body: { notificationSettings: { ...DEFAULT_SETTINGS, ...settings } },
  });
}

async function publishJob() {
  const request = await publishRequest(server, await createUser(server, 'customer'));
  await server.runDueTasks();
  return request;
}

async function listPushes() {
  await server.runDueTasks();
  return server.push.messages.flat().filter(({ token }) => token === deviceToken);
}

async function listPushTypes() {
  return (await listPushes()).map(({ data }) => data.type);
}

async function connectUntilTestEnds(account) {
  const socket = await connectSocket(account);
  onTestFinished(() => socket.close());
  return socket;
}

/** Sends the worker one notification of each category that has a setting. */
async function notifyInEachCategory() {
  const { customer, request } = await createQuotedRequest(server, { worker });
  await server.runDueTasks();
  await cancelRequest(customer, request.id);
  const { order } = await createOrder(server, { customer, worker });
  const socket = await connectUntilTestEnds(customer);
  await socket.emitWithAck('chat:send', { orderId: order.id, clientId: 'first', text: '你好' });
}

describe('a push', () => {
  test.each([
    ['zh', '附近有新活儿', '水龙头维修'],
    ['en', 'New job nearby', 'Tap repair'],
  ])('in %s names the trade and carries the job to open', async (language, title, body) => {
    await worker.callRoute('updateMe', { body: { language } });
    const request = await publishJob();

    expect(await listPushes()).toMatchObject([
      { title, body, data: { type: 'new_job', requestId: request.id } },
    ]);
  });

  test('is retried after a gateway failure, and then delivered once', async () => {
    vi.spyOn(server.push, 'send').mockRejectedValueOnce(new Error('Expected push gateway failure'));
    await publishJob();
    await server.advanceClock(60);
    await server.advanceClock(60);

    expect(await listPushTypes()).toEqual(['new_job']);
  });

  test.each(['signOut', 'unregisterDevice'])('stops after %s', async (routeName) => {
    await worker.callRoute(routeName);
    await publishJob();

    expect(await listPushes()).toEqual([]);
  });

  test('stops when another account registers the device', async () => {
    await registerDevice(await createUser(server));
    await publishJob();

    expect(await listPushes()).toEqual([]);
  });

  test('is sent once for a burst of new jobs, and again after a minute', async () => {
    const firstRequest = await publishJob();
    await publishJob();
    await publishJob();
    await server.advanceClock(60);
    const laterRequest = await publishJob();

    expect((await listPushes()).map(({ data }) => data.requestId)).toEqual([
      firstRequest.id,
      laterRequest.id,
    ]);
  });
});

describe('settings', () => {
  const TYPES_BY_SETTING = {
    newJobs: 'new_job',
    quotes: 'job_cancelled',
    orders: 'quote_chosen',
    chat: 'chat_message',
  };

  test.each(Object.entries(TYPES_BY_SETTING))(
    '%s switched off keeps %s to the inbox',
    async (setting, silentType) => {
      await saveSettings({ [setting]: false });
      await notifyInEachCategory();

      expect(await listPushTypes()).toEqual(
        Object.values(TYPES_BY_SETTING).filter((type) => type !== silentType),
      );
      expect(await listInbox(worker)).toContainEqual(
        expect.objectContaining({ type: silentType, isSilent: true }),
      );
    },
  );

  test.each([
    [22, 7, '21:55', 1],
    [22, 7, '22:01', 0],
    [22, 7, '06:55', 0],
    [22, 7, '07:01', 1],
    [12, 14, '13:00', 0],
    [12, 14, '23:00', 1],
  ])(
    'quiet hours %i to %i at %s China time give %i pushes',
    async (startHour, endHour, time, expectedCount) => {
      await saveSettings({ quietHours: { startHour, endHour } });
      await advanceToChinaTime(server, time);
      await publishJob();

      expect(await listPushes()).toHaveLength(expectedCount);
    },
  );

  test('quiet hours silence only new jobs', async () => {
    await saveSettings({ quietHours: { startHour: 22, endHour: 7 } });
    await advanceToChinaTime(server, '23:00');
    await notifyInEachCategory();

    expect(await listPushTypes()).toEqual(['job_cancelled', 'quote_chosen', 'chat_message']);
  });
});

describe('the inbox', () => {
  async function countUnread() {
    return (await worker.callRoute('getBadges')).unreadNotificationCount;
  }

  test('marks chosen notifications, or all of them, as read', async () => {
    await publishJob();
    const [{ id }] = await listInbox(worker);

    expect(await countUnread()).toBe(2);
    await worker.callRoute('markNotificationsRead', { body: { ids: [id] } });
    expect(await countUnread()).toBe(1);
    await worker.callRoute('markNotificationsRead');
    expect(await countUnread()).toBe(0);
  });

  test("marks only one request's notifications as read", async () => {
    await publishJob();
    await publishJob();
    const [{ requestId }] = await listInbox(worker);

    await worker.callRoute('markNotificationsRead', { body: { requestId } });

    expect((await listInbox(worker)).filter(({ readAt }) => readAt)).toMatchObject([{ requestId }]);
  });

  test('marks only the given types as read', async () => {
    await publishJob();

    await worker.callRoute('markNotificationsRead', { body: { types: ['new_job'] } });

    expect((await listInbox(worker)).filter(({ readAt }) => readAt)).toMatchObject([
      { type: 'new_job' },
    ]);
  });

  test.each([
    ['unread', 'new_job'],
    ['newJobs', 'new_job'],
    ['account', 'verification_approved'],
  ])('filtered by %s lists only %s', async (filter, type) => {
    await worker.callRoute('markNotificationsRead');
    await publishJob();

    expect(
      (await worker.callRoute('listNotifications', { query: { filter } })).items,
    ).toMatchObject([{ type }]);
  });

  test('drops a notification only when its owner dismisses it', async () => {
    const [{ id }] = await listInbox(worker);

    await (await createUser(server)).callRoute('dismissNotifications', { body: { ids: [id] } });
    expect(await listNotificationTypes(worker)).toEqual(['verification_approved']);
    await worker.callRoute('dismissNotifications', { body: { ids: [id] } });
    expect(await listNotificationTypes(worker)).toEqual([]);
  });
});

describe('open screens', () => {
  async function recordTopics(account) {
    const topics = [];
    (await connectUntilTestEnds(account)).on('data:changed', (event) =>
      topics.push(...event.topics),
    );
    return topics;
  }

  test('learn of a new job even when its alert is switched off', async () => {
    await saveSettings({ newJobs: false });
    const topics = await recordTopics(worker);
    await publishJob();

    await expect.poll(() => topics).toContain('jobs');
  });

  test('learn of a new quote with no device registered', async () => {
    const customer = await createUser(server, 'customer');
    const topics = await recordTopics(customer);
    await createQuotedRequest(server, { customer, worker });

    await expect.poll(() => topics).toEqual(expect.arrayContaining(['requests', 'notifications']));
  });

  test('learn of a new order', async () => {
    const { customer, response } = await createQuotedRequest(server, { worker });
    const topics = await recordTopics(worker);
    await chooseQuote(customer, response.id);

    await expect.poll(() => topics).toContain('orders');
  });
});

describe("the operators' mailbox", () => {
  async function listMailAbout(order) {
    await server.advanceClock(60);
    await server.advanceClock(60);
    return server.mail.messages.filter(({ subject }) => subject.includes(order.number));
  }

  test('gets one mail for a dispute, even after a gateway failure', async () => {
    vi.spyOn(server.mail, 'send').mockRejectedValueOnce(new Error('Expected mail gateway failure'));
    const { order } = await createOrder(server, { worker, status: 'disputed' });

    expect(await listMailAbout(order)).toMatchObject([{ to: server.settings.operatorEmail }]);
  });

  test('gets no mail for an undisputed order', async () => {
    const { order } = await createOrder(server, { worker, status: 'completed' });

    expect(await listMailAbout(order)).toEqual([]);
  });
});
