import { type RawBuilder, sql } from 'kysely';

import type { Operand } from '../db/precompiledQuery';

type Vector = Record<'x' | 'y' | 'z', Operand<number>>;

/** The squared chord from the base in a row of `worker_coverage` to a unit vector. */
export function selectChordSquared({ x, y, z }: Vector): RawBuilder<number> {
  return sql`(
    (${x} - worker_coverage.x) * (${x} - worker_coverage.x)
    + (${y} - worker_coverage.y) * (${y} - worker_coverage.y)
    + (${z} - worker_coverage.z) * (${z} - worker_coverage.z))`;
}

/** The matching rule, between a request and a row of `worker_coverage`. */
export function isCovered(request: Vector & { tradeId: Operand<string> }): RawBuilder<boolean> {
  return sql`(${request.tradeId} = worker_coverage.trade_id
    and ${selectChordSquared(request)} <= worker_coverage.max_chord_squared)`;
}

export const IS_REQUEST_COVERED = isCovered({
  tradeId: sql`requests.trade_id`,
  x: sql`requests.x`,
  y: sql`requests.y`,
  z: sql`requests.z`,
});

/** An array of the users never matched with `userId`: themself, and blocks in either direction. */
export function selectExcludedUserIds(userId: Operand<string>): RawBuilder<string[]> {
  return sql`array(
    select ${userId}::uuid
    union all select blocked_id from blocks where blocker_id = ${userId}
    union all select blocker_id from blocks where blocked_id = ${userId})`;
}
