import { runInTransaction, type UserContext } from './context';
import { ApiError } from './errors';

/**
 * Runs a user's write in a transaction that first locks that user's row. One user's writes
 * therefore never overlap, which makes per-user limits and account deletion race-free.
 *
 * Lock order after this one: worker profile, requests by id, responses. A write on an order
 * locks the order and then the worker profile, and never a request.
 */
export function runUserWrite<Result>(
  context: UserContext,
  write: (context: UserContext) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(context, async (transactionContext) => {
    await transactionContext.db
      .selectFrom('users')
      .select('id')
      .where('id', '=', context.userId)
      .where('deletedAt', 'is', null)
      .forNoKeyUpdate()
      .executeTakeFirstOrThrow(() => new ApiError('unauthenticated'));
    return write(transactionContext);
  });
}
