import type { PhotoSize, UploadPurpose } from '@jianglin/contract';

import { canReadChat } from '../chat/threads';
import { recordAuditEntry } from '../core/auditLog';
import { isOperator, type UserContext } from '../core/context';
import { createNotFoundError } from '../core/errors';
import type { Row } from '../db/database';
import { canViewJob } from '../jobs/jobViews';
import { isOrderParty } from '../orders/access';
import { isUploadAvailable } from '../uploads/attachments';
import { isIdentityDocument, loadPhoto } from '../uploads/storage';

type SubjectCheck = (context: UserContext, subjectId: string) => boolean | Promise<boolean>;

/** Who, besides its owner, may see a photo that is attached to `subjectId`. */
const SUBJECT_CHECKS: Record<UploadPurpose, SubjectCheck> = {
  avatar: () => true,
  id: isOperator,
  certificate: isOperator,
  request: (context, requestId) => isOperator(context) || canViewJob(context, requestId),
  // A report's photos have the report as their subject, so the other party cannot see them.
  order: (context, subjectId) => isOperator(context) || isOrderParty(context, subjectId),
  chat: canReadChat,
};

async function canViewPhoto(
  context: UserContext,
  upload: Pick<Row<'uploads'>, 'id' | 'ownerId' | 'purpose'>,
): Promise<boolean> {
  if (upload.ownerId === context.userId) return true;
  const attachments = await context.db
    .selectFrom('attachments')
    .select('subjectId')
    .where('uploadId', '=', upload.id)
    .execute();
  for (const { subjectId } of attachments) {
    if (await SUBJECT_CHECKS[upload.purpose](context, subjectId)) return true;
  }
  return false;
}

export async function getPhoto(
  context: UserContext,
  uploadId: string,
  size: PhotoSize,
): Promise<{ content: Buffer; isCacheable: boolean }> {
  const upload = await context.db
    .selectFrom('uploads')
    .select(['id', 'ownerId', 'purpose'])
    .where('id', '=', uploadId)
    .where(isUploadAvailable(context.now))
    .executeTakeFirstOrThrow(createNotFoundError);
  if (!(await canViewPhoto(context, upload))) throw createNotFoundError();

  const isDocument = isIdentityDocument(upload.purpose);
  if (isDocument)
    await recordAuditEntry(context, `${upload.purpose}_photo_viewed`, upload.ownerId, upload.id);
  return { content: await loadPhoto(context, upload, size), isCacheable: !isDocument };
}
