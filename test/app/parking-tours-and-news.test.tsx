import type { ParkingZone } from '@ochava/contract';
import { act, screen } from '@testing-library/react-native';

import {
  advanceTime,
  getMapProps,
  pressControl,
  renderApp,
  setNetworkMode,
} from '../support/render-app';
import { createTestServices, TEST_NOW } from '../support/test-services';

const SATURDAY_NOON = new Date('2026-03-07T12:00:00-06:00');
const MARKUP = '<b>Bold</b> &amp; **stars** {{count}}';

/** Builds a square zone with unknown hours around the current location. */
function buildZone(id: string, ratePerHour: number, halfSideDegrees = 0.001): ParkingZone {
  const [south, north] = [41.5 - halfSideDegrees, 41.5 + halfSideDegrees];
  const [west, east] = [-90.5 - halfSideDegrees, -90.5 + halfSideDegrees];
  const polygon: ParkingZone['polygon'] = [
    [south, west],
    [south, east],
    [north, east],
    [north, west],
  ];
  return { id, name: id, ratePerHour, polygon, hours: '', weeklyIntervals: null };
}

/** Runs the app online at `onlinePath`, then restarts it offline at `offlinePath`. */
async function restartOffline(onlinePath: string, offlinePath: string) {
  const { services, unmount } = await renderApp(onlinePath);
  await advanceTime(2000);
  await unmount();
  services.networkMonitor.setMode('unreachable');
  await renderApp(offlinePath, services);
}

describe('parking', () => {
  test('preselects the zone that the driver is in', async () => {
    await renderApp('/parking');
    expect(
      screen.getByLabelText('Zone A, 2 US dollars per hour. Pay until 20:00.'),
    ).toBeOnTheScreen();
    expect(getMapProps().scene.selection).toEqual({ kind: 'polygon', id: 'A' });
  });

  test('names the day on which payment resumes', async () => {
    await renderApp('/parking', createTestServices({ now: SATURDAY_NOON }));
    expect(screen.getByText('Free until Monday 9:00')).toBeOnTheScreen();
  });

  test('a zone that is free now leads with that, not with its rate', async () => {
    await renderApp('/parking', createTestServices({ now: SATURDAY_NOON }));
    expect(
      screen.getByLabelText('Zone A. Free until Monday 9:00. Then 2 US dollars per hour.'),
    ).toBeOnTheScreen();
  });

  test("the label of the driver's zone is not under the location dot", async () => {
    await renderApp('/parking');
    expect(getMapProps().scene.polygons).toMatchObject([
      { label: { text: '$2/h', coordinate: expect.not.arrayContaining([41.5]) } },
    ]);
  });

  test('a searched address replaces the location', async () => {
    await renderApp('/parking');
    await pressControl('By address');
    await pressControl(/^Maritime Museum/);
    expect(screen.getByText('The address is outside the metered zones')).toBeOnTheScreen();
  });

  test('shows the unknown-hours message for a zone without intervals', async () => {
    const services = createTestServices();
    services.transitApi.records.parking.zones = [buildZone('Harbor', 3)];
    await renderApp('/parking', services);
    expect(screen.getByText('Check the signs for paid hours')).toBeOnTheScreen();
  });

  test('preselects the innermost of nested zones', async () => {
    const services = createTestServices();
    services.transitApi.records.parking.zones = [
      buildZone('Outer', 1, 0.01),
      buildZone('Inner', 3),
    ];
    await renderApp('/parking', services);
    expect(screen.getByRole('heading', { name: 'Inner' })).toBeOnTheScreen();
  });

  test('lists the zones for a driver outside them', async () => {
    const services = createTestServices();
    services.locationService.setLocation({ lat: 41.5, lon: -90.51 });
    await renderApp('/parking', services);
    expect(screen.getByText('You are outside the metered zones')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^Zone A/ })).toBeOnTheScreen();
  });

  test("a driver on a zone's boundary street is not told that they are outside the zones", async () => {
    const services = createTestServices();
    services.locationService.setLocation({ lat: 41.5031, lon: -90.5 });
    await renderApp('/parking', services);
    expect(screen.getByText('Parking may be paid here. Check the signs')).toBeOnTheScreen();
  });

  test('an approximate location selects no zone and cannot be saved as the car', async () => {
    const services = createTestServices();
    services.locationService.setLocation({ lat: 41.5, lon: -90.5, accuracyM: 2000 });
    await renderApp('/parking', services);
    expect(screen.getByText('Your location is approximate')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'I parked here' })).toBeNull();
  });

  test("a car on a zone's boundary street keeps the warning that it may be paid", async () => {
    const services = createTestServices();
    services.locationService.setLocation({ lat: 41.5031, lon: -90.5 });
    await renderApp('/parking', services);
    await pressControl('I parked here');
    expect(screen.getByRole('heading', { name: 'My car' })).toBeOnTheScreen();
    expect(screen.getByText('Parking may be paid here. Check the signs')).toBeOnTheScreen();
  });

  test('groups many rates into four legend ranges', async () => {
    const services = createTestServices();
    const zones = [1, 2, 3, 4, 5, 10].map((rate) => buildZone(`Zone ${rate}`, rate));
    services.transitApi.records.parking.zones = zones;
    await renderApp('/parking', services);
    await pressControl('Show all zones');
    expect(
      screen.getByLabelText('Map legend: $1/h, $2–$3/h, $4/h, $5–$10/h, Meter'),
    ).toBeOnTheScreen();
  });

  test('the meters of a zone are listed on request, nearest first', async () => {
    const services = createTestServices();
    services.transitApi.records.parking.meters.unshift({ id: 'meter-2', lat: 41.502, lon: -90.5 });
    await renderApp('/parking', services);

    await pressControl('Show more meters');

    const rows = screen.getAllByRole('button', { name: /^(Nearest|Parking) meter/ });
    expect(rows.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Nearest meter, 90 meters, 100 Market Street',
      'Parking meter, 220 meters, 100 Market Street',
    ]);
  });

  test('pressing the row of a selected meter plans a walk to it', async () => {
    const { getSearchParams } = await renderApp('/parking');
    await act(() => getMapProps().onFeaturePress?.({ kind: 'point', id: 'meter-1' }));
    await pressControl(/^Parking meter/);
    expect(getSearchParams()).toMatchObject({ toLat: '41.5002', mode: 'walk' });
  });

  test('opens offline from prefetched data', async () => {
    await restartOffline('/', '/parking');
    expect(screen.getByText('Pay until 20:00')).toBeOnTheScreen();
  });
});

