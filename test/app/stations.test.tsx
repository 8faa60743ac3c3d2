import { screen } from '@testing-library/react-native';

import { buildArrival, buildBusItinerary } from '../../dev/fakes/fake-builders';
import { FAKE_LINES, FAKE_STOPS } from '../../dev/fakes/fake-city';
import { PLAN_PATH } from '../support/plan-screen';
import { pressControl, renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

describe('a station', () => {
  async function renderStation(path: string) {
    const { lat, lon } = FAKE_STOPS.market;
    const station = { id: 'STN', code: 'STN', isCodeInternal: true, name: 'Gasworks', lat, lon };
    const line = { ...Object.values(FAKE_LINES)[0], shortName: 'M1', vehicleType: 'subway' };
    const services = createTestServices();
    const { records } = services.transitApi;
    records.stops = ['1', '2'].map((platformCode) => ({
      ...station,
      id: `PF_${platformCode}`,
      code: `PF_${platformCode}`,
      lineIds: [line.id],
      wheelchairAccess: 'inaccessible',
      platformCode,
      station,
    }));
    records.arrivals = [
      buildArrival(line, 3, {
        stopId: 'PF_2',
        platformCode: '2',
        pickupRequest: 'askDriver',
        wheelchairAccess: 'accessible',
      }),
    ];
    await renderApp(path, services);
  }

  test('is described by its platforms and access, and never by an id', async () => {
    await renderStation('/stops/STN');

    expect(screen.getByText(/^Station with 2 platforms/)).toBeOnTheScreen();
    expect(screen.getByText('No wheelchair access')).toBeOnTheScreen();
    expect(screen.queryByText(/STN|PF_/)).toBeNull();
  });

  test("speaks an arrival's vehicle, platform, pickup and access", async () => {
    await renderStation('/stops/PF_2');

    const name =
      /^Metro line M1 .* Platform 2\. Stops on request: signal the driver\. Accessible vehicle\./;
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });
});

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
