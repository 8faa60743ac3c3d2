import { z } from 'zod';

import type { KeyValueStorage } from '../storage/key-value-storage';
import { createPersistedStore } from '../storage/persisted-store';
import type { TransitApi } from './transit-api';

/** A smaller difference is indistinguishable from network latency. */
const OFFSET_TOLERANCE_MS = 3000;

/** The device's clock, corrected by its last known offset from the server's. */
export interface ServerClock {
  readonly hydration: Promise<void>;
  readonly getNow: () => Date;
  readonly synchronizeClock: (response: { readonly serverTime: string }) => void;
  readonly subscribeToOffset: (listener: () => void) => () => void;
}

export function createServerClock(keyValueStorage: KeyValueStorage): ServerClock {
  const store = createPersistedStore(
    { keyValueStorage },
    { name: 'clock', schema: z.object({ offsetMs: z.number() }), initialState: { offsetMs: 0 } },
  );

  return {
    hydration: store.hydration,
    getNow: () => new Date(Date.now() + store.getState().offsetMs),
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
  return {
    ...transitApi,
    getArrivals: (stopId) => transitApi.getArrivals(stopId).andTee(synchronizeClock),
    getTrip: (tripId, serviceDate) =>
      transitApi.getTrip(tripId, serviceDate).andTee(synchronizeClock),
    getVehicles: (lineId) => transitApi.getVehicles(lineId).andTee(synchronizeClock),
  };
}
