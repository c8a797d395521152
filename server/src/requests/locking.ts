import { type Expression, sql } from 'kysely';

import type { Context, UserContext } from '../core/context';
import { ApiError, createNotFoundError } from '../core/errors';
import type { Row } from '../db/database';

/* A request's row lock also guards its responses. */

export type RequestRow = Row<'requests'>;

export function lockRequest({ db }: Context, requestId: string): Promise<RequestRow> {
  return db
    .selectFrom('requests')
    .selectAll()
    .where('id', '=', requestId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(createNotFoundError);
}

/** Locks in id order, so that two writes on overlapping sets cannot deadlock. */
export function lockRequests(
  { db }: Context,
  requestIds: Expression<unknown>,
): Promise<RequestRow[]> {
  return db
    .selectFrom('requests')
    .selectAll()
    .where('id', '=', sql<string>`any(array${requestIds})`)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function lockOwnRequest(context: UserContext, requestId: string): Promise<RequestRow> {
  const request = await lockRequest(context, requestId);
  if (request.customerId !== context.userId) throw createNotFoundError();
  return request;
}

export function isRequestOpen({ now }: Context, request: RequestRow): boolean {
  return request.status === 'open' && request.expiresAt > now;
}

export function assertRequestIsOpen(context: Context, request: RequestRow): void {
  if (!isRequestOpen(context, request)) throw new ApiError('request_not_open');
}
