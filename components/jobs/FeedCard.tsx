import type { Job } from '@jianglin/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Photo } from '@/components/photos/Photo';
import { RequestCardHeader } from '@/components/requests/RequestCardHeader';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { InfoRow } from '@/components/ui/InfoRow';
import { Text } from '@/components/ui/Text';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFormat } from '@/hooks/useFormat';

interface FeedCardProps {
  job: Job;
  /** The worker's standing quote on this job, if there is one. */
  quoteCny?: number;
}

export const FeedCard = memo(function FeedCard({ job, quoteCny }: FeedCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatDistrict, formatMoney, formatTimeWindow } = useFormat();
  const navigation = useAppNavigation();
  const [firstPhoto] = job.photoUrls;
  return (
    <Card onPress={() => navigation.navigate('JobDetail', { requestId: job.id })} className="gap-3">
      <RequestCardHeader
        request={job}
        chip={<Chip label={formatDistance(job.distanceKm, job.isApproximate)} tone="sage" />}
      />
      <View className="flex-row gap-3">
        <View className="flex-1 gap-1.5">
          <Text numberOfLines={2}>{job.description}</Text>
          <InfoRow icon={MapPin} text={formatDistrict(job.district)} />
          <InfoRow icon={CalendarClock} text={formatTimeWindow(job)} />
        </View>
        {firstPhoto ? (
          <Photo
            photo={firstPhoto}
            label={t('photos.photo', { position: 1 })}
            className="size-[72px] rounded-xl"
          />
        ) : null}
      </View>
      {job.budgetCny || quoteCny ? (
        <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-border pt-3">
          {job.budgetCny ? (
            <Text variant="subheading" color="sage">
              {t('requests.card.budget', { amount: formatMoney(job.budgetCny) })}
            </Text>
          ) : null}
          {quoteCny ? (
            <Chip
              label={t('worker.feed.quoted', { amount: formatMoney(quoteCny) })}
              tone="quoted"
            />
          ) : null}
        </View>
      ) : null}
    </Card>
  );
});
