import { act, screen } from '@testing-library/react-native';
import { err } from 'neverthrow';

import {
  advanceTime,
  getMapProps,
  pressControl,
  renderApp,
  setNetworkMode,
} from '../support/render-app';
import {
  ASSIGNMENT,
  expectHeading,
  POLL_INTERVAL_MS,
  renderSubmittedOrder,
  submitOrder,
  TIMEOUT_ERROR,
  updateRequest,
} from '../support/taxi-flow';
import { createTestServices, type TestServices } from '../support/test-services';

/** The server stores each order, but no response to it or to a status lookup arrives. */
function dropResponses({ transitApi }: TestServices) {
  const { orderTaxi } = transitApi;
  transitApi.orderTaxi = (order) => orderTaxi(order).andThen(() => err(TIMEOUT_ERROR));
  transitApi.errors.getTaxiRequest = TIMEOUT_ERROR;
}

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

  test('an order whose response was lost is reported as unconfirmed', async () => {
    const services = createTestServices();
    dropResponses(services);
    await renderSubmittedOrder(services);
    expect(screen.getByRole('alert', { name: /no taxi is confirmed/ })).toBeOnTheScreen();
  });

  test('an order whose response was lost is shown after the next successful poll', async () => {
    const services = createTestServices();
    dropResponses(services);
    await renderSubmittedOrder(services);
    delete services.transitApi.errors.getTaxiRequest;
    await advanceTime(POLL_INTERVAL_MS);
    expectHeading('Finding your taxi');
  });

  test('a manual retry does not order a second taxi', async () => {
    const services = createTestServices();
    dropResponses(services);
    await renderSubmittedOrder(services);
    await pressControl('Request taxi');
    expect(services.transitApi.records.taxiRequests).toHaveLength(1);
  });
});

describe('changed retry of an unanswered order', () => {
  async function renderChangedRetry() {
    const services = createTestServices();
    const { orderTaxi } = services.transitApi;
    dropResponses(services);
    await renderSubmittedOrder(services);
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

  test("the assignment's toast says that the first request stands", async () => {
    const services = await renderChangedRetry();
    await pressControl('Back');
    updateRequest(services, ASSIGNMENT);
    await advanceTime(POLL_INTERVAL_MS);
    expect(screen.getByText(/AB 12 · 4 min · Your first request stands$/)).toBeOnTheScreen();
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
