import type { UseQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailSkeleton } from '@/components/ui/DetailSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getErrorMessage, isClientError } from '@/services/api/apiError';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error' | 'isFetching'> & { refetch: () => unknown };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** A cached copy outlasts a network failure, but not the server's refusal to show it. */
export function getShownData<Data>(query: QueryViewProps<Data>['query']): Data | undefined {
  return isClientError(query.error) ? undefined : query.data;
}

/** Renders `children` with the query's data, or else its loading, offline or error state. */
export function QueryView<Data>({
  query,
  skeleton = <DetailSkeleton />,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  const data = getShownData(query);
  if (data !== undefined) return children(data);
  if (!isOnline) {
    return (
      <EmptyState
        icon={WifiOff}
        tone="neutral"
        title={t('common.offline.title')}
        message={t('common.offline.message')}
      />
    );
  }
  if (!query.error) return skeleton;
  if (isClientError(query.error) && query.error.code === 'not_found') {
    return (
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={query.error.message}
        message={t('common.errors.notFoundHint')}
      />
    );
  }
  return (
    <ErrorState
      title={t('common.errors.loadFailed')}
      message={getErrorMessage(query.error)}
      onRetry={() => query.refetch()}
      isRetrying={query.isFetching}
    />
  );
}
