import type { JobRequest, Page, RequestDetail, TabQuery } from '@jianglin/contract';
import { type Nullable, type SelectQueryBuilder, sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';

import type { Serializable, UserContext } from '../core/context';
import { createNotFoundError } from '../core/errors';
import { fetchPage, getCreationKey } from '../db/pagination';
import type { Tables } from '../db/tables';
import { selectWorkerSummary } from '../workers/workerViews';
import {
  applyRequestExpiry,
  isOpenAt,
  RESPONSE_COUNT,
  selectListTab,
  selectOrderSummary,
  selectPublicRequestColumns,
} from './columns';

type OwnRequestRow = Omit<Serializable<JobRequest>, 'createdAt'> & { createdAt: Date };
type JoinedTables = Omit<Tables, 'orders'> & { orders: Nullable<Tables['orders']> };

function selectOwnRequests(
  context: UserContext,
): SelectQueryBuilder<JoinedTables, 'requests' | 'orders', OwnRequestRow> {
  return context.db
    .selectFrom('requests')
    .leftJoin('orders', 'orders.requestId', 'requests.id')
    .select(selectPublicRequestColumns(context.now))
    .select(['requests.customerId', 'addressLine', 'lat', 'lng', 'notifiedWorkerCount'])
    .select([RESPONSE_COUNT.as('responseCount'), selectOrderSummary(context, 'worker').as('order')])
    .where('requests.customerId', '=', context.userId);
}

export function listRequests(
  context: UserContext,
  { tab, cursor }: TabQuery,
): Promise<Page<OwnRequestRow>> {
  const requests = selectOwnRequests(context);
  const query = tab ? requests.where(selectListTab(isOpenAt(context.now)), '=', tab) : requests;
  return fetchPage(query, cursor, {
    columns: ['requests.createdAt', 'requests.id'],
    direction: 'desc',
    getKey: getCreationKey,
  });
}

export async function getRequestDetail(
  context: UserContext,
  requestId: string,
): Promise<Serializable<RequestDetail>> {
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
  const request = await selectOwnRequests(context)
    .select([isEditable.as('isEditable'), jsonArrayFrom(responses).as('responses')])
    .where('requests.id', '=', requestId)
    .executeTakeFirstOrThrow(createNotFoundError);
  return {
    ...request,
    responses: request.responses.map((response) => applyRequestExpiry(response, request.status)),
  };
}
