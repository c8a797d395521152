import { LIMITS } from '@jianglin/contract';
import { type RawBuilder, sql } from 'kysely';
import { NIL as NIL_ID } from 'uuid';

import type { QueryContext } from '../core/context';
import { PAGE_FETCH_COUNT } from '../db/pagination';
import { isOpenAt } from '../requests/columns';
import { IS_REQUEST_COVERED, selectChordSquared, selectExcludedUserIds } from './conditions';
import { convertKmToChordSquared, PRIVACY_GRID_DEGREES } from './geometry';

/*
 * The search tries ever larger circles around the worker's base, and stops at the first that
 * holds a full page. Nothing outside a circle is nearer than what is inside, so the page is exact,
 * and its cost does not grow with the number of requests in the rest of the worker's radius.
 */

/** Distances beyond the cursor. The last takes in every match, even one snapped outwards. */
const SEARCH_STEPS_KM = [3, 7, 15, LIMITS.radiusKm.max + 1];
const STEP_CHORDS = SEARCH_STEPS_KM.map((km) => sql.lit(Math.sqrt(convertKmToChordSquared(km))));

const GRID_CHORD_SQUARED = selectChordSquared({ x: sql`grid_x`, y: sql`grid_y`, z: sql`grid_z` });

type Margins = Record<'lat' | 'lng', RawBuilder<unknown>>;

const RADIUS_MARGINS: Margins = { lat: sql`lat_margin`, lng: sql`lng_margin` };

/**
 * A smaller circle fits in the radius's box scaled down. Circles hold grid points while the index
 * holds exact points, so the box is one grid cell wider.
 */
function selectCircleMargins(circleChord: RawBuilder<unknown>): Margins {
  const scaleMargin = (margin: RawBuilder<unknown>): RawBuilder<unknown> => sql`least(
    ${margin},
    ${margin} * ${circleChord} / sqrt(max_chord_squared) + ${sql.lit(PRIVACY_GRID_DEGREES)})`;
  return { lat: scaleMargin(RADIUS_MARGINS.lat), lng: scaleMargin(RADIUS_MARGINS.lng) };
}

/** The worker's matching open requests, with the distance to each one's privacy grid point. */
export function selectMatchingRequests(
  { now, userId }: Pick<QueryContext, 'now' | 'userId'>,
  { lat, lng }: Margins = RADIUS_MARGINS,
): RawBuilder<unknown> {
  return sql`(
    select requests.id, revision, ${GRID_CHORD_SQUARED} as chord_squared
    from worker_coverage join requests on ${IS_REQUEST_COVERED}
      and requests.lat between worker_coverage.lat - ${lat} and worker_coverage.lat + ${lat}
      and requests.lng between worker_coverage.lng - ${lng} and worker_coverage.lng + ${lng}
    where worker_id = ${userId} and ${isOpenAt(now)}
      and customer_id <> all(${selectExcludedUserIds(userId)}))`;
}

export interface NearestSearch {
  userId: string;
  now: Date;
  afterChordSquared: number;
  afterId: string;
}

export const FIRST_PAGE_CURSOR = { afterChordSquared: 0, afterId: NIL_ID };

export type NearestSearchColumns = { [Key in keyof NearestSearch]: RawBuilder<NearestSearch[Key]> };

export type NearestRequest = [id: string, revision: number, chordSquared: number];

/** Aggregates the first rows of `matches`, by distance and then id, as `nearest_requests`. */
export function selectNearestPage(matches: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`(
    select count(*) as request_count, coalesce(
      json_agg(json_build_array(id, revision, chord_squared) order by chord_squared, id), '[]'
    ) as nearest_requests
    from (${matches} order by chord_squared, id limit ${sql.lit(PAGE_FETCH_COUNT)}) as nearest)`;
}

/** The page of `selectMatchingRequests` that follows the search's cursor. */
export function selectNearestRequests(search: NearestSearchColumns): RawBuilder<NearestRequest[]> {
  const circleChord = sql`(sqrt(${search.afterChordSquared}) + step_chord)`;
  const matchesInCircle = sql`
    select * from ${selectMatchingRequests(search, selectCircleMargins(circleChord))} as matches
    where chord_squared <= ${circleChord} * ${circleChord}
      and (chord_squared, id) > (${search.afterChordSquared}, ${search.afterId})`;
  return sql`(
    select nearest_requests
    from unnest(array[${sql.join(STEP_CHORDS)}]::float8[]) with ordinality as steps (step_chord, step),
      lateral ${selectNearestPage(matchesInCircle)} as circle_page
    where request_count = ${sql.lit(PAGE_FETCH_COUNT)} or step = ${sql.lit(STEP_CHORDS.length)}
    order by step limit 1)`;
}
