import { buildBikeStation } from '../../../dev/fakes/fake-builders';
import { buildDisruption } from '../../../engine/test/build-disruption';
import {
  buildCityFile,
  BUNDLE_TRIP,
  createServicesWithBundle,
} from '../../../test/support/build-bundle';
import { TEST_NOW } from '../../../test/support/test-services';
import { BIKE_STATIONS_QUERY_KEY, getServiceMessagesQuery } from '../api/city-queries';
import { restrictReplacement } from '../api/local-answer';
import { unwrapResult } from '../api/query-client';
import { createAppCore } from '../app-core';
import { ApiError } from '../errors/api-error';

const BUNDLE_LINE_ID = 'N1';
const SERVER_LINE_ID = '120';

async function startApp(mode, cityFile?) {
  const services = await createServicesWithBundle(cityFile);
  services.networkMonitor.setMode(mode);
  return { services, ...createAppCore(services) };
}

/** Resolves to the value or the error of `apiResult`, or to `'pending'` after `durationMs`. */
async function settleWithin(durationMs, apiResult) {
  let outcome = 'pending';
  void apiResult.then((result) => (outcome = result.isOk() ? result.value : result.error));
  await jest.advanceTimersByTimeAsync(durationMs);
  return outcome;
}

async function getFirstLineId(transitApi, durationMs = 0) {
  const outcome = await settleWithin(durationMs, transitApi.getArrivals('4512'));
  return outcome.arrivals?.[0].lineId ?? outcome.kind ?? outcome;
}

describe('the source of an answer', () => {
  test('is the server when it responds, and the bundle is not read', async () => {
    const { transitApi, services } = await startApp('online');

    expect(await getFirstLineId(transitApi)).toBe(SERVER_LINE_ID);
    expect(services.bundleFiles.readCount).toBe(0);
  });

  test.each(['unreachable', 'refusing'])('is the bundle when the server is %s', async (mode) => {
    expect(await getFirstLineId((await startApp(mode)).transitApi)).toBe(BUNDLE_LINE_ID);
  });

  test.each([
    [1999, 'pending'],
    [2000, BUNDLE_LINE_ID],
  ])('after %d ms of a slow server is %s', async (durationMs, expected) => {
    expect(await getFirstLineId((await startApp('slow')).transitApi, durationMs)).toBe(expected);
  });

  test('is the server when it reports an unknown stop', async () => {
    const { transitApi, services } = await startApp('online');
    const details = { status: 404, code: 'stop_not_found', message: '' };
    services.transitApi.errors.getArrivals = new ApiError('refused', details);

    expect(await getFirstLineId(transitApi)).toBe('refused');
  });

  test.each([
    [119_000, 'offline'],
    [121_000, BUNDLE_LINE_ID],
  ])('%d ms after a realtime response is %s', async (elapsedMs, expected) => {
    const { transitApi, services } = await startApp('online');
    await transitApi.getArrivals('4512');
    services.networkMonitor.setMode('unreachable');
    jest.advanceTimersByTime(elapsedMs);

    expect(await getFirstLineId(transitApi)).toBe(expected);
  });

  test('is a slow server when the bundle has expired', async () => {
    const cityFile = buildCityFile({ lastServiceDate: '2026-03-03' });
    const { transitApi, services } = await startApp('slow', cityFile);
    services.networkMonitor.slowDelayMs = 5000;

    expect(await getFirstLineId(transitApi, 5000)).toBe(SERVER_LINE_ID);
  });
});

describe("the server's late response", () => {
  test.each([
    [true, SERVER_LINE_ID],
    [false, BUNDLE_LINE_ID],
  ])('that is acceptable (%s) leaves line %s in the cache', async (isAcceptable, expected) => {
    const { transitApi, queryClient, services } = await startApp('slow');
    services.networkMonitor.slowDelayMs = 5000;
    const queryFn = () =>
      unwrapResult(
        transitApi
          .getArrivals('4512')
          .andTee((response) => restrictReplacement(response, () => isAcceptable)),
      );

    void queryClient.prefetchQuery({ queryKey: ['arrivals'], queryFn });
    await jest.advanceTimersByTimeAsync(5000);

    expect(queryClient.getQueryData(['arrivals']).arrivals[0].lineId).toBe(expected);
  });
});

