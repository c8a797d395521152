import type { Catalogue, Language, Trade, TradeGroup } from '@jianglin/contract';

import { getKeywordSyllables } from '@/data/trades/keywordPinyin';
import { listGroupKeywords, listTradeKeywords } from '@/data/trades/tradeContent';

import { splitWords } from './searchText';
import { createChineseTerm, createEnglishTerm, type Term } from './termMatching';

export interface WeightedTerm {
  term: Term;
  weight: number;
}

export interface IndexedGroup {
  group: TradeGroup;
  names: WeightedTerm[];
  keywords: WeightedTerm[];
  trades: { trade: Trade; terms: WeightedTerm[] }[];
}

const TRADE_NAME_WEIGHT = 1.05;
const TRADE_KEYWORD_WEIGHT = 1;
const GROUP_NAME_WEIGHT = 0.8;
const GROUP_KEYWORD_WEIGHT = 0.6;
/** Subtracted per index in a keyword list; small enough only to break ties. */
const KEYWORD_INDEX_PENALTY = 0.001;

const indexesByCatalogue = new WeakMap<Catalogue, IndexedGroup[]>();

function createNameTerms(
  { name, nameEn, pinyin }: Trade | TradeGroup,
  weight: number,
): WeightedTerm[] {
  const terms = [createChineseTerm(name, splitWords(pinyin)), createEnglishTerm(nameEn)];
  return terms.map((term) => ({ term, weight }));
}

function createKeywordTerms(
  listKeywords: (language: Language) => string[],
  weight: number,
): WeightedTerm[] {
  const chineseTerms = listKeywords('zh').map((keyword) =>
    createChineseTerm(keyword, getKeywordSyllables(keyword)),
  );
  const englishTerms = listKeywords('en').map(createEnglishTerm);
  return [chineseTerms, englishTerms].flatMap((terms) =>
    terms.map((term, index) => ({ term, weight: weight - index * KEYWORD_INDEX_PENALTY })),
  );
}

function indexGroup(group: TradeGroup): IndexedGroup {
  return {
    group,
    names: createNameTerms(group, GROUP_NAME_WEIGHT),
    keywords: createKeywordTerms(
      (language) => listGroupKeywords(group.key, language),
      GROUP_KEYWORD_WEIGHT,
    ),
    trades: group.trades.map((trade) => ({
      trade,
      terms: [
        ...createNameTerms(trade, TRADE_NAME_WEIGHT),
        ...createKeywordTerms(
          (language) => listTradeKeywords(group.key, trade.key, language),
          TRADE_KEYWORD_WEIGHT,
        ),
      ],
    })),
  };
}

/** Returns the search terms of the active trades, built once per `catalogue` object. */
export function getTradeIndex(catalogue: Catalogue): IndexedGroup[] {
  const index = indexesByCatalogue.get(catalogue) ?? catalogue.groups.map(indexGroup);
  indexesByCatalogue.set(catalogue, index);
  return index;
}
