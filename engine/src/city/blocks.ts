/** The byte range of one block, relative to the first block of a file. */
export type BlockRange = readonly [start: number, end: number];

/** Collects the binary blocks that column descriptors refer to. */
export class BlockWriter {
  byteCount = 0;
  readonly #blocks: { readonly start: number; readonly bytes: Uint8Array }[] = [];

  addBlock(bytes: Uint8Array): BlockRange {
    const start = this.byteCount;
    this.#blocks.push({ start, bytes });
    this.byteCount += bytes.length;
    return [start, this.byteCount];
  }

  copyBlocksTo(target: Uint8Array): void {
    for (const { start, bytes } of this.#blocks) target.set(bytes, start);
  }
}

export function encodeJson(value: unknown): Uint8Array {
  return new TextEncoder().encode(JSON.stringify(value));
}

export function decodeJson<Value>(bytes: Uint8Array): Value {
  return JSON.parse(new TextDecoder().decode(bytes));
}
