import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { fromRandomAccessReaderPromise, RandomAccessReader, type ZipFile } from 'yauzl';

const END_RECORD_SIGNATURE = Buffer.from('PK\x05\x06', 'latin1');
/** The end record's last 2 bytes are the length of the comment that follows it. */
const END_RECORD_LENGTH = 22;
/** This covers the longest comment, and as many trailing bytes again. */
const TAIL_LENGTH = 128 * 1024;

class FileRangeReader extends RandomAccessReader {
  readonly #filePath: string;

  constructor(filePath: string) {
    super();
    this.#filePath = filePath;
  }

  override _readStreamForRange(start: number, end: number): Readable {
    return createReadStream(this.#filePath, { start, end: end - 1 });
  }
}

/** Returns the length of the archive without any bytes that a web server appended to it. */
async function measureArchiveLength(filePath: string): Promise<number> {
  const { size } = await stat(filePath);
  const start = Math.max(0, size - TAIL_LENGTH);
  const tail = await buffer(createReadStream(filePath, { start }));
  const recordStart = tail.lastIndexOf(END_RECORD_SIGNATURE);
  const recordEnd = recordStart + END_RECORD_LENGTH;
  if (recordStart < 0 || recordEnd > tail.length) return size;
  return Math.min(size, start + recordEnd + tail.readUInt16LE(recordEnd - 2));
}

/** Unlike yauzl's `open`, this accepts trailing bytes after the archive's end record. */
export async function openZipFile(filePath: string): Promise<ZipFile> {
  const length = await measureArchiveLength(filePath);
  return fromRandomAccessReaderPromise(new FileRangeReader(filePath), length, { autoClose: false });
}
