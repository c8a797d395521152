import { LIMITS } from '@jianglin/contract';
import { type RawBuilder, sql } from 'kysely';

import type { QueryContext } from '../core/context';
import { PAGE_FETCH_COUNT } from '../db/pagination';
import { isOpenAt } from '../requests/columns';
import { IS_REQUEST_COVERED, selectChordSquared, selectExcludedUserIds } from './conditions';
import {
  convertChordSquaredToKm,
  convertKmToChordSquared,
  getLatMargin,
  PRIVACY_GRID_DEGREES,
} from './geometry';

/*
 * The search tries ever larger circles around the worker's base, and stops at the first that
 * holds a full page. Nothing outside a circle is nearer than what is inside, so the page is exact,
 * and its cost does not grow with the number of requests in the rest of the worker's radius.
 */

/** Distances beyond the cursor. The last takes in every match, even one snapped outwards. */
const SEARCH_STEPS_KM = [3, 7, 15, LIMITS.radiusKm.max + 1];

const GRID_CHORD_SQUARED = selectChordSquared({ x: sql`grid_x`, y: sql`grid_y`, z: sql`grid_z` });

type Margins = Record<'lat' | 'lng', RawBuilder<unknown>>;

const RADIUS_MARGINS: Margins = { lat: sql`lat_margin`, lng: sql`lng_margin` };

/**
 * A smaller circle fits in the radius's box scaled down. Circles hold grid points while the index
 * holds exact points, so the box is one grid cell wider.
 */
function scaleToCircle(margin: RawBuilder<unknown>): RawBuilder<unknown> {
  return sql`least(
    ${margin}, ${margin} * circle_lat_margin / lat_margin + ${sql.lit(PRIVACY_GRID_DEGREES)})`;
}

const CIRCLE_MARGINS: Margins = {
  lat: scaleToCircle(RADIUS_MARGINS.lat),
  lng: scaleToCircle(RADIUS_MARGINS.lng),
};

export interface NearestSearch {
  afterChordSquared: number;
  afterId: string;
  circleLatMargins: number[];
  circleChordsSquared: number[];
}

export function createNearestSearch(afterChordSquared: number, afterId: string): NearestSearch {
  const afterKm = convertChordSquaredToKm(afterChordSquared);
  const radiiKm = SEARCH_STEPS_KM.map((stepKm) => afterKm + stepKm);
  return {
    afterChordSquared,
    afterId,
    circleLatMargins: radiiKm.map(getLatMargin),
    circleChordsSquared: radiiKm.map(convertKmToChordSquared),
  };
}

/** The worker's matching open requests, with the distance to each one's privacy grid point. */
export function selectMatchingRequests(
  { now, userId }: QueryContext,
  { lat, lng }: Margins = RADIUS_MARGINS,
): RawBuilder<unknown> {
  return sql`(
    select requests.id, ${GRID_CHORD_SQUARED} as chord_squared
    from worker_coverage join requests on ${IS_REQUEST_COVERED}
      and requests.lat between worker_coverage.lat - ${lat} and worker_coverage.lat + ${lat}
      and requests.lng between worker_coverage.lng - ${lng} and worker_coverage.lng + ${lng}
    where worker_id = ${userId} and ${isOpenAt(now)}
      and customer_id <> all(${selectExcludedUserIds(userId)}))`;
}

/** The next page of `selectMatchingRequests`, by distance and then id. */
export function selectNearestRequests(
  search: QueryContext<NearestSearch>,
): RawBuilder<{ id: string; chordSquared: number }> {
  const fetchCount = sql.lit(PAGE_FETCH_COUNT);
  return sql`(
    select unnest(ids) as id, unnest(chords_squared) as chord_squared from (
      select ids, chords_squared
      from unnest(${search.circleLatMargins}::float8[], ${search.circleChordsSquared}::float8[])
          with ordinality as circles (circle_lat_margin, circle_chord_squared, step),
        lateral (
          select array_agg(id) as ids, array_agg(chord_squared) as chords_squared from (
            select * from ${selectMatchingRequests(search, CIRCLE_MARGINS)} as matches
            where chord_squared <= circle_chord_squared
              and (chord_squared, id) > (${search.afterChordSquared}, ${search.afterId})
            order by chord_squared, id limit ${fetchCount}) as nearest) as circle_page
      where cardinality(ids) = ${fetchCount} or step = ${sql.lit(SEARCH_STEPS_KM.length)}
      order by step limit 1) as first_full_page)`;
}
