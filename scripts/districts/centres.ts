import { getDistanceKm, type Coordinates } from '../../contract/src/geo';
import { getPrefectureCode, type County } from './divisions';
import { deriveNames } from './names';
import { GEONAMES_KEYS, PREDECESSOR_CODES, PREDECESSOR_PREFECTURE_CODES } from './overrides';
import { loadAmapPoints, loadGeoNamesPoints, type AmapPoint, type GeoNamesPoint } from './sources';

export interface LocatedCounty extends County {
  centre: Coordinates;
}

/** GeoNames records with one key that are farther apart than this are different places. */
const MAX_DUPLICATE_DISTANCE_KM = 8;
const MAX_NEIGHBOUR_DISTANCE_KM = 130;
const MAX_SPARSE_NEIGHBOUR_DISTANCE_KM = 400;
/** Inner Mongolia, Heilongjiang, Sichuan, Tibet, Gansu, Qinghai and Xinjiang. */
const SPARSE_PROVINCE_CODES = [
  '150000',
  '230000',
  '510000',
  '540000',
  '620000',
  '630000',
  '650000',
];

/** Matches by name within the prefecture: codes get reassigned, and names repeat across cities. */
function findAmapPoint(county: County, points: AmapPoint[]): AmapPoint | undefined {
  const predecessorCode = PREDECESSOR_CODES[county.code];
  if (predecessorCode) return points.find((point) => point.code === predecessorCode);

  const currentPrefectureCode = getPrefectureCode(county.code);
  const prefectureCode =
    PREDECESSOR_PREFECTURE_CODES[currentPrefectureCode] ?? currentPrefectureCode;
  const candidates = points.filter((point) => getPrefectureCode(point.code) === prefectureCode);
  const { shortName } = deriveNames(county.name);
  return (
    candidates.find((point) => point.name === county.name) ??
    candidates.find((point) => point.name.startsWith(shortName))
  );
}

function findGeoNamesPoint(key: string, points: GeoNamesPoint[]): GeoNamesPoint | undefined {
  const [match, ...duplicates] = points.filter((point) => point.key === key);
  if (
    match &&
    duplicates.some((other) => getDistanceKm(match, other) > MAX_DUPLICATE_DISTANCE_KM)
  ) {
    throw new Error(`GeoNames key ${key} names more than one place`);
  }
  return match;
}

export function locateCounties(counties: County[]): LocatedCounty[] {
  const amapPoints = loadAmapPoints();
  const geoNamesPoints = loadGeoNamesPoints();
  return counties.map((county) => {
    const geoNamesKey = GEONAMES_KEYS[county.code];
    const centre = geoNamesKey
      ? findGeoNamesPoint(geoNamesKey, geoNamesPoints)
      : findAmapPoint(county, amapPoints);
    if (!centre)
      throw new Error(
        `No source has a point for ${county.code} ${county.name}; add it to overrides.ts`,
      );
    return { ...county, centre };
  });
}

/** Throws if a centre is implausibly far from every other centre of its prefecture. */
export function assertCentresNearPrefectures(counties: LocatedCounty[]): void {
  for (const county of counties) {
    const distancesKm = counties
      .filter((other) => other !== county && other.city.code === county.city.code)
      .map((other) => getDistanceKm(county.centre, other.centre));
    const limitKm = SPARSE_PROVINCE_CODES.includes(county.province.code)
      ? MAX_SPARSE_NEIGHBOUR_DISTANCE_KM
      : MAX_NEIGHBOUR_DISTANCE_KM;
    if (distancesKm.length > 0 && Math.min(...distancesKm) > limitKm) {
      throw new Error(
        `${county.code} ${county.name} is over ${limitKm} km from the rest of ${county.city.name}`,
      );
    }
  }
}
