import type { InputFault } from '../input-fault.ts';

type CsvFault = Omit<InputFault, 'fileName'>;

export class CsvError extends Error {
  readonly fault: CsvFault;

  constructor(fault: CsvFault) {
    super(fault.problem);
    this.fault = fault;
  }
}

/** Thrown by the parser of one value. `CsvRow` adds the line, column and text. */
export class InvalidValueError extends Error {}

export class CsvRow<Column extends string> {
  readonly lineNumber: number;
  readonly #cells: readonly string[];
  readonly #columnIndexes: ReadonlyMap<Column, number>;

  constructor(lineNumber: number, cells: string[], columnIndexes: ReadonlyMap<Column, number>) {
    this.lineNumber = lineNumber;
    this.#cells = cells;
    this.#columnIndexes = columnIndexes;
  }

  /** Trimmed, and empty if the file lacks the column. */
  getText(column: Column): string {
    const index = this.#columnIndexes.get(column);
    return index === undefined ? '' : this.getTextAt(index);
  }

  /** For a column that the reader does not know by name. */
  getTextAt(columnIndex: number): string {
    return (this.#cells[columnIndex] ?? '').trim();
  }

  parseCell<Value>(column: Column, parseText: (text: string) => Value): Value {
    try {
      return parseText(this.getText(column));
    } catch (error) {
      throw error instanceof InvalidValueError ? this.createError(column, error.message) : error;
    }
  }

  createError(column: Column, problem: string): CsvError {
    const { lineNumber } = this;
    return new CsvError({ lineNumber, field: column, value: this.getText(column), problem });
  }
}
