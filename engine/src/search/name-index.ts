import SearchableMap from 'minisearch/SearchableMap';
import QuickLRU from 'quick-lru';

import { completeSteps, mapInSteps, memoizeSteps, type Steps } from '../common/steps.ts';
import { isMinorWord, isMinorWordPrefix, listSynonyms } from './search-vocabulary.ts';
import { splitIntoWords } from './search-words.ts';

const EXACT_QUALITY = 1;
const PREFIX_QUALITY = 0.85;
export const ONE_TYPO_QUALITY = 0.7;
const TWO_TYPOS_QUALITY = 0.55;
/** For "Juan" in the query and "J." in the name. */
const INITIAL_QUALITY = 0.55;
const MIN_LENGTH_FOR_ONE_TYPO = 4;
/** Swapping two letters counts as two typos. */
const MIN_LENGTH_FOR_TWO_TYPOS = 6;
const MINOR_WORD_WEIGHT = 0.2;
/** The fraction of a score that depends on how many of the name's words the query matches. */
const COVERAGE_WEIGHT = 0.3;
const WORD_CACHE_SIZE = 64;
const ITEMS_PER_STEP = 200;

export interface NameMatch {
  /** How exactly the query's words match, from 0 to 1. */
  readonly quality: number;
  /** Whether the query has every word of the name, other than minor words. */
  readonly isWholeName: boolean;
  /** `quality`, reduced by the words of the name that the query lacks. */
  readonly score: number;
}

export interface MatchOptions {
  /** Whether the last word may be unfinished, as in a search field. The default is true. */
  readonly isPartial?: boolean;
}

interface IndexedName<Item> {
  readonly items: Item[];
  readonly words: readonly string[];
  readonly majorWordCount: number;
  readonly totalWeight: number;
}

interface QueryTerm {
  readonly weight: number;
  readonly isRequired: boolean;
  /** The indexed words that the term matches. */
  readonly qualitiesByWord: ReadonlyMap<string, number>;
}

function isPersonalName(word: string): boolean {
  return /^\D{3,}$/.test(word) && !isMinorWord(word) && listSynonyms(word).length === 0;
}

function precedesSurname(words: readonly string[], index: number): boolean {
  const nextWord = words.slice(index + 1).find((word) => word.length > 1 || word === 'y');
  return isPersonalName(nextWord ?? '');
}

/** Returns true for the letters of "J. M. Gutiérrez", and false for that of "K Street Northwest". */
function isInitialAt(words: readonly string[], index: number): boolean {
  const word = words[index] ?? '';
  return word.length === 1 && /[a-xz]/.test(word) && precedesSurname(words, index);
}

/** "A" and "E" are minor words, except as the name of a street. */
function isLetteredStreetAt(words: readonly string[], index: number): boolean {
  return /^[ae] (?:st|street)$/.test(words.slice(index, index + 2).join(' '));
}

/** An initial is indexed with a period, so that "Main" does not match "M Street". */
function formatInitial(word: string): string {
  return `${word.charAt(0)}.`;
}

function createIndexedName<Item>(text: string): IndexedName<Item> {
  const allWords = splitIntoWords(text).map((word, index, words) =>
    isInitialAt(words, index) && !isMinorWord(word) ? formatInitial(word) : word,
  );
  const words = [...new Set(allWords)];
  const majorWordCount = words.filter((word) => !isMinorWord(word) && !word.endsWith('.')).length;
  const totalWeight = majorWordCount + (words.length - majorWordCount) * MINOR_WORD_WEIGHT;
  return { items: [], words, majorWordCount, totalWeight };
}

/** A word that is in the index is probably spelled correctly, so it allows one typo fewer. */
function getMaxTypoCount(word: string, isKnown: boolean): number {
  if (word.length < MIN_LENGTH_FOR_ONE_TYPO || /\d/.test(word)) return 0;
  return (word.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2) - Number(isKnown);
}

/** Returns undefined if a required term is missing from the name. */
function matchName(name: IndexedName<unknown>, terms: readonly QueryTerm[]): NameMatch | undefined {
  let queryWeight = 0;
  let matchedWeight = 0;
  let weightedQuality = 0;
  let majorWordCount = 0;
  for (const { weight, isRequired, qualitiesByWord } of terms) {
    let quality = 0;
    for (const word of name.words) quality = Math.max(quality, qualitiesByWord.get(word) ?? 0);
    if (quality === 0 && isRequired) return undefined;
    queryWeight += weight;
    weightedQuality += weight * quality;
    if (quality > 0) matchedWeight += weight;
    if (isRequired) majorWordCount++;
  }
  const quality = weightedQuality / queryWeight;
  const coverage = Math.min(1, matchedWeight / name.totalWeight);
  return {
    quality,
    isWholeName: majorWordCount >= name.majorWordCount,
    score: quality * (1 - COVERAGE_WEIGHT * (1 - coverage)),
  };
}

