import { hash } from 'node:crypto';

import type { BundleFiles, DownloadOptions } from '@/core/offline/bundle-files';

export class MemoryBundleFiles implements BundleFiles {
  readonly files = new Map<string, Uint8Array>();
  /** The bytes that a download writes. */
  serverBytes: Uint8Array = new Uint8Array();
  /** Runs when half of a download is written. A test replaces it to fail or stall the download. */
  finishDownload: (signal: AbortSignal) => Promise<void> = async () => {};
  downloadCount = 0;
  readCount = 0;

  async downloadBundle(fileName: string, { signal, onProgress }: DownloadOptions) {
    this.downloadCount++;
    const halfByteCount = Math.ceil(this.serverBytes.length / 2);
    this.files.set(fileName, this.serverBytes.subarray(0, halfByteCount));
    onProgress(halfByteCount);
    await this.finishDownload(signal);
    this.files.set(fileName, this.serverBytes);
  }

  async hashFile(fileName: string) {
    return hash('sha256', this.getBytes(fileName));
  }

  async readFile(fileName: string) {
    this.readCount++;
    return this.getBytes(fileName);
  }

  async deleteFilesExcept(fileName: string | undefined) {
    for (const name of this.files.keys()) if (name !== fileName) this.files.delete(name);
  }

  private getBytes(fileName: string) {
    const bytes = this.files.get(fileName);
    if (!bytes) throw new Error(`File ${fileName} does not exist`);
    return bytes;
  }
}
