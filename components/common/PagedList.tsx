import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { CardListSkeleton } from '@/components/ui/CardListSkeleton';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { PagedQuery } from '@/hooks/usePagedRouteQuery';
import { colors } from '@/lib/theme';
import { isClientError } from '@/services/api/apiError';
import { QueryView } from './QueryView';

const CONTENT_STYLE = { paddingHorizontal: 16, paddingTop: 12, paddingBottom: 20 };
/** Far enough from the end that the next page arrives before a fast scroll reaches it. */
const PREFETCH_VIEWPORT_COUNT = 2;

interface PagedListProps<Item> {
  /** `data` may be replaced by rows derived from the query's items. */
  query: Omit<PagedQuery<unknown>, 'data'> & {
    data: Item[] | undefined;
    /** Receives the index of the first row on screen. */
    setVisibleIndex?: (itemIndex: number) => void;
  };
  getKey: (item: Item) => string;
  renderItem: (item: Item, previousItem: Item | undefined) => ReactNode;
  empty: ReactNode;
  /** Scrolls with the list, and shows in every state. */
  header?: ReactNode;
  skeleton?: ReactNode;
  /** Replaces the list's own refetch, when pulling down must also refresh the header. */
  onRefresh?: () => Promise<unknown>;
}

export function PagedList<Item>({
  query,
  getKey,
  renderItem,
  empty,
  header,
  skeleton = <CardListSkeleton />,
  onRefresh = query.refetch,
}: PagedListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const loadedItems = isClientError(query.error) ? [] : (query.data ?? []);
  // A row that moved between two page requests appears in both pages.
  const items = [...new Map(loadedItems.map((item) => [getKey(item), item])).values()];

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await onRefresh();
    setIsRefreshing(false);
  }

  async function handleEndReached(): Promise<void> {
    if (!query.hasNextPage || query.isFetchingNextPage || query.isFetchNextPageError) return;
    // Fetching a page would cancel a running refetch and leave the earlier pages stale.
    if (query.isFetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  function renderFailure(message: string, retry: () => unknown): ReactNode {
    if (!isOnline || items.length === 0) return null;
    const action = { label: t('common.ui.retry'), onPress: () => retry() };
    return (
      <View className="pb-3">
        <Banner tone="warning" message={message} action={action} />
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View className="pb-3">{renderItem(item, items[index - 1])}</View>
      )}
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      // Lets a hardware keyboard scroll content that has no control in it.
      tabIndex={0}
      // The default would keep a new first row hidden above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      onEndReached={handleEndReached}
      onEndReachedThreshold={PREFETCH_VIEWPORT_COUNT}
      onViewableItemsChanged={({ viewableItems: [firstRow] }) => {
        if (firstRow) query.setVisibleIndex?.(firstRow.index ?? 0);
      }}
      ListHeaderComponent={
        <View>
          {header ? <View className="gap-4 pb-4">{header}</View> : null}
          {query.isRefetchError && renderFailure(t('common.errors.refreshFailed'), handleRefresh)}
        </View>
      }
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => <View className="pt-6">{empty}</View>}
        </QueryView>
      }
      ListFooterComponent={
        <View>
          {query.isFetchingNextPage ? (
            <ActivityIndicator aria-label={t('common.ui.loading')} color={colors.sage} />
          ) : (
            query.isFetchNextPageError &&
            renderFailure(t('common.errors.loadFailed'), query.fetchNextPage)
          )}
        </View>
      }
    />
  );
}
