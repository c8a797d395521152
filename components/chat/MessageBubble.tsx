import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { getItemPhoto, type ChatItem } from '@/services/chat/chatItems';

const OUTER_RADIUS = 18;
const INNER_RADIUS = 12;
const TAIL_RADIUS = 5;

export interface BubblePosition {
  isOwn: boolean;
  isRunStart: boolean;
  isRunEnd: boolean;
}

interface MessageBubbleProps extends BubblePosition {
  item: ChatItem;
  senderName: string;
  onOpenPhoto: (photo: string) => void;
}

function getCornerStyle({ isOwn, isRunStart, isRunEnd }: BubblePosition): Record<string, number> {
  const side = isOwn ? 'Right' : 'Left';
  return {
    borderRadius: OUTER_RADIUS,
    [`borderTop${side}Radius`]: isRunStart ? OUTER_RADIUS : INNER_RADIUS,
    [`borderBottom${side}Radius`]: isRunEnd ? TAIL_RADIUS : INNER_RADIUS,
  };
}

export function MessageBubble({
  item,
  senderName,
  onOpenPhoto,
  ...position
}: MessageBubbleProps): ReactNode {
  const { t } = useTranslation();
  const { isOwn } = position;
  const { text } = item;
  const photo = getItemPhoto(item);
  return (
    <View
      className={clsx(
        'max-w-[78%] overflow-hidden border',
        isOwn && text !== null ? 'border-sage bg-sage' : 'border-border bg-white',
      )}
      style={getCornerStyle(position)}
    >
      {photo !== null && (
        <Touchable
          aria-label={t('chat.viewPhoto', { name: senderName })}
          onPress={() => onOpenPhoto(photo)}
        >
          <Photo photo={photo} label={t('chat.photo')} className="size-44" />
        </Touchable>
      )}
      {text !== null && (
        <View
          accessible
          role="group"
          aria-label={t('chat.spokenMessage', { name: senderName, text })}
          className="px-3.5 py-[7px]"
        >
          <Text selectable variant="subheading" weight="regular" color={isOwn ? 'white' : 'ink'}>
            {text}
          </Text>
        </View>
      )}
      {text === null && photo === null && (
        <Text color="muted" className="px-3.5 py-[7px]">
          {t('chat.erased')}
        </Text>
      )}
    </View>
  );
}
