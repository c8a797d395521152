import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';

import type { RequestContext, UserContext } from '../core/context';
import { ApiError } from '../core/errors';
import { applyOverdueDeadlines } from '../orders/deadlines';
import { findSession } from './sessionLookup';
import { SESSION_LIFETIME_HOURS } from './sessions';

/** `lastUsedAt` is written at most this often, so that reads stay reads. */
const LAST_USE_PRECISION_MINUTES = 10;

/**
 * Resolves a bearer token. It also applies any order deadline that has passed for this user, so
 * no route sees an overdue order even when the scheduler is behind.
 */
export async function authenticateUser(
  context: RequestContext,
  token: string,
): Promise<UserContext> {
  const { db, now } = context;
  const session = await findSession(db, token);
  if (!session || session.lastUsedAt <= subHours(now, SESSION_LIFETIME_HOURS))
    throw new ApiError('unauthenticated');

  const { sessionId, userId, roles, lastUsedAt, nextOrderDeadline } = session;
  if (lastUsedAt < subMinutes(now, LAST_USE_PRECISION_MINUTES)) {
    await db.updateTable('sessions').set({ lastUsedAt: now }).where('id', '=', sessionId).execute();
  }
  const userContext = { ...context, sessionId, userId, roles };
  if (nextOrderDeadline && nextOrderDeadline <= now) await applyOverdueDeadlines(userContext);
  return userContext;
}
