import { type RawBuilder, sql } from 'kysely';

import type { Operand } from '../db/precompiledQuery';

/** The matching rule, between a row of `requests` and a row of `worker_coverage`. */
export const IS_REQUEST_COVERED = sql<boolean>`(
  requests.trade_id = worker_coverage.trade_id
  and (requests.x - worker_coverage.x) * (requests.x - worker_coverage.x)
    + (requests.y - worker_coverage.y) * (requests.y - worker_coverage.y)
    + (requests.z - worker_coverage.z) * (requests.z - worker_coverage.z)
    <= worker_coverage.max_chord_squared)`;

/** An array of the users never matched with `userId`: themself, and blocks in either direction. */
export function selectExcludedUserIds(userId: Operand<string>): RawBuilder<string[]> {
  return sql`array(
    select ${userId}::uuid
    union all select blocked_id from blocks where blocker_id = ${userId}
    union all select blocker_id from blocks where blocked_id = ${userId})`;
}
