import { act, screen } from '@testing-library/react-native';

import { buildArrival } from '../../dev/fakes/fake-builders';
import { FAKE_LINES, FAKE_STOPS } from '../../dev/fakes/fake-city';
import { readStoredAlarms } from '../guidance/fake-city-trip';
import { getSpeech, renderGuidance } from '../guidance/guided-app';
import { buildFavorite } from '../support/build-favorite';
import { advanceTime, getButton, renderApp } from '../support/render-app';
import { createServicesWithFavorites, getLineRow, STAR_107 } from '../support/stop-screens';
import { createTestServices, type TestServices } from '../support/test-services';

const { market, harbor, park } = FAKE_STOPS;

describe('stops and favorites after a new timetable', () => {
  /** Exchanges the ids of stops 4512 and 4514, and those of the two lines. */
  function exchangeIds({ transitApi: { records } }, { hasCodes = true } = {}) {
    const renumberStop = (stop, id) => ({ ...stop, id, code: hasCodes ? stop.code : id });
    records.stops = [renumberStop(market, harbor.id), renumberStop(harbor, market.id)];
    records.lines = [
      { ...FAKE_LINES[120], id: '107' },
      { ...FAKE_LINES[107], id: '120' },
    ];
    records.arrivals = [
      buildArrival(records.lines[0], 7, { stopId: harbor.id }),
      buildArrival(records.lines[1], 9, { stopId: harbor.id }),
      buildArrival(records.lines[0], 40, { stopId: market.id }),
    ];
  }

  test('an open stop keeps its own buses when its id goes to another stop', async () => {
    const { services } = await renderApp('/stops/4512?id=4512');
    exchangeIds(services);

    await advanceTime(31_000);

    expect(screen.getByText('Central Ave & Market St')).toBeOnTheScreen();
    expect(getLineRow('120')).toHaveTextContent(/7 min/);
  });

  test('an open stop whose id is gone refreshes the stops and shows no outage', async () => {
    const { services } = await renderApp('/stops/4512');
    services.transitApi.records.stops = [{ ...FAKE_STOPS.market, id: 'new' }];
    services.transitApi.records.arrivals = [buildArrival(FAKE_LINES[120], 7, { stopId: 'new' })];

    await advanceTime(31_000);

    expect(getLineRow('120')).toHaveTextContent(/7 min/);
    expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
  });

  test('a favorite of release 1.0.0 follows its stop in a feed whose codes are its ids', async () => {
    const { services } = await renderApp(
      '/',
      createServicesWithFavorites({ favorites: [buildFavorite('4512', 'Office')] }),
    );
    exchangeIds(services, { hasCodes: false });

    await advanceTime(31_000);

    expect(getButton('Arrivals, Office, Stop 4514')).toBeOnTheScreen();
    expect(getLineRow('120')).toHaveAccessibleName(/in 7 minutes/);
  });

  test('a star follows its line', async () => {
    const { services } = await renderApp(
      '/stops/4512',
      createServicesWithFavorites({ starredLines: [STAR_107] }),
    );
    exchangeIds(services);

    await advanceTime(31_000);

    expect(screen.getAllByRole('button', { name: /^Line \d+ to/ })[0]).toHaveAccessibleName(
      /^Line 107/,
    );
  });
});

describe('guidance and alarms after a new timetable', () => {
  function shiftStopIds({ transitApi: { records } }: TestServices) {
    records.stops = records.stops.map((stop) => ({ ...stop, id: `new-${stop.id}` }));
    records.arrivals = [buildArrival(FAKE_LINES[120], 3, { stopId: `new-${market.id}` })];
  }

  test('the running trip moves to the new ids of its stops', async () => {
    const { services, runtime } = await renderGuidance();

    shiftStopIds(services);
    await advanceTime(35_000);

    expect(runtime.trips.guidanceService.store.getState().guidance).toMatchObject({
      legs: [{}, { fromStopId: 'new-4512', toStopId: 'new-4516' }, {}],
      disruptions: [],
    });
  });

  test('guidance announces an unusable ride if the alighting stop was removed', async () => {
    const { services } = await renderGuidance();

    shiftStopIds(services);
    const { records } = services.transitApi;
    records.stops = records.stops.filter(({ code }) => code !== park.code);
    await advanceTime(35_000);

    expect(getSpeech(services)).toContain(
      'The timetable changed, and your ride on line 120 cannot be followed.',
    );
  });

  test('a vehicle alarm moves to the same departure', async () => {
    const services = createTestServices();
    const arrival = buildArrival(FAKE_LINES[120], 20);
    const { runtime } = await renderApp('/alarms', services);
    await act(() => runtime.trips.alarmService.setVehicleAlarm(market, arrival));

    shiftStopIds(services);
    services.transitApi.records.arrivals = [
      buildArrival(FAKE_LINES[107], 4, { tripId: arrival.tripId, stopId: 'new-4514' }),
      { ...arrival, tripId: 'new-trip', stopId: 'new-4512' },
    ];
    await advanceTime(35_000);

    expect(readStoredAlarms(services)).toMatchObject([{ status: 'active', targetId: 'new-trip' }]);
  });
});
