import { runRangesInSteps, type Steps } from '../common/steps.ts';
import type { BlockRange, BlockWriter } from './blocks.ts';
import type { TypedArray } from './column.ts';
import { DeltaReader, encodeVarints } from './varints.ts';

/** OpenStreetMap coordinates have 7 decimals. */
const SCALES = [1, 10, 100, 1e3, 1e4, 1e5, 1e6, 1e7];
const MAX_SCALE = 1e7;
const MAX_SCALED_MAGNITUDE = 2 ** 50;
/** Lag 0 stores the values, lag 1 their differences, and lag 2 those of interleaved pairs. */
const DELTA_LAGS = [0, 1, 2];
/** A higher share of distinct residuals means that the values are not decimal numbers. */
const MAX_DISTINCT_RESIDUAL_RATIO = 0.25;
const NUMBERS_PER_STEP = 50_000;

interface FloatColumn {
  readonly kind: 'floats';
  readonly floats: BlockRange;
}

/** Value `i` is `integers[i] / scale + residuals[i]`, where `integers` is the sum of the deltas. */
interface DecimalColumn {
  readonly kind: 'decimals';
  readonly count: number;
  readonly scale: number;
  readonly deltaLag: number;
  readonly deltas: BlockRange;
  /** Absent if every residual is 0. */
  readonly residuals?: BlockRange;
}

export type NumberColumn = FloatColumn | DecimalColumn;

function encodeFloats(values: Float64Array): Uint8Array {
  return new Uint8Array(values.buffer, values.byteOffset, values.byteLength);
}

/** Copies the bytes, because a `Float64Array` needs an offset that is a multiple of 8. */
function decodeFloats(bytes: Uint8Array): Float64Array<ArrayBuffer> {
  return new Float64Array(new Uint8Array(bytes).buffer);
}

function findScale(values: Float64Array): number {
  const isExact = (scale: number): boolean =>
    values.every((value) => Math.round(value * scale) / scale === value);
  return SCALES.find(isExact) ?? MAX_SCALE;
}

function encodeShortestDeltas(integers: Float64Array): { deltaLag: number; bytes: Uint8Array } {
  return DELTA_LAGS.map((deltaLag) => {
    const deltas = integers.map((integer, index) =>
      deltaLag === 0 ? integer : integer - (integers[index - deltaLag] ?? 0),
    );
    return { deltaLag, bytes: encodeVarints(deltas) };
  }).reduce((shortest, next) => (next.bytes.length < shortest.bytes.length ? next : shortest));
}

/** Stores `values` without loss, as scaled integers if that represents them compactly. */
export function encodeNumbers(values: Float64Array, blocks: BlockWriter): NumberColumn {
  const scale = findScale(values);
  const residuals = values.map((value) => value - Math.round(value * scale) / scale);
  const isRepresentable = values.every(
    (value, index) =>
      Math.abs(value * scale) < MAX_SCALED_MAGNITUDE &&
      !Object.is(value, -0) &&
      Math.round(value * scale) / scale + (residuals[index] ?? 0) === value,
  );
  const distinctResidualCount = new Set(residuals.filter((residual) => residual !== 0)).size;
  if (!isRepresentable || distinctResidualCount > values.length * MAX_DISTINCT_RESIDUAL_RATIO) {
    return { kind: 'floats', floats: blocks.addBlock(encodeFloats(values)) };
  }

  const { deltaLag, bytes } = encodeShortestDeltas(
    values.map((value) => Math.round(value * scale)),
  );
  return {
    kind: 'decimals',
    count: values.length,
    scale,
    deltaLag,
    deltas: blocks.addBlock(bytes),
    residuals: distinctResidualCount > 0 ? blocks.addBlock(encodeFloats(residuals)) : undefined,
  };
}

function addResiduals(
  values: TypedArray,
  residuals: Float64Array,
  start: number,
  end: number,
): void {
  for (let index = start; index < end; index++) {
    values[index] = (values[index] ?? 0) + (residuals[index] ?? 0);
  }
}

/**
 * @param createArray - Creates the result if the numbers can be written to it without rounding
 *   errors, which saves a temporary copy. Otherwise the result is a `Float64Array`.
 */
export function* decodeNumbers(
  column: NumberColumn,
  blocks: Uint8Array,
  createArray = (length: number): TypedArray => new Float64Array(length),
): Steps<TypedArray> {
  if (column.kind === 'floats') return decodeFloats(blocks.subarray(...column.floats));

  const { count, scale, deltaLag } = column;
  const values = column.residuals ? new Float64Array(count) : createArray(count);
  const reader = new DeltaReader(blocks.subarray(...column.deltas), deltaLag, scale);
  const residuals = column.residuals && decodeFloats(blocks.subarray(...column.residuals));
  yield* runRangesInSteps(count, NUMBERS_PER_STEP, (start, end) => {
    reader.fillValues(values.subarray(start, end));
    if (residuals) addResiduals(values, residuals, start, end);
  });
  return values;
}
