import { type CsvColumns, type CsvHeader, findCsvHeader } from './csv-header.ts';
import { type ByteSource, type CsvRecord, readCsvRecords } from './csv-records.ts';
import { CsvError, CsvRow } from './csv-row.ts';

const MAX_ROW_LENGTH = 65_536;

/** Invalid UTF-8 decodes to U+FFFD, and UTF-16 without a BOM to text with NUL characters. */
function assertUtf8(decodedText: string): void {
  if (decodedText.includes('\uFFFD') || decodedText.includes('\0')) {
    throw new CsvError({ problem: 'is not UTF-8 text; save it as "CSV UTF-8"' });
  }
}

/** Returns undefined for an empty record. */
function createRow<Column extends string>(
  { cells, lineNumber, hasQuoteError }: CsvRecord,
  { delimiter, cellCount, minCellCount, columnIndexes }: CsvHeader<Column>,
): CsvRow<Column> | undefined {
  cells.forEach(assertUtf8);
  if (hasQuoteError)
    throw new CsvError({ lineNumber, problem: 'has a misplaced or unclosed quote' });

  const usedCellCount = cells.findLastIndex((cell) => cell.trim() !== '') + 1;
  if (usedCellCount > cellCount) {
    const problem = `has ${usedCellCount} fields and the header ${cellCount}; quote each value that contains "${delimiter}"`;
    throw new CsvError({ lineNumber, problem });
  }
  if (usedCellCount === 0) return undefined;
  if (cells.length < minCellCount) {
    const problem = `has ${cells.length} fields and the header ${minCellCount}; the file may be cut off`;
    throw new CsvError({ lineNumber, problem });
  }
  return new CsvRow(lineNumber, cells, columnIndexes);
}

/**
 * Streams the data rows of a CSV file in batches, in constant memory. Title rows above the header,
 * empty rows and unknown columns are ignored. Throws a `CsvError` at the first malformed row.
 */
export async function* readCsvBatches<Column extends string>(
  source: ByteSource,
  columns: CsvColumns<Column>,
): AsyncGenerator<{ readonly header: CsvHeader<Column>; readonly rows: CsvRow<Column>[] }> {
  const batches = readCsvRecords(source, {
    maxRecordLength: MAX_ROW_LENGTH,
    detectLayout: (headText) => {
      assertUtf8(headText);
      return findCsvHeader(headText, columns);
    },
  });
  for await (const { layout, records } of batches) {
    yield { header: layout, rows: records.flatMap((record) => createRow(record, layout) ?? []) };
  }
}
