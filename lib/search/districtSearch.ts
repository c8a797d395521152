import { listDistricts, type District } from '@jianglin/contract';

import {
  createPlace,
  getMatchCost,
  NO_MATCH_COST,
  UNMATCHED_CHARACTER_COST,
  type Place,
} from './placeMatching';
import { compactText } from './searchText';

interface IndexEntry {
  district: District;
  /** The district, its city and its province. */
  places: Place[];
  cityRank: number;
}

interface Match {
  entry: IndexEntry;
  cost: number;
}

const MAX_RESULT_COUNT = 50;
/** A match inside a name (左旗) ranks after every match that starts at the beginning of one. */
const INFIX_COST = UNMATCHED_CHARACTER_COST - 1;

/** Breaks ties between equal matches, so that 朝阳 is Beijing's first and "sz" is Shenzhen. */
const MAJOR_CITIES = (
  '北京 上海 深圳 广州 成都 杭州 重庆 武汉 苏州 西安 南京 长沙 天津 郑州 东莞 青岛 昆明 宁波 合肥 佛山 ' +
  '沈阳 济南 无锡 厦门 福州 温州 哈尔滨 石家庄 南宁 长春 南昌 贵阳 太原 中山 大连 泉州 常州 珠海 ' +
  '惠州 汕头 乌鲁木齐 兰州 海口 呼和浩特 银川 西宁 拉萨'
).split(' ');

let searchIndex: IndexEntry[] | undefined;

function getCityRank(cityShortName: string): number {
  const rank = MAJOR_CITIES.indexOf(cityShortName);
  return rank === -1 ? MAJOR_CITIES.length : rank;
}

function createCityEntry(district: District): Omit<IndexEntry, 'district'> {
  const { cityName, cityShortName, cityNameEn, cityPinyin } = district;
  const { provinceName, provinceShortName, provinceNameEn, provincePinyin } = district;
  return {
    places: [
      createPlace(cityName, cityShortName, cityNameEn, cityPinyin),
      createPlace(provinceName, provinceShortName, provinceNameEn, provincePinyin),
    ],
    cityRank: getCityRank(cityShortName),
  };
}

function buildIndex(): IndexEntry[] {
  const cityEntries = new Map<string, Omit<IndexEntry, 'district'>>();
  return listDistricts().map((district) => {
    const city = cityEntries.get(district.cityCode) ?? createCityEntry(district);
    cityEntries.set(district.cityCode, city);
    const place = createPlace(district.name, district.shortName, district.nameEn, district.pinyin);
    return { district, places: [place, ...city.places], cityRank: city.cityRank };
  });
}

function findMatches(query: string): Match[] {
  searchIndex ??= buildIndex();
  const matches: Match[] = [];
  for (const entry of searchIndex) {
    const infixCost = entry.district.name.includes(query) ? INFIX_COST : NO_MATCH_COST;
    const cost = Math.min(getMatchCost(query, entry.places), infixCost);
    if (cost < NO_MATCH_COST) matches.push({ entry, cost });
  }
  return matches;
}

/**
 * Returns the districts that match `text`, best first. It reads Chinese, pinyin, initials and
 * English, and any combination of province, city and district. Blank text matches nothing.
 */
export function searchDistricts(text: string): District[] {
  const query = compactText(text);
  if (!query) return [];

  const matches = findMatches(query).sort(
    (first, second) => first.cost - second.cost || first.entry.cityRank - second.entry.cityRank,
  );
  // Drop matches that leave more of the query unread than the best one does.
  const unmatchedCount = Math.floor((matches[0]?.cost ?? 0) / UNMATCHED_CHARACTER_COST);
  return matches
    .filter((match) => match.cost < (unmatchedCount + 1) * UNMATCHED_CHARACTER_COST)
    .slice(0, MAX_RESULT_COUNT)
    .map((match) => match.entry.district);
}
