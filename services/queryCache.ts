import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient, type DehydratedState, type InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { ApiError, isClientError } from './api/apiError';
import { APP_WIDE_ROUTES, isRouteQuery } from './api/queryTopics';
import type { UserFiles } from './userFiles';

const MAX_PERSISTED_QUERY_COUNT = 80;
const MAX_PERSISTED_PAGE_COUNT = 2;
const APP_WIDE_STALE_TIME_MS = 60_000;
const FAILED_QUERY_REFETCH_MS = 10_000;

type PersistedQuery = DehydratedState['queries'][number];
export type PersistOptions = Omit<PersistQueryClientOptions, 'queryClient'>;

function shouldRetryQuery(failureCount: number, error: Error): boolean {
  const hasTimedOut = error instanceof ApiError && error.code === 'timeout';
  return failureCount < 1 && !hasTimedOut && !isClientError(error);
}

export function createQueryClient(): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // A garbage-collected query would also leave the persisted copy.
        gcTime: Infinity,
        retry: shouldRetryQuery,
        // A weak signal loses calls without going offline, so no reconnection would repeat them.
        refetchInterval: ({ state: { error } }) =>
          error !== null && !isClientError(error) && FAILED_QUERY_REFETCH_MS,
        refetchOnWindowFocus: 'always',
        refetchOnReconnect: 'always',
      },
      // Offline, a write fails at once. The default would queue it and send it unattended.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
  for (const routeName of APP_WIDE_ROUTES) {
    queryClient.setQueryDefaults([routeName], { staleTime: APP_WIDE_STALE_TIME_MS });
  }
  return queryClient;
}

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** Keeps the first pages of a list, and drops the error of a failed refetch. */
function trimQuery(query: PersistedQuery): PersistedQuery {
  const { data } = query.state;
  const trimmedData = isPagedData(data)
    ? {
        pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
      }
    : data;
  return {
    ...query,
    state: {
      ...query.state,
      data: trimmedData,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

function getPriority({ queryKey, state }: PersistedQuery): number {
  const isAppWide = APP_WIDE_ROUTES.some((routeName) => routeName === queryKey[0]);
  return isAppWide ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
}

function serializeCache(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((first, second) => getPriority(second) - getPriority(first))
    .slice(0, MAX_PERSISTED_QUERY_COUNT)
    .map(trimQuery);
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

export function createPersistOptions(userFiles: UserFiles): PersistOptions {
  return {
    persister: createAsyncStoragePersister({
      key: 'query-cache.json',
      storage: {
        getItem: userFiles.readText,
        setItem: userFiles.writeText,
        removeItem: userFiles.deleteFile,
      },
      serialize: serializeCache,
      throttleTime: 500,
    }),
    maxAge: Infinity,
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) => isRouteQuery(query) && query.state.data !== undefined,
    },
  };
}
