/** Bounds the work for a pasted paragraph; no name or symptom comes near this length. */
const MAX_QUERY_LENGTH = 100;

const CHINESE_CHARACTER = /[\u3400-\u9fff]/;
const WORD = /[a-z0-9]+|[\u3400-\u9fff]+/g;
const DIACRITICS_AND_APOSTROPHES = /[\u0300-\u036f'’]/g;

/** Splits text into runs of Latin or Chinese characters, folding case, width and tone marks. */
export function splitWords(text: string): string[] {
  const foldedText = text
    .trim()
    .slice(0, MAX_QUERY_LENGTH)
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITICS_AND_APOSTROPHES, '');
  return foldedText.match(WORD) ?? [];
}

/** Folds text as `splitWords` does and drops all spaces and punctuation. */
export function compactText(text: string): string {
  return splitWords(text).join('');
}

export function hasChinese(text: string): boolean {
  return CHINESE_CHARACTER.test(text);
}

/** Returns `syllables` as given and, if they contain ü (written v), also as typed with u. */
export function listPinyinSpellings(syllables: string[]): string[][] {
  if (!syllables.some((syllable) => syllable.includes('v'))) return [syllables];
  return [syllables, syllables.map((syllable) => syllable.replace('v', 'u'))];
}

export function getInitials(syllables: string[]): string[] {
  return syllables.map((syllable) => syllable.charAt(0));
}
