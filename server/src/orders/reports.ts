import type { ReportInput } from '@jianglin/contract';
import { v7 as createId } from 'uuid';

import { recordAuditEntry } from '../core/auditLog';
import type { Context, UserContext } from '../core/context';
import { ApiError, createNotFoundError } from '../core/errors';
import type { Row } from '../db/database';
import { notifyUsers } from '../notifications/notify';
import { publishOperatorQueueChange } from '../realtime/events';
import { attachPhotos } from '../uploads/attachments';
import { getParty, getViewerRole, lockOrder } from './access';

export async function reportOrder(
  context: UserContext,
  orderId: string,
  input: ReportInput,
): Promise<Row<'reports'>> {
  const order = await lockOrder(context, orderId);
  const reporterId = order[`${getParty(context, order)}Id`];
  const report = await context.db
    .insertInto('reports')
    .values({
      ...input,
      id: createId(),
      orderId,
      reporterId,
      status: 'open',
      createdAt: context.now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('report_pending'));
  await attachPhotos(
    context,
    { purpose: 'order', subjectId: report.id, fieldName: 'photoUrls' },
    input.photoUrls,
  );
  await publishOperatorQueueChange(context);
  return report;
}

export async function listOpenReportIds({ db }: Context, orderId: string): Promise<string[]> {
  const reports = await db
    .selectFrom('reports')
    .select('id')
    .where('orderId', '=', orderId)
    .where('status', '=', 'open')
    .execute();
  return reports.map((report) => report.id);
}

export async function resolveReport(
  context: UserContext,
  reportId: string,
  resolution: string,
): Promise<Row<'reports'>> {
  const { db } = context;
  const { orderId } = await db
    .selectFrom('reports')
    .select('orderId')
    .where('id', '=', reportId)
    .executeTakeFirstOrThrow(createNotFoundError);
  const order = await lockOrder(context, orderId);
  if (getViewerRole(context, order) !== 'operator') throw new ApiError('own_case');

  const report = await db
    .updateTable('reports')
    .set({ status: 'resolved', resolution })
    .where('id', '=', reportId)
    .where('status', '=', 'open')
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('already_decided'));
  await recordAuditEntry(context, 'report_resolved', reportId, resolution);
  await notifyUsers(context, [report.reporterId], {
    type: 'report_resolved',
    orderId,
    requestId: order.requestId,
    tradeId: order.tradeId,
  });
  await publishOperatorQueueChange(context);
  return report;
}
