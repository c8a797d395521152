import type { Coordinates, RequestInput } from '@jianglin/contract';

import { getDistrict } from '../core/districts';
import { convertToUnitVector, snapToPrivacyGrid } from '../matching/geometry';
import type { RequestRow } from './locking';

type Address = Pick<RequestInput, 'district' | 'lat' | 'lng'>;
type LocationColumns = Pick<
  RequestRow,
  'isApproximate' | 'lat' | 'lng' | 'x' | 'y' | 'z' | 'gridX' | 'gridY' | 'gridZ'
>;

/** Returns the address's own point, or else its district's centre. */
export function getRequestPoint({ district, lat, lng }: Address): Coordinates {
  if (lat !== null && lng !== null) return { lat, lng };
  const centre = getDistrict(district);
  return { lat: centre.lat, lng: centre.lng };
}

export function createLocationColumns(address: Address): LocationColumns {
  const point = getRequestPoint(address);
  const gridVector = convertToUnitVector(snapToPrivacyGrid(point));
  return {
    isApproximate: address.lat === null,
    ...point,
    ...convertToUnitVector(point),
    gridX: gridVector.x,
    gridY: gridVector.y,
    gridZ: gridVector.z,
  };
}
