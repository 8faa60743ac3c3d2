import { AppState } from 'react-native';

import { createAppRuntime } from '@/app-runtime';

import { buildArrival, buildBusItinerary } from '../../dev/fakes/fake-builders';
import { FAKE_CITY, FAKE_LINES, FAKE_STOPS } from '../../dev/fakes/fake-city';
import { startBackgroundTask } from '../guidance/background-task';
import { getPointNorthOf, seedSettings } from '../guidance/fake-city-trip';
import { createTestServices, type TestServices } from '../support/test-services';

beforeAll(() => {
  Object.defineProperty(AppState, 'currentState', { value: 'background' });
});

async function createServicesWithTrip() {
  const services = createTestServices();
  const runtime = createAppRuntime(services);
  await runtime.hydration;
  await runtime.trips.guidanceService.startGuidance(
    buildBusItinerary(FAKE_LINES[120], 3),
    'Maritime Museum',
  );
  return services;
}

async function rideTowardPark(
  services: TestServices,
  finalDistanceM: number,
  startDistanceM = 1110,
) {
  const { deliverFix } = startBackgroundTask(services);
  for (let distanceM = startDistanceM; distanceM > finalDistanceM; distanceM -= 40) {
    jest.advanceTimersByTime(5000);
    await deliverFix(getPointNorthOf(FAKE_STOPS.park, distanceM));
  }
}

test('continues in a background task that starts from storage alone', async () => {
  const services = await createServicesWithTrip();

  await rideTowardPark(services, 400);

  expect(services.voice.getSpokenTexts().at(-1)).toBe(
    'Next stop is yours: Independence Park, stop 4516.',
  );
});

test('speaks the final approach and the alighting alarm while a screen reader is on', async () => {
  const services = await createServicesWithTrip();
  services.screenReader.isRunning = true;

  await rideTowardPark(services, 200);

  expect(services.voice.getSpokenTexts().slice(-2)).toEqual([
    'Next stop is yours: Independence Park, stop 4516.',
    expect.stringMatching(/^Get ready to get off/),
  ]);
});

test('with the voice off, sends the instructions as notifications while a screen reader is on', async () => {
  const services = await createServicesWithTrip();
  seedSettings(services, { voiceOn: false });
  services.screenReader.isRunning = true;

  await rideTowardPark(services, 400);

  expect(services.notificationService.shownNotifications.at(-1)).toMatchObject({
    body: 'Next stop is yours: Independence Park, stop 4516.',
  });
});

test('with the voice off and no screen reader, sends no notification', async () => {
  const services = await createServicesWithTrip();
  seedSettings(services, { voiceOn: false });

  await rideTowardPark(services, 400);

  expect(services.notificationService.shownNotifications).toEqual([]);
});

test('sends a notification for a cancelled bus while the app is in the background', async () => {
  const services = await createServicesWithTrip();
  services.transitApi.records.arrivals = [
    buildArrival(FAKE_LINES[120], 3, { status: 'cancelled' }),
  ];

  await startBackgroundTask(services).deliverStationaryFixes(1);

  expect(services.notificationService.shownNotifications).toMatchObject([
    { body: 'Your line 120 bus was cancelled.' },
    { body: expect.stringMatching(/^There is a new route\. Take line 107/) },
  ]);
});

test('stops the location updates 3 hours after the planned end of an abandoned trip', async () => {
  const services = await createServicesWithTrip();
  services.locationService.isBackgroundTracking = true;
  jest.advanceTimersByTime(3.5 * 3_600_000);

  await startBackgroundTask(services).deliverFix(FAKE_CITY.center);

  expect(services.locationService.isBackgroundTracking).toBe(false);
});

test('schedules a notification for the estimated approach, and moves it with each fix', async () => {
  const services = await createServicesWithTrip();
  const { scheduledNotifications } = services.notificationService;
  await rideTowardPark(services, 800);
  const [first] = scheduledNotifications.values();

  jest.advanceTimersByTime(10_000);
  await rideTowardPark(services, 700, 790);

  const [second] = scheduledNotifications.values();
  expect(second?.body).toMatch(/^If you are on line 120, next stop is yours: Independence Park/);
  expect(second?.deliveryTime).not.toEqual(first?.deliveryTime);
});

test('cancels the scheduled notification once the approach has been spoken', async () => {
  const services = await createServicesWithTrip();

  await rideTowardPark(services, 400);

  expect(services.notificationService.scheduledNotifications.size).toBe(0);
});

test('the background task does not resolve while speech is playing', async () => {
  const services = await createServicesWithTrip();
  services.voice.waitUntilIdle = () => new Promise(() => {});
  const onResolved = jest.fn();

  void startBackgroundTask(services).deliverFix(FAKE_CITY.center).then(onResolved);
  await jest.advanceTimersByTimeAsync(3000);

  expect(onResolved).not.toHaveBeenCalled();
});
