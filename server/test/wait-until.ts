import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 25;
const TIMEOUT_MS = 30_000;

export async function waitUntil(isSatisfied: () => boolean | Promise<boolean>): Promise<void> {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (performance.now() > deadlineMs) {
      throw new Error(`Condition not satisfied within ${TIMEOUT_MS} ms: ${String(isSatisfied)}`);
    }
    await sleep(POLL_INTERVAL_MS);
  }
}
