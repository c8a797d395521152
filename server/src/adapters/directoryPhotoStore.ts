import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { PhotoStore } from '../core/ports';

export function createDirectoryPhotoStore(rootDirectory: string): PhotoStore {
  return {
    putObject: async (key, content) => {
      const filePath = path.join(rootDirectory, key);
      await mkdir(path.dirname(filePath), { recursive: true, mode: 0o700 });
      await writeFile(filePath, content, { mode: 0o600, flush: true });
    },
    getObject: (key) => readFile(path.join(rootDirectory, key)),
    deleteObject: (key) => rm(path.join(rootDirectory, key), { force: true }),
  };
}
