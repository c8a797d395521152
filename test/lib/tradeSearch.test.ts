import { describe, expect, test } from 'vitest';

import { searchTrades } from '@/lib/search/tradeSearch';

import { createTestCatalogue, createTestTrade } from './testCatalogue';

const catalogue = createTestCatalogue();
const trades = catalogue.groups.flatMap((group) => group.trades);

function searchKeys(text, source = catalogue) {
  return searchTrades(source, text).items.map((item) => item.trade.key);
}

test.each([
  ['漏水', 'pipe_repair'],
  ['loushui', 'pipe_repair'],
  ['跳闸', 'high_voltage_check'],
  ['马桶堵了', 'toilet_unblocking'],
  ['我家马桶堵了怎么办', 'toilet_unblocking'],
  ['matongdule', 'toilet_unblocking'],
  ['马桶漏水', 'toilet_repair'],
  ['kongtiao', 'air_conditioner_repair'],
  ["kong'ti", 'air_conditioner_repair'],
  ['kt', 'air_conditioner_repair'],
  ['　ＫＴ ', 'air_conditioner_repair'],
  ['空调漏水', 'air_conditioner_repair'],
  ['洗空调', 'air_conditioner_cleaning'],
  ['装空调', 'air_conditioner_installation'],
  ['钥匙忘带了', 'door_unlocking'],
  ['厨房水槽堵了', 'other_drain_unblocking'],
  ['燃气灶打不着火', 'other_appliance_repair'],
  ['lvzhi', 'plant_delivery'],
  ['luzhi', 'plant_delivery'],
  ['leaking tap', 'tap_repair'],
  ['My toilet is clogged!', 'toilet_unblocking'],
  ['the power keeps tripping', 'high_voltage_check'],
  ['mount TV', 'tv_installation'],
])('"%s" ranks %s first', (text, expected) => {
  expect(searchKeys(text)[0]).toBe(expected);
});

test.each(['name', 'nameEn', 'pinyin'])('every trade ranks first for its own %s', (field) => {
  expect(trades.map((trade) => searchKeys(trade[field])[0])).toEqual(
    trades.map((trade) => trade.key),
  );
});

test("a group's name returns all of its trades", () => {
  const group = catalogue.groups.find(({ key }) => key === 'appliance_repair');
  expect(searchKeys(group.name)).toEqual(group.trades.map((trade) => trade.key));
});

test('an English keyword does not match inside another word', () => {
  expect(searchKeys('carpet stain')).not.toContain('car_unlocking');
});

test.each(['钢琴调音', 'zzzz', '.*', ''])(
  '"%s" reports no match and offers the catch-alls',
  (text) => {
    const { hasMatch, items } = searchTrades(catalogue, text);
    expect(hasMatch).toBe(false);
    expect(items.map((item) => item.trade)).toEqual(trades.filter((trade) => trade.isCatchAll));
  },
);

describe('after an operator edits the catalogue', () => {
  test.each(['钢琴', 'gangqin', 'gq', 'piano'])('"%s" finds an added trade', (text) => {
    const editedCatalogue = createTestCatalogue();
    const addedTrade = createTestTrade({ name: '钢琴调音', nameEn: 'Piano tuning' });
    editedCatalogue.groups[0].trades.push(addedTrade);
    expect(searchTrades(editedCatalogue, text).items.map((item) => item.trade)).toContain(
      addedTrade,
    );
  });

  test('a deactivated trade is not found by its keywords', () => {
    const editedCatalogue = createTestCatalogue();
    const group = editedCatalogue.groups.find(({ key }) => key === 'water_repair');
    group.inactiveTrades = group.trades.filter(({ key }) => key === 'tap_repair');
    group.trades = group.trades.filter(({ key }) => key !== 'tap_repair');
    expect(searchKeys('水龙头漏水', editedCatalogue)).not.toContain('tap_repair');
  });
});
