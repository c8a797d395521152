import { expect, jest, test } from '@jest/globals';
import fc from 'fast-check';
import { RETRY_DELAY_MS } from '@/services/chat/chatTransport';
import type { Conversation } from '@/services/chat/conversation';
import { buildRefusal, createFakeChatServer } from '@/test/fakes/fakeChatServer';
import { buildChatMessage, createSampleId, IDS } from '@/test/fakes/records';

function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}

async function openConversation(messageCount: number, server = createFakeChatServer()) {
  server.storeMessages(messageCount);
  const conversation = server.launchClient().getConversation(IDS.order);
  const closeConversation = conversation.openThread();
  await flushPromises();
  return { server, conversation, closeConversation };
}

function listSequences(conversation: Conversation) {
  return conversation.getState().messages.map(({ sequence }) => sequence);
}

function createRange(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

async function fetchAllPages(conversation: Conversation) {
  while (conversation.getState().olderCursor !== null) await conversation.fetchOlderPage();
}

test('a long history opens with one page request', async () => {
  const { server, conversation } = await openConversation(500);

  expect(listSequences(conversation)).toEqual(createRange(481, 500));
  expect(server.transport.fetchPage).toHaveBeenCalledTimes(1);
});

test('the first page does not wait for the room to be joined', async () => {
  const server = createFakeChatServer();
  server.transport.joinRoom.mockReturnValue(new Promise(() => {}));

  const { conversation } = await openConversation(2, server);

  expect(listSequences(conversation)).toEqual([1, 2]);
});

test('reordered and repeated broadcasts show once each, in order', async () => {
  const { server, conversation } = await openConversation(0);
  const messages = server.storeMessages(3).reverse();

  [...messages, ...messages].forEach(server.broadcastMessage);
  await flushPromises();

  expect(listSequences(conversation)).toEqual([1, 2, 3]);
});

test('a broadcast after a gap fetches the missing messages', async () => {
  const { server, conversation } = await openConversation(1);
  server.storeMessages(2);

  server.broadcastMessage(server.storeMessage());
  await flushPromises();

  expect(listSequences(conversation)).toEqual([1, 2, 3, 4]);
});

test("another order's broadcast is ignored", async () => {
  const { server, conversation } = await openConversation(0);

  server.broadcastMessage(buildChatMessage({ orderId: createSampleId(1) }));
  await flushPromises();

  expect(listSequences(conversation)).toEqual([]);
});

test('rejoining after a gap of several pages loses nothing', async () => {
  const { server, conversation } = await openConversation(5);
  server.setConnected(false);
  server.storeMessages(70);

  server.setConnected(true);
  await flushPromises();
  await fetchAllPages(conversation);

  expect(listSequences(conversation)).toEqual(createRange(1, 75));
});

test('a failed page request is repeated', async () => {
  const server = createFakeChatServer();
  server.transport.fetchPage.mockRejectedValue(buildRefusal('service_unavailable'));
  const { conversation } = await openConversation(2, server);

  server.transport.fetchPage.mockResolvedValue(server.readPage());
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(listSequences(conversation)).toEqual([1, 2]);
});

test('a message delivered while the chat is closed joins the offline copy', async () => {
  const { server } = await openConversation(2);
  await server.launchClient().outbox.sendMessage(IDS.order, IDS.customer, { text: 'three' });
  await flushPromises();

  server.setConnected(false);
  server.transport.fetchPage.mockRejectedValue(new Error('Network Error'));
  const { conversation } = await openConversation(0, server);

  expect(listSequences(conversation)).toEqual([1, 2, 3]);
});

test('the next visit replaces cached text that the server has erased', async () => {
  const { server, conversation, closeConversation } = await openConversation(1);
  closeConversation();
  server.messages[0] = buildChatMessage({ text: null });

  conversation.openThread();
  await flushPromises();

  expect(conversation.getState().messages).toMatchObject([{ text: null }]);
});

test('any mix of lost broadcasts, reconnections and slow pages ends in the whole history', async () => {
  const stepArbitrary = fc.record({
    action: fc.constantFrom('miss', 'broadcast', 'reconnect', 'pageBack', 'wait'),
    size: fc.integer({ min: 1, max: 30 }),
  });
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 10, maxLength: 25 }),
    async (steps) => {
      const { server, conversation } = await openConversation(30);
      let latencyMs = 0;
      server.transport.fetchPage.mockImplementation((_orderId, cursor) => {
        const page = server.readPage(cursor);
        return new Promise((resolve) => setTimeout(() => resolve(page), latencyMs));
      });

      for (const { action, size } of steps) {
        latencyMs = size;
        if (action === 'miss') server.storeMessages(size);
        if (action === 'broadcast') server.broadcastMessage(server.storeMessage());
        if (action === 'reconnect') server.setConnected(true);
        if (action === 'pageBack') void conversation.fetchOlderPage();
        await jest.advanceTimersByTimeAsync(action === 'wait' ? size : 0);
      }
      server.setConnected(true);
      await jest.runAllTimersAsync();
      await Promise.all([fetchAllPages(conversation), jest.runAllTimersAsync()]);

      expect(listSequences(conversation)).toEqual(createRange(1, server.messages.length));
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 40 });
});
