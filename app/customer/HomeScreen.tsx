import { memo, useCallback, useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { AppScreen } from '@/components/common/AppScreen';
import { HotlineButton } from '@/components/common/HotlineButton';
import { QueryView } from '@/components/common/QueryView';
import { ActiveOrders } from '@/components/home/ActiveOrders';
import { DraftList } from '@/components/home/DraftList';
import { GroupGrid, GroupGridSkeleton } from '@/components/home/GroupGrid';
import { PlaceRow } from '@/components/home/PlaceRow';
import { TradeSearchResults } from '@/components/home/TradeSearchResults';
import { UrgentShortcuts } from '@/components/home/UrgentShortcuts';
import { SearchField } from '@/components/ui/SearchField';
import { Section } from '@/components/ui/Section';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCatalogue } from '@/hooks/useCatalogue';

const HomeOverview = memo(function HomeOverview(): ReactNode {
  const { t } = useTranslation();
  const catalogueQuery = useCatalogue();
  return (
    <>
      <View className="gap-3">
        <ActiveOrders />
        <DraftList />
      </View>
      <Section title={t('customer.home.services')}>
        <QueryView query={catalogueQuery} skeleton={<GroupGridSkeleton />}>
          {({ groups }) => <GroupGrid groups={groups} />}
        </QueryView>
      </Section>
      <UrgentShortcuts />
      <HotlineButton />
    </>
  );
});

export function HomeScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);

  const handleQueryChange = useCallback((text: string) => {
    setQuery(text);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, []);

  const handleResultSelect = useCallback(
    (tradeId: string) => {
      Keyboard.dismiss();
      navigation.navigate('PostRequest', { tradeId });
      handleQueryChange('');
    },
    [navigation, handleQueryChange],
  );

  const header = (
    <View className="gap-3 px-4 pb-2 pt-2">
      <PlaceRow />
      <SearchField
        label={t('trades.search')}
        placeholder={t('trades.searchPlaceholder')}
        value={query}
        onChangeText={handleQueryChange}
      />
    </View>
  );
  return (
    <AppScreen isTab header={header} scrollRef={scrollRef}>
      {deferredQuery.trim() ? (
        <TradeSearchResults query={deferredQuery} onSelect={handleResultSelect} />
      ) : (
        <HomeOverview />
      )}
    </AppScreen>
  );
}
