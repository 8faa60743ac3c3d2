import type { BikePath, BikeStation } from '@ochava/contract';
import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildBikeStation, getInstantIn } from '../../dev/fakes/fake-builders';
import {
  advanceTime,
  getMapProps,
  pressControl,
  renderApp,
  setNetworkMode,
  typeText,
} from '../support/render-app';
import { createTestServices } from '../support/test-services';

const ONE_WAY_LANE: BikePath = {
  id: 'harbor',
  name: 'Harbor Avenue',
  kind: 'lane',
  isOneWay: true,
  geometry: [
    [41.5, -90.501],
    [41.49, -90.501],
  ],
};

/** Plaza is 222 m from the rider, and Museum 556 m. */
function createServices(plaza: Partial<BikeStation> = {}, museum: Partial<BikeStation> = {}) {
  const services = createTestServices();
  services.transitApi.records.bikePaths = [ONE_WAY_LANE];
  services.transitApi.records.bikeStations = [
    buildBikeStation({
      id: 'museum',
      name: 'Museum',
      lat: 41.495,
      lon: -90.5,
      bikes: 4,
      docks: 16,
      ...museum,
    }),
    buildBikeStation({
      id: 'plaza',
      name: 'Plaza López',
      lat: 41.498,
      lon: -90.5,
      bikes: 7,
      docks: 13,
      ...plaza,
    }),
  ];
  return services;
}

function listStationLabels() {
  return screen
    .getAllByRole('button', { name: /^(Plaza|Museum)/ })
    .map((row) => row.props.accessibilityLabel);
}

function getMarkerLabel(stationId: string) {
  return getMapProps().scene.points?.find(({ id }) => id === stationId)?.label;
}

test('lists stations nearest first, labelled with counts and walking time', async () => {
  await renderApp('/bikes', createServices());

  expect(listStationLabels()).toEqual([
    'Plaza López, 7 bikes, 13 free docks, 4 minutes on foot',
    'Museum, 4 bikes, 16 free docks, 9 minutes on foot',
  ]);
});

test('the Docks switch labels the markers with their free dock counts', async () => {
  await renderApp('/bikes', createServices());
  expect(getMarkerLabel('plaza')).toBe('7');

  await pressControl('Docks', 'radio');

  expect(getMarkerLabel('plaza')).toBe('13');
});

test('of two overlapping stations, the one with bikes has the full marker', async () => {
  await renderApp('/bikes', createServices({}, { lat: 41.4981, bikes: 0 }));

  expect(getMapProps().scene.points).toMatchObject([
    { id: 'plaza', minZoom: 0 },
    { id: 'museum', minZoom: 18, label: '0' },
  ]);
});

test('refreshes the counts after 30 s, in the same row element', async () => {
  const { services } = await renderApp('/bikes', createServices());
  const row = screen.getByRole('button', { name: /^Plaza López, 7 bikes/ });
  const { records } = services.transitApi;
  records.bikeStations = records.bikeStations.map((station) => ({ ...station, bikes: 1 }));

  await advanceTime(30_000);

  expect(row).toHaveAccessibleName(/^Plaza López, 1 bike,/);
});

test('marks counts that are over 5 minutes old, on the map and in the list', async () => {
  const services = createServices();
  services.transitApi.records.bikeStations[1].updatedAt = getInstantIn(-6);

  await renderApp('/bikes', services);

  expect(getMarkerLabel('plaza')).toBe('7?');
  expect(listStationLabels()[0]).toContain('As of 9:35');
});

test('a station that is not renting or not returning is labelled as such despite positive counts', async () => {
  await renderApp(
    '/bikes',
    createServices({ bikes: 5, isRenting: false }, { docks: 30, isReturning: false }),
  );

  expect(listStationLabels()).toEqual([
    expect.stringContaining('Plaza López, Not renting bikes'),
    expect.stringContaining('Museum, Not accepting returns'),
  ]);
  expect(getMarkerLabel('plaza')).toBe('×');
});

