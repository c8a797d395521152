import type { ChatThread } from '@jianglin/contract';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UserAvatar } from '@/components/photos/UserAvatar';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useTrade } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import { useOutgoingMessages } from '@/hooks/useOutbox';
import { getItemPhoto, type ChatItem } from '@/services/chat/chatItems';

export const ThreadCard = memo(function ThreadCard({ thread }: { thread: ChatThread }): ReactNode {
  const { t } = useTranslation();
  const { formatTimeOrDay } = useFormat();
  const navigation = useAppNavigation();
  const { orderId, counterpartName, lastMessage, unreadCount } = thread;
  const trade = useTrade(thread.tradeId);
  const outgoingMessages = useOutgoingMessages(orderId);
  const failedMessage = outgoingMessages.find(({ errorCode }) => errorCode !== null);

  function describeItem(item: ChatItem): string {
    if (item.text !== null) return item.text.replace(/\s+/g, ' ');
    return t(getItemPhoto(item) === null ? 'chat.erased' : 'chat.threads.photo');
  }

  function getPreview(): string {
    const queuedMessage = outgoingMessages.at(-1);
    if (failedMessage) return t('chat.threads.notSent', { preview: describeItem(failedMessage) });
    if (queuedMessage) return t('chat.threads.sending', { preview: describeItem(queuedMessage) });
    return lastMessage ? describeItem(lastMessage) : t('chat.threads.noMessages');
  }

  const orderSummary = [trade?.name, t(`common.status.order.${thread.orderStatus}`)]
    .filter(Boolean)
    .join(' · ');

  return (
    <Card
      onPress={() => navigation.navigate('Chat', { orderId })}
      className="flex-row items-center gap-3"
    >
      <UserAvatar name={counterpartName} avatarUrl={thread.counterpartAvatarUrl} />
      <View className="flex-1">
        <View className="flex-row items-center gap-2">
          <Text variant="subheading" numberOfLines={1} className="flex-1">
            {counterpartName}
          </Text>
          <Text variant="caption" color="muted">
            {formatTimeOrDay(thread.updatedAt)}
          </Text>
        </View>
        <Text variant="caption" weight="medium" color="sage" numberOfLines={1}>
          {orderSummary}
        </Text>
        <View className="flex-row items-center gap-2 pt-0.5">
          <Text
            color={failedMessage ? 'destructive' : 'slate'}
            weight={unreadCount > 0 ? 'semibold' : 'regular'}
            numberOfLines={1}
            className="flex-1"
          >
            {getPreview()}
          </Text>
          {unreadCount > 0 && (
            <View role="img" aria-label={t('chat.threads.unread', { unreadCount })}>
              <Badge count={unreadCount} />
            </View>
          )}
        </View>
      </View>
    </Card>
  );
});
