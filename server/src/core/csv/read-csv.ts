import Papa from 'papaparse';

import {
  type CsvColumns,
  type CsvHeader,
  findCsvHeader,
  MAX_HEADER_LINE_NUMBER,
} from './csv-header.ts';
import { CsvError, CsvRow } from './csv-row.ts';

const MAX_ROW_LENGTH = 65_536;
/** Small batches are freed by the young-generation collector, and barely delay other requests. */
const BATCH_TEXT_LENGTH = 12_000;

type ByteSource = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

/** Invalid UTF-8 decodes to U+FFFD, and UTF-16 without a BOM to text with NUL characters. */
function assertUtf8(decodedText: string): void {
  if (decodedText.includes('\uFFFD') || decodedText.includes('\0')) {
    throw new CsvError({ problem: 'is not UTF-8 text; save it as "CSV UTF-8"' });
  }
}

/** Yields the text of `source` without its BOM, and with `\n` for every kind of line end. */
async function* decodeText(source: ByteSource): AsyncGenerator<string> {
  const decoder = new TextDecoder();
  let followsCarriageReturn = false;
  for await (const chunk of source) {
    const text = decoder.decode(chunk, { stream: true });
    assertUtf8(text);
    const startIndex = followsCarriageReturn && text.startsWith('\n') ? 1 : 0;
    yield text.slice(startIndex).replaceAll(/\r\n?/g, '\n');
    followsCarriageReturn = text.endsWith('\r');
  }
  assertUtf8(decoder.decode());
}

function countLineEnds(text: string): number {
  let count = 0;
  for (let index = text.indexOf('\n'); index >= 0; index = text.indexOf('\n', index + 1)) count++;
  return count;
}

/** Parses text that arrives in pieces, holding back only the row that is still incomplete. */
class IncrementalCsvParser<Column extends string> {
  readonly #columns: CsvColumns<Column>;
  #header: CsvHeader<Column> | undefined;
  #pendingText = '';
  #lineNumber = 1;

  constructor(columns: CsvColumns<Column>) {
    this.#columns = columns;
  }

  parseText(text: string): CsvRow<Column>[] {
    this.#pendingText += text;
    if (!this.#header && this.#pendingText.length <= MAX_ROW_LENGTH) return [];

    const rows = this.#takeRows({ isEndOfFile: false });
    if (this.#pendingText.length > MAX_ROW_LENGTH) {
      throw this.#createError(`exceeds ${MAX_ROW_LENGTH} characters, or has an unclosed quote`);
    }
    return rows;
  }

  parseRemainder(): CsvRow<Column>[] {
    this.#pendingText += '\n';
    return this.#takeRows({ isEndOfFile: true });
  }

  #takeHeader(): CsvHeader<Column> {
    const lines = this.#pendingText.split('\n');
    const header = findCsvHeader(lines.slice(0, MAX_HEADER_LINE_NUMBER), this.#columns);
    this.#pendingText = lines.slice(header.lineNumber).join('\n');
    this.#lineNumber = header.lineNumber + 1;
    return header;
  }

  #takeRows({ isEndOfFile }: { isEndOfFile: boolean }): CsvRow<Column>[] {
    this.#header ??= this.#takeHeader();
    const { delimiter, cellCount, columnIndexes } = this.#header;
    const text = this.#pendingText.slice(0, this.#pendingText.lastIndexOf('\n') + 1);
    const rows: CsvRow<Column>[] = [];
    let rowStartIndex = 0;

    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      step: ({ data: cells, errors: [quoteError], meta }) => {
        if (quoteError?.code === 'MissingQuotes' && !isEndOfFile) return;
        if (quoteError) throw this.#createError('has a misplaced or unclosed quote');

        const usedCellCount = cells.findLastIndex((cell) => cell.trim() !== '') + 1;
        if (usedCellCount > cellCount) {
          throw this.#createError(
            `has ${usedCellCount} fields and the header ${cellCount}; quote each value that contains "${delimiter}"`,
          );
        }
        if (usedCellCount > 0) rows.push(new CsvRow(this.#lineNumber, cells, columnIndexes));
        this.#lineNumber += countLineEnds(text.slice(rowStartIndex, meta.cursor));
        rowStartIndex = meta.cursor;
      },
    });

    this.#pendingText = this.#pendingText.slice(rowStartIndex);
    // Papa's parser, and through `step` this array, is retained until a full garbage collection.
    // Emptying the array lets the rows be freed sooner.
    return rows.splice(0);
  }

  #createError(problem: string): CsvError {
    return new CsvError({ lineNumber: this.#lineNumber, problem });
  }
}

/**
 * Streams the data rows of a CSV file in batches, in constant memory. Title rows above the header,
 * empty rows and unknown columns are ignored. Throws a `CsvError`.
 */
export async function* readCsvBatches<Column extends string>(
  source: ByteSource,
  columns: CsvColumns<Column>,
): AsyncGenerator<CsvRow<Column>[]> {
  const parser = new IncrementalCsvParser(columns);
  for await (const text of decodeText(source)) {
    for (let index = 0; index < text.length; index += BATCH_TEXT_LENGTH) {
      yield parser.parseText(text.slice(index, index + BATCH_TEXT_LENGTH));
    }
  }
  yield parser.parseRemainder();
}
