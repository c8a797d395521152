import { LANGUAGES, type Role } from '@jianglin/contract';
import { SUPPORT_QUESTIONS, type SupportQuestion } from '@/data/support/questions';
import { compactText, hasChinese, splitWords } from './searchText';

/** A sentence seldom matches word for word, so this share of its terms is enough. */
const MIN_MATCHED_SHARE = 0.5;
const TITLE_WEIGHT = 2;

/** Chinese has no spaces, so its terms are overlapping pairs of characters. */
function listTerms(text: string): string[] {
  return splitWords(text).flatMap((word) =>
    hasChinese(word) && word.length > 2
      ? Array.from({ length: word.length - 1 }, (_, index) => word.slice(index, index + 2))
      : word,
  );
}

function scoreQuestion({ question, answer, keywords }: SupportQuestion, terms: string[]): number {
  const title = [...LANGUAGES.map((language) => question[language]), keywords]
    .map(compactText)
    .join(' ');
  const body = LANGUAGES.map((language) => answer[language].toLowerCase()).join(' ');
  const matchedTerms = terms.filter((term) => title.includes(term) || body.includes(term));
  if (matchedTerms.length < terms.length * MIN_MATCHED_SHARE) return 0;
  return matchedTerms.reduce((score, term) => score + (title.includes(term) ? TITLE_WEIGHT : 1), 0);
}

/** Blank `text` lists the questions for `role`. Any other searches all of them, best first. */
export function searchQuestions(text: string, role: Role | undefined): SupportQuestion[] {
  const terms = listTerms(text);
  if (terms.length === 0) {
    return SUPPORT_QUESTIONS.filter(
      ({ audience }) => !audience || audience === role || role === 'operator',
    );
  }
  return SUPPORT_QUESTIONS.map((question) => ({ question, score: scoreQuestion(question, terms) }))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score)
    .map(({ question }) => question);
}
