import type { Steps } from '@ochava/engine/common/steps.ts';

import { waitForDuration } from '../wait-for-duration';

/** The steps pause after this duration, so that the app can render and handle touches. */
const TIME_SLICE_MS = 20;

/** Runs `steps` in time slices. Resolves to undefined if `isCancelled` returns true at a pause. */
export async function runSteps<Value>(
  steps: Steps<Value>,
  isCancelled: () => boolean,
): Promise<Value | undefined> {
  while (!isCancelled()) {
    const sliceEndMs = Date.now() + TIME_SLICE_MS;
    do {
      const step = steps.next();
      if (step.done) return step.value;
    } while (Date.now() < sliceEndMs);
    await waitForDuration(0);
  }
  return undefined;
}