/** Finds items by any of their names, tolerating prefixes, abbreviations, accents and typos. */
export class NameIndex<Item> {
  readonly #namesByWord = new Map<string, IndexedName<Item>[]>();
  readonly #wordTree = new SearchableMap<null>();
  /** Each keystroke repeats the earlier words, and a place query matches each word several times. */
  readonly #wordCache = new QuickLRU<string, ReadonlyMap<string, number>>({
    maxSize: WORD_CACHE_SIZE,
  });

  /** Indexes the items. The first search completes these steps if the caller has not. */
  readonly buildIndex: () => Steps<unknown>;

  constructor(items: readonly Item[], listNames: (item: Item) => readonly string[]) {
    const namesByText = new Map<string, IndexedName<Item>>();
    const addItem = (item: Item): void => {
      for (const text of listNames(item)) {
        const name = namesByText.get(text) ?? this.#addName(text);
        namesByText.set(text, name);
        name.items.push(item);
      }
    };
    this.buildIndex = memoizeSteps(() => mapInSteps(items, addItem, ITEMS_PER_STEP));
  }

  /** Returns each matching item with the match of its best name. */
  findMatches(
    words: readonly string[],
    { isPartial = true }: MatchOptions = {},
  ): Map<Item, NameMatch> {
    completeSteps(this.buildIndex());
    const matches = this.#matchTerms(this.#createTerms(words, isPartial));
    // "central an" may become "central and".
    const mayEndInMinorWord =
      isPartial && words.length > 1 && isMinorWordPrefix(words.at(-1) ?? '');
    return matches.size === 0 && mayEndInMinorWord
      ? this.#matchTerms(this.#createTerms(words.slice(0, -1), false))
      : matches;
  }

  #addName(text: string): IndexedName<Item> {
    const name = createIndexedName<Item>(text);
    for (const word of name.words) {
      const names = this.#namesByWord.get(word);
      if (names) {
        names.push(name);
      } else {
        this.#namesByWord.set(word, [name]);
        this.#wordTree.set(word, null);
      }
    }
    return name;
  }

  #createTerms(words: readonly string[], isPartial: boolean): QueryTerm[] {
    const hasOnlyMinorWords = words.every(isMinorWord);
    return words.flatMap((word, index): QueryTerm[] => {
      if (words.indexOf(word) < index) return [];
      const isInitial = isInitialAt(words, index);
      const isMinor = isInitial || (isMinorWord(word) && !isLetteredStreetAt(words, index));
      const isUnfinished = isPartial && index === words.length - 1;
      const isAbbreviation = word.length > 1 && !isMinor && !/\d/.test(word);
      const isPrefix = isUnfinished || isAbbreviation || (isInitial && !isMinorWord(word));
      const isGivenName = isPersonalName(word) && precedesSurname(words, index);
      return [
        {
          weight: isMinor ? MINOR_WORD_WEIGHT : 1,
          isRequired: hasOnlyMinorWords || !isMinor,
          qualitiesByWord: this.#getWordQualities(word, isPrefix, isGivenName),
        },
      ];
    });
  }

  #matchTerms(terms: readonly QueryTerm[]): Map<Item, NameMatch> {
    const [rarestTerm] = terms
      .filter(({ isRequired }) => isRequired)
      .map((term) => ({ ...term, nameCount: this.#countNames(term) }))
      .sort((left, right) => left.nameCount - right.nameCount);

    const matchesByItem = new Map<Item, NameMatch>();
    for (const word of rarestTerm?.qualitiesByWord.keys() ?? []) {
      for (const name of this.#namesByWord.get(word) ?? []) {
        const match = matchName(name, terms);
        if (!match) continue;
        for (const item of name.items) {
          if (match.score > (matchesByItem.get(item)?.score ?? 0)) matchesByItem.set(item, match);
        }
      }
    }
    return matchesByItem;
  }

  #getWordQualities(
    word: string,
    isPrefix: boolean,
    isGivenName: boolean,
  ): ReadonlyMap<string, number> {
    const cacheKey = `${word} ${isPrefix} ${isGivenName}`;
    const qualities = this.#wordCache.get(cacheKey) ?? this.#matchWord(word, isPrefix, isGivenName);
    this.#wordCache.set(cacheKey, qualities);
    return qualities;
  }

  #matchWord(queryWord: string, isPrefix: boolean, isGivenName: boolean): Map<string, number> {
    const qualitiesByWord = new Map<string, number>();
    if (isGivenName) qualitiesByWord.set(formatInitial(queryWord), INITIAL_QUALITY);

    const exactWords = [queryWord, `${queryWord}.`, ...listSynonyms(queryWord)];
    const longerWords = isPrefix ? [...this.#wordTree.atPrefix(queryWord).keys()] : [];
    const isKnown =
      longerWords.length > 0 || exactWords.some((word) => this.#namesByWord.has(word));
    const maxTypoCount = getMaxTypoCount(queryWord, isKnown);
    const similarWords = maxTypoCount > 0 ? this.#wordTree.fuzzyGet(queryWord, maxTypoCount) : [];
    for (const [word, [, typoCount]] of similarWords) {
      qualitiesByWord.set(word, typoCount > 1 ? TWO_TYPOS_QUALITY : ONE_TYPO_QUALITY);
    }
    for (const word of longerWords) {
      // Otherwise "a" would match every name with "and" or "avenue".
      if (queryWord.length > 1 || !isMinorWord(word)) qualitiesByWord.set(word, PREFIX_QUALITY);
    }
    for (const word of exactWords) qualitiesByWord.set(word, EXACT_QUALITY);
    return qualitiesByWord;
  }

  #countNames({ qualitiesByWord }: QueryTerm): number {
    let count = 0;
    for (const word of qualitiesByWord.keys()) count += this.#namesByWord.get(word)?.length ?? 0;
    return count;
  }
}
