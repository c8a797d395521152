import { listDistricts, type District } from '@jianglin/contract';

/** A province or a city. */
export interface Region {
  code: string;
  name: string;
  nameEn: string;
}

/** Relies on `districts` being in code order, which keeps each region's districts adjacent. */
function keepFirstOfEach(districts: District[], field: 'provinceCode' | 'cityCode'): District[] {
  return districts.filter((district, index) => district[field] !== districts[index - 1]?.[field]);
}

/** Returns the provinces in the official order, which starts with Beijing. */
export function listProvinces(): Region[] {
  return keepFirstOfEach(listDistricts(), 'provinceCode').map((district) => ({
    code: district.provinceCode,
    name: district.provinceName,
    nameEn: district.provinceNameEn,
  }));
}

/** Returns a province's cities, capital first. A municipality such as Beijing has exactly one. */
export function listCities(provinceCode: string): Region[] {
  const districts = listDistricts().filter((district) => district.provinceCode === provinceCode);
  return keepFirstOfEach(districts, 'cityCode').map((district) => ({
    code: district.cityCode,
    name: district.cityName,
    nameEn: district.cityNameEn,
  }));
}

export function listCityDistricts(cityCode: string): District[] {
  return listDistricts().filter((district) => district.cityCode === cityCode);
}
