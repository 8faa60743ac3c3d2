import { TAXI_SEARCH_TIMEOUT_MS, type TaxiRequest } from '@ochava/contract';
import { act, screen } from '@testing-library/react-native';
import { err } from 'neverthrow';
import { Linking } from 'react-native';

import { ApiError } from '@/core/errors/api-error';

import {
  advanceTime,
  getMapProps,
  pressControl,
  renderApp,
  setNetworkMode,
  typeText,
} from '../support/render-app';
import { createTestServices, type TestServices } from '../support/test-services';

const POLL_INTERVAL_MS = 10_000;
const ASSIGNMENT = { status: 'assigned', plate: 'AB 12', etaMin: 4 } as const;
const TIMEOUT_ERROR = new ApiError('timeout', { message: 'no response' });

async function submitOrder(phone = '312 555 0142') {
  await typeText('Contact phone', phone);
  await pressControl('Request taxi');
}

async function renderOpenRequest(services = createTestServices()) {
  const app = await renderApp('/taxi', services);
  await submitOrder();
  return app;
}

async function cancelRequest() {
  await pressControl('Cancel request');
  await pressControl('Cancel taxi');
}

function updateRequest({ transitApi: { records } }: TestServices, change: Partial<TaxiRequest>) {
  records.taxiRequests = records.taxiRequests.map((request) => ({ ...request, ...change }));
}

/** The server stores each order, but no response to it or to a status lookup arrives. */
function dropResponses({ transitApi }: TestServices) {
  const { orderTaxi } = transitApi;
  transitApi.orderTaxi = (order) => orderTaxi(order).andThen(() => err(TIMEOUT_ERROR));
  transitApi.errors.getTaxiRequest = TIMEOUT_ERROR;
}

function expectHeading(name: string) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}

describe('taxi form', () => {
  test('sends the current location, the note and the phone in E.164', async () => {
    const { services } = await renderApp('/taxi');
    await typeText('Note for the driver', 'Blue door');
    await submitOrder();
    expect(services.transitApi.records.taxiRequests).toMatchObject([
      { pickupLat: 41.5, pickupLon: -90.5, note: 'Blue door', phone: '+13125550142' },
    ]);
  });

  test('moving the map shows the address of the new pickup', async () => {
    await renderApp('/taxi');
    await act(() => getMapProps().onCameraIdle?.([41.4905, -90.497]));
    await advanceTime(0);
    expect(screen.getByRole('button', { name: 'Pickup: Maritime Museum' })).toBeOnTheScreen();
  });

  test('choosing a pickup by search keeps the typed note', async () => {
    await renderApp('/taxi');
    await typeText('Note for the driver', 'Blue door');
    await pressControl('Pickup at your location: 100 Market Street');
    await pressControl(/^Maritime Museum/);
    await submitOrder();
    expect(screen.getByLabelText('Pickup: Maritime Museum. Blue door')).toBeOnTheScreen();
  });

  test('without a location, a pickup must be chosen', async () => {
    const services = createTestServices();
    services.locationService.setPermission('location', 'denied');
    await renderOpenRequest(services);
    expect(screen.getByRole('alert', { name: /^Choose where/ })).toBeOnTheScreen();
    expect(services.transitApi.records.taxiRequests).toEqual([]);
  });

  test('an invalid phone is not sent', async () => {
    const { services } = await renderApp('/taxi');
    await submitOrder('555');
    expect(screen.getByRole('alert', { name: /valid phone/ })).toBeOnTheScreen();
    expect(services.transitApi.records.taxiRequests).toEqual([]);
  });

  test.each([
    [409, 'taxi_request_open', /already has a taxi request/],
    [422, 'pickup_outside_city', /do not serve this pickup/],
    [429, 'rate_limited', /Too many taxi requests/],
    [503, 'service_unavailable', /was not sent/],
  ])('shows the error message for the response %i %s', async (status, code, name) => {
    const services = createTestServices();
    services.transitApi.errors.orderTaxi = new ApiError('refused', { status, code, message: code });
    await renderOpenRequest(services);
    expect(screen.getByRole('alert', { name })).toBeOnTheScreen();
  });

  test("shows the invalid phone message for a response whose field is 'phone'", async () => {
    const services = createTestServices();
    const details = { status: 400, code: 'invalid_request', message: 'invalid', field: 'phone' };
    services.transitApi.errors.orderTaxi = new ApiError('refused', details);
    await renderOpenRequest(services);
    expect(screen.getByRole('alert', { name: /valid phone/ })).toBeOnTheScreen();
  });
});

