import { ACTIVE_ORDER_STATUSES } from '@jianglin/contract';
import { sql } from 'kysely';

import { selectExcludedUserIds } from '../matching/conditions';

/**
 * For an `orders` row. A closed order keeps its chat for warranty questions, until a party blocks
 * the other or deletes their account.
 */
export const IS_CHAT_CLOSED = sql<boolean>`(
  orders.status <> all(${ACTIVE_ORDER_STATUSES}) and (
    orders.worker_id = any(${selectExcludedUserIds(sql`orders.customer_id`)})
    or exists (
      select from users
      where users.id in (orders.customer_id, orders.worker_id) and deleted_at is not null)))`;
