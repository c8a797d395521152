import type { Page } from '@jianglin/contract';

export * from './accountRecords';
export * from './caseRecords';
export * from './orderRecords';
export * from './requestRecords';
export * from './sampleIds';

export function buildPage<Item>(items: Item[], nextCursor: string | null = null): Page<Item> {
  return { items, nextCursor };
}
