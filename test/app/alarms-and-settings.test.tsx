import type { Point } from '@ochava/contract';
import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { buildArrival } from '../../dev/fakes/fake-builders';
import { FAKE_LINES, FAKE_STOPS } from '../../dev/fakes/fake-city';
import {
  getAlarmOutput,
  getPointNorthOf,
  readStoredAlarms,
  seedSettings,
  seedStopAlarms,
  STOPS_AT_ALARM_LIMIT,
} from '../guidance/fake-city-trip';
import { advanceTime, pressControl, renderApp } from '../support/render-app';
import { createTestServices, type TestServices } from '../support/test-services';

const { park } = FAKE_STOPS;
const testOnAndroid = Platform.OS === 'android' ? test : () => {};

async function setAlarmAtPark(services = createTestServices()) {
  await renderApp(`/stops/${park.code}`, services);
  await pressControl('Alarm at this stop', 'switch');
  return services;
}

async function renderAlarmsWithParkAlarm(services = createTestServices()) {
  seedStopAlarms(services, [park]);
  await renderApp('/alarms', services);
  return services;
}

async function moveToPoint({ locationService }: TestServices, point: Point) {
  await act(async () => locationService.setLocation(point));
  await advanceTime(0);
}

describe('setting an alarm', () => {
  test('a stop alarm speaks, vibrates and notifies 250 m from the stop', async () => {
    const services = await setAlarmAtPark();

    await moveToPoint(services, getPointNorthOf(park, 250));

    expect(getAlarmOutput(services)).toEqual({
      spokenTexts: ['Your stop is near. Independence Park is 250 meters away.'],
      vibrationCount: 1,
      notificationCount: 1,
    });
  });

  test('a stop alarm with the default radius of 300 m is stored as fired 250 m from the stop', async () => {
    const services = await setAlarmAtPark();

    await moveToPoint(services, getPointNorthOf(park, 250));

    expect(readStoredAlarms(services)).toMatchObject([{ radiusM: 300, status: 'fired' }]);
  });

  test('a sixth alarm is rejected with a message', async () => {
    const services = createTestServices();
    seedStopAlarms(services, STOPS_AT_ALARM_LIMIT);

    await setAlarmAtPark(services);

    expect(
      screen.getByText('You can have up to 5 active alarms. Delete one to add another.'),
    ).toBeOnTheScreen();
    expect(readStoredAlarms(services)).toHaveLength(5);
  });

  test('setVehicleAlarm returns an error for a cancelled trip', async () => {
    const { runtime } = await renderApp('/alarms');
    const arrival = buildArrival(FAKE_LINES[120], 10, { status: 'cancelled' });

    const outcome = await act(() =>
      runtime.trips.alarmService.setVehicleAlarm(FAKE_STOPS.market, arrival),
    );

    expect(outcome).toEqual({
      kind: 'error',
      message: 'That vehicle is not coming to this stop. Choose a later one.',
    });
  });

  test('uses the alarm distance from the settings', async () => {
    const services = createTestServices();
    seedSettings(services, { alarmRadiusM: 700 });

    await setAlarmAtPark(services);

    expect(readStoredAlarms(services)).toMatchObject([{ radiusM: 700 }]);
  });
});

describe('permissions', () => {
  function createServicesWithBackgroundLocation(status: 'denied' | 'undetermined') {
    const services = createTestServices();
    services.locationService.setPermission('backgroundLocation', status);
    return services;
  }

  async function setAlarmWithUndeterminedPermissions() {
    const services = createServicesWithBackgroundLocation('undetermined');
    services.notificationService.setPermission('undetermined');
    return setAlarmAtPark(services);
  }

  test('requests notifications only after their explanation is confirmed', async () => {
    const services = await setAlarmWithUndeterminedPermissions();
    expect(await services.notificationService.getPermission()).toBe('undetermined');

    await pressControl('Continue');

    expect(await services.notificationService.getPermission()).toBe('granted');
  });

  test('requests background location only after its own explanation is confirmed', async () => {
    const services = await setAlarmWithUndeterminedPermissions();
    await pressControl('Continue');
    expect(await services.locationService.getBackgroundPermission()).toBe('undetermined');

    await pressControl('Continue');

    expect(await services.locationService.getBackgroundPermission()).toBe('granted');
  });

  testOnAndroid('requests no permission again after "Not now"', async () => {
    await setAlarmAtPark(createServicesWithBackgroundLocation('undetermined'));
    await pressControl('Not now');

    await pressControl('Alarm at this stop', 'switch');
    await pressControl('Alarm at this stop', 'switch');

    expect(screen.getByRole('switch', { name: 'Alarm at this stop' })).toBeChecked();
  });

  test('with background location denied, a notice links to the system settings', async () => {
    const services = await renderAlarmsWithParkAlarm(
      createServicesWithBackgroundLocation('denied'),
    );

    await pressControl(/^Alarms work only while the app is open/);

    expect(services.openSystemSettings).toHaveBeenCalled();
  });

  test('with background location denied, an alarm starts no background tracking', async () => {
    const services = await setAlarmAtPark(createServicesWithBackgroundLocation('denied'));

    expect(services.locationService.isBackgroundTracking).toBe(false);
  });

  test('with background location denied, an alarm fires while the app is open', async () => {
    const services = await setAlarmAtPark(createServicesWithBackgroundLocation('denied'));

    await moveToPoint(services, park);

    expect(readStoredAlarms(services)).toMatchObject([{ status: 'fired' }]);
  });

  test('with only the approximate location, shows the precise location notice', async () => {
    const services = createTestServices();
    services.locationService.isPrecise = false;

    await renderAlarmsWithParkAlarm(services);

    expect(screen.getByText('Precise location is off')).toBeOnTheScreen();
  });

  test('with location denied, a stop alarm is rejected with a message', async () => {
    const services = createTestServices();
    services.locationService.setPermission('location', 'denied');

    await setAlarmAtPark(services);

    expect(screen.getByText(/^This alarm needs your location/)).toBeOnTheScreen();
  });
});

