import type { ReviewInput } from '@jianglin/contract';
import { sql } from 'kysely';
import { v7 as createId } from 'uuid';

import type { Context, UserContext } from '../core/context';
import { ApiError, createNotFoundError } from '../core/errors';
import { publishDataChange } from '../realtime/events';
import { getParty, lockOrder } from './access';
import { notifyOtherParties } from './orderNotifications';
import { type ReviewRow, selectReviews } from './reviewViews';

async function addRating({ db }: Context, workerId: string, rating: number): Promise<void> {
  await sql`
    update worker_profiles set
      rating_avg = rating_avg + (${rating} - rating_avg) / (rating_count + 1),
      rating_count = rating_count + 1,
      completed_count = completed_count + 1,
      rating_distribution[${rating}] = rating_distribution[${rating}] + 1
    where user_id = ${workerId}`.execute(db);
}

export async function reviewOrder(
  context: UserContext,
  orderId: string,
  input: ReviewInput,
): Promise<ReviewRow> {
  const { db, now, userId } = context;
  const order = await lockOrder(context, orderId);
  if (getParty(context, order) !== 'customer') throw new ApiError('forbidden');
  if (order.status !== 'completed') throw new ApiError('review_not_available');

  const { workerId, tradeId } = order;
  await db
    .insertInto('reviews')
    .values({
      ...input,
      id: createId(),
      orderId,
      workerId,
      tradeId,
      authorId: userId,
      createdAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirstOrThrow(() => new ApiError('review_exists'));
  await addRating(context, workerId, input.rating);
  await notifyOtherParties(context, order, 'customer', 'review_received');
  return selectReviews(context).where('orderId', '=', orderId).executeTakeFirstOrThrow();
}

export async function replyToReview(
  context: UserContext,
  reviewId: string,
  reply: string,
): Promise<ReviewRow> {
  const review = await selectReviews(context)
    .where('reviews.id', '=', reviewId)
    .where('workerId', '=', context.userId)
    .executeTakeFirstOrThrow(createNotFoundError);
  if (review.reply !== null) throw new ApiError('reply_exists');
  await context.db.updateTable('reviews').set({ reply }).where('id', '=', reviewId).execute();
  await publishDataChange(context, [review.authorId], ['orders']);
  return { ...review, reply };
}
