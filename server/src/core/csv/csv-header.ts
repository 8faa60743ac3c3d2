import Papa from 'papaparse';

import type { CsvLayout } from './csv-records.ts';
import { CsvError } from './csv-row.ts';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE_NUMBER = 20;

export interface CsvColumns<Column extends string> {
  readonly required: readonly Column[];
  readonly optional: readonly Column[];
}

export interface CsvHeader<Column extends string> extends CsvLayout {
  readonly cellCount: number;
  /** The cell count up to the last column that has a name. */
  readonly minCellCount: number;
  readonly columnIndexes: ReadonlyMap<Column, number>;
  /** The indexes of the other columns, by their names as written. */
  readonly ignoredColumnIndexes: ReadonlyMap<string, number>;
}

/** Makes `idNumber`, `ID number` and `id_number` equal. */
export function normalizeColumnName(name: string): string {
  return name.toLowerCase().replaceAll(/[\s"_-]/g, '');
}

function parseColumnNames(line: string, delimiter: string): string[] {
  return (Papa.parse<string[]>(line, { delimiter }).data[0] ?? []).map((name) => name.trim());
}

/** Finds the first line of `headText` that names every required column, and with it the delimiter. */
export function findCsvHeader<Column extends string>(
  headText: string,
  { required, optional }: CsvColumns<Column>,
): CsvHeader<Column> {
  const lines = headText.split('\n', MAX_HEADER_LINE_NUMBER);
  const candidates = lines.flatMap((line, lineIndex) =>
    DELIMITERS.map((delimiter) => {
      const writtenNames = parseColumnNames(line, delimiter);
      const names = writtenNames.map(normalizeColumnName);
      const missingColumns = required.filter((name) => !names.includes(normalizeColumnName(name)));
      return { lineNumber: lineIndex + 1, delimiter, writtenNames, names, missingColumns };
    }),
  );
  const [header] = candidates.toSorted((a, b) => a.missingColumns.length - b.missingColumns.length);
  if (!header || header.missingColumns.length > 0) {
    const missingNames = (header?.missingColumns ?? required).join(', ');
    throw new CsvError({ problem: `has no header row with the columns: ${missingNames}` });
  }

  const { lineNumber, delimiter, writtenNames, names } = header;
  const columnIndexes = new Map<Column, number>();
  for (const column of [...required, ...optional]) {
    const name = normalizeColumnName(column);
    if (names.indexOf(name) !== names.lastIndexOf(name)) {
      throw new CsvError({ lineNumber, field: column, problem: 'names more than one column' });
    }
    if (names.includes(name)) columnIndexes.set(column, names.indexOf(name));
  }
  const knownIndexes = new Set(columnIndexes.values());
  const ignoredColumns = writtenNames
    .map((name, index) => [name, index] as const)
    .filter(([name, index]) => name !== '' && !knownIndexes.has(index));
  return {
    skippedLineCount: lineNumber,
    delimiter,
    cellCount: names.length,
    minCellCount: names.findLastIndex((name) => name !== '') + 1,
    columnIndexes,
    ignoredColumnIndexes: new Map(ignoredColumns),
  };
}
