import { expect, jest, test } from '@jest/globals';
import { LIMITS } from '@jianglin/contract';
import { onlineManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { useFeed } from '@/hooks/useFeed';
import { useConnection } from '@/providers/SessionProvider';
import { invalidateTopics } from '@/services/api/queryTopics';

jest.mock('@/providers/SessionProvider', () => ({ useConnection: jest.fn() }));

const { pageSize } = LIMITS;
const PAGE_COUNT = 10;
const JOB_COUNT = PAGE_COUNT * pageSize;

function runAction(action: () => unknown) {
  return act(async () => {
    await action();
    await jest.runAllTimersAsync();
  });
}

/** Loads every page, with the last job on screen. */
async function renderScrolledFeed() {
  const jobs = Array.from({ length: JOB_COUNT }, (_job, index) => ({ distanceKm: index + 1 }));
  const callRoute = jest.fn(async (_name, { query }) => {
    const remainingJobs = jobs.filter(({ distanceKm }) => distanceKm > Number(query.cursor ?? 0));
    const items = remainingJobs.slice(0, pageSize);
    const hasNextPage = remainingJobs.length > pageSize;
    return { items, nextCursor: hasNextPage ? String(items.at(-1).distanceKm) : null };
  });
  const queryClient = new QueryClient();
  onlineManager.setOnline(true);
  jest.mocked(useConnection).mockReturnValue({ api: { callRoute }, queryClient });
  const { result } = await renderHook(useFeed, {
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
  });
  await runAction(result.current.refetch);
  while (result.current.hasNextPage) await runAction(result.current.fetchNextPage);

  const scrollToIndex = (index: number) => runAction(() => result.current.setVisibleIndex(index));
  function publishJob(distanceKm: number) {
    jobs.splice(Math.floor(distanceKm), 0, { distanceKm });
    return runAction(() => invalidateTopics(queryClient, ['jobs']));
  }

  await scrollToIndex(JOB_COUNT - 1);
  callRoute.mockClear();
  return { result, jobs, callRoute, scrollToIndex, publishJob };
}

test('a live update fetches only the pages around the visible one', async () => {
  const { result, callRoute, publishJob } = await renderScrolledFeed();
  const distanceKm = JOB_COUNT - 2.5;

  await publishJob(distanceKm);

  expect(callRoute).toHaveBeenCalledTimes(2);
  expect(result.current.data).toContainEqual({ distanceKm });
});

test('a job published far above the viewport appears on scrolling back', async () => {
  const { result, jobs, scrollToIndex, publishJob } = await renderScrolledFeed();
  await publishJob(0.5);

  await scrollToIndex(0);

  expect(result.current.data).toEqual(jobs.slice(0, 2 * pageSize));
});

test('offline, scrolling back keeps every loaded page', async () => {
  const { result, scrollToIndex } = await renderScrolledFeed();
  onlineManager.setOnline(false);

  await scrollToIndex(0);

  expect(result.current.data).toHaveLength(JOB_COUNT);
});
