import { createStore, del, get, keys, set } from 'idb-keyval';
import type { FileStore, SecretStore } from '@/services/ports';

const SECRET_PREFIX = 'secret:';
const FILE_PREFIX = 'file:';

const photoStore = createStore('jianglin', 'photos');

export const browserSecretStore: SecretStore = {
  readSecret: async (key) => localStorage.getItem(SECRET_PREFIX + key),
  writeSecret: async (key, value) => localStorage.setItem(SECRET_PREFIX + key, value),
  deleteSecret: async (key) => localStorage.removeItem(SECRET_PREFIX + key),
};

export function writePhoto(fileName: string, photo: Blob): Promise<void> {
  return set(fileName, photo, photoStore);
}

async function readPhoto(fileName: string): Promise<Blob> {
  const photo = await get<Blob>(fileName, photoStore);
  if (!photo) throw new Error(`No stored photo is named ${fileName}`);
  return photo;
}

export const browserFileStore: FileStore = {
  readText: async (fileName) => localStorage.getItem(FILE_PREFIX + fileName),
  writeText: async (fileName, text) => localStorage.setItem(FILE_PREFIX + fileName, text),
  async deleteFile(fileName) {
    localStorage.removeItem(FILE_PREFIX + fileName);
    await del(fileName, photoStore);
  },
  async deleteAllFiles(keptNames) {
    const textFileNames = Object.keys(localStorage)
      .filter((key) => key.startsWith(FILE_PREFIX))
      .map((key) => key.slice(FILE_PREFIX.length));
    const fileNames = [...textFileNames, ...(await keys<string>(photoStore))];
    await Promise.all(
      fileNames.filter((fileName) => !keptNames?.test(fileName)).map(browserFileStore.deleteFile),
    );
  },
  getPhotoUri: async (fileName) => URL.createObjectURL(await readPhoto(fileName)),
  appendPhoto: async (form, fieldName, fileName) =>
    form.append(fieldName, await readPhoto(fileName), fileName),
};
