import type { ChatMessage, Order } from '@jianglin/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryView } from '@/components/common/QueryView';
import { PhotoThumbnails } from '@/components/photos/PhotoThumbnails';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { CardListSkeleton } from '@/components/ui/CardListSkeleton';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { usePagedRouteQuery } from '@/hooks/usePagedRouteQuery';
import { isClientError } from '@/services/api/apiError';

interface TranscriptEntryProps {
  message: ChatMessage;
  order: Order;
}

const TranscriptEntry = memo(function TranscriptEntry({
  message,
  order,
}: TranscriptEntryProps): ReactNode {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { senderId, text, photoUrl, createdAt } = message;
  const party = senderId === order.customerId ? 'customer' : 'worker';
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-2">
        <Text
          variant="caption"
          weight="semibold"
          color={party === 'worker' ? 'sage' : 'activeText'}
          numberOfLines={1}
          className="flex-1"
        >
          {`${t(`chat.party.${party}`)} · ${order[party].displayName}`}
        </Text>
        <Text variant="caption" color="muted">
          {formatDateTime(createdAt)}
        </Text>
      </View>
      {photoUrl !== null && <PhotoThumbnails photos={[photoUrl]} />}
      {text !== null && <Text selectable>{text}</Text>}
      {text === null && photoUrl === null && <Text color="muted">{t('chat.erased')}</Text>}
    </View>
  );
});

/** An order's chat for operators: read-only, oldest first, inside the parent's scroll view. */
export function ChatTranscript({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation();
  const messagesQuery = usePagedRouteQuery('listMessages', { params: { id: order.id } });

  if (isClientError(messagesQuery.error)) {
    return <Text color="muted">{t('chat.transcript.restricted')}</Text>;
  }
  if (messagesQuery.data?.length === 0) {
    return <Text color="muted">{t('chat.transcript.empty')}</Text>;
  }
  return (
    <QueryView query={messagesQuery} skeleton={<CardListSkeleton count={1} />}>
      {(messages) => (
        <Card className="gap-4">
          {messagesQuery.hasNextPage && (
            <Button
              label={t('chat.loadEarlier')}
              variant="secondary"
              size="small"
              isBusy={messagesQuery.isFetchingNextPage}
              onPress={() => messagesQuery.fetchNextPage()}
            />
          )}
          {[...messages].reverse().map((message) => (
            <TranscriptEntry key={message.id} message={message} order={order} />
          ))}
        </Card>
      )}
    </QueryView>
  );
}
