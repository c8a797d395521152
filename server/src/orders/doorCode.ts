import { isWorkOutstanding, LIMITS } from '@jianglin/contract';

import type { UserContext } from '../core/context';
import { ApiError } from '../core/errors';
import { isSameSecret } from '../core/secrets';
import { getParty, lockOrder } from './access';
import { refreshOrderScreens } from './orderNotifications';

/** A wrong code is not an error, because the failed attempt has to commit. */
export async function checkDoorCode(
  context: UserContext,
  orderId: string,
  code: string,
): Promise<void> {
  const order = await lockOrder(context, orderId);
  if (getParty(context, order) !== 'worker') throw new ApiError('forbidden');
  if (order.doorCodeConfirmedAt) return;
  if (!isWorkOutstanding(order.status)) throw new ApiError('invalid_transition');
  if (order.doorCodeFailureCount >= LIMITS.doorCodeAttemptCount)
    throw new ApiError('door_code_locked', 'code');

  const outcome = isSameSecret(code, order.doorCode)
    ? { doorCodeConfirmedAt: context.now }
    : { doorCodeFailureCount: order.doorCodeFailureCount + 1 };
  await context.db.updateTable('orders').set(outcome).where('id', '=', orderId).execute();
  await refreshOrderScreens(context, order);
}
