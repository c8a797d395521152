import { type RawBuilder, sql } from 'kysely';

import { batchLookups } from '../db/batching';
import type { Database } from '../db/database';
import { type Operands, precompileQuery } from '../db/precompiledQuery';
import type { NearestRequest, NearestSearch, NearestSearchColumns } from './nearestRequests';

const SEARCH_COLUMNS: NearestSearchColumns = {
  userId: sql`"userId"`,
  now: sql`"now"`,
  afterChordSquared: sql`"afterChordSquared"`,
  afterId: sql`"afterId"`,
};

/** Runs concurrent searches in one statement, because a round trip costs more than a search. */
export function batchNearestSearches(
  selectRequests: (search: NearestSearchColumns) => RawBuilder<NearestRequest[]>,
): (db: Database, search: NearestSearch) => Promise<NearestRequest[]> {
  const query = precompileQuery(
    ({ searchesJson }: Operands<{ searchesJson: string }>) => sql<{ page: NearestRequest[] }>`
      select ${selectRequests(SEARCH_COLUMNS)} as page
      from rows from (json_to_recordset(${searchesJson}) as (
        "userId" uuid, "now" timestamptz, "afterChordSquared" float8, "afterId" uuid)
      ) with ordinality
      order by ordinality`,
  );
  return batchLookups(async (db, searches) => {
    const rows = await query.execute({ db, searchesJson: JSON.stringify(searches) });
    return rows.map((row) => row.page);
  });
}
