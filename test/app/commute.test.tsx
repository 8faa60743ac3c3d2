import { createWholeDirectionSegment, offsetPoint } from '@ochava/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildAlert, buildArrival, getInstantIn } from '../../dev/fakes/fake-builders';
import { FAKE_LINES, FAKE_STOPS } from '../../dev/fakes/fake-city';
import { buildDetour } from '../support/build-detour';
import { buildFavorite } from '../support/build-favorite';
import {
  advanceTime,
  getMapProps,
  pressControl,
  renderApp,
  setNetworkMode,
  typeText,
} from '../support/render-app';
import { createTestServices, seedStore } from '../support/test-services';

const SEARCH_FIELD = 'Stop, address or place';
const STAR_107 = { id: '107', shortName: '107' };

const getButton = (name: string | RegExp) => screen.getByRole('button', { name });
const getRow = (line: string) => getButton(new RegExp(`^Line ${line} to`));

function createServices(buildRecords = () => ({}), favoriteState = {}) {
  const services = createTestServices();
  Object.assign(services.transitApi.records, buildRecords());
  seedStore(services, 'favorite-stops', { favorites: [], ...favoriteState });
  return services;
}

function countArrivalRequests({ transitApi }) {
  return transitApi.calls.filter(({ method }) => method.startsWith('getArrivals')).length;
}

function buildSegmentCut(stopIds: string[], closedStopIds: string[], end: string | null = null) {
  const segment = createWholeDirectionSegment({ lineId: '120', directionId: 0 });
  return buildAlert({ end, affectedSegments: [{ ...segment, stopIds, closedStopIds }] });
}

/** Line 120 runs in one direction only, so South Terminal is a drop-off stop. */
function buildDropOffRecords() {
  const { southTerminal, park } = FAKE_STOPS;
  return {
    stops: [
      park,
      { ...southTerminal, ...offsetPoint(park, { northM: -100 }), hasNoBoarding: true },
    ],
    lines: [{ ...FAKE_LINES[120], directions: FAKE_LINES[120].directions.slice(0, 1) }],
    arrivals: [buildArrival(FAKE_LINES[120], 4, { stopId: park.id })],
  };
}

describe('Home', () => {
  const favorites = [buildFavorite('4518', 'Gym'), buildFavorite('4512', 'Office')];

  test('lists the favorites nearest first', async () => {
    await renderApp('/', createServices(undefined, { favorites }));

    expect(getButton('Arrivals, Office, Stop 4512')).toBeOnTheScreen();
    expect(getButton(/^Gym\. /)).toBeOnTheScreen();
  });

  test('lists a starred line before a sooner one', async () => {
    await renderApp('/', createServices(undefined, { starredLines: [STAR_107] }));

    expect(getButton(/^Line 107 to Oakwood.* Line 120 to/)).toBeOnTheScreen();
  });

  test("counts a starred line's alert as on the rider's lines", async () => {
    const buildRecords = () => ({ alerts: [buildAlert({ lineIds: ['107'] })] });

    await renderApp('/', createServices(buildRecords, { starredLines: [STAR_107] }));

    expect(getButton('1 active alert, 1 on your lines')).toBeOnTheScreen();
  });

  test('skips a nearer drop-off stop', async () => {
    const services = createServices(buildDropOffRecords);
    services.locationService.setLocation({ ...services.transitApi.records.stops[1], accuracyM: 5 });

    await renderApp('/', services);

    expect(getButton('Arrivals, Independence Park, Stop 4516')).toBeOnTheScreen();
  });

  test.each([
    ['several favorites', { favorites }],
    ['no favorite', {}],
  ])('with %s, a moving rider causes one arrivals request per 30 s', async (_title, state) => {
    const { services } = await renderApp('/', createServices(undefined, state));

    for (const stop of [FAKE_STOPS.harbor, FAKE_STOPS.park, FAKE_STOPS.southTerminal]) {
      await act(() => services.locationService.setLocation({ ...stop, accuracyM: 5 }));
      await advanceTime(19_000);
    }

    expect(countArrivalRequests(services)).toBe(2);
  });
});

