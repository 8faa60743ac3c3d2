import type { BlockRange } from './blocks.ts';
import type { NumberColumn } from './number-column.ts';

export const TYPED_ARRAY_CONSTRUCTORS = {
  Int8Array,
  Uint8Array,
  Int16Array,
  Uint16Array,
  Int32Array,
  Uint32Array,
  Float32Array,
  Float64Array,
};
export type TypedArrayName = keyof typeof TYPED_ARRAY_CONSTRUCTORS;
export type TypedArray = InstanceType<(typeof TYPED_ARRAY_CONSTRUCTORS)[TypedArrayName]>;

/**
 * Describes how a sequence of values is stored. The values of one field are adjacent in the file,
 * even across nested arrays, so that deltas are small and gzip finds repetitions.
 */
export type Column =
  | NumberColumn
  /** Strings, booleans and nulls, as indexes into a JSON array of the distinct values. */
  | { readonly kind: 'dictionary'; readonly entries: BlockRange; readonly indexes: NumberColumn }
  | { readonly kind: 'undefined'; readonly count: number }
  /** Plain objects that have the same keys, with one column for each key. */
  | {
      readonly kind: 'records';
      readonly count: number;
      /** A string names an earlier field that has the same values. */
      readonly fields: Readonly<Record<string, Column | string>>;
    }
  /** The items of all collections are concatenated. An item of a `Map` is a key and value pair. */
  | {
      readonly kind: 'collections';
      readonly type: 'Array' | 'Set' | 'Map';
      readonly lengths: NumberColumn;
      readonly items: Column;
    }
  | {
      readonly kind: 'typedArrays';
      readonly type: TypedArrayName;
      readonly lengths: NumberColumn;
      readonly items: NumberColumn;
    }
  /** One typed array of 1-byte or 2-byte items, as its bytes, which load faster than varints. */
  | { readonly kind: 'rawArray'; readonly type: TypedArrayName; readonly bytes: BlockRange }
  /** Values of several types, with one column for each type. */
  | {
      readonly kind: 'union';
      readonly memberIndexes: NumberColumn;
      readonly members: readonly Column[];
    };
