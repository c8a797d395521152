import { writeFileSync } from 'node:fs';
import { assertCentresNearPrefectures, locateCounties, type LocatedCounty } from './centres';
import { listCounties, type Division } from './divisions';
import { deriveNames } from './names';

const OUTPUT_URL = new URL('../../contract/src/districts/districtRows.json', import.meta.url);
/** Four decimal places are about 10 m. */
const COORDINATE_DECIMALS = 4;

function formatDivisionRow({ code, name }: Division): string {
  const { shortName, nameEn, pinyin } = deriveNames(name);
  return [code, name, shortName, nameEn, pinyin].join('|');
}

function formatDistrictRow(county: LocatedCounty): string {
  const lat = county.centre.lat.toFixed(COORDINATE_DECIMALS);
  const lng = county.centre.lng.toFixed(COORDINATE_DECIMALS);
  return [formatDivisionRow(county), county.city.code, lat, lng].join('|');
}

const counties = locateCounties(listCounties());
assertCentresNearPrefectures(counties);

const table = {
  provinces: [...new Set(counties.map((county) => formatDivisionRow(county.province)))],
  cities: [...new Set(counties.map((county) => formatDivisionRow(county.city)))],
  districts: counties.map(formatDistrictRow),
};
writeFileSync(OUTPUT_URL, `${JSON.stringify(table, null, 1)}\n`);
console.log(
  `Wrote ${table.districts.length} districts in ${table.cities.length} cities and ${table.provinces.length} provinces`,
);
