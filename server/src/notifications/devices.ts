import type { Device } from '@jianglin/contract';

import type { UserContext } from '../core/context';
import { ApiError } from '../core/errors';

export async function unregisterDevice({ db, sessionId }: UserContext): Promise<void> {
  await db.deleteFrom('deviceTokens').where('sessionId', '=', sessionId).execute();
}

/** A token belongs to the session that registered it last, and is deleted with that session. */
export async function registerDevice(context: UserContext, device: Device): Promise<Device> {
  const { db, now, userId, sessionId } = context;
  // A sign-out may have committed since this request was authenticated.
  await db
    .selectFrom('sessions')
    .select('id')
    .where('id', '=', sessionId)
    .executeTakeFirstOrThrow(() => new ApiError('unauthenticated'));
  await unregisterDevice(context);
  const registration = { userId, sessionId, platform: device.platform, updatedAt: now };
  await db
    .insertInto('deviceTokens')
    .values({ token: device.token, ...registration })
    .onConflict((conflict) => conflict.column('token').doUpdateSet(registration))
    .execute();
  return device;
}
