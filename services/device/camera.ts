import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { createId } from '@/services/createId';
import {
  PHOTO_JPEG_QUALITY,
  PHOTO_MAX_EDGE_PIXELS,
  type Camera,
  type PickedPhotos,
} from '@/services/ports';
import { getUserFile } from './fileStore';

async function storeCompressedPhoto(sourceUri: string): Promise<string> {
  const context = ImageManipulator.manipulate(sourceUri, {
    maxWidth: PHOTO_MAX_EDGE_PIXELS,
    maxHeight: PHOTO_MAX_EDGE_PIXELS,
  });
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_JPEG_QUALITY });
  image.release();
  context.release();

  const fileName = `${createId()}.jpg`;
  await new File(uri).move(getUserFile(fileName));
  return fileName;
}

/** The picker's full-size copy in the app's cache would otherwise outlive a sign-out. */
async function deletePickerCopy(uri: string): Promise<void> {
  // For a file of unknown type, Android's picker returns the `content:` URI of the user's original.
  if (uri.startsWith('file:')) new File(uri).delete();
}

async function storePhotos({ assets }: ImagePicker.ImagePickerResult): Promise<PickedPhotos> {
  const fileNames = [];
  // One at a time, to bound memory on low-end phones.
  for (const { uri } of assets ?? []) {
    fileNames.push(await storeCompressedPhoto(uri).catch(() => null));
    await Promise.allSettled([deletePickerCopy(uri)]);
  }
  return fileNames;
}

/** Before Android 10, launching the camera also asks for the storage permission. */
function isPermissionError(error: unknown): boolean {
  return (
    error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS'
  );
}

export const deviceCamera: Camera = {
  async takePhoto() {
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    if (!granted) return 'denied';
    try {
      return await storePhotos(await ImagePicker.launchCameraAsync({ mediaTypes: 'images' }));
    } catch (error) {
      if (isPermissionError(error)) return 'denied';
      throw error;
    }
  },
  // The system's photo picker needs no permission.
  pickPhotos: async (maxCount) =>
    storePhotos(
      await ImagePicker.launchImageLibraryAsync({
        mediaTypes: 'images',
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      }),
    ),
  async recoverPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? storePhotos(result) : [];
  },
};
