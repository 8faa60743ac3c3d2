import type { TaxiRequest } from '@ochava/contract';
import { act, screen } from '@testing-library/react-native';

import { buildAlert, buildArrival, getInstantIn } from '../../dev/fakes/fake-builders';
import { FAKE_LINES, FAKE_STOPS } from '../../dev/fakes/fake-city';
import { buildCard } from '../support/build-card';
import { buildFavorite } from '../support/build-favorite';
import { buildTaxiState } from '../support/build-taxi-state';
import { advanceTime, getButton, pressControl, renderApp, typeText } from '../support/render-app';
import {
  buildDropOffRecords,
  countArrivalRequests,
  createServicesWithFavorites,
  getLineRow,
  STAR_107,
} from '../support/stop-screens';
import { createServicesWithRecords, createTestServices, seedStore } from '../support/test-services';

const TWO_FAVORITES = [buildFavorite('4518', 'Gym'), buildFavorite('4512', 'Office')];

function createServicesWithFavorite(stopCode: string) {
  return createServicesWithFavorites({ favorites: [buildFavorite(stopCode, 'Office')] });
}

describe('favorites', () => {
  test('a starred stop is a favorite after a restart', async () => {
    const { services, unmount } = await renderApp('/stops/4518');
    await pressControl('Favorite stop', 'switch');
    await unmount();

    await renderApp('/arrivals', services);

    expect(screen.getByRole('button', { name: /^South Terminal, Stop 4518/ })).toBeOnTheScreen();
  });

  test('the label is editable', async () => {
    await renderApp('/arrivals', createServicesWithFavorite('4518'));
    await pressControl('Edit Office');
    await typeText('Label', ' Gym ');

    await pressControl('Save');

    expect(
      screen.getByRole('button', { name: /^Gym, South Terminal, Stop 4518/ }),
    ).toBeOnTheScreen();
  });

  test('removing the last favorite shows the empty state', async () => {
    await renderApp('/arrivals', createServicesWithFavorite('4518'));
    await pressControl('Edit Office');

    await pressControl('Remove favorite');

    expect(screen.getByText('No favorites yet')).toBeOnTheScreen();
  });

  test('a favorite resolves by stop code after a new feed changes the stop_id', async () => {
    const services = createServicesWithFavorite('4512');
    services.transitApi.records.stops = [{ ...FAKE_STOPS.market, id: 'renumbered' }];
    services.transitApi.records.arrivals = [
      buildArrival(FAKE_LINES[120], 5, { stopId: 'renumbered' }),
    ];
    await renderApp('/arrivals', services);

    await pressControl(/^Office/);

    expect(getLineRow('120')).toHaveTextContent(/5 min/);
  });

  test('a favorite whose stop was removed shows "no longer in service"', async () => {
    await renderApp('/arrivals', createServicesWithFavorite('1111'));

    expect(screen.getByText('Stop 1111 is no longer in service')).toBeOnTheScreen();
  });

  test('a favorite can be moved up', async () => {
    await renderApp('/arrivals', createServicesWithFavorites({ favorites: TWO_FAVORITES }));
    await pressControl('Edit Office');

    await pressControl('Move up');
    await pressControl('Close');

    expect(screen.getAllByRole('button', { name: /^Edit/ })[0]).toHaveAccessibleName('Edit Office');
  });

  test('two stops that share a code do not share a star', async () => {
    const twin = { ...FAKE_STOPS.market, id: 'twin', lat: 41.5007 };
    const services = createServicesWithFavorite('4512');
    services.transitApi.records.stops = [FAKE_STOPS.market, twin];

    await renderApp('/stops/4512?id=twin', services);

    expect(screen.getByRole('switch', { name: 'Favorite stop' })).not.toBeChecked();
  });
});

