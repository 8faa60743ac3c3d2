import { screen } from '@testing-library/react-native';

import { ApiError } from '@/core/errors/api-error';

import { advanceTime, pressControl, renderApp, setNetworkMode } from '../support/render-app';
import {
  ASSIGNMENT,
  expectHeading,
  POLL_INTERVAL_MS,
  renderSubmittedOrder,
  updateRequest,
} from '../support/taxi-flow';
import { createTestServices, type TestServices } from '../support/test-services';

describe('taxi status', () => {
  test('a change of status is announced once, also on another screen', async () => {
    const { services, getPathname } = await renderSubmittedOrder();
    await pressControl('Back');
    updateRequest(services, ASSIGNMENT);
    await advanceTime(POLL_INTERVAL_MS);
    updateRequest(services, { etaMin: 3 });
    await advanceTime(POLL_INTERVAL_MS);
    expect(getPathname()).toBe('/');
    expect(services.voice.utterances.map(({ text }) => text)).toEqual([
      'Your taxi is on its way. It arrives in 4 minutes. Plate A B 1 2.',
    ]);
  });

  test('the request is restored after a restart', async () => {
    const { services, unmount } = await renderSubmittedOrder();
    await unmount();
    updateRequest(services, ASSIGNMENT);
    await renderApp('/taxi', services);
    expect(screen.getByLabelText('It arrives in 4 minutes. Plate A B 1 2.')).toBeOnTheScreen();
  });

  test('a request that the server erased is replaced by the form, with the stored phone', async () => {
    const { services, unmount } = await renderSubmittedOrder();
    await unmount();
    services.transitApi.records.taxiRequests = [];
    await renderApp('/taxi', services);
    expect(screen.getByLabelText('Contact phone')).toHaveDisplayValue('(312) 555-0142');
  });

  test('shows the time of the last update while offline', async () => {
    const { services } = await renderSubmittedOrder();
    await setNetworkMode(services, 'unreachable');
    await advanceTime(12 * POLL_INTERVAL_MS);
    expect(screen.getByText('Last updated 9:41')).toBeOnTheScreen();
  });
});

describe('assigned taxi', () => {
  async function renderAssignedTaxi(services = createTestServices()) {
    await renderSubmittedOrder(services);
    const expectedArrivalAt = new Date(Date.now() + 4 * 60_000).toISOString();
    updateRequest(services, { ...ASSIGNMENT, expectedArrivalAt });
    await advanceTime(POLL_INTERVAL_MS);
    return services;
  }

  async function waitOffline(services: TestServices, minutes: number) {
    await setNetworkMode(services, 'unreachable');
    jest.setSystemTime(Date.now() + minutes * 60_000);
    await advanceTime(POLL_INTERVAL_MS);
  }

  test('no toast covers the Taxi screen', async () => {
    await renderAssignedTaxi();
    expect(screen.queryByText(/^Your taxi is on its way · /)).toBeNull();
  });

  test('the toast on another screen shows the plate as it is written', async () => {
    const { services } = await renderSubmittedOrder();
    await pressControl('Back');
    updateRequest(services, ASSIGNMENT);
    await advanceTime(POLL_INTERVAL_MS);
    expect(screen.getByText('Your taxi is on its way · AB 12 · 4 min')).toBeOnTheScreen();
  });

  test('the minutes count down without an update', async () => {
    await waitOffline(await renderAssignedTaxi(), 2);
    expect(screen.getByText('2 min')).toBeOnTheScreen();
  });

  test('an overdue taxi is not shown as arriving', async () => {
    await waitOffline(await renderAssignedTaxi(), 6);
    expect(screen.getByText('Past the estimated time')).toBeOnTheScreen();
  });

  test("an overdue taxi offers a call to the city's taxi phone", async () => {
    const services = createTestServices();
    const { records } = services.transitApi;
    records.city = { ...records.city, taxiPhone: '+1 312 555-0100' };
    await waitOffline(await renderAssignedTaxi(services), 6);
    expect(screen.getByRole('button', { name: 'Call +1 312 555-0100' })).toBeOnTheScreen();
  });

  test('schedules a notification that is worded as an estimate', async () => {
    const { notificationService } = await renderAssignedTaxi();
    expect([...notificationService.scheduledNotifications.values()]).toMatchObject([
      { body: 'It was estimated to arrive at 9:45. Plate AB 12.' },
    ]);
  });

  test('a new estimate that has already passed cancels the notification', async () => {
    const services = await renderAssignedTaxi();
    updateRequest(services, { etaMin: 0, expectedArrivalAt: new Date().toISOString() });
    await advanceTime(POLL_INTERVAL_MS);
    expect(services.notificationService.scheduledNotifications.size).toBe(0);
  });

  test('the arrival cancels the notification', async () => {
    const services = await renderAssignedTaxi();
    updateRequest(services, { status: 'arrived', etaMin: null });
    await advanceTime(POLL_INTERVAL_MS);
    expect(services.notificationService.scheduledNotifications.size).toBe(0);
  });
});

describe('cancellation', () => {
  async function cancelRequest() {
    await pressControl('Cancel request');
    await pressControl('Cancel taxi');
  }

  test('a confirmed cancellation ends the request', async () => {
    await renderSubmittedOrder();
    await cancelRequest();
    expectHeading('Taxi cancelled');
  });

  test('an offline cancellation keeps the request open and shows an error', async () => {
    const { services } = await renderSubmittedOrder();
    await setNetworkMode(services, 'unreachable');
    await cancelRequest();
    expectHeading('Finding your taxi');
    expect(screen.getByText(/could not be cancelled/)).toBeOnTheScreen();
  });

  test('a cancellation after the taxi has arrived shows the arrived status', async () => {
    const { services } = await renderSubmittedOrder();
    updateRequest(services, { status: 'arrived', plate: 'AB 12' });
    const conflict = { status: 409, code: 'taxi_status_conflict', message: 'status: arrived' };
    services.transitApi.errors.cancelTaxiRequest = new ApiError('refused', conflict);
    await cancelRequest();
    expectHeading('Your taxi is here');
  });
});
