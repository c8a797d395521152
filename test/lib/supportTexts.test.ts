import { expect, test } from 'vitest';
import { LEGAL_DOCUMENTS } from '@/data/legal/documents';
import type { LegalText } from '@/data/legal/types';
import { searchQuestions } from '@/lib/search/questionSearch';

function listFigures({ sections }: LegalText) {
  return sections.map(({ paragraphs }) => paragraphs.map((paragraph) => paragraph.match(/\d+/g)));
}

test.each(Object.entries(LEGAL_DOCUMENTS))(
  '%s states the same figures in each paragraph of both languages',
  (_name, { zh, en }) => {
    expect(listFigures(en)).toEqual(listFigures(zh));
  },
);

test.each([
  ['我想取消订单', 'How do I cancel an order?'],
  ['微信', 'How is the job paid for?'],
  ['师傅加价', 'What if the worker asks for more money?'],
  ['ＤＯＯＲ code?', 'How do I know who is at the door?'],
  ['delete account', 'How do I delete my account?'],
])('searching for "%s" ranks "%s" first', (text, expectedQuestion) => {
  expect(searchQuestions(text, 'customer')[0]?.question.en).toBe(expectedQuestion);
});

test('an unrelated search finds no question', () => {
  expect(searchQuestions('天气预报', 'customer')).toEqual([]);
});
