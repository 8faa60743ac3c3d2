import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/core/errors/api-error';

import {
  advanceTime,
  getMapProps,
  pressControl,
  renderApp,
  setNetworkMode,
  typeText,
} from '../support/render-app';
import { renderSubmittedOrder, submitOrder } from '../support/taxi-flow';
import { createTestServices } from '../support/test-services';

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
  await renderSubmittedOrder(services);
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
  await renderSubmittedOrder(services);
  expect(screen.getByRole('alert', { name })).toBeOnTheScreen();
});

test("shows the invalid phone message for a response whose field is 'phone'", async () => {
  const services = createTestServices();
  const details = { status: 400, code: 'invalid_request', message: 'invalid', field: 'phone' };
  services.transitApi.errors.orderTaxi = new ApiError('refused', details);
  await renderSubmittedOrder(services);
  expect(screen.getByRole('alert', { name: /valid phone/ })).toBeOnTheScreen();
});

test('choosing another pickup removes the error about the previous one', async () => {
  const services = createTestServices();
  const refusal = { status: 422, code: 'pickup_outside_city', message: 'outside' };
  services.transitApi.errors.orderTaxi = new ApiError('refused', refusal);
  await renderSubmittedOrder(services);
  await act(() => getMapProps().onCameraIdle?.([41.4905, -90.497]));
  expect(screen.queryByRole('alert')).toBeNull();
});

test('focusing a field removes the error from the footer', async () => {
  const { services } = await renderApp('/taxi');
  await setNetworkMode(services, 'unreachable');
  await submitOrder();
  await fireEvent(screen.getByLabelText('Contact phone'), 'focus');
  expect(screen.queryByRole('alert')).toBeNull();
});
