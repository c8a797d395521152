import type { UserFiles } from '@/services/userFiles';
import type { ChatTransport } from './chatTransport';
import { createConversation, type Conversation } from './conversation';
import { createOutbox, type Outbox } from './outbox';

export interface ChatClient extends Pick<ChatTransport, 'isConnected' | 'onConnectionChange'> {
  outbox: Outbox;
  /** Returns the same object for the same `orderId`. */
  getConversation: (orderId: string) => Conversation;
}

/** `onDelivered` runs after the server has stored one of this user's messages. */
export function createChatClient(
  transport: ChatTransport,
  userFiles: UserFiles,
  onDelivered: () => void,
): ChatClient {
  const conversations = new Map<string, Conversation>();

  function getConversation(orderId: string): Conversation {
    const conversation =
      conversations.get(orderId) ?? createConversation(transport, userFiles, orderId);
    conversations.set(orderId, conversation);
    return conversation;
  }

  return {
    isConnected: transport.isConnected,
    onConnectionChange: transport.onConnectionChange,
    outbox: createOutbox(transport, userFiles, async (message) => {
      await getConversation(message.orderId).receiveMessage(message);
      onDelivered();
    }),
    getConversation,
  };
}
