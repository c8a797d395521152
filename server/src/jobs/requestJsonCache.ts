import { jobSchema } from '@jianglin/contract';
import buildSerializer from 'fast-json-stringify';
import { LRUCache } from 'lru-cache';

import type { Context } from '../core/context';
import type { Database } from '../db/database';
import { matchAnyId } from '../db/expressions';
import { type Operands, precompileQuery } from '../db/precompiledQuery';
import { convertToJsonSchema } from '../http/routeSchema';
import type { NearestRequest } from '../matching/nearestRequests';
import { selectPublicRequestColumns } from '../requests/columns';

/** Holds about 70,000 requests with short descriptions. */
const MAX_CACHE_BYTES = 40_000_000;
const ENTRY_OVERHEAD_BYTES = 150;

/** UTF-8 bytes, one in each character, so that sending them again needs no encoding. */
type ByteString = string;

interface CacheEntry {
  revision: number;
  json: ByteString;
}

const caches = new WeakMap<Database, LRUCache<string, CacheEntry>>();

function getCache(db: Database): LRUCache<string, CacheEntry> {
  const cache =
    caches.get(db) ??
    new LRUCache<string, CacheEntry>({
      maxSize: MAX_CACHE_BYTES,
      sizeCalculation: ({ json }) => json.length + ENTRY_OVERHEAD_BYTES,
    });
  caches.set(db, cache);
  return cache;
}

/** Writes only the fields that the contract declares, as every route's serialiser does. */
const serializeRequest = buildSerializer(
  convertToJsonSchema(jobSchema.omit({ distanceKm: true }), 'output'),
);

const requestsQuery = precompileQuery(({ db, now, ids }: Operands<{ now: Date; ids: string[] }>) =>
  db
    .selectFrom('requests')
    .select([...selectPublicRequestColumns(now), 'revision'])
    .where('id', '=', matchAnyId(ids)),
);

/**
 * Returns each request's public fields as a JSON object, at exactly the given revision, so the
 * result is never stale. An element is undefined if its request has been updated since.
 */
export async function loadRequestJson(
  { db, now }: Context,
  requests: NearestRequest[],
): Promise<(ByteString | undefined)[]> {
  const cache = getCache(db);
  function findJson([id, revision]: NearestRequest): ByteString | undefined {
    const entry = cache.get(id);
    return entry?.revision === revision ? entry.json : undefined;
  }

  const cachedJson = requests.map(findJson);
  const missingIds = requests.filter((_request, index) => !cachedJson[index]).map(([id]) => id);
  if (missingIds.length === 0) return cachedJson;

  for (const row of await requestsQuery.execute({ db, now, ids: missingIds })) {
    const json = Buffer.from(serializeRequest(row)).toString('latin1');
    cache.set(row.id, { revision: row.revision, json });
  }
  return requests.map(findJson);
}