describe('the list of stops', () => {
  test('shows the departures of favorite and nearby stops from one request', async () => {
    const services = createServices(undefined, { favorites: [buildFavorite('4518', 'Gym')] });

    await renderApp('/arrivals', services);

    expect(getButton(/^Central Ave & Market St/)).toHaveTextContent(/South Terminal3 min14 min/);
    expect(countArrivalRequests(services)).toBe(1);
  });

  test('a marker points in the direction of travel, unless both directions share the stop', async () => {
    await renderApp('/arrivals');

    const bearings = getMapProps().scene.markers.map(({ id, bearing }) => [id, bearing]);

    expect(Object.fromEntries(bearings)).toMatchObject({ 4510: 180, 4514: null });
  });

  test('a favorite can be moved up', async () => {
    const favorites = [buildFavorite('4518', 'Gym'), buildFavorite('4512', 'Office')];
    await renderApp('/arrivals', createServices(undefined, { favorites }));
    await pressControl('Edit Office');

    await pressControl('Move up');
    await pressControl('Close');

    expect(screen.getAllByRole('button', { name: /^Edit/ })[0]).toHaveAccessibleName('Edit Office');
  });

  test('a place lists the stops near it', async () => {
    await renderApp('/arrivals');

    await typeText(SEARCH_FIELD, 'maritime');
    await advanceTime(500);

    expect(screen.getByText(/^Stops near Maritime Museum/)).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: /, Stop \d+/ })[0]).toHaveAccessibleName(
      /^Independence Park, Stop 4516, \d+ meters from there\./,
    );
  });

  test.each([
    ['north hills', '/stops/4510'],
    ['central', '/arrivals'],
  ])('submitting "%s" leads to %s', async (query, expectedPath) => {
    const app = await renderApp('/arrivals');
    await typeText(SEARCH_FIELD, query);

    await fireEvent(screen.getByLabelText(SEARCH_FIELD), 'submitEditing');

    expect(app.getPathname()).toBe(expectedPath);
  });
});

describe("a stop's rows", () => {
  const renderStop = (buildRecords) => renderApp('/stops/4512', createServices(buildRecords));

  test('two stops that share a code do not share a star', async () => {
    const twin = { ...FAKE_STOPS.market, id: 'twin', lat: 41.5007 };
    const services = createServices(() => ({ stops: [FAKE_STOPS.market, twin] }), {
      favorites: [buildFavorite('4512', 'Office')],
    });

    await renderApp('/stops/4512?id=twin', services);

    expect(screen.getByRole('switch', { name: 'Favorite stop' })).not.toBeChecked();
  });

  test('a drop-off stop leads to the boarding stop', async () => {
    const app = await renderApp('/stops/4518', createServices(buildDropOffRecords));

    await pressControl('Boarding stop, 100 m away');

    expect(app.getPathname()).toBe('/stops/4516');
  });

  test('a stop without a published timetable does not claim that nothing leaves', async () => {
    const services = createServices(() => ({ arrivals: [] }));
    const { getArrivals } = services.transitApi;
    jest
      .spyOn(services.transitApi, 'getArrivals')
      .mockImplementation((stopId) =>
        getArrivals(stopId).map((response) => ({ ...response, isUnpublished: true })),
      );

    await renderApp('/stops/4512', services);

    expect(screen.getByText(/has not published a timetable/)).toBeOnTheScreen();
  });

  test('the following times have one unit', async () => {
    await renderStop(() => ({
      arrivals: [3, 33, 90].map((minutes) => buildArrival(FAKE_LINES[120], minutes)),
    }));

    expect(getRow('120')).toHaveTextContent(/then 33 min$/);
  });

  test("tomorrow's time names its day", async () => {
    await renderStop(() => ({ arrivals: [buildArrival(FAKE_LINES[120], 23 * 60)] }));

    expect(getRow('120')).toHaveTextContent(/Tomorrow8:41/);
    expect(getRow('120')).toHaveAccessibleName(/tomorrow at 8:41/);
  });

  test('a short closure shows its end and the next bus', async () => {
    await renderStop(() => ({ alerts: [buildSegmentCut(['4512'], ['4512'], getInstantIn(15))] }));

    expect(getRow('120')).toHaveTextContent(/Reopens 9:5626 min$/);
    expect(getRow('120')).toHaveAccessibleName(/Reopens 9:56\. Next bus in 26 minutes\.$/);
  });

  test('a line that is cut at the stop has no countdown', async () => {
    await renderStop(() => ({ alerts: [buildAlert()] }));

    expect(getRow('120')).toHaveTextContent('120South TerminalCut · Not stopping here');
  });

  test('a line that is cut elsewhere says where', async () => {
    await renderStop(() => ({ alerts: [buildSegmentCut(['4516', '4518'], [])] }));

    expect(getRow('120')).toHaveTextContent(
      /Cut from Independence Park to South TerminalRealtime3 min/,
    );
  });

  test('offline, a line whose cached buses have passed keeps its row', async () => {
    const { services } = await renderStop(() => ({
      arrivals: [buildArrival(FAKE_LINES[120], 0), buildArrival(FAKE_LINES[107], 180)],
    }));
    await setNetworkMode(services, 'unreachable');

    await advanceTime(70_000);

    expect(getRow('120')).toHaveTextContent(/No current times/);
  });
});

