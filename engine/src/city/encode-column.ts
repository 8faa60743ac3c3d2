import { dequal } from 'dequal';

import { type BlockWriter, encodeJson } from './blocks.ts';
import { type Column, TYPED_ARRAY_CONSTRUCTORS, type TypedArrayName } from './column.ts';
import { encodeNumbers, type NumberColumn } from './number-column.ts';

type PlainObject = Readonly<Record<string, unknown>>;

/** Values of one type name can share a column. The name of a plain object lists its keys. */
function getTypeName(value: unknown): string {
  if (value === null || typeof value === 'string' || typeof value === 'boolean') return 'literal';
  if (typeof value !== 'object') return typeof value;
  const prototype = Object.getPrototypeOf(value);
  const isPlainObject = prototype === Object.prototype || prototype === null;
  return isPlainObject ? JSON.stringify(Object.keys(value)) : value.constructor.name;
}

function isTypedArrayName(typeName: string): typeName is TypedArrayName {
  return Object.hasOwn(TYPED_ARRAY_CONSTRUCTORS, typeName);
}

function encodeLengths(arrays: readonly ArrayLike<unknown>[], blocks: BlockWriter): NumberColumn {
  return encodeNumbers(
    Float64Array.from(arrays, ({ length }) => length),
    blocks,
  );
}

/** Encodes the index of each value among the distinct values, in order of first occurrence. */
function encodeIndexes(values: readonly unknown[], blocks: BlockWriter): NumberColumn {
  const indexesByValue = new Map([...new Set(values)].map((value, index) => [value, index]));
  return encodeNumbers(
    Float64Array.from(values, (value) => indexesByValue.get(value) ?? 0),
    blocks,
  );
}

function concatenateNumbers(arrays: readonly ArrayLike<number>[]): Float64Array {
  const numbers = new Float64Array(arrays.reduce((total, { length }) => total + length, 0));
  let offset = 0;
  for (const array of arrays) {
    numbers.set(array, offset);
    offset += array.length;
  }
  return numbers;
}

function isSameTypedArray(left: unknown, right: unknown): boolean {
  return ArrayBuffer.isView(left) && dequal(left, right);
}

function encodeRecords(records: readonly PlainObject[], blocks: BlockWriter, path: string): Column {
  const keys = Object.keys(records[0] ?? {});
  const fields = keys.map((key, index) => {
    const values = records.map((record) => record[key]);
    // In many feeds, for example, every departure time equals the arrival time.
    const equalKey = keys
      .slice(0, index)
      .find((other) => records.every((record) => isSameTypedArray(record[other], record[key])));
    return [key, equalKey ?? encodeColumn(values, blocks, `${path}.${key}`)];
  });
  return { kind: 'records', count: records.length, fields: Object.fromEntries(fields) };
}

/** All `values` have the same type name, which justifies the casts. */
function encodeUniformColumn(
  values: readonly unknown[],
  blocks: BlockWriter,
  path: string,
): Column {
  const type = getTypeName(values[0]);
  if (type === 'undefined') return { kind: 'undefined', count: values.length };
  if (type === 'number') return encodeNumbers(Float64Array.from(values as number[]), blocks);
  if (type === 'literal') {
    const entries = blocks.addBlock(encodeJson([...new Set(values)]));
    return { kind: 'dictionary', entries, indexes: encodeIndexes(values, blocks) };
  }
  if (type === 'Array' || type === 'Set' || type === 'Map') {
    const arrays = (values as Iterable<unknown>[]).map((collection) => [...collection]);
    const items = encodeColumn(arrays.flat(), blocks, `${path}[]`);
    return { kind: 'collections', type, lengths: encodeLengths(arrays, blocks), items };
  }
  if (isTypedArrayName(type)) {
    if (values.length === 1 && TYPED_ARRAY_CONSTRUCTORS[type].BYTES_PER_ELEMENT <= 2) {
      const { buffer, byteOffset, byteLength } = values[0] as ArrayBufferView;
      const bytes = blocks.addBlock(new Uint8Array(buffer, byteOffset, byteLength));
      return { kind: 'rawArray', type, bytes };
    }
    const arrays = values as ArrayLike<number>[];
    const items = encodeNumbers(concatenateNumbers(arrays), blocks);
    return { kind: 'typedArrays', type, lengths: encodeLengths(arrays, blocks), items };
  }
  if (type.startsWith('[')) return encodeRecords(values as PlainObject[], blocks, path);
  throw new TypeError(`${path} has the type ${type}, which a city file cannot store`);
}

/**
 * Stores any nesting of plain objects, arrays, sets, maps, typed arrays and primitives. The layout
 * is inferred from the values, so a new field needs no code here.
 *
 * @param path - Names the values in an error message.
 */
export function encodeColumn(
  values: readonly unknown[],
  blocks: BlockWriter,
  path: string,
): Column {
  const groups = [...Map.groupBy(values, getTypeName).values()];
  if (groups.length <= 1) return encodeUniformColumn(values, blocks, path);
  return {
    kind: 'union',
    memberIndexes: encodeIndexes(values.map(getTypeName), blocks),
    members: groups.map((group) => encodeUniformColumn(group, blocks, path)),
  };
}
