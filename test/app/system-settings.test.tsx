import { listOffsetTransitions } from '@ochava/contract';
import { act, screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { FAKE_CITY, FAKE_STOPS } from '../../dev/fakes/fake-city';
import { TEST_ID_NUMBERS } from '../../dev/seed/test-cards';
import { seedStopAlarms } from '../guidance/fake-city-trip';
import { buildCard } from '../support/build-card';
import { findCards } from '../support/card-forms';
import { advanceTime, pressControl, renderApp } from '../support/render-app';
import { renderCards } from '../support/render-cards';
import { createTestServices } from '../support/test-services';

jest.mock('expo-localization', () => {
  const { createStore, useStore } = jest.requireActual('zustand');
  const localeStore = createStore(() => ({ locales: [{ languageCode: 'en' }] }));
  return {
    localeStore,
    getLocales: () => localeStore.getState().locales,
    useLocales: () => useStore(localeStore).locales,
  };
});

const { localeStore } = jest.requireMock('expo-localization');

beforeEach(() => localeStore.setState(localeStore.getInitialState()));

async function setAlarm(services) {
  await renderApp(`/stops/${FAKE_STOPS.park.code}`, services);
  await pressControl('Alarm at this stop', 'switch');
}

test('the app follows a change of the system language', async () => {
  await renderApp('/cards');

  await act(async () => localeStore.setState({ locales: [{ languageCode: 'es' }] }));
  await advanceTime(0);

  expect(screen.getByRole('heading', { name: 'Mis tarjetas' })).toBeVisible();
});

describe("with the system's location switch off", () => {
  async function renderWithAlarm() {
    const services = createTestServices();
    services.locationService.isEnabled = false;
    seedStopAlarms(services, [FAKE_STOPS.park]);
    await renderApp('/alarms', services);
    return services.locationService;
  }

  test('background tracking starts once it is turned on', async () => {
    const locationService = await renderWithAlarm();
    expect(locationService.isBackgroundTracking).toBe(false);

    locationService.isEnabled = true;
    await advanceTime(15_000);

    expect(locationService.isBackgroundTracking).toBe(true);
  });

  test('a notice offers to turn it on', async () => {
    const locationService = await renderWithAlarm();

    await pressControl(/^This phone’s location is turned off/);

    expect(locationService.isBackgroundTracking).toBe(true);
  });
});

test('the first alarm requests exact alarms after their explanation', async () => {
  const services = createTestServices();
  services.notificationService.exactAlarmPermission = 'undetermined';
  await setAlarm(services);
  expect(services.notificationService.exactAlarmPermission).toBe('undetermined');

  await pressControl('Continue');

  expect(services.notificationService.exactAlarmPermission).toBe('granted');
});

describe('the explanation of background location', () => {
  beforeEach(async () => {
    const services = createTestServices();
    services.locationService.setPermission('backgroundLocation', 'undetermined');
    await setAlarm(services);
  });

  test('mentions use while the app is closed', () => {
    expect(screen.getByText(/location .* when the app is closed or not in use/)).toBeOnTheScreen();
  });

  test('can be dismissed on Android only', () => {
    expect(screen.queryAllByRole('button', { name: /^(Not now|Close)$/ })).toHaveLength(
      Platform.OS === 'android' ? 2 : 0,
    );
  });
});

test("About opens the city's privacy policy", async () => {
  const services = createTestServices();
  const privacyPolicyUrl = 'https://transit.example.org/privacy';
  services.transitApi.records.city = { ...FAKE_CITY, privacyPolicyUrl };
  await renderApp('/about', services);

  await pressControl('Privacy policy', 'link');

  expect(Linking.openURL).toHaveBeenCalledWith(privacyPolicyUrl);
});

test('About shows an error if no app opens a link', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No activity handles the URL'));
  await renderApp('/about', createTestServices());

  await pressControl(/OpenStreetMap/, 'link');

  expect(screen.getByText('The link didn’t open')).toBeOnTheScreen();
});

test("times are right in a zone that Intl rejects, from the server's transitions", async () => {
  const services = createTestServices();
  const offsetTransitions = listOffsetTransitions(FAKE_CITY.timeZone);
  services.transitApi.records.city = { ...FAKE_CITY, timeZone: 'Unlisted/Zone', offsetTransitions };

  await renderCards([buildCard()], services);

  expect(screen.getByLabelText(/Updated 9:38/)).toBeVisible();
});

describe('the back swipe', () => {
  function getTopScreenProps() {
    return screen.container.queryAll(({ type }) => type === 'RNSScreen').at(-1)?.props;
  }

  test('starts only at the edge', async () => {
    await renderApp('/arrivals');

    expect(String(getTopScreenProps().fullScreenSwipeEnabled)).toBe('false');
  });

  test("is disabled while the back button has the screen's own handler", async () => {
    await renderCards();

    await findCards(TEST_ID_NUMBERS.withTwoCards);

    expect(getTopScreenProps().gestureEnabled).toBe(false);
  });
});
