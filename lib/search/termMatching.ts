import { getInitials, hasChinese, listPinyinSpellings, splitWords } from './searchText';

/** A name or keyword, prepared for matching in both directions. */
export interface Term {
  /** Whole spellings: characters, pinyin, initials or English. */
  spellings: string[];
  /** Each spelling from its second, third… syllable or word on. */
  suffixes: string[];
  /** The spellings that are distinctive enough to look for inside a sentence. */
  phrases: string[];
  /** Stems of the English words, which a sentence may contain in any order. */
  stems: string[];
}

interface Span {
  start: number;
  end: number;
}

export interface Query {
  /** The folded text without spaces or punctuation. */
  text: string;
  spansByStem: Map<string, Span>;
  /** False for a single letter, which starts some syllable of almost every term. */
  canMatchInfix: boolean;
}

const EXACT_SCORE = 1;
const PREFIX_SCORE = 0.9;
const INFIX_SCORE = 0.7;

/** Strips English inflections, so that "clogged", "clogs" and "clog" are equal. */
function getStem(word: string): string {
  return word
    .replace(/^(.{3,})s$/, '$1')
    .replace(/^(.{3,}?)(?:ing|ed|e|y)$/, '$1')
    .replace(/^(.{2,})(.)\2$/, '$1$2');
}

export function parseQuery(input: string): Query {
  const spansByStem = new Map<string, Span>();
  let text = '';
  for (const word of splitWords(input)) {
    spansByStem.set(getStem(word), { start: text.length, end: text.length + word.length });
    text += word;
  }
  return { text, spansByStem, canMatchInfix: text.length > 1 || hasChinese(text) };
}

function joinSegments(segments: string[]): string {
  return segments.join('');
}

function listSuffixes(segments: string[]): string[] {
  return segments.slice(1).map((_segment, index) => joinSegments(segments.slice(index + 1)));
}

export function createChineseTerm(text: string, syllables: string[]): Term {
  const characters = [...joinSegments(splitWords(text))];
  const pinyinSpellings = listPinyinSpellings(syllables);
  // One syllable, or its initial, also occurs in many unrelated words.
  const isPolysyllabic = syllables.length > 1;
  const spellings = [
    characters,
    ...pinyinSpellings,
    ...(isPolysyllabic ? [getInitials(syllables)] : []),
  ];
  return {
    spellings: spellings.map(joinSegments),
    suffixes: spellings.flatMap(listSuffixes),
    phrases: [characters, ...(isPolysyllabic ? pinyinSpellings : [])].map(joinSegments),
    stems: [],
  };
}

export function createEnglishTerm(text: string): Term {
  const words = splitWords(text);
  return {
    spellings: [joinSegments(words)],
    suffixes: listSuffixes(words),
    phrases: [],
    stems: words.map(getStem),
  };
}

/** Scores the whole query as the term or a part of it, from 0 (no match) to 1 (equal). */
export function scoreQueryInTerm({ text, canMatchInfix }: Query, term: Term): number {
  if (term.spellings.includes(text)) return EXACT_SCORE;
  if (term.spellings.some((spelling) => spelling.startsWith(text))) return PREFIX_SCORE;
  if (canMatchInfix && term.suffixes.some((suffix) => suffix.startsWith(text))) return INFIX_SCORE;
  return 0;
}

/** Returns the spans of `query.text` that spell the whole term, or none. */
export function findTermInQuery(query: Query, term: Term): Span[] {
  for (const phrase of term.phrases) {
    const start = query.text.indexOf(phrase);
    if (start !== -1) return [{ start, end: start + phrase.length }];
  }
  if (!term.stems.every((stem) => query.spansByStem.has(stem))) return [];
  return term.stems.flatMap((stem) => query.spansByStem.get(stem) ?? []);
}
