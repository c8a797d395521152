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
import type { QueryContext, Serializable, UserContext } from '../core/context';
import { selectDisplayName } from '../core/displayName';
import { getCreationKey, precompilePagedQuery } from '../db/pagination';
import type { Tables } from '../db/tables';
import { isOrderOfUser } from '../orders/access';

type OrderCaseRow = Omit<OrderCase, 'statusChangedAt'> & { statusChangedAt: Date };

function selectOrderCases({
  db,
  language,
}: QueryContext): SelectQueryBuilder<Tables, 'orders', OrderCaseRow> {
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

const disputesQuery = precompilePagedQuery(
  (context: QueryContext) => selectOrderCases(context).where('status', '=', sql.lit('disputed')),
  {
    columns: ['statusChangedAt', 'id'],
    direction: 'asc',
    getKey: (order) => [order.statusChangedAt, order.id],
  },
);

export function listDisputes(
  context: UserContext,
  { cursor }: PageQuery,
): Promise<Page<OrderCaseRow>> {
  return disputesQuery.fetchPage(context, cursor);
}

const reportCasesQuery = precompilePagedQuery(
  (context: QueryContext) => {
    const order = selectOrderCases(context).where('id', '=', sql.ref<string>('reports.orderId'));
    return context.db
      .selectFrom('reports')
      .selectAll()
      .select(jsonObjectFrom(order).$notNull().as('order'))
      .where('status', '=', sql.lit('open'));
  },
  { columns: ['createdAt', 'id'], direction: 'asc', getKey: getCreationKey },
);

export function listReportCases(
  context: UserContext,
  { cursor }: PageQuery,
): Promise<Page<Serializable<ReportCase>>> {
  return reportCasesQuery.fetchPage(context, cursor);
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
