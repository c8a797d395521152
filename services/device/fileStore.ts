import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import type { FileStore } from '@/services/ports';

function getUserDirectory(): Directory {
  const directory = new Directory(Paths.document, 'user');
  directory.create({ idempotent: true });
  return directory;
}

export function getUserFile(fileName: string): File {
  return new File(getUserDirectory(), fileName);
}

function getTemporaryFile(fileName: string): File {
  return getUserFile(`${fileName}.tmp`);
}

export const deviceFileStore: FileStore = {
  async readText(fileName) {
    // An overwriting move deletes its target first. A kill then leaves only the temporary file.
    const file = [getUserFile(fileName), getTemporaryFile(fileName)].find(({ exists }) => exists);
    return file ? file.text() : null;
  },
  async writeText(fileName, text) {
    // If the app is killed during the write, the previous version stays whole.
    const temporaryFile = getTemporaryFile(fileName);
    await temporaryFile.write(text);
    await temporaryFile.move(getUserFile(fileName), { overwrite: true });
  },
  async deleteFile(fileName) {
    for (const file of [getTemporaryFile(fileName), getUserFile(fileName)]) {
      if (file.exists) file.delete();
    }
  },
  async deleteAllFiles(keptNames) {
    for (const file of getUserDirectory().list()) {
      if (!keptNames?.test(file.name)) file.delete();
    }
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
  getPhotoUri: async (fileName) => getUserFile(fileName).uri,
  async appendPhoto(form, fieldName, fileName) {
    const part = { uri: getUserFile(fileName).uri, name: fileName, type: 'image/jpeg' };
    // React Native's FormData streams a file given by URI, which the DOM's typings do not declare.
    form.append(fieldName, part as unknown as Blob);
  },
};
