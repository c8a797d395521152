import { getDistanceKm, type ResponseInput } from '@jianglin/contract';
import type { SelectQueryBuilder } from 'kysely';
import { v7 as createId } from 'uuid';

import type { Context, UserContext } from '../core/context';
import { ApiError, createNotFoundError } from '../core/errors';
import type { Database, Row } from '../db/database';
import { matchAnyId } from '../db/expressions';
import type { Tables } from '../db/tables';
import { roundDistanceKm, snapToPrivacyGrid } from '../matching/geometry';
import { isWorkerMatched } from '../matching/matchingWorkers';
import { notifyUsers } from '../notifications/notify';
import { publishDataChange } from '../realtime/events';
import { getRequestPoint } from '../requests/location';
import {
  assertRequestIsOpen,
  lockRequest,
  lockRequests,
  type RequestRow,
} from '../requests/locking';
import { lockWorkerProfile } from '../workers/coverage';

type ResponseRow = Row<'responses'>;

export async function submitResponse(
  context: UserContext,
  requestId: string,
  input: ResponseInput,
): Promise<ResponseRow> {
  const { db, now, userId } = context;
  const profile = await lockWorkerProfile(context, userId);
  if (profile?.verification !== 'verified') throw new ApiError('worker_not_verified');
  const request = await lockRequest(context, requestId);
  if (!(await isWorkerMatched(db, userId, requestId))) throw createNotFoundError();
  assertRequestIsOpen(context, request);

  await db
    .updateTable('responses')
    .set({ isLatest: false })
    .where('requestId', '=', requestId)
    .where('workerId', '=', userId)
    .where('status', '=', 'withdrawn')
    .execute();
  const gridBase = snapToPrivacyGrid({ lat: profile.baseLat, lng: profile.baseLng });
  const distanceKm = roundDistanceKm(
    getDistanceKm(gridBase, snapToPrivacyGrid(getRequestPoint(request))),
  );
  const response = await db
    .insertInto('responses')
    .values({
      ...input,
      id: createId(),
      requestId,
      workerId: userId,
      distanceKm,
      status: 'active',
      createdAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('response_exists'));
  await notifyUsers(context, [request.customerId], {
    type: 'new_quote',
    requestId,
    tradeId: request.tradeId,
  });
  return response;
}

/** Locks the response's request, and returns the response as it stands under that lock. */
export async function lockResponse(
  context: Context,
  responseId: string,
): Promise<{ response: ResponseRow; request: RequestRow }> {
  const query = context.db.selectFrom('responses').selectAll().where('id', '=', responseId);
  const { requestId } = await query.executeTakeFirstOrThrow(createNotFoundError);
  const request = await lockRequest(context, requestId);
  return { request, response: await query.executeTakeFirstOrThrow() };
}

/** Withdraws those workers' active responses on requests that the caller has locked. */
export async function withdrawActiveResponses(
  context: Context,
  workerIds: string[],
  lockedRequests: RequestRow[],
): Promise<void> {
  const withdrawn = await context.db
    .updateTable('responses')
    .from('requests')
    .set({ status: 'withdrawn' })
    .whereRef('requests.id', '=', 'responses.requestId')
    .where('requestId', '=', matchAnyId(lockedRequests.map((request) => request.id)))
    .where('workerId', '=', matchAnyId(workerIds))
    .where('responses.status', '=', 'active')
    .returning(['customerId', 'workerId'])
    .execute();
  const userIds = withdrawn.flatMap(({ customerId, workerId }) => [customerId, workerId]);
  await publishDataChange(context, userIds, ['requests', 'jobs']);
}

export async function withdrawResponse(
  context: UserContext,
  responseId: string,
): Promise<ResponseRow> {
  const { response, request } = await lockResponse(context, responseId);
  if (response.workerId !== context.userId) throw createNotFoundError();
  assertRequestIsOpen(context, request);
  if (response.status !== 'active') throw new ApiError('response_not_active');
  await withdrawActiveResponses(context, [context.userId], [request]);
  return { ...response, status: 'withdrawn' };
}

export function selectQuotedRequestIds(
  db: Database,
  workerId: string,
): SelectQueryBuilder<Tables, 'responses', { id: string }> {
  return db
    .selectFrom('responses')
    .select('requestId as id')
    .where('workerId', '=', workerId)
    .where('status', '=', 'active');
}

/** Follows every change of `verification`, so that only a verified worker can be chosen. */
export async function withdrawResponsesUnlessVerified(
  context: Context,
  { userId, verification }: Pick<Row<'workerProfiles'>, 'userId' | 'verification'>,
): Promise<void> {
  if (verification === 'verified') return;
  const requests = await lockRequests(context, selectQuotedRequestIds(context.db, userId));
  await withdrawActiveResponses(context, [userId], requests);
}
