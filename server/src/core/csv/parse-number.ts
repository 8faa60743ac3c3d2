import { InvalidValueError } from './csv-row.ts';

export type DecimalMark = 'point' | 'comma';

const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const GROUPED_PATTERNS: Record<DecimalMark, RegExp> = {
  point: /^[+-]?[1-9]\d{0,2}([,'’ ]\d{3})+(\.\d+)?$/,
  comma: /^[+-]?[1-9]\d{0,2}([.'’ ]\d{3})+(,\d+)?$/,
};
const GROUP_SEPARATORS: Record<DecimalMark, RegExp> = { point: /[,'’ ]/g, comma: /[.'’ ]/g };

/** Folds full-width digits and no-break spaces, and turns `−5`, `(5)` and `5-` into `-5`. */
function normalizeNumberText(text: string): string {
  return text
    .normalize('NFKC')
    .replace('−', '-')
    .replace(/^\((.+)\)$|^(.+)-$/, '-$1$2');
}

/** Parses a number with a decimal point or comma and no thousands separator. */
export function parseDecimal(text: string): number {
  const numberText = normalizeNumberText(text);
  if (!DECIMAL_PATTERN.test(numberText)) throw new InvalidValueError('is not a number');
  return Number(numberText.replace(',', '.'));
}

/**
 * Parses an amount that may have a currency symbol and thousands separators. Without `decimalMark`,
 * `1.234` and `1,234` are refused as ambiguous.
 */
export function parseAmount(text: string, decimalMark?: DecimalMark): number {
  const numberText = normalizeNumberText(text.replace(/\s?\p{Currency_Symbol}\s?/u, ''));
  const possibleMarks: DecimalMark[] = decimalMark ? [decimalMark] : ['point', 'comma'];
  const groupedMark = possibleMarks.find((mark) => GROUPED_PATTERNS[mark].test(numberText));
  if (!groupedMark) return parseDecimal(numberText);

  if (!decimalMark && DECIMAL_PATTERN.test(numberText)) {
    throw new InvalidValueError(
      'is ambiguous: the separator may mark decimals or thousands; write it with two decimals',
    );
  }
  return parseDecimal(numberText.replaceAll(GROUP_SEPARATORS[groupedMark], ''));
}