describe('Alarms screen', () => {
  test('reads a stop alarm as one sentence with its distance', async () => {
    await renderAlarmsWithParkAlarm();

    expect(
      screen.getByRole('button', {
        name: 'Independence Park. 1.1 kilometers away. Rings within 300 meters',
      }),
    ).toBeOnTheScreen();
  });

  test('shows the minutes of a vehicle alarm that was set from Arrivals', async () => {
    const { services, unmount } = await renderApp('/stops/4512');
    await pressControl(/^Set alarm for line 107/, 'switch');
    await unmount();

    await renderApp('/alarms', services);

    expect(screen.getByText('Arrives in 11 min')).toBeOnTheScreen();
  });

  test('deletes an alarm by its button', async () => {
    await renderAlarmsWithParkAlarm();

    await pressControl('Delete the alarm for Independence Park');

    expect(screen.getByText('No alarms set')).toBeOnTheScreen();
  });

  test('stops the background updates when the last alarm is deleted', async () => {
    const { locationService } = await renderAlarmsWithParkAlarm();
    expect(locationService.isBackgroundTracking).toBe(true);

    await pressControl('Delete the alarm for Independence Park');

    expect(locationService.isBackgroundTracking).toBe(false);
  });

  test('pressing a fired alarm opens the arrivals at its stop', async () => {
    const services = await renderAlarmsWithParkAlarm();
    await moveToPoint(services, park);

    await pressControl(/^Independence Park.*Rang/);

    expect(screen.getByRole('heading', { name: 'Independence Park' })).toBeOnTheScreen();
  });
});

describe('Settings screen', () => {
  test('plays the sample at the chosen speech rate', async () => {
    const { services } = await renderApp('/settings');

    await pressControl('Faster speech');
    await pressControl('Play a sample');

    expect(services.voice.utterances).toMatchObject([{ rate: 1.1 }]);
  });

  test.each([
    [100, 'Shorter alarm distance'],
    [1000, 'Longer alarm distance'],
  ])('at %i m, disables "%s"', async (alarmRadiusM, name) => {
    const services = createTestServices();
    seedSettings(services, { alarmRadiusM });

    await renderApp('/settings', services);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  test('with vibration off, the test alarm speaks and notifies without vibrating', async () => {
    const { services } = await renderApp('/settings');

    await pressControl(/^Vibration/, 'switch');
    await pressControl('Test the alarm');

    expect(getAlarmOutput(services)).toMatchObject({
      spokenTexts: [expect.stringMatching(/^Test alarm/)],
      vibrationCount: 0,
    });
    expect(services.notificationService.shownNotifications).toMatchObject([
      { shouldVibrate: false },
    ]);
  });

  test('turning accessibility hints off removes the hint from a control', async () => {
    await renderApp('/settings');
    expect(screen.getByRole('button', { name: 'Test the alarm' })).toHaveProp('accessibilityHint');

    await pressControl(/^Accessibility hints/, 'switch');

    expect(
      screen.getByRole('button', { name: 'Test the alarm' }).props.accessibilityHint,
    ).toBeUndefined();
  });

  test('keeps the chosen language after a restart', async () => {
    const { services, unmount } = await renderApp('/settings');
    await pressControl('Español', 'radio');
    await unmount();

    await renderApp('/settings', services);

    expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
  });

  test('opens About, which credits OpenStreetMap', async () => {
    await renderApp('/settings');

    await pressControl(/^About Ochava/);

    expect(screen.getByRole('link', { name: /© OpenStreetMap contributors/ })).toBeOnTheScreen();
  });
});
