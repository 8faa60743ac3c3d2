import { CsvError, type CsvRow, InvalidValueError } from '../../core/csv/csv-row.ts';
import { type DecimalMark, parseAmount } from '../../core/csv/parse-number.ts';
import { parseTimestamp, type TimestampFormat } from '../../core/csv/parse-timestamp.ts';
import { readCsvBatches } from '../../core/csv/read-csv.ts';
import { findIntendedField, formatMisnamedProblem } from './misnamed-column.ts';
import {
  type CardBatch,
  type CardFields,
  type UploadedCard,
  uploadedCardSchema,
} from './uploaded-card.ts';

const COLUMNS = {
  required: ['number', 'idNumber', 'balance', 'balanceAt'],
  optional: ['status'],
} as const;

/** Matches `="0123"` and `'0123`, which stop a spreadsheet from reading digits as a number. */
const TEXT_MARKER_PATTERN = /^="(.*)"$|^'/;
/** SQL exports write these markers for a missing value. */
const NULL_MARKERS = ['NULL', '\\N'];

export interface CardCsvFormat extends TimestampFormat {
  readonly decimalMark?: DecimalMark;
}

/** Removes what exports add to an identifier: text markers, thousands commas and a trailing `.0`. */
function parseIdentifier(text: string): string {
  if (NULL_MARKERS.includes(text)) return '';
  if (/\de\+?\d+$/i.test(text)) {
    throw new InvalidValueError(
      'is in scientific notation: a spreadsheet has dropped digits; export the column as text',
    );
  }
  return text.replace(TEXT_MARKER_PATTERN, '$1').replaceAll(/[.,]00?$|,/g, '');
}

function parseCardRow(row: CsvRow<keyof CardFields>, format: CardCsvFormat): UploadedCard {
  const result = uploadedCardSchema.safeParse({
    number: row.parseCell('number', parseIdentifier),
    idNumber: row.parseCell('idNumber', parseIdentifier) || null,
    balance: row.parseCell('balance', (text) => parseAmount(text, format.decimalMark)),
    balanceAt: row.parseCell('balanceAt', (text) => parseTimestamp(text, format)).toISOString(),
    status: row.getText('status').toLowerCase() || undefined,
  });
  if (result.success) return { ...result.data, position: row.lineNumber };

  const [issue] = result.error.issues;
  const column = uploadedCardSchema.keyof().parse(issue?.path[0]);
  throw row.createError(column, String(issue?.message));
}

function assertNoMisnamedColumn(
  row: CsvRow<keyof CardFields>,
  ignoredColumnIndexes: ReadonlyMap<string, number>,
): void {
  for (const [name, index] of ignoredColumnIndexes) {
    const intendedField = findIntendedField(name, row.getTextAt(index));
    if (!intendedField) continue;
    const problem = formatMisnamedProblem(intendedField);
    throw new CsvError({ lineNumber: row.lineNumber, field: `column "${name}"`, problem });
  }
}

/** Streams a fare system's export in batches. Throws a `CsvError` at the first invalid row. */
export async function* readCardCsv(
  source: AsyncIterable<Uint8Array>,
  format: CardCsvFormat,
): AsyncGenerator<CardBatch> {
  for await (const { header, rows } of readCsvBatches(source, COLUMNS)) {
    if (!header.columnIndexes.has('status')) {
      for (const row of rows) assertNoMisnamedColumn(row, header.ignoredColumnIndexes);
    }
    yield {
      cards: rows.map((row) => parseCardRow(row, format)),
      ignoredColumns: [...header.ignoredColumnIndexes.keys()],
    };
  }
}
