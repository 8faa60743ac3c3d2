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

/**
 * Fills `integers` from the varints that start at `startOffset`, and returns the offset after them.
 * The loop has no function call, because it runs millions of times on a VM without a JIT.
 */
export function decodeVarints(
  bytes: Uint8Array,
  startOffset: number,
  integers: Float64Array,
): number {
  const count = integers.length;
  let offset = startOffset;
  for (let index = 0; index < count; index++) {
    let byte = bytes[offset++] ?? 0;
    let zigzag = byte & 0x7f;
    for (let weight = RADIX; byte >= RADIX; weight *= RADIX) {
      byte = bytes[offset++] ?? 0;
      zigzag += (byte & 0x7f) * weight;
    }
    integers[index] = zigzag & 1 ? -(zigzag + 1) / 2 : zigzag / 2;
  }
  return offset;
}
