import type { Line, Stop } from '@ochava/contract';
import { matchLines } from '@ochava/engine/search/line-search.ts';
import { isCardinalWord } from '@ochava/engine/search/number-words.ts';
import { isConnectorWord, isMinorWord } from '@ochava/engine/search/search-vocabulary.ts';
import { matchStops } from '@ochava/engine/search/stop-search.ts';

import { isSameName } from './match-names';
import type { PhraseTable } from './phrases/phrase-table';

/** Each token replaces a name, so that no word or number of it is parsed as part of a command. */
export const LINE_TOKEN = 'line0';
export const CORNER_TOKEN = 'corner_';

const MAX_LINE_WORD_COUNT = 16;

export interface CityNames {
  readonly lines: readonly Line[];
  readonly stops: readonly Stop[];
}

export const NO_CITY_NAMES: CityNames = { lines: [], stops: [] };

/** A range of word indexes. `end` is exclusive. */
interface Span {
  readonly start: number;
  readonly end: number;
}

type SpanFinder = (
  words: readonly string[],
  names: CityNames,
  table: PhraseTable,
) => Span | undefined;

/** Replaces the names of letters, such as "erre", with the letters. */
export function spellLineLetters(text: string, { values }: PhraseTable): string {
  return text.replace(/\S+/g, (word) => values.lineLetters.get(word) ?? word);
}

/** Returns the longest span from `start` that names a line. */
function findLineAt(
  words: readonly string[],
  start: number,
  { lines }: CityNames,
  table: PhraseTable,
): Span | undefined {
  const { functionWord, stopPreposition, lineWord, vehicle, stopWord } = table.values;
  for (let end = Math.min(words.length, start + MAX_LINE_WORD_COUNT); end > start; end--) {
    const [lastWord = '', nextWord] = words.slice(end - 1);
    const text = words.slice(start, end).join(' ');
    const isPhraseEnd = nextWord === undefined || stopPreposition.isEqualTo(nextWord);
    const isInsidePhrase =
      functionWord.isEqualTo(lastWord) && !isCardinalWord(lastWord) && !isPhraseEnd;
    const isLabel = [lineWord, vehicle, stopPreposition].some((set) => set.isEqualTo(lastWord));
    if (isInsidePhrase || isLabel || stopWord.isEqualTo(text)) continue;
    if (matchLines(lines, spellLineLetters(text, table)).length > 0) return { start, end };
  }
  return undefined;
}

const findLineAfterLabel: SpanFinder = (words, names, table) => {
  const labelIndex = words.findIndex(table.values.lineWord.isEqualTo);
  return labelIndex === -1 ? undefined : findLineAt(words, labelIndex + 1, names, table);
};

/** Finds the name in "the … bus", unless it is part of a place, as in "at the … bus stop". */
const findLineBeforeLabel: SpanFinder = (words, { lines }, table) => {
  const { article, vehicle, lineWord, placePreposition } = table.values;
  const start = words.findIndex(article.isEqualTo) + 1;
  const end = words.findLastIndex((word) => vehicle.isEqualTo(word) || lineWord.isEqualTo(word));
  if (start === 0 || end <= start || placePreposition.isEqualTo(words[start - 2] ?? ''))
    return undefined;
  const name = spellLineLetters(words.slice(start, end).join(' '), table);
  return matchLines(lines, name).length > 0 ? { start, end } : undefined;
};

/** Finds "122 green" anywhere, and a name without a number, such as "the blue line", after an article. */
const findUnlabelledLine: SpanFinder = (words, names, table) => {
  const { article, lineWord, vehicle, stopWord, stopPreposition, placePreposition } = table.values;
  const isWholeName = (text: string): boolean =>
    names.lines.some(({ shortName, longName }) =>
      [shortName, longName].some((name) => isSameName(name, text)),
    );

  for (const [start, word] of words.entries()) {
    const previousWord = words[start - 1] ?? '';
    const hasDigit = /\d/.test(word);
    const canStartName = hasDigit
      ? !stopWord.isEqualTo(previousWord) && !stopPreposition.isEqualTo(previousWord)
      : (word.length === 1 || !table.isKnownWord(word)) && table.isKnownWord(previousWord);
    const span = canStartName ? findLineAt(words, start, names, table) : undefined;
    if (!span) continue;

    const isLabelled = [lineWord, vehicle].some((set) => set.isEqualTo(words[span.end] ?? ''));
    const precedingText = words.slice(Math.max(0, start - 2), start).join(' ');
    const name = words.slice(span.start, span.end).join(' ');
    const isSubject =
      article.isEqualTo(previousWord) &&
      !placePreposition.isFoundIn(precedingText) &&
      matchStops(names.stops, name).length === 0;
    const isNamedInFull = !stopPreposition.isEqualTo(previousWord) && isWholeName(name);
    if (hasDigit || isLabelled || isSubject || isNamedInFull) return span;
  }
  return undefined;
};

/** Extends a span from the connector of "A and B" in both directions, while a stop still matches. */
const findCorner: SpanFinder = (words, { stops }, { values }) => {
  const isStop = (start: number, end: number): boolean =>
    matchStops(stops, words.slice(start, end).join(' ')).length > 0;
  const isNameWord = (index: number): boolean => {
    const word = words[index];
    return word !== undefined && word !== LINE_TOKEN && !values.stopPreposition.isEqualTo(word);
  };

  for (const [index, word] of words.entries()) {
    if (!isConnectorWord(word) || ![index - 1, index, index + 1].every(isNameWord)) continue;
    let [start, end] = [index - 1, index + 2];
    if (!isStop(start, end)) continue;
    while (isNameWord(end) && isStop(start, end + 1)) end++;
    while (isNameWord(start - 1) && isStop(start - 1, end)) start--;

    const isPadding = (text = ''): boolean =>
      isMinorWord(text) && values.functionWord.isEqualTo(text);
    while (start < index && isPadding(words[start])) start++;
    while (end > index + 2 && isPadding(words[end - 1])) end--;
    if (start < index) return { start, end };
  }
  return undefined;
};

const MASKING_STEPS: readonly (readonly [string, SpanFinder])[] = [
  [LINE_TOKEN, findLineAfterLabel],
  [LINE_TOKEN, findLineBeforeLabel],
  [CORNER_TOKEN, findCorner],
  [LINE_TOKEN, findUnlabelledLine],
];

interface MaskedText {
  readonly text: string;
  readonly namesByToken: ReadonlyMap<string, string>;
}

/** Replaces one of the city's lines and one of its corners in normalized `text` with tokens. */
export function maskNames(text: string, names: CityNames, table: PhraseTable): MaskedText {
  const words = text.split(' ');
  const namesByToken = new Map<string, string>();
  for (const [token, findSpan] of MASKING_STEPS) {
    const span = namesByToken.has(token) ? undefined : findSpan(words, names, table);
    if (!span) continue;
    const name = words.slice(span.start, span.end).join(' ');
    // A plain number needs no token, and may still be a house number or a time.
    if (/^\d{1,3}$/.test(name)) continue;
    words.splice(span.start, span.end - span.start, token);
    namesByToken.set(token, name);
  }
  return { text: words.join(' '), namesByToken };
}
