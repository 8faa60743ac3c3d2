import {
  calculateDistanceMeters,
  normalizeSearchText,
  type Point,
  type Stop,
} from '@ochava/contract';

const MAX_RESULT_COUNT = 50;

/**
 * Words that join two street names. The search ignores them, because feeds and riders use different
 * ones.
 */
const JOINING_WORDS = new Set(['and', 'at', 'y', 'e', 'con', 'esquina']);

interface StopIndexEntry {
  readonly stop: Stop;
  readonly code: string;
  /** The code and the name, normalized, with a space before each word. */
  readonly text: string;
}

export type StopIndex = readonly StopIndexEntry[];

/**
 * Cache of normalized texts, shared by all indexes because normalizing is much slower than sorting.
 */
const searchTexts = new WeakMap<Stop, string>();

function getSearchText(stop: Stop): string {
  const text = searchTexts.get(stop) ?? ` ${normalizeSearchText(`${stop.code} ${stop.name}`)}`;
  searchTexts.set(stop, text);
  return text;
}

/** Orders the stops by distance from `origin`, so that a search can end at its first matches. */
export function createStopIndex(stops: readonly Stop[], origin: Point): StopIndex {
  return stops
    .map((stop) => ({
      stop,
      code: stop.code.toLowerCase(),
      text: getSearchText(stop),
      distanceM: calculateDistanceMeters(origin, stop),
    }))
    .sort((left, right) => left.distanceM - right.distanceM);
}

/**
 * Returns the stops whose code equals `query`, then those in which each query word is a prefix of a
 * word of the code or name.
 */
export function searchStops(index: StopIndex, query: string): Stop[] {
  const words = normalizeSearchText(query).split(' ').filter(Boolean);
  if (words.length === 0) return [];
  const prefixes = words
    .filter((word, wordIndex) => wordIndex === 0 || !JOINING_WORDS.has(word))
    .map((word) => ` ${word}`);
  const [firstPrefix = '', ...otherPrefixes] = prefixes;
  const queryCode = query.trim().toLowerCase();

  const results: Stop[] = [];
  for (const { stop, code, text } of index) {
    if (code === queryCode) results.unshift(stop);
    else if (
      results.length < MAX_RESULT_COUNT &&
      text.includes(firstPrefix) &&
      otherPrefixes.every((prefix) => text.includes(prefix))
    )
      results.push(stop);
  }
  return results;
}
