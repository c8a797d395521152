import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import {
  changeStatus,
  getOrder,
  getPhotoStatus,
  listAllItems,
  listInbox,
  reportOrder,
  uploadJpeg,
} from '../../support/apiActions';
import { createOrder, createUser } from '../../support/builders';
import { startServerForFile } from '../../support/serverPerFile';
import { connectSocket } from '../../support/sockets';

const server = await startServerForFile();
const openSockets = [];
let customer;
let worker;
let orderId;
let customerChat;
let workerChat;

async function openChat(account) {
  const socket = await connectSocket(account);
  openSockets.push(socket);
  const receivedMessages = [];
  socket.on('chat:message', (message) => receivedMessages.push(message));
  return {
    receivedMessages,
    joinResult: await socket.emitWithAck('chat:join', { orderId }),
    sendMessage: (text, fields) =>
      socket.emitWithAck('chat:send', { orderId, text, clientId: crypto.randomUUID(), ...fields }),
  };
}

/** Sends "1", "2", "3" and so on without waiting in between, and returns those texts. */
async function sendBurst(chat, messageCount) {
  const texts = Array.from({ length: messageCount }, (_, index) => String(index + 1));
  await Promise.all(texts.map((text) => chat.sendMessage(text)));
  return texts;
}

async function listHistoryTexts(account) {
  const messages = await listAllItems((cursor) =>
    account.callRoute('listMessages', { params: { id: orderId }, query: { cursor } }),
  );
  return messages.map(({ text }) => text);
}

function listReceivedTexts(chat) {
  return chat.receivedMessages.map(({ text }) => text);
}

function markRead(account, sequence) {
  return account.callRoute('markMessagesRead', { params: { id: orderId }, body: { sequence } });
}

beforeEach(async () => {
  const booking = await createOrder(server);
  ({ customer, worker } = booking);
  orderId = booking.order.id;
  [customerChat, workerChat] = await Promise.all([openChat(customer), openChat(worker)]);
});

afterEach(() => {
  for (const socket of openSockets.splice(0)) socket.close();
});

describe('sending', () => {
  test('a message is acknowledged, and reaches both parties', async () => {
    const { data } = await customerChat.sendMessage('几点到？');

    expect(data).toMatchObject({
      orderId,
      senderId: customer.id,
      text: '几点到？',
      photoUrl: null,
    });
    await expect.poll(() => workerChat.receivedMessages).toEqual([data]);
    await expect.poll(() => customerChat.receivedMessages).toEqual([data]);
  });

  test('a resend on a new connection is stored and delivered once', async () => {
    const firstResult = await customerChat.sendMessage('一', { clientId: 'first' });
    const reconnectedChat = await openChat(customer);

    expect(await reconnectedChat.sendMessage('一', { clientId: 'first' })).toEqual(firstResult);
    await reconnectedChat.sendMessage('二');
    await expect.poll(() => listReceivedTexts(workerChat)).toEqual(['一', '二']);
  });

  test('both parties may use the same clientId', async () => {
    await customerChat.sendMessage('一', { clientId: 'first' });
    await workerChat.sendMessage('二', { clientId: 'first' });

    expect(await listHistoryTexts(customer)).toEqual(['二', '一']);
  });

  test('a burst keeps its order, live and across the pages of the history', async () => {
    const texts = await sendBurst(customerChat, 45);

    await expect.poll(() => listReceivedTexts(workerChat)).toEqual(texts);
    expect((await listHistoryTexts(worker)).reverse()).toEqual(texts);
  });

  test('simultaneous senders are numbered without gaps, in one order for both', async () => {
    await Promise.all([sendBurst(customerChat, 10), sendBurst(workerChat, 10)]);
    const expectedSequences = Array.from({ length: 20 }, (_, index) => index + 1);

    await expect
      .poll(() => workerChat.receivedMessages.map(({ sequence }) => sequence))
      .toEqual(expectedSequences);
    await expect.poll(() => customerChat.receivedMessages).toEqual(workerChat.receivedMessages);
  });

  test('joining reports the last sequence number, so that a client can catch up', async () => {
    await sendBurst(customerChat, 3);

    expect((await openChat(worker)).joinResult).toEqual({ ok: true, data: { lastSequence: 3 } });
  });

  test.each(['漏', '👨‍👩‍👧‍👦'])('2,000 of %s arrive whole, and 2,001 are refused', async (character) => {
    const text = character.repeat(2000);

    expect((await customerChat.sendMessage(text + character)).error.fields.text).toContain('2000');
    await customerChat.sendMessage(text);
    await expect.poll(() => listReceivedTexts(workerChat)).toEqual([text]);
  });

  test('a sender gets 60 messages a minute', async () => {
    await sendBurst(customerChat, 60);

    expect((await customerChat.sendMessage('61')).error.code).toBe('chat_limit');
    server.clock.addSeconds(60);
    expect((await customerChat.sendMessage('61')).data.sequence).toBe(61);
  });
});

