import type { Job, TimeWindow } from '@jianglin/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoThumbnails } from '@/components/photos/PhotoThumbnails';
import { TradeIcon } from '@/components/trades/TradeIcon';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { InfoRow } from '@/components/ui/InfoRow';
import { Text } from '@/components/ui/Text';
import { useTrade } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';

interface RequestFactsProps {
  /** A request, a job or an order. Each optional field shows where the record has it. */
  request: Pick<Job, 'tradeId' | 'description' | 'photoUrls' | 'district' | 'isApproximate'> &
    TimeWindow & { addressLine?: string | null; distanceKm?: number; budgetCny?: number | null };
  /** Further rows at the end of the card. */
  children?: ReactNode;
}

export function RequestFacts({ request, children }: RequestFactsProps): ReactNode {
  const { t } = useTranslation();
  const { formatDistance, formatDistrict, formatMoney, formatTimeWindow } = useFormat();
  const trade = useTrade(request.tradeId);
  const { addressLine, distanceKm, budgetCny } = request;
  const placeLines = [
    formatDistrict(request.district),
    addressLine,
    distanceKm !== undefined && formatDistance(distanceKm, request.isApproximate),
  ];
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <TradeIcon tradeId={request.tradeId} />
        <View className="flex-1">
          <Text variant="subheading">{trade?.name}</Text>
          <Text variant="caption" color="muted">
            {trade?.groupName}
          </Text>
        </View>
      </View>
      <Text selectable>{request.description}</Text>
      <PhotoThumbnails photos={request.photoUrls} />
      <Divider />
      <InfoRow
        icon={CalendarClock}
        label={t('requests.facts.time')}
        text={formatTimeWindow(request)}
      />
      <InfoRow
        icon={MapPin}
        label={t(addressLine ? 'requests.facts.place' : 'requests.facts.district')}
        text={placeLines.filter(Boolean).join('\n')}
      />
      {budgetCny ? (
        <InfoRow icon={Wallet} label={t('requests.facts.budget')} text={formatMoney(budgetCny)} />
      ) : null}
      {children}
    </Card>
  );
}
