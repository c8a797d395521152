import {
  LIMITS,
  type LookupResult,
  type OrderCase,
  type Page,
  type PageQuery,
  type ReportCase,
} from '@jianglin/contract';
import { type SelectQueryBuilder, sql } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';

import { recordAuditEntry } from '../core/auditLog';
import type { Serializable, UserContext } from '../core/context';
import { selectDisplayName } from '../core/displayName';
import { fetchPage, getCreationKey } from '../db/pagination';
import type { Tables } from '../db/tables';
import { isOrderOfUser } from '../orders/access';

type OrderCaseRow = Omit<OrderCase, 'statusChangedAt'> & { statusChangedAt: Date };

function selectOrderCases({
  db,
  language,
}: UserContext): SelectQueryBuilder<Tables, 'orders', OrderCaseRow> {
  const displayName = selectDisplayName('users', language);
  return db
    .selectFrom('orders')
    .select(['id', 'number', 'status', 'tradeId', 'priceCny', 'statusChangedAt'])
    .select([
      sql<string>`(select ${displayName} from users where id = customer_id)`.as('customerName'),
      sql<string>`(select ${displayName} from users where id = worker_id)`.as('workerName'),
      sql<string | null>`(
        select reason from order_events where order_id = orders.id and status = orders.status)`.as(
        'reason',
      ),
    ]);
}

export function listDisputes(
  context: UserContext,
  { cursor }: PageQuery,
): Promise<Page<OrderCaseRow>> {
  return fetchPage(selectOrderCases(context).where('status', '=', sql.lit('disputed')), cursor, {
    columns: ['statusChangedAt', 'id'],
    direction: 'asc',
    getKey: (order) => [order.statusChangedAt, order.id],
  });
}

export function listReportCases(
  context: UserContext,
  { cursor }: PageQuery,
): Promise<Page<Serializable<ReportCase>>> {
  const order = selectOrderCases(context).where('id', '=', sql.ref<string>('reports.orderId'));
  const query = context.db
    .selectFrom('reports')
    .selectAll()
    .select(jsonObjectFrom(order).$notNull().as('order'))
    .where('status', '=', sql.lit('open'));
  return fetchPage(query, cursor, {
    columns: ['createdAt', 'id'],
    direction: 'asc',
    getKey: getCreationKey,
  });
}

/** `query` is an order number or an E.164 phone number. */
export async function lookUpOrders(
  context: UserContext,
  query: string,
): Promise<Serializable<LookupResult>> {
  const user = await context.db
    .selectFrom('users')
    .leftJoin('workerProfiles', 'workerProfiles.userId', 'users.id')
    .select(['id', 'verification', selectDisplayName('users', context.language).as('displayName')])
    .where('phone', '=', query)
    .executeTakeFirst();
  if (user) await recordAuditEntry(context, 'phone_looked_up', user.id);
  const orders = await selectOrderCases(context)
    .where(user ? isOrderOfUser(user.id) : sql<boolean>`number = ${query}`)
    .orderBy('assignedAt', 'desc')
    .limit(LIMITS.pageSize)
    .execute();
  return { user: user ?? null, orders };
}
