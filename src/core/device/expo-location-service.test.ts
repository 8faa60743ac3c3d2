import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { createExpoLocationService, defineBackgroundLocationTask } from './expo-location-service';

jest.mock('expo-location');
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn(), isTaskRegisteredAsync: jest.fn() }));

const locationMock = jest.mocked(Location);
const taskManagerMock = jest.mocked(TaskManager);
const service = createExpoLocationService();

const NOTICE = { title: 'Title', body: 'Body' };
const FIX = { lat: 1, lon: 2, accuracyM: 8, timestampMs: 1000 };
const POSITION = {
  coords: {
    latitude: 1,
    longitude: 2,
    accuracy: 8,
    altitude: null,
    altitudeAccuracy: null,
    heading: null,
    speed: null,
  },
  timestamp: 1000,
};

beforeEach(() => {
  locationMock.hasServicesEnabledAsync.mockResolvedValue(true);
});

function mockForegroundPermission(response: Partial<Location.LocationPermissionResponse>) {
  locationMock.getForegroundPermissionsAsync.mockResolvedValue({
    status: Location.PermissionStatus.DENIED,
    expires: 'never',
    granted: false,
    canAskAgain: false,
    ...response,
  });
}

async function runBackgroundTask(event: Pick<TaskManager.TaskManagerTaskBody, 'data' | 'error'>) {
  const handleFixes = jest.fn();
  defineBackgroundLocationTask(handleFixes);
  const executeTask = taskManagerMock.defineTask.mock.lastCall?.[1];
  await executeTask?.({
    ...event,
    executionInfo: { eventId: '1', taskName: 'background-location' },
  });
  return handleFixes;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
});

test.each([
  [{ granted: true }, 'granted'],
  [{ canAskAgain: true }, 'undetermined'],
  [{ canAskAgain: false }, 'denied'],
])('maps the permission response %j to %s', async (response, expectedStatus) => {
  mockForegroundPermission(response);

  expect(await service.getForegroundPermission()).toBe(expectedStatus);
});

test.each([
  [{ ios: { scope: 'whenInUse', accuracy: 'full' } }, true],
  [{ ios: { scope: 'whenInUse', accuracy: 'reduced' } }, false],
  [{ android: { accuracy: 'fine' } }, true],
  [{ android: { accuracy: 'coarse' } }, false],
] as const)('reports the precise location of %j as %s', async (response, expected) => {
  mockForegroundPermission(response);

  expect(await service.isPreciseLocationGranted()).toBe(expected);
});

test('measures the position when no recent one is known', async () => {
  locationMock.getCurrentPositionAsync.mockResolvedValue(POSITION);

  expect(await service.getCurrentLocation()).toEqual(FIX);
});

test('returns null when location services are off', async () => {
  locationMock.getCurrentPositionAsync.mockRejectedValue(
    new Error('Location services are disabled'),
  );

  expect(await service.getCurrentLocation()).toBeNull();
});

test('returns null when no fix arrives within the timeout', async () => {
  locationMock.getCurrentPositionAsync.mockReturnValue(new Promise(jest.fn()));

  const pendingLocation = service.getCurrentLocation();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await pendingLocation).toBeNull();
});

test('removes a watcher that is unsubscribed before it has started', async () => {
  const remove = jest.fn();
  locationMock.watchPositionAsync.mockResolvedValue({ remove });

  service.watchLocation(jest.fn())();
  await jest.advanceTimersByTimeAsync(0);

  expect(remove).toHaveBeenCalledTimes(1);
});

test('requests background updates for a stationary phone, in a foreground service', async () => {
  await service.startBackgroundTracking(NOTICE);

  expect(locationMock.startLocationUpdatesAsync.mock.lastCall?.[1]).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    foregroundService: { notificationTitle: 'Title', notificationBody: 'Body' },
  });
});

test('reports that the system refused to start background updates', async () => {
  locationMock.startLocationUpdatesAsync.mockRejectedValue(new Error('App is in the background'));

  expect(await service.startBackgroundTracking(NOTICE)).toBe(false);
});

test.each([
  [true, 1],
  [false, 0],
])(
  'with isTaskRegistered %s, stops background updates %i times',
  async (isRegistered, expectedCount) => {
    taskManagerMock.isTaskRegisteredAsync.mockResolvedValue(isRegistered);

    await service.stopBackgroundTracking();

    expect(locationMock.stopLocationUpdatesAsync).toHaveBeenCalledTimes(expectedCount);
  },
);

test('passes the locations of a background event as fixes', async () => {
  const handleFixes = await runBackgroundTask({ data: { locations: [POSITION] }, error: null });

  expect(handleFixes).toHaveBeenCalledWith([FIX]);
});

test('passes a background error event as an empty batch', async () => {
  const handleFixes = await runBackgroundTask({
    data: null,
    error: { code: 0, message: 'Location unknown' },
  });

  expect(handleFixes).toHaveBeenCalledWith([]);
});

test("startBackgroundTracking returns false while the system's location switch is off", async () => {
  locationMock.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await service.startBackgroundTracking(NOTICE)).toBe(false);
});

test('requestLocationEnabled resolves when the rider declines the dialog', async () => {
  locationMock.enableNetworkProviderAsync.mockRejectedValue(new Error('settings unsatisfied'));

  await expect(service.requestLocationEnabled()).resolves.toBeUndefined();
});
