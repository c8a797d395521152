import { LIMITS, type Job, type Page } from '@jianglin/contract';
import { onlineManager, type InfiniteData } from '@tanstack/react-query';
import { useRef } from 'react';
import { useConnection } from '@/providers/SessionProvider';
import { createPagedQueryKey, usePagedRouteQuery, type PagedQuery } from './usePagedRouteQuery';

const FEED_KEY = createPagedQueryKey('listFeed', {});
/** The pages on each side of the visible one that stay up to date. */
const MARGIN_PAGE_COUNT = 1;

type FeedPages = InfiniteData<Page<Job>>;
type Feed = PagedQuery<Job> & { setVisibleIndex: (itemIndex: number) => void };

/**
 * Every job nearby invalidates the feed, and a refetch reads pages one after another. So only a
 * window around the visible page is fetched: pages below it are dropped, and pages above it are
 * reused until the user scrolls back to them.
 */
export function useFeed(): Feed {
  const { queryClient } = useConnection();
  const windowStartRef = useRef(0);
  const stalePageCountRef = useRef(0);

  function findReusablePage(cursor: string): Page<Job> | undefined {
    const feed = queryClient.getQueryData<FeedPages>(FEED_KEY);
    const pageIndex = feed?.pageParams.indexOf(cursor) ?? -1;
    if (pageIndex === -1 || pageIndex >= windowStartRef.current) return undefined;
    stalePageCountRef.current = pageIndex + 1;
    return feed?.pages[pageIndex];
  }

  const query = usePagedRouteQuery('listFeed', {}, findReusablePage);

  function dropPagesFrom(pageIndex: number): void {
    const feed = queryClient.getQueryData<FeedPages>(FEED_KEY);
    // Offline or after a failure, a dropped page could not be read again.
    if (!feed || feed.pages.length <= pageIndex || !onlineManager.isOnline() || query.isError)
      return;
    queryClient.setQueryData<FeedPages>(FEED_KEY, {
      pages: feed.pages.slice(0, pageIndex),
      pageParams: feed.pageParams.slice(0, pageIndex),
    });
  }

  function setVisibleIndex(itemIndex: number): void {
    const pageIndex = Math.floor(itemIndex / LIMITS.pageSize);
    windowStartRef.current = Math.max(0, pageIndex - MARGIN_PAGE_COUNT);
    dropPagesFrom(pageIndex + MARGIN_PAGE_COUNT + 1);
    if (windowStartRef.current >= stalePageCountRef.current) return;
    stalePageCountRef.current = windowStartRef.current;
    void query.refetch();
  }

  return { ...query, setVisibleIndex };
}
