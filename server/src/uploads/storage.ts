import { randomUUID } from 'node:crypto';

import { buildRoutePath, LIMITS, type PhotoSize, type UploadPurpose } from '@jianglin/contract';
import { subHours } from 'date-fns/subHours';

import type { Context, UserContext } from '../core/context';
import { ApiError } from '../core/errors';
import { decryptBytes, encryptBytes } from '../core/secrets';
import { countRows } from '../db/expressions';
import { excludeFailedRows, processRow } from '../scheduler/failedRows';
import { getUnattachedExpiry } from './attachments';
import { encodePhoto } from './imageEncoding';

const PHOTO_SIZES: PhotoSize[] = ['full', 'thumbnail'];
const DELETE_BATCH_SIZE = 50;

/** These photos are encrypted at rest, and each view of one is recorded. */
export function isIdentityDocument(purpose: UploadPurpose): boolean {
  return purpose === 'id' || purpose === 'certificate';
}

function getObjectKey(uploadId: string, size: PhotoSize): string {
  return `${uploadId.slice(0, 2)}/${uploadId}-${size}`;
}

export async function assertWithinUploadLimit({ db, now, userId }: UserContext): Promise<void> {
  const recentUploads = db
    .selectFrom('uploads')
    .where('ownerId', '=', userId)
    .where('isStored', '=', true)
    .where('createdAt', '>', subHours(now, 24));
  if ((await countRows(db, recentUploads)) >= LIMITS.uploadsPerDay)
    throw new ApiError('upload_limit', 'file');
}

/**
 * Encodes and stores a photo outside any transaction, and returns the id for `confirmUpload`.
 * The row comes first, so that the files of an interrupted upload are swept.
 */
export async function storePhoto(
  context: UserContext,
  purpose: UploadPurpose,
  input: Buffer,
): Promise<string> {
  const { db, now, userId, ports } = context;
  const images = await encodePhoto(input);
  const id = randomUUID();
  await db
    .insertInto('uploads')
    .values({ id, ownerId: userId, purpose, expiresAt: getUnattachedExpiry(now), createdAt: now })
    .execute();
  await Promise.all(
    PHOTO_SIZES.map((size) => {
      const content = isIdentityDocument(purpose)
        ? encryptBytes(context, images[size])
        : images[size];
      return ports.photoStore.putObject(getObjectKey(id, size), content);
    }),
  );
  return id;
}

export async function confirmUpload(
  context: UserContext,
  uploadId: string,
): Promise<{ url: string }> {
  await assertWithinUploadLimit(context);
  await context.db
    .updateTable('uploads')
    .set({ isStored: true })
    .where('id', '=', uploadId)
    .execute();
  return { url: buildRoutePath('getPhoto', { id: uploadId }) };
}

export async function loadPhoto(
  context: Context,
  upload: { id: string; purpose: UploadPurpose },
  size: PhotoSize,
): Promise<Buffer> {
  const content = await context.ports.photoStore.getObject(getObjectKey(upload.id, size));
  return isIdentityDocument(upload.purpose) ? decryptBytes(context, content) : content;
}

export async function deleteExpiredUploads(
  { db, now, ports }: Context,
  failedRowIds: string[],
): Promise<boolean> {
  const expiredIds = db
    .selectFrom('uploads')
    .select('id')
    .where('expiresAt', '<=', now)
    .where(excludeFailedRows(failedRowIds))
    .orderBy('expiresAt')
    .limit(DELETE_BATCH_SIZE)
    .forNoKeyUpdate()
    .skipLocked();
  // Clearing `isStored` first stops a concurrent write from attaching a photo that is going.
  const uploads = await db
    .updateTable('uploads')
    .set({ isStored: false })
    .where('id', 'in', expiredIds)
    .returning('id')
    .execute();
  for (const { id } of uploads) {
    await processRow(id, async () => {
      await Promise.all(
        PHOTO_SIZES.map((size) => ports.photoStore.deleteObject(getObjectKey(id, size))),
      );
      await db.deleteFrom('uploads').where('id', '=', id).execute();
    });
  }
  return uploads.length > 0;
}
