import { Readable } from 'node:stream';
import { StringDecoder } from 'node:string_decoder';

import Papa from 'papaparse';

import { CityInputError } from '../city-input-error.ts';

const MAX_RECORD_LENGTH = 1_000_000;
const BYTE_ORDER_MARK_PATTERN = /^\uFEFF/;
/** The character that follows the first column name. */
const DELIMITER_PATTERN = /_[a-z]+"? *([,;\t|])/i;

function replaceLoneCarriageReturns(text: string): string {
  return text.includes('\r') ? text.replace(/\r(?!\n)/g, '\n') : text;
}

/** Yields text whose lines end in LF or CRLF. The CR of the latter is trimmed with the last cell. */
async function* decodeText(bytes: AsyncIterable<Buffer>): AsyncGenerator<string> {
  // Unlike a streaming `TextDecoder`, this returns ASCII as one-byte strings, which parse faster.
  const decoder = new StringDecoder();
  let pendingText = '';
  for await (const chunk of bytes) {
    const text = pendingText + decoder.write(chunk);
    if (text === '') continue;
    pendingText = text.endsWith('\r') ? '\r' : '';
    yield replaceLoneCarriageReturns(text.slice(0, text.length - pendingText.length));
  }
  yield decoder.end();
}

function countLineBreaks(cells: readonly string[]): number {
  let count = 0;
  for (const cell of cells) if (cell.includes('\n')) count += cell.split('\n').length - 1;
  return count;
}

/** Calls `handleRecord` for each CSV record, with the line on which the record starts. */
export function parseRecords(
  bytes: AsyncIterable<Buffer>,
  fileName: string,
  handleRecord: (cells: readonly string[], lineNumber: number) => void,
): Promise<void> {
  let lineNumber = 1;
  let hasQuotes = false;
  let textLength = 0;

  function handleChunk({ data, errors, meta }: Papa.ParseResult<string[]>): void {
    data.forEach((cells, index) => {
      const lineBreakCount = hasQuotes ? countLineBreaks(cells) : 0;
      // An unbalanced quote merges the following lines into one field, and their rows would be lost.
      if (
        lineBreakCount > 0 &&
        errors.some(({ type, row }) => type === 'Quotes' && row === index)
      ) {
        const value = cells.find((cell) => cell.includes('\n'));
        throw new CityInputError({
          fileName,
          lineNumber,
          value,
          problem: 'has an unbalanced quote',
        });
      }
      handleRecord(cells, lineNumber);
      lineNumber += 1 + lineBreakCount;
    });
    if (textLength - meta.cursor > MAX_RECORD_LENGTH) {
      const problem = `the row exceeds ${MAX_RECORD_LENGTH} characters or has an unbalanced quote`;
      throw new CityInputError({ fileName, lineNumber, problem });
    }
  }

  const textStream = Readable.from(decodeText(bytes)).on('data', (text: string) => {
    hasQuotes ||= text.includes('"');
    textLength += text.length;
  });
  return new Promise<void>((resolve, reject) => {
    Papa.parse<string[]>(textStream, {
      beforeFirstChunk: (text) => text.replace(BYTE_ORDER_MARK_PATTERN, ''),
      newline: '\n',
      delimiter: (firstChunk) => DELIMITER_PATTERN.exec(firstChunk)?.[1] ?? ',',
      // Despite its name, that mode is the slower one on V8.
      fastMode: false,
      chunk: handleChunk,
      complete: () => resolve(),
      error: reject,
    });
  }).finally(() => textStream.destroy());
}
