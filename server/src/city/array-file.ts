import { readFile, writeFile } from 'node:fs/promises';
import { isTypedArray } from 'node:util/types';
import { deserialize, serialize } from 'node:v8';

function copyToSharedMemory(array: NodeJS.TypedArray): NodeJS.TypedArray {
  const buffer = new SharedArrayBuffer(array.byteLength);
  new Uint8Array(buffer).set(new Uint8Array(array.buffer, array.byteOffset, array.byteLength));
  return Reflect.construct(array.constructor, [buffer]);
}

/** Stores a record of typed arrays and other structured-cloneable values. */
export async function writeArrayFile(filePath: string, record: object): Promise<void> {
  await writeFile(filePath, serialize(record));
}

/**
 * Reads a record that `writeArrayFile` stored. Its top-level typed arrays are backed by
 * `SharedArrayBuffer`s, so worker threads receive them without a copy.
 *
 * The build's format version guarantees that the content has the type `Data`.
 */
export async function readArrayFile<Data extends object>(filePath: string): Promise<Data> {
  const record = deserialize(await readFile(filePath));
  for (const [key, value] of Object.entries(record)) {
    if (isTypedArray(value)) record[key] = copyToSharedMemory(value);
  }
  return record;
}
