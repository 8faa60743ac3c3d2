import { normalizeSearchText } from '@ochava/contract';

import { convertToDigits, joinNumberWords } from './number-words.ts';

/** Bounds the work of one query. */
const MAX_QUERY_WORD_COUNT = 16;
const ORDINAL_SUFFIX_PATTERN = /\b(\d+)(?:st|nd|rd|th|ro|ra|er|do|da|to|ta|mo|ma|vo|va|no|na)\b/g;
/** Bay "U13" is spoken as "U thirteen". */
const LETTER_PREFIX_PATTERN = /\b([a-z])(\d+)\b/g;
const THOUSANDS_SEPARATOR_PATTERN = /\b(\d{1,2})[.,](\d{3})\b/g;

/** Returns the normalized words of a name. "14th", "1°", "1.250" and "twenty two" become digits. */
export function splitIntoWords(text: string): string[] {
  const plainText = text
    .replace(THOUSANDS_SEPARATOR_PATTERN, '$1$2')
    .replace(/[°ºª]/g, ' ')
    .replace(/[&/@+]/g, ' and ');
  const normalizedText = normalizeSearchText(plainText)
    .replace(ORDINAL_SUFFIX_PATTERN, '$1')
    .replace(LETTER_PREFIX_PATTERN, '$1 $2');
  return normalizedText === '' ? [] : joinNumberWords(normalizedText.split(' '));
}

/** Returns false if the only number of `query` is an ordinal, as in "33rd Street". */
export function mayHaveHouseNumber(query: string): boolean {
  const numberCount = splitQuery(query).filter((word) => /^\d/.test(convertToDigits(word))).length;
  return numberCount > (normalizeSearchText(query).match(ORDINAL_SUFFIX_PATTERN)?.length ?? 0);
}

export function splitQuery(query: string): string[] {
  return splitIntoWords(query).slice(0, MAX_QUERY_WORD_COUNT);
}