describe('a new timetable', () => {
  /** Exchanges the ids of stops 4512 and 4514, and those of the two lines. */
  function exchangeIds({ transitApi: { records } }, { hasCodes = true } = {}) {
    const { market, harbor } = FAKE_STOPS;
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
    expect(getRow('120')).toHaveTextContent(/7 min/);
  });

  test('an open stop whose id is gone refreshes the stops and shows no outage', async () => {
    const { services } = await renderApp('/stops/4512');
    services.transitApi.records.stops = [{ ...FAKE_STOPS.market, id: 'new' }];
    services.transitApi.records.arrivals = [buildArrival(FAKE_LINES[120], 7, { stopId: 'new' })];

    await advanceTime(31_000);

    expect(getRow('120')).toHaveTextContent(/7 min/);
    expect(screen.queryByText('Retry')).not.toBeOnTheScreen();
  });

  test('a favorite of release 1.0.0 follows its stop in a feed whose codes are its ids', async () => {
    const { services } = await renderApp(
      '/',
      createServices(undefined, { favorites: [buildFavorite('4512', 'Office')] }),
    );
    exchangeIds(services, { hasCodes: false });

    await advanceTime(31_000);

    expect(getButton('Arrivals, Office, Stop 4514')).toBeOnTheScreen();
    expect(getRow('120')).toHaveAccessibleName(/in 7 minutes/);
  });

  test('a star follows its line', async () => {
    const { services } = await renderApp(
      '/stops/4512',
      createServices(undefined, { starredLines: [STAR_107] }),
    );
    exchangeIds(services);

    await advanceTime(31_000);

    expect(screen.getAllByRole('button', { name: /^Line \d+ to/ })[0]).toHaveAccessibleName(
      /^Line 107/,
    );
  });
});

describe('lines', () => {
  test('a starred line leads the list after a restart', async () => {
    const { services, unmount } = await renderApp('/lines/120');
    await pressControl('Star line 120', 'switch');
    await unmount();

    await renderApp('/lines', services);

    expect(screen.getAllByRole('button', { name: /^Line \d/ })[0]).toHaveAccessibleName(
      /^Line 120.*Starred/,
    );
  });

  test('a line whose long name is its number shows where it goes', async () => {
    await renderApp(
      '/lines',
      createServices(() => ({ lines: [{ ...FAKE_LINES[120], longName: '120' }] })),
    );

    expect(getButton('Line 120, North Hills – South Terminal')).toBeOnTheScreen();
  });

  test('a temporary stop is in the list and on the map', async () => {
    await renderApp(
      '/lines/120',
      createServices(() => ({ alerts: [buildDetour()] })),
    );

    expect(getButton('Pine St & Market St, Temporary stop')).toBeOnTheScreen();
    expect(getMapProps().scene.markers).toContainEqual(
      expect.objectContaining({ coordinate: [41.5005, -90.4985] }),
    );
  });
});
