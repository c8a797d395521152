import { compactText, getInitials, hasChinese, listPinyinSpellings } from './searchText';

/** The name of one province, city or district. */
export interface Place {
  name: string;
  shortName: string;
  nameEn: string;
  pinyin: string;
  /** The first character of each spelling, which rules out most places without building them. */
  firstCharacters: string;
  spellings?: Spelling[];
}

interface Spelling {
  text: string;
  cost: number;
}

// A match's cost is the sum of these; the lowest cost ranks first.
const INITIALS_COST = 1;
const PREFIX_COST = 2;
const ADDITIONAL_PLACE_COST = 3;
/** Per character left over after a Chinese name, such as the street of a pasted address. */
export const UNMATCHED_CHARACTER_COST = 100;
export const NO_MATCH_COST = Infinity;

export function createPlace(
  name: string,
  shortName: string,
  nameEn: string,
  pinyin: string,
): Place {
  const firstCharacters = name.charAt(0) + pinyin.charAt(0) + nameEn.charAt(0).toLowerCase();
  return { name, shortName, nameEn, pinyin, firstCharacters };
}

function createSpellings({ name, shortName, nameEn, pinyin }: Place): Spelling[] {
  const syllables = pinyin.split(' ');
  const readings = [syllables, syllables.slice(0, shortName.length)];
  const [properNameEn = nameEn] = nameEn.split(' ');
  const fullTexts = new Set([
    name,
    shortName,
    // The everyday abbreviation: 延边州 for 延边朝鲜族自治州.
    shortName + name.slice(shortName.length).slice(-1),
    compactText(nameEn),
    compactText(properNameEn),
    ...readings.flatMap(listPinyinSpellings).map((reading) => reading.join('')),
  ]);
  return [
    ...[...fullTexts].map((text) => ({ text, cost: 0 })),
    ...readings.map((reading) => ({ text: getInitials(reading).join(''), cost: INITIALS_COST })),
  ];
}

function getSpellingCost(query: string, spelling: Spelling, otherPlaces: Place[]): number {
  if (query === spelling.text) return spelling.cost;
  if (spelling.text.startsWith(query)) return spelling.cost + PREFIX_COST;
  if (!query.startsWith(spelling.text)) return NO_MATCH_COST;

  const remainder = query.slice(spelling.text.length);
  return Math.min(
    spelling.cost + ADDITIONAL_PLACE_COST + getMatchCost(remainder, otherPlaces),
    hasChinese(spelling.text) ? remainder.length * UNMATCHED_CHARACTER_COST : NO_MATCH_COST,
  );
}

/**
 * Returns the lowest cost of reading the compacted `query` as names of `places`, in any order and
 * each at most once. The last name may be incomplete.
 */
export function getMatchCost(query: string, places: Place[]): number {
  const firstCharacter = query.charAt(0);
  let lowestCost = NO_MATCH_COST;
  for (const place of places) {
    if (!place.firstCharacters.includes(firstCharacter)) continue;
    const otherPlaces = places.filter((other) => other !== place);
    place.spellings ??= createSpellings(place);
    for (const spelling of place.spellings) {
      lowestCost = Math.min(lowestCost, getSpellingCost(query, spelling, otherPlaces));
    }
  }
  return lowestCost;
}
