import rows from './districtRows.json';

/** A county-level division of mainland China. */
export interface District {
  /** The 6-digit GB/T 2260 code. */
  code: string;
  name: string;
  /** `name` without its ethnic groups and administrative suffix: 朝阳 for 朝阳区. */
  shortName: string;
  nameEn: string;
  /** One toneless syllable per character of `name`, separated by spaces, with v for ü. */
  pinyin: string;
  /** Equals `code` where the district is a whole city, such as 东莞市 or 仙桃市. */
  cityCode: string;
  cityName: string;
  cityShortName: string;
  cityNameEn: string;
  cityPinyin: string;
  provinceCode: string;
  provinceName: string;
  provinceShortName: string;
  provinceNameEn: string;
  provincePinyin: string;
  /** The centre, in WGS-84. */
  lat: number;
  lng: number;
}

type Division = Pick<District, 'code' | 'name' | 'shortName' | 'nameEn' | 'pinyin'>;

// Rows stay strings until they are asked for, so loading this module parses nothing. A row is
// `code|name|shortName|nameEn|pinyin`, and a district's row continues with `|cityCode|lat|lng`.
const FIELD_SEPARATOR = '|';
const CODE_LENGTH = 6;

const parentsByCode = new Map<string, Division>();
const districtsByCode = new Map<string, District>();
let allDistricts: District[] | undefined;

function findRow(table: string[], code: string): string | undefined {
  return code.length === CODE_LENGTH ? table.find((row) => row.startsWith(code)) : undefined;
}

function parseDivision(fields: string[]): Division {
  const [code = '', name = '', shortName = '', nameEn = '', pinyin = ''] = fields;
  return { code, name, shortName, nameEn, pinyin };
}

function getParent(table: string[], code: string): Division {
  const cached = parentsByCode.get(code);
  if (cached) return cached;
  const row = findRow(table, code);
  if (!row) throw new Error(`districtRows.json has no city or province with code ${code}`);
  const parent = parseDivision(row.split(FIELD_SEPARATOR));
  parentsByCode.set(code, parent);
  return parent;
}

function parseDistrict(row: string): District {
  const fields = row.split(FIELD_SEPARATOR);
  const division = parseDivision(fields);
  const [cityCode = '', lat, lng] = fields.slice(-3);
  const city = getParent(rows.cities, cityCode);
  const province = getParent(rows.provinces, `${division.code.slice(0, 2)}0000`);
  return {
    ...division,
    cityCode,
    cityName: city.name,
    cityShortName: city.shortName,
    cityNameEn: city.nameEn,
    cityPinyin: city.pinyin,
    provinceCode: province.code,
    provinceName: province.name,
    provinceShortName: province.shortName,
    provinceNameEn: province.nameEn,
    provincePinyin: province.pinyin,
    lat: Number(lat),
    lng: Number(lng),
  };
}

export function findDistrict(code: string): District | undefined {
  const cached = districtsByCode.get(code);
  if (cached) return cached;
  const row = findRow(rows.districts, code);
  if (!row) return undefined;
  const district = parseDistrict(row);
  districtsByCode.set(code, district);
  return district;
}

/** Returns every district in code order. Callers share the array and must not mutate it. */
export function listDistricts(): District[] {
  allDistricts ??= rows.districts.map(parseDistrict);
  return allDistricts;
}
