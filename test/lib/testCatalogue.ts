import { pinyin } from 'pinyin-pro';

import { INITIAL_CATALOGUE } from '@/server/src/db/migrations/initialCatalogue';

function getPinyin(name) {
  return pinyin(name, { toneType: 'none', v: true });
}

export function createTestTrade({ key = null, name, nameEn, isCatchAll = false }) {
  return {
    id: key ?? nameEn,
    key,
    name,
    nameEn,
    pinyin: getPinyin(name),
    active: true,
    isCatchAll,
  };
}

/** Returns the initial catalogue as `GET /catalogue` does, with keys in place of UUIDs. */
export function createTestCatalogue() {
  return {
    groups: INITIAL_CATALOGUE.map((group) => ({
      ...group,
      id: group.key,
      pinyin: getPinyin(group.name),
      trades: group.trades.map(createTestTrade),
      inactiveTrades: [],
    })),
  };
}
