import tables from './districtRows.json';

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

/**
 * Rows stay strings until they are asked for, so loading this module parses nothing. A row is
 * `code|nameEn|pinyin|shortNameLength`, and a district's row continues with `|cityCode|lat|lng`.
 * The Chinese names are kept apart, in row order, because one Chinese character in a row would
 * make Hermes store the whole row as UTF-16 and double its size.
 */
interface Table {
  names: string;
  rows: string[];
}

interface TableReader<Entry> {
  findEntry: (code: string) => Entry | undefined;
  listEntries: () => Entry[];
}

const SEPARATOR = '|';
const CODE_LENGTH = 6;

function createTableReader<Entry>(
  table: Table,
  parseRow: (name: string, fields: string[]) => Entry,
): TableReader<Entry> {
  const entriesByCode = new Map<string, Entry>();
  let names: string[] | undefined;
  let allEntries: Entry[] | undefined;

  function readRow(row: string, index: number): Entry {
    names ??= table.names.split(SEPARATOR);
    const code = row.slice(0, CODE_LENGTH);
    const entry = entriesByCode.get(code) ?? parseRow(names[index] ?? '', row.split(SEPARATOR));
    entriesByCode.set(code, entry);
    return entry;
  }

  function scanRows(code: string): Entry | undefined {
    if (code.length !== CODE_LENGTH) return undefined;
    const index = table.rows.findIndex((row) => row.startsWith(code));
    const row = table.rows[index];
    return row === undefined ? undefined : readRow(row, index);
  }

  return {
    findEntry: (code) => entriesByCode.get(code) ?? scanRows(code),
    listEntries: () => (allEntries ??= table.rows.map(readRow)),
  };
}

const provinces = createTableReader(tables.provinces, parseDivision);
const cities = createTableReader(tables.cities, parseDivision);
const districts = createTableReader(tables.districts, parseDistrict);

function parseDivision(name: string, fields: string[]): Division {
  const [code = '', nameEn = '', pinyin = '', shortNameLength] = fields;
  return { code, name, shortName: name.slice(0, Number(shortNameLength)), nameEn, pinyin };
}

function parseDistrict(name: string, fields: string[]): District {
  const { code, shortName, nameEn, pinyin } = parseDivision(name, fields);
  const [cityCode = '', lat, lng] = fields.slice(-3);
  const city = cities.findEntry(cityCode);
  const province = provinces.findEntry(`${code.slice(0, 2)}0000`);
  if (!city || !province) throw new Error(`District ${code} has no city or province row`);
  return {
    code,
    name,
    shortName,
    nameEn,
    pinyin,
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
  return districts.findEntry(code);
}

/** Returns every district in code order. Callers share the array and must not mutate it. */
export function listDistricts(): District[] {
  return districts.listEntries();
}
