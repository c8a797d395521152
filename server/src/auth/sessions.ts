import { randomBytes } from 'node:crypto';

import { LIMITS } from '@jianglin/contract';
import { v7 as createId } from 'uuid';

import type { Context, UserContext } from '../core/context';
import { hashText } from '../core/secrets';
import { publishEvents } from '../realtime/events';

export const SESSION_LIFETIME_HOURS = LIMITS.sessionLifetimeDays * 24;

/** Returns the bearer token, of which only a hash is stored. */
export async function createSession(
  { db, now }: Pick<Context, 'db' | 'now'>,
  userId: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({ id: createId(), tokenHash: hashText(token), userId, lastUsedAt: now })
    .execute();
  return token;
}

export async function revokeSession(context: UserContext): Promise<void> {
  await context.db.deleteFrom('sessions').where('id', '=', context.sessionId).execute();
  await publishEvents(context, { type: 'accessRevoked', room: context.sessionId });
}

export async function revokeAllSessions(
  context: Pick<Context, 'db'>,
  userId: string,
): Promise<void> {
  await context.db.deleteFrom('sessions').where('userId', '=', userId).execute();
  await publishEvents(context, { type: 'accessRevoked', room: userId });
}
