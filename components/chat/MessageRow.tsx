import { clsx } from 'clsx';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UserAvatar } from '@/components/photos/UserAvatar';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { isOutgoing, type ChatItem } from '@/services/chat/chatItems';
import { DeliveryFailure } from './DeliveryFailure';
import { MessageBubble, type BubblePosition } from './MessageBubble';

interface MessageRowProps extends BubblePosition {
  item: ChatItem;
  isDayStart: boolean;
  /** The counterpart has read this message. */
  isRead: boolean;
  counterpartName: string;
  counterpartAvatarUrl: string | null;
  onOpenPhoto: (photo: string) => void;
}

function RunFooter({
  item,
  isOwn,
  isRead,
}: Pick<MessageRowProps, 'item' | 'isOwn' | 'isRead'>): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const isQueued = isOutgoing(item);
  if (isQueued && item.errorCode !== null) {
    return <DeliveryFailure message={item} errorCode={item.errorCode} />;
  }
  const storedStatus = isRead ? 'read' : 'sent';
  return (
    <View className={clsx('flex-row gap-1.5 pb-1.5 pt-0.5', isOwn ? 'justify-end' : 'pl-10')}>
      <Text variant="caption" color="muted">
        {formatTime(item.createdAt)}
      </Text>
      {isOwn && (
        <Text variant="caption" weight="medium" color={isRead ? 'sage' : 'muted'}>
          {t(`chat.status.${isQueued ? 'sending' : storedStatus}`)}
        </Text>
      )}
    </View>
  );
}

export const MessageRow = memo(function MessageRow({
  item,
  isDayStart,
  isRead,
  counterpartName,
  counterpartAvatarUrl,
  onOpenPhoto,
  ...position
}: MessageRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { isOwn, isRunEnd } = position;
  return (
    <View className="px-4 pb-0.5">
      {isDayStart && (
        <View className="mb-3 mt-2 self-center rounded-full bg-sagePill px-3 py-1">
          <Text variant="caption" weight="medium" color="sage">
            {formatDay(item.createdAt)}
          </Text>
        </View>
      )}
      <View className={clsx('flex-row items-end gap-2', isOwn && 'justify-end')}>
        {!isOwn && (
          <View className="w-7">
            {isRunEnd && (
              <UserAvatar name={counterpartName} avatarUrl={counterpartAvatarUrl} size={28} />
            )}
          </View>
        )}
        <MessageBubble
          item={item}
          senderName={isOwn ? t('chat.you') : counterpartName}
          onOpenPhoto={onOpenPhoto}
          {...position}
        />
      </View>
      {isRunEnd && <RunFooter item={item} isOwn={isOwn} isRead={isRead} />}
    </View>
  );
});
