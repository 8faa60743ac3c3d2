import { PLACE_TYPES, type PlaceType } from '@ochava/contract';

import { convertToDigits } from './number-words.ts';
import { PLACE_TYPE_PHRASES } from './place-types.ts';
import {
  isBetweenWord,
  isMinorWord,
  isNearestWord,
  isStreetTypeWord,
  isUnitWord,
} from './search-vocabulary.ts';
import { splitIntoWords } from './search-words.ts';

export interface AddressQuery {
  readonly streetWords: readonly string[];
  readonly number: number;
  readonly isBis: boolean;
}

/** Drops the plural endings of both languages, so that "bares" equals "bar". */
function createTypeKey(words: readonly string[]): string {
  return words
    .filter((word) => !isMinorWord(word) && !isNearestWord(word))
    .map((word) => word.replace(/e?s?$/, ''))
    .join(' ');
}

const TYPES_BY_KEY = new Map(
  PLACE_TYPES.flatMap((type) => {
    const { en, es } = PLACE_TYPE_PHRASES[type];
    return [...en, ...es].map((phrase) => [createTypeKey(splitIntoWords(phrase)), type] as const);
  }),
);

/** Returns `pharmacy` for "la farmacia más cercana", and nothing for "Park Avenue". */
export function parsePlaceType(words: readonly string[]): PlaceType | undefined {
  const hasStreetType = words.some(isStreetTypeWord);
  return hasStreetType ? undefined : TYPES_BY_KEY.get(createTypeKey(words));
}

function parseNumber(word = ''): number | undefined {
  const digits = /^(\d{1,6})(?:[a-z]|bis)?$/.exec(convertToDigits(word))?.[1];
  return digits === undefined ? undefined : Number(digits);
}

/** Removes what follows an address, such as "piso 3", "apt 4 B" or "entre Mitre y Sarmiento". */
function removeUnit(words: readonly string[]): readonly string[] {
  const unitIndex = words.findIndex(
    (word, index) =>
      index >= 2 &&
      (isUnitWord(word) || (isBetweenWord(word) && parseNumber(words[index - 1]) !== undefined)),
  );
  const addressWords = unitIndex < 0 ? words : words.slice(0, unitIndex);
  // What remains of "Mitre 1200 3 B" or "Mitre 1200 3er piso" ends in a second, short number.
  const floorPattern = /(\d{3,}(?: bis)?)(?: \d{1,2} ?[a-z]?| [a-z])$/;
  return addressWords.map(convertLastNumber).join(' ').replace(floorPattern, '$1').split(' ');
}

function convertLastNumber(word: string, index: number, words: readonly string[]): string {
  return index === words.length - 1 ? convertToDigits(word) : word;
}

/** Returns the readings of `words` in which the first or the last word is a house number. */
export function parseAddresses(words: readonly string[]): AddressQuery[] {
  const addressWords = removeUnit(words);
  const isBis = addressWords.some((word) => /^\d*bis$/.test(word));
  const plainWords = addressWords.filter((word) => word !== 'bis');
  return [...new Set([0, plainWords.length - 1])].flatMap((numberIndex) => {
    const number = parseNumber(plainWords[numberIndex]);
    const streetWords = plainWords.filter((_, index) => index !== numberIndex);
    const hasName = streetWords.some((word) => word.length === 1 || !isMinorWord(word));
    return number !== undefined && hasName ? [{ streetWords, number, isBis }] : [];
  });
}
