import { ACTIVE_ORDER_STATUSES, ORDER_PARTIES, type User } from '@jianglin/contract';

import { revokeAllSessions } from '../auth/sessions';
import type { Serializable, UserContext } from '../core/context';
import { ApiError } from '../core/errors';
import { countRows } from '../db/expressions';
import { selectQuotedRequestIds, withdrawActiveResponses } from '../jobs/responses';
import { isOrderOfUser } from '../orders/access';
import { publishOperatorQueueChange } from '../realtime/events';
import { closeRequest } from '../requests/closing';
import { isRequestOpen, lockRequests } from '../requests/locking';
import { lockWorkerProfile, syncCoverage } from '../workers/coverage';
import { eraseCopies } from './copyErasure';
import { getUser } from './users';

async function leaveMarketplace(context: UserContext): Promise<void> {
  const { db, userId } = context;
  await lockWorkerProfile(context, userId);
  const ownRequestIds = db.selectFrom('requests').select('id').where('customerId', '=', userId);
  const requests = await lockRequests(
    context,
    ownRequestIds.unionAll(selectQuotedRequestIds(db, userId)),
  );

  // Choosing a quote locks its request, so no order can appear after this check.
  const activeOrders = db
    .selectFrom('orders')
    .where(isOrderOfUser(userId))
    .where('status', 'in', ACTIVE_ORDER_STATUSES);
  if ((await countRows(db, activeOrders)) > 0) throw new ApiError('active_order_exists');

  await withdrawActiveResponses(context, [userId], requests);
  for (const request of requests) {
    if (request.customerId === userId && isRequestOpen(context, request))
      await closeRequest(context, request, 'cancelled');
  }
}

async function eraseCustomerData({ db, userId }: UserContext): Promise<void> {
  const location = { lat: null, lng: null, x: null, y: null, z: null };
  const gridLocation = { gridX: null, gridY: null, gridZ: null };
  const ownRequests = db.updateTable('requests').where('customerId', '=', userId);
  await ownRequests.set({ addressLine: '', photoUrls: [], ...location, ...gridLocation }).execute();
  // An order keeps its description as the worker's record of the job.
  await ownRequests.set({ description: '' }).where('status', '<>', 'assigned').execute();
  await db.deleteFrom('savedAddresses').where('userId', '=', userId).execute();
}

async function eraseWorkerData(context: UserContext): Promise<void> {
  const { db, userId } = context;
  const profile = await db
    .updateTable('workerProfiles')
    .set({ realName: '', idPhotoUrl: '', bio: '', baseLat: 0, baseLng: 0, baseDistrict: null })
    // `rejected` keeps the row out of matching and out of every operator queue.
    .set({ verification: 'rejected', rejectReason: null })
    .where('userId', '=', userId)
    .returningAll()
    .executeTakeFirst();
  if (!profile) return;
  await syncCoverage(context, profile);
  await db.updateTable('responses').set({ note: '' }).where('workerId', '=', userId).execute();
  await db.deleteFrom('certificates').where('workerId', '=', userId).execute();
  await publishOperatorQueueChange(context);
}

/** Expired uploads are no longer served, and the scheduler deletes their files. */
async function erasePhotosAndMessages({ db, now, userId }: UserContext): Promise<void> {
  await db.updateTable('uploads').set({ expiresAt: now }).where('ownerId', '=', userId).execute();
  await db
    .updateTable('messages')
    .set({ text: null, photoUrl: null })
    .where('senderId', '=', userId)
    .execute();
  await db.updateTable('reports').set({ photoUrls: [] }).where('reporterId', '=', userId).execute();
  for (const party of ORDER_PARTIES) {
    const orderIds = db.selectFrom('orders').select('id').where(`${party}Id`, '=', userId);
    await db
      .updateTable('orderEvents')
      .set({ photoUrls: [] })
      .where('orderId', 'in', orderIds)
      .where('actor', '=', party)
      .execute();
    await db
      .updateTable('orderChanges')
      .set({ photoUrl: null })
      .where('orderId', 'in', orderIds)
      .where('proposedBy', '=', party)
      .execute();
  }
}

export async function deleteAccount(context: UserContext): Promise<Serializable<User>> {
  const { db, now, userId } = context;
  await leaveMarketplace(context);
  await eraseCustomerData(context);
  await eraseWorkerData(context);
  await erasePhotosAndMessages(context);
  await eraseCopies(context);
  await revokeAllSessions(context, userId);
  await db.deleteFrom('notifications').where('userId', '=', userId).execute();
  await db.deleteFrom('blocks').where('blockerId', '=', userId).execute();
  await db
    .updateTable('users')
    .set({ phone: null, displayName: null, avatarUrl: null, roles: [], deletedAt: now })
    .where('id', '=', userId)
    .execute();
  return getUser(context, userId);
}
