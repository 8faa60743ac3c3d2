import { z } from 'zod';

import { downloadFeed, type DownloadOptions } from './feed-download.ts';
import { type PeriodicTask, startPeriodicTask } from './periodic-task.ts';

const MAX_TTL_MS = 300_000;
const MAX_ERROR_LENGTH = 200;

export const feedStatusSchema = z.object({
  name: z.string(),
  ageSeconds: z
    .int()
    .nullable()
    .describe('Seconds since the last successful poll; null before the first'),
  error: z.string().nullable().describe('Why the last poll failed; null if it succeeded'),
  discarded: z
    .record(z.string(), z.int())
    .optional()
    .describe('The entities that the last successful poll discarded, counted by reason'),
});
export type FeedStatus = z.infer<typeof feedStatusSchema>;

export type DownloadFeed = (url: string) => Promise<Buffer>;

interface FeedPollerOptions<Value> extends DownloadOptions {
  /** The name under which `/health` lists the feed. */
  readonly name: string;
  readonly intervalMs: number;
  /** Downloads and decodes the feed. If it throws, the poller keeps its previous value. */
  readonly load: (download: DownloadFeed) => Promise<Value>;
  /** The feed's own time to live. It can lengthen `intervalMs`, up to 5 minutes. */
  readonly getTtlMs?: (value: Value) => number;
  readonly getDiscardCounts?: (value: Value) => FeedStatus['discarded'];
  readonly onValue?: (value: Value) => void;
}

export interface FeedPoller<Value> extends PeriodicTask {
  /** Resolves when the first poll has succeeded or failed. */
  readonly firstPoll: Promise<void>;
  /** Returns the value of the last successful poll, regardless of its age. */
  getValue(): Value | undefined;
  getStatus(): FeedStatus;
}

export function describeFeedError(error: unknown): string {
  if (error instanceof z.ZodError) return z.prettifyError(error).replaceAll(/\s+/g, ' ');
  return error instanceof Error ? error.message : String(error);
}

export function startFeedPoller<Value>(options: FeedPollerOptions<Value>): FeedPoller<Value> {
  const firstPoll = Promise.withResolvers<undefined>();
  let lastSuccess: { readonly value: Value; readonly timeMs: number } | undefined;
  let lastError: string | null = null;

  const task = startPeriodicTask({
    async run(signal) {
      const value = await options.load((url) => downloadFeed(url, options, signal));
      lastSuccess = { value, timeMs: Date.now() };
      lastError = null;
      options.onValue?.(value);
      firstPoll.resolve(undefined);
    },
    onError(error) {
      lastError = describeFeedError(error).slice(0, MAX_ERROR_LENGTH);
      firstPoll.resolve(undefined);
    },
    getIntervalMs() {
      const ttlMs = lastSuccess && lastError === null ? options.getTtlMs?.(lastSuccess.value) : 0;
      return Math.max(options.intervalMs, Math.min(ttlMs ?? 0, MAX_TTL_MS));
    },
  });

  return {
    firstPoll: firstPoll.promise,
    stop: task.stop,
    getValue: () => lastSuccess?.value,
    getStatus: () => ({
      name: options.name,
      ageSeconds: lastSuccess ? Math.round((Date.now() - lastSuccess.timeMs) / 1000) : null,
      error: lastError,
      ...(lastSuccess &&
        options.getDiscardCounts && { discarded: options.getDiscardCounts(lastSuccess.value) }),
    }),
  };
}
