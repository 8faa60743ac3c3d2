import type { TaxiRequest } from '@ochava/contract';
import { screen } from '@testing-library/react-native';

import { ApiError } from '@/core/errors/api-error';

import { pressControl, renderApp, typeText } from './render-app';
import { createTestServices, type TestServices } from './test-services';

export const POLL_INTERVAL_MS = 10_000;
export const ASSIGNMENT = { status: 'assigned', plate: 'AB 12', etaMin: 4 } as const;
export const TIMEOUT_ERROR = new ApiError('timeout', { message: 'no response' });

export async function submitOrder(phone = '312 555 0142') {
  await typeText('Contact phone', phone);
  await pressControl('Request taxi');
}

export async function renderSubmittedOrder(services = createTestServices()) {
  const app = await renderApp('/taxi', services);
  await submitOrder();
  return app;
}

export function updateRequest(
  { transitApi: { records } }: TestServices,
  change: Partial<TaxiRequest>,
) {
  records.taxiRequests = records.taxiRequests.map((request) => ({ ...request, ...change }));
}

export function expectHeading(name: string) {
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
}
