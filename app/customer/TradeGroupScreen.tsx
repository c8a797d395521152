import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppScreen } from '@/components/common/AppScreen';
import { QueryView } from '@/components/common/QueryView';
import { TradeLinks } from '@/components/trades/TradeLinks';
import { CardListSkeleton } from '@/components/ui/CardListSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { useOpenTab } from '@/hooks/useAppNavigation';
import { useCatalogue } from '@/hooks/useCatalogue';
import { useFormat } from '@/hooks/useFormat';
import type { ScreenProps } from '@/lib/navigation';

export function TradeGroupScreen({ route, navigation }: ScreenProps<'TradeGroup'>): ReactNode {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const openTab = useOpenTab();
  const catalogueQuery = useCatalogue();
  const group = catalogueQuery.data?.groups.find(({ id }) => id === route.params.groupId);

  function renderTrades(): ReactNode {
    if (!group) {
      const action = { label: t('customer.tradeGroup.goHome'), onPress: () => openTab('Home') };
      return <EmptyState icon={SearchX} title={t('customer.tradeGroup.missing')} action={action} />;
    }
    return (
      <TradeLinks
        trades={group.trades}
        onSelect={(tradeId) => navigation.navigate('PostRequest', { tradeId })}
      />
    );
  }

  return (
    <AppScreen title={group ? formatName(group) : t('customer.tradeGroup.title')}>
      <QueryView query={catalogueQuery} skeleton={<CardListSkeleton />}>
        {renderTrades}
      </QueryView>
    </AppScreen>
  );
}
