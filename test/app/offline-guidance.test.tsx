import { createAppRuntime } from '@/app-runtime';
import { readCachedAlerts } from '@/core/api/city-queries';

import { buildAlert } from '../../dev/fakes/fake-builders';
import { getSpeech, renderGuidance } from '../guidance/guided-app';
import { advanceTime, renderApp, setNetworkMode } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const POLL_DURATION_MS = 35_000;

/** Creates the services of a device on which an earlier run cached a cut of the guided line. */
async function createServicesWithCachedCut() {
  const services = createTestServices();
  services.transitApi.records.alerts = [buildAlert()];
  const { unmount } = await renderApp('/', services);
  await advanceTime(2000);
  await unmount();
  return services;
}

function listDisruptions({ runtime }) {
  return runtime.trips.guidanceService.store.getState().guidance.disruptions;
}

test('guidance announces a cut that is only in the cached alerts', async () => {
  const services = await createServicesWithCachedCut();
  services.networkMonitor.setMode('unreachable');

  await renderGuidance(services);
  await advanceTime(POLL_DURATION_MS);

  expect(getSpeech(services)).toMatch(/\bcut\b/);
});

test('a cached cut that the server has ended does not return offline', async () => {
  const services = await createServicesWithCachedCut();
  services.transitApi.records.alerts = [];
  const app = await renderGuidance(services);
  await advanceTime(POLL_DURATION_MS);

  await setNetworkMode(services, 'unreachable');
  await advanceTime(POLL_DURATION_MS);

  expect(listDisruptions(app)).toEqual([]);
});

test('a cut that a poll received is stored for the next run', async () => {
  const { services } = await renderGuidance();
  services.transitApi.records.alerts = [buildAlert()];
  const { tripMonitor } = createAppRuntime(services).trips;

  await tripMonitor.handleBackgroundFixes([]);

  expect(await readCachedAlerts(createAppRuntime(services).core)).toEqual([buildAlert()]);
});
