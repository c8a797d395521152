import type { Order, OrderParty } from '@jianglin/contract';
import { type RawBuilder, sql } from 'kysely';

import { isOperator, type UserContext } from '../core/context';
import { ApiError, createNotFoundError } from '../core/errors';
import type { Row } from '../db/database';
import { countRows } from '../db/expressions';
import type { Operand } from '../db/precompiledQuery';

export type OrderRow = Row<'orders'>;

export function isOrderOfUser(userId: Operand<string>): RawBuilder<boolean> {
  return sql`(orders.customer_id = ${userId} or orders.worker_id = ${userId})`;
}

/** An operator who is a party acts as that party, and so can never decide their own order. */
export function getViewerRole(
  context: UserContext,
  order: Pick<OrderRow, 'customerId' | 'workerId'>,
): Order['viewerRole'] {
  if (order.customerId === context.userId) return 'customer';
  if (order.workerId === context.userId) return 'worker';
  if (isOperator(context)) return 'operator';
  throw createNotFoundError();
}

export function getParty(context: UserContext, order: OrderRow): OrderParty {
  const viewerRole = getViewerRole(context, order);
  if (viewerRole === 'operator') throw new ApiError('forbidden');
  return viewerRole;
}

export async function isOrderParty({ db, userId }: UserContext, orderId: string): Promise<boolean> {
  const ownOrder = db.selectFrom('orders').where('id', '=', orderId).where(isOrderOfUser(userId));
  return (await countRows(db, ownOrder)) > 0;
}

/** An order's row lock also guards its proposals, reports, review and chat. */
export function lockOrder({ db }: UserContext, orderId: string): Promise<OrderRow> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where('id', '=', orderId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
}
