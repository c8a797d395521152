import { IDEMPOTENCY_KEY_HEADER } from '@jianglin/contract';
import type { FastifyRequest } from 'fastify';

import type { UserContext } from '../core/context';
import { ApiError } from '../core/errors';
import { hashText, hashWithSecretKey } from '../core/secrets';
import { runUserWrite } from '../core/userWrite';

/**
 * Runs a write at most once for its Idempotency-Key. The answer commits with the write, so a
 * repeat gets the first answer, and a refused write leaves the key free. `body` is the validated
 * body, since the raw one can nest too deeply to stringify.
 */
export function runIdempotentWrite<Result>(
  context: UserContext,
  { request, body }: { request: FastifyRequest; body: unknown },
  write: (context: UserContext) => Promise<Result>,
): Promise<Result> {
  const key = request.headers[IDEMPOTENCY_KEY_HEADER];
  if (!key) return runUserWrite(context, write);

  const keyHash = hashText(String(key));
  const requestHash = hashWithSecretKey(
    context,
    JSON.stringify([request.method, request.url, body ?? {}]),
  );
  return runUserWrite(context, async (transactionContext) => {
    const { db, now, userId } = transactionContext;
    const earlierWrite = await db
      .selectFrom('idempotencyKeys')
      .select(['requestHash', 'responseJson'])
      .where('userId', '=', userId)
      .where('keyHash', '=', keyHash)
      .executeTakeFirst();
    if (earlierWrite) {
      if (!earlierWrite.requestHash.equals(requestHash))
        throw new ApiError('idempotency_key_reused');
      return earlierWrite.responseJson === null ? undefined : JSON.parse(earlierWrite.responseJson);
    }

    const result = await write(transactionContext);
    const responseJson = result === undefined ? null : JSON.stringify(result);
    await db
      .insertInto('idempotencyKeys')
      .values({ userId, keyHash, requestHash, responseJson, createdAt: now })
      .execute();
    return result;
  });
}
