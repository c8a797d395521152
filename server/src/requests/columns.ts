import {
  ACTIVE_ORDER_STATUSES,
  type JobResponse,
  type ListTab,
  type OrderParty,
  type OrderSummary,
  type RequestStatus,
} from '@jianglin/contract';
import { type AliasedRawBuilder, type Expression, type RawBuilder, sql } from 'kysely';

import type { QueryContext } from '../core/context';
import { selectDisplayName } from '../core/displayName';
import type { Operand } from '../db/precompiledQuery';

const PUBLIC_COLUMNS = [
  'requests.id',
  'requests.tradeId',
  'requests.description',
  'requests.photoUrls',
  'requests.district',
  'requests.isApproximate',
  'requests.timePref',
  'requests.slotDate',
  'requests.slotPart',
  'requests.budgetCny',
  'requests.expiresAt',
  'requests.createdAt',
] as const;

export const RESPONSE_COUNT = sql<number>`(
  select count(*)::int from responses where request_id = requests.id and status <> 'withdrawn')`;

/** A request past its expiry is not open, whether or not the scheduler has reached it. */
export function isOpenAt(now: Operand<Date>): RawBuilder<boolean> {
  return sql`(requests.status = 'open' and requests.expires_at > ${now})`;
}

/** The columns of `requests` that do not locate the customer. */
export function selectPublicRequestColumns(
  now: Operand<Date>,
): readonly [...typeof PUBLIC_COLUMNS, AliasedRawBuilder<RequestStatus, 'status'>] {
  const status = sql<RequestStatus>`
    case when requests.status = 'open' and not ${isOpenAt(now)}
      then 'expired' else requests.status end`;
  return [...PUBLIC_COLUMNS, status.as('status')];
}

/** Expiry declines a request's active responses, whether or not the scheduler has stored that. */
export function applyRequestExpiry<Response extends Pick<JobResponse, 'status'>>(
  response: Response,
  requestStatus: RequestStatus,
): Response {
  const hasLapsed = requestStatus === 'expired' && response.status === 'active';
  return hasLapsed ? { ...response, status: 'declined' } : response;
}

/** Needs `orders` left-joined to the query. */
export function selectOrderSummary(
  { language }: QueryContext,
  counterpart: OrderParty,
): RawBuilder<OrderSummary | null> {
  return sql`(
    select json_build_object(
      'id', orders.id, 'status', orders.status, 'priceCny', orders.price_cny,
      'timePref', orders.time_pref, 'slotDate', orders.slot_date, 'slotPart', orders.slot_part,
      'counterpartName', ${selectDisplayName('users', language)},
      'hasReview', (select id from reviews where order_id = orders.id) is not null,
      'hasProposalToAnswer', (
        select proposed_by from order_changes where order_id = orders.id and status = 'open'
      ) is not distinct from ${sql.lit(counterpart)})
    from users where users.id = ${sql.ref(`orders.${counterpart}Id`)})`;
}

/**
 * Tests a row's list tab: its order's when `orders` joined one, and otherwise by `isPending`.
 * Every row passes when there is no `tab`.
 */
export function isInTab(
  tab: Operand<ListTab | undefined>,
  isPending: Expression<boolean>,
): RawBuilder<boolean> {
  return sql`(${tab} = case
    when orders.status = any(${ACTIVE_ORDER_STATUSES}) or ${isPending} then 'active'
    when orders.status = 'completed' then 'completed'
    else 'cancelled' end) is not false`;
}
