import { decodeJson } from './blocks.ts';
import { type Column, TYPED_ARRAY_CONSTRUCTORS } from './column.ts';
import { decodeNumbers } from './number-column.ts';

type ColumnOfKind<Kind> = Extract<Column, { kind: Kind }>;

/** Unlike `Array.from`, an indexed loop creates no iterator, which is slow without a JIT. */
function mapNumbers<Item>(numbers: Float64Array, getItem: (number: number) => Item): Item[] {
  const items: Item[] = [];
  for (let index = 0; index < numbers.length; index++) items.push(getItem(numbers[index] ?? 0));
  return items;
}

function decodeRecords({ count, fields }: ColumnOfKind<'records'>, blocks: Uint8Array): object[] {
  const template = Object.fromEntries(Object.keys(fields).map((key) => [key, null]));
  const records = Array.from({ length: count }, (): Record<string, unknown> => ({ ...template }));
  for (const [key, column] of Object.entries(fields)) {
    const values = decodeColumn(column, blocks);
    records.forEach((record, index) => (record[key] = values[index]));
  }
  return records;
}

function decodeCollections(column: ColumnOfKind<'collections'>, blocks: Uint8Array): unknown[] {
  const items = decodeColumn(column.items, blocks);
  let offset = 0;
  const arrays = mapNumbers(decodeNumbers(column.lengths, blocks), (length) =>
    items.slice(offset, (offset += length)),
  );
  if (column.type === 'Set') return arrays.map((array) => new Set(array));
  if (column.type === 'Map') return arrays.map((array) => new Map(array as [unknown, unknown][]));
  return arrays;
}

function decodeTypedArrays(column: ColumnOfKind<'typedArrays'>, blocks: Uint8Array): unknown[] {
  const items = decodeNumbers(column.items, blocks);
  let offset = 0;
  return mapNumbers(decodeNumbers(column.lengths, blocks), (length) => {
    const array = new TYPED_ARRAY_CONSTRUCTORS[column.type](length);
    array.set(items.subarray(offset, (offset += length)));
    return array;
  });
}

function decodeUnion(column: ColumnOfKind<'union'>, blocks: Uint8Array): unknown[] {
  const iterators = column.members.map((member) => decodeColumn(member, blocks).values());
  return mapNumbers(
    decodeNumbers(column.memberIndexes, blocks),
    (memberIndex) => iterators[memberIndex]?.next().value,
  );
}

/** The inverse of `encodeColumn`. The result does not refer to the memory of `blocks`. */
export function decodeColumn(column: Column, blocks: Uint8Array): unknown[] {
  switch (column.kind) {
    case 'floats':
    case 'decimals':
      return mapNumbers(decodeNumbers(column, blocks), (number) => number);
    case 'dictionary': {
      const entries = decodeJson<unknown[]>(blocks.subarray(...column.entries));
      return mapNumbers(decodeNumbers(column.indexes, blocks), (index) => entries[index]);
    }
    case 'undefined':
      return Array.from({ length: column.count });
    case 'records':
      return decodeRecords(column, blocks);
    case 'collections':
      return decodeCollections(column, blocks);
    case 'typedArrays':
      return decodeTypedArrays(column, blocks);
    case 'union':
      return decodeUnion(column, blocks);
  }
}
