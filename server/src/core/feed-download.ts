const DEFAULT_TIMEOUT_MS = 10_000;
const DEFAULT_MAX_BYTE_COUNT = 32 * 1024 * 1024;

export type FeedHeaders = Readonly<Record<string, string>>;

export interface DownloadOptions {
  readonly headers?: FeedHeaders;
  /** The timeout for the whole download, including the body. */
  readonly timeoutMs?: number;
  /** The maximum size of the body after decompression. */
  readonly maxByteCount?: number;
}

async function readBody(response: Response, maxByteCount: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of response.body ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxByteCount) throw new Error(`response exceeds ${maxByteCount} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** Error messages omit `url`, because it may hold an API key and `/health` shows them. */
export async function downloadFeed(
  url: string,
  {
    headers,
    timeoutMs = DEFAULT_TIMEOUT_MS,
    maxByteCount = DEFAULT_MAX_BYTE_COUNT,
  }: DownloadOptions,
  stopSignal: AbortSignal,
): Promise<Buffer> {
  const timeoutSignal = AbortSignal.timeout(timeoutMs);
  try {
    const response = await fetch(url, {
      headers,
      signal: AbortSignal.any([stopSignal, timeoutSignal]),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`HTTP status ${response.status}`);
    }
    return await readBody(response, maxByteCount);
  } catch (error) {
    if (timeoutSignal.aborted) throw new Error(`timeout after ${timeoutMs} ms`);
    if (!(error instanceof TypeError)) throw error;
    const { cause } = error;
    const code = cause instanceof Error && 'code' in cause ? ` (${String(cause.code)})` : '';
    throw new Error(`connection failed${code}`);
  }
}
