import { type ChangeInput, isWorkOutstanding } from '@jianglin/contract';
import { v7 as createId } from 'uuid';

import type { Context, UserContext } from '../core/context';
import { ApiError, createNotFoundError } from '../core/errors';
import { assertSlotHasNotEnded } from '../core/slots';
import type { Row } from '../db/database';
import { attachPhotos } from '../uploads/attachments';
import { getParty, lockOrder, type OrderRow } from './access';
import { notifyOtherParties, refreshOrderScreens } from './orderNotifications';

type ChangeRow = Row<'orderChanges'>;

function assertChangeDiffers(order: OrderRow, input: ChangeInput): void {
  if (input.priceCny === order.priceCny) throw new ApiError('change_is_same', 'priceCny');
  const isSameTime =
    input.timePref === order.timePref &&
    input.slotDate === order.slotDate &&
    input.slotPart === order.slotPart;
  if (isSameTime) throw new ApiError('change_is_same', 'timePref');
}

export async function proposeChange(
  context: UserContext,
  orderId: string,
  input: ChangeInput,
): Promise<ChangeRow> {
  const order = await lockOrder(context, orderId);
  const proposedBy = getParty(context, order);
  if (!isWorkOutstanding(order.status)) throw new ApiError('invalid_transition');
  assertSlotHasNotEnded(context, input);
  assertChangeDiffers(order, input);

  const change = await context.db
    .insertInto('orderChanges')
    .values({
      ...input,
      id: createId(),
      orderId,
      proposedBy,
      previousPriceCny: order.priceCny,
      status: 'open',
      createdAt: context.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('change_pending'));
  await attachPhotos(context, { purpose: 'order', subjectId: orderId, fieldName: 'photoUrl' }, [
    input.photoUrl,
  ]);
  await notifyOtherParties(context, order, proposedBy, 'change_proposed');
  return change;
}

/** The only place where an order's price or time changes. */
async function applyChange(context: UserContext, change: ChangeRow): Promise<void> {
  assertSlotHasNotEnded(context, change);
  const { priceCny, timePref, slotDate, slotPart } = change;
  const order = context.db.updateTable('orders').where('id', '=', change.orderId);
  if (priceCny !== null) await order.set({ priceCny }).execute();
  if (timePref !== null) await order.set({ timePref, slotDate, slotPart }).execute();
}

/** The proposer may only withdraw, and the other party may only accept or decline. */
export async function closeChange(
  context: UserContext,
  changeId: string,
  status: 'accepted' | 'declined' | 'withdrawn',
): Promise<ChangeRow> {
  const { db, now } = context;
  const { orderId, proposedBy } = await db
    .selectFrom('orderChanges')
    .select(['orderId', 'proposedBy'])
    .where('id', '=', changeId)
    .executeTakeFirstOrThrow(createNotFoundError);
  const order = await lockOrder(context, orderId);
  const party = getParty(context, order);
  const isAllowed = status === 'withdrawn' ? party === proposedBy : party !== proposedBy;
  if (!isAllowed) throw new ApiError('forbidden');

  const change = await db
    .updateTable('orderChanges')
    .set({ status, closedAt: now })
    .where('id', '=', changeId)
    .where('status', '=', 'open')
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('change_not_pending'));
  if (status === 'accepted') await applyChange(context, change);
  if (status === 'withdrawn') await refreshOrderScreens(context, order);
  else await notifyOtherParties(context, order, party, `change_${status}`);
  return change;
}

export async function lapseOpenChange({ db, now }: Context, orderId: string): Promise<void> {
  await db
    .updateTable('orderChanges')
    .set({ status: 'lapsed', closedAt: now })
    .where('orderId', '=', orderId)
    .where('status', '=', 'open')
    .execute();
}
