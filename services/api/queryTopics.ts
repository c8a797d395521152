import type { DataTopic, RouteName } from '@jianglin/contract';
import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

/** Every route that is read through the cache, with the topics that make its answer stale. */
const QUERY_TOPICS = {
  getAppConfig: [],
  getMe: ['account'],
  listAddresses: ['account', 'requests'],
  listBlocks: ['account'],
  getCatalogue: ['catalogue'],
  getPriceGuide: [],
  listRequests: ['requests', 'orders'],
  getRequest: ['requests', 'orders'],
  listCertificates: ['account'],
  getWorker: ['account', 'orders'],
  listWorkerReviews: ['orders'],
  listFeed: ['jobs', 'account'],
  getFeedSummary: ['jobs', 'account'],
  listJobs: ['jobs', 'orders'],
  getJob: ['jobs', 'orders'],
  getOrder: ['orders', 'threads', 'operator'],
  listThreads: ['threads', 'orders'],
  listMessages: [],
  listNotifications: ['notifications'],
  getBadges: ['notifications', 'threads'],
  getQueueCounts: ['operator'],
  listWorkerCases: ['operator'],
  getWorkerCase: ['operator'],
  listDisputes: ['operator'],
  listReportCases: ['operator'],
  listCertificateCases: ['operator'],
  listFlagCases: ['operator'],
} satisfies Partial<Record<RouteName, DataTopic[]>>;

export type QueryRouteName = keyof typeof QUERY_TOPICS;

const topicsByRouteName = new Map<unknown, DataTopic[]>(Object.entries(QUERY_TOPICS));

/** Nearly every screen reads these, so a mount does not refetch them and they are always saved. */
export const APP_WIDE_ROUTES: readonly QueryRouteName[] = [
  'getMe',
  'getBadges',
  'getCatalogue',
  'getAppConfig',
];

export function createRouteQueryKey(name: QueryRouteName, request: object | null): QueryKey {
  return [name, request];
}

export function isRouteQuery({ queryKey }: Query): boolean {
  return topicsByRouteName.has(queryKey[0]);
}

export async function invalidateTopics(
  queryClient: QueryClient,
  topics: readonly DataTopic[],
): Promise<void> {
  function isAffected({ queryKey }: Query): boolean {
    return topicsByRouteName.get(queryKey[0])?.some((topic) => topics.includes(topic)) ?? false;
  }
  // Invalidation alone does not restart a first fetch, whose answer may predate the change.
  await queryClient.cancelQueries({ predicate: isAffected, type: 'active' });
  await queryClient.invalidateQueries({ predicate: isAffected });
}
