import { NO_TAXI_REQUEST } from '@/features/taxi/data/taxi-store';

import { buildTaxiState } from '../support/build-taxi-state';
import { createTestServices, seedStore } from '../support/test-services';
import { runDialogue } from './voice-rider';

function createServicesWithRequest(fields: Parameters<typeof buildTaxiState>[0], pickup?: object) {
  const services = createTestServices();
  const state = buildTaxiState(fields);
  services.transitApi.records.taxiRequests = [state.request];
  seedStore(services, 'taxi', { ...state, ...(pickup && { pickup }) });
  return services;
}

test('a failed request states the phone number of the city’s taxis', async () => {
  const services = createServicesWithRequest({ status: 'failed' });
  const { records } = services.transitApi;
  records.city = { ...records.city, taxiPhone: '312 555 0100' };

  const { reply } = await runDialogue(['where is my taxi'], services);

  expect(reply).toMatch(/^No taxi found\..* You can also call 3 1 2 5 5 5 0 1 0 0\.$/);
});

test('a second order without a connection says that the status may be old', async () => {
  const { saySentence, services } = await runDialogue(['help'], createServicesWithRequest({}));
  services.networkMonitor.setMode('unreachable');

  expect(await saySentence('order a taxi')).toMatch(/already have .* the last known status\./);
});

test('a declined replacement is not offered again', async () => {
  const services = createServicesWithRequest({}, { lat: 41.4905, lon: -90.497 });

  const { reply } = await runDialogue(['where is my taxi', 'no', 'where is my taxi'], services);

  expect(reply).toBe('Finding your taxi.');
});

test('cancelling an unanswered order does not claim that there is none', async () => {
  const services = createTestServices();
  const unansweredOrder = { id: buildTaxiState({}).request.id, sentAtMs: Date.now() };
  seedStore(services, 'taxi', { ...NO_TAXI_REQUEST, phone: null, unansweredOrder });

  const { reply } = await runDialogue(['cancel my taxi'], services);

  expect(reply).toMatch(/^I cannot tell whether a taxi is coming/);
});
