import { z } from 'zod';

import type { KeyValueStorage } from '../storage/key-value-storage';
import { createPersistedStore } from '../storage/persisted-store';
import { type ApiResult, REQUEST_TIMEOUT_MS, type TransitApi } from './transit-api';

/**
 * An offset change below this value is ignored, because it is indistinguishable from network
 * latency.
 */
const OFFSET_TOLERANCE_MS = 3000;

/** The device's clock, corrected by its last known offset from the server's. */
export interface ServerClock {
  readonly hydration: Promise<void>;
  readonly getNow: () => Date;
  /** Converts a time that was read from the device's clock. */
  readonly toServerTime: (deviceTimeMs: number) => Date;
  readonly synchronizeClock: (response: { readonly serverTime: string }) => void;
  readonly subscribeToOffset: (listener: () => void) => () => void;
}

export function createServerClock(keyValueStorage: KeyValueStorage): ServerClock {
  const store = createPersistedStore(
    { keyValueStorage },
    { name: 'clock', schema: z.object({ offsetMs: z.number() }), initialState: { offsetMs: 0 } },
  );
  const toServerTime = (deviceTimeMs: number): Date =>
    new Date(deviceTimeMs + store.getState().offsetMs);

  return {
    hydration: store.hydration,
    getNow: () => toServerTime(Date.now()),
    toServerTime,
    synchronizeClock: ({ serverTime }) => {
      const offsetMs = Date.parse(serverTime) - Date.now();
      if (Math.abs(offsetMs - store.getState().offsetMs) > OFFSET_TOLERANCE_MS)
        void store.saveState({ offsetMs });
    },
    subscribeToOffset: store.subscribe,
  };
}

/** Wraps `transitApi` so that every response with a `serverTime` corrects the clock. */
export function addClockSynchronization(
  transitApi: TransitApi,
  { synchronizeClock }: ServerClock,
): TransitApi {
  function observeResponse<Response extends { readonly serverTime: string }>(
    result: ApiResult<Response>,
  ): ApiResult<Response> {
    const sentAtMs = Date.now();
    return result.andTee((response) => {
      // A response that was delivered after the system suspended the app has a stale `serverTime`.
      if (Date.now() - sentAtMs <= REQUEST_TIMEOUT_MS) synchronizeClock(response);
    });
  }

  return {
    ...transitApi,
    getArrivals: (stopId) => observeResponse(transitApi.getArrivals(stopId)),
    getArrivalsBatch: (stopIds) => observeResponse(transitApi.getArrivalsBatch(stopIds)),
    getTrip: (tripId, serviceDate) => observeResponse(transitApi.getTrip(tripId, serviceDate)),
    getVehicles: (lineId) => observeResponse(transitApi.getVehicles(lineId)),
  };
}
