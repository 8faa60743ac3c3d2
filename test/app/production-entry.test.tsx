import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { defineTask } from 'expo-task-manager';
import { Linking } from 'react-native';

import { createFakeRecords } from '../../dev/fakes/fake-records';
import { advanceTime } from '../support/render-app';

const DEEP_LINK = 'ochava://stops/4512';

// These mocks replace what Metro supplies: the route list, the basemap and the configuration.
jest.mock('@/route-context', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./src/app'),
}));
jest.mock('@/core/map/install-basemap', () => ({
  installBasemap: async () => ({
    tilesUri: 'file:///basemap',
    glyphsDirectoryUri: 'file:///glyphs/',
  }),
}));
jest.mock('@/core/app-config', () => ({ getApiBaseUrl: () => 'https://transit.example' }));

// jest-expo does not mock these native modules.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@maplibre/maplibre-react-native', () => ({ Map: () => null }));
jest.mock('react-native-webview', () => ({}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-speech-recognition', () => ({ ExpoSpeechRecognitionModule: {} }));
jest.mock('expo-task-manager');
jest.mock('expo-location', () => {
  const getPermission = async () => ({ status: 'undetermined', granted: false, canAskAgain: true });
  return {
    Accuracy: {},
    getForegroundPermissionsAsync: getPermission,
    getBackgroundPermissionsAsync: getPermission,
    hasServicesEnabledAsync: async () => true,
  };
});
jest.mock('expo-notifications', () => ({
  setNotificationHandler() {},
  getLastNotificationResponse: () => null,
  clearLastNotificationResponse() {},
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  getExactAlarmPermissionsAsync: async () => ({ granted: true }),
  getAllScheduledNotificationsAsync: async () => [],
  cancelScheduledNotificationAsync: async () => {},
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true }),
  addNetworkStateListener: () => ({ remove() {} }),
}));

beforeAll(() => {
  jest.useFakeTimers();
  const { city, stops, lines, alerts, fares, arrivals } = createFakeRecords();
  // One body serves every route, because response validation drops unknown keys.
  const body = JSON.stringify({
    ...city,
    stops,
    lines,
    alerts,
    fares,
    arrivals,
    stop: stops[1],
    arrivalsAfterClosure: [],
    isDropOffOnly: false,
    boardingStop: null,
    serverTime: new Date(),
  });
  globalThis.fetch = jest.fn().mockResolvedValue({ ok: true, status: 200, text: async () => body });
  jest.requireActual('../../index');
});

test('the production entry defines the background task before any component mounts', () => {
  expect(defineTask).toHaveBeenCalledTimes(1);
});

test(`the production entry opens ${DEEP_LINK} on the native adapters`, async () => {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(DEEP_LINK);
  jest.requireMock('expo-linking').getLinkingURL = () => DEEP_LINK;
  const [[RootComponent]] = jest.mocked(registerRootComponent).mock.calls;

  await render(<RootComponent />);
  await advanceTime(0);
  await advanceTime(100);

  expect(
    screen.getByRole('button', { name: /^Line 120 to South Terminal, in 3 minutes/ }),
  ).toBeOnTheScreen();
  expect(fetch).toHaveBeenCalledWith(
    'https://transit.example/arrivals?stopId=4512',
    expect.anything(),
  );
});
