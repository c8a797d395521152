import type { DataTopic } from '@jianglin/contract';
import { createId } from '@/services/createId';

interface Write {
  /** Identifies the route and its input. */
  fingerprint: string;
  topics: readonly DataTopic[];
}

export interface IdempotencyKeys {
  /** Returns the same key for the same write until it is released. */
  getKey: (write: Write) => string;
  /**
   * Call once the server has answered `write`. Unanswered writes on the same topics are released
   * too: after "quote (timeout), withdraw", the same quote again is a new write and not a retry.
   */
  releaseKeys: (write: Write) => void;
}

export function createIdempotencyKeys(): IdempotencyKeys {
  const unansweredWrites = new Map<string, Write & { key: string }>();
  return {
    getKey(write) {
      const key = unansweredWrites.get(write.fingerprint)?.key ?? createId();
      unansweredWrites.set(write.fingerprint, { ...write, key });
      return key;
    },
    releaseKeys({ fingerprint, topics }) {
      unansweredWrites.delete(fingerprint);
      for (const write of unansweredWrites.values()) {
        if (write.topics.some((topic) => topics.includes(topic))) {
          unansweredWrites.delete(write.fingerprint);
        }
      }
    },
  };
}
