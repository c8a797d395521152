import type { Context } from '../core/context';
import { hashPhone } from '../core/secrets';

/* A suspension is kept under a keyed hash of the phone number, so it outlives the account. */

async function getPhoneHash(context: Context, userId: string): Promise<Buffer> {
  const { phone } = await context.db
    .selectFrom('users')
    .select('phone')
    .where('id', '=', userId)
    .where('phone', 'is not', null)
    .$narrowType<{ phone: string }>()
    .executeTakeFirstOrThrow();
  return hashPhone(context, phone);
}

export async function findSuspensionReason(
  context: Context,
  userId: string,
): Promise<string | undefined> {
  const phoneHash = await getPhoneHash(context, userId);
  const suspension = await context.db
    .selectFrom('suspendedPhones')
    .select('reason')
    .where('phoneHash', '=', phoneHash)
    .executeTakeFirst();
  return suspension?.reason;
}

/** A null `reason` lifts the suspension. */
export async function setSuspensionReason(
  context: Context,
  userId: string,
  reason: string | null,
): Promise<void> {
  const phoneHash = await getPhoneHash(context, userId);
  await context.db.deleteFrom('suspendedPhones').where('phoneHash', '=', phoneHash).execute();
  if (reason !== null)
    await context.db.insertInto('suspendedPhones').values({ phoneHash, reason }).execute();
}