test("a pressed marker opens the station's details", async () => {
  await renderApp('/bikes', createServices());

  await act(() => getMapProps().onFeaturePress?.({ kind: 'point', id: 'plaza' }));

  expect(screen.getByRole('heading', { name: 'Plaza López' })).toBeOnTheScreen();
  expect(screen.getByText('4 min walk · Updated 9:41')).toBeOnTheScreen();
  expect(screen.getByLabelText('7 bikes, 13 free docks')).toBeOnTheScreen();
});

test('Back closes the details and leaves the camera in place', async () => {
  await renderApp('/bikes?stationId=plaza', createServices());
  const focusKey = getMapProps().focus.key;

  await pressControl('Back');

  expect(listStationLabels()).toHaveLength(2);
  expect(getMapProps().focus.key).toBe(focusKey);
});

test.each([
  ['empty', { bikes: 0 }, 'No bikes here. Nearest: Museum\n4 bikes, 5 min walk'],
  ['full', { docks: 0 }, 'No free docks here. Nearest: Museum\n16 free docks, 330 m away'],
  [
    'closed',
    { isRenting: false, isReturning: false },
    'Station closed. Nearest: Museum\n4 bikes, 5 min walk',
  ],
])(
  'a station that is %s links to the nearest usable station',
  async (_state, change, expectedLabel) => {
    await renderApp('/bikes?stationId=plaza', createServices(change));

    await pressControl(expectedLabel);

    expect(screen.getByRole('heading', { name: 'Museum' })).toBeOnTheScreen();
  },
);

test('the link to the nearest usable station gives the time of a stale count', async () => {
  const services = createServices({ bikes: 0 });
  services.transitApi.records.bikeStations[0].updatedAt = getInstantIn(-6);

  await renderApp('/bikes?stationId=plaza', services);

  expect(screen.getByRole('button', { name: /Nearest: Museum.*As of 9:35$/s })).toBeOnTheScreen();
});

test('an empty station shows a notice when no other station has a bike', async () => {
  await renderApp('/bikes?stationId=plaza', createServices({ bikes: 0 }, { isRenting: false }));

  expect(screen.getByText('No other station has reported a bike.')).toBeOnTheScreen();
});

test('in Docks mode, "Ride here" plans a ride on the bike that the rider holds', async () => {
  const services = createServices();
  const planTrip = jest.spyOn(services.transitApi, 'planTrip');
  await renderApp('/bikes?stationId=plaza&resource=docks', services);

  await pressControl('Ride here');

  expect(planTrip.mock.calls[0]?.[0]).toMatchObject({ modes: ['ownBike'] });
});

test.each([
  ['Ride from here', { fromName: 'Plaza López', mode: 'bike' }],
  ['Walk to Plaza López', { toName: 'Plaza López', mode: 'walk' }],
])('"%s" opens Plan trip', async (buttonName, expectedParams) => {
  const { getPathname, getSearchParams } = await renderApp(
    '/bikes?stationId=plaza',
    createServices(),
  );

  await pressControl(buttonName);

  expect(getPathname()).toBe('/plan');
  expect(getSearchParams()).toMatchObject(expectedParams);
});

test('a favorite station is listed first after a restart', async () => {
  const { services, unmount } = await renderApp('/bikes?stationId=museum', createServices());
  await pressControl('Favorite station', 'switch');
  await unmount();

  await renderApp('/bikes', services);

  expect(listStationLabels()[0]).toMatch(/^Museum/);
});

test('search ignores accents and case', async () => {
  await renderApp('/bikes', createServices());

  await typeText('Station or bike path', 'LOPEZ');

  expect(listStationLabels()).toEqual([expect.stringMatching(/^Plaza López/)]);
});

test('search matches path names', async () => {
  await renderApp('/bikes', createServices());

  await typeText('Station or bike path', 'harb');

  expect(
    screen.getByRole('button', {
      name: 'Harbor Avenue, Painted lane, One-way, southbound, 1.1 kilometers long, 80 meters away',
    }),
  ).toBeOnTheScreen();
});

