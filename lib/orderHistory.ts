import type { Order, OrderActor, OrderChange, OrderEvent } from '@jianglin/contract';

export type OrderHistoryEntry = { createdAt: string } & (
  | { kind: 'event'; event: OrderEvent }
  | { kind: 'change'; change: OrderChange }
  | { kind: 'doorCheck' }
);

/** Merges status events, proposals and the door check, oldest first. */
export function listOrderHistory(order: Order): OrderHistoryEntry[] {
  const entries: OrderHistoryEntry[] = [];
  for (const event of order.events) {
    entries.push({ kind: 'event', event, createdAt: event.createdAt });
  }
  for (const change of order.changes) {
    entries.push({ kind: 'change', change, createdAt: change.createdAt });
  }
  if (order.doorCodeConfirmedAt) {
    entries.push({ kind: 'doorCheck', createdAt: order.doorCodeConfirmedAt });
  }
  return entries.sort(
    (first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt),
  );
}

/** A party's own actions are worded in the second person. An operator's never are. */
export function getActorKey(order: Order, actor: OrderActor): OrderActor | 'viewer' {
  return actor === order.viewerRole && actor !== 'operator' ? 'viewer' : actor;
}

export function findOpenChange(order: Order): OrderChange | undefined {
  return order.changes.find((change) => change.status === 'open');
}

/** Returns the quote, followed by each price that both parties agreed to. */
export function listAgreedPricesCny(order: Order): number[] {
  const acceptedPricesCny = order.changes
    .filter((change) => change.status === 'accepted')
    .flatMap((change) => change.priceCny ?? []);
  return [order.response.quoteCny, ...acceptedPricesCny];
}
