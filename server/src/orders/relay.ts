import { ACTIVE_ORDER_STATUSES, type RelayInput } from '@jianglin/contract';
import { sql } from 'kysely';

import type { Context } from '../core/context';
import { createNotFoundError } from '../core/errors';

/** Gives the telephone system the other party's number, when the caller is on that live order. */
export async function routeRelayCall(
  { db, now }: Context,
  { caller, extension }: RelayInput,
): Promise<{ callee: string }> {
  const parties = await db
    .selectFrom('orders')
    .innerJoin('users', (join) => join.on(sql<boolean>`users.id in (customer_id, worker_id)`))
    .select('phone')
    .where('number', '=', extension)
    .where('status', 'in', ACTIVE_ORDER_STATUSES)
    .where(sql<boolean>`(deadline_at is null or deadline_at > ${now})`)
    .execute();
  const callee = parties.find(({ phone }) => phone !== caller)?.phone;
  if (!callee || !parties.some(({ phone }) => phone === caller)) throw createNotFoundError();
  return { callee };
}
