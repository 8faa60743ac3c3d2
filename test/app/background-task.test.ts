import type { Arrival } from '@ochava/contract';
import { AppState } from 'react-native';

import { createAppRuntime } from '@/app-runtime';

import { buildArrival, getInstantIn } from '../../dev/fakes/fake-builders';
import { FAKE_LINES, FAKE_STOPS } from '../../dev/fakes/fake-city';
import { startBackgroundTask } from '../guidance/background-task';
import {
  getAlarmOutput,
  getPointNorthOf,
  readStoredAlarms,
  seedSettings,
  seedStopAlarms,
} from '../guidance/fake-city-trip';
import { createTestServices, type TestServices } from '../support/test-services';

const NEAR_PARK = getPointNorthOf(FAKE_STOPS.park, 250);

beforeAll(() => {
  Object.defineProperty(AppState, 'currentState', { value: 'background' });
});

describe('stop alarm', () => {
  function createServicesWithAlarm() {
    const services = createTestServices();
    seedStopAlarms(services, [FAKE_STOPS.park]);
    return services;
  }

  test('fires in a background task that starts from storage alone', async () => {
    const services = createServicesWithAlarm();

    await startBackgroundTask(services).deliverFix(NEAR_PARK);

    expect(getAlarmOutput(services)).toEqual({
      spokenTexts: ['Your stop is near. Independence Park is 250 meters away.'],
      vibrationCount: 1,
      notificationCount: 1,
    });
  });

  test('speaks in the stored language at the stored rate', async () => {
    const services = createServicesWithAlarm();
    seedSettings(services, { language: 'es', speechRate: 1.5 });

    await startBackgroundTask(services).deliverFix(NEAR_PARK);

    expect(services.voice.utterances).toMatchObject([
      {
        text: 'Tu parada está cerca. Independence Park está a 250 metros.',
        language: 'es',
        rate: 1.5,
      },
    ]);
  });

  test('is stored as fired before it is spoken', async () => {
    const services = createServicesWithAlarm();
    const storedStatuses: string[] = [];
    services.voice.subscribeToUtterances(() =>
      storedStatuses.push(...readStoredAlarms(services).map(({ status }) => status)),
    );

    await startBackgroundTask(services).deliverFix(NEAR_PARK);

    expect(storedStatuses).toEqual(['fired']);
  });

  test('fires once for concurrent events', async () => {
    const services = createServicesWithAlarm();
    const { deliverFix } = startBackgroundTask(services);

    await Promise.all([deliverFix(NEAR_PARK), deliverFix(FAKE_STOPS.park)]);

    expect(getAlarmOutput(services).notificationCount).toBe(1);
  });

  test.each([
    ['is outside the radius', 310, 10],
    ['has an uncertainty larger than the radius', 250, 1500],
  ])('stays active when the fix %s', async (_case, distanceM, accuracyM) => {
    const services = createServicesWithAlarm();

    await startBackgroundTask(services).deliverFix(
      getPointNorthOf(FAKE_STOPS.park, distanceM),
      accuracyM,
    );

    expect(readStoredAlarms(services)).toMatchObject([{ status: 'active' }]);
  });

  test('vibrates and notifies without speech when the voice is off', async () => {
    const services = createServicesWithAlarm();
    seedSettings(services, { voiceOn: false });

    await startBackgroundTask(services).deliverFix(NEAR_PARK);

    expect(getAlarmOutput(services)).toEqual({
      spokenTexts: [],
      vibrationCount: 1,
      notificationCount: 1,
    });
  });

  test('stops the location updates when it was the last active alarm', async () => {
    const services = createServicesWithAlarm();
    services.locationService.isBackgroundTracking = true;

    await startBackgroundTask(services).deliverFix(NEAR_PARK);

    expect(services.locationService.isBackgroundTracking).toBe(false);
  });
});

