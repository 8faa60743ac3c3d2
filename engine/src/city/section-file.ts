// Layout: the signature, three little-endian 32-bit integers (format version, byte count of the
// directory, byte count of the file), the directory as JSON, and the blocks that it refers to.
import type { Steps } from '../common/steps.ts';
import { BlockWriter, decodeJson, encodeJson } from './blocks.ts';
import type { Column } from './column.ts';
import { decodeColumn } from './decode-column.ts';
import { encodeColumn } from './encode-column.ts';

/** The ASCII characters `OCHV`. */
const SIGNATURE = 0x4f434856;
const VERSION_OFFSET = 4;
const DIRECTORY_SIZE_OFFSET = 8;
const FILE_SIZE_OFFSET = 12;
const HEADER_SIZE = 16;

/** The bytes are not a complete city file of the expected format version. */
export class CityFileError extends Error {
  override readonly name = 'CityFileError';
}

export type SectionReader<Sections> = <Name extends keyof Sections>(
  name: Name,
) => Steps<Sections[Name]>;

/** Stores each property of `sections` so that it can be decoded without the others. */
export function encodeSections(sections: object, formatVersion: number): Uint8Array {
  const blocks = new BlockWriter();
  const directory = encodeJson(
    Object.fromEntries(
      Object.entries(sections).map(([name, value]) => [name, encodeColumn([value], blocks, name)]),
    ),
  );

  const bytes = new Uint8Array(HEADER_SIZE + directory.length + blocks.byteCount);
  const header = new DataView(bytes.buffer);
  header.setUint32(0, SIGNATURE);
  header.setUint32(VERSION_OFFSET, formatVersion, true);
  header.setUint32(DIRECTORY_SIZE_OFFSET, directory.length, true);
  header.setUint32(FILE_SIZE_OFFSET, bytes.length, true);
  bytes.set(directory, HEADER_SIZE);
  blocks.copyBlocksTo(bytes.subarray(HEADER_SIZE + directory.length));
  return bytes;
}

/** Throws `CityFileError`. The format version guarantees that the content has the type `Sections`. */
export function openSections<Sections>(
  bytes: Uint8Array,
  expectedVersion: number,
): SectionReader<Sections> {
  const header = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  if (bytes.length < HEADER_SIZE || header.getUint32(0) !== SIGNATURE) {
    throw new CityFileError('is not a city file');
  }
  const version = header.getUint32(VERSION_OFFSET, true);
  if (version !== expectedVersion) {
    throw new CityFileError(`has format version ${version}, expected ${expectedVersion}`);
  }
  const expectedSize = header.getUint32(FILE_SIZE_OFFSET, true);
  if (bytes.length !== expectedSize) {
    throw new CityFileError(`has ${bytes.length} bytes, expected ${expectedSize}`);
  }

  const blocksOffset = HEADER_SIZE + header.getUint32(DIRECTORY_SIZE_OFFSET, true);
  const directory = decodeJson<Record<keyof Sections, Column>>(
    bytes.subarray(HEADER_SIZE, blocksOffset),
  );
  const blocks = bytes.subarray(blocksOffset);
  return function* (name) {
    const [value] = yield* decodeColumn(directory[name], blocks);
    return value as Sections[typeof name];
  };
}
