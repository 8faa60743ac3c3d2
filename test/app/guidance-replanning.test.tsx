import { type Itinerary, type Leg, offsetPoint } from '@ochava/contract';
import { screen } from '@testing-library/react-native';

import { markLocalAnswer } from '@/core/api/local-answer';
import { ApiError } from '@/core/errors/api-error';

import {
  buildAlert,
  buildArrival,
  buildBikeStation,
  buildBusItinerary,
  buildWalkLeg,
  FAKE_DESTINATION,
} from '../../dev/fakes/fake-builders';
import { FAKE_CITY, FAKE_LINES, FAKE_STOPS } from '../../dev/fakes/fake-city';
import { getPointNorthOf } from '../guidance/fake-city-trip';
import {
  getSpeech,
  METERS_PER_SECOND,
  renderGuidance,
  travelAlong,
  travelByBusTo,
} from '../guidance/guided-app';
import { advanceTime, getMapProps, pressControl } from '../support/render-app';
import { createTestServices, type TestServices } from '../support/test-services';

const { market, harbor, park, southTerminal } = FAKE_STOPS;
const { center } = FAKE_CITY;

function buildItinerary(id: string, legs: Leg[]): Itinerary {
  return buildBusItinerary(FAKE_LINES[120], 3, { id, legs });
}

/** Makes the planner answer its requests with `itineraries` in turn, and returns its spy. */
function mockPlans({ transitApi }: TestServices, ...itineraries: Itinerary[]) {
  const { planTrip } = transitApi;
  let requestCount = 0;
  return jest.spyOn(transitApi, 'planTrip').mockImplementation((request) => {
    const index = Math.min(requestCount++, itineraries.length - 1);
    transitApi.records.plan = {
      itineraries: itineraries.slice(index, index + 1),
      nextDepartureAt: null,
    };
    return planTrip(request);
  });
}

describe('after a passed stop', () => {
  async function passStop() {
    const services = createTestServices();
    const walkBack = buildWalkLeg(southTerminal, FAKE_DESTINATION, [2, 9]);
    const planTrip = mockPlans(services, buildItinerary('walk-back', [walkBack]));
    await renderGuidance(services, undefined, { stepFree: true, walkSpeed: 'slow' });
    await travelByBusTo(services, getPointNorthOf(park, -250));
    return { services, planTrip };
  }

  test('names the next stop and speaks the new route with its arrival time', async () => {
    const { services } = await passStop();

    expect(services.voice.getSpokenTexts().slice(-2)).toEqual([
      'You passed your stop. Get off at the next stop: South Terminal.',
      expect.stringMatching(
        /^There is a new route\. Walk 7 minutes to Maritime Museum\. You would arrive at \d+:\d\d\. Use this route\?$/,
      ),
    ]);
  });

  test("plans from the next stop with the trip's options", async () => {
    const { planTrip } = await passStop();

    expect(planTrip.mock.calls[0]?.[0]).toMatchObject({
      origin: { lat: southTerminal.lat, lon: southTerminal.lon },
      stepFree: true,
      walkSpeed: 'slow',
      modes: ['bus'],
    });
  });

  test('the map frames the offered route up to the destination', async () => {
    await passStop();

    const { focus } = getMapProps();

    expect(focus.coordinates.at(-1)).toEqual([
      expect.closeTo(FAKE_DESTINATION.lat, 5),
      expect.closeTo(FAKE_DESTINATION.lon, 5),
    ]);
  });

  test('one press continues on the offered route', async () => {
    const { services } = await passStop();

    await pressControl('Use this route');

    expect(services.voice.getSpokenTexts().at(-1)).toBe(
      'Route updated. Next stop is yours: South Terminal, stop 4518.',
    );
  });

  test('the alighting alarm rings for the new stop', async () => {
    const { services } = await passStop();
    await pressControl('Use this route');

    await travelAlong(
      services,
      [getPointNorthOf(park, -250), southTerminal],
      METERS_PER_SECOND.ride,
    );

    expect(getSpeech(services)).toMatch(/Get ready to get off\. South Terminal/);
  });

  test('a declined offer is not repeated', async () => {
    const { planTrip } = await passStop();

    await pressControl('Keep my route');
    await advanceTime(60_000);

    expect(planTrip).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Use this route')).toBeNull();
  });
});

describe('after a cancellation', () => {
  function createServicesWithCancellation() {
    const services = createTestServices();
    services.transitApi.records.arrivals = [
      buildArrival(FAKE_LINES[120], 3, { status: 'cancelled' }),
    ];
    mockPlans(services, buildBusItinerary(FAKE_LINES[107], 12));
    return services;
  }

  test('offers the next bus with its time', async () => {
    const { services } = await renderGuidance(createServicesWithCancellation());

    await advanceTime(5000);

    expect(getSpeech(services)).toMatch(
      /was cancelled\. .*Take line 107 from Central Ave & Market St at \d+:\d\d\./,
    );
  });

  test('keeps the notice when a poll is answered from the bundle', async () => {
    const { services } = await renderGuidance(createServicesWithCancellation());
    await advanceTime(5000);
    const { transitApi } = services;
    const { getTrip } = transitApi;
    const serverError = new ApiError('offline', { message: 'getTrip is off' });

    transitApi.records.arrivals = [buildArrival(FAKE_LINES[120], 3)];
    jest.spyOn(transitApi, 'getTrip').mockImplementation((tripId, serviceDate) => {
      const serverResult = getTrip(tripId, serviceDate);
      const localAnswer = { serverError, serverResult, bundleConfirmedAtMs: 0 };
      return serverResult.andTee((trip) => markLocalAnswer(trip, localAnswer));
    });
    await advanceTime(35_000);

    expect(screen.getByText('Your line 120 bus was cancelled')).toBeOnTheScreen();
  });

  test('offers a route when the planner answers again after a failure', async () => {
    const services = createServicesWithCancellation();
    services.transitApi.errors.planTrip = new ApiError('offline', { message: 'planTrip is off' });
    await renderGuidance(services);
    await advanceTime(5000);

    delete services.transitApi.errors.planTrip;
    await advanceTime(35_000);

    expect(getSpeech(services)).toMatch(/could not be planned\..*There is a new route\./);
  });
});

