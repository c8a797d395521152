import type { Trade, TradeInput, TradeUpdate } from '@jianglin/contract';
import { sql } from 'kysely';
import { v7 as createId } from 'uuid';

import { recordAuditEntry } from '../core/auditLog';
import type { UserContext } from '../core/context';
import { ApiError, createNotFoundError } from '../core/errors';
import { convertToPinyin } from '../core/pinyin';
import { EVERYONE_ROOM, publishDataChange } from '../realtime/events';

/** Serialises catalogue edits, and blocks neither reads nor foreign key checks. */
async function lockCatalogue({ db }: UserContext): Promise<void> {
  await sql`lock table trades in share row exclusive mode`.execute(db);
}

async function saveTrade(context: UserContext, fields: Omit<Trade, 'pinyin'>): Promise<Trade> {
  const { db } = context;
  const siblings = await db
    .selectFrom('trades')
    .select(['name', 'nameEn'])
    .where('groupId', '=', fields.groupId)
    .where('id', '<>', fields.id)
    .execute();
  for (const fieldName of ['name', 'nameEn'] as const) {
    const isTaken = siblings.some(
      (sibling) => sibling[fieldName].toLowerCase() === fields[fieldName].toLowerCase(),
    );
    if (isTaken) throw new ApiError('trade_name_taken', fieldName);
  }

  const trade = { ...fields, pinyin: await convertToPinyin(fields.name) };
  const { name, nameEn, pinyin, active } = trade;
  await db
    .insertInto('trades')
    .values(trade)
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ name, nameEn, pinyin, active }))
    .execute();
  await recordAuditEntry(
    context,
    'trade_saved',
    trade.id,
    JSON.stringify({ name, nameEn, active }),
  );
  await publishDataChange(context, [EVERYONE_ROOM], ['catalogue']);
  return trade;
}

export async function createTrade(context: UserContext, input: TradeInput): Promise<Trade> {
  await lockCatalogue(context);
  await context.db
    .selectFrom('tradeGroups')
    .select('id')
    .where('id', '=', input.groupId)
    .executeTakeFirstOrThrow(() => new ApiError('not_found', 'groupId'));
  return saveTrade(context, {
    ...input,
    id: createId(),
    key: null,
    active: true,
    isCatchAll: false,
  });
}

export async function updateTrade(
  context: UserContext,
  tradeId: string,
  update: TradeUpdate,
): Promise<Trade> {
  await lockCatalogue(context);
  const trade = await context.db
    .selectFrom('trades')
    .select(['id', 'groupId', 'key', 'name', 'nameEn', 'active', 'isCatchAll'])
    .where('id', '=', tradeId)
    .executeTakeFirstOrThrow(createNotFoundError);
  if (trade.isCatchAll && update.active === false)
    throw new ApiError('catch_all_required', 'active');
  return saveTrade(context, { ...trade, ...update });
}
