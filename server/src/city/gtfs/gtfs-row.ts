import type { WheelchairAccess } from '@ochava/contract';
import { parseGtfsDate, parseGtfsTime } from '@ochava/engine/timetable/gtfs-values.ts';

import type { InputFault } from '../../core/input-fault.ts';
import { CityInputError } from '../city-input-error.ts';
import type { FaultLog } from './fault-log.ts';

const MAX_INT32 = 2 ** 31 - 1;
/** The API's limit of 255, less the suffix of a frequency-based run. */
const MAX_ID_LENGTH = 246;
/** This exceeds any pathway's length in metres and its duration in seconds. */
const MAX_MAGNITUDE = 10_000;
const WHEELCHAIR_ACCESSES = new Map<number | undefined, WheelchairAccess>([
  [1, 'accessible'],
  [2, 'inaccessible'],
]);
const REPLACEMENT_CHARACTER = '\uFFFD';

/**
 * A cursor over the rows of one file. A `column` is an index into the header, or -1 for an absent
 * optional column. A getter throws `CityInputError` if the value is invalid.
 */
export class GtfsRow {
  header: readonly string[] = [];
  cells: readonly string[] = [];
  lineNumber = 1;

  readonly #fileName: string;
  readonly #faultLog: FaultLog;

  constructor(fileName: string, faultLog: FaultLog) {
    this.#fileName = fileName;
    this.#faultLog = faultLog;
  }

  getText(column: number): string {
    return column < 0 ? '' : (this.cells[column]?.trim() ?? '');
  }

  /** Text that riders read. A wrong encoding is logged, but does not invalidate the row. */
  getName(column: number): string {
    const text = this.getText(column);
    if (text === '') return text;
    if (text.includes(REPLACEMENT_CHARACTER)) {
      this.#faultLog.addKeptRow(this.#createFault(column, 'is not valid UTF-8'));
    }
    return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
  }

  getId(column: number): string {
    return this.getText(column) || this.rejectValue(column, 'is empty');
  }

  getUniqueId(column: number, existingIds: { has(id: string): boolean }): string {
    const id = this.getId(column);
    if (id.length > MAX_ID_LENGTH) this.rejectValue(column, `exceeds ${MAX_ID_LENGTH} characters`);
    return existingIds.has(id) ? this.rejectValue(column, 'is a duplicate') : id;
  }

  getReference<Value>(column: number, values: ReadonlyMap<string, Value>, fileName: string): Value {
    return (
      values.get(this.getText(column)) ??
      this.rejectValue(column, `has no valid row in ${fileName}`)
    );
  }

  getInteger(column: number, minimum = 0, maximum = MAX_INT32): number {
    const text = this.getText(column);
    const value = Number(text);
    if (text !== '' && Number.isInteger(value) && value >= minimum && value <= maximum) {
      return value;
    }
    return this.rejectValue(column, `is not an integer from ${minimum} to ${maximum}`);
  }

  /** The number of an enum field, which data tools may write as `1.0`; undefined if it is empty. */
  getEnumValue(column: number): number | undefined {
    const text = this.getText(column);
    return text === '' ? undefined : Number(text);
  }

  /** The absolute value of an optional number; 0 if it is empty. */
  getMagnitude(column: number): number {
    const magnitude = Math.abs(Number(this.getText(column).replace(',', '.')));
    if (magnitude <= MAX_MAGNITUDE) return magnitude;
    return this.rejectValue(column, `is not a number from -${MAX_MAGNITUDE} to ${MAX_MAGNITUDE}`);
  }

  getWheelchairAccess(column: number): WheelchairAccess | undefined {
    return WHEELCHAIR_ACCESSES.get(this.getEnumValue(column));
  }

  /** Accepts a decimal point or a decimal comma. */
  getDegrees(column: number, limit: 90 | 180): number {
    const text = this.getText(column);
    const value = Number(text) || Number(text.replace(',', '.'));
    if (text !== '' && Math.abs(value) <= limit) return value;
    return this.rejectValue(column, `is not a number from -${limit} to ${limit}`);
  }

  getTime(column: number): number {
    return this.getOptionalTime(column) ?? this.rejectValue(column, 'is empty');
  }

  getOptionalTime(column: number): number | undefined {
    const text = this.getText(column);
    if (text === '') return undefined;
    return parseGtfsTime(text) ?? this.rejectValue(column, 'is not HH:MM:SS');
  }

  getDayNumber(column: number): number {
    return (
      parseGtfsDate(this.getText(column)) ?? this.rejectValue(column, 'is not a YYYYMMDD date')
    );
  }

  rejectValue(column: number, problem: string): never {
    throw new CityInputError(this.#createFault(column, problem));
  }

  #createFault(column: number, problem: string): InputFault {
    return {
      fileName: this.#fileName,
      lineNumber: this.lineNumber,
      field: this.header[column],
      value: this.getText(column),
      problem,
    };
  }
}
