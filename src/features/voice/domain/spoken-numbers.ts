import type { PhraseTable } from './phrases/phrase-table';

type NumberWords = PhraseTable['values']['numbers'];

function getWordValue(word: string, { smallNumbers, tens, hundreds }: NumberWords): number {
  if (hundreds.includes(word)) return (hundreds.indexOf(word) + 1) * 100;
  return tens.includes(word) ? (tens.indexOf(word) + 2) * 10 : smallNumbers.indexOf(word);
}

/**
 * Returns whether `addend` fits in the trailing zeros of `value`, as 5 does in 40; never for 10.
 */
function canAppendAddend(value: number, addend: number): boolean {
  const magnitude = 10 ** String(addend).length;
  return value > 0 && addend > 0 && value % magnitude === 0 && value % 100 !== 10;
}

/** Converts both "forty five twelve" and "four thousand five hundred twelve" to "4512". */
function convertToDigits(words: readonly string[], numberWords: NumberWords): string {
  const groups: number[] = [];
  for (const word of words) {
    const multiplier = numberWords.multipliers.get(word);
    if (multiplier) {
      const group = groups.pop() ?? 1;
      const factor = group % 1000;
      groups.push(group - factor + factor * multiplier);
    } else {
      const value = getWordValue(word, numberWords);
      groups.push(canAppendAddend(groups.at(-1) ?? 0, value) ? (groups.pop() ?? 0) + value : value);
    }
  }
  return groups.join('');
}

/**
 * Writes each number of normalized `text` as one group of digits. A single number word is converted
 * only where a line or stop is expected, so "Five Points" and "the next one" stay as they are.
 */
export function normalizeNumbers(text: string, { values }: PhraseTable): string {
  const { numbers, lineWord, stopWord, vehicle, article } = values;
  const { smallNumbers, tens, hundreds, multipliers, replacements } = numbers;
  const word = `(?:${[...smallNumbers, ...tens, ...hundreds, ...multipliers.keys()].join('|')})\\b`;
  const markerPattern = new RegExp(
    `(?:^|(?:${lineWord.source}|${stopWord.source}|${vehicle.source}|${article.source}) )$`,
  );

  return [...replacements]
    .reduce((result, [pattern, replacement]) => result.replace(pattern, replacement), text)
    .replace(
      new RegExp(`\\b${word}(?: ${word})*`, 'g'),
      (match: string, offset: number, fullText: string) => {
        const words = match.split(' ');
        const nextWord = fullText.slice(offset + match.length).split(' ')[1] ?? '';
        const isNumber =
          words.length > 1 ||
          markerPattern.test(fullText.slice(0, offset)) ||
          vehicle.isEqualTo(nextWord);
        return isNumber ? convertToDigits(words, numbers) : match;
      },
    )
    .replace(/\b\d{1,2}(?: \d{1,3}\b)+/g, (digitGroups) => digitGroups.replaceAll(' ', ''));
}
