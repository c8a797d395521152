import type { ReceivedResponse } from '@jianglin/contract';

export const QUOTE_SORT_KEYS = ['price', 'rating', 'distance'] as const;
export type QuoteSortKey = (typeof QUOTE_SORT_KEYS)[number];

type QuoteComparator = (first: ReceivedResponse, second: ReceivedResponse) => number;

const COMPARATORS: Record<QuoteSortKey, QuoteComparator> = {
  price: (first, second) => first.quoteCny - second.quoteCny,
  rating: ({ worker: first }, { worker: second }) =>
    second.ratingAvg - first.ratingAvg || second.ratingCount - first.ratingCount,
  distance: (first, second) => first.distanceKm - second.distanceKm,
};

/** Returns the best quote first. Ties keep their order, which is the order of arrival. */
export function sortQuotes(
  responses: readonly ReceivedResponse[],
  sortKey: QuoteSortKey,
): ReceivedResponse[] {
  return [...responses].sort(COMPARATORS[sortKey]);
}
