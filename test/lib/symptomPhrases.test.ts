import { expect, test } from 'vitest';

import { appendPhrase, removePhrase } from '@/lib/symptomPhrases';

test.each([
  ['', '一直滴水'],
  ['厨房 ', '厨房，一直滴水'],
  ['很急！', '很急！一直滴水'],
])('a phrase added to "%s" gives "%s"', (description, expectedText) => {
  expect(appendPhrase(description, '一直滴水', 'zh')).toBe(expectedText);
});

test.each([
  ['It drips', ''],
  ['It drips. In the kitchen', 'In the kitchen'],
  ['Urgent. It drips. In the kitchen', 'Urgent. In the kitchen'],
])('a phrase removed from "%s" leaves "%s"', (description, expectedText) => {
  expect(removePhrase(description, 'It drips', 'en')).toBe(expectedText);
});
