import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';

import type { RequestContext, UserContext } from '../core/context';
import { ApiError } from '../core/errors';
import { hashText } from '../core/secrets';
import { type Operands, precompileQuery } from '../db/precompiledQuery';
import { applyOverdueDeadlines, NEXT_ORDER_DEADLINE } from '../orders/deadlines';
import { SESSION_LIFETIME_HOURS } from './sessions';

/** `lastUsedAt` is written at most this often, so that reads stay reads. */
const LAST_USE_PRECISION_MINUTES = 10;

const sessionQuery = precompileQuery(
  ({ db, tokenHash, usedAfter }: Operands<{ tokenHash: Buffer; usedAfter: Date }>) =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .select([
        'sessions.id as sessionId',
        'userId',
        'roles',
        'lastUsedAt',
        NEXT_ORDER_DEADLINE.as('nextOrderDeadline'),
      ])
      .where('tokenHash', '=', tokenHash)
      .where('lastUsedAt', '>', usedAfter)
      .where('users.deletedAt', 'is', null),
);

/**
 * Resolves a bearer token. It also applies any order deadline that has passed for this user, so
 * no route sees an overdue order even when the scheduler is behind.
 */
export async function authenticateUser(
  context: RequestContext,
  token: string,
): Promise<UserContext> {
  const { db, now } = context;
  const { lastUsedAt, nextOrderDeadline, ...identity } = await sessionQuery.executeTakeFirstOrThrow(
    { db, tokenHash: hashText(token), usedAfter: subHours(now, SESSION_LIFETIME_HOURS) },
    () => new ApiError('unauthenticated'),
  );

  if (lastUsedAt < subMinutes(now, LAST_USE_PRECISION_MINUTES)) {
    await db
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('id', '=', identity.sessionId)
      .execute();
  }
  const userContext = { ...context, ...identity };
  if (nextOrderDeadline && nextOrderDeadline <= now) await applyOverdueDeadlines(userContext);
  return userContext;
}
