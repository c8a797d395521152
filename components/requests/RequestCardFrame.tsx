import type { Job, TimeWindow } from '@jianglin/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Divider } from '@/components/ui/Divider';
import { Icon } from '@/components/ui/Icon';
import { InfoRow } from '@/components/ui/InfoRow';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { RequestCardHeader } from './RequestCardHeader';

interface RequestCardFrameProps {
  request: Pick<Job, 'tradeId' | 'description' | 'photoUrls' | 'createdAt'>;
  statusChip: ReactNode;
  timeWindow: TimeWindow;
  place: string;
  footerText: string;
  /** Draws `footerText` in the accent colour, when the user has something to do. */
  isFooterHighlighted?: boolean;
  priceText?: string;
  /** Leaves out the description, time, place and photo. */
  isCompact?: boolean;
  onPress: () => void;
}

function CardDetails({
  request,
  timeWindow,
  place,
}: Pick<RequestCardFrameProps, 'request' | 'timeWindow' | 'place'>): ReactNode {
  const { t } = useTranslation();
  const { formatTimeWindow } = useFormat();
  const [photoUrl] = request.photoUrls;
  return (
    <View className="flex-row gap-3">
      <View className="flex-1 gap-1.5">
        <Text numberOfLines={2}>{request.description}</Text>
        <InfoRow icon={CalendarClock} text={formatTimeWindow(timeWindow)} />
        <InfoRow icon={MapPin} text={place} numberOfLines={1} />
      </View>
      {photoUrl ? (
        <Photo
          photo={photoUrl}
          label={t('photos.photo', { position: 1 })}
          className="size-16 rounded-xl"
        />
      ) : null}
    </View>
  );
}

export function RequestCardFrame({
  request,
  statusChip,
  timeWindow,
  place,
  footerText,
  isFooterHighlighted = false,
  priceText,
  isCompact = false,
  onPress,
}: RequestCardFrameProps): ReactNode {
  return (
    <Card onPress={onPress} className={isCompact ? 'gap-2' : 'gap-3'}>
      <RequestCardHeader request={request} chip={statusChip} />
      {!isCompact && (
        <>
          <CardDetails request={request} timeWindow={timeWindow} place={place} />
          <Divider />
        </>
      )}
      <View className="flex-row items-center gap-2">
        <Text
          weight={isFooterHighlighted ? 'semibold' : 'medium'}
          color={isFooterHighlighted ? 'sage' : 'slate'}
          className="flex-1"
        >
          {footerText}
        </Text>
        {priceText ? <Chip label={priceText} tone="tint" /> : null}
        <Icon icon={ChevronRight} size={18} color="ring" />
      </View>
    </Card>
  );
}