describe('without a connection', () => {
  test('a stop that the bundle lacks keeps the connection error', async () => {
    const { transitApi } = await startApp('unreachable');

    expect((await settleWithin(0, transitApi.getArrivals('new'))).kind).toBe('offline');
  });

  test('a batch has the arrivals of each stop', async () => {
    const { transitApi } = await startApp('unreachable');

    const batch = await settleWithin(0, transitApi.getArrivalsBatch(['4512']));

    expect(JSON.stringify(batch)).toContain('2026-03-04T15:50:00.000Z');
  });

  test("a timetable lists tomorrow's departures", async () => {
    const { transitApi } = await startApp('unreachable');

    const { departures } = await settleWithin(0, transitApi.getStopTimetable('4512', '2026-03-05'));

    expect(departures).toHaveLength(2);
  });

  test('a search finds a street', async () => {
    const { transitApi } = await startApp('unreachable');

    const [place] = await settleWithin(0, transitApi.searchPlaces('linden', null));

    expect(place.name).toBe('Linden Street');
  });

  test('a plan to a point outside the city has the code that the server sends', async () => {
    const { transitApi } = await startApp('unreachable');
    const request = { ...BUNDLE_TRIP, destination: { lat: 1, lon: 1 } };

    expect((await settleWithin(0, transitApi.planTrip(request))).code).toBe(
      'destination_outside_city',
    );
  });

  test('a plan after the last day of the timetable reports the expiry', async () => {
    const { transitApi } = await startApp(
      'unreachable',
      buildCityFile({ lastServiceDate: '2026-03-04' }),
    );
    const request = { ...BUNDLE_TRIP, departAt: '2026-03-05T15:00:00Z' };

    expect((await settleWithin(0, transitApi.planTrip(request))).kind).toBe('timetableExpired');
  });

  test('a cancelled plan does not read the bundle', async () => {
    const { transitApi, services } = await startApp('unreachable');

    await settleWithin(0, transitApi.planTrip(BUNDLE_TRIP, AbortSignal.abort()));

    expect(services.bundleFiles.readCount).toBe(0);
  });

  test('an alert that an earlier run cached closes the stop', async () => {
    const { services, queryClient, transitApi } = await startApp('online');
    const segment = { lineId: BUNDLE_LINE_ID, closedStopIds: ['4512'] };
    const start = TEST_NOW.toISOString();
    services.transitApi.records.alerts = [buildDisruption('detour', segment, { start })];
    await queryClient.prefetchQuery(getServiceMessagesQuery(transitApi));
    await jest.advanceTimersByTimeAsync(1);
    services.networkMonitor.setMode('unreachable');

    const { arrivals } = await settleWithin(
      0,
      createAppCore(services).transitApi.getArrivals('4512'),
    );

    expect(arrivals[0].status).toBe('skipped');
  });

  test.each([
    [60_000, true],
    [180_000, false],
  ])('with bike counts from %d ms ago, a plan offers a bike: %s', async (ageMs, expected) => {
    const { transitApi, queryClient } = await startApp('unreachable');
    const stations = Object.entries(BUNDLE_TRIP).map(([id, point]) =>
      buildBikeStation({ id, ...point }),
    );
    queryClient.setQueryData(BIKE_STATIONS_QUERY_KEY, stations);
    jest.advanceTimersByTime(ageMs);

    const { itineraries } = await settleWithin(0, transitApi.planTrip(BUNDLE_TRIP));

    const modes = itineraries.flatMap(({ legs }) => legs.map(({ mode }) => mode));
    expect(modes).toContain('bus');
    expect(modes.includes('bike')).toBe(expected);
  });
});
