import type { ChatMessage } from '@jianglin/contract';
import debounce from 'lodash.debounce';
import { ApiError, isClientError } from '@/services/api/apiError';
import { createId } from '@/services/createId';
import { getServerNow } from '@/services/serverClock';
import type { UserFiles } from '@/services/userFiles';
import { createOutboxFile, type OutgoingMessage } from './chatFiles';
import { RETRY_DELAY_MS, type ChatTransport } from './chatTransport';
import { createStateStore, type ReadableStore } from './stateStore';

export type MessageContent = { text: string } | { photoFileName: string };

/**
 * The unacknowledged messages of every order, oldest first. A method rejects when the outbox file
 * cannot be written; its change still applies until the app closes.
 */
export interface Outbox extends ReadableStore<OutgoingMessage[]> {
  /** Delivers on every connection, until the returned function is called. */
  startDelivery: () => () => void;
  sendMessage: (orderId: string, senderId: string, content: MessageContent) => Promise<void>;
  /** Queues a failed message again, behind the others and under the same `clientId`. */
  resendMessage: (message: OutgoingMessage) => Promise<void>;
  removeMessage: (message: OutgoingMessage) => Promise<void>;
}

export function createOutbox(
  transport: ChatTransport,
  userFiles: UserFiles,
  onDelivered: (message: ChatMessage) => Promise<void>,
): Outbox {
  const { getState, setState, subscribe } = createStateStore<OutgoingMessage[]>([]);
  const file = createOutboxFile(userFiles);
  const scheduleDelivery = debounce(deliverQueues, RETRY_DELAY_MS);
  const busyOrderIds = new Set<string>();
  let fileLoad: Promise<void> | undefined;

  function loadMessages(): Promise<void> {
    fileLoad ??= file.readItems().then(setState);
    return fileLoad;
  }

  function saveMessages(messages: OutgoingMessage[]): Promise<void> {
    setState(messages);
    return file.writeItems(messages);
  }

  function listOtherMessages({ clientId }: OutgoingMessage): OutgoingMessage[] {
    return getState().filter((message) => message.clientId !== clientId);
  }

  function updateMessage(clientId: string, changes: Partial<OutgoingMessage>): void {
    const messages = getState().map((message) =>
      message.clientId === clientId ? { ...message, ...changes } : message,
    );
    // After a failed write the next start repeats this step, which `clientId` makes harmless.
    void Promise.allSettled([saveMessages(messages)]);
  }

  async function removeMessage(message: OutgoingMessage): Promise<void> {
    await saveMessages(listOtherMessages(message));
    if (message.photoFileName) await userFiles.deleteFile(message.photoFileName);
  }

  /** Returns false when the message is still queued, so that none after it may be sent. */
  async function deliverMessage(message: OutgoingMessage): Promise<boolean> {
    const { orderId, clientId, text, photoFileName } = message;
    let { photoUrl } = message;
    try {
      if (photoFileName && !photoUrl) {
        photoUrl = await transport.uploadPhoto(photoFileName);
        updateMessage(clientId, { photoUrl });
      }
      await onDelivered(await transport.sendMessage({ orderId, clientId, text, photoUrl }));
      void Promise.allSettled([removeMessage(message)]);
    } catch (error) {
      // An upload has used its own retries, so its failure is final unless the connection is down.
      const hasUploadFailed = photoFileName !== null && !photoUrl && transport.isConnected();
      if (!isClientError(error) && !hasUploadFailed) return false;
      updateMessage(clientId, {
        errorCode: error instanceof ApiError ? error.code : 'photo_unavailable',
      });
    }
    return true;
  }

  /** Sends one message at a time, which keeps their order across timeouts and reconnections. */
  async function deliverQueue(orderId: string): Promise<void> {
    const nextMessage = getState().find(
      (message) => message.orderId === orderId && message.errorCode === null,
    );
    if (!nextMessage || busyOrderIds.has(orderId) || !transport.isConnected()) return;
    busyOrderIds.add(orderId);
    const isSettled = await deliverMessage(nextMessage);
    busyOrderIds.delete(orderId);
    if (isSettled) void deliverQueue(orderId);
    else scheduleDelivery();
  }

  function deliverQueues(): void {
    for (const { orderId } of getState()) void deliverQueue(orderId);
  }

  function enqueueMessage(
    fields: Omit<OutgoingMessage, 'photoUrl' | 'errorCode' | 'createdAt'>,
  ): Promise<void> {
    // A resent photo is uploaded again, because the server expires an upload that nothing uses.
    const message = {
      ...fields,
      photoUrl: null,
      errorCode: null,
      createdAt: getServerNow().toISOString(),
    };
    const fileWrite = saveMessages([...listOtherMessages(message), message]);
    void deliverQueue(message.orderId);
    return fileWrite;
  }

  return {
    getState,
    subscribe,
    startDelivery() {
      const removeListener = transport.onConnectionChange(deliverQueues);
      void loadMessages().then(deliverQueues);
      return () => {
        removeListener();
        scheduleDelivery.cancel();
      };
    },
    async sendMessage(orderId, senderId, content) {
      await loadMessages();
      await enqueueMessage({
        orderId,
        senderId,
        clientId: createId(),
        text: null,
        photoFileName: null,
        ...content,
      });
    },
    resendMessage: enqueueMessage,
    removeMessage,
  };
}
