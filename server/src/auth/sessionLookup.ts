import type { Role } from '@jianglin/contract';
import DataLoader from 'dataloader';
import { sql } from 'kysely';

import { hashText } from '../core/secrets';
import type { Database } from '../db/database';
import { type Operands, precompileQuery } from '../db/precompiledQuery';
import { NEXT_ORDER_DEADLINE } from '../orders/deadlines';

interface SessionRow {
  sessionId: string;
  userId: string;
  roles: Role[];
  lastUsedAt: Date;
  nextOrderDeadline: Date | null;
}

const sessionsQuery = precompileQuery(({ db, tokenHashes }: Operands<{ tokenHashes: Buffer[] }>) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['tokenHash', 'sessions.id as sessionId', 'userId', 'roles', 'lastUsedAt'])
    .select(NEXT_ORDER_DEADLINE.as('nextOrderDeadline'))
    // The subquery hides the array's length, for which PostgreSQL would plan each call afresh.
    .where('tokenHash', '=', sql<Buffer>`any(array(select unnest(${tokenHashes}::bytea[])))`)
    .where('users.deletedAt', 'is', null),
);

async function findSessions(
  db: Database,
  tokens: readonly string[],
): Promise<(SessionRow | undefined)[]> {
  const tokenHashes = tokens.map(hashText);
  const sessions = await sessionsQuery.execute({ db, tokenHashes });
  return tokenHashes.map((hash) => sessions.find(({ tokenHash }) => tokenHash.equals(hash)));
}

const LOADER_OPTIONS = { cache: false, maxBatchSize: 100, batchScheduleFn: setImmediate };
const loaders = new WeakMap<Database, DataLoader<string, SessionRow | undefined>>();

/**
 * The lookups of one event loop iteration share a query. Nothing is cached, and the query starts
 * after each of its requests has arrived, so a revoked token is never accepted.
 */
export function findSession(db: Database, token: string): Promise<SessionRow | undefined> {
  const loader =
    loaders.get(db) ??
    new DataLoader((tokens: readonly string[]) => findSessions(db, tokens), LOADER_OPTIONS);
  loaders.set(db, loader);
  return loader.load(token);
}
