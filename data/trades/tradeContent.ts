import type { Language } from '@jianglin/contract';

import { CONTENT_BY_GROUP_KEY } from './groupContent';
import type { GroupContent, Hazard, TradeContent, TradeIconName } from './types';

/** For a group that the server added after this release of the app. */
const UNKNOWN_GROUP: GroupContent = {
  icon: 'tools',
  hazard: null,
  keywords: { zh: '', en: '' },
  symptoms: [],
  trades: {},
};

function getGroupContent(groupKey: string): GroupContent {
  return CONTENT_BY_GROUP_KEY[groupKey] ?? UNKNOWN_GROUP;
}

function getOwnContent(groupKey: string, tradeKey: string | null): Partial<TradeContent> {
  return tradeKey === null ? {} : (getGroupContent(groupKey).trades[tradeKey] ?? {});
}

function getTradeContent(groupKey: string, tradeKey: string | null): TradeContent {
  return { ...getGroupContent(groupKey), ...getOwnContent(groupKey, tradeKey) };
}

function splitKeywords(keywords: string | undefined): string[] {
  return keywords ? keywords.split(', ') : [];
}

export function getGroupIcon(groupKey: string): TradeIconName {
  return getGroupContent(groupKey).icon;
}

export function getTradeIcon(groupKey: string, tradeKey: string | null): TradeIconName {
  return getTradeContent(groupKey, tradeKey).icon;
}

export function getTradeHazard(groupKey: string, tradeKey: string | null): Hazard | null {
  return getTradeContent(groupKey, tradeKey).hazard;
}

export function listSymptomPhrases(
  groupKey: string,
  tradeKey: string | null,
  language: Language,
): string[] {
  return getTradeContent(groupKey, tradeKey).symptoms.map((symptom) => symptom[language]);
}

export function listGroupKeywords(groupKey: string, language: Language): string[] {
  return splitKeywords(getGroupContent(groupKey).keywords[language]);
}

/** Returns the trade's own keywords, without its group's. */
export function listTradeKeywords(
  groupKey: string,
  tradeKey: string | null,
  language: Language,
): string[] {
  return splitKeywords(getOwnContent(groupKey, tradeKey).keywords?.[language]);
}
