import { type NotificationType, ORDER_PARTIES, type OrderActor } from '@jianglin/contract';

import type { Context } from '../core/context';
import { CATEGORY_TOPICS, notifyUsers } from '../notifications/notify';
import { publishDataChange } from '../realtime/events';
import type { OrderRow } from './access';

/** Notifies each party of the order other than `actor`. */
export function notifyOtherParties(
  context: Context,
  order: OrderRow,
  actor: OrderActor,
  type: NotificationType,
): Promise<void> {
  const userIds = ORDER_PARTIES.filter((party) => party !== actor).map(
    (party) => order[`${party}Id`],
  );
  return notifyUsers(context, userIds, {
    type,
    orderId: order.id,
    requestId: order.requestId,
    tradeId: order.tradeId,
  });
}

/** Updates both parties' open screens without a notification. */
export function refreshOrderScreens(context: Context, order: OrderRow): Promise<void> {
  return publishDataChange(context, [order.customerId, order.workerId], CATEGORY_TOPICS.orders);
}
