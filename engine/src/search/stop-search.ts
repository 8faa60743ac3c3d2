import { calculateDistanceMeters, type Point, type Stop } from '@ochava/contract';

import { completeSteps, mapInSteps, memoizeSteps, type Steps } from '../common/steps.ts';
import { type MatchOptions, NameIndex, type NameMatch } from './name-index.ts';
import { convertToDigits } from './number-words.ts';
import { isConnectorWord, isStopLabelWord } from './search-vocabulary.ts';
import { splitIntoWords, splitQuery } from './search-words.ts';

const MAX_RESULT_COUNT = 50;
const CODES_PER_STEP = 1000;
/** A search drops matches below this fraction of the best quality, typically typo matches. */
const MIN_RELATIVE_QUALITY = 0.84;
const CODE_MATCH: NameMatch = { quality: 1, isWholeName: true, score: 1 };
const CODE_PREFIX_MATCH: NameMatch = { quality: 0.85, isWholeName: false, score: 0.6 };

/** Riders omit the leading zeros and the punctuation of a code. */
function normalizeCode(code: string): string {
  return code.toLowerCase().replace(/^0+(?=.)|[\s\-_.:/]/g, '');
}

/** Returns "4512" for "stop number 4512" and for "forty five twelve". */
function parseCode(words: readonly string[]): string {
  const startIndex = words.findIndex((word) => !isStopLabelWord(word));
  return startIndex < 0 ? '' : normalizeCode(words.slice(startIndex).map(convertToDigits).join(''));
}

/** A spoken range of house numbers, such as "801-807", arrives as one number. */
function listStopNames({ name }: Stop): string[] {
  return [...new Set([name, name.replace(/(\d)-(?=\d)/g, '$1')])];
}

export class StopIndex {
  readonly #nameIndex: NameIndex<Stop>;
  readonly #loadCodes: () => Steps<readonly { readonly code: string; readonly stop: Stop }[]>;

  constructor(stops: readonly Stop[]) {
    this.#nameIndex = new NameIndex(stops, listStopNames);
    this.#loadCodes = memoizeSteps(() =>
      mapInSteps(stops, (stop) => ({ code: normalizeCode(stop.code), stop }), CODES_PER_STEP),
    );
  }

  *buildIndex(): Steps<void> {
    yield* this.#loadCodes();
    yield* this.#nameIndex.buildIndex();
  }

  /** Matches `words` as a code and as a name. A complete query that is only a number is a code. */
  findMatches(
    words: readonly string[],
    { isPartial = true }: MatchOptions = {},
  ): Map<Stop, NameMatch> {
    const queryCode = parseCode(words);
    const isNumber = /^\d+$/.test(queryCode);
    const matches =
      isNumber && !isPartial
        ? new Map<Stop, NameMatch>()
        : this.#nameIndex.findMatches(words, { isPartial });
    const canBePrefix = isPartial && /\d/.test(queryCode);
    for (const { code, stop } of queryCode === '' ? [] : completeSteps(this.#loadCodes())) {
      if (code === queryCode) matches.set(stop, CODE_MATCH);
      else if (canBePrefix && code.startsWith(queryCode)) matches.set(stop, CODE_PREFIX_MATCH);
    }
    return matches;
  }
}

const indexesByStops = new WeakMap<readonly Stop[], StopIndex>();

/** Each `stops` array has one index, which its first search builds. */
export function getStopIndex(stops: readonly Stop[]): StopIndex {
  const index = indexesByStops.get(stops) ?? new StopIndex(stops);
  indexesByStops.set(stops, index);
  return index;
}

interface StopMatch extends NameMatch {
  readonly stop: Stop;
  readonly distanceM: number;
}

function listMatches(matches: ReadonlyMap<Stop, NameMatch>, near: Point | undefined): StopMatch[] {
  const stopMatches: StopMatch[] = [];
  matches.forEach(({ quality, isWholeName, score }, stop) => {
    const distanceM = near ? calculateDistanceMeters(near, stop) : 0;
    stopMatches.push({ stop, quality, isWholeName, score, distanceM });
  });
  return stopMatches;
}

function compareMatches(left: StopMatch, right: StopMatch): number {
  return (
    right.quality - left.quality ||
    Number(right.isWholeName) - Number(left.isWholeName) ||
    left.distanceM - right.distanceM
  );
}

/** For a search field: the stops that match an unfinished `query`, best first and then nearest first. */
export function searchStops(stops: readonly Stop[], query: string, near: Point): Stop[] {
  const words = splitQuery(query);
  if (words.length === 0) return [];
  const matches = listMatches(getStopIndex(stops).findMatches(words), near).sort(compareMatches);
  const minQuality = (matches[0]?.quality ?? 0) * MIN_RELATIVE_QUALITY;
  return matches
    .slice(0, MAX_RESULT_COUNT)
    .filter(({ quality }) => quality >= minQuality)
    .map(({ stop }) => stop);
}

function createNameKey(words: readonly string[]): string {
  return words.map((word) => (isConnectorWord(word) ? '&' : convertToDigits(word))).join(' ');
}

interface MatchStopsOptions {
  readonly near?: Point;
  /** Restricts the result, for example to the stops of one line. */
  readonly isCandidate?: (stop: Stop) => boolean;
}

/**
 * For a complete reference, spoken or in an editor's request: the stops that match `query` equally
 * well, nearest first. "A & B" selects the stops of that name over those named "B & A".
 *
 * @param stops - All stops of the city, so that the index is reused.
 */
export function matchStops(
  stops: readonly Stop[],
  query: string,
  { near, isCandidate = () => true }: MatchStopsOptions = {},
): Stop[] {
  const words = splitQuery(query);
  const matches = listMatches(getStopIndex(stops).findMatches(words, { isPartial: false }), near)
    .filter(({ stop }) => isCandidate(stop))
    .sort(compareMatches);
  const [best] = matches;
  const bestStops = matches
    .filter(
      ({ quality, isWholeName }) => quality === best?.quality && isWholeName === best.isWholeName,
    )
    .map(({ stop }) => stop);
  if (!best?.isWholeName) return bestStops;

  const queryKey = createNameKey(words);
  const sameNameStops = bestStops.filter(
    ({ name }) => createNameKey(splitIntoWords(name)) === queryKey,
  );
  return sameNameStops.length > 0 ? sameNameStops : bestStops;
}
