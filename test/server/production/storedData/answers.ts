import { createHash } from 'node:crypto';

import type { ApiClient } from '@/dev/api/apiClient';

/** What the release that wrote a fixture answered, by session token and then by path. */
export interface FixtureManifest {
  notice: string;
  writtenAt: string;
  secretKey: string;
  answers: Record<string, Record<string, object>>;
}

/** Returns the JSON at `urlPath`, or the hash of the photo there. */
export async function fetchAnswer({ baseUrl, token }: ApiClient, urlPath: string) {
  const response = await fetch(baseUrl + urlPath, {
    headers: { authorization: `Bearer ${token}` },
  });
  if (!response.ok) throw new Error(`GET ${urlPath} answered with status ${response.status}`);
  if (response.headers.get('content-type') !== 'image/jpeg') return response.json();
  const content = Buffer.from(await response.arrayBuffer());
  return { sha256: createHash('sha256').update(content).digest('hex') };
}
