import type { Order, OrderParty } from '@jianglin/contract';

/** An order as its customer or its worker sees it. */
export type PartyOrder = Order & { viewerRole: OrderParty };

export function isPartyOrder(order: Order): order is PartyOrder {
  return order.viewerRole !== 'operator';
}