describe('unanswered taxi order', () => {
  test('a request made offline is never sent on reconnect', async () => {
    const { services } = await renderApp('/taxi');
    await setNetworkMode(services, 'unreachable');
    await submitOrder();
    await setNetworkMode(services, 'online');
    await advanceTime(12 * POLL_INTERVAL_MS);
    expect(services.transitApi.records.taxiRequests).toEqual([]);
    expect(screen.getByRole('alert', { name: /was not sent/ })).toBeOnTheScreen();
  });

  test('an order whose response was lost is shown after the next successful poll', async () => {
    const services = createTestServices();
    dropResponses(services);
    await renderOpenRequest(services);
    expect(screen.getByRole('alert', { name: /no taxi is confirmed/ })).toBeOnTheScreen();

    delete services.transitApi.errors.getTaxiRequest;
    await advanceTime(POLL_INTERVAL_MS);
    expectHeading('Finding your taxi');
  });

  test('a manual retry does not order a second taxi', async () => {
    const services = createTestServices();
    dropResponses(services);
    await renderOpenRequest(services);
    await pressControl('Request taxi');
    expect(services.transitApi.records.taxiRequests).toHaveLength(1);
  });
});

describe('changed retry of an unanswered order', () => {
  async function renderChangedRetry() {
    const services = createTestServices();
    const { orderTaxi } = services.transitApi;
    dropResponses(services);
    await renderOpenRequest(services);
    services.transitApi.orderTaxi = orderTaxi;
    delete services.transitApi.errors.getTaxiRequest;
    await act(() => getMapProps().onCameraIdle?.([41.4905, -90.497]));
    await submitOrder('312 555 0177');
    return services;
  }

  test('says that the first request stands', async () => {
    await renderChangedRetry();
    expect(screen.getByText('Your first request stands')).toBeOnTheScreen();
  });

  test('replacing cancels the first request and sends the new pickup and phone', async () => {
    const services = await renderChangedRetry();
    await pressControl('Replace request');
    expect(services.transitApi.records.taxiRequests).toMatchObject([
      { status: 'cancelled' },
      { status: 'searching', pickupLat: 41.4905, phone: '+13125550177' },
    ]);
  });

  test('a failed cancellation orders no second taxi', async () => {
    const services = await renderChangedRetry();
    services.transitApi.errors.cancelTaxiRequest = TIMEOUT_ERROR;
    await pressControl('Replace request');
    expect(services.transitApi.records.taxiRequests).toHaveLength(1);
  });

  test('keeping the first request removes the warning', async () => {
    await renderChangedRetry();
    await pressControl('Keep the first one');
    expect(screen.queryByText('Your first request stands')).toBeNull();
  });
});

