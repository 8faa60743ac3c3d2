import type { BusLeg, Itinerary } from '@ochava/contract';
import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import {
  buildAlert,
  buildArrival,
  buildBusItinerary,
  buildWalkLeg,
  getInstantIn,
} from '../../dev/fakes/fake-builders';
import { FAKE_LINES, FAKE_STOPS } from '../../dev/fakes/fake-city';
import { buildNotice } from '../../dev/fakes/fake-notices';
import { buildDetour } from '../support/build-detour';
import { PLAN_PATH } from '../support/plan-screen';
import { pressControl, renderApp } from '../support/render-app';
import { createTestServices, seedStore, type TestServices } from '../support/test-services';

const LINE = FAKE_LINES[120];

const buildReplacement = () => buildBusItinerary(FAKE_LINES[107], 20);

function buildRide(overrides: Partial<BusLeg> = {}, boardingMinute = 5): Itinerary {
  const itinerary = buildBusItinerary(LINE, boardingMinute);
  const legs = itinerary.legs.map((leg) => (leg.mode === 'bus' ? { ...leg, ...overrides } : leg));
  return { ...itinerary, legs };
}

function buildBikeRide(
  fromStationId: string | null,
  toStationId: string | null,
  startMinute = 0,
): Itinerary {
  const walk = buildWalkLeg(FAKE_STOPS.market, FAKE_STOPS.park, [startMinute, startMinute + 8]);
  const stops = { fromStopId: null, toStopId: null };
  const from = { ...walk.from, name: 'City Hall' };
  const leg = {
    ...walk,
    ...stops,
    from,
    mode: 'bike',
    fromStationId,
    toStationId,
    bikePathRatio: 0.8,
  } as const;
  return buildBusItinerary(LINE, 1, { id: 'bike', legs: [leg] });
}

async function openItinerary(itinerary: Itinerary, services = createTestServices()) {
  services.transitApi.records.plan.itineraries = [itinerary];
  services.transitApi.records.arrivals = [buildArrival(LINE, 5)];
  const app = await renderApp(PLAN_PATH, services);
  await pressControl(/leaving at/);
  return { app, services, records: services.transitApi.records };
}

async function advanceMinutes(minutes: number) {
  await act(() => jest.advanceTimersByTimeAsync(minutes * 60_000));
  await act(() => jest.advanceTimersByTimeAsync(100));
}

/** Makes the planner return only `itineraries`, and waits for the screen's next refresh. */
async function refreshPlan({ transitApi }: TestServices, itineraries = [buildReplacement()]) {
  transitApi.records.plan = { itineraries, nextDepartureAt: null };
  await advanceMinutes(1);
}

const queryStartButton = () => screen.queryByRole('button', { name: 'Start guidance' });

