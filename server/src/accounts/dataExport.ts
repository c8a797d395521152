import type { AccountExport } from '@jianglin/contract';
import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { QueryContext, Serializable, UserContext } from '../core/context';
import { precompileQuery } from '../db/precompiledQuery';
import { isOrderOfUser } from '../orders/access';
import { selectPublicRequestColumns } from '../requests/columns';
import { getUser } from './users';

/** Holds what the user wrote or took part in, and nothing private to another person. */
const recordsQuery = precompileQuery(({ db, now, userId }: QueryContext) => {
  const orders = db.selectFrom('orders').where(isOrderOfUser(userId));
  const orderIds = orders.select('id');
  const queries = {
    savedAddresses: db.selectFrom('savedAddresses').selectAll().where('userId', '=', userId),
    requests: db
      .selectFrom('requests')
      .select(selectPublicRequestColumns(now))
      .select(['addressLine', 'lat', 'lng'])
      .where('customerId', '=', userId),
    responses: db.selectFrom('responses').selectAll().where('workerId', '=', userId),
    orders: orders
      .select(['id', 'number', 'requestId', 'customerId', 'workerId', 'tradeId'])
      .select(['priceCny', 'timePref', 'slotDate', 'slotPart', 'status', 'doorCodeConfirmedAt']),
    orderEvents: db
      .selectFrom('orderEvents')
      .select(['orderId', 'status', 'actor', 'reason', 'photoUrls', 'createdAt'])
      .where('orderId', 'in', orderIds),
    orderChanges: db.selectFrom('orderChanges').selectAll().where('orderId', 'in', orderIds),
    reviews: db.selectFrom('reviews').selectAll().where('orderId', 'in', orderIds),
    messages: db.selectFrom('messages').selectAll().where('senderId', '=', userId),
    reports: db.selectFrom('reports').selectAll().where('reporterId', '=', userId),
    flags: db
      .selectFrom('flags')
      .select(['id', 'subjectType', 'subjectId', 'reason', 'status', 'resolution', 'createdAt'])
      .where('reporterId', '=', userId),
    blocks: db.selectFrom('blocks').selectAll().where('blockerId', '=', userId),
    certificates: db.selectFrom('certificates').selectAll().where('workerId', '=', userId),
    uploads: db
      .selectFrom('uploads')
      .select(['id', 'purpose', 'createdAt'])
      .where('ownerId', '=', userId)
      .where('isStored', '=', true),
    notifications: db
      .selectFrom('notifications')
      .select(['type', 'requestId', 'orderId', 'readAt', 'createdAt'])
      .where('userId', '=', userId),
    devices: db
      .selectFrom('deviceTokens')
      .select(['platform', 'updatedAt'])
      .where('userId', '=', userId),
  };
  return db.selectNoFrom(
    Object.entries(queries).map(([name, query]) => jsonArrayFrom<object>(query).as(name)),
  );
});

export async function exportAccount(context: UserContext): Promise<Serializable<AccountExport>> {
  const records = await recordsQuery.executeTakeFirstOrThrow(context);
  return { exportedAt: context.now, user: await getUser(context, context.userId), records };
}
