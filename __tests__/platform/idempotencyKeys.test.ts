import { expect, test } from '@jest/globals';
import { createIdempotencyKeys } from '@/services/api/idempotencyKeys';
import { createUserFiles } from '@/services/userFiles';
import { createFakePorts } from '@/test/fakes/fakePorts';

const QUOTE = { fingerprint: 'quote', topics: ['jobs'] as const };

test('an answered write releases the key of an unanswered write on the same topic', async () => {
  const keys = createIdempotencyKeys(createUserFiles(createFakePorts().files));
  const firstKey = await keys.getKey(QUOTE);
  keys.releaseKeys({ fingerprint: 'withdraw', topics: ['jobs'] });

  expect(await keys.getKey(QUOTE)).not.toBe(firstKey);
});

test('a key holds in memory when the storage is full', async () => {
  const files = {
    ...createFakePorts().files,
    writeText: () => Promise.reject(new Error('ENOSPC')),
  };
  const keys = createIdempotencyKeys(createUserFiles(files));
  const firstKey = await keys.getKey(QUOTE);

  expect(await keys.getKey(QUOTE)).toBe(firstKey);
});

test("a write's input is not stored", async () => {
  const { files, storedFiles } = createFakePorts();
  const keys = createIdempotencyKeys(createUserFiles(files));
  await keys.getKey({ fingerprint: '+8613800000001', topics: [] });

  expect(storedFiles.get('idempotency-keys.json')).not.toContain('13800000001');
});
