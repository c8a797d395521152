import { countCharacters, LANGUAGES, LIMITS } from '@jianglin/contract';
import { pinyin } from 'pinyin-pro';
import { expect, test } from 'vitest';

import { CONTENT_BY_GROUP_KEY } from '@/data/trades/groupContent';
import { getKeywordSyllables } from '@/data/trades/keywordPinyin';
import {
  getGroupIcon,
  getTradeHazard,
  getTradeIcon,
  listGroupKeywords,
  listSymptomPhrases,
  listTradeKeywords,
} from '@/data/trades/tradeContent';

import { createTestCatalogue } from './testCatalogue';

const { groups } = createTestCatalogue();
const trades = groups.flatMap((group) =>
  group.trades.map((trade) => ({ ...trade, groupKey: group.key })),
);

test("content exists for exactly the catalogue's groups", () => {
  expect(Object.keys(CONTENT_BY_GROUP_KEY)).toEqual(groups.map((group) => group.key));
});

test.each(groups)('$key has content for exactly its specific trades', (group) => {
  const catchAllKey = group.trades.find((trade) => trade.isCatchAll).key;
  const contentKeys = Object.keys(CONTENT_BY_GROUP_KEY[group.key].trades);
  expect(new Set([...contentKeys, catchAllKey])).toEqual(
    new Set(group.trades.map((trade) => trade.key)),
  );
});

test('every trade has three to five symptom phrases', () => {
  const invalidTrades = trades.filter(({ groupKey, key }) => {
    const phraseCount = listSymptomPhrases(groupKey, key, 'zh').length;
    return phraseCount < 3 || phraseCount > 5;
  });
  expect(invalidTrades).toEqual([]);
});

test.each(LANGUAGES)('every symptom phrase in %s is long enough to publish alone', (language) => {
  const shortPhrases = trades
    .flatMap(({ groupKey, key }) => listSymptomPhrases(groupKey, key, language))
    .filter((phrase) => countCharacters(phrase) < LIMITS.descriptionLength.min);
  expect(shortPhrases).toEqual([]);
});

test('keywordPinyin.ts has a valid reading for every character of the Chinese keywords', () => {
  const keywords = trades.flatMap(({ groupKey, key }) => [
    ...listGroupKeywords(groupKey, 'zh'),
    ...listTradeKeywords(groupKey, key, 'zh'),
  ]);
  const invalidCharacters = [...new Set(keywords.join(''))].filter((character) => {
    const readings = pinyin(character, {
      toneType: 'none',
      v: true,
      type: 'array',
      multiple: true,
    });
    return !readings.includes(getKeywordSyllables(character)[0]);
  });
  expect(invalidCharacters).toEqual([]);
});

test.each([
  ['water_repair', 'tap_repair', 'leak'],
  ['water_repair', 'pressure_test', null],
  ['electrical_repair', null, 'electric'],
  ['appliance_repair', 'boiler_repair', 'gas'],
  ['home_cleaning', 'daily_cleaning', null],
])('the hazard of %s / %s is %s', (groupKey, tradeKey, expected) => {
  expect(getTradeHazard(groupKey, tradeKey)).toBe(expected);
});

test("an operator-added trade has its group's icon", () => {
  expect(getTradeIcon('locks', null)).toBe(getGroupIcon('locks'));
});

test('a group that this release does not know has the generic icon', () => {
  expect(getTradeIcon('pest_control', 'termites')).toBe('tools');
});
