import type { HttpClientOptions } from '@/core/api/http-client';

import { type FakeNetwork, REFUSAL } from '../fakes/fake-network';

function waitForDelay(delayMs: number, signal: AbortSignal | null | undefined): Promise<void> {
  return new Promise((resolve, reject) => {
    setTimeout(resolve, delayMs);
    signal?.addEventListener('abort', () => reject(signal.reason));
  });
}

/** Wraps `fetch` so that it fails or is delayed according to `network.mode`. */
export function createSimulatedFetch(network: FakeNetwork): HttpClientOptions['fetchResponse'] {
  return async (url, init) => {
    if (network.mode === 'unreachable') throw new TypeError('network mode is "unreachable"');
    if (network.mode === 'refusing') return Response.json(REFUSAL, { status: REFUSAL.status });
    if (network.mode === 'slow') await waitForDelay(network.slowDelayMs, init.signal);
    return fetch(url, init);
  };
}
