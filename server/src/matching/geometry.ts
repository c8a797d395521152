import { convertToRadians, type Coordinates, EARTH_RADIUS_KM } from '@jianglin/contract';

/*
 * Points are stored as unit vectors. The squared chord between two of them equals four times the
 * haversine of their angle, so comparing chords is exact and needs no trigonometry for each row.
 */

export const PRIVACY_GRID_DEGREES = 0.005;
/** Keeps a point on the circle inside the bounding box despite rounding. */
const MARGIN_TOLERANCE_DEGREES = 1e-9;

export function convertToUnitVector({ lat, lng }: Coordinates): {
  x: number;
  y: number;
  z: number;
} {
  const latitude = convertToRadians(lat);
  const longitude = convertToRadians(lng);
  return {
    x: Math.cos(latitude) * Math.cos(longitude),
    y: Math.cos(latitude) * Math.sin(longitude),
    z: Math.sin(latitude),
  };
}

export function convertKmToChordSquared(distanceKm: number): number {
  return 4 * Math.sin(distanceKm / EARTH_RADIUS_KM / 2) ** 2;
}

export function convertChordSquaredToKm(chordSquared: number): number {
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(chordSquared) / 2);
}

/** Returns half the height and width, in degrees, of the box around a circle. */
export function getBoundingMargins(
  lat: number,
  radiusKm: number,
): { latMargin: number; lngMargin: number } {
  const latitudeAngle = radiusKm / EARTH_RADIUS_KM;
  const longitudeAngle = Math.asin(Math.sin(latitudeAngle) / Math.cos(convertToRadians(lat)));
  return {
    latMargin: latitudeAngle / convertToRadians(1) + MARGIN_TOLERANCE_DEGREES,
    lngMargin: longitudeAngle / convertToRadians(1) + MARGIN_TOLERANCE_DEGREES,
  };
}

/** A distance to another person is measured to this point, so it cannot locate their home. */
export function snapToPrivacyGrid({ lat, lng }: Coordinates): Coordinates {
  return {
    lat: Math.round(lat / PRIVACY_GRID_DEGREES) * PRIVACY_GRID_DEGREES,
    lng: Math.round(lng / PRIVACY_GRID_DEGREES) * PRIVACY_GRID_DEGREES,
  };
}

export function roundDistanceKm(distanceKm: number): number {
  return Math.round(distanceKm * 10) / 10;
}
