import type { Catalogue } from '@jianglin/contract';

import type { Context } from '../core/context';
import { ApiError } from '../core/errors';
import { countRows, matchAnyId } from '../db/expressions';

export async function getCatalogue({ db }: Context): Promise<Catalogue> {
  const [groups, trades] = await Promise.all([
    db.selectFrom('tradeGroups').selectAll().orderBy('sortOrder').execute(),
    db.selectFrom('trades').selectAll().orderBy('isCatchAll').orderBy('sortOrder').execute(),
  ]);
  return {
    groups: groups.map((group) => ({
      ...group,
      trades: trades.filter((trade) => trade.groupId === group.id && trade.active),
      inactiveTrades: trades.filter((trade) => trade.groupId === group.id && !trade.active),
    })),
  };
}

export async function assertTradesAreActive(
  { db }: Context,
  tradeIds: string[],
  fieldName: string,
): Promise<void> {
  const activeTrades = db
    .selectFrom('trades')
    .where('id', '=', matchAnyId(tradeIds))
    .where('active', '=', true);
  if ((await countRows(db, activeTrades)) !== tradeIds.length)
    throw new ApiError('trade_unavailable', fieldName);
}
