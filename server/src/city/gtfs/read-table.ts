import { CityInputError } from '../city-input-error.ts';
import { parseRecords } from './csv-records.ts';
import type { FaultLog } from './fault-log.ts';
import type { GtfsArchive } from './gtfs-archive.ts';
import { GtfsRow } from './gtfs-row.ts';

/** A file with this many faults is checked at once, without reading the rest. */
const EARLY_CHECK_FAULT_COUNT = 50_000;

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

  await parseRecords(archive.readFile(fileName), fileName, (cells, lineNumber) => {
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
  });

  if (!columns && row.cells.length > 0) {
    throw new CityInputError({
      fileName,
      problem: `has no header with ${table.requiredColumns.join(', ')}`,
    });
  }
  if (rowCount === 0 && !isOptional) throw new CityInputError({ fileName, problem: 'has no rows' });
  assertUsable();
}
