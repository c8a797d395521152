import type { DataTopic } from '@jianglin/contract';
import { NIL, v5 } from 'uuid';
import { z } from 'zod';
import { createId } from '@/services/createId';
import { createListFile } from '@/services/jsonFile';
import type { UserFiles } from '@/services/userFiles';

const MAX_UNANSWERED_WRITE_COUNT = 100;

const unansweredWriteSchema = z.object({
  fingerprintHash: z.string(),
  topics: z.array(z.string()),
  key: z.string(),
});
type UnansweredWrite = z.output<typeof unansweredWriteSchema>;

interface Write {
  /** Identifies the route and its input. */
  fingerprint: string;
  topics: readonly DataTopic[];
}

export interface IdempotencyKeys {
  /** Returns the same key for the same write until it is released, also after a restart. */
  getKey: (write: Write) => Promise<string>;
  /**
   * Call once the server has answered `write`. Unanswered writes on the same topics are released
   * too: after "quote (timeout), withdraw", the same quote again is a new write and not a retry.
   */
  releaseKeys: (write: Write) => void;
}

/** The input can hold another person's phone number, so only its hash is stored. */
function hashFingerprint(fingerprint: string): string {
  return v5(fingerprint, NIL);
}

export function createIdempotencyKeys(userFiles: UserFiles): IdempotencyKeys {
  const file = createListFile(userFiles, 'idempotency-keys.json', unansweredWriteSchema);
  let writes: UnansweredWrite[] = [];
  let fileLoad: Promise<unknown> | undefined;

  async function saveWrites(nextWrites: UnansweredWrite[]): Promise<void> {
    writes = nextWrites.slice(-MAX_UNANSWERED_WRITE_COUNT);
    // Full storage must not block a request. The keys then hold until the app closes.
    await Promise.allSettled([file.writeItems(writes)]);
  }

  return {
    async getKey({ fingerprint, topics }) {
      fileLoad ??= file.readItems().then((storedWrites) => (writes = storedWrites));
      await fileLoad;
      const fingerprintHash = hashFingerprint(fingerprint);
      const earlierWrite = writes.find((write) => write.fingerprintHash === fingerprintHash);
      if (earlierWrite) return earlierWrite.key;
      const key = createId();
      await saveWrites([...writes, { fingerprintHash, topics: [...topics], key }]);
      return key;
    },
    releaseKeys({ fingerprint, topics }) {
      const fingerprintHash = hashFingerprint(fingerprint);
      void saveWrites(
        writes.filter(
          (write) =>
            write.fingerprintHash !== fingerprintHash &&
            !topics.some((topic) => write.topics.includes(topic)),
        ),
      );
    },
  };
}
