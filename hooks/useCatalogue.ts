import type { Catalogue, Trade, TradeGroup } from '@jianglin/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { formatName } from '@/lib/format';
import { usePreferences } from '@/providers/PreferencesProvider';
import { useRouteQuery } from './useRouteQuery';

export interface TradeEntry {
  trade: Trade;
  group: TradeGroup;
  name: string;
  groupName: string;
  /** Trade names repeat across groups, so this has both: "Water repair · Tap repair". */
  fullName: string;
}

export function useCatalogue(): UseQueryResult<Catalogue> {
  return useRouteQuery('getCatalogue', {});
}

type FindTrade = (tradeId: string | null | undefined) => TradeEntry | undefined;

/** The lookup covers deactivated trades, and finds nothing until the catalogue has loaded. */
export function useTradeLookup(): FindTrade {
  const { data: catalogue } = useCatalogue();
  const { language } = usePreferences();
  return useCallback<FindTrade>(
    (tradeId) => {
      for (const group of catalogue?.groups ?? []) {
        const trade = [...group.trades, ...group.inactiveTrades].find(({ id }) => id === tradeId);
        if (!trade) continue;
        const name = formatName(trade, language);
        const groupName = formatName(group, language);
        return { trade, group, name, groupName, fullName: `${groupName} · ${name}` };
      }
      return undefined;
    },
    [catalogue, language],
  );
}

export function useTrade(tradeId: string | null | undefined): TradeEntry | undefined {
  return useTradeLookup()(tradeId);
}
