import type { PriceGuideQuery } from '@jianglin/contract';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconWell } from '@/components/ui/IconWell';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { usePriceGuide } from '@/hooks/usePriceGuide';

/** Renders nothing while the server has too few completed orders to give a range. */
export function PriceGuide({ tradeId, district }: PriceGuideQuery): ReactNode {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const range = usePriceGuide({ tradeId, district }).data?.range;
  if (!range) return null;

  const { lowCny, highCny, orderCount } = range;
  const prices = { low: formatMoney(lowCny), high: formatMoney(highCny) };
  return (
    <Card variant="tint" className="flex-row items-center gap-3">
      <IconWell icon={ChartColumn} size={36} tone="white" shape="circle" />
      <View className="flex-1">
        <Text variant="label">
          {t(
            lowCny === highCny ? 'trades.priceGuide.singlePrice' : 'trades.priceGuide.range',
            prices,
          )}
        </Text>
        <Text variant="caption" color="slate">
          {t('trades.priceGuide.basis', { orderCount })}
        </Text>
      </View>
    </Card>
  );
}
