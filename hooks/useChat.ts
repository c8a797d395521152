import type { ChatThread } from '@jianglin/contract';
import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { useConnection } from '@/providers/SessionProvider';
import { listChatItems, type ChatItem } from '@/services/chat/chatItems';
import type { Conversation, ConversationState } from '@/services/chat/conversation';
import { useIsScreenVisible } from './useIsScreenVisible';
import { useOutgoingMessages } from './useOutbox';
import { usePagedRouteQuery, type PagedQuery } from './usePagedRouteQuery';
import { useRouteMutation } from './useRouteMutation';

/** A connection that returns within this time, as at launch, is not reported. */
const RECONNECTING_DELAY_MS = 1000;

export interface LiveConversation
  extends ConversationState, Pick<Conversation, 'fetchLatestPage' | 'fetchOlderPage'> {
  /** The stored messages, then the order's messages in the outbox. */
  items: ChatItem[];
}

export function useThreads(): PagedQuery<ChatThread> {
  return usePagedRouteQuery('listThreads', {});
}

export function useConversation(orderId: string): LiveConversation {
  const conversation = useConnection().chat.getConversation(orderId);
  const state = useSyncExternalStore(conversation.subscribe, conversation.getState);
  const outgoingMessages = useOutgoingMessages(orderId);
  const items = useMemo(
    () => listChatItems(state.messages, outgoingMessages),
    [state.messages, outgoingMessages],
  );

  useEffect(() => conversation.openThread(), [conversation]);

  const { fetchLatestPage, fetchOlderPage } = conversation;
  return { ...state, items, fetchLatestPage, fetchOlderPage };
}

function useIsChatConnected(): boolean {
  const { chat } = useConnection();
  return useSyncExternalStore(chat.onConnectionChange, chat.isConnected);
}

export function useIsReconnecting(): boolean {
  const isConnected = useIsChatConnected();
  const [isReconnecting, setIsReconnecting] = useState(false);
  useEffect(() => {
    if (isConnected) return;
    const timer = setTimeout(() => setIsReconnecting(true), RECONNECTING_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsReconnecting(false);
    };
  }, [isConnected]);
  return isReconnecting;
}

/** Marks messages up to `sequence` as read, once this screen is in front. Zero marks nothing. */
export function useMarkMessagesRead(orderId: string, sequence: number): void {
  const isVisible = useIsScreenVisible();
  const isConnected = useIsChatConnected();
  const { mutate } = useRouteMutation('markMessagesRead', ['threads', 'notifications']);
  const canMark = isVisible && isConnected && sequence > 0;

  useEffect(() => {
    // A failed call is repeated by the next message, reconnection or visit.
    if (canMark) mutate({ params: { id: orderId }, body: { sequence } }, { onError: undefined });
  }, [canMark, mutate, orderId, sequence]);
}
