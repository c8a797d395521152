import type { NotificationType } from './notificationTypes';

export const ORDER_STATUSES = [
  'assigned',
  'in_progress',
  'awaiting_confirmation',
  'completed',
  'disputed',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

export const ORDER_PARTIES = ['customer', 'worker'] as const;
export type OrderParty = (typeof ORDER_PARTIES)[number];

export const ORDER_ACTORS = [...ORDER_PARTIES, 'operator', 'system'] as const;
export type OrderActor = (typeof ORDER_ACTORS)[number];

/** These statuses block account deletion, and keep the street line and the relay available. */
export const ACTIVE_ORDER_STATUSES: readonly OrderStatus[] = [
  'assigned',
  'in_progress',
  'awaiting_confirmation',
  'disputed',
];

export function isOrderActive(status: OrderStatus): boolean {
  return ACTIVE_ORDER_STATUSES.includes(status);
}

/** Proposals and the door code apply only until the worker marks the work completed. */
export function isWorkOutstanding(status: OrderStatus): boolean {
  return status === 'assigned' || status === 'in_progress';
}

export type OrderAction = 'start' | 'finish' | 'complete' | 'dispute' | 'cancel';

export interface OrderTransition {
  action: OrderAction;
  actors: readonly OrderActor[];
  from: readonly OrderStatus[];
  to: OrderStatus;
  /** Sent to each party other than the actor. */
  notification: NotificationType;
  requiresReason?: true;
  requiresOpenReport?: true;
  /** The scheduler applies the transition this long after the order enters `from`. */
  deadlineHours?: number;
}

const ORDER_TRANSITIONS: readonly OrderTransition[] = [
  {
    action: 'start',
    actors: ['worker'],
    from: ['assigned'],
    to: 'in_progress',
    notification: 'order_started',
  },
  {
    action: 'finish',
    actors: ['worker'],
    from: ['in_progress'],
    to: 'awaiting_confirmation',
    notification: 'order_finished',
  },
  {
    action: 'complete',
    actors: ['customer'],
    from: ['awaiting_confirmation'],
    to: 'completed',
    notification: 'order_completed',
  },
  {
    action: 'complete',
    actors: ['system'],
    from: ['awaiting_confirmation'],
    to: 'completed',
    notification: 'order_completed',
    deadlineHours: 72,
  },
  {
    action: 'dispute',
    actors: ['customer'],
    from: ['awaiting_confirmation'],
    to: 'disputed',
    notification: 'order_disputed',
    requiresReason: true,
  },
  {
    action: 'cancel',
    actors: ['customer', 'worker'],
    from: ['assigned'],
    to: 'cancelled',
    notification: 'order_cancelled',
    requiresReason: true,
  },
  {
    action: 'complete',
    actors: ['operator'],
    from: ['disputed'],
    to: 'completed',
    notification: 'order_completed',
    requiresReason: true,
  },
  {
    action: 'cancel',
    actors: ['operator'],
    from: ['disputed'],
    to: 'cancelled',
    notification: 'order_cancelled',
    requiresReason: true,
  },
  {
    action: 'complete',
    actors: ['operator'],
    from: ['assigned', 'in_progress', 'awaiting_confirmation'],
    to: 'completed',
    notification: 'order_completed',
    requiresReason: true,
    requiresOpenReport: true,
  },
  {
    action: 'cancel',
    actors: ['operator'],
    from: ['assigned', 'in_progress', 'awaiting_confirmation'],
    to: 'cancelled',
    notification: 'order_cancelled',
    requiresReason: true,
    requiresOpenReport: true,
  },
];

/** Returns what `actor` may do to an order in `status`. Buttons, routes and the scheduler use it. */
export function listOrderTransitions(
  status: OrderStatus,
  actor: OrderActor,
  hasOpenReport = false,
): OrderTransition[] {
  return ORDER_TRANSITIONS.filter(
    (transition) =>
      transition.from.includes(status) &&
      transition.actors.includes(actor) &&
      (hasOpenReport || !transition.requiresOpenReport),
  );
}
