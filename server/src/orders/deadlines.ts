import { listOrderTransitions } from '@jianglin/contract';
import { type SelectQueryBuilder, sql } from 'kysely';

import { type Context, isOperator, runInTransaction, type UserContext } from '../core/context';
import type { Tables } from '../db/tables';
import { excludeFailedRows, processRow } from '../scheduler/failedRows';
import { isOrderOfUser, type OrderRow } from './access';
import { notifyOtherParties } from './orderNotifications';
import { applyTransition } from './transitions';

export const NEXT_ORDER_DEADLINE = sql<Date | null>`(select min(deadline_at) from orders)`;

function selectNextDueOrder(
  { db, now }: Context,
  timeColumn: 'deadlineAt' | 'reminderAt',
): SelectQueryBuilder<Tables, 'orders', OrderRow> {
  return db
    .selectFrom('orders')
    .selectAll()
    .where(timeColumn, '<=', now)
    .orderBy(timeColumn)
    .limit(1)
    .forNoKeyUpdate();
}

async function applyDeadline(context: Context, order: OrderRow): Promise<void> {
  const [transition] = listOrderTransitions(order.status, 'system');
  if (!transition) throw new Error(`Order ${order.id} has a deadline in status ${order.status}`);
  await applyTransition(context, order, transition, {
    actor: 'system',
    reason: null,
    photoUrls: [],
  });
}

export function applyNextOrderDeadline(
  schedulerContext: Context,
  failedRowIds: string[],
): Promise<boolean> {
  return runInTransaction(schedulerContext, async (context) => {
    const order = await selectNextDueOrder(context, 'deadlineAt')
      .where(excludeFailedRows(failedRowIds))
      .skipLocked()
      .executeTakeFirst();
    if (order) await processRow(order.id, () => applyDeadline(context, order));
    return order !== undefined;
  });
}

/** Applies the passed deadlines of the orders that this user can see, waiting for any lock. */
export async function applyOverdueDeadlines(userContext: UserContext): Promise<void> {
  const isVisible = isOperator(userContext)
    ? sql<boolean>`true`
    : isOrderOfUser(userContext.userId);
  let hasMoreOrders = true;
  while (hasMoreOrders) {
    hasMoreOrders = await runInTransaction(userContext, async (context) => {
      const order = await selectNextDueOrder(context, 'deadlineAt')
        .where(isVisible)
        .executeTakeFirst();
      if (order) await applyDeadline(context, order);
      return order !== undefined;
    });
  }
}

export function sendNextOrderReminder(
  schedulerContext: Context,
  failedRowIds: string[],
): Promise<boolean> {
  return runInTransaction(schedulerContext, async (context) => {
    const order = await selectNextDueOrder(context, 'reminderAt')
      .where(excludeFailedRows(failedRowIds))
      .skipLocked()
      .executeTakeFirst();
    if (!order) return false;
    await processRow(order.id, async () => {
      await context.db
        .updateTable('orders')
        .set({ reminderAt: null })
        .where('id', '=', order.id)
        .execute();
      await notifyOtherParties(context, order, 'worker', 'auto_complete_reminder');
    });
    return true;
  });
}
