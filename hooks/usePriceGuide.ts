import type { PriceGuide, PriceGuideQuery } from '@jianglin/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRouteQuery } from './useRouteQuery';

/** The query stays idle while `tradeId` or `district` is empty. */
export function usePriceGuide(query: PriceGuideQuery): UseQueryResult<PriceGuide> {
  return useRouteQuery('getPriceGuide', query.tradeId && query.district ? { query } : null);
}
