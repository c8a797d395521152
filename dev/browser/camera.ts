import { createId } from '@/services/createId';
import {
  PHOTO_JPEG_QUALITY,
  PHOTO_MAX_EDGE_PIXELS,
  type Camera,
  type PickedPhotos,
} from '@/services/ports';
import { writePhoto } from './storage';

function chooseFiles(maxCount: number): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: maxCount > 1, hidden: true });
  document.body.append(input);
  return new Promise((resolve) => {
    function handleClose(): void {
      resolve(Array.from(input.files ?? []).slice(0, maxCount));
      input.remove();
    }
    input.addEventListener('change', handleClose);
    input.addEventListener('cancel', handleClose);
    input.click();
  });
}

async function storeCompressedPhoto(file: File): Promise<string> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_MAX_EDGE_PIXELS / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.ceil(bitmap.width * scale),
    Math.ceil(bitmap.height * scale),
  );
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2D context');
  // JPEG has no alpha channel, and would turn transparent pixels black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(bitmap, 0, 0, canvas.width, canvas.height);

  const fileName = `${createId()}.jpg`;
  const photo = await canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_JPEG_QUALITY });
  await writePhoto(fileName, photo);
  return fileName;
}

async function pickPhotos(maxCount: number): Promise<PickedPhotos> {
  const files = await chooseFiles(maxCount);
  return Promise.all(files.map((file) => storeCompressedPhoto(file).catch(() => null)));
}

/** A file chooser stands in for the camera, unless the site's camera permission is denied. */
export const browserCamera: Camera = {
  async takePhoto() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'denied' ? 'denied' : pickPhotos(1);
  },
  pickPhotos,
  recoverPhotos: async () => [],
};
