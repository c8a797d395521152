import type { Language, LocalizedText } from '@jianglin/contract';

const SEPARATORS: LocalizedText = { zh: '，', en: '. ' };
const WORD_SPACES: LocalizedText = { zh: '', en: ' ' };
const CLOSING_PUNCTUATION = /[，。！？；、,.!?;]$/;

export function appendPhrase(description: string, phrase: string, language: Language): string {
  const text = description.trimEnd();
  if (text === '') return phrase;
  const separators = CLOSING_PUNCTUATION.test(text) ? WORD_SPACES : SEPARATORS;
  return text + separators[language] + phrase;
}

/** Removes `phrase` with one adjacent separator, and leaves the rest as it was typed. */
export function removePhrase(description: string, phrase: string, language: Language): string {
  const separator = SEPARATORS[language];
  const match = [separator + phrase, phrase + separator].find((text) => description.includes(text));
  return description.replace(match ?? phrase, '');
}
