import { sql } from 'kysely';

import type { UserContext } from '../core/context';
import { isOrderOfUser } from '../orders/access';

/**
 * An answer stored for another user's Idempotency-Key can hold this user's name and address.
 * Only the users listed here can have received one, which avoids a scan of the whole table.
 */
async function deleteStoredAnswers({ db, userId }: UserContext): Promise<void> {
  await sql`
    with own_orders as (select id, worker_id from orders where ${isOrderOfUser(userId)})
    delete from idempotency_keys
    where user_id = any(array(
        select worker_id from own_orders
        union select customer_id from responses join requests on requests.id = request_id
          where worker_id = ${userId}
        union select blocker_id from blocks where blocked_id = ${userId}
        union select reporter_id from flags where author_id = ${userId}
        union select id from users where 'operator' = any(roles)))
      and response_json like any(array(
        select '%' || id || '%' from own_orders union all select ${`%${userId}%`}))`.execute(db);
  await db.deleteFrom('idempotencyKeys').where('userId', '=', userId).execute();
}

/** Erases the copies of the user's data that other people's records hold. */
export async function eraseCopies(context: UserContext): Promise<void> {
  await deleteStoredAnswers(context);
  // Reviews and replies outlive the account, so their flags keep the original text.
  await context.db
    .updateTable('flags')
    .set({ subjectText: '' })
    .where('authorId', '=', context.userId)
    .where('subjectType', 'in', ['request', 'response'])
    .execute();
}
