import { findDistrict, getDistanceKm, listDistricts } from '@jianglin/contract';
import { describe, expect, test } from 'vitest';

const districts = listDistricts();

function listNames(predicate) {
  return districts.filter(predicate).map((district) => district.name);
}

describe('findDistrict', () => {
  test('returns a district with its city and province', () => {
    expect(findDistrict('330106')).toMatchObject({
      code: '330106',
      name: '西湖区',
      nameEn: 'Xihu District',
      pinyin: 'xi hu qu',
      cityCode: '330100',
      cityName: '杭州市',
      cityNameEn: 'Hangzhou',
      provinceCode: '330000',
      provinceName: '浙江省',
      provinceNameEn: 'Zhejiang',
    });
  });

  test.each(['', '3301', '330100', '330000', '330106|', '999999', '810101', 'length'])(
    'returns undefined for "%s"',
    (code) => {
      expect(findDistrict(code)).toBeUndefined();
    },
  );
});

describe('the list', () => {
  test('has 2,855 districts in 31 provinces', () => {
    expect(districts).toHaveLength(2855);
    expect(new Set(districts.map((district) => district.provinceCode)).size).toBe(31);
  });

  test('has unique codes in ascending order', () => {
    const codes = districts.map((district) => district.code);
    expect(codes).toEqual([...new Set(codes)].sort());
  });

  test('has no development zone or township', () => {
    expect(listNames(({ name }) => /(开发区|高新区|工业园区|管理区|街道|镇)$/.test(name))).toEqual(
      [],
    );
  });

  test.each(['东莞市', '中山市', '儋州市', '嘉峪关市', '仙桃市', '石河子市'])(
    'has %s as one row',
    (name) => {
      expect(listNames((district) => district.cityName === name)).toEqual([name]);
    },
  );

  test("puts Chongqing's counties in the same city as its districts", () => {
    expect(findDistrict('500236').cityCode).toBe(findDistrict('500103').cityCode);
  });
});

describe('centres', () => {
  test("lie within China's bounding box", () => {
    expect(listNames(({ lat, lng }) => !(lat > 16 && lat < 54 && lng > 73 && lng < 135))).toEqual(
      [],
    );
  });

  test('are converted from GCJ-02, which is offset by about 500 m', () => {
    const gcj02Centre = { lat: 30.242404, lng: 120.169312 };
    const district = findDistrict('330102');
    expect(getDistanceKm(district, gcj02Centre)).toBeCloseTo(0.5, 1);
    expect(district.lng).toBeLessThan(gcj02Centre.lng);
  });

  test.each([
    ["Cangzhou's 新华区 apart from Shijiazhuang's", '130902', '130105', 150],
    ['漠河市 apart from 加格达奇区, which once had its code', '232701', '232761', 250],
    ['余杭区 apart from 临平区, which kept its seat', '330110', '330113', 25],
    ['光明区 apart from 宝安区, which has a village of that name', '440311', '440306', 15],
  ])('keep %s', (_description, code, otherCode, minDistanceKm) => {
    expect(getDistanceKm(findDistrict(code), findDistrict(otherCode))).toBeGreaterThan(
      minDistanceKm,
    );
  });
});

describe('names', () => {
  test('have one pinyin syllable per character', () => {
    expect(listNames(({ name, pinyin }) => pinyin.match(/[a-z]+/g).length !== name.length)).toEqual(
      [],
    );
  });

  test.each([
    ['六安市', "Lu'an"],
    ['蚌埠市', 'Bengbu'],
    ['东莞市', 'Dongguan'],
    ['重庆市', 'Chongqing'],
    ['长沙市', 'Changsha'],
    ['厦门市', 'Xiamen'],
    ['亳州市', 'Bozhou'],
    ['吕梁市', 'Lüliang'],
    ['哈尔滨市', 'Harbin'],
    ['延边朝鲜族自治州', 'Yanbian Prefecture'],
  ])('give the city %s as %s', (name, expected) => {
    expect(districts.find((district) => district.cityName === name).cityNameEn).toBe(expected);
  });

  test.each([
    ['番禺区', 'Panyu District'],
    ['涪陵区', 'Fuling District'],
    ['闵行区', 'Minhang District'],
    ['花都区', 'Huadu District'],
    ['万柏林区', 'Wanbailin District'],
    ['浦东新区', 'Pudong New Area'],
    ['单县', 'Shanxian County'],
    ['铅山县', 'Yanshan County'],
    ['蔚县', 'Yuxian County'],
    ['乐亭县', 'Laoting County'],
    ['乐清市', 'Yueqing'],
  ])('give the district %s as %s', (name, expected) => {
    expect(districts.find((district) => district.name === name).nameEn).toBe(expected);
  });
});
