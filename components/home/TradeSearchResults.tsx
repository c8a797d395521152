import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryView } from '@/components/common/QueryView';
import { TradeLinks } from '@/components/trades/TradeLinks';
import { CardListSkeleton } from '@/components/ui/CardListSkeleton';
import { Text } from '@/components/ui/Text';
import { useCatalogue } from '@/hooks/useCatalogue';
import { searchTrades } from '@/lib/search/tradeSearch';

interface TradeSearchResultsProps {
  query: string;
  onSelect: (tradeId: string) => void;
}

export const TradeSearchResults = memo(function TradeSearchResults({
  query,
  onSelect,
}: TradeSearchResultsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <QueryView query={useCatalogue()} skeleton={<CardListSkeleton />}>
      {(catalogue) => {
        const { hasMatch, items } = searchTrades(catalogue, query);
        return (
          <View className="gap-3">
            {!hasMatch && <Text color="slate">{t('trades.noMatch')}</Text>}
            <TradeLinks trades={items.map(({ trade }) => trade)} hasGroupName onSelect={onSelect} />
          </View>
        );
      }}
    </QueryView>
  );
});
