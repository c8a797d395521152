import { expect, test } from 'vitest';

import { isFixInDistrict, listCandidateDistricts } from '@/lib/place';

test.each([
  ['Wensan Road in Xihu', { lat: 30.2741, lng: 120.1302 }, '330106'],
  ['Pudong Airport in Pudong', { lat: 31.1443, lng: 121.8083 }, '310115'],
  ['the Summer Palace in Haidian', { lat: 39.9999, lng: 116.2755 }, '110108'],
])('a fix is accepted at %s', (_name, fix, districtCode) => {
  expect(isFixInDistrict(fix, districtCode)).toBe(true);
});

test('a fix in central Hangzhou is not accepted for its outlying Fuyang', () => {
  expect(isFixInDistrict({ lat: 30.2741, lng: 120.1302 }, '330111')).toBe(false);
});

test('a fix in Seoul has no candidate district', () => {
  expect(listCandidateDistricts({ lat: 37.5665, lng: 126.978 })).toEqual([]);
});
