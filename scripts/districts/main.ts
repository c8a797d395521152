import { writeFileSync } from 'node:fs';
import { assertCentresNearPrefectures, locateCounties, type LocatedCounty } from './centres';
import { listCounties, type Division } from './divisions';
import { deriveNames } from './names';

const OUTPUT_URL = new URL('../../contract/src/districts/districtRows.json', import.meta.url);
/** Four decimal places are about 10 m. */
const COORDINATE_DECIMALS = 4;

interface Table {
  names: string;
  rows: string[];
}

function formatDivisionRow({ code, name }: Division): string {
  const { shortName, nameEn, pinyin } = deriveNames(name);
  return [code, nameEn, pinyin, shortName.length].join('|');
}

function formatDistrictRow(county: LocatedCounty): string {
  const lat = county.centre.lat.toFixed(COORDINATE_DECIMALS);
  const lng = county.centre.lng.toFixed(COORDINATE_DECIMALS);
  return [formatDivisionRow(county), county.city.code, lat, lng].join('|');
}

/** Builds the layout that contract/src/districts/districts.ts describes, one row per code. */
function createTable<Entry extends Division>(
  entries: Entry[],
  formatRow: (entry: Entry) => string,
): Table {
  const uniqueEntries = [...new Map(entries.map((entry) => [entry.code, entry])).values()];
  return {
    names: uniqueEntries.map((entry) => entry.name).join('|'),
    rows: uniqueEntries.map(formatRow),
  };
}

const counties = locateCounties(listCounties());
assertCentresNearPrefectures(counties);

const provinces = counties.map((county) => county.province);
const cities = counties.map((county) => county.city);
const tables = {
  provinces: createTable(provinces, formatDivisionRow),
  cities: createTable(cities, formatDivisionRow),
  districts: createTable(counties, formatDistrictRow),
};
writeFileSync(OUTPUT_URL, `${JSON.stringify(tables, null, 1)}\n`);
console.log(`Wrote ${counties.length} districts`);
