import type { AppRuntime } from '@/app-runtime';
import { getLoadedNetwork } from '@/features/guidance/data/network-data';

import type { FakeLocationService } from '../fakes/fake-location-service';
import type { RiderKind } from '../riders/rider-kinds';
import { COARSE_ACCURACY_M, simulateRider } from '../riders/simulate-rider';
import type { DevControls } from './dev-controls-type';

const FIX_INTERVAL_SECONDS = 5;

function generateNumber(min: number, max: number): number {
  return min + Math.random() * (max - min);
}

/**
 * Returns `replayItinerary`, which moves the fake location as a simulated rider of the running trip
 * does. Guidance judges speeds and departures, so the fixes and the app's server clock run on the
 * rider's time until the trip ends. It resolves at the rider's last position, on End, or when
 * another replay starts.
 */
export function createItineraryReplay(
  locationService: FakeLocationService,
  { core, trips }: AppRuntime,
): DevControls['replayItinerary'] {
  const { store } = trips.guidanceService;
  const { getNow: getRealNow } = core.serverClock;
  let clockOffsetMs = 0;
  let replayCount = 0;
  Object.assign(core.serverClock, {
    getNow: () => new Date(getRealNow().getTime() + clockOffsetMs),
  });
  store.subscribe(({ guidance }) => {
    if (!guidance) clockOffsetMs = 0;
  });

  return async (speedFactor, riderKind: RiderKind = 'followsPlan') => {
    if (!(speedFactor > 0))
      throw new RangeError(`speedFactor is ${speedFactor}; expected a positive number`);
    const { guidance } = store.getState();
    if (!guidance) throw new Error('replayItinerary needs a running trip; start guidance first');

    const { legIndex, alongM } = guidance.position;
    const journey = simulateRider(riderKind, {
      legs: guidance.legs.slice(legIndex),
      lines: getLoadedNetwork(core)?.lines ?? [],
      startMs: core.serverClock.getNow().getTime(),
      generateNumber,
    });
    if (!journey) throw new Error(`The running trip does not allow riderKind ${riderKind}`);

    const replayNumber = ++replayCount;
    const replayStartMs = performance.now();
    const positions = journey.positions.filter(
      (position) => position.legIndex > 0 || position.alongM >= alongM,
    );
    for (const [second, { point, activity }] of positions.entries()) {
      if (second % FIX_INTERVAL_SECONDS !== 0) continue;
      const delayMs = replayStartMs + (second * 1000) / speedFactor - performance.now();
      // Guidance must evaluate each fix before the clock advances to the next one.
      await new Promise((resolve) => setTimeout(() => resolve(null), Math.max(0, delayMs)));
      if (replayNumber !== replayCount || !store.getState().guidance) return;

      const timestampMs = journey.startMs + second * 1000;
      clockOffsetMs = timestampMs - getRealNow().getTime();
      const accuracyM = activity === 'waitingWithoutSignal' ? COARSE_ACCURACY_M : undefined;
      locationService.setLocation({ ...point, accuracyM, timestampMs });
    }
  };
}
