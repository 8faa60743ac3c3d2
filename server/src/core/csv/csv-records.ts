import { StringDecoder } from 'node:string_decoder';

import Papa from 'papaparse';

import { CsvError } from './csv-row.ts';

/** The number of characters that `detectLayout` receives, unless the file is shorter. */
const HEAD_LENGTH = 65_536;
/** Limits the time for which one batch of an upload delays other requests. */
const BATCH_TEXT_LENGTH = 16_384;

export type ByteSource = AsyncIterable<Uint8Array> | Iterable<Uint8Array>;

export interface CsvLayout {
  readonly delimiter: string;
  /** The number of lines at the start of the file that are not parsed. */
  readonly skippedLineCount: number;
}

export interface CsvRecord {
  readonly cells: string[];
  /** The line on which the record starts. */
  readonly lineNumber: number;
  /** True for a misplaced or unclosed quote, which can merge the following lines into one cell. */
  readonly hasQuoteError: boolean;
}

interface CsvOptions<Layout> {
  readonly maxRecordLength: number;
  /** Receives the start of the file, once. */
  readonly detectLayout: (headText: string) => Layout;
}

/** Yields the text of `source` with `\n` for every kind of line end. Invalid UTF-8 becomes U+FFFD. */
async function* decodeText(source: ByteSource): AsyncGenerator<string> {
  const decoder = new StringDecoder();
  let followsCarriageReturn = false;
  for await (const chunk of source) {
    const text = decoder.write(chunk);
    const startIndex = followsCarriageReturn && text.startsWith('\n') ? 1 : 0;
    const normalizedText = text.slice(startIndex).replaceAll(/\r\n?/g, '\n');
    for (let index = 0; index < normalizedText.length; index += BATCH_TEXT_LENGTH) {
      yield normalizedText.slice(index, index + BATCH_TEXT_LENGTH);
    }
    followsCarriageReturn = text.endsWith('\r');
  }
  yield decoder.end();
}

function countLineBreaks(cells: readonly string[]): number {
  return cells.reduce((count, cell) => count + (cell.match(/\n/g)?.length ?? 0), 0);
}

/**
 * Streams the records of a CSV file in batches, in constant memory. A byte order mark and the kind
 * of line end make no difference. Throws `CsvError` for a record over `maxRecordLength`.
 */
export async function* readCsvRecords<Layout extends CsvLayout>(
  source: ByteSource,
  { maxRecordLength, detectLayout }: CsvOptions<Layout>,
): AsyncGenerator<{ readonly layout: Layout; readonly records: CsvRecord[] }> {
  let layout: Layout | undefined;
  let pendingText = '';
  let lineNumber = 1;

  function consumeHead(): Layout {
    const headText = pendingText.replace(/^\uFEFF/, '');
    const detectedLayout = detectLayout(headText);
    pendingText = headText.split('\n').slice(detectedLayout.skippedLineCount).join('\n');
    lineNumber += detectedLayout.skippedLineCount;
    return detectedLayout;
  }

  /** Before the end of the file, the last record may be incomplete and stays in `pendingText`. */
  function consumeRecords({ delimiter }: Layout, isEndOfFile: boolean): CsvRecord[] {
    // Despite its name, `fastMode` is the slower mode on V8.
    const parser = new Papa.Parser({ delimiter, newline: '\n', fastMode: false });
    const result: Papa.ParseResult<string[]> = parser.parse(pendingText, 0, !isEndOfFile);
    const invalidIndexes = new Set(result.errors.map(({ row }) => row));
    const hasQuotes = pendingText.includes('"');
    pendingText = pendingText.slice(result.meta.cursor);
    return result.data.map((cells, index) => {
      const record = { cells, lineNumber, hasQuoteError: invalidIndexes.has(index) };
      lineNumber += 1 + (hasQuotes ? countLineBreaks(cells) : 0);
      return record;
    });
  }

  for await (const text of decodeText(source)) {
    pendingText += text;
    if (!layout && pendingText.length < HEAD_LENGTH) continue;
    layout ??= consumeHead();
    yield { layout, records: consumeRecords(layout, false) };
    if (pendingText.length > maxRecordLength) {
      const problem = `the row exceeds ${maxRecordLength} characters or has an unclosed quote`;
      throw new CsvError({ lineNumber, problem });
    }
  }
  layout ??= consumeHead();
  pendingText += '\n';
  yield { layout, records: consumeRecords(layout, true) };
}
