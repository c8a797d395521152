import { type Kysely, sql } from 'kysely';

import { convertToPinyin } from '../../core/pinyin';
import { INITIAL_CATALOGUE } from './initialCatalogue';

export async function installCatalogue(db: Kysely<unknown>): Promise<void> {
  for (const [sortOrder, group] of INITIAL_CATALOGUE.entries()) {
    await sql`
      insert into trade_groups (id, key, name, name_en, pinyin, sort_order)
      values (gen_random_uuid(), ${group.key}, ${group.name}, ${group.nameEn},
        ${await convertToPinyin(group.name)}, ${sortOrder})`.execute(db);

    for (const trade of group.trades) {
      await sql`
        insert into trades (id, group_id, key, name, name_en, pinyin, is_catch_all)
        select gen_random_uuid(), id, ${trade.key}, ${trade.name}, ${trade.nameEn},
          ${await convertToPinyin(trade.name)}, ${trade.isCatchAll ?? false}
        from trade_groups where key = ${group.key}`.execute(db);
    }
  }
}
