import {
  type CertificateDecision,
  type CertificateInput,
  getChinaDate,
  type Page,
  type PageQuery,
} from '@jianglin/contract';
import { sql } from 'kysely';
import { v7 as createId } from 'uuid';

import { recordAuditEntry } from '../core/auditLog';
import type { QueryContext, UserContext } from '../core/context';
import { ApiError, createNotFoundError } from '../core/errors';
import type { Row } from '../db/database';
import { getCreationKey, precompilePagedQuery } from '../db/pagination';
import { notifyUsers } from '../notifications/notify';
import { publishOperatorQueueChange } from '../realtime/events';
import { replacePhotos } from '../uploads/attachments';
import { lockWorkerProfile } from './coverage';

type CertificateRow = Row<'certificates'>;

function setCertificatePhoto(
  context: UserContext,
  certificateId: string,
  photoUrl: string | null,
): Promise<void> {
  return replacePhotos(
    context,
    { purpose: 'certificate', subjectId: certificateId, fieldName: 'photoUrl' },
    [photoUrl],
  );
}

const certificatesQuery = precompilePagedQuery(
  ({ db, userId }: QueryContext) =>
    db.selectFrom('certificates').selectAll().where('workerId', '=', userId),
  { columns: ['createdAt', 'id'], direction: 'desc', getKey: getCreationKey },
);

export function listCertificates(
  context: UserContext,
  { cursor }: PageQuery,
): Promise<Page<CertificateRow>> {
  return certificatesQuery.fetchPage(context, cursor);
}

export async function addCertificate(
  context: UserContext,
  input: CertificateInput,
): Promise<CertificateRow> {
  const { db, now, userId } = context;
  if (!(await lockWorkerProfile(context, userId))) throw new ApiError('worker_not_verified');
  if (input.expiresOn < getChinaDate(now)) throw new ApiError('certificate_expired', 'expiresOn');
  const certificate = await db
    .insertInto('certificates')
    .values({ ...input, id: createId(), workerId: userId, status: 'pending', createdAt: now })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('certificate_pending', 'kind'));
  await setCertificatePhoto(context, certificate.id, input.photoUrl);
  await publishOperatorQueueChange(context);
  return certificate;
}

export async function deleteCertificate(
  context: UserContext,
  certificateId: string,
): Promise<void> {
  await context.db
    .deleteFrom('certificates')
    .where('id', '=', certificateId)
    .where('workerId', '=', context.userId)
    .returning('id')
    .executeTakeFirstOrThrow(createNotFoundError);
  await setCertificatePhoto(context, certificateId, null);
  await publishOperatorQueueChange(context);
}

const certificateCasesQuery = precompilePagedQuery(
  ({ db }: QueryContext) =>
    db
      .selectFrom('certificates')
      .innerJoin('workerProfiles', 'workerProfiles.userId', 'certificates.workerId')
      .selectAll('certificates')
      .select('realName')
      .where('status', '=', sql.lit('pending')),
  { columns: ['createdAt', 'id'], direction: 'asc', getKey: getCreationKey },
);

export function listCertificateCases(
  context: UserContext,
  { cursor }: PageQuery,
): Promise<Page<CertificateRow & { realName: string }>> {
  return certificateCasesQuery.fetchPage(context, cursor);
}

export async function decideCertificate(
  context: UserContext,
  certificateId: string,
  { status, reason }: CertificateDecision,
): Promise<CertificateRow> {
  const { db, userId } = context;
  const { workerId } = await db
    .selectFrom('certificates')
    .select('workerId')
    .where('id', '=', certificateId)
    .executeTakeFirstOrThrow(createNotFoundError);
  if (workerId === userId) throw new ApiError('own_case');
  const certificate = await db
    .updateTable('certificates')
    .set({ status, rejectReason: status === 'rejected' ? reason : null })
    .where('id', '=', certificateId)
    .where('status', '=', 'pending')
    .returningAll()
    .executeTakeFirstOrThrow(() => new ApiError('already_decided'));
  await recordAuditEntry(context, `certificate_${status}`, certificateId, reason);
  await notifyUsers(context, [workerId], {
    type: status === 'verified' ? 'certificate_approved' : 'certificate_rejected',
  });
  await publishOperatorQueueChange(context);
  return certificate;
}
