import { ROUTES, type UploadPurpose } from '@jianglin/contract';
import { isClientError } from './api/apiError';
import type { ApiClient, UploadOptions } from './api/client';
import type { FileStore } from './ports';

const RETRY_DELAYS_MS = [500, 1000, 2000];

/** A photo is referred to by its file name on the device until it has an upload URL. */
export function isUploadedPhoto(photo: string): boolean {
  return photo.startsWith(`${ROUTES.uploadPhoto.path}/`);
}

export interface PhotoUpload extends UploadOptions {
  fileName: string;
  purpose: UploadPurpose;
}

/** Returns the photo's URL. Retries once per entry of RETRY_DELAYS_MS, except after a 4xx. */
export async function uploadPhoto(
  api: ApiClient,
  files: FileStore,
  { fileName, purpose, ...options }: PhotoUpload,
): Promise<string> {
  const form = new FormData();
  form.append('purpose', purpose);
  await files.appendPhoto(form, 'file', fileName);

  for (const delayMs of RETRY_DELAYS_MS) {
    try {
      return (await api.uploadForm(form, options)).url;
    } catch (error) {
      if (isClientError(error) || options.signal?.aborted) throw error;
      await new Promise((resolve) => setTimeout(resolve, delayMs));
    }
  }
  return (await api.uploadForm(form, options)).url;
}
