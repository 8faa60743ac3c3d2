import type { TypedArray } from './column.ts';

// A varint stores 7 bits in each byte, lowest first. The top bit is set if another byte follows.
// Zigzag order (0, -1, 1, -2, …) keeps small negative integers short. The arithmetic avoids shift
// operators, which truncate to 32 bits.
const RADIX = 128;

function toZigzag(integer: number): number {
  return integer < 0 ? -2 * integer - 1 : 2 * integer;
}

/** The magnitude of each integer must be below 2^52. */
export function encodeVarints(integers: Float64Array): Uint8Array {
  const bytes: number[] = [];
  for (const integer of integers) {
    let remainder = toZigzag(integer);
    for (; remainder >= RADIX; remainder = Math.floor(remainder / RADIX)) {
      bytes.push(RADIX + (remainder % RADIX));
    }
    bytes.push(remainder);
  }
  return Uint8Array.from(bytes);
}

/** Reads consecutive varints as the deltas of scaled integers, in as many calls as the caller needs. */
export class DeltaReader {
  readonly #bytes: Uint8Array;
  readonly #deltaLag: number;
  readonly #scale: number;
  #offset = 0;
  #lastInteger = 0;
  #secondLastInteger = 0;

  /** @param deltaLag - 1 or 2 adds each varint to the integer that many positions earlier; 0 adds nothing. */
  constructor(bytes: Uint8Array, deltaLag: number, scale: number) {
    this.#bytes = bytes;
    this.#deltaLag = deltaLag;
    this.#scale = scale;
  }

  /** One loop with local state and no call, because it runs millions of times on a VM without a JIT. */
  fillValues(values: TypedArray): void {
    const bytes = this.#bytes;
    const deltaLag = this.#deltaLag;
    const scale = this.#scale;
    let offset = this.#offset;
    let lastInteger = this.#lastInteger;
    let secondLastInteger = this.#secondLastInteger;
    for (let index = 0, count = values.length; index < count; index++) {
      let byte = bytes[offset++] ?? 0;
      let zigzag = byte & 0x7f;
      for (let weight = RADIX; byte >= RADIX; weight *= RADIX) {
        byte = bytes[offset++] ?? 0;
        zigzag += (byte & 0x7f) * weight;
      }
      let integer = zigzag & 1 ? -(zigzag + 1) / 2 : zigzag / 2;
      if (deltaLag === 1) integer += lastInteger;
      else if (deltaLag === 2) integer += secondLastInteger;
      secondLastInteger = lastInteger;
      lastInteger = integer;
      values[index] = integer / scale;
    }
    this.#offset = offset;
    this.#lastInteger = lastInteger;
    this.#secondLastInteger = secondLastInteger;
  }
}
