import {
  isOrderActive,
  isWorkOutstanding,
  listOrderTransitions,
  type OrderActor,
  type OrderStatus,
  type OrderTransition,
  type StatusInput,
  VALIDATION_MESSAGES,
} from '@jianglin/contract';
import { addHours } from 'date-fns/addHours';
import { sql } from 'kysely';

import { recordAuditEntry } from '../core/auditLog';
import type { Context, UserContext } from '../core/context';
import { ApiError, ValidationError } from '../core/errors';
import { queueOperatorMail } from '../notifications/mailOutbox';
import { publishOperatorQueueChange } from '../realtime/events';
import { attachPhotos } from '../uploads/attachments';
import { getViewerRole, lockOrder, type OrderRow } from './access';
import { lapseOpenChange } from './changes';
import { notifyOtherParties } from './orderNotifications';
import { listOpenReportIds, resolveReport } from './reports';

const REMINDER_LEAD_HOURS = 24;

interface TransitionDetails {
  actor: OrderActor;
  reason: string | null;
  photoUrls: string[];
}

function getDeadlines(status: OrderStatus, now: Date): Pick<OrderRow, 'deadlineAt' | 'reminderAt'> {
  const deadlineHours = listOrderTransitions(status, 'system')[0]?.deadlineHours;
  if (!deadlineHours) return { deadlineAt: null, reminderAt: null };
  return {
    deadlineAt: addHours(now, deadlineHours),
    reminderAt: addHours(now, deadlineHours - REMINDER_LEAD_HOURS),
  };
}

async function countCompletedJob({ db }: Context, order: OrderRow): Promise<void> {
  const hasKeptQuote = sql`(
    select quote_cny >= ${order.priceCny} from responses where id = ${order.responseId})`;
  await db
    .updateTable('workerProfiles')
    .set({
      completedJobCount: sql`completed_job_count + 1`,
      keptQuoteCount: sql`kept_quote_count + ${hasKeptQuote}::int`,
    })
    .where('userId', '=', order.workerId)
    .execute();
}

async function alertOperatorsOfDispute(context: Context, order: OrderRow): Promise<void> {
  await queueOperatorMail(context, {
    subject: `【匠邻】订单 ${order.number} 有争议待处理`,
    text: `订单 ${order.number} 的客户对完工提出异议，请在匠邻的运营工作台处理。`,
  });
  await publishOperatorQueueChange(context);
}

/** Moves a locked order along a transition. Every status change goes through here. */
export async function applyTransition(
  context: Context,
  order: OrderRow,
  transition: OrderTransition,
  details: TransitionDetails,
): Promise<void> {
  const { db, now } = context;
  const status = transition.to;
  // A deadline takes effect when it passes, however late it is applied.
  const changedAt = details.actor === 'system' ? (order.deadlineAt ?? now) : now;
  await db
    .updateTable('orders')
    .set({ status, statusChangedAt: changedAt, ...getDeadlines(status, changedAt) })
    .where('id', '=', order.id)
    .execute();
  await db
    .insertInto('orderEvents')
    .values({ orderId: order.id, status, ...details, createdAt: changedAt })
    .execute();
  if (!isWorkOutstanding(status)) await lapseOpenChange(context, order.id);
  if (status === 'completed') await countCompletedJob(context, order);
  if (status === 'disputed') await alertOperatorsOfDispute(context, order);
  await notifyOtherParties(context, order, details.actor, transition.notification);
}

export async function changeOrderStatus(
  context: UserContext,
  orderId: string,
  { status, reason, photoUrls }: StatusInput,
): Promise<void> {
  const order = await lockOrder(context, orderId);
  const actor = getViewerRole(context, order);
  const openReportIds = actor === 'operator' ? await listOpenReportIds(context, orderId) : [];
  const transition = listOrderTransitions(order.status, actor, openReportIds.length > 0).find(
    ({ to }) => to === status,
  );
  if (!transition) {
    const isSecondDecision = actor === 'operator' && !isOrderActive(order.status);
    throw new ApiError(isSecondDecision ? 'already_decided' : 'invalid_transition');
  }
  if (transition.requiresReason && !reason)
    throw new ValidationError({ reason: VALIDATION_MESSAGES.reason[context.language] });

  await attachPhotos(
    context,
    { purpose: 'order', subjectId: orderId, fieldName: 'photoUrls' },
    photoUrls,
  );
  await applyTransition(context, order, transition, { actor, reason, photoUrls });

  if (actor === 'operator' && reason) {
    for (const reportId of openReportIds) await resolveReport(context, reportId, reason);
    await recordAuditEntry(context, `order_${status}`, orderId, reason);
    await publishOperatorQueueChange(context);
  }
}
