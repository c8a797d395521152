import { findDistrict, type Coordinates, type District } from '@jianglin/contract';
import { findNearestDistricts } from './search/nearestDistricts';

const CANDIDATE_COUNT = 6;
/** How much farther than the nearest centre the centre of the containing district may be. */
const CANDIDATE_MARGIN_KM = 25;
/** A fix farther than this from every centre is treated as outside mainland China. */
const MAX_CENTRE_DISTANCE_KM = 200;

/** A district, and optionally a device fix inside it. */
export interface Place {
  /** Empty until one is chosen. */
  district: string;
  lat: number | null;
  lng: number | null;
}

export function getPlaceFix({ lat, lng }: Place): Coordinates | undefined {
  return lat === null || lng === null ? undefined : { lat, lng };
}

/** Returns the fix, or else the district's centre. */
export function getPlaceCoordinates(place: Place): Coordinates | undefined {
  return getPlaceFix(place) ?? findDistrict(place.district);
}

/** Returns the districts that may contain `fix`, nearest first. The list has no boundaries. */
export function listCandidateDistricts(fix: Coordinates): District[] {
  const neighbours = findNearestDistricts(fix, CANDIDATE_COUNT);
  const nearestKm = Math.min(...neighbours.map(({ distanceKm }) => distanceKm));
  const maxDistanceKm = Math.min(nearestKm + CANDIDATE_MARGIN_KM, MAX_CENTRE_DISTANCE_KM);
  return neighbours
    .filter(({ distanceKm }) => distanceKm <= maxDistanceKm)
    .map(({ district }) => district);
}

export function isFixInDistrict(fix: Coordinates, districtCode: string): boolean {
  return listCandidateDistricts(fix).some(({ code }) => code === districtCode);
}