describe('vehicle alarm', () => {
  /** At 8:00 in the city, sets an alarm on a bus that arrives at 8:10. */
  async function createServicesWithAlarm() {
    const services = createTestServices({ now: new Date('2026-03-04T14:00:00Z') });
    const arrival = buildArrival(FAKE_LINES[120], 10);
    const updateArrival = (changes: Partial<Arrival>) => {
      services.transitApi.records.arrivals = [{ ...arrival, ...changes }];
    };
    updateArrival({});

    const runtime = createAppRuntime(services);
    await runtime.hydration;
    await runtime.trips.alarmService.setVehicleAlarm(FAKE_STOPS.market, arrival);
    return { services, updateArrival };
  }

  function listScheduledTimes({ notificationService }: TestServices) {
    return [...notificationService.scheduledNotifications.values()].map(({ deliveryTime }) =>
      deliveryTime.toISOString(),
    );
  }

  const FIRED_ALARM_OUTPUT = {
    spokenTexts: [
      'Your bus is near. Line 120 to South Terminal reaches Central Ave & Market St in 2 minutes.',
    ],
    vibrationCount: 1,
    notificationCount: 1,
  };

  test('fires 2 minutes before the arrival on a stationary device', async () => {
    const { services } = await createServicesWithAlarm();

    await startBackgroundTask(services).deliverStationaryFixes(8);

    expect(getAlarmOutput(services)).toEqual(FIRED_ALARM_OUTPUT);
  });

  test('does not fire again after the arrival', async () => {
    const { services } = await createServicesWithAlarm();

    await startBackgroundTask(services).deliverStationaryFixes(12);

    expect(getAlarmOutput(services)).toEqual(FIRED_ALARM_OUTPUT);
  });

  test('schedules a notification at 8:08 for an arrival at 8:10', async () => {
    const { services } = await createServicesWithAlarm();

    expect(listScheduledTimes(services)).toEqual(['2026-03-04T14:08:00.000Z']);
  });

  test('reschedules the notification to 8:02 when the prediction changes to 8:04', async () => {
    const { services, updateArrival } = await createServicesWithAlarm();
    updateArrival({ arrivalTime: getInstantIn(4) });

    await startBackgroundTask(services).deliverStationaryFixes(1);

    expect(listScheduledTimes(services)).toEqual(['2026-03-04T14:02:00.000Z']);
  });

  test('fires at 8:02 when the prediction changes to 8:04', async () => {
    const { services, updateArrival } = await createServicesWithAlarm();
    updateArrival({ arrivalTime: getInstantIn(4) });

    await startBackgroundTask(services).deliverStationaryFixes(3);

    expect(readStoredAlarms(services)).toMatchObject([
      { status: 'fired', endedAt: '2026-03-04T14:02:00.000Z' },
    ]);
  });

  test('schedules the notification by the device clock when that is 4 minutes fast', async () => {
    const { services } = await createServicesWithAlarm();
    services.transitApi.clock.offsetMs = -4 * 60_000;

    await startBackgroundTask(services).deliverStationaryFixes(1);

    expect(listScheduledTimes(services)).toEqual(['2026-03-04T14:12:00.000Z']);
  });

  test('fires early, in place of its scheduled notification, when the vehicle is inside the radius', async () => {
    const { services, updateArrival } = await createServicesWithAlarm();
    updateArrival({
      vehiclePosition: {
        ...getPointNorthOf(FAKE_STOPS.market, 280),
        bearing: null,
        observedAt: getInstantIn(0),
      },
    });

    await startBackgroundTask(services).deliverStationaryFixes(1);

    expect([getAlarmOutput(services).notificationCount, listScheduledTimes(services)]).toEqual([
      1,
      [],
    ]);
  });

  test('fires from the last prediction while offline', async () => {
    const { services } = await createServicesWithAlarm();
    services.networkMonitor.setMode('unreachable');

    await startBackgroundTask(services).deliverStationaryFixes(8);

    expect(readStoredAlarms(services)).toMatchObject([{ status: 'fired' }]);
  });

  test('announces only the cancellation for a cancelled vehicle', async () => {
    const { services, updateArrival } = await createServicesWithAlarm();
    updateArrival({ status: 'cancelled' });

    await startBackgroundTask(services).deliverStationaryFixes(10);

    expect(getAlarmOutput(services)).toMatchObject({
      spokenTexts: ['Your bus is not coming. Line 120 to South Terminal was cancelled.'],
      notificationCount: 1,
    });
  });

  test('produces no output after the delivered notification when the app resumes after the departure', async () => {
    const { services } = await createServicesWithAlarm();
    jest.advanceTimersByTime(30 * 60_000);

    await startBackgroundTask(services).deliverStationaryFixes(1);

    expect(getAlarmOutput(services)).toEqual({
      spokenTexts: [],
      vibrationCount: 0,
      notificationCount: 1,
    });
  });

  test('polls the trip every 30 seconds', async () => {
    const { services } = await createServicesWithAlarm();

    await startBackgroundTask(services).deliverStationaryFixes(2);

    expect(services.transitApi.calls.filter(({ method }) => method === 'getTrip')).toHaveLength(4);
  });
});
