import { basename, posix } from 'node:path';
import type { Readable } from 'node:stream';

import { type Entry, openPromise, type ZipFile } from 'yauzl';

import { CityInputError, createUnreadableFileError } from '../city-input-error.ts';

const MAX_ENTRY_COUNT = 1000;
const MAX_UNCOMPRESSED_BYTES = 2_000_000_000;

/** The files of one feed, by their lower-case names. */
export interface GtfsArchive extends Disposable {
  hasFile(fileName: string): boolean;
  openFile(fileName: string): Promise<Readable>;
}

async function listEntries(zipFile: ZipFile): Promise<Entry[]> {
  if (zipFile.entryCount > MAX_ENTRY_COUNT) {
    throw new RangeError(`${zipFile.entryCount} entries exceed the limit of ${MAX_ENTRY_COUNT}`);
  }
  const entries = await Array.fromAsync(zipFile.eachEntry());
  // yauzl fails a stream that exceeds its declared size, so the declared sizes are reliable.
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

export async function openGtfsArchive(archivePath: string): Promise<GtfsArchive> {
  const archiveName = basename(archivePath);
  using cleanup = new DisposableStack();
  try {
    const zipFile = cleanup.adopt(await openPromise(archivePath, { autoClose: false }), (file) =>
      file.close(),
    );
    const entries = selectFeedEntries(await listEntries(zipFile));
    cleanup.move();
    return {
      hasFile: (fileName) => entries.has(fileName),
      openFile: async (fileName) => {
        const entry = entries.get(fileName);
        if (!entry)
          throw new CityInputError({ fileName: archiveName, problem: `has no ${fileName}` });
        return zipFile.openReadStreamPromise(entry).catch((cause: unknown) => {
          throw createUnreadableFileError(fileName, cause);
        });
      },
      [Symbol.dispose]: () => zipFile.close(),
    };
  } catch (cause) {
    throw createUnreadableFileError(archiveName, cause);
  }
}
