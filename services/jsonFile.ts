import { z } from 'zod';
import type { UserFiles } from './userFiles';

export interface ListFile<Item> {
  /** A missing or unreadable file is an empty list. */
  readItems: () => Promise<Item[]>;
  writeItems: (items: Item[]) => Promise<void>;
}

/**
 * Returns null for a missing file, and for one that does not match `schema`. The latter is first
 * copied to `<fileName>.invalid`, because the next write replaces it.
 */
export async function readJsonFile<Value>(
  userFiles: UserFiles,
  fileName: string,
  schema: z.ZodType<Value>,
): Promise<Value | null> {
  const json = await userFiles.readText(fileName);
  if (json === null) return null;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    await userFiles.writeText(`${fileName}.invalid`, json);
    return null;
  }
}

export function createListFile<Item>(
  userFiles: UserFiles,
  fileName: string,
  itemSchema: z.ZodType<Item>,
): ListFile<Item> {
  return {
    readItems: async () =>
      (await readJsonFile(userFiles, fileName, z.array(itemSchema)).catch(() => null)) ?? [],
    writeItems: (items) => userFiles.writeText(fileName, JSON.stringify(items)),
  };
}
