import type { Role } from '@jianglin/contract';
import { sql } from 'kysely';

import { hashText } from '../core/secrets';
import { batchLookups } from '../db/batching';
import type { Database } from '../db/database';
import { matchAnyElement } from '../db/expressions';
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
    .where('tokenHash', '=', matchAnyElement<Buffer>(sql`${tokenHashes}::bytea[]`))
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

export const findSession = batchLookups(findSessions);
