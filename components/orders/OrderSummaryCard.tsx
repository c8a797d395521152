import type { Order } from '@jianglin/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TradeIcon } from '@/components/trades/TradeIcon';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useTrade } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';

export function OrderSummaryCard({ order }: { order: Order }): ReactNode {
  const { formatDay, formatMoney } = useFormat();
  const trade = useTrade(order.tradeId);
  const { displayName } = order.viewerRole === 'customer' ? order.worker : order.customer;
  return (
    <Card variant="fill" className="flex-row items-center gap-3">
      <TradeIcon tradeId={order.tradeId} tone="white" />
      <View className="flex-1">
        <Text variant="label">{trade?.name}</Text>
        <Text variant="caption" color="slate">
          {[displayName, formatDay(order.assignedAt), formatMoney(order.priceCny)].join(' · ')}
        </Text>
      </View>
    </Card>
  );
}
