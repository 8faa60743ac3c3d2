import { setTimeout as sleep } from 'node:timers/promises';

export interface PeriodicTask {
  /** Resolves once the run in progress, if any, has ended. */
  stop(): Promise<void>;
}

interface PeriodicTaskOptions {
  /** `signal` aborts when the task is stopped. */
  readonly run: (signal: AbortSignal) => Promise<void>;
  readonly getIntervalMs: () => number;
  readonly onError: (error: unknown) => void;
}

/** Calls `run` now and again an interval after each run ends, so runs never overlap. */
export function startPeriodicTask({
  run,
  getIntervalMs,
  onError,
}: PeriodicTaskOptions): PeriodicTask {
  const abortController = new AbortController();
  const { signal } = abortController;

  async function runUntilStopped(): Promise<void> {
    while (!signal.aborted) {
      await run(signal).catch((error: unknown) => signal.aborted || onError(error));
      // Rejects only on abort, which ends the loop.
      await sleep(getIntervalMs(), undefined, { signal }).catch(() => undefined);
    }
  }

  const completion = runUntilStopped();
  return {
    stop() {
      abortController.abort();
      return completion;
    },
  };
}
