import { TAXI_SEARCH_TIMEOUT_MS, type TaxiRequest } from '@ochava/contract';
import { Linking } from 'react-native';

import { advanceTime, pressControl, setNetworkMode } from '../support/render-app';
import {
  ASSIGNMENT,
  expectHeading,
  POLL_INTERVAL_MS,
  renderSubmittedOrder,
  TIMEOUT_ERROR,
  updateRequest,
} from '../support/taxi-flow';
import { createTestServices } from '../support/test-services';

describe('search timeout', () => {
  test('a request fails after 10 minutes of searching', async () => {
    await renderSubmittedOrder();
    await advanceTime(TAXI_SEARCH_TIMEOUT_MS - 1000);
    expectHeading('Finding your taxi');
    await advanceTime(2000);
    expectHeading('No taxi found');
  });

  test('a new request is allowed after the search timeout', async () => {
    const { services } = await renderSubmittedOrder();
    await advanceTime(TAXI_SEARCH_TIMEOUT_MS + 1000);

    await pressControl('Request again');
    await pressControl('Request taxi');
    expectHeading('Finding your taxi');
    expect(services.transitApi.records.taxiRequests).toHaveLength(2);
  });

  test('a device clock that is 15 minutes fast does not fail the request', async () => {
    const services = createTestServices();
    services.transitApi.clock.offsetMs = -15 * 60_000;
    await renderSubmittedOrder(services);
    await advanceTime(POLL_INTERVAL_MS);
    expectHeading('Finding your taxi');
  });
});

describe('taxi request that timed out offline', () => {
  async function renderTimedOutRequest(serverChange: Partial<TaxiRequest>) {
    const { services } = await renderSubmittedOrder();
    await setNetworkMode(services, 'unreachable');
    updateRequest(services, serverChange);
    jest.setSystemTime(Date.now() + TAXI_SEARCH_TIMEOUT_MS);
    await advanceTime(POLL_INTERVAL_MS);
    return services;
  }

  test('does not claim that no taxi was found', async () => {
    await renderTimedOutRequest(ASSIGNMENT);
    expectHeading('No taxi confirmed');
  });

  test('speaks that a taxi may still be coming', async () => {
    const { voice } = await renderTimedOutRequest(ASSIGNMENT);
    expect(voice.getSpokenTexts()).toEqual([expect.stringContaining('may still be coming')]);
  });

  test('speaks the failure once the server confirms it', async () => {
    const services = await renderTimedOutRequest({ status: 'failed' });
    await setNetworkMode(services, 'online');
    expect(services.voice.getSpokenTexts().at(-1)).toBe('No taxi found. You can request again.');
  });

  test('shows the taxi that was assigned meanwhile', async () => {
    const services = await renderTimedOutRequest(ASSIGNMENT);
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

test("a failed request offers a call to the city's taxi phone", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const services = createTestServices();
  const { records } = services.transitApi;
  records.city = { ...records.city, taxiPhone: '+1 312 555-0100' };
  await renderSubmittedOrder(services);
  updateRequest(services, { status: 'failed' });
  await advanceTime(POLL_INTERVAL_MS);
  await pressControl('Call +1 312 555-0100');
  expect(openUrl).toHaveBeenCalledWith('tel:+13125550100');
});