test('a pressed path shows its name, kind, direction and length', async () => {
  await renderApp('/bikes', createServices());

  await act(() => getMapProps().onFeaturePress?.({ kind: 'line', id: 'harbor' }));

  expect(screen.getByRole('heading', { name: 'Harbor Avenue' })).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Painted lane/)).toBeOnTheScreen();
  expect(screen.getByText('One-way, southbound')).toBeOnTheScreen();
  expect(screen.getByText('1.1 km long')).toBeOnTheScreen();
});

test('the layer switch hides the paths and their legend', async () => {
  await renderApp('/bikes', createServices());
  expect(screen.getByLabelText('Map legend: Painted lane')).toBeOnTheScreen();

  await pressControl('Bike paths on the map', 'switch');

  expect(getMapProps().scene.lines).toEqual([]);
  expect(screen.queryByLabelText(/^Map legend/)).toBeNull();
});

test('offline after a restart, stations and paths stay with their update time', async () => {
  const { services, unmount } = await renderApp('/bikes', createServices());
  await setNetworkMode(services, 'unreachable');
  await unmount();
  await advanceTime(120_000);

  await renderApp('/bikes', services);

  expect(
    screen.getByRole('button', { name: /^No connection\. Last updated 9:41/ }),
  ).toBeOnTheScreen();
  expect(listStationLabels()).toHaveLength(2);
  expect(getMapProps().scene.lines).toHaveLength(1);
});

test('a city with no GBFS feed still shows its paths', async () => {
  const services = createServices();
  services.transitApi.records.bikeStations = [];

  await renderApp('/bikes', services);

  expect(screen.getByText(/^No public bikes in/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Harbor Avenue/ })).toBeOnTheScreen();
});

test("with location denied, the list follows the map's center and gives no distances", async () => {
  const services = createServices();
  services.locationService.setPermission('location', 'denied');
  await renderApp('/bikes', services);

  await act(() => getMapProps().onCameraIdle?.([41.495, -90.5]));
  // FlashList reorders mounted rows by layout only, so the tree has the new order after the list is remounted.
  await pressControl('Paths', 'radio');
  await pressControl('Stations', 'radio');

  expect(listStationLabels()).toEqual([
    'Museum, 4 bikes, 16 free docks',
    'Plaza López, 7 bikes, 13 free docks',
  ]);
});

test('names the electric bikes of a station that has some', async () => {
  await renderApp('/bikes', createServices({ electricBikes: 2 }, { electricBikes: 0 }));

  expect(listStationLabels()).toEqual([
    'Plaza López, 7 bikes, 13 free docks, Includes 2 electric bikes, 4 minutes on foot',
    'Museum, 4 bikes, 16 free docks, 9 minutes on foot',
  ]);
});

describe("the operator's links", () => {
  const unlockUrls = { ios: 'bikes://1', android: 'bikes://1', web: 'https://example.com/1' };
  const openUrl = jest.spyOn(Linking, 'openURL');
  beforeEach(() => openUrl.mockReset().mockResolvedValue(true));

  test("unlocking opens the operator's app", async () => {
    await renderApp('/bikes?stationId=plaza', createServices({ unlockUrls }));

    await pressControl(/^Unlock a bike/, 'link');

    expect(openUrl.mock.calls).toEqual([['bikes://1']]);
  });

  test("unlocking opens the operator's site if its app is not installed", async () => {
    openUrl.mockRejectedValueOnce(new Error('No app handles bikes://1'));
    await renderApp('/bikes?stationId=plaza', createServices({ unlockUrls }));

    await pressControl(/^Unlock a bike/, 'link');

    expect(openUrl).toHaveBeenLastCalledWith('https://example.com/1');
  });

  test('a link that no app opens shows a warning', async () => {
    openUrl.mockRejectedValue(new Error('No app handles the URL'));
    await renderApp('/bikes?stationId=plaza', createServices({ signUpUrls: unlockUrls }));

    await pressControl(/^Sign up to ride/, 'link');

    expect(screen.getByText('That link didn’t open')).toBeOnTheScreen();
  });

  test('an empty station does not offer to unlock a bike', async () => {
    await renderApp('/bikes?stationId=plaza', createServices({ unlockUrls, bikes: 0 }));

    expect(screen.queryByRole('link', { name: /^Unlock a bike/ })).toBeNull();
  });
});