describe('tours', () => {
  test('a card opens the tour with numbered points on the map', async () => {
    await renderApp('/tours');
    await pressControl('The old port, 2 places, 1.3 kilometers, 17 minutes on foot');
    const points = getMapProps().scene.points?.filter(({ minZoom }) => minZoom === 14);
    expect(points?.map(({ label }) => label)).toEqual(['1', '2']);
  });

  test('plans a trip to the first point', async () => {
    const { getSearchParams } = await renderApp('/tours/old-port');
    await pressControl('Plan trip to start');
    expect(getSearchParams()).toMatchObject({ toName: 'Market Square', toLat: '41.5' });
  });

  test('pressing a stop of the tour opens its arrivals', async () => {
    const { getPathname } = await renderApp('/tours/old-port');
    await pressControl(/Stop 4516/);
    expect(getPathname()).toBe('/stops/4516');
  });

  test('omits a stop that no longer exists', async () => {
    const services = createTestServices();
    const { records } = services.transitApi;
    records.stops = records.stops.filter(({ code }) => code !== '4516');
    await renderApp('/tours/old-port', services);
    expect(screen.getAllByRole('button', { name: /Stop \d+/ })).toHaveLength(1);
  });

  test('markup in a description is rendered literally', async () => {
    const services = createTestServices();
    const { records } = services.transitApi;
    records.tours = records.tours.map((tour) => ({ ...tour, description: MARKUP }));
    await renderApp('/tours/old-port', services);
    expect(screen.getByText(MARKUP)).toBeOnTheScreen();
  });

  test('an unknown tour id shows a link to the tour list', async () => {
    const { getPathname } = await renderApp('/tours/removed');
    await pressControl('See all tours');
    expect(getPathname()).toBe('/tours');
  });

  test('opens offline from prefetched data', async () => {
    await restartOffline('/', '/tours');
    await pressControl(/^The old port/);
    expect(screen.getByRole('button', { name: /Stop 4516/ })).toBeOnTheScreen();
  });
});

describe('news', () => {
  function createServicesWithNews(itemCount: number, body = 'Text') {
    const services = createTestServices();
    services.transitApi.records.news = Array.from({ length: itemCount }, (_, index) => ({
      id: `item-${index}`,
      title: `Item ${index}`,
      body,
      publishedAt: TEST_NOW.toISOString(),
    }));
    return services;
  }

  test('a row has the title and date, and opens the item', async () => {
    const { getPathname } = await renderApp('/news');
    await pressControl('Night service on every line, Yesterday');
    expect(getPathname()).toBe('/news/night-service');
  });

  test('markup in a body is rendered literally', async () => {
    await renderApp('/news/item-0', createServicesWithNews(1, `Introduction\r\n\r\n${MARKUP}`));
    expect(screen.getByText(MARKUP)).toBeOnTheScreen();
  });

  test('an item is shown in the language of the app', async () => {
    const services = createServicesWithNews(1);
    const { records } = services.transitApi;
    const translations = { en: { title: 'Translated', body: 'Translated text' } };
    records.news = records.news.map((item) => ({ ...item, translations }));
    await renderApp('/news', services);
    await pressControl('Translated, Today');
    expect(screen.getByRole('heading', { name: 'Translated' })).toBeOnTheScreen();
  });

  test('loads older pages until the last one', async () => {
    const { services } = await renderApp('/news', createServicesWithNews(45));
    await pressControl('Show older news');
    await pressControl('Show older news');
    const newsCalls = services.transitApi.calls.filter(({ method }) => method === 'getNews');
    expect(newsCalls.flatMap(({ parameters }) => parameters)).toEqual([null, '20', '40']);
    expect(screen.queryByRole('button', { name: 'Show older news' })).toBeNull();
  });

  test('an older page that fails keeps the loaded items', async () => {
    const { services } = await renderApp('/news', createServicesWithNews(25));
    await setNetworkMode(services, 'refusing');
    await pressControl('Show older news');
    expect(screen.getByRole('alert', { name: 'The server is not available' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Item 0, Today' })).toBeOnTheScreen();
  });

  test('an item removed after the list loaded shows "Story not found"', async () => {
    const { services } = await renderApp('/news');
    services.transitApi.records.news = [];
    await pressControl(/^Night service/);
    expect(screen.getByRole('heading', { name: 'Story not found' })).toBeOnTheScreen();
  });

  test('a listed item is readable offline', async () => {
    await restartOffline('/news', '/news/night-service');
    expect(screen.getByText('Buses now run all night.')).toBeOnTheScreen();
  });
});
