import type {
  Certificate,
  Flag,
  OrderCase,
  OrderReport,
  Page,
  PageQuery,
  QueueCounts,
  WorkerCase,
} from '@jianglin/contract';
import type { StackParamList } from '@/lib/navigation';
import type { ApiClient } from './api/client';

export type QueueName = keyof QueueCounts;

type CaseScreenName = 'WorkerCase' | 'OrderCase' | 'CertificateCase' | 'FlagCase';
type CaseRoute = { [Name in CaseScreenName]: { name: Name; params: StackParamList[Name] } };

/** A case's position in its queue, and the screen that shows it. */
export interface QueueEntry {
  queue: QueueName;
  id: string;
  queuedAt: string;
  route: CaseRoute[CaseScreenName];
}

export function createWorkerEntry({ userId, submittedAt }: WorkerCase): QueueEntry {
  const queue = 'workers';
  const route = { name: 'WorkerCase', params: { userId, queue } } as const;
  return { queue, id: userId, queuedAt: submittedAt, route };
}

export function createDisputeEntry({
  id,
  statusChangedAt,
}: Pick<OrderCase, 'id' | 'statusChangedAt'>): QueueEntry {
  const queue = 'disputes';
  const route = { name: 'OrderCase', params: { orderId: id, queue } } as const;
  return { queue, id, queuedAt: statusChangedAt, route };
}

export function createReportEntry({ id, orderId, createdAt }: OrderReport): QueueEntry {
  const queue = 'reports';
  const route = { name: 'OrderCase', params: { orderId, reportId: id, queue } } as const;
  return { queue, id, queuedAt: createdAt, route };
}

export function createCertificateEntry({ id, createdAt }: Certificate): QueueEntry {
  const route = { name: 'CertificateCase', params: { certificateId: id } } as const;
  return { queue: 'certificates', id, queuedAt: createdAt, route };
}

export function createFlagEntry({ id, createdAt }: Flag): QueueEntry {
  const route = { name: 'FlagCase', params: { flagId: id } } as const;
  return { queue: 'flags', id, queuedAt: createdAt, route };
}

function mapPage<Case>(
  page: Page<Case>,
  createEntry: (item: Case) => QueueEntry,
): Page<QueueEntry> {
  return { ...page, items: page.items.map(createEntry) };
}

async function fetchEntries(
  api: ApiClient,
  queue: QueueName,
  query: PageQuery,
): Promise<Page<QueueEntry>> {
  switch (queue) {
    case 'workers':
      return mapPage(await api.callRoute('listWorkerCases', { query }), createWorkerEntry);
    case 'disputes':
      return mapPage(await api.callRoute('listDisputes', { query }), createDisputeEntry);
    case 'reports':
      return mapPage(await api.callRoute('listReportCases', { query }), createReportEntry);
    case 'certificates':
      return mapPage(
        await api.callRoute('listCertificateCases', { query }),
        createCertificateEntry,
      );
    case 'flags':
      return mapPage(await api.callRoute('listFlagCases', { query }), createFlagEntry);
  }
}

function isQueuedAfter(entry: QueueEntry, otherEntry: QueueEntry): boolean {
  const differenceMs = Date.parse(entry.queuedAt) - Date.parse(otherEntry.queuedAt);
  return differenceMs === 0 ? entry.id > otherEntry.id : differenceMs > 0;
}

/** Finds the oldest open case after `currentEntry`, so that a skipped case does not come back. */
export async function findNextEntry(
  api: ApiClient,
  currentEntry: QueueEntry,
  cursor?: string,
): Promise<QueueEntry | undefined> {
  const { items, nextCursor } = await fetchEntries(api, currentEntry.queue, { cursor });
  const nextEntry = items.find((entry) => isQueuedAfter(entry, currentEntry));
  if (nextEntry || !nextCursor) return nextEntry;
  return findNextEntry(api, currentEntry, nextCursor);
}
