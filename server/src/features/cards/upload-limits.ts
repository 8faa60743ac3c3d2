export interface UploadLimits {
  readonly maxJsonByteCount: number;
  readonly maxCsvByteCount: number;
  readonly maxRowCount: number;
  /** How long an upload waits for the one in progress. */
  readonly lockTimeoutMs: number;
}

export const UPLOAD_LIMITS: UploadLimits = {
  maxJsonByteCount: 4 * 1024 ** 2,
  maxCsvByteCount: 1024 ** 3,
  maxRowCount: 5_000_000,
  lockTimeoutMs: 5000,
};