test('a cut ahead offers a route from a stop before it', async () => {
  const services = createTestServices();
  mockPlans(services, buildItinerary('walk', [buildWalkLeg(harbor, FAKE_DESTINATION, [2, 12])]));
  await renderGuidance(services);
  await travelByBusTo(services, getPointNorthOf(harbor, 200));

  services.transitApi.records.alerts = [buildAlert()];
  await advanceTime(35_000);

  expect(getSpeech(services)).toContain('Get off at Central Ave & Harbor Ave. Walk 10 minutes');
});

describe('while the alerts cannot be loaded', () => {
  const error = new ApiError('offline', { message: 'the server is unreachable' });

  /** Lets one poll succeed and its plan fail. Afterwards only the planner answers, as offline. */
  async function disconnectAfterPoll({ transitApi }: TestServices) {
    transitApi.errors.planTrip = error;
    await advanceTime(35_000);
    delete transitApi.errors.planTrip;
    transitApi.errors.getAlerts = error;
    await advanceTime(35_000);
  }

  test('a cut in the cached alerts offers a route from a stop before it', async () => {
    const services = createTestServices();
    mockPlans(services, buildItinerary('walk', [buildWalkLeg(harbor, FAKE_DESTINATION, [2, 12])]));
    await renderGuidance(services);
    await travelByBusTo(services, getPointNorthOf(harbor, 200));
    services.transitApi.records.alerts = [buildAlert()];

    await disconnectAfterPoll(services);

    expect(getSpeech(services)).toContain('Get off at Central Ave & Harbor Ave. Walk 10 minutes');
  });

  test('a skipped stop that no cached alert holds offers no route', async () => {
    const services = createTestServices();
    await renderGuidance(services);
    mockPlans(services, buildBusItinerary(FAKE_LINES[120], 3));
    services.transitApi.records.arrivals = [
      buildArrival(FAKE_LINES[120], 3, { status: 'skipped' }),
    ];

    await disconnectAfterPoll(services);

    expect(getSpeech(services)).toContain('A new route could not be planned.');
    expect(getSpeech(services)).not.toContain('There is a new route.');
  });
});

test('a wrong turn on a walk reroutes without a confirmation', async () => {
  const services = createTestServices();
  const wrongPoint = offsetPoint(center, { eastM: -90 });
  mockPlans(services, buildItinerary('walk', [buildWalkLeg(wrongPoint, market, [0, 2])]));
  await renderGuidance(services);

  await travelAlong(services, [center, wrongPoint], METERS_PER_SECOND.walk);

  expect(services.voice.getSpokenTexts().at(-1)).toMatch(
    /^Route updated\. Walk 110 meters to Central Ave & Market St\..*Then take line 120/,
  );
});

describe('on a public bike', () => {
  const pickup = buildBikeStation({ id: 'pickup', name: 'Library', ...center, docks: 0 });
  const plannedDock = buildBikeStation({
    id: 'planned',
    name: 'Stadium',
    lat: park.lat,
    lon: park.lon,
  });
  const nearDock = buildBikeStation({
    id: 'near',
    name: 'Harbor',
    lat: harbor.lat,
    lon: harbor.lon,
  });

  function buildBikeItinerary(to: typeof pickup) {
    const stationIds = { fromStationId: pickup.id, toStationId: to.id };
    const leg = {
      ...buildWalkLeg(pickup, to, [0, 5]),
      ...stationIds,
      fromStopId: null,
      toStopId: null,
    };
    return buildItinerary(to.id, [{ ...leg, mode: 'bike', bikePathRatio: 1 }]);
  }

  test('a full return station offers a ride to the nearest free dock', async () => {
    const services = createTestServices();
    services.transitApi.records.bikeStations = [pickup, { ...plannedDock, docks: 0 }, nearDock];
    const walk = buildItinerary('walk', [buildWalkLeg(nearDock, FAKE_DESTINATION, [5, 14])]);
    mockPlans(services, buildBikeItinerary(nearDock), walk);
    await renderGuidance(services, buildBikeItinerary(plannedDock));

    await advanceTime(5000);

    expect(getSpeech(services)).toContain(
      'No free docks at Stadium. There is a new route. Ride 5 minutes to Harbor.',
    );
  });

  test('warns 10 minutes before the included time ends, and names the nearest free dock', async () => {
    const services = createTestServices();
    const { records } = services.transitApi;
    records.city = { ...FAKE_CITY, fareRules: { ...FAKE_CITY.fareRules, bikeIncludedMin: 11 } };
    records.bikeStations = [pickup, plannedDock, nearDock];
    await renderGuidance(services, buildBikeItinerary(plannedDock));

    await advanceTime(100_000);

    expect(getSpeech(services)).toContain(
      'Your included bike time ends in 10 minutes. The nearest free dock is at Harbor, 500 meters away.',
    );
    expect(screen.getByText('Bike time: 1 min of 11 min included')).toBeOnTheScreen();
  });
});
