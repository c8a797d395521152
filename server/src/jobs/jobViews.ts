import {
  ACTIVE_ORDER_STATUSES,
  getDistanceKm,
  type JobDetail,
  type Page,
  type TabQuery,
} from '@jianglin/contract';
import { type Nullable, type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';

import type { QueryContext, Serializable, UserContext } from '../core/context';
import { ApiError, createNotFoundError } from '../core/errors';
import { precompilePagedQuery } from '../db/pagination';
import { precompileQuery } from '../db/precompiledQuery';
import type { Tables } from '../db/tables';
import { roundDistanceKm, snapToPrivacyGrid } from '../matching/geometry';
import { isWorkerMatched } from '../matching/matchingWorkers';
import {
  applyRequestExpiry,
  isInTab,
  isOpenAt,
  RESPONSE_COUNT,
  selectOrderSummary,
  selectPublicRequestColumns,
} from '../requests/columns';
import { getRequestPoint } from '../requests/location';
import { assertWorkerIsVerified } from '../workers/profile';

interface JobRow extends Omit<Serializable<JobDetail>, 'distanceKm' | 'response'> {
  lat: number | null;
  lng: number | null;
  baseLat: number;
  baseLng: number;
  response: JobDetail['response'];
  isOwnJob: boolean;
}

type JoinedTables = Omit<Tables, 'orders' | 'responses'> & {
  orders: Nullable<Tables['orders']>;
  responses: Nullable<Tables['responses']>;
};

/** A job that the worker quoted on. One who is no longer verified keeps only their orders. */
const IS_OWN_JOB = sql<boolean>`(
  responses.id is not null and (verification = 'verified' or orders.id is not null))`;

function selectJobs(
  context: QueryContext,
): SelectQueryBuilder<
  JoinedTables,
  'requests' | 'workerProfiles' | 'responses' | 'orders',
  JobRow
> {
  const { db, now, userId } = context;
  return db
    .selectFrom('requests')
    .innerJoin('workerProfiles', (join) => join.on('workerProfiles.userId', '=', userId))
    .leftJoin('responses', (join) =>
      join
        .onRef('responses.requestId', '=', 'requests.id')
        .on('responses.workerId', '=', userId)
        .on('isLatest', '=', sql.lit(true)),
    )
    .leftJoin('orders', (join) =>
      join.onRef('orders.requestId', '=', 'requests.id').on('orders.workerId', '=', userId),
    )
    .select(selectPublicRequestColumns(now))
    .select(['lat', 'lng', 'baseLat', 'baseLng'])
    .select([
      RESPONSE_COUNT.as('responseCount'),
      sql<JobDetail['response']>`to_json(responses)`.as('response'),
      selectOrderSummary(context, 'customer').as('order'),
      IS_OWN_JOB.as('isOwnJob'),
    ]);
}

function convertToJobDetail({
  lat,
  lng,
  baseLat,
  baseLng,
  ...job
}: JobRow): Serializable<JobDetail> {
  const gridPoint = snapToPrivacyGrid(getRequestPoint({ district: job.district, lat, lng }));
  return {
    ...job,
    response: job.response && applyRequestExpiry(job.response, job.status),
    distanceKm: roundDistanceKm(getDistanceKm({ lat: baseLat, lng: baseLng }, gridPoint)),
  };
}

type JobListContext = QueryContext<Pick<TabQuery, 'tab'>>;

/** The active tab rarely fills a page, so without this bound it would scan every past quote. */
function selectOldestQuoteTime({ tab, userId }: JobListContext): RawBuilder<Date> {
  const activeStatuses = sql.join(ACTIVE_ORDER_STATUSES.map((status) => sql.lit(status)));
  return sql`(select case when ${tab} = 'active' then (
    select min(created_at) from (
      select created_at from responses where worker_id = ${userId} and status = 'active'
      union all select (select created_at from responses where id = response_id) from orders
        where worker_id = ${userId} and status in (${activeStatuses})) as active_quotes
    ) else '-infinity' end)`;
}

const jobsQuery = precompilePagedQuery(
  (context: JobListContext) =>
    selectJobs(context)
      .where(IS_OWN_JOB)
      .where(isInTab(context.tab, sql`(responses.status = 'active' and ${isOpenAt(context.now)})`))
      .where('responses.createdAt', '>=', selectOldestQuoteTime(context))
      .$narrowType<{ response: NonNullable<JobDetail['response']> }>(),
  {
    columns: ['responses.createdAt', 'responses.id'],
    direction: 'desc',
    getKey: ({ response }) => [new Date(response.createdAt), response.id],
  },
);

export async function listJobs(
  context: UserContext,
  { tab, cursor }: TabQuery,
): Promise<Page<Serializable<JobDetail>>> {
  const page = await jobsQuery.fetchPage({ ...context, tab }, cursor);
  return { ...page, items: page.items.map(convertToJobDetail) };
}

const jobQuery = precompileQuery((context: QueryContext<{ requestId: string }>) =>
  selectJobs(context).where('requests.id', '=', context.requestId),
);

export async function getJob(
  context: UserContext,
  requestId: string,
): Promise<Serializable<JobDetail>> {
  const [job] = await jobQuery.execute({ ...context, requestId });
  if (job?.isOwnJob) return convertToJobDetail(job);
  if (!job || !(await isWorkerMatched(context.db, context.userId, requestId))) {
    await assertWorkerIsVerified(context);
    throw createNotFoundError();
  }
  if (job.status !== 'open') throw new ApiError('request_not_open');
  return convertToJobDetail(job);
}

export async function canViewJob(context: UserContext, requestId: string): Promise<boolean> {
  try {
    await getJob(context, requestId);
    return true;
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
}
