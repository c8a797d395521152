import type { JobRequest, Page, RequestDetail, TabQuery } from '@jianglin/contract';
import { type Nullable, type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';

import type { QueryContext, Serializable, UserContext } from '../core/context';
import { createNotFoundError } from '../core/errors';
import { getCreationKey, precompilePagedQuery } from '../db/pagination';
import { precompileQuery } from '../db/precompiledQuery';
import type { Tables } from '../db/tables';
import { selectWorkerSummary } from '../workers/workerViews';
import {
  applyRequestExpiry,
  isInTab,
  isOpenAt,
  RESPONSE_COUNT,
  selectOrderSummary,
  selectPublicRequestColumns,
} from './columns';

type OwnRequestRow = Omit<Serializable<JobRequest>, 'createdAt'> & { createdAt: Date };
type JoinedTables = Omit<Tables, 'orders'> & { orders: Nullable<Tables['orders']> };

function selectOwnRequests(
  context: QueryContext,
): SelectQueryBuilder<JoinedTables, 'requests' | 'orders', OwnRequestRow> {
  return context.db
    .selectFrom('requests')
    .leftJoin('orders', 'orders.requestId', 'requests.id')
    .select(selectPublicRequestColumns(context.now))
    .select(['requests.customerId', 'addressLine', 'lat', 'lng', 'notifiedWorkerCount'])
    .select([RESPONSE_COUNT.as('responseCount'), selectOrderSummary(context, 'worker').as('order')])
    .where('requests.customerId', '=', context.userId);
}

const requestsQuery = precompilePagedQuery(
  (context: QueryContext<Pick<TabQuery, 'tab'>>) =>
    selectOwnRequests(context).where(isInTab(context.tab, isOpenAt(context.now))),
  { columns: ['requests.createdAt', 'requests.id'], direction: 'desc', getKey: getCreationKey },
);

export function listRequests(
  context: UserContext,
  { tab, cursor }: TabQuery,
): Promise<Page<OwnRequestRow>> {
  return requestsQuery.fetchPage({ ...context, tab }, cursor);
}

const requestDetailQuery = precompileQuery((context: QueryContext<{ requestId: string }>) => {
  const { requestId } = context;
  const worker = selectWorkerSummary(context, sql.ref('responses.workerId'));
  const responses = context.db
    .selectFrom('responses')
    .selectAll()
    .select(jsonObjectFrom(worker).$notNull().as('worker'))
    .where('requestId', '=', requestId)
    .where('status', '<>', 'withdrawn')
    .orderBy('createdAt')
    .orderBy('id');
  const isEditable = sql<boolean>`
    ${isOpenAt(context.now)} and not exists (select from responses where request_id = ${requestId})`;
  return selectOwnRequests(context)
    .select([isEditable.as('isEditable'), jsonArrayFrom(responses).as('responses')])
    .where('requests.id', '=', requestId);
});

export async function getRequestDetail(
  context: UserContext,
  requestId: string,
): Promise<Serializable<RequestDetail>> {
  const request = await requestDetailQuery.executeTakeFirstOrThrow(
    { ...context, requestId },
    createNotFoundError,
  );
  return {
    ...request,
    responses: request.responses.map((response) => applyRequestExpiry(response, request.status)),
  };
}
