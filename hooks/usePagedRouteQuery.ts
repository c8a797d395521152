import type { Page, RouteResponse } from '@jianglin/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import type { InfiniteData, QueryKey, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useConnection } from '@/providers/SessionProvider';
import type { RouteRequest } from '@/services/api/client';
import { createRouteQueryKey, type QueryRouteName } from '@/services/api/queryTopics';

type PagedRouteName = {
  [Name in QueryRouteName]: RouteResponse<Name> extends Page<unknown> ? Name : never;
}[QueryRouteName];

type PageItem<Name extends PagedRouteName> =
  RouteResponse<Name> extends Page<infer Item> ? Item : never;

/** `data` holds the items of every loaded page. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

export function createPagedQueryKey(name: PagedRouteName, request: object | null): QueryKey {
  return [...createRouteQueryKey(name, request), 'pages'];
}

/**
 * Reads a list route page by page. A null `request` disables the query. A page that
 * `findReusablePage` returns is not fetched.
 */
export function usePagedRouteQuery<Name extends PagedRouteName>(
  name: Name,
  request: RouteRequest<Name> | null,
  findReusablePage?: (cursor: string) => Page<PageItem<Name>> | undefined,
): PagedQuery<PageItem<Name>> {
  const { api } = useConnection();

  // TypeScript cannot resolve the contract's conditional types while `Name` is generic.
  async function fetchPage(cursor: string, signal: AbortSignal): Promise<Page<PageItem<Name>>> {
    const query = Object.assign({ cursor: cursor || undefined }, request?.query);
    const page = await api.callRoute(name, { ...request, query } as RouteRequest<Name>, { signal });
    return page as Page<PageItem<Name>>;
  }

  return useInfiniteQuery({
    queryKey: createPagedQueryKey(name, request),
    queryFn: ({ pageParam, signal }) =>
      findReusablePage?.(pageParam) ?? fetchPage(pageParam, signal),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<PageItem<Name>>,
    enabled: request !== null,
  });
}
