import { hash } from 'node:crypto';

/** A large factor means few copies, and the unused pages of an array take no memory. */
const GROWTH_FACTOR = 4;

/** A growable `Int32Array`: millions of rows take 4 bytes a value and no garbage collection. */
export class IntegerList {
  length = 0;
  #values = new Int32Array(256);

  push(value: number): void {
    if (this.length === this.#values.length) {
      const values = new Int32Array(this.length * GROWTH_FACTOR);
      values.set(this.#values);
      this.#values = values;
    }
    this.#values[this.length++] = value;
  }

  get(index: number): number {
    return this.#values[index] ?? 0;
  }

  /** Whether the two lists of indexes select the same sequence of values. */
  hasEqualValues(leftIndexes: readonly number[], rightIndexes: readonly number[]): boolean {
    return (
      leftIndexes.length === rightIndexes.length &&
      leftIndexes.every(
        (index, position) => this.get(index) === this.get(rightIndexes[position] ?? 0),
      )
    );
  }

  /** Sorts `indexes` by their values, without a copy if they are already sorted. */
  sortIndexes(indexes: readonly number[]): readonly number[] {
    const isSorted = indexes.every(
      (index, position) => this.get(index) <= this.get(indexes.at(position + 1) ?? index),
    );
    return isSorted ? indexes : indexes.toSorted((left, right) => this.get(left) - this.get(right));
  }
}

/** A digest of the values of `columns` at `rowIndexes`, for use as a `Map` key. */
export function hashRows(columns: readonly IntegerList[], rowIndexes: readonly number[]): string {
  const values = new Int32Array(columns.length * rowIndexes.length);
  let length = 0;
  for (const column of columns) {
    for (const rowIndex of rowIndexes) values[length++] = column.get(rowIndex);
  }
  return hash('sha1', values, 'base64');
}
