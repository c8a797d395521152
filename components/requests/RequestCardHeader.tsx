import type { Job } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TradeIcon } from '@/components/trades/TradeIcon';
import { Text } from '@/components/ui/Text';
import { useTrade } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';

interface RequestCardHeaderProps {
  request: Pick<Job, 'tradeId' | 'createdAt'>;
  chip: ReactNode;
}

export function RequestCardHeader({ request, chip }: RequestCardHeaderProps): ReactNode {
  const { formatAge } = useFormat();
  const trade = useTrade(request.tradeId);
  return (
    <View className="flex-row items-center gap-3">
      <TradeIcon tradeId={request.tradeId} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-0.5">
          <Text variant="subheading" className="shrink">
            {trade?.name}
          </Text>
          {chip}
        </View>
        <Text variant="caption" color="muted">
          {[trade?.groupName, formatAge(request.createdAt)].filter(Boolean).join(' · ')}
        </Text>
      </View>
    </View>
  );
}
