import type { Language } from '@ochava/contract';

const ENGLISH_SMALL_NUMBERS = `zero one two three four five six seven eight nine ten eleven twelve
  thirteen fourteen fifteen sixteen seventeen eighteen nineteen`.split(/\s+/);
const ENGLISH_TENS = 'twenty thirty forty fifty sixty seventy eighty ninety'.split(' ');
const IRREGULAR_ORDINALS: Readonly<Record<string, string>> = {
  one: 'first',
  two: 'second',
  three: 'third',
  five: 'fifth',
  eight: 'eighth',
  nine: 'ninth',
  twelve: 'twelfth',
};

const SPANISH_SMALL_NUMBERS = `cero uno dos tres cuatro cinco seis siete ocho nueve diez once doce
  trece catorce quince dieciséis diecisiete dieciocho diecinueve veinte veintiuno veintidós
  veintitrés veinticuatro veinticinco veintiséis veintisiete veintiocho veintinueve`.split(/\s+/);
const SPANISH_TENS = 'treinta cuarenta cincuenta sesenta setenta ochenta noventa'.split(' ');
const SPANISH_HUNDREDS = `ciento doscientos trescientos cuatrocientos quinientos seiscientos
  setecientos ochocientos novecientos`.split(/\s+/);

function spellEnglish(value: number): string {
  const appendRemainder = (words: string, rest: number): string =>
    rest ? `${words} ${spellEnglish(rest)}` : words;
  if (value < 20) return ENGLISH_SMALL_NUMBERS[value] ?? '';
  if (value < 100)
    return appendRemainder(ENGLISH_TENS[Math.floor(value / 10) - 2] ?? '', value % 10);
  const [unit, unitWord] = value < 1000 ? [100, 'hundred'] : [1000, 'thousand'];
  return appendRemainder(`${spellEnglish(Math.floor(value / unit))} ${unitWord}`, value % unit);
}

function spellSpanish(value: number): string {
  const appendRemainder = (words: string, rest: number, separator = ' '): string =>
    rest ? words + separator + spellSpanish(rest) : words;
  if (value < 30) return SPANISH_SMALL_NUMBERS[value] ?? '';
  if (value < 100)
    return appendRemainder(SPANISH_TENS[Math.floor(value / 10) - 3] ?? '', value % 10, ' y ');
  if (value === 100) return 'cien';
  if (value < 1000)
    return appendRemainder(SPANISH_HUNDREDS[Math.floor(value / 100) - 1] ?? '', value % 100);
  return appendRemainder(
    value < 2000 ? 'mil' : `${spellSpanish(Math.floor(value / 1000))} mil`,
    value % 1000,
  );
}

function convertToOrdinal(word: string): string {
  return IRREGULAR_ORDINALS[word] ?? `${word.replace(/y$/, 'ie')}th`;
}

/** Writes "9 de Julio" as "nueve de Julio", "D6" as "D six" and "21st" as "twenty first". */
export function spellNumbers(text: string, language: Language): string {
  return text
    .replace(/(\d+)(st|nd|rd|th)?/g, (_, digits: string, ordinalSuffix?: string) => {
      const words = (language === 'es' ? spellSpanish : spellEnglish)(Number(digits));
      return ` ${ordinalSuffix ? words.replace(/\w+$/, convertToOrdinal) : words} `;
    })
    .replace(/\s+/g, ' ')
    .trim();
}
