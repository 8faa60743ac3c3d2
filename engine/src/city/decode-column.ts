import { mapInSteps, runRangesInSteps, type Steps } from '../common/steps.ts';
import { decodeJson } from './blocks.ts';
import { type Column, TYPED_ARRAY_CONSTRUCTORS, type TypedArray } from './column.ts';
import { decodeNumbers, type NumberColumn } from './number-column.ts';

const ITEMS_PER_STEP = 10_000;
const TYPED_ARRAYS_PER_STEP = 2000;

type ColumnOfKind<Kind> = Extract<Column, { kind: Kind }>;

/** Unlike `Array.from`, an indexed loop creates no iterator, which is slow without a JIT. */
function* createItems<Item>(count: number, createItem: (index: number) => Item): Steps<Item[]> {
  const items: Item[] = [];
  yield* runRangesInSteps(count, ITEMS_PER_STEP, (start, end) => {
    for (let index = start; index < end; index++) items.push(createItem(index));
  });
  return items;
}

function* mapNumbers<Item>(
  column: NumberColumn,
  blocks: Uint8Array,
  getItem: (number: number) => Item,
): Steps<Item[]> {
  const numbers = yield* decodeNumbers(column, blocks);
  return yield* createItems(numbers.length, (index) => getItem(numbers[index] ?? 0));
}

function* decodeRecords(
  { count, fields }: ColumnOfKind<'records'>,
  blocks: Uint8Array,
): Steps<object[]> {
  const template = Object.fromEntries(Object.keys(fields).map((key) => [key, null]));
  const records = yield* createItems(count, (): Record<string, unknown> => ({ ...template }));
  for (const [key, column] of Object.entries(fields)) {
    const values =
      typeof column === 'string'
        ? records.map((record) => record[column])
        : yield* decodeColumn(column, blocks);
    records.forEach((record, index) => (record[key] = values[index]));
  }
  return records;
}

function* decodeCollections(
  column: ColumnOfKind<'collections'>,
  blocks: Uint8Array,
): Steps<unknown[]> {
  const items = yield* decodeColumn(column.items, blocks);
  let offset = 0;
  const arrays = yield* mapNumbers(column.lengths, blocks, (length) =>
    items.slice(offset, (offset += length)),
  );
  if (column.type === 'Set') return arrays.map((array) => new Set(array));
  if (column.type === 'Map') return arrays.map((array) => new Map(array as [unknown, unknown][]));
  return arrays;
}

function* decodeTypedArrays(
  column: ColumnOfKind<'typedArrays'>,
  blocks: Uint8Array,
): Steps<unknown[]> {
  const ArrayType = TYPED_ARRAY_CONSTRUCTORS[column.type];
  const items = yield* decodeNumbers(column.items, blocks, (length) => new ArrayType(length));
  let offset = 0;
  function takeArray(length: number): TypedArray {
    if (length > 0 && length === items.length && items instanceof ArrayType) return items;
    const array = new ArrayType(length);
    array.set(items.subarray(offset, (offset += length)));
    return array;
  }
  const lengths = yield* mapNumbers(column.lengths, blocks, (length) => length);
  return yield* mapInSteps(lengths, takeArray, TYPED_ARRAYS_PER_STEP);
}

function* decodeUnion(column: ColumnOfKind<'union'>, blocks: Uint8Array): Steps<unknown[]> {
  const iterators: Iterator<unknown>[] = [];
  for (const member of column.members) {
    iterators.push((yield* decodeColumn(member, blocks)).values());
  }
  return yield* mapNumbers(
    column.memberIndexes,
    blocks,
    (memberIndex) => iterators[memberIndex]?.next().value,
  );
}

/** The inverse of `encodeColumn`. The result does not refer to the memory of `blocks`. */
export function* decodeColumn(column: Column, blocks: Uint8Array): Steps<unknown[]> {
  switch (column.kind) {
    case 'floats':
    case 'decimals':
      return yield* mapNumbers(column, blocks, (number) => number);
    case 'dictionary': {
      const entries = decodeJson<unknown[]>(blocks.subarray(...column.entries));
      return yield* mapNumbers(column.indexes, blocks, (index) => entries[index]);
    }
    case 'undefined':
      return Array.from({ length: column.count });
    case 'records':
      return yield* decodeRecords(column, blocks);
    case 'collections':
      return yield* decodeCollections(column, blocks);
    case 'typedArrays':
      return yield* decodeTypedArrays(column, blocks);
    case 'rawArray': {
      const { buffer } = new Uint8Array(blocks.subarray(...column.bytes));
      return [new TYPED_ARRAY_CONSTRUCTORS[column.type](buffer)];
    }
    case 'union':
      return yield* decodeUnion(column, blocks);
  }
}
