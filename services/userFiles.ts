import type { FileStore } from './ports';

export interface UserFiles extends Pick<FileStore, 'readText' | 'writeText' | 'deleteFile'> {
  /** Resolves after the running operation. Later operations do nothing. */
  close: () => Promise<void>;
}

/**
 * One session's access to the file store. Operations run in call order, and a write that is still
 * queued at sign-out cannot leave a file for the next user.
 */
export function createUserFiles(files: FileStore): UserFiles {
  let isClosed = false;
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueueOperation<Result>(
    runOperation: () => Promise<Result>,
    closedResult: Result,
  ): Promise<Result> {
    const result = lastOperation.then(() => (isClosed ? closedResult : runOperation()));
    lastOperation = Promise.allSettled([result]);
    return result;
  }

  return {
    readText: (fileName) => enqueueOperation(() => files.readText(fileName), null),
    writeText: (fileName, text) =>
      enqueueOperation(() => files.writeText(fileName, text), undefined),
    deleteFile: (fileName) => enqueueOperation(() => files.deleteFile(fileName), undefined),
    async close() {
      isClosed = true;
      await lastOperation;
    },
  };
}
