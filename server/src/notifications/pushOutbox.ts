import { NOTIFICATION_TYPES } from '@jianglin/contract';
import { subHours } from 'date-fns/subHours';
import { type RawBuilder, sql } from 'kysely';

import type { Context } from '../core/context';
import type { PushDelivery } from '../core/ports';
import type { Row } from '../db/database';
import { getLeaseExpiry, selectRetryTime } from './retrySchedule';

const BATCH_SIZE = 500;
/** An older notification is no longer pushed. It stays in the inbox. */
const PUSH_LIFETIME_HOURS = 24;

type NotificationKey = Pick<Row<'notifications'>, 'userId' | 'createdAt' | 'id'>;

function hasKeyIn(keys: NotificationKey[]): RawBuilder<boolean> {
  return sql`(notifications.user_id, notifications.created_at, notifications.id) in (
    select * from unnest(
      ${keys.map((key) => key.userId)}::uuid[],
      ${keys.map((key) => key.createdAt)}::timestamptz[],
      ${keys.map((key) => key.id)}::uuid[]))`;
}

async function claimNotifications({ db, now }: Context): Promise<NotificationKey[]> {
  const { rows } = await sql<NotificationKey>`
    update notifications set due_at = ${getLeaseExpiry(now)}, attempt_count = attempt_count + 1
    where ctid = any(array(
      select ctid from notifications where due_at <= ${now}
      order by due_at limit ${sql.lit(BATCH_SIZE)} for no key update skip locked))
    returning user_id, created_at, id`.execute(db);
  return rows;
}

/**
 * Skips a row that its user is updating, because waiting could deadlock with that write. The
 * skipped row is sent again when its lease ends.
 */
async function setDueTime(
  { db }: Context,
  keys: NotificationKey[],
  dueAt: RawBuilder<Date> | null,
): Promise<void> {
  await sql`
    update notifications set due_at = ${dueAt} where ctid = any(array(
      select ctid from notifications where ${hasKeyIn(keys)} for no key update skip locked))`.execute(
    db,
  );
}

async function loadDeliveries(
  { db, now }: Context,
  keys: NotificationKey[],
): Promise<PushDelivery[]> {
  const rows = await db
    .selectFrom('notifications')
    .innerJoin('users', 'users.id', 'notifications.userId')
    .innerJoin('deviceTokens', 'deviceTokens.userId', 'notifications.userId')
    .leftJoin('trades', 'trades.id', 'notifications.tradeId')
    .select(['notifications.id', 'type', 'requestId', 'orderId', 'tradeId'])
    .select(['token', 'platform', 'language', 'trades.name', 'trades.nameEn'])
    .where(hasKeyIn(keys))
    .where('notifications.createdAt', '>', subHours(now, PUSH_LIFETIME_HOURS))
    .orderBy('notifications.createdAt')
    .execute();
  return rows.map(({ token, platform, language, name, nameEn, ...data }) => ({
    token,
    platform,
    title: NOTIFICATION_TYPES[data.type].title[language],
    body: (language === 'zh' ? name : nameEn) ?? '',
    collapseKey: data.type === 'new_job' ? data.type : `${data.type}:${data.requestId ?? data.id}`,
    data,
  }));
}

export async function deliverPushes(context: Context): Promise<boolean> {
  const keys = await claimNotifications(context);
  if (keys.length === 0) return false;
  try {
    const deliveries = await loadDeliveries(context, keys);
    if (deliveries.length > 0) await context.ports.push.send(deliveries);
  } catch (error) {
    await setDueTime(context, keys, selectRetryTime(context.now));
    throw error;
  }
  await setDueTime(context, keys, null);
  return true;
}
