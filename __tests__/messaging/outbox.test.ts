import { expect, jest, test } from '@jest/globals';
import { ApiError } from '@/services/api/apiError';
import { RETRY_DELAY_MS } from '@/services/chat/chatTransport';
import type { Outbox } from '@/services/chat/outbox';
import { buildRefusal, createFakeChatServer } from '@/test/fakes/fakeChatServer';
import { createSampleId, IDS, PHOTO_URL } from '@/test/fakes/records';

function setUpOutbox() {
  const server = createFakeChatServer();
  const listStoredTexts = () => server.messages.map(({ text, photoUrl }) => text ?? photoUrl);
  return { server, outbox: server.launchClient().outbox, listStoredTexts };
}

async function sendTexts(outbox: Outbox, ...texts: string[]) {
  for (const text of texts) void outbox.sendMessage(IDS.order, IDS.customer, { text });
  await jest.advanceTimersByTimeAsync(0);
}

async function sendPhoto(outbox: Outbox) {
  await outbox.sendMessage(IDS.order, IDS.customer, { photoFileName: 'photo.jpg' });
  await jest.advanceTimersByTimeAsync(0);
}

test('messages written while disconnected are sent in order on reconnection', async () => {
  const { server, outbox, listStoredTexts } = setUpOutbox();
  server.setConnected(false);
  await sendTexts(outbox, 'one', 'two', 'three');
  expect(listStoredTexts()).toEqual([]);

  server.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listStoredTexts()).toEqual(['one', 'two', 'three']);
  expect(outbox.getState()).toEqual([]);
});

test('after a restart, stored messages are sent before new ones', async () => {
  const { server, outbox, listStoredTexts } = setUpOutbox();
  server.setConnected(false);
  await sendTexts(outbox, 'one', 'two');

  const restartedOutbox = server.launchClient().outbox;
  server.setConnected(true);
  await sendTexts(restartedOutbox, 'three');

  expect(listStoredTexts()).toEqual(['one', 'two', 'three']);
});

test('a message whose acknowledgement was lost is stored once', async () => {
  const { server, outbox, listStoredTexts } = setUpOutbox();
  server.transport.sendMessage.mockImplementationOnce(async (input) => {
    server.storeMessage(input);
    throw new Error('operation has timed out');
  });

  await sendTexts(outbox, 'one');
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(server.transport.sendMessage).toHaveBeenCalledTimes(2);
  expect(listStoredTexts()).toEqual(['one']);
});

test('no message overtakes one that met a server error', async () => {
  const { server, outbox, listStoredTexts } = setUpOutbox();
  server.transport.sendMessage.mockRejectedValueOnce(buildRefusal('service_unavailable'));

  await sendTexts(outbox, 'one', 'two');
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(listStoredTexts()).toEqual(['one', 'two']);
});

test('a refused message keeps its error code and does not block the next', async () => {
  const { server, outbox, listStoredTexts } = setUpOutbox();
  server.transport.sendMessage.mockRejectedValueOnce(buildRefusal('chat_limit'));

  await sendTexts(outbox, 'one', 'two');
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(outbox.getState()).toMatchObject([{ text: 'one', errorCode: 'chat_limit' }]);
  expect(listStoredTexts()).toEqual(['two']);
});

test('text waits for the photo before it', async () => {
  const { server, outbox, listStoredTexts } = setUpOutbox();
  server.transport.uploadPhoto.mockReturnValueOnce(
    new Promise((resolve) => setTimeout(() => resolve(PHOTO_URL), 1000)),
  );

  await sendPhoto(outbox);
  await sendTexts(outbox, 'one');
  await jest.advanceTimersByTimeAsync(1000);

  expect(listStoredTexts()).toEqual([PHOTO_URL, 'one']);
});

test("a slow upload does not delay another order's messages", async () => {
  const { server, outbox, listStoredTexts } = setUpOutbox();
  server.transport.uploadPhoto.mockReturnValueOnce(new Promise(() => {}));
  await sendPhoto(outbox);

  await outbox.sendMessage(createSampleId(1), IDS.customer, { text: 'one' });

  expect(listStoredTexts()).toEqual(['one']);
});

test("a delivered photo's file is deleted", async () => {
  const { server, outbox } = setUpOutbox();
  server.storedFiles.set('photo.jpg', 'JPEG');

  await sendPhoto(outbox);

  expect(server.storedFiles.has('photo.jpg')).toBe(false);
});

test('an upload that fails while connected marks the photo as failed', async () => {
  const { server, outbox } = setUpOutbox();
  server.transport.uploadPhoto.mockRejectedValueOnce(new ApiError('timeout', 'Timed out'));

  await sendPhoto(outbox);

  expect(outbox.getState()).toMatchObject([{ errorCode: 'timeout' }]);
});

test('an upload that a disconnection interrupts is repeated on reconnection', async () => {
  const { server, outbox, listStoredTexts } = setUpOutbox();
  server.transport.uploadPhoto.mockImplementationOnce(async () => {
    server.setConnected(false);
    throw new ApiError('unreachable', 'Unreachable');
  });
  await sendPhoto(outbox);

  server.setConnected(true);
  await jest.advanceTimersByTimeAsync(0);

  expect(listStoredTexts()).toEqual([PHOTO_URL]);
});
