import { type CsvLayout, type CsvRecord, readCsvRecords } from '../../core/csv/csv-records.ts';
import { CsvError } from '../../core/csv/csv-row.ts';
import { CityInputError } from '../city-input-error.ts';
import type { FaultLog } from './fault-log.ts';
import type { GtfsArchive } from './gtfs-archive.ts';
import { GtfsRow } from './gtfs-row.ts';

/** From this fault count on, a file can be refused before the rest of it is read. */
const EARLY_CHECK_FAULT_COUNT = 50_000;
const MAX_ROW_LENGTH = 1_000_000;
/** Captures the character that follows the first column name. */
const DELIMITER_PATTERN = /_[a-z]+"? *([,;\t|])/i;

export interface GtfsFeed {
  readonly archive: GtfsArchive;
  readonly faultLog: FaultLog;
}

interface TableDefinition<Name extends string> {
  readonly fileName: string;
  /** An optional file may be absent or empty. */
  readonly isOptional?: boolean;
  readonly requiredColumns: readonly Name[];
  readonly optionalColumns?: readonly Name[];
}

/** The column index of each field of a table definition. */
export type Columns<Table extends TableDefinition<string>> = Readonly<
  Record<Table['requiredColumns'][number] | NonNullable<Table['optionalColumns']>[number], number>
>;

function detectLayout(headText: string): CsvLayout {
  return { delimiter: DELIMITER_PATTERN.exec(headText)?.[1] ?? ',', skippedLineCount: 0 };
}

async function* readRecordBatches(
  archive: GtfsArchive,
  fileName: string,
): AsyncGenerator<{ readonly records: readonly CsvRecord[] }> {
  try {
    const options = { maxRecordLength: MAX_ROW_LENGTH, detectLayout };
    yield* readCsvRecords(archive.readFile(fileName), options);
  } catch (error) {
    throw error instanceof CsvError ? new CityInputError({ fileName, ...error.fault }) : error;
  }
}

/** A misplaced quote is tolerated, unless it merged the following rows into one cell. */
function assertNoMergedRows(
  { cells, lineNumber, hasQuoteError }: CsvRecord,
  fileName: string,
): void {
  const value = hasQuoteError ? cells.find((cell) => cell.includes('\n')) : undefined;
  if (value === undefined) return;
  throw new CityInputError({ fileName, lineNumber, value, problem: 'has an unbalanced quote' });
}

function isBlank(cell: string): boolean {
  return cell.trim() === '';
}

/** Undefined if `row` names none of the required columns, as a title above the header does. */
function parseHeader(
  row: GtfsRow,
  table: TableDefinition<string>,
): Record<string, number> | undefined {
  const { fileName, requiredColumns, optionalColumns = [] } = table;
  const header = row.cells.map((cell) => cell.trim().toLowerCase());
  if (header.some((name) => name.includes('\0'))) {
    throw new CityInputError({ fileName, problem: 'is UTF-16 or binary; save it as UTF-8' });
  }
  const missingColumns = requiredColumns.filter((name) => !header.includes(name));
  if (missingColumns.length === requiredColumns.length) return undefined;
  if (missingColumns.length > 0) {
    const problem = `the header lacks ${missingColumns.join(', ')}`;
    throw new CityInputError({ fileName, lineNumber: row.lineNumber, problem });
  }
  row.header = header;
  return Object.fromEntries(
    [...requiredColumns, ...optionalColumns].map((name) => [name, header.indexOf(name)]),
  );
}

/**
 * Streams the rows of one file to `handleRow`. A row for which it throws `CityInputError` is
 * skipped and logged; a file with more than a few of them is refused.
 */
export async function readTable<const Name extends string>(
  { archive, faultLog }: GtfsFeed,
  table: TableDefinition<Name>,
  handleRow: (row: GtfsRow, columns: Readonly<Record<Name, number>>) => void,
): Promise<void> {
  const { fileName, isOptional = false } = table;
  if (isOptional && !archive.hasFile(fileName)) return;

  const row = new GtfsRow(fileName, faultLog);
  let columns: Record<Name, number> | undefined;
  let rowCount = 0;
  const assertUsable = (): void =>
    faultLog.assertUsable(fileName, {
      faultCount: faultLog.getFaultCount(fileName),
      totalCount: rowCount,
      unit: 'rows',
    });

  function handleRecord(record: CsvRecord): void {
    assertNoMergedRows(record, fileName);
    const { cells, lineNumber } = record;
    if (cells.every(isBlank)) return;
    row.cells = cells;
    row.lineNumber = lineNumber;
    if (!columns) {
      columns = parseHeader(row, table);
      return;
    }
    rowCount++;
    try {
      handleRow(row, columns);
    } catch (error) {
      if (!(error instanceof CityInputError)) throw error;
      faultLog.addSkippedRow(error.fault);
      if (faultLog.getFaultCount(fileName) >= EARLY_CHECK_FAULT_COUNT) assertUsable();
    }
  }

  for await (const { records } of readRecordBatches(archive, fileName)) {
    records.forEach(handleRecord);
  }

  if (!columns && row.cells.length > 0) {
    throw new CityInputError({
      fileName,
      problem: `has no header with ${table.requiredColumns.join(', ')}`,
    });
  }
  if (rowCount === 0 && !isOptional) throw new CityInputError({ fileName, problem: 'has no rows' });
  assertUsable();
}
