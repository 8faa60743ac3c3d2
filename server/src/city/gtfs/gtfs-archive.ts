import { basename, posix } from 'node:path';
import { pipeline, type Readable } from 'node:stream';
import { crc32, createInflateRaw } from 'node:zlib';

import type { Entry, ZipFile } from 'yauzl';

import { CityInputError, createUnreadableFileError } from '../city-input-error.ts';
import { openZipFile } from './open-zip-file.ts';

const MAX_ENTRY_COUNT = 1000;
const MAX_UNCOMPRESSED_BYTES = 2_000_000_000;
/** yauzl inflates 16 kB at a time, which makes a large file wait for the thread pool too often. */
const INFLATE_CHUNK_BYTES = 64 * 1024;

/** The files of one feed, by their lower-case names. */
export interface GtfsArchive extends Disposable {
  hasFile(fileName: string): boolean;
  readFile(fileName: string): AsyncIterable<Buffer>;
}

async function listEntries(zipFile: ZipFile): Promise<Entry[]> {
  if (zipFile.entryCount > MAX_ENTRY_COUNT) {
    throw new RangeError(`${zipFile.entryCount} entries exceed the limit of ${MAX_ENTRY_COUNT}`);
  }
  const entries = await Array.fromAsync(zipFile.eachEntry());
  const byteCount = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0);
  if (byteCount > MAX_UNCOMPRESSED_BYTES) {
    throw new RangeError(
      `${byteCount} uncompressed bytes exceed the limit of ${MAX_UNCOMPRESSED_BYTES}`,
    );
  }
  return entries;
}

/** The feed is at the archive's root, or else in the one directory that has `stop_times.txt`. */
function selectFeedEntries(entries: readonly Entry[]): Map<string, Entry> {
  const getName = (entry: Entry): string => posix.basename(entry.fileName).toLowerCase();
  const getDirectory = (entry: Entry): string => posix.dirname(entry.fileName);
  const directories = entries
    .filter((entry) => getName(entry) === 'stop_times.txt')
    .map(getDirectory);
  const directory = directories.includes('.') ? '.' : (directories[0] ?? '.');
  if (directory !== '.' && directories.length > 1) {
    throw new RangeError(`it holds more than one feed (${directories.join(', ')})`);
  }
  return new Map(
    entries
      .filter((entry) => getDirectory(entry) === directory)
      .map((entry) => [getName(entry), entry]),
  );
}

function inflateStream(source: Readable): Readable {
  // The pipeline destroys its result with any error, so the consumer receives it.
  return pipeline(source, createInflateRaw({ chunkSize: INFLATE_CHUNK_BYTES }), () => undefined);
}

async function* readEntry(zipFile: ZipFile, entry: Entry): AsyncGenerator<Buffer> {
  try {
    if (!entry.canDecodeFileData()) {
      throw new Error(
        `it is encrypted, or its compression method ${entry.compressionMethod} is not deflate`,
      );
    }
    const storedBytes = await zipFile.openReadStreamPromise(entry, { decodeFileData: false });
    const chunks = entry.compressionMethod === 0 ? storedBytes : inflateStream(storedBytes);
    let byteCount = 0;
    let checksum = 0;
    for await (const chunk of chunks) {
      byteCount += chunk.length;
      if (byteCount > entry.uncompressedSize)
        throw new Error(`it exceeds its declared size of ${entry.uncompressedSize} bytes`);
      checksum = crc32(chunk, checksum);
      yield chunk;
    }
    if (checksum !== entry.crc32)
      throw new Error(`its CRC-32 checksum is ${checksum}, expected ${entry.crc32}`);
  } catch (cause) {
    throw createUnreadableFileError(entry.fileName, cause);
  }
}

export async function openGtfsArchive(archivePath: string): Promise<GtfsArchive> {
  const archiveName = basename(archivePath);
  using cleanup = new DisposableStack();
  try {
    const zipFile = cleanup.adopt(await openZipFile(archivePath), (file) => file.close());
    const entries = selectFeedEntries(await listEntries(zipFile));
    cleanup.move();
    return {
      hasFile: (fileName) => entries.has(fileName),
      readFile: (fileName) => {
        const entry = entries.get(fileName);
        if (entry) return readEntry(zipFile, entry);
        throw new CityInputError({ fileName: archiveName, problem: `has no ${fileName}` });
      },
      [Symbol.dispose]: () => zipFile.close(),
    };
  } catch (cause) {
    throw createUnreadableFileError(archiveName, cause);
  }
}