describe('Home', () => {
  test('shows a favorite in place of the nearest stop', async () => {
    await renderApp('/', createServicesWithFavorite('4518'));

    expect(screen.getByRole('button', { name: 'Arrivals, Office, Stop 4518' })).toBeOnTheScreen();
  });

  test('counts the active alerts, and those on the lines of favorites', async () => {
    const services = createServicesWithFavorite('4518');
    services.transitApi.records.alerts = [
      buildAlert(),
      buildAlert({ id: 'other', lineIds: ['107'] }),
      buildAlert({ id: 'ended', end: getInstantIn(-1 / 60) }),
    ];

    await renderApp('/', services);

    expect(
      screen.getByRole('button', { name: '2 active alerts, 1 on your lines' }),
    ).toBeOnTheScreen();
  });

  test('lists the favorites nearest first', async () => {
    await renderApp('/', createServicesWithFavorites({ favorites: TWO_FAVORITES }));

    expect(getButton('Arrivals, Office, Stop 4512')).toBeOnTheScreen();
    expect(getButton(/^Gym\. /)).toBeOnTheScreen();
  });

  test('lists a starred line before a sooner one', async () => {
    await renderApp('/', createServicesWithFavorites({ starredLines: [STAR_107] }));

    expect(getButton(/^Line 107 to Oakwood.* Line 120 to/)).toBeOnTheScreen();
  });

  test("counts a starred line's alert as on the rider's lines", async () => {
    const services = createServicesWithFavorites({ starredLines: [STAR_107] });
    services.transitApi.records.alerts = [buildAlert({ lineIds: ['107'] })];

    await renderApp('/', services);

    expect(getButton('1 active alert, 1 on your lines')).toBeOnTheScreen();
  });

  test('skips a nearer drop-off stop', async () => {
    const services = createServicesWithRecords(buildDropOffRecords);
    services.locationService.setLocation({ ...services.transitApi.records.stops[1], accuracyM: 5 });

    await renderApp('/', services);

    expect(getButton('Arrivals, Independence Park, Stop 4516')).toBeOnTheScreen();
  });

  test.each([
    ['several favorites', { favorites: TWO_FAVORITES }],
    ['no favorite', {}],
  ])('with %s, a moving rider causes one arrivals request per 30 s', async (_title, state) => {
    const { services } = await renderApp('/', createServicesWithFavorites(state));

    for (const stop of [FAKE_STOPS.harbor, FAKE_STOPS.park, FAKE_STOPS.southTerminal]) {
      await act(() => services.locationService.setLocation({ ...stop, accuracyM: 5 }));
      await advanceTime(19_000);
    }

    expect(countArrivalRequests(services)).toBe(2);
  });
});

describe('a taxi request on Home', () => {
  function renderRequest(fields: Partial<TaxiRequest>) {
    const services = createTestServices();
    const taxiState = buildTaxiState(fields);
    services.transitApi.records.taxiRequests = [taxiState.request];
    seedStore(services, 'taxi', taxiState);
    return renderApp('/', services);
  }

  test('the banner of an open request opens Taxi', async () => {
    const app = await renderRequest({ status: 'searching' });

    await pressControl('Finding your taxi.');

    expect(app.getPathname()).toBe('/taxi');
  });

  test.each([
    ['assigned', 4, 'AB 12 · 4 min'],
    ['assigned', 0, 'AB 12 · Arriving'],
    ['arrived', 4, 'AB 12'],
  ] as const)('status %s with etaMin %d shows "%s"', async (status, etaMin, expectedText) => {
    await renderRequest({ status, etaMin, plate: 'AB 12' });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('the label spells the plate character by character', async () => {
    await renderRequest({ status: 'arrived', plate: 'AB 12' });

    expect(screen.getByRole('button', { name: /Plate A B 1 2/ })).toBeOnTheScreen();
  });

  test('a cancelled request has no banner', async () => {
    await renderRequest({ status: 'cancelled' });

    expect(screen.queryByText('Taxi cancelled')).not.toBeOnTheScreen();
  });
});

describe('Home after a restart', () => {
  async function createServicesWithCache() {
    const services = createTestServices();
    seedStore(services, 'cards', { cards: [buildCard()] });
    const { unmount } = await renderApp('/', services);
    await advanceTime(2000);
    await unmount();
    return services;
  }

  test('draws the arrivals and the balance from the cache before any response', async () => {
    const services = await createServicesWithCache();
    services.networkMonitor.setMode('slow');

    await renderApp('/', services);

    expect(getLineRow('120')).toHaveTextContent(/South Terminal3 min/);
    expect(screen.getByText('$24.50')).toBeOnTheScreen();
  });

  test('refetches a query whose cache entry is corrupt', async () => {
    const services = await createServicesWithCache();
    const { items } = services.keyValueStorage;
    [...items.keys()]
      .filter((key) => key.endsWith('#0'))
      .forEach((key) => items.set(key, '{"state":{"da'));

    await renderApp('/', services);

    expect(getLineRow('120')).toHaveTextContent(/South Terminal3 min/);
  });
});
