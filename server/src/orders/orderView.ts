import {
  isOrderActive,
  isWorkOutstanding,
  LIMITS,
  type Order,
  type OrderEvent,
  type OrderStatus,
} from '@jianglin/contract';
import { addHours } from 'date-fns/addHours';
import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';

import { IS_CHAT_CLOSED } from '../chat/closing';
import type { QueryContext, Serializable, UserContext } from '../core/context';
import { selectDisplayName } from '../core/displayName';
import { createNotFoundError } from '../core/errors';
import { precompileQuery } from '../db/precompiledQuery';
import { UNREAD_MESSAGE_COUNT } from '../db/expressions';
import { selectWorkerSummary } from '../workers/workerViews';
import { getViewerRole } from './access';
import { selectReviews } from './reviewViews';

const orderQuery = precompileQuery((context: QueryContext<{ orderId: string }>) => {
  const { db, language, userId, orderId } = context;
  const response = db
    .selectFrom('responses')
    .selectAll()
    .where('id', '=', sql.ref<string>('orders.responseId'));
  const customer = db
    .selectFrom('users')
    .select(['avatarUrl', selectDisplayName('users', language).as('displayName')])
    .where('id', '=', sql.ref<string>('orders.customerId'));
  const events = db.selectFrom('orderEvents').selectAll().where('orderId', '=', orderId);
  const changes = db.selectFrom('orderChanges').selectAll().where('orderId', '=', orderId);
  const reports = db.selectFrom('reports').selectAll().where('orderId', '=', orderId);
  const unreadMessageCount = sql<number>`coalesce((
    select ${UNREAD_MESSAGE_COUNT} from chat_threads
    where order_id = ${orderId} and user_id = ${userId}), 0)`;
  const counterpartReadSequence = sql<number>`coalesce((
    select read_sequence from chat_threads
    where order_id = ${orderId} and counterpart_id = ${userId}), 0)`;

  return db
    .selectFrom('orders')
    .innerJoin('requests', 'requests.id', 'orders.requestId')
    .selectAll('orders')
    .select(['description', 'photoUrls', 'addressLine', 'district', 'lat', 'lng', 'isApproximate'])
    .select([
      jsonObjectFrom(response).$notNull().as('response'),
      jsonObjectFrom(selectWorkerSummary(context, sql.ref('orders.workerId')))
        .$notNull()
        .as('worker'),
      jsonObjectFrom(customer).$notNull().as('customer'),
      jsonArrayFrom(events.orderBy('sequence')).as('events'),
      jsonArrayFrom(changes.orderBy('id')).as('changes'),
      jsonArrayFrom(reports.orderBy('id')).as('reports'),
      jsonObjectFrom(selectReviews(context).where('orderId', '=', orderId)).as('review'),
      IS_CHAT_CLOSED.as('isChatClosed'),
      unreadMessageCount.as('unreadMessageCount'),
      counterpartReadSequence.as('counterpartReadSequence'),
    ])
    .where('orders.id', '=', orderId);
});

/** Returns the order with only what this viewer may see. */
export async function getOrder(
  context: UserContext,
  orderId: string,
): Promise<Serializable<Order>> {
  const order = await orderQuery.executeTakeFirstOrThrow(
    { ...context, orderId },
    createNotFoundError,
  );
  const viewerRole = getViewerRole(context, order);
  const isActive = isOrderActive(order.status);
  const canSeeAddress = viewerRole === 'customer' || isActive;
  const canCall = viewerRole !== 'operator' && isActive;
  const canSeeDoorCode = viewerRole === 'customer' && isWorkOutstanding(order.status);

  const findEvent = (status: OrderStatus): OrderEvent | undefined =>
    order.events.find((event) => event.status === status);
  const getStatusTime = (status: OrderStatus): string | null =>
    findEvent(status)?.createdAt ?? null;
  const completedAt = getStatusTime('completed');
  const { warrantyDays } = order.response;

  return {
    ...order,
    ...(!canSeeAddress && { addressLine: null, lat: null, lng: null }),
    viewerRole,
    relay: canCall ? { number: context.ports.settings.relayNumber, extension: order.number } : null,
    doorCode: canSeeDoorCode ? order.doorCode : null,
    doorCodeAttemptsLeft: LIMITS.doorCodeAttemptCount - order.doorCodeFailureCount,
    reports: order.reports.filter(
      ({ reporterId }) => viewerRole === 'operator' || reporterId === context.userId,
    ),
    cancelledBy: findEvent('cancelled')?.actor ?? null,
    cancelReason: findEvent('cancelled')?.reason ?? null,
    startedAt: getStatusTime('in_progress'),
    finishedAt: getStatusTime('awaiting_confirmation'),
    disputedAt: getStatusTime('disputed'),
    cancelledAt: getStatusTime('cancelled'),
    completedAt,
    autoCompleteAt: order.deadlineAt,
    warrantyEndsAt: completedAt && warrantyDays ? addHours(completedAt, warrantyDays * 24) : null,
  };
}
