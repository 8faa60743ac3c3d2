import {
  createPolyline,
  getPointAlong,
  type Itinerary,
  type Point,
  toCoordinate,
} from '@ochava/contract';
import { act } from '@testing-library/react-native';

import type { PlanOptions } from '@/features/guidance/domain/guidance-state';

import { buildBusItinerary, FAKE_DESTINATION } from '../../dev/fakes/fake-builders';
import { FAKE_CITY, FAKE_LINES, FAKE_STOPS } from '../../dev/fakes/fake-city';
import { advanceTime, renderApp } from '../support/render-app';
import { createTestServices, type TestServices } from '../support/test-services';

const STEP_LENGTH_M = 10;
export const METERS_PER_SECOND = { walk: 1.3, ride: 6 };

/** The timestamp of each device's last fix, which advances while the app's clock stands still. */
const lastFixTimesMs = new WeakMap<TestServices, number>();

export async function renderGuidance(
  services = createTestServices(),
  itinerary: Itinerary = buildBusItinerary(FAKE_LINES[120], 3),
  planOptions?: PlanOptions,
) {
  const app = await renderApp('/guidance', services);
  const { startGuidance } = app.runtime.trips.guidanceService;
  await act(() => startGuidance(itinerary, FAKE_DESTINATION.name, planOptions));
  await advanceTime(0);
  return app;
}

/** Reports all fixes in one `act` call, which avoids a render per fix. */
export async function travelAlong(
  services: TestServices,
  path: readonly Point[],
  metersPerSecond: number,
) {
  const polyline = createPolyline(path.map(toCoordinate));
  let timestampMs = lastFixTimesMs.get(services) ?? Date.now();
  await act(async () => {
    for (let alongM = 0; alongM < polyline.lengthM + STEP_LENGTH_M; alongM += STEP_LENGTH_M) {
      timestampMs += (1000 * STEP_LENGTH_M) / metersPerSecond;
      services.locationService.setLocation({ ...getPointAlong(polyline, alongM), timestampMs });
    }
  });
  lastFixTimesMs.set(services, timestampMs);
  await advanceTime(0);
}

export function walkToStop(services: TestServices) {
  return travelAlong(services, [FAKE_CITY.center, FAKE_STOPS.market], METERS_PER_SECOND.walk);
}

export async function travelByBusTo(services: TestServices, point: Point) {
  await walkToStop(services);
  await travelAlong(services, [FAKE_STOPS.market, point], METERS_PER_SECOND.ride);
}

export async function travelToDestination(services: TestServices) {
  await travelByBusTo(services, FAKE_STOPS.park);
  await travelAlong(services, [FAKE_STOPS.park, FAKE_DESTINATION], METERS_PER_SECOND.walk);
}

export function getSpeech({ voice }: TestServices) {
  return voice.getSpokenTexts().join(' ');
}
