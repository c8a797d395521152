import { LIMITS, type UploadPurpose } from '@jianglin/contract';
import { addHours } from 'date-fns/addHours';
import { type RawBuilder, sql } from 'kysely';

import type { UserContext } from '../core/context';
import { ApiError } from '../core/errors';
import { matchAnyId } from '../db/expressions';

/** Long enough for a draft to be finished later. */
const UNATTACHED_LIFETIME_HOURS = LIMITS.unusedPhotoRetentionDays * 24;

interface AttachmentTarget {
  purpose: UploadPurpose;
  /** The record that decides who may see the photos. */
  subjectId: string;
  /** The input field that a refusal is reported on. */
  fieldName: string;
}

export function getUnattachedExpiry(now: Date): Date {
  return addHours(now, UNATTACHED_LIFETIME_HOURS);
}

export function isUploadAvailable(now: Date): RawBuilder<boolean> {
  return sql`(uploads.is_stored and (uploads.expires_at is null or uploads.expires_at > ${now}))`;
}

/** Links photos to a record. Each must be the user's own upload, made for the same purpose. */
export async function attachPhotos(
  { db, now, userId }: UserContext,
  { purpose, subjectId, fieldName }: AttachmentTarget,
  photoUrls: (string | null)[],
): Promise<void> {
  const uploadIds = photoUrls
    .filter((url) => url !== null)
    .map((url) => url.replace('/uploads/', ''));
  if (uploadIds.length === 0) return;

  const { numUpdatedRows } = await db
    .updateTable('uploads')
    .set({ expiresAt: null })
    .where('id', '=', matchAnyId(uploadIds))
    .where('ownerId', '=', userId)
    .where('purpose', '=', purpose)
    .where(isUploadAvailable(now))
    .executeTakeFirstOrThrow();
  if (Number(numUpdatedRows) !== uploadIds.length)
    throw new ApiError('photo_unavailable', fieldName);

  await sql`
    insert into attachments (upload_id, subject_id)
    select unnest(${uploadIds}::uuid[]), ${subjectId} on conflict do nothing`.execute(db);
}

/** Makes `photoUrls` the record's only photos. One that nothing else uses starts to expire. */
export async function replacePhotos(
  context: UserContext,
  target: AttachmentTarget,
  photoUrls: (string | null)[],
): Promise<void> {
  const { db, now } = context;
  await sql`
    with detached as (
      delete from attachments using uploads
      where uploads.id = upload_id
        and subject_id = ${target.subjectId} and purpose = ${target.purpose}
      returning upload_id)
    update uploads set expires_at = ${getUnattachedExpiry(now)}
    where id in (select upload_id from detached) and not exists (
      select from attachments where upload_id = uploads.id and subject_id <> ${target.subjectId})`.execute(
    db,
  );
  await attachPhotos(context, target, photoUrls);
}
