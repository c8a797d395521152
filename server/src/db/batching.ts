import DataLoader from 'dataloader';

import type { Database } from './database';

/** Larger batches move all requests in step, so that Node and PostgreSQL wait for each other. */
const MAX_BATCH_SIZE = 10;
const LOADER_OPTIONS = {
  cache: false,
  maxBatchSize: MAX_BATCH_SIZE,
  batchScheduleFn: setImmediate,
};

/**
 * Makes the lookups of one event loop iteration share a call of `findValues`, which must return
 * one value for each key, in order. Nothing is cached, and the call starts after each of its
 * lookups was requested, so a lookup sees every write that was committed before it.
 */
export function batchLookups<Key, Value>(
  findValues: (db: Database, keys: readonly Key[]) => Promise<Value[]>,
): (db: Database, key: Key) => Promise<Value> {
  const loaders = new WeakMap<Database, DataLoader<Key, Value>>();
  return (db, key) => {
    const loader =
      loaders.get(db) ?? new DataLoader<Key, Value>((keys) => findValues(db, keys), LOADER_OPTIONS);
    loaders.set(db, loader);
    return loader.load(key);
  };
}