describe('unread messages', () => {
  async function listUnreadCounts(account) {
    return [
      (await account.callRoute('getBadges')).unreadMessageCount,
      (await account.callRoute('listThreads')).items[0].unreadCount,
      (await getOrder(account, orderId)).unreadMessageCount,
    ];
  }

  test('are counted for the recipient alone', async () => {
    await sendBurst(customerChat, 3);

    expect(await listUnreadCounts(worker)).toEqual([3, 3, 3]);
    expect(await listUnreadCounts(customer)).toEqual([0, 0, 0]);
  });

  test('stay unread when the recipient sends without having read them', async () => {
    await sendBurst(customerChat, 2);
    await workerChat.sendMessage('我已出发');

    expect(await listUnreadCounts(worker)).toEqual([2, 2, 2]);
  });

  test("show to their sender as the counterpart's read position", async () => {
    await sendBurst(customerChat, 3);
    await markRead(worker, 2);

    expect((await getOrder(customer, orderId)).counterpartReadSequence).toBe(2);
  });

  test('stay read when an older read position arrives late', async () => {
    await sendBurst(customerChat, 3);
    await markRead(worker, 2);
    await markRead(worker, 1);

    expect(await listUnreadCounts(worker)).toEqual([1, 1, 1]);
  });

  test('from one sender share one notification, which reading the chat clears', async () => {
    await sendBurst(customerChat, 3);
    await markRead(worker, 3);

    expect((await listInbox(worker)).filter(({ type }) => type === 'chat_message')).toMatchObject([
      { orderId, readAt: expect.any(String) },
    ]);
  });

  test('move their thread to the top', async () => {
    const newerBooking = await createOrder(server, { worker });
    await customerChat.sendMessage('到了吗');

    expect((await worker.callRoute('listThreads')).items).toMatchObject([
      { orderId, lastMessage: { text: '到了吗' } },
      { orderId: newerBooking.order.id, lastMessage: null },
    ]);
  });
});

describe('access', () => {
  test.each(['worker', 'operator'])(
    'another %s can neither join, send, receive nor read',
    async (role) => {
      const outsider = await createUser(server, role);
      const outsiderChat = await openChat(outsider);
      await customerChat.sendMessage('门牌 502');
      await expect.poll(() => workerChat.receivedMessages).toHaveLength(1);

      expect(outsiderChat.joinResult.ok).toBe(false);
      expect((await outsiderChat.sendMessage('你好')).ok).toBe(false);
      expect(outsiderChat.receivedMessages).toEqual([]);
      await expect(listHistoryTexts(outsider)).rejects.toMatchObject({ status: 404 });
    },
  );

  test('a photo is served to the parties alone', async () => {
    const photoUrl = await uploadJpeg(customer, 'chat');
    await customerChat.sendMessage(undefined, { photoUrl });

    expect(await getPhotoStatus(worker, photoUrl)).toBe(200);
    expect(await getPhotoStatus(await createUser(server, 'operator'), photoUrl)).toBe(404);
  });

  test("another user's photo cannot be sent", async () => {
    const photoUrl = await uploadJpeg(customer, 'chat');

    expect((await workerChat.sendMessage(undefined, { photoUrl })).error.code).toBe(
      'photo_unavailable',
    );
  });

  test('an operator reads the chat once the order is reported', async () => {
    await customerChat.sendMessage('说好的 180');
    await reportOrder(customer, orderId);

    expect(await listHistoryTexts(await createUser(server, 'operator'))).toEqual(['说好的 180']);
  });

  test("a closed order's chat stays open until a party blocks the other", async () => {
    await changeStatus(customer, orderId, 'cancelled', '不修了');

    expect((await workerChat.sendMessage('为什么')).ok).toBe(true);
    await customer.callRoute('blockUser', { body: { userId: worker.id } });
    expect((await workerChat.sendMessage('在吗')).error.code).toBe('chat_closed');
  });

  test('the order says when an account deletion has closed its chat', async () => {
    await changeStatus(customer, orderId, 'cancelled', '不修了');

    expect((await getOrder(worker, orderId)).isChatClosed).toBe(false);
    await customer.callRoute('deleteMe');
    expect((await getOrder(worker, orderId)).isChatClosed).toBe(true);
  });

  test('a closed order is in the thread list only once it has a message', async () => {
    await changeStatus(customer, orderId, 'cancelled', '不修了');

    expect((await customer.callRoute('listThreads')).items).toEqual([]);
    await workerChat.sendMessage('为什么');
    expect((await customer.callRoute('listThreads')).items).toMatchObject([{ orderId }]);
  });
});
