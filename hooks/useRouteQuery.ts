import type { RouteResponse } from '@jianglin/contract';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { usePreferences } from '@/providers/PreferencesProvider';
import { useConnection } from '@/providers/SessionProvider';
import type { RouteRequest } from '@/services/api/client';
import { createRouteQueryKey, type QueryRouteName } from '@/services/api/queryTopics';

/** Reads a route through the cache. A null `request` disables the query. */
export function useRouteQuery<Name extends QueryRouteName>(
  name: Name,
  request: RouteRequest<Name> | null,
): UseQueryResult<RouteResponse<Name>> {
  const { api } = useConnection();
  const { hasConsented } = usePreferences();
  return useQuery({
    queryKey: createRouteQueryKey(name, request),
    queryFn:
      request && hasConsented
        ? ({ signal }) => api.callRoute(name, request, { signal })
        : skipToken,
  });
}

type SetRouteData = <Name extends QueryRouteName>(
  name: Name,
  request: RouteRequest<Name>,
  data: RouteResponse<Name>,
) => void;

/** Stores a write's answer as a route's data, so that it shows without a second round trip. */
export function useSetRouteData(): SetRouteData {
  const { queryClient } = useConnection();
  return useCallback<SetRouteData>(
    (name, request, data) => {
      queryClient.setQueryData<unknown>(createRouteQueryKey(name, request), data);
    },
    [queryClient],
  );
}
