import { sql } from 'kysely';
import { v7 as createId } from 'uuid';

import { type Context, runInTransaction } from '../core/context';
import {
  countWorkersOnPrivacyGrid,
  findMatchingWorkerIds,
  isWorkerMatched,
} from '../matching/matchingWorkers';
import { notifyUsers } from '../notifications/notify';
import { publishDataChange, publishEvents } from '../realtime/events';
import { excludeFailedRows, processRow } from '../scheduler/failedRows';
import { getRequestPoint } from './location';
import { isRequestOpen, lockRequest, type RequestRow } from './locking';

/** Refreshes the open feeds of the workers who were told of the request. */
export async function refreshNotifiedFeeds(context: Context, requestId: string): Promise<void> {
  const recipients = await context.db
    .selectFrom('notifications')
    .select('userId')
    .where('requestId', '=', requestId)
    .where(sql<boolean>`type in ('new_job', 'job_reposted')`)
    .execute();
  await publishDataChange(
    context,
    recipients.map((recipient) => recipient.userId),
    ['jobs'],
  );
}

export async function queueFanOut(context: Context, requestId: string): Promise<void> {
  await context.db.insertInto('fanOutQueue').values({ id: createId(), requestId }).execute();
  await publishEvents(context, { type: 'workQueued', queueName: 'fanOut' });
}

/** Notifies, ahead of the fan-out, the workers whose quotes on the source were declined. */
export async function notifyEarlierQuoters(
  context: Context,
  request: RequestRow,
  sourceRequestId: string,
): Promise<void> {
  const quoters = await context.db
    .selectFrom('responses')
    .innerJoin('requests', 'requests.id', 'responses.requestId')
    .select('workerId')
    .where('requestId', '=', sourceRequestId)
    .where('customerId', '=', request.customerId)
    .where('responses.status', '=', 'declined')
    .execute();
  const quoterIds: string[] = [];
  for (const { workerId } of quoters) {
    if (await isWorkerMatched(context.db, workerId, request.id)) quoterIds.push(workerId);
  }
  await notifyUsers(context, quoterIds, {
    type: 'job_reposted',
    requestId: request.id,
    tradeId: request.tradeId,
  });
}

async function notifyMatchingWorkers(context: Context, request: RequestRow): Promise<void> {
  const wasEdited = request.notifiedWorkerCount !== null;
  if (wasEdited) await refreshNotifiedFeeds(context, request.id);

  const locatedRequest = { ...request, ...getRequestPoint(request) };
  const workerIds = await findMatchingWorkerIds(context.db, locatedRequest);
  await notifyUsers(context, workerIds, {
    type: 'new_job',
    requestId: request.id,
    tradeId: request.tradeId,
  });
  await context.db
    .updateTable('requests')
    .set({ notifiedWorkerCount: await countWorkersOnPrivacyGrid(context.db, locatedRequest) })
    .where('id', '=', request.id)
    .execute();
  await publishDataChange(context, [request.customerId], ['requests']);
}

export function fanOutNextRequest(
  schedulerContext: Context,
  failedRowIds: string[],
): Promise<boolean> {
  return runInTransaction(schedulerContext, async (context) => {
    const { db } = context;
    const nextEntryId = db
      .selectFrom('fanOutQueue')
      .select('id')
      .where(excludeFailedRows(failedRowIds))
      .orderBy('id')
      .limit(1)
      .forUpdate()
      .skipLocked();
    const entry = await db
      .deleteFrom('fanOutQueue')
      .where('id', '=', nextEntryId)
      .returning(['id', 'requestId'])
      .executeTakeFirst();
    if (!entry) return false;
    await processRow(entry.id, async () => {
      const request = await lockRequest(context, entry.requestId);
      if (isRequestOpen(context, request)) await notifyMatchingWorkers(context, request);
    });
    return true;
  });
}
