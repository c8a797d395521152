import type { Context } from '../core/context';
import { hashWithSecretKey } from '../core/secrets';

/**
 * The first server to start records a fingerprint of its key. A server with another key could not
 * open the stored ID photos, and would store new ones that the other servers cannot open.
 */
export async function assertSecretKeyIsUnchanged(
  context: Pick<Context, 'db' | 'ports'>,
): Promise<void> {
  const { db } = context;
  const fingerprint = hashWithSecretKey(context, 'key-fingerprint');
  await db
    .insertInto('secretKeyCheck')
    .values({ fingerprint })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const stored = await db.selectFrom('secretKeyCheck').selectAll().executeTakeFirstOrThrow();
  if (!stored.fingerprint.equals(fingerprint))
    throw new Error('it differs from the key recorded in this database');
}
