import type { DataTopic } from '@jianglin/contract';
import { sql } from 'kysely';

import type { Context } from '../core/context';

export const EVENT_CHANNEL = 'jianglin_events';

/** Each socket is also in the rooms named by its user id and its session id. */
export const EVERYONE_ROOM = 'everyone';
export const OPERATORS_ROOM = 'operators';

/** Keeps a payload of UUIDs under PostgreSQL's limit of 8,000 bytes. */
const ROOMS_PER_EVENT = 190;

export type QueueName = 'fanOut' | 'push' | 'mail';

export type ServerEvent =
  | { type: 'dataChanged'; rooms: string[]; topics: DataTopic[] }
  | { type: 'messageStored'; orderId: string; sequence: number }
  | { type: 'accessRevoked'; room: string }
  | { type: 'workQueued'; queueName: QueueName };

/** Every server process receives the events in commit order, and only if the write commits. */
export async function publishEvents(
  { db }: Pick<Context, 'db'>,
  ...events: ServerEvent[]
): Promise<void> {
  if (events.length === 0) return;
  const payloads = events.map((event) => JSON.stringify(event));
  await sql`select pg_notify(${EVENT_CHANNEL}, unnest(${payloads}::text[]))`.execute(db);
}

/** Makes the open screens in `rooms` read `topics` again. */
export function publishDataChange(
  context: Context,
  rooms: string[],
  topics: DataTopic[],
): Promise<void> {
  const events: ServerEvent[] = [];
  for (let index = 0; index < rooms.length; index += ROOMS_PER_EVENT) {
    events.push({
      type: 'dataChanged',
      rooms: rooms.slice(index, index + ROOMS_PER_EVENT),
      topics,
    });
  }
  return publishEvents(context, ...events);
}

export function publishOperatorQueueChange(context: Context): Promise<void> {
  return publishDataChange(context, [OPERATORS_ROOM], ['operator']);
}
