import { screen } from '@testing-library/react-native';

import { buildBusItinerary } from '../../dev/fakes/fake-builders';
import { FAKE_LINES } from '../../dev/fakes/fake-city';
import { pressControl, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const PLAN_PATH = '/plan?toName=Maritime%20Museum&toLat=41.4905&toLon=-90.497';

describe('a metro itinerary', () => {
  async function renderMetroPlan() {
    const itinerary = buildBusItinerary(Object.values(FAKE_LINES)[0], 5);
    const [walk, bus] = itinerary.legs;
    const ride = { ...bus, line: { ...bus.line, shortName: 'M1', vehicleType: 'subway' } };
    const legs = [
      {
        ...walk,
        steps: [],
        pathway: { kind: 'enter', hasStairs: false, hasLift: true, toPlatformCode: '2' },
      },
      { ...ride, to: { ...bus.to, wheelchairAccess: 'inaccessible' } },
      { ...ride, staysOnBoard: true, to: { ...bus.to, stopRequest: 'askDriver' } },
    ];
    const services = createTestServices();
    services.transitApi.records.plan.itineraries = [{ ...itinerary, legs }];
    await renderApp(PLAN_PATH, services);
  }

  test.each([
    ['the way to the platform', /Go to platform 2, by lift/],
    ['the vehicle', /take metro line M1/],
    ['staying on board', /stay on board\. The vehicle continues as metro line M1/],
    ['a stop on request', /Ask the driver to let you off/],
  ])('speaks %s', async (_, name) => {
    await renderMetroPlan();

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('shows "Stay on board", and not the access of the stop that the rider passes', async () => {
    await renderMetroPlan();

    await pressControl(/leaving at/);

    expect(screen.getByText('Stay on board')).toBeOnTheScreen();
    expect(screen.queryByText('No wheelchair access')).toBeNull();
  });
});
