import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildFavorite } from '../support/build-favorite';
import { advanceTime, getButton, getMapProps, renderApp, typeText } from '../support/render-app';
import { countArrivalRequests, createServicesWithFavorites } from '../support/stop-screens';
import { createTestServices } from '../support/test-services';

const SEARCH_FIELD = 'Stop, address or place';

test('lists nearby stops, nearest first', async () => {
  await renderApp('/arrivals');

  const labels = screen
    .getAllByRole('button', { name: /, Stop \d+/ })
    .map((row) => row.props.accessibilityLabel.replace(/\. .*/, ''));

  expect(labels).toEqual([
    'Central Ave & Market St, Stop 4512, 60 meters',
    'Central Ave & Harbor Ave, Stop 4514, 500 meters',
    'North Hills, Stop 4510, 610 meters',
  ]);
});

test('a search result names the headsigns that depart from its stop, not those that end there', async () => {
  await renderApp('/arrivals');

  await typeText(SEARCH_FIELD, 'north hills');

  expect(screen.getByRole('button', { name: /^North Hills/ })).toHaveAccessibleName(
    /, Toward South Terminal$/,
  );
});

test('a stop pressed on the map opens its arrivals', async () => {
  const app = await renderApp('/arrivals');

  await act(() => getMapProps().onFeaturePress?.({ kind: 'point', id: '4510' }));

  expect(app.getPathname()).toBe('/stops/4510');
});

test('submitting a stop number opens its arrivals', async () => {
  const app = await renderApp('/arrivals');
  await typeText(SEARCH_FIELD, '4518');

  await fireEvent(screen.getByLabelText(SEARCH_FIELD), 'submitEditing');

  expect(app.getPathname()).toBe('/stops/4518');
});

test('with location denied the nearby list is hidden and text search remains', async () => {
  const services = createTestServices();
  services.locationService.setPermission('location', 'denied');
  await renderApp('/arrivals', services);
  expect(screen.queryByText('Nearby stops')).not.toBeOnTheScreen();

  await typeText(SEARCH_FIELD, 'harbor and central');

  expect(screen.getByRole('button', { name: /Stop 4514/ })).toBeOnTheScreen();
});

test('shows the departures of favorite and nearby stops from one request', async () => {
  const services = createServicesWithFavorites({ favorites: [buildFavorite('4518', 'Gym')] });

  await renderApp('/arrivals', services);

  expect(getButton(/^Central Ave & Market St/)).toHaveTextContent(/South Terminal3 min14 min/);
  expect(countArrivalRequests(services)).toBe(1);
});

test('a marker points in the direction of travel, unless both directions share the stop', async () => {
  await renderApp('/arrivals');

  const bearings = getMapProps().scene.markers.map(({ id, bearing }) => [id, bearing]);

  expect(Object.fromEntries(bearings)).toMatchObject({ 4510: 180, 4514: null });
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
