import { jest } from '@jest/globals';
import { ERRORS, LIMITS, type ChatMessage, type ErrorCode } from '@jianglin/contract';
import { ApiError } from '@/services/api/apiError';
import { createChatClient } from '@/services/chat/chatClient';
import type { ChatTransport } from '@/services/chat/chatTransport';
import { createUserFiles } from '@/services/userFiles';
import { createFakePorts } from './fakePorts';
import { buildChatMessage, buildPage, createSampleId, IDS, PHOTO_URL } from './records';

export function buildRefusal(code: ErrorCode) {
  return new ApiError(code, ERRORS[code].en, ERRORS[code].status);
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** An in-process chat server that numbers messages and ignores a repeated `clientId`. */
export function createFakeChatServer() {
  const { files, storedFiles } = createFakePorts();
  const messages: ChatMessage[] = [];
  const connectionListeners = new Set<() => void>();
  const messageListeners = new Set<(message: ChatMessage) => void>();
  let isConnected = true;

  function storeMessage(fields: Partial<ChatMessage> = {}) {
    const earlierMessage = messages.find(({ clientId }) => clientId === fields.clientId);
    if (earlierMessage) return earlierMessage;
    const sequence = messages.length + 1;
    const id = createSampleId(sequence);
    const message = buildChatMessage({ id, clientId: id, sequence, ...fields });
    messages.push(message);
    return message;
  }

  function readPage(cursor?: string) {
    const endIndex = cursor ? Number(cursor) : messages.length;
    const startIndex = Math.max(0, endIndex - LIMITS.pageSize);
    return buildPage(
      messages.slice(startIndex, endIndex).reverse(),
      startIndex > 0 ? String(startIndex) : null,
    );
  }

  const transport = {
    isConnected: () => isConnected,
    onConnectionChange: (listener) => addListener(connectionListeners, listener),
    onMessage: (listener) => addListener(messageListeners, listener),
    joinRoom: jest.fn<ChatTransport['joinRoom']>(async () => ({ lastSequence: messages.length })),
    sendMessage: jest.fn<ChatTransport['sendMessage']>(async (input) =>
      storeMessage({ ...input, senderId: IDS.customer }),
    ),
    uploadPhoto: jest.fn<ChatTransport['uploadPhoto']>(async () => PHOTO_URL),
    fetchPage: jest.fn<ChatTransport['fetchPage']>(async (_orderId, cursor) => readPage(cursor)),
  } satisfies ChatTransport;

  return {
    transport,
    messages,
    storedFiles,
    storeMessage,
    readPage,
    storeMessages: (messageCount: number) =>
      Array.from({ length: messageCount }, () => storeMessage()),
    broadcastMessage: (message: ChatMessage) =>
      messageListeners.forEach((listener) => listener(message)),
    setConnected(nextIsConnected: boolean) {
      isConnected = nextIsConnected;
      connectionListeners.forEach((listener) => listener());
    },
    /** Each call is a new launch of the app, with the files of the previous one. */
    launchClient() {
      connectionListeners.clear();
      messageListeners.clear();
      jest.clearAllTimers();
      const client = createChatClient(transport, createUserFiles(files), () => {});
      client.outbox.startDelivery();
      return client;
    },
  };
}
