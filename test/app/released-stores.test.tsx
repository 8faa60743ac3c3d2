import { screen } from '@testing-library/react-native';

import { ApiError } from '@/core/errors/api-error';

import releasedStores from '../fixtures/release-1.0.0/phone-storage.json';
import { pressControl, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const RECORDED_AT = new Date(releasedStores['store/guidance'].state.guidance.lastAccurateFixMs);

/** A phone with the stores of release 1.0.0, and a server that cannot refresh what they hold. */
function createUpgradedPhone() {
  const services = createTestServices({ now: RECORDED_AT });
  for (const [key, value] of Object.entries(releasedStores)) {
    services.keyValueStorage.items.set(key, JSON.stringify(value));
  }
  for (const method of ['getCardBalance', 'getTaxiRequest', 'getTrip', 'getArrivals'] as const) {
    services.transitApi.errors[method] = new ApiError('offline', { message: `${method} is off` });
  }
  return services;
}

describe('the app, started on the stores of release 1.0.0', () => {
  test('rejects no store as invalid', async () => {
    const { services } = await renderApp('/', createUpgradedPhone());

    const keys = await services.keyValueStorage.getAllKeys();

    expect(keys.filter((key) => key.endsWith('/invalid'))).toEqual([]);
  });

  test.each([
    ['a typed card', '/cards', /^Work: 24\.50 US dollars/],
    ['a card linked by ID number', '/cards', /0 0 0 0.*: 0(\.00)? US dollars/],
    ['a renamed favorite stop', '/arrivals', /^Office, /],
    ['a stop alarm', '/alarms', /^South Terminal/],
    ['a vehicle alarm', '/alarms', /^Line 120/],
    ['a recent place', '/plan', /^Alder Stadium/],
    ['the speech rate', '/settings', 'Speech rate, 110%'],
    ['the alarm distance', '/settings', 'Alarm distance, 400 meters'],
    ['the running trip', '/guidance', /^Line 106 .* 5 stops, at Market St & Potter St/],
  ])('shows %s on %s', async (_description, path, label) => {
    await renderApp(path, createUpgradedPhone());

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test.each([
    ['/settings', 'switch', /^Vibration/, false],
    ['/settings', 'switch', /^Accessibility hints/, false],
    ['/settings', 'radio', 'English', true],
    ['/settings', 'radio', 'Dark', true],
    ['/guidance', 'switch', 'Mute', true],
    ['/guidance', 'switch', 'My stop alarm', true],
    ['/guidance', 'switch', 'Destination alarm', true],
  ])('on %s, restores the %s %s', async (path, role, name, checked) => {
    await renderApp(path, createUpgradedPhone());

    expect(screen.getByRole(role, { name, checked })).toBeOnTheScreen();
  });

  test('shows the open taxi request with its plate', async () => {
    await renderApp('/taxi', createUpgradedPhone());

    expect(screen.getByText('TX 4821')).toBeOnTheScreen();
  });

  test("shows the open taxi request's pickup and note", async () => {
    await renderApp('/taxi', createUpgradedPhone());

    expect(screen.getByLabelText(/4152 Central Avenue\. By the fountain/)).toBeOnTheScreen();
  });

  test('marks the favorite bike station', async () => {
    const services = createUpgradedPhone();
    const { records } = services.transitApi;
    records.bikeStations = [{ ...records.bikeStations[0], id: '7' }];

    await renderApp('/bikes?stationId=7', services);

    expect(screen.getByRole('switch', { name: 'Favorite station' })).toBeChecked();
  });

  test('keeps the bike path layer hidden', async () => {
    await renderApp('/bikes', createUpgradedPhone());

    await pressControl('Paths', 'radio');

    expect(screen.getByRole('switch', { name: 'Bike paths on the map' })).not.toBeChecked();
  });

  test('keeps the consent to online speech recognition', async () => {
    const { runtime } = await renderApp('/', createUpgradedPhone());

    expect(runtime.stores.voiceStore.getState().onlineRecognition).toBe('allowed');
  });

  test('keeps the offset from the server clock', async () => {
    const { runtime } = await renderApp('/settings', createUpgradedPhone());

    expect(runtime.core.serverClock.getNow().getTime() - Date.now()).toBe(
      releasedStores['store/clock'].state.offsetMs,
    );
  });
});
