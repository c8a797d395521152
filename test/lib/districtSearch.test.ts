import { listDistricts } from '@jianglin/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { searchDistricts } from '@/lib/search/districtSearch';

function searchNames(text) {
  return searchDistricts(text).map((district) => district.cityShortName + district.name);
}

test.each([
  '朝阳',
  '北京朝阳',
  '北京市 朝阳区',
  '北京chaoyang',
  'chaoyang',
  ' Chao Yang ',
  'cháoyáng',
  'beijingchaoy',
  'bjcy',
  'ＢＪ　ＣＹ',
  'Chaoyang District, Beijing',
  '北京\u200b朝阳',
])('"%s" ranks Chaoyang in Beijing first', (text) => {
  expect(searchNames(text)[0]).toBe('北京朝阳区');
});

test.each([
  ['sh', '上海'],
  ['sz', '深圳'],
  ['xian', '西安'],
  ['Xi’an', '西安'],
  ['lvliang', '吕梁'],
  ['Lüliang', '吕梁'],
  ['harbin', '哈尔滨'],
  ['haerbin', '哈尔滨'],
  ['inner mongolia', '呼和浩特'],
  ['延边州', '延边'],
])('"%s" ranks the districts of %s first', (text, expected) => {
  expect(searchDistricts(text)[0].cityShortName).toBe(expected);
});

test('a repeated name returns each of its districts', () => {
  expect(searchNames('鼓楼')).toEqual(['南京鼓楼区', '福州鼓楼区', '徐州鼓楼区', '开封鼓楼区']);
});

test('a match inside a name ranks after a whole name', () => {
  expect(searchNames('西湖')).toEqual(['杭州西湖区', '南昌西湖区', '武汉东西湖区']);
});

test('a pasted address returns only its district', () => {
  expect(searchNames('浙江省杭州市西湖区文三路 138 号')).toEqual(['杭州西湖区']);
});

test('a broad query returns at most 50 districts', () => {
  expect(searchDistricts('s')).toHaveLength(50);
});

test.each(['', '  ', '.*', '😭', 'zzzzz'])('"%s" returns nothing', (text) => {
  expect(searchDistricts(text)).toEqual([]);
});

test.each([
  ['Chinese', (district) => district.cityName + district.name],
  ['pinyin', (district) => `${district.cityPinyin} ${district.pinyin}`],
  ['English', (district) => `${district.nameEn}, ${district.cityNameEn}`],
])('any district is found by its name and city in %s', (_spelling, formatQuery) => {
  fc.assert(
    fc.property(fc.constantFrom(...listDistricts()), (district) => {
      expect(searchDistricts(formatQuery(district))).toContain(district);
    }),
    { seed: 1, numRuns: 200 },
  );
});
