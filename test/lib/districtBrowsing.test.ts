import { listDistricts } from '@jianglin/contract';
import { expect, test } from 'vitest';

import { listCities, listCityDistricts, listProvinces } from '@/lib/search/districtBrowsing';

test('browsing by province and city reaches every district once', () => {
  const reachedDistricts = listProvinces()
    .flatMap((province) => listCities(province.code))
    .flatMap((city) => listCityDistricts(city.code));
  expect(reachedDistricts).toEqual(listDistricts());
});

test('a province lists its capital first', () => {
  expect(listCities('330000')[0]).toEqual({ code: '330100', name: '杭州市', nameEn: 'Hangzhou' });
});

test('a municipality has one city', () => {
  expect(listCities('500000')).toHaveLength(1);
});
