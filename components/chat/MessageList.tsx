import type { Order } from '@jianglin/contract';
import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { View, type NativeScrollEvent, type NativeSyntheticEvent } from 'react-native';
import { PhotoViewer } from '@/components/photos/PhotoViewer';
import { useMarkMessagesRead, type LiveConversation } from '@/hooks/useChat';
import { useMe } from '@/hooks/useMe';
import {
  getItemKey,
  getItemPhoto,
  isOutgoing,
  isDayStart,
  isSameRun,
  type ChatItem,
} from '@/services/chat/chatItems';
import { HistoryStart } from './HistoryStart';
import { LatestMessagesPill } from './LatestMessagesPill';
import { MessageRow } from './MessageRow';

/** Within this share of the viewport's height from the end, the list follows new messages. */
const FOLLOW_THRESHOLD = 0.3;

const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: FOLLOW_THRESHOLD,
  // The offsets that an animation passes through would count as scrolling away from the end.
  animateAutoScrollToBottom: false,
};

interface MessageListProps {
  orderId: string;
  conversation: LiveConversation;
  counterpart: Order['customer'];
  counterpartReadSequence: number;
}

function getItemType(item: ChatItem): string {
  return `${item.senderId}:${getItemPhoto(item) === null ? 'text' : 'photo'}`;
}

export function MessageList({
  orderId,
  conversation,
  counterpart,
  counterpartReadSequence,
}: MessageListProps): ReactNode {
  const { items, messages, syncedSequence, olderCursor, fetchOlderPage } = conversation;
  const userId = useMe().id;
  const listRef = useRef<FlashListRef<ChatItem>>(null);
  const [isNearEnd, setIsNearEnd] = useState(true);
  const [isNearStart, setIsNearStart] = useState(false);
  const [seenSequence, setSeenSequence] = useState(0);
  const [openPhoto, setOpenPhoto] = useState<string | null>(null);

  // Nothing past a gap counts, because marking it as read would also mark the missing messages.
  const receivedSequences = useMemo(
    () =>
      messages
        .filter(
          ({ senderId, sequence }) => senderId !== userId && sequence <= (syncedSequence ?? 0),
        )
        .map(({ sequence }) => sequence),
    [messages, syncedSequence, userId],
  );
  const lastReceivedSequence = receivedSequences.at(-1) ?? 0;
  if (isNearEnd && lastReceivedSequence > seenSequence) setSeenSequence(lastReceivedSequence);
  useMarkMessagesRead(orderId, seenSequence);

  // Sending returns to the end from anywhere in the history.
  const lastItem = items.at(-1);
  const lastOutgoingId = lastItem && isOutgoing(lastItem) ? lastItem.clientId : null;
  useEffect(() => {
    if (lastOutgoingId) listRef.current?.scrollToEnd({ animated: false });
  }, [lastOutgoingId]);

  // `onStartReached` fires once, which is too few when a page is shorter than its threshold.
  useEffect(() => {
    if (isNearStart && olderCursor !== null) void fetchOlderPage();
  }, [isNearStart, olderCursor, fetchOlderPage]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentOffset, contentSize, layoutMeasurement: viewport } = nativeEvent;
    const distanceToEnd = contentSize.height - viewport.height - contentOffset.y;
    setIsNearEnd(distanceToEnd <= viewport.height * FOLLOW_THRESHOLD);
    setIsNearStart(contentOffset.y <= viewport.height / 2);
  }

  function renderItem({ item, index }: ListRenderItemInfo<ChatItem>): ReactElement {
    const previousItem = items[index - 1];
    const nextItem = items[index + 1];
    return (
      <MessageRow
        item={item}
        isOwn={item.senderId === userId}
        isRead={!isOutgoing(item) && item.sequence <= counterpartReadSequence}
        isDayStart={isDayStart(item, previousItem)}
        isRunStart={!previousItem || !isSameRun(previousItem, item)}
        isRunEnd={!nextItem || !isSameRun(item, nextItem)}
        counterpartName={counterpart.displayName}
        counterpartAvatarUrl={counterpart.avatarUrl}
        onOpenPhoto={setOpenPhoto}
      />
    );
  }

  return (
    <View role="log" className="flex-1">
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        renderItem={renderItem}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
        ListHeaderComponent={<HistoryStart conversation={conversation} />}
      />
      {!isNearEnd && (
        <LatestMessagesPill
          unseenCount={receivedSequences.filter((sequence) => sequence > seenSequence).length}
          onPress={() => listRef.current?.scrollToEnd({ animated: false })}
        />
      )}
      {openPhoto !== null && (
        <PhotoViewer photos={[openPhoto]} index={0} onIndexChange={() => setOpenPhoto(null)} />
      )}
    </View>
  );
}
