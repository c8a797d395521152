import { areaList } from '@vant/area-data';

export interface Division {
  code: string;
  name: string;
}

export interface County extends Division {
  city: Division;
  province: Division;
}

/** Codes from 710000 up are outside mainland China. */
const MAINLAND_CODE_PATTERN = /^[1-6]/;
/** County codes that end in 7x or 9x are development zones, not divisions. */
const DEVELOPMENT_ZONE_CODE_PATTERN = /[79]\d$/;

const EXCLUDED_CODES = new Set([
  '320112', // 江北新区, a development zone
  '321150', // 镇江新区, a development zone
  '320611', // 港闸区, merged into 崇川区
  '350402', // 梅列区, merged into 三元区
  '370634', // 长岛县, merged into 蓬莱区
]);

/** 东莞, 中山, 儋州 and 嘉峪关 have no counties; the source lists their townships instead. */
const UNDIVIDED_CITY_CODES = ['441900', '442000', '460400', '620200'];

function getDivision(names: Record<string, string>, code: string): Division {
  const name = names[code];
  if (!name) throw new Error(`@vant/area-data has no division with code ${code}`);
  return { code, name };
}

export function getPrefectureCode(code: string): string {
  // Chongqing's counties are coded under a second, nominal prefecture.
  return code.startsWith('50') ? '500100' : `${code.slice(0, 4)}00`;
}

function createCounty(division: Division): County {
  const isProvinceAdministered = division.code.slice(2, 4) === '90';
  return {
    ...division,
    city: isProvinceAdministered
      ? division
      : getDivision(areaList.city_list, getPrefectureCode(division.code)),
    province: getDivision(areaList.province_list, `${division.code.slice(0, 2)}0000`),
  };
}

function isMainlandCounty(code: string): boolean {
  return (
    MAINLAND_CODE_PATTERN.test(code) &&
    !DEVELOPMENT_ZONE_CODE_PATTERN.test(code) &&
    !EXCLUDED_CODES.has(code) &&
    !UNDIVIDED_CITY_CODES.includes(getPrefectureCode(code))
  );
}

/** Returns mainland China's county-level divisions in code order. */
export function listCounties(): County[] {
  const counties = Object.keys(areaList.county_list)
    .filter(isMainlandCounty)
    .map((code) => getDivision(areaList.county_list, code));
  const undividedCities = UNDIVIDED_CITY_CODES.map((code) => getDivision(areaList.city_list, code));
  return [...counties, ...undividedCities]
    .map(createCounty)
    .sort((first, second) => first.code.localeCompare(second.code));
}
