import {
  convertToDigits,
  isCardinalWord,
  joinNumberWords,
} from '@ochava/engine/search/number-words.ts';

import type { PhraseTable } from './phrases/phrase-table';

/**
 * Writes each number of normalized `text` as one group of digits. A single number word is converted
 * only where a line, a stop or a quantity is expected, so "Five Points" and "the next one" stay as they are.
 */
export function normalizeNumbers(text: string, { values }: PhraseTable): string {
  const { numberReplacements, lineWord, stopWord, vehicle, article, unit } = values;
  const markers = [lineWord, stopWord, vehicle, article];
  const plainText = [...numberReplacements].reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    text,
  );

  return joinNumberWords(plainText.split(' '))
    .map((word, index, words) => {
      const isNumberExpected =
        index === 0 ||
        markers.some((marker) => marker.isEqualTo(words[index - 1] ?? '')) ||
        [vehicle, unit].some((noun) => noun.isEqualTo(words[index + 1] ?? ''));
      return isCardinalWord(word) && isNumberExpected ? convertToDigits(word) : word;
    })
    .join(' ')
    .replace(/\b\d{1,2}(?: \d{1,3}\b)+/g, (digitGroups) => digitGroups.replaceAll(' ', ''));
}