describe('assigned taxi', () => {
  async function renderAssignedTaxi() {
    const { services } = await renderOpenRequest();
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

  test('the toast shows the plate as it is written', async () => {
    await renderAssignedTaxi();
    expect(screen.getByText('Your taxi is on its way · AB 12 · 4 min')).toBeOnTheScreen();
  });

  test('the minutes count down without an update', async () => {
    await waitOffline(await renderAssignedTaxi(), 2);
    expect(screen.getByText('2 min')).toBeOnTheScreen();
  });

  test('an overdue taxi is not shown as arriving', async () => {
    await waitOffline(await renderAssignedTaxi(), 6);
    expect(screen.getByText('Later than estimated')).toBeOnTheScreen();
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

test("a failed request offers a call to the city's taxi phone", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const services = createTestServices();
  const { records } = services.transitApi;
  records.city = { ...records.city, taxiPhone: '+1 312 555-0100' };
  await renderOpenRequest(services);
  updateRequest(services, { status: 'failed' });
  await advanceTime(POLL_INTERVAL_MS);
  await pressControl('Call +1 312 555-0100');
  expect(openUrl).toHaveBeenCalledWith('tel:+13125550100');
});

describe('taxi request that timed out offline', () => {
  async function renderTimedOutRequest(serverChange: Partial<TaxiRequest>) {
    const { services } = await renderOpenRequest();
    await setNetworkMode(services, 'unreachable');
    updateRequest(services, serverChange);
    jest.setSystemTime(Date.now() + TAXI_SEARCH_TIMEOUT_MS);
    await advanceTime(POLL_INTERVAL_MS);
    return services;
  }

  test('shows the taxi that was assigned meanwhile', async () => {
    const services = await renderTimedOutRequest(ASSIGNMENT);
    expectHeading('No taxi found');
    await setNetworkMode(services, 'online');
    expectHeading('Your taxi is on its way');
  });

  test('shows the assigned taxi even after the rider dismissed the request', async () => {
    const services = await renderTimedOutRequest(ASSIGNMENT);
    await pressControl('Request again');
    await setNetworkMode(services, 'online');
    expectHeading('Your taxi is on its way');
  });

  test('keeps the order form when the server confirms the failure', async () => {
    const services = await renderTimedOutRequest({ status: 'failed' });
    await pressControl('Request again');
    await setNetworkMode(services, 'online');
    expectHeading('Taxi');
  });

  test('allows a new order before the next poll', async () => {
    const services = await renderTimedOutRequest({ status: 'failed' });
    await pressControl('Request again');
    services.transitApi.errors.getTaxiRequest = TIMEOUT_ERROR;
    await setNetworkMode(services, 'online');
    await pressControl('Request taxi');
    expectHeading('Finding your taxi');
  });
});

describe('taxi status', () => {
  test('a request fails after 10 minutes of searching', async () => {
    await renderOpenRequest();
    await advanceTime(TAXI_SEARCH_TIMEOUT_MS - 1000);
    expectHeading('Finding your taxi');
    await advanceTime(2000);
    expectHeading('No taxi found');
  });

  test('a new request is allowed after the search timeout', async () => {
    const { services } = await renderOpenRequest();
    await advanceTime(TAXI_SEARCH_TIMEOUT_MS + 1000);

    await pressControl('Request again');
    await pressControl('Request taxi');
    expectHeading('Finding your taxi');
    expect(services.transitApi.records.taxiRequests).toHaveLength(2);
  });

  test('a device clock that is 15 minutes fast does not fail the request', async () => {
    const services = createTestServices();
    services.transitApi.clock.offsetMs = -15 * 60_000;
    await renderOpenRequest(services);
    await advanceTime(POLL_INTERVAL_MS);
    expectHeading('Finding your taxi');
  });

  test('a change of status is announced once, also on another screen', async () => {
    const { services, getPathname } = await renderOpenRequest();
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
    const { services, unmount } = await renderOpenRequest();
    await unmount();
    updateRequest(services, ASSIGNMENT);
    await renderApp('/taxi', services);
    expect(screen.getByLabelText('It arrives in 4 minutes. Plate A B 1 2.')).toBeOnTheScreen();
  });

  test('a request that the server erased is replaced by the form, with the stored phone', async () => {
    const { services, unmount } = await renderOpenRequest();
    await unmount();
    services.transitApi.records.taxiRequests = [];
    await renderApp('/taxi', services);
    expect(screen.getByLabelText('Contact phone')).toHaveDisplayValue('(312) 555-0142');
  });

  test('shows the time of the last update while offline', async () => {
    const { services } = await renderOpenRequest();
    await setNetworkMode(services, 'unreachable');
    await advanceTime(12 * POLL_INTERVAL_MS);
    expect(screen.getByText('Last updated 9:41')).toBeOnTheScreen();
  });

  test('a confirmed cancellation ends the request', async () => {
    await renderOpenRequest();
    await cancelRequest();
    expectHeading('Taxi cancelled');
  });

  test('an offline cancellation keeps the request open and shows an error', async () => {
    const { services } = await renderOpenRequest();
    await setNetworkMode(services, 'unreachable');
    await cancelRequest();
    expectHeading('Finding your taxi');
    expect(screen.getByText(/could not be cancelled/)).toBeOnTheScreen();
  });

  test('a cancellation after the taxi has arrived shows the arrived status', async () => {
    const { services } = await renderOpenRequest();
    updateRequest(services, { status: 'arrived', plate: 'AB 12' });
    const conflict = { status: 409, code: 'taxi_status_conflict', message: 'status: arrived' };
    services.transitApi.errors.cancelTaxiRequest = new ApiError('refused', conflict);
    await cancelRequest();
    expectHeading('Your taxi is here');
  });
});
