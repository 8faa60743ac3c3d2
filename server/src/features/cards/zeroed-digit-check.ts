import type { UploadedCard } from './uploaded-card.ts';

/** This many distinct numbers all end in 0 by chance once in a billion uploads. */
const MIN_SUSPICIOUS_COUNT = 9;
/** An upload that starts with this many is refused at once, which bounds the memory used. */
const MAX_SUSPICIOUS_COUNT = 1000;
const MAX_REPORTED_POSITION_COUNT = 10;
const CAUSE = 'a spreadsheet has probably zeroed the 16th digit; export the column as text';

/** Creates the error for the rows at `positions`; `problem` completes a sentence about them. */
export type RowErrorFactory = (positions: readonly number[], problem: string) => Error;

/** Detects card numbers that passed through a spreadsheet, which keeps 15 digits of a number. */
export class ZeroedDigitCheck {
  readonly #createError: RowErrorFactory;
  /** The first row of each number that ends in 0. Numeric keys retain none of the file's text. */
  readonly #firstRows = new Map<number, { idNumber: number; position: number }>();
  #hasOtherLastDigit = false;

  constructor(createError: RowErrorFactory) {
    this.#createError = createError;
  }

  checkBatch(cards: readonly UploadedCard[]): void {
    for (const { number, idNumber, position } of cards) {
      if (!number.endsWith('0')) {
        this.#hasOtherLastDigit = true;
        continue;
      }
      const key = Number(number.slice(0, -1));
      const row = { idNumber: Number(idNumber ?? 0), position };
      const firstRow = this.#firstRows.get(key) ?? row;
      this.#firstRows.set(key, firstRow);
      if (firstRow.idNumber === row.idNumber) continue;

      const positions = cards.filter((card) => card.number === number).map((card) => card.position);
      this.#throwError(
        [firstRow.position, ...positions],
        'have one number and different ID numbers',
      );
    }
    this.#checkLastDigits(MAX_SUSPICIOUS_COUNT);
  }

  checkWholeUpload(): void {
    this.#checkLastDigits(MIN_SUSPICIOUS_COUNT);
  }

  #checkLastDigits(minCount: number): void {
    if (this.#hasOtherLastDigit || this.#firstRows.size < minCount) return;
    const positions = [...this.#firstRows.values()].map(({ position }) => position);
    this.#throwError(positions, 'have a number that ends in 0, as do all the others');
  }

  #throwError(positions: readonly number[], problem: string): never {
    const reportedPositions = [...new Set(positions)].slice(0, MAX_REPORTED_POSITION_COUNT);
    throw this.#createError(reportedPositions, `${problem}: ${CAUSE}`);
  }
}
