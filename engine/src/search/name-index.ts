import { normalizeSearchText } from '@ochava/contract';
import SearchableMap from 'minisearch/SearchableMap';

import { isMinorWord, listSynonyms } from './search-vocabulary.ts';

const EXACT_QUALITY = 1;
const PREFIX_QUALITY = 0.85;
const ONE_TYPO_QUALITY = 0.7;
const TWO_TYPOS_QUALITY = 0.55;
const MIN_LENGTH_FOR_ONE_TYPO = 4;
/** Swapping two letters counts as two typos. */
const MIN_LENGTH_FOR_TWO_TYPOS = 6;
const MINOR_WORD_WEIGHT = 0.2;
/** The fraction of a score that depends on how many of the name's words the query matches. */
const COVERAGE_WEIGHT = 0.3;

interface IndexedName<Item> {
  readonly item: Item;
  readonly words: readonly string[];
  readonly totalWeight: number;
}

interface QueryTerm {
  readonly weight: number;
  readonly isRequired: boolean;
  /** The indexed words that the term matches. */
  readonly qualitiesByWord: ReadonlyMap<string, number>;
}

export function splitIntoWords(text: string): string[] {
  return normalizeSearchText(text.replaceAll(/[&/@+]/g, ' and '))
    .split(' ')
    .filter((word) => word !== '');
}

function getWordWeight(word: string): number {
  return isMinorWord(word) ? MINOR_WORD_WEIGHT : 1;
}

/** Returns true for the letters of "J. M. Gutiérrez", and false for that of "K Street Northwest". */
function isInitialAt(queryWords: readonly string[], index: number): boolean {
  const isSurname = (word: string): boolean =>
    /^\D{3,}$/.test(word) && !isMinorWord(word) && listSynonyms(word).length === 0;
  return /^[a-z]$/.test(queryWords[index] ?? '') && queryWords.slice(index + 1).some(isSurname);
}

/** A single letter matches too many names, unless it is being typed after other words. */
function canBePrefix(queryWords: readonly string[], index: number): boolean {
  return queryWords[index]?.length !== 1 || (index > 0 && index === queryWords.length - 1);
}

/** A word that is in the index is probably spelled correctly, so it allows one typo fewer. */
function getMaxTypoCount(word: string, isIndexed: boolean): number {
  if (word.length < MIN_LENGTH_FOR_ONE_TYPO || /\d/.test(word)) return 0;
  return (word.length < MIN_LENGTH_FOR_TWO_TYPOS ? 1 : 2) - Number(isIndexed);
}

/** Returns 0 if a required term is missing from the name. */
function scoreName(name: IndexedName<unknown>, terms: readonly QueryTerm[]): number {
  let queryWeight = 0;
  let matchedWeight = 0;
  let weightedQuality = 0;
  for (const { weight, isRequired, qualitiesByWord } of terms) {
    let quality = 0;
    for (const word of name.words) quality = Math.max(quality, qualitiesByWord.get(word) ?? 0);
    if (quality === 0 && isRequired) return 0;
    queryWeight += weight;
    weightedQuality += weight * quality;
    if (quality > 0) matchedWeight += weight;
  }
  const coverage = Math.min(1, matchedWeight / name.totalWeight);
  return (weightedQuality / queryWeight) * (1 - COVERAGE_WEIGHT * (1 - coverage));
}

/** Finds items by any of their names, tolerating prefixes, abbreviations, accents and typos. */
export class NameIndex<Item> {
  readonly #namesByWord = new SearchableMap<IndexedName<Item>[]>();

  constructor(items: readonly Item[], listNames: (item: Item) => readonly string[]) {
    for (const item of items) {
      for (const text of listNames(item)) {
        const words = [...new Set(splitIntoWords(text))];
        const totalWeight = words.reduce((total, word) => total + getWordWeight(word), 0);
        const name = { item, words, totalWeight };
        for (const word of words) this.#namesByWord.fetch(word, () => []).push(name);
      }
    }
  }

  /** Returns each matching item with a score above 0. The score is 1 if `words` is one of its names. */
  findMatches(words: readonly string[]): Map<Item, number> {
    const queryWords = [...new Set(words)];
    const hasOnlyMinorWords = queryWords.every(isMinorWord);
    const terms = queryWords.map((word, index): QueryTerm => {
      const isInitial = isInitialAt(queryWords, index);
      return {
        weight: isInitial ? MINOR_WORD_WEIGHT : getWordWeight(word),
        isRequired: hasOnlyMinorWords || !(isInitial || isMinorWord(word)),
        qualitiesByWord: this.#matchWord(word, isInitial || canBePrefix(queryWords, index)),
      };
    });
    const [rarestTerm] = terms
      .filter(({ isRequired }) => isRequired)
      .sort((left, right) => this.#countNames(left) - this.#countNames(right));

    const scoresByItem = new Map<Item, number>();
    for (const word of rarestTerm?.qualitiesByWord.keys() ?? []) {
      for (const name of this.#namesByWord.get(word) ?? []) {
        const score = scoreName(name, terms);
        if (score > (scoresByItem.get(name.item) ?? 0)) scoresByItem.set(name.item, score);
      }
    }
    return scoresByItem;
  }

  #matchWord(queryWord: string, isPrefix: boolean): Map<string, number> {
    const qualitiesByWord = new Map<string, number>();
    const maxTypoCount = getMaxTypoCount(queryWord, this.#namesByWord.has(queryWord));
    const similarWords = this.#namesByWord.fuzzyGet(queryWord, maxTypoCount);
    for (const [word, [, typoCount]] of similarWords) {
      qualitiesByWord.set(word, typoCount > 1 ? TWO_TYPOS_QUALITY : ONE_TYPO_QUALITY);
    }
    for (const word of isPrefix ? this.#namesByWord.atPrefix(queryWord).keys() : []) {
      qualitiesByWord.set(word, PREFIX_QUALITY);
    }
    for (const word of [queryWord, ...listSynonyms(queryWord)]) {
      qualitiesByWord.set(word, EXACT_QUALITY);
    }
    return qualitiesByWord;
  }

  #countNames({ qualitiesByWord }: QueryTerm): number {
    return qualitiesByWord
      .keys()
      .reduce((count, word) => count + (this.#namesByWord.get(word)?.length ?? 0), 0);
  }
}
