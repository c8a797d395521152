import {
  convertToChinaTime,
  type DataTopic,
  NOTIFICATION_TYPES,
  type NotificationCategory,
  type NotificationType,
} from '@jianglin/contract';
import { subSeconds } from 'date-fns/subSeconds';
import { type RawBuilder, sql } from 'kysely';

import type { Context } from '../core/context';
import { publishDataChange, publishEvents } from '../realtime/events';

/** After a new-job alert that is still unread, further new jobs stay silent for this long. */
const BURST_WINDOW_SECONDS = 60;

export const CATEGORY_TOPICS: Record<NotificationCategory, DataTopic[]> = {
  newJobs: ['jobs'],
  quotes: ['jobs', 'requests'],
  orders: ['jobs', 'requests', 'orders', 'threads'],
  chat: ['orders', 'threads'],
  account: ['account', 'jobs', 'orders'],
};

interface NewNotification {
  type: NotificationType;
  requestId?: string;
  orderId?: string;
  tradeId?: string;
}

/** The hours may wrap past midnight, so both sides are measured from `startHour`. */
function isQuietHour(now: Date): RawBuilder<boolean> {
  const startHour = sql`(notification_settings #>> '{quietHours,startHour}')::int`;
  const endHour = sql`(notification_settings #>> '{quietHours,endHour}')::int`;
  const currentHour = convertToChinaTime(now).getHours();
  return sql`coalesce(
    (${currentHour} - ${startHour} + 24) % 24 < (${endHour} - ${startHour} + 24) % 24, false)`;
}

function isWithinBurst(now: Date): RawBuilder<boolean> {
  return sql`exists (
    select from notifications
    where user_id = users.id and created_at > ${subSeconds(now, BURST_WINDOW_SECONDS)}
      and type = 'new_job' and not is_silent and read_at is null)`;
}

function isSilenced(type: NotificationType, now: Date): RawBuilder<unknown> {
  const { category } = NOTIFICATION_TYPES[type];
  const conditions = [sql`coalesce(notification_settings ->> ${category} = 'false', false)`];
  if (category === 'newJobs') conditions.push(isQuietHour(now));
  if (type === 'new_job') conditions.push(isWithinBurst(now));
  return sql.join(conditions, sql` or `);
}

/**
 * Writes a notification to each user's inbox, queues a push unless it is silenced, and refreshes
 * their open screens. A unique index skips any worker who was already told of the same job.
 */
export async function notifyUsers(
  context: Context,
  userIds: string[],
  notification: NewNotification,
): Promise<void> {
  if (userIds.length === 0) return;
  const { db, now } = context;
  const { type, requestId = null, orderId = null, tradeId = null } = notification;

  const { rows } = await sql<{ userId: string; hasPush: boolean }>`
    with recipients as materialized (
      select id, ${isSilenced(type, now)} as is_silent,
        (select true from device_tokens where user_id = users.id limit 1) as has_device
      from users where id = any(${userIds}::uuid[]) and deleted_at is null)
    insert into notifications
      (user_id, type, request_id, order_id, trade_id, is_silent, due_at, created_at)
    select id, ${type}, ${requestId}, ${orderId}, ${tradeId}, is_silent,
      case when has_device and not is_silent then ${now}::timestamptz end, ${now}
    from recipients
    on conflict do nothing
    returning user_id, due_at is not null as has_push`.execute(db);

  const topics = CATEGORY_TOPICS[NOTIFICATION_TYPES[type].category];
  await publishDataChange(
    context,
    rows.map((row) => row.userId),
    ['notifications', ...topics],
  );
  if (rows.some((row) => row.hasPush))
    await publishEvents(context, { type: 'workQueued', queueName: 'push' });
}
