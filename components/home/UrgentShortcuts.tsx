import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TradeIcon } from '@/components/trades/TradeIcon';
import { Hero } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCatalogue } from '@/hooks/useCatalogue';

const URGENT_TRADE_KEYS = ['pipe_repair', 'high_voltage_check', 'door_unlocking'] as const;

export function UrgentShortcuts(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const trades = useCatalogue().data?.groups.flatMap((group) => group.trades) ?? [];
  const shortcuts = URGENT_TRADE_KEYS.flatMap((tradeKey) =>
    trades.filter(({ key }) => key === tradeKey).map(({ id }) => ({ tradeKey, tradeId: id })),
  );
  if (shortcuts.length === 0) return null;

  return (
    <Hero className="gap-3">
      <View>
        <Text role="heading" aria-level={2} variant="heading" color="white">
          {t('customer.home.urgent.title')}
        </Text>
        <Text variant="caption" color="onSage">
          {t('customer.home.urgent.message')}
        </Text>
      </View>
      <View className="flex-row gap-2">
        {shortcuts.map(({ tradeKey, tradeId }) => (
          <Touchable
            key={tradeKey}
            onPress={() => navigation.navigate('PostRequest', { tradeId })}
            className="flex-1 items-center gap-2 rounded-xl bg-sageDark/50 px-1 py-3"
          >
            <TradeIcon tradeId={tradeId} size={36} tone="white" />
            <Text variant="caption" weight="semibold" color="white" className="text-center">
              {t(`customer.home.urgent.${tradeKey}`)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Hero>
  );
}
