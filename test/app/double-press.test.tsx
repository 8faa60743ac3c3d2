import { FAKE_STOPS } from '../../dev/fakes/fake-city';
import { readStoredAlarms, seedStopAlarms } from '../guidance/fake-city-trip';
import { pressControl, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

test('a double press on a delete button does not delete the alarm that moves into its position', async () => {
  const services = createTestServices();
  services.locationService.setLocation(null);
  seedStopAlarms(services, [FAKE_STOPS.park, FAKE_STOPS.market]);
  await renderApp('/alarms', services);

  await pressControl(new RegExp(`^Delete.*${FAKE_STOPS.park.name}`));
  await pressControl(new RegExp(`^Delete.*${FAKE_STOPS.market.name}`));

  expect(readStoredAlarms(services)).toHaveLength(1);
});
