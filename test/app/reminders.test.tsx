import { offsetPoint } from '@ochava/contract';
import { act, screen } from '@testing-library/react-native';

import { listActiveAlarms } from '@/features/alarms/domain/alarm';

import {
  buildAlert,
  buildArrival,
  buildBusItinerary,
  getInstantIn,
} from '../../dev/fakes/fake-builders';
import { FAKE_CITY, FAKE_LINES } from '../../dev/fakes/fake-city';
import { readStoredAlarms, seedStopAlarms, STOPS_AT_ALARM_LIMIT } from '../guidance/fake-city-trip';
import { PLAN_PATH } from '../support/plan-screen';
import { advanceTime, pressControl, renderApp } from '../support/render-app';
import { createTestServices, type TestServices } from '../support/test-services';

const listScheduled = ({ notificationService }: TestServices) =>
  [...notificationService.scheduledNotifications.values()].filter(({ url }) => url);

/** Sets a reminder for a trip that starts at 10:00, to board at 10:01. */
async function setTripReminder(services = createTestServices()) {
  const itinerary = buildBusItinerary(FAKE_LINES[120], 20);
  const { tripId, from } = itinerary.legs.filter((leg) => leg.mode === 'bus')[0];
  const arrival = buildArrival(FAKE_LINES[120], 20, { tripId, stopSequence: from.stopSequence });
  services.transitApi.records.plan.itineraries = [itinerary];
  services.transitApi.records.arrivals = [arrival];
  const app = await renderApp(PLAN_PATH, services);
  await pressControl(/take line 120/);
  await pressControl('Remind me to leave');
  return { ...app, arrival };
}

describe('the reminder of a trip', () => {
  test('is scheduled 2 minutes before the walk starts', async () => {
    const { services } = await setTripReminder();

    expect(listScheduled(services)).toMatchObject([
      {
        title: 'Leave at 10:00 for Maritime Museum',
        body: 'Line 120 leaves Central Ave & Market St at 10:01.',
        deliveryTime: new Date('2026-03-04T15:58:00Z'),
      },
    ]);
  });

  test('follows the prediction of the vehicle', async () => {
    const { services, arrival } = await setTripReminder();
    Object.assign(arrival, { arrivalTime: getInstantIn(25), realtime: true });

    await advanceTime(35_000);

    expect(listScheduled(services)).toMatchObject([
      { title: 'Leave at 10:05 for Maritime Museum' },
    ]);
  });

  test('reports a cancelled vehicle at once', async () => {
    const { services, arrival } = await setTripReminder();
    arrival.status = 'cancelled';

    await advanceTime(35_000);

    expect(services.notificationService.shownNotifications).toMatchObject([
      { title: 'Your trip has changed' },
    ]);
    expect(listScheduled(services)).toEqual([]);
  });

  test('moves to the replacement of a changed trip', async () => {
    const { services } = await setTripReminder();
    services.transitApi.records.alerts = [buildAlert()];
    services.transitApi.records.plan = {
      itineraries: [buildBusItinerary(FAKE_LINES[107], 30)],
      nextDepartureAt: null,
    };
    await advanceTime(65_000);

    await pressControl('Use the new trip');

    expect(listScheduled(services)).toMatchObject([
      { title: 'Leave at 10:10 for Maritime Museum' },
    ]);
  });

  test('rings once in an open app', async () => {
    const { services, unmount } = await setTripReminder();
    await unmount();
    jest.setSystemTime(new Date('2026-03-04T15:57:50Z'));
    await renderApp('/alarms', services);

    await advanceTime(40_000);

    expect(services.notificationService.shownNotifications).toHaveLength(1);
  });

  test('opens the trip from its notification after a restart', async () => {
    const { services, unmount } = await setTripReminder();
    await unmount();
    const app = await renderApp('/', services);

    await act(() => services.notificationService.pressNotification(listScheduled(services)[0]));
    await advanceTime(100);

    expect(app.getPathname()).toBe('/plan/itinerary');
  });

  test('opens a changed trip whose other options keep the destination', async () => {
    const { services, unmount } = await setTripReminder();
    await unmount();
    services.transitApi.records.alerts = [buildAlert()];
    await renderApp('/', services);
    await act(() => services.notificationService.pressNotification(listScheduled(services)[0]));
    await advanceTime(65_000);

    await pressControl('See other options');

    expect(screen.getByRole('button', { name: 'Destination: Maritime Museum' })).toBeOnTheScreen();
  });

  test('is listed in Alarms, where deleting it cancels the notification', async () => {
    const { services, unmount } = await setTripReminder();
    await unmount();
    await renderApp('/alarms', services);

    await pressControl('Delete reminder: Leave at 10:00 for Maritime Museum');

    expect(listScheduled(services)).toEqual([]);
  });

  test('is not listed above "No alarms set"', async () => {
    const { services, unmount } = await setTripReminder();
    await unmount();

    await renderApp('/alarms', services);

    expect(screen.queryByText('No alarms set')).toBeNull();
  });

  test('is outside the limit of 5 active alarms', async () => {
    const services = createTestServices();
    seedStopAlarms(services, STOPS_AT_ALARM_LIMIT);

    await setTripReminder(services);

    expect(listScheduled(services)).toHaveLength(1);
    expect(listActiveAlarms(readStoredAlarms(services))).toHaveLength(5);
  });

  test('is refused without the notification permission', async () => {
    const services = createTestServices();
    services.notificationService.setPermission('denied');

    await setTripReminder(services);

    expect(screen.getByText(/^Reminders need notifications/)).toBeOnTheScreen();
  });
});

describe('a vehicle alarm', () => {
  async function setVehicleAlarm(northM: number, accuracyM = 10) {
    const services = createTestServices();
    services.transitApi.records.arrivals = [buildArrival(FAKE_LINES[120], 20)];
    services.locationService.setLocation({
      ...offsetPoint(FAKE_CITY.center, { northM }),
      accuracyM,
    });
    await renderApp('/stops/4512', services);
    await pressControl(/120/, 'switch');
    return services;
  }

  test('set from far away offers a reminder that counts the walk', async () => {
    const services = await setVehicleAlarm(600);

    await pressControl('Remind me to leave');

    expect(listScheduled(services)).toMatchObject([
      { title: expect.stringMatching(/at 9:5[0-3]$/) },
    ]);
  });

  test('set from an approximate location offers no reminder', async () => {
    await setVehicleAlarm(600, 500);

    expect(screen.queryByText('Remind you when to leave?')).not.toBeOnTheScreen();
  });

  test('set near the stop offers no reminder', async () => {
    await setVehicleAlarm(0);

    expect(screen.queryByText('Remind you when to leave?')).not.toBeOnTheScreen();
  });
});
