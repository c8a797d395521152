import type { Catalogue, Trade, TradeGroup } from '@jianglin/contract';

import { findTermInQuery, parseQuery, scoreQueryInTerm, type Query } from './termMatching';
import { getTradeIndex, type IndexedGroup, type WeightedTerm } from './tradeIndex';

export interface TradeSearchItem {
  trade: Trade;
  group: TradeGroup;
}

export interface TradeSearchResult {
  /** False when nothing matched; `items` then holds each group's catch-all. */
  hasMatch: boolean;
  items: TradeSearchItem[];
}

interface ScoredItem extends TradeSearchItem {
  score: number;
}

/** Results that score below this fraction of the best score are noise. */
const MIN_RELATIVE_SCORE = 0.45;
/** Enough for the largest group. One letter alone matches most of the catalogue. */
const MAX_RESULT_COUNT = 20;

function scoreWholeQuery(query: Query, terms: WeightedTerm[]): number {
  return terms.reduce(
    (best, { term, weight }) => Math.max(best, weight * scoreQueryInTerm(query, term)),
    0,
  );
}

/** Raises each query character's entry in `baseWeights` to that of the best term covering it. */
function weighCharacters(query: Query, terms: WeightedTerm[], baseWeights: number[]): number[] {
  let weights = baseWeights;
  for (const { term, weight } of terms) {
    for (const { start, end } of findTermInQuery(query, term)) {
      weights = weights.map((current, index) =>
        index >= start && index < end ? Math.max(current, weight) : current,
      );
    }
  }
  return weights;
}

function getMean(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/**
 * Scores each trade by how much of the query its terms explain. A group's keywords (堵, "install")
 * add to a trade that matches by itself (马桶, "TV"); alone, they select only the catch-all.
 */
function scoreGroup(query: Query, { group, names, keywords, trades }: IndexedGroup): ScoredItem[] {
  const zeroWeights = new Array<number>(query.text.length).fill(0);
  const groupWeights = weighCharacters(query, [...names, ...keywords], zeroWeights);
  const groupCoverage = getMean(groupWeights);
  const groupNameScore = scoreWholeQuery(query, names);
  const catchAllScore = Math.max(groupCoverage, scoreWholeQuery(query, keywords));

  return trades.map(({ trade, terms }) => {
    const coverage = getMean(weighCharacters(query, terms, groupWeights));
    const score = Math.max(
      scoreWholeQuery(query, terms),
      coverage > groupCoverage ? coverage : 0,
      groupNameScore,
      trade.isCatchAll ? catchAllScore : 0,
    );
    return { trade, group, score };
  });
}

function listCatchAlls(catalogue: Catalogue): TradeSearchItem[] {
  return catalogue.groups.flatMap((group) =>
    group.trades.filter((trade) => trade.isCatchAll).map((trade) => ({ trade, group })),
  );
}

/**
 * Returns the active trades that match `text`, best first. It reads names, pinyin, initials and
 * everyday descriptions of a problem, in Chinese or English.
 */
export function searchTrades(catalogue: Catalogue, text: string): TradeSearchResult {
  const query = parseQuery(text);
  const scoredItems = query.text
    ? getTradeIndex(catalogue).flatMap((group) => scoreGroup(query, group))
    : [];
  const bestScore = Math.max(0, ...scoredItems.map((item) => item.score));
  if (bestScore === 0) return { hasMatch: false, items: listCatchAlls(catalogue) };

  const items = scoredItems
    .filter((item) => item.score >= bestScore * MIN_RELATIVE_SCORE)
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ trade, group }) => ({ trade, group }));
  return { hasMatch: true, items };
}
