export interface DownloadOptions {
  readonly signal: AbortSignal;
  /** Receives the number of uncompressed bytes written so far. */
  readonly onProgress: (byteCount: number) => void;
}

/** The directory in which the device keeps city bundles. Each method rejects on failure. */
export interface BundleFiles {
  /** Writes the server's bundle, uncompressed, to `fileName`. A failure may leave a partial file. */
  downloadBundle(fileName: string, options: DownloadOptions): Promise<void>;
  /** Returns the SHA-256 hash in lowercase hexadecimal. */
  hashFile(fileName: string): Promise<string>;
  readFile(fileName: string): Promise<Uint8Array>;
  deleteFilesExcept(fileName: string | undefined): Promise<void>;
}
