import { sql } from 'kysely';
import { v7 as createId } from 'uuid';

import type { Context } from '../core/context';
import { publishEvents } from '../realtime/events';
import { getLeaseExpiry, selectRetryTime } from './retrySchedule';

export async function queueOperatorMail(
  context: Context,
  mail: { subject: string; text: string },
): Promise<void> {
  await context.db
    .insertInto('mailOutbox')
    .values({ id: createId(), ...mail, dueAt: context.now })
    .execute();
  await publishEvents(context, { type: 'workQueued', queueName: 'mail' });
}

export async function deliverMail({ db, now, ports }: Context): Promise<boolean> {
  const nextMailId = db
    .selectFrom('mailOutbox')
    .select('id')
    .where('dueAt', '<=', now)
    .orderBy('dueAt')
    .limit(1)
    .forNoKeyUpdate()
    .skipLocked();
  const mail = await db
    .updateTable('mailOutbox')
    .set({ dueAt: getLeaseExpiry(now), attemptCount: sql`attempt_count + 1` })
    .where('id', '=', nextMailId)
    .returning(['id', 'subject', 'text'])
    .executeTakeFirst();
  if (!mail) return false;

  try {
    await ports.mail.send({ ...mail, to: ports.settings.operatorEmail });
  } catch (error) {
    await db
      .updateTable('mailOutbox')
      .set({ dueAt: selectRetryTime(now) })
      .where('id', '=', mail.id)
      .execute();
    throw error;
  }
  await db.deleteFrom('mailOutbox').where('id', '=', mail.id).execute();
  return true;
}