describe('an open itinerary', () => {
  test('says that its bus was due, and no longer calls it realtime', async () => {
    const { services } = await openItinerary(buildRide());
    await refreshPlan(services);

    await advanceMinutes(6);

    expect(screen.getByText(/^Line 120 was due at/)).toBeOnTheScreen();
    expect(screen.queryByText('Realtime')).not.toBeOnTheScreen();
  });

  test('names a stop that a detour has closed', async () => {
    const { services, records } = await openItinerary(buildRide());
    records.alerts = [buildDetour()];

    await refreshPlan(services, []);

    expect(
      screen.getByText(`Line 120 no longer stops at ${FAKE_STOPS.market.name}`),
    ).toBeOnTheScreen();
    expect(queryStartButton()).not.toBeOnTheScreen();
  });

  test('returns to the results of its trip if it has no replacement', async () => {
    const { services, records } = await openItinerary(buildRide());
    records.alerts = [buildDetour()];
    await refreshPlan(services, []);

    await pressControl('See other options');

    expect(screen.getByRole('button', { name: 'Destination: Maritime Museum' })).toBeOnTheScreen();
  });

  async function openAtTemporaryStop() {
    const services = createTestServices();
    services.transitApi.records.alerts = [buildDetour()];
    return openItinerary(buildRide({ fromStopId: 'temporary-1' }), services);
  }

  test('keeps the temporary stop of an active detour', async () => {
    const { services } = await openAtTemporaryStop();

    await refreshPlan(services);

    expect(queryStartButton()).toBeOnTheScreen();
  });

  test('names the temporary stop of a detour that has ended', async () => {
    const { services, records } = await openAtTemporaryStop();
    records.alerts = [];

    await refreshPlan(services);

    expect(screen.getByText(/^Line 120 no longer stops at/)).toBeOnTheScreen();
  });

  test('says that its line is cut', async () => {
    const { services, records } = await openItinerary(buildRide());
    records.alerts = [buildAlert()];

    await refreshPlan(services);

    expect(screen.getByText('Line 120 is cut on this trip')).toBeOnTheScreen();
  });

  test.each([
    [{ isRenting: false }, 'The station City Hall is closed'],
    [{ bikes: 0 }, 'City Hall has no bikes left'],
  ])('names a station with %j', async (change, expectedText) => {
    const [from, to] = createTestServices().transitApi.records.bikeStations;
    const { services, records } = await openItinerary(buildBikeRide(from.id, to.id));
    records.bikeStations = [{ ...from, ...change }, to];

    await refreshPlan(services);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('ignores a station that is empty a day before the ride', async () => {
    const [from, to] = createTestServices().transitApi.records.bikeStations;
    const { services, records } = await openItinerary(buildBikeRide(from.id, to.id, 24 * 60));
    records.bikeStations = [{ ...from, bikes: 0 }, to];

    await refreshPlan(services);

    expect(screen.getByText('0 bikes now')).toBeOnTheScreen();
    expect(screen.queryByText('City Hall has no bikes left')).not.toBeOnTheScreen();
  });

  async function cancelOpenRide() {
    const opened = await openItinerary(buildRide());
    opened.records.arrivals = [buildArrival(LINE, 5, { status: 'cancelled' })];
    await refreshPlan(opened.services);
    return opened;
  }

  test('announces a change with its replacement once', async () => {
    const { services } = await cancelOpenRide();

    await advanceMinutes(1);

    expect(
      services.screenReader.announcements.filter((text) => text.includes('cancelled')),
    ).toEqual([expect.stringMatching(/of line 120 is cancelled\. New trip: .* take line 107/)]);
  });

  test('shows the replacement after one press', async () => {
    await cancelOpenRide();

    await pressControl('Use the new trip');

    expect(screen.getByRole('button', { name: /^Line 107 to/ })).toBeOnTheScreen();
    expect(queryStartButton()).toBeOnTheScreen();
  });

  test('stays usable if a refresh returns only other trips', async () => {
    const { services } = await openItinerary(buildRide());

    await refreshPlan(services);

    expect(queryStartButton()).toBeOnTheScreen();
    expect(screen.getByText('Realtime')).toBeOnTheScreen();
  });

  test('is not realtime while the server is unreachable', async () => {
    const { services } = await openItinerary(buildRide());
    await act(() => services.transitApi.network.setMode('unreachable'));

    await advanceMinutes(1);

    expect(screen.queryByText('Realtime')).not.toBeOnTheScreen();
  });
});

describe('Start guidance', () => {
  function getGuidedLineId({ runtime }: Awaited<ReturnType<typeof renderApp>>) {
    const { guidance } = runtime.trips.guidanceService.store.getState();
    return guidance?.legs.find(({ mode }) => mode === 'bus')?.lineId;
  }

  async function openSecondItinerary() {
    const opened = await openItinerary(buildRide());
    await pressControl('Start guidance');
    opened.records.plan = { itineraries: [buildReplacement()], nextDepartureAt: null };
    await act(() => router.dismissTo(PLAN_PATH));
    await advanceMinutes(1);
    await pressControl(/take line 107/);
    return opened;
  }

  test('keeps the running trip if the rider declines', async () => {
    const { app } = await openSecondItinerary();
    await pressControl('Start guidance');

    await pressControl('Keep the current trip');

    expect(app.getPathname()).toBe('/plan/itinerary');
    expect(getGuidedLineId(app)).toBe('120');
  });

  test('replaces the running trip if the rider confirms', async () => {
    const { app } = await openSecondItinerary();
    await pressControl('Start guidance');

    await pressControl('Start the new trip');

    expect(app.getPathname()).toBe('/guidance');
    expect(getGuidedLineId(app)).toBe('107');
  });

  test('becomes "Continue guidance" for the running trip', async () => {
    await openItinerary(buildRide());
    await pressControl('Start guidance');

    await act(() => router.navigate('/plan/itinerary'));

    expect(screen.getByRole('button', { name: 'Continue guidance' })).toBeOnTheScreen();
  });

  test("is replaced by a reminder for tomorrow's trip", async () => {
    await openItinerary(buildRide({}, 24 * 60));

    expect(queryStartButton()).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Remind me/ })).toBeOnTheScreen();
  });
});

