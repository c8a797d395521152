import { getDistanceKm, listDistricts, type Coordinates, type District } from '@jianglin/contract';

export interface NearbyDistrict {
  district: District;
  distanceKm: number;
}

/**
 * Returns the `count` districts whose centres are nearest to `point`, nearest first. The first is
 * not always the district that contains `point`, so the user must confirm the choice.
 */
export function findNearestDistricts(point: Coordinates, count: number): NearbyDistrict[] {
  let nearest: NearbyDistrict[] = [];
  for (const district of listDistricts()) {
    const distanceKm = getDistanceKm(point, district);
    if (distanceKm < (nearest[count - 1]?.distanceKm ?? Infinity)) {
      nearest = [...nearest, { district, distanceKm }]
        .sort((first, second) => first.distanceKm - second.distanceKm)
        .slice(0, count);
    }
  }
  return nearest;
}
