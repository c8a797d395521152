import { useMemo, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useConnection, useSession } from '@/providers/SessionProvider';
import { useToast } from '@/providers/ToastProvider';
import type { OutgoingMessage } from '@/services/chat/chatFiles';
import type { MessageContent } from '@/services/chat/outbox';

interface OutboxActions {
  /** Resolves once the message is stored on the device, not when it is delivered. */
  sendMessage: (orderId: string, content: MessageContent) => Promise<void>;
  resendMessage: (message: OutgoingMessage) => Promise<void>;
  removeMessage: (message: OutgoingMessage) => Promise<void>;
}

export function useOutgoingMessages(orderId: string): OutgoingMessage[] {
  const { outbox } = useConnection().chat;
  const messages = useSyncExternalStore(outbox.subscribe, outbox.getState);
  return useMemo(
    () => messages.filter((message) => message.orderId === orderId),
    [messages, orderId],
  );
}

export function useOutboxActions(): OutboxActions {
  const { t } = useTranslation();
  const { outbox } = useConnection().chat;
  const { user } = useSession();
  const { showToast } = useToast();

  function showStorageError(): void {
    showToast({ tone: 'error', message: t('common.errors.storage') });
  }

  return {
    sendMessage: (orderId, content) =>
      outbox.sendMessage(orderId, user.id, content).catch(showStorageError),
    resendMessage: (message) => outbox.resendMessage(message).catch(showStorageError),
    removeMessage: (message) => outbox.removeMessage(message).catch(showStorageError),
  };
}
