import type { Line, LineSummary } from '@ochava/contract';

import { convertToDigits } from './number-words.ts';
import { isLineLabelWord, listLineSynonyms } from './search-vocabulary.ts';
import { splitIntoWords } from './search-words.ts';

type NamedLine = Pick<LineSummary, 'shortName'> & Partial<Pick<Line, 'longName' | 'directions'>>;

interface LineWords {
  /** The words of the short name without spaces, so that "103N" equals "103 N". */
  readonly shortKey: string;
  readonly longKey: string;
  readonly nameWords: readonly string[];
  readonly headsignWords: readonly string[];
}

/** Separates a branch letter from its number ("103N"), but keeps a name such as "A2" whole. */
function splitLineName(text: string): string[] {
  const words = splitIntoWords(text);
  const nameWords = words.filter((word) => !isLineLabelWord(word));
  return (nameWords.length > 0 ? nameWords : words)
    .map(convertToDigits)
    .join(' ')
    .replace(/^([a-z]) (\d)/, '$1$2')
    .replace(/\b(\d+)([a-z])/g, '$1 $2')
    .split(' ')
    .filter((word) => word !== '');
}

const wordsByLine = new WeakMap<NamedLine, LineWords>();

function getLineWords(line: NamedLine): LineWords {
  const cachedWords = wordsByLine.get(line);
  if (cachedWords) return cachedWords;
  const shortWords = splitLineName(line.shortName);
  const longWords = splitLineName(line.longName ?? '');
  const words = {
    shortKey: shortWords.join(''),
    longKey: longWords.join(''),
    nameWords: [...shortWords, ...longWords],
    headsignWords: (line.directions ?? []).flatMap(({ headsign }) => splitLineName(headsign)),
  };
  wordsByLine.set(line, words);
  return words;
}

function hasWord(words: readonly string[], queryWord: string): boolean {
  return [queryWord, ...listLineSynonyms(queryWord)].some((word) => words.includes(word));
}

function hasPrefix(words: readonly string[], prefix: string): boolean {
  return words.some((word) => word.startsWith(prefix));
}

/** A letter after another word may be the initial of a branch, as in "122 V" for "122 Verde". */
function hasAllWords({ nameWords }: LineWords, queryWords: readonly string[]): boolean {
  return queryWords.every(
    (word, index) =>
      hasWord(nameWords, word) || (index > 0 && /^[a-z]$/.test(word) && hasPrefix(nameWords, word)),
  );
}

/** The lines with that short name, those with that long name, and those with all of the words. */
function listMatchTiers<Item extends NamedLine>(
  lines: readonly Item[],
  queryWords: readonly string[],
): Item[][] {
  const queryKey = queryWords.join('');
  return [
    lines.filter((line) => getLineWords(line).shortKey === queryKey),
    lines.filter((line) => getLineWords(line).longKey === queryKey),
    lines.filter((line) => hasAllWords(getLineWords(line), queryWords)),
  ];
}

/**
 * For a complete reference, spoken or in an editor's request: the line with exactly that name, or
 * else every line whose short and long names have all of its numbers and words.
 */
export function matchLines<Item extends NamedLine>(lines: readonly Item[], query: string): Item[] {
  const queryWords = splitLineName(query);
  if (queryWords.length === 0) return [];
  return listMatchTiers(lines, queryWords).find((tier) => tier.length > 0) ?? [];
}

/**
 * For a search field: the matches of whole words, then those of prefixes and headsigns. A `query`
 * that is blank or only says "line" returns every line.
 */
export function searchLines<Item extends NamedLine>(lines: readonly Item[], query: string): Item[] {
  const queryWords = splitLineName(query);
  const queryKey = queryWords.join('');
  const hasAllPrefixes = (line: Item): boolean => {
    const { nameWords, headsignWords } = getLineWords(line);
    const words = [...nameWords, ...headsignWords];
    return queryWords.every((word) => hasWord(words, word) || hasPrefix(words, word));
  };
  if (queryWords.every(isLineLabelWord) && !lines.some(hasAllPrefixes)) return [...lines];
  if (queryWords.length === 0) return [...lines];
  return [
    ...new Set([
      ...listMatchTiers(lines, queryWords).flat(),
      ...lines.filter((line) => getLineWords(line).shortKey.startsWith(queryKey)),
      ...lines.filter(hasAllPrefixes),
    ]),
  ];
}
