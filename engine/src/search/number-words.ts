/** Each entry lists the spellings of one value: `start`, `start + step`, and so on. */
function listValues(start: number, step: number, entries: string): [string, number][] {
  return entries
    .split(/\s+/)
    .flatMap((spellings, index) =>
      spellings.split('/').map((word): [string, number] => [word, start + index * step]),
    );
}

const CARDINALS = new Map([
  ...listValues(0, 1, 'zero/cero one/uno two/dos three/tres four/cuatro five/cinco six/seis'),
  ...listValues(7, 1, 'seven/siete eight/ocho nine/nueve ten/diez eleven/once twelve/doce'),
  ...listValues(13, 1, 'thirteen/trece fourteen/catorce fifteen/quince sixteen/dieciseis'),
  ...listValues(17, 1, 'seventeen/diecisiete eighteen/dieciocho nineteen/diecinueve'),
  ...listValues(21, 1, 'veintiuno/veintiun veintidos veintitres veinticuatro veinticinco'),
  ...listValues(26, 1, 'veintiseis veintisiete veintiocho veintinueve'),
  ...listValues(20, 10, 'twenty/veinte thirty/treinta forty/cuarenta fifty/cincuenta'),
  ...listValues(60, 10, 'sixty/sesenta seventy/setenta eighty/ochenta ninety/noventa'),
  ...listValues(100, 100, 'cien/ciento doscientos trescientos cuatrocientos quinientos'),
  ...listValues(600, 100, 'seiscientos setecientos ochocientos novecientos'),
]);

const ORDINALS = new Map([
  ...listValues(1, 1, 'first/primero/primera/primer second/segundo/segunda third/tercero/tercera'),
  ...listValues(4, 1, 'fourth fifth sixth seventh eighth ninth tenth eleventh twelfth thirteenth'),
  ...listValues(14, 1, 'fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth'),
  ...listValues(20, 10, 'twentieth thirtieth fortieth fiftieth sixtieth seventieth eightieth'),
  ...listValues(90, 10, 'ninetieth hundredth'),
]);

const MULTIPLIERS = new Map([
  ['hundred', 100],
  ['thousand', 1000],
  ['mil', 1000],
]);

/** Omits I, V and X, which are also initials and street names. */
const ROMAN_NUMERALS = [
  ...listValues(2, 1, 'ii iii iv'),
  ...listValues(6, 1, 'vi vii viii ix'),
  ...listValues(11, 1, 'xi xii xiii xiv xv xvi xvii xviii xix xx xxi xxii xxiii'),
];

const VALUES_BY_WORD = new Map([...CARDINALS, ...ORDINALS, ...MULTIPLIERS]);

/** For each value that one word can express, its digits and all such words. */
export function listNumberSynonymGroups(): string[][] {
  const groupsByValue = new Map<number, string[]>();
  for (const [word, value] of [...VALUES_BY_WORD, ...ROMAN_NUMERALS]) {
    groupsByValue.set(value, [...(groupsByValue.get(value) ?? [String(value)]), word]);
  }
  return [...groupsByValue.values()];
}

export function isCardinalWord(word: string): boolean {
  return CARDINALS.has(word);
}

/** Returns the digits of a number word, and any other `word` unchanged. */
export function convertToDigits(word: string): string {
  return String(VALUES_BY_WORD.get(word) ?? word);
}

/** Whether `addend` fits in the trailing zeros of `value`, as 5 does in 40 but not in 10. */
function canAdd(value: number, addend: number): boolean {
  const magnitude = 10 ** String(addend).length;
  return value > 0 && addend > 0 && value % magnitude === 0 && value % 100 !== 10;
}

/** Converts both "forty five twelve" and "four thousand five hundred twelve" to "4512". */
function parseNumber(words: readonly string[]): string {
  const groups: number[] = [];
  for (const word of words) {
    const multiplier = MULTIPLIERS.get(word);
    const value = word === 'oh' ? 0 : VALUES_BY_WORD.get(word);
    if (multiplier) {
      const group = groups.pop() ?? 1;
      const factor = group % 1000;
      groups.push(group - factor + factor * multiplier);
    } else if (value !== undefined) {
      groups.push(canAdd(groups.at(-1) ?? 0, value) ? (groups.pop() ?? 0) + value : value);
    }
  }
  return groups.join('');
}

/** True for the middle word of "treinta y tres", "hundred and two" and "one oh two". */
function isInsideNumber(previousWord: string, word: string, nextWord = ''): boolean {
  const previousValue = VALUES_BY_WORD.get(previousWord) ?? 0;
  const nextValue = CARDINALS.get(nextWord);
  if (nextValue === undefined) return false;
  if (word === 'y') return previousValue >= 30 && previousValue < 100 && nextValue < 10;
  return word === 'oh' || (word === 'and' && MULTIPLIERS.has(previousWord));
}

/** The index after the last word of the number that starts at `startIndex`. */
function findNumberEnd(words: readonly string[], startIndex: number): number {
  if (!VALUES_BY_WORD.has(words[startIndex] ?? '')) return startIndex + 1;
  for (let index = startIndex + 1; ; index++) {
    const [previousWord = '', word = '', nextWord] = words.slice(index - 1, index + 2);
    const ordinal = ORDINALS.get(word);
    const isPartOfNumber =
      ordinal === undefined
        ? VALUES_BY_WORD.has(word) || isInsideNumber(previousWord, word, nextWord)
        : canAdd(VALUES_BY_WORD.get(previousWord) ?? 0, ordinal);
    if (!isPartOfNumber || ORDINALS.has(previousWord)) return index;
  }
}

/**
 * Replaces each number of several words with its digits. A single number word stays, because it
 * may be the start of another word ("mil" of "Milán"); it matches its digits as a synonym.
 */
export function joinNumberWords(words: readonly string[]): string[] {
  const joinedWords: string[] = [];
  for (let index = 0; index < words.length;) {
    const endIndex = findNumberEnd(words, index);
    joinedWords.push(
      endIndex > index + 1 ? parseNumber(words.slice(index, endIndex)) : (words[index] ?? ''),
    );
    index = endIndex;
  }
  return joinedWords;
}
