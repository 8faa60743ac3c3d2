import type { TaxiRequest } from '@ochava/contract';
import { screen } from '@testing-library/react-native';

import { buildAlert, buildArrival, getInstantIn } from '../../dev/fakes/fake-builders';
import { FAKE_LINES, FAKE_STOPS } from '../../dev/fakes/fake-city';
import { buildCard } from '../support/build-card';
import { buildFavorite } from '../support/build-favorite';
import { buildTaxiState } from '../support/build-taxi-state';
import { advanceTime, pressControl, renderApp, typeText } from '../support/render-app';
import { createTestServices, seedStore } from '../support/test-services';

const LINE_120_ROW = { name: /^Line 120 to/ };

function createServicesWithFavorite(stopCode: string) {
  const services = createTestServices();
  seedStore(services, 'favorite-stops', { favorites: [buildFavorite(stopCode, 'Office')] });
  return services;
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

    expect(screen.getByRole('button', LINE_120_ROW)).toHaveTextContent(/5 min/);
  });

  test('a favorite whose stop was removed shows "no longer in service"', async () => {
    await renderApp('/arrivals', createServicesWithFavorite('1111'));

    expect(screen.getByText('Stop 1111 is no longer in service')).toBeOnTheScreen();
  });
});

describe('Home', () => {
  test('Home shows the first favorite in place of the nearest stop', async () => {
    await renderApp('/', createServicesWithFavorite('4518'));

    expect(screen.getByRole('button', { name: 'Arrivals, Office, Stop 4518' })).toBeOnTheScreen();
  });

  test('Home counts the active alerts, and those on the lines of favorites', async () => {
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

    expect(screen.getByRole('button', LINE_120_ROW)).toHaveTextContent(/South Terminal3 min/);
    expect(screen.getByText('$24.50')).toBeOnTheScreen();
  });

  test('refetches a query whose cache entry is corrupt', async () => {
    const services = await createServicesWithCache();
    const { items } = services.keyValueStorage;
    [...items.keys()]
      .filter((key) => key.endsWith('#0'))
      .forEach((key) => items.set(key, '{"state":{"da'));

    await renderApp('/', services);

    expect(screen.getByRole('button', LINE_120_ROW)).toHaveTextContent(/South Terminal3 min/);
  });
});
