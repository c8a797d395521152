import { clsx } from 'clsx';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { UserAvatar } from '@/components/photos/UserAvatar';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { isOutgoing, type ChatItem } from '@/services/chat/chatItems';
import { DeliveryFailure } from './DeliveryFailure';
import { MessageBubble, type BubblePosition } from './MessageBubble';

interface MessageRowProps extends BubblePosition {
  item: ChatItem;
  isDayStart: boolean;
  counterpartName: string;
  counterpartAvatarUrl: string | null;
  onOpenPhoto: (photo: string) => void;
}

function RunFooter({ item, isOwn }: Pick<MessageRowProps, 'item' | 'isOwn'>): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const isQueued = isOutgoing(item);
  if (isQueued && item.errorCode !== null) {
    return <DeliveryFailure message={item} errorCode={item.errorCode} />;
  }
  return (
    <View
      className={clsx('flex-row items-center gap-1 pb-1.5 pt-0.5', isOwn ? 'justify-end' : 'pl-10')}
    >
      <Text variant="caption" color="muted">
        {isQueued ? t('chat.sending') : formatTime(item.createdAt)}
      </Text>
      {isOwn && (
        <Icon icon={isQueued ? Clock : Check} size={13} color={isQueued ? 'muted' : 'sage'} />
      )}
    </View>
  );
}

export const MessageRow = memo(function MessageRow({
  item,
  isDayStart,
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
      {isRunEnd && <RunFooter item={item} isOwn={isOwn} />}
    </View>
  );
});