describe('the legs', () => {
  test("of a walk-only trip show the trip's durationMin", async () => {
    const startMs = Math.ceil(Date.now() / 60_000) * 60_000;
    const leg = {
      ...buildWalkLeg(FAKE_STOPS.market, FAKE_STOPS.park, [0, 0]),
      start: new Date(startMs).toISOString(),
      end: new Date(startMs + 13.75 * 60_000).toISOString(),
    };

    await openItinerary(buildBusItinerary(LINE, 1, { durationMin: 14, legs: [leg] }));

    expect(screen.getByText(/^Walk 14 min/)).toBeOnTheScreen();
  });

  test('show the arrival and the wait of a transfer at one stop', async () => {
    const itinerary = buildRide();
    const secondRide = buildBusItinerary(FAKE_LINES[107], 17).legs[1];

    await openItinerary({ ...itinerary, legs: [...itinerary.legs.slice(0, 2), secondRide] });

    expect(screen.getByText(/^Arrive .* · wait 6 min$/)).toBeOnTheScreen();
  });

  test("name a stop's number", async () => {
    await openItinerary(buildRide());

    expect(screen.getByRole('heading', { name: /Stop 4512/ })).toBeOnTheScreen();
  });

  test('say which step of a walk has stairs', async () => {
    const itinerary = buildRide();
    itinerary.legs[0].steps[0].hasStairs = true;
    await openItinerary(itinerary);

    await pressControl(/^Walk 1 minute\. There are stairs/);

    expect(screen.getByText(/take the stairs/)).toBeOnTheScreen();
  });

  test.each([
    [undefined, 'Vehicle access not confirmed'],
    ['accessible', 'Accessible vehicle'],
  ] as const)('of a step-free trip show the access %s', async (wheelchairAccess, expectedText) => {
    const services = createTestServices();
    seedStore(services, 'trip-options', {
      modes: ['bus'],
      stepFree: true,
      walkSpeed: 'normal',
      lessWalking: false,
    });

    await openItinerary(buildRide({ wheelchairAccess }), services);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('of a trip without stepFree do not mention unknown access', async () => {
    await openItinerary(buildRide());

    expect(screen.queryByText('Vehicle access not confirmed')).not.toBeOnTheScreen();
  });

  test("name the rider's own bike", async () => {
    await openItinerary(buildBikeRide(null, null));

    expect(screen.getByText(/^Ride your bike 8 min/)).toBeOnTheScreen();
  });

  test('mark an extra trip', async () => {
    await openItinerary(buildRide({ isAdded: true }));

    expect(screen.getByRole('button', { name: /take line 120.* Extra trip\.$/ })).toBeOnTheScreen();
  });

  test("show a notice of the ride's line", async () => {
    const services = createTestServices();
    const notice = buildNotice({ title: 'Expect crowds', selectors: [{ lineId: LINE.id }] });
    services.transitApi.records.notices = [notice];

    await openItinerary(buildRide(), services);

    expect(screen.getByRole('button', { name: /Expect crowds/ })).toBeOnTheScreen();
  });

  test('show the age of a stale bike count', async () => {
    const services = createTestServices();
    const [from, to] = services.transitApi.records.bikeStations;
    services.transitApi.records.bikeStations = [{ ...from, updatedAt: getInstantIn(-180) }, to];

    await openItinerary(buildBikeRide(from.id, to.id), services);

    expect(screen.getByRole('button', { name: /^City Hall, 7 bikes, As of/ })).toBeOnTheScreen();
  });
});
