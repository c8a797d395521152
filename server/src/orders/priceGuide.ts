import type { PriceGuide, PriceGuideQuery } from '@jianglin/contract';
import { subYears } from 'date-fns/subYears';
import { sql } from 'kysely';

import type { Context } from '../core/context';
import { getDistrict } from '../core/districts';

const MIN_ORDER_COUNT = 10;
const MIN_WORKER_COUNT = 3;
const MAX_SAMPLE_SIZE = 200;

export async function getPriceGuide(
  { db, now }: Context,
  { tradeId, district }: PriceGuideQuery,
): Promise<PriceGuide> {
  const { rows } = await sql<NonNullable<PriceGuide['range']>>`
    select percentile_disc(0.25) within group (order by price_cny) as low_cny,
      percentile_disc(0.75) within group (order by price_cny) as high_cny,
      count(*)::int as order_count
    from (
      select price_cny, worker_id from orders
      where status = 'completed' and status_changed_at > ${subYears(now, 1)}
        and trade_id = ${tradeId} and city_code = ${getDistrict(district).cityCode}
      order by status_changed_at desc limit ${sql.lit(MAX_SAMPLE_SIZE)}) as recent_orders
    having count(*) >= ${MIN_ORDER_COUNT}
      and count(distinct worker_id) >= ${MIN_WORKER_COUNT}`.execute(db);
  return { range: rows[0] ?? null };
}
