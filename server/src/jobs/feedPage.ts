import type { Context } from '../core/context';
import { createPage } from '../db/pagination';
import { convertChordSquaredToKm, roundDistanceKm } from '../matching/geometry';
import type { NearestRequest } from '../matching/nearestRequests';
import { loadRequestJson } from './requestJsonCache';

/**
 * Returns a page of jobs as JSON. Hundreds of workers see each request, and only its distance
 * differs between them, so the rest is serialised once.
 */
export async function serializeFeedPage(
  context: Context,
  findRequests: () => Promise<NearestRequest[]>,
): Promise<Buffer> {
  const page = createPage(await findRequests(), ([id, , chordSquared]) => [chordSquared, id]);
  const requestsJson = await loadRequestJson(context, page.items);
  // A request that was updated after the search may have moved or closed.
  if (requestsJson.includes(undefined)) return serializeFeedPage(context, findRequests);

  const jobsJson = page.items.map(([, , chordSquared], index) => {
    const distanceKm = roundDistanceKm(convertChordSquaredToKm(chordSquared));
    return `{"distanceKm":${distanceKm},${requestsJson[index]?.slice('{'.length)}`;
  });
  const pageJson = `{"items":[${jobsJson.join()}],"nextCursor":${JSON.stringify(page.nextCursor)}}`;
  return Buffer.from(pageJson, 'latin1');
}
