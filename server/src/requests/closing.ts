import type { NotificationType, RequestStatus } from '@jianglin/contract';
import { sql } from 'kysely';

import { type Context, runInTransaction, type UserContext } from '../core/context';
import { notifyUsers } from '../notifications/notify';
import { excludeFailedRows, processRow } from '../scheduler/failedRows';
import { refreshNotifiedFeeds } from './fanOut';
import { assertRequestIsOpen, lockOwnRequest, type RequestRow } from './locking';

type ClosedStatus = Exclude<RequestStatus, 'open'>;

const QUOTER_NOTIFICATIONS: Record<ClosedStatus, NotificationType> = {
  assigned: 'quote_declined',
  cancelled: 'job_cancelled',
  expired: 'job_expired',
};

/** Closes a locked, open request, declines its active responses and tells those workers. */
export async function closeRequest(
  context: Context,
  { id, tradeId }: RequestRow,
  status: ClosedStatus,
): Promise<void> {
  const { db } = context;
  await db.updateTable('requests').set({ status }).where('id', '=', id).execute();
  const declined = await db
    .updateTable('responses')
    .set({ status: 'declined' })
    .where('requestId', '=', id)
    .where('status', '=', 'active')
    .returning('workerId')
    .execute();
  const workerIds = declined.map((response) => response.workerId);
  await notifyUsers(context, workerIds, {
    type: QUOTER_NOTIFICATIONS[status],
    requestId: id,
    tradeId,
  });
  await refreshNotifiedFeeds(context, id);
}

export async function cancelRequest(context: UserContext, requestId: string): Promise<void> {
  const request = await lockOwnRequest(context, requestId);
  assertRequestIsOpen(context, request);
  await closeRequest(context, request, 'cancelled');
}

export function expireNextRequest(
  schedulerContext: Context,
  failedRowIds: string[],
): Promise<boolean> {
  return runInTransaction(schedulerContext, async (context) => {
    const request = await context.db
      .selectFrom('requests')
      .selectAll()
      .where('status', '=', sql.lit('open'))
      .where('expiresAt', '<=', context.now)
      .where(excludeFailedRows(failedRowIds))
      .orderBy('expiresAt')
      .limit(1)
      .forNoKeyUpdate()
      .skipLocked()
      .executeTakeFirst();
    if (!request) return false;
    await processRow(request.id, async () => {
      await closeRequest(context, request, 'expired');
      await notifyUsers(context, [request.customerId], {
        type: 'request_expired',
        requestId: request.id,
        tradeId: request.tradeId,
      });
    });
    return true;
  });
}
