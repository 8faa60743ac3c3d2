import { offsetPoint } from '@ochava/contract';
import { screen } from '@testing-library/react-native';

import { buildBusItinerary, buildWalkLeg, FAKE_DESTINATION } from '../../dev/fakes/fake-builders';
import { FAKE_CITY, FAKE_LINES } from '../../dev/fakes/fake-city';
import { getItineraryCards, getLastPlanRequest, PLAN_PATH } from '../support/plan-screen';
import { advanceTime, getMapProps, pressControl, renderApp } from '../support/render-app';
import { createTestServices, seedStore } from '../support/test-services';

function createServicesWithOptions(options: object) {
  const services = createTestServices();
  seedStore(services, 'trip-options', options);
  return services;
}

describe('the time of a trip', () => {
  test("8:00 tomorrow takes four presses, and is sent in the city's time zone", async () => {
    const { services } = await renderApp(PLAN_PATH);

    await pressControl('Leave now');
    await pressControl('Tomorrow', 'radio');
    await pressControl('8 o’clock', 'radio');
    await pressControl('Depart tomorrow 8:00');

    expect(getLastPlanRequest(services)).toMatchObject({ departAt: '2026-03-05T14:00:00.000Z' });
  });

  test('a chosen arrival time is sent as arriveBy', async () => {
    const { services } = await renderApp(PLAN_PATH);
    await pressControl('Leave now');
    await pressControl('Arrive by', 'radio');
    await pressControl('11 o’clock', 'radio');
    await pressControl('11:15', 'radio');

    await pressControl('Arrive by 11:15');

    expect(getLastPlanRequest(services)).toMatchObject({ arriveBy: '2026-03-04T17:15:00.000Z' });
  });

  test.each(['8 o’clock', '9:40'])('%s cannot be chosen at 9:41', async (name) => {
    await renderApp(PLAN_PATH);

    await pressControl('Leave now');

    expect(screen.getByRole('radio', { name })).toBeDisabled();
  });

  test('a time that is past on the chosen day becomes the earliest possible time', async () => {
    await renderApp(PLAN_PATH);
    await pressControl('Leave now');
    await pressControl('Tomorrow', 'radio');
    await pressControl('8 o’clock', 'radio');

    await pressControl('Today', 'radio');

    expect(screen.getByRole('button', { name: 'Depart 9:45' })).toBeOnTheScreen();
  });

  test('an arrival time that only departed trips meet gives the earliest arrival', async () => {
    const { services } = await renderApp(PLAN_PATH);
    services.transitApi.records.plan = {
      itineraries: [buildBusItinerary(FAKE_LINES[107], -15)],
      nextDepartureAt: null,
    };
    await pressControl('Leave now');
    await pressControl('Arrive by', 'radio');

    await pressControl('Arrive by 9:45');

    expect(screen.getByText('You cannot arrive by 9:45')).toBeOnTheScreen();
    expect(screen.getByText('The earliest arrival is 9:53.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /leaving at 9:2/ })).not.toBeOnTheScreen();
  });

  test('Later plans from the minute after the first itinerary', async () => {
    const { services } = await renderApp(PLAN_PATH);

    await pressControl('Later');

    expect(getLastPlanRequest(services)).toMatchObject({ departAt: '2026-03-04T15:44:00.000Z' });
  });

  test('Earlier plans to arrive before the first itinerary', async () => {
    const { services } = await renderApp(PLAN_PATH);
    await pressControl('Later');

    await pressControl('Earlier');

    expect(getLastPlanRequest(services)).toMatchObject({ arriveBy: '2026-03-04T15:52:00.000Z' });
  });

  test('a departure time that has passed is planned from now', async () => {
    const { services } = await renderApp(PLAN_PATH);
    await pressControl('Later');

    await advanceTime(200_000);

    expect(getLastPlanRequest(services)).not.toHaveProperty('departAt');
  });
});

describe('trip options', () => {
  test('are sent with the plan request after a restart', async () => {
    const { services, unmount } = await renderApp('/plan');
    await pressControl('Options');
    await pressControl(/^Step-free/, 'switch');
    await pressControl(/^Less walking/, 'switch');
    await pressControl('Slow', 'radio');
    await pressControl('Public bike', 'checkbox');
    await pressControl('My own bike', 'checkbox');
    await unmount();

    await renderApp(PLAN_PATH, services);

    expect(getLastPlanRequest(services)).toMatchObject({
      modes: ['bus', 'ownBike'],
      stepFree: true,
      walkSpeed: 'slow',
      lessWalking: true,
    });
  });

  test('are named on the chip while they differ from the default', async () => {
    await renderApp(PLAN_PATH, createServicesWithOptions({ stepFree: true, walkSpeed: 'slow' }));

    expect(screen.getByText('Step-free, slow walk')).toBeOnTheScreen();
  });

  test("do not store a link's mode", async () => {
    const { services, unmount } = await renderApp(`${PLAN_PATH}&mode=bike`);
    await pressControl('Options');
    await pressControl('Fast', 'radio');
    await unmount();

    await renderApp(PLAN_PATH, services);

    expect(getLastPlanRequest(services)).toMatchObject({ modes: ['bus', 'bike'] });
  });

  test.each([
    ['slow', /12 min walk/],
    ['fast', /7 min walk/],
  ])('the walking speed %s sets the minutes to a stop 500 m away', async (walkSpeed, expected) => {
    const services = createServicesWithOptions({ walkSpeed });
    const [stop] = services.transitApi.records.stops;
    services.locationService.setLocation(offsetPoint(stop, { northM: 500 }));

    await renderApp(`/stops/${stop.code}`, services);

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

describe('the results', () => {
  test('are all drawn on the map', async () => {
    await renderApp(PLAN_PATH);

    expect(getMapProps().scene.lines?.filter(({ pattern }) => pattern !== 'dotted')).toHaveLength(
      2,
    );
  });

  test('say when no step-free trip exists', async () => {
    const services = createServicesWithOptions({ stepFree: true });
    services.transitApi.records.plan = {
      itineraries: [],
      nextDepartureAt: null,
      requiresSteps: true,
    };

    await renderApp(PLAN_PATH, services);

    expect(screen.getByText('No step-free trip')).toBeOnTheScreen();
  });

  test('of a step-free trip say that unknown vehicle access is not confirmed', async () => {
    await renderApp(PLAN_PATH, createServicesWithOptions({ stepFree: true }));

    expect(getItineraryCards()[0]).toHaveTextContent(/Vehicle access not confirmed/);
  });

  test("describe a ride on the rider's own bike without stations", async () => {
    const services = createTestServices();
    const walk = buildWalkLeg(FAKE_CITY.center, FAKE_DESTINATION, [0, 8]);
    const leg = {
      ...walk,
      mode: 'bike',
      fromStopId: null,
      toStopId: null,
      bikePathRatio: 0.5,
    } as const;
    services.transitApi.records.plan.itineraries = [
      buildBusItinerary(FAKE_LINES[120], 1, { legs: [leg], fare: 0 }),
    ];

    await renderApp(PLAN_PATH, services);

    expect(getItineraryCards()[0]).toHaveAccessibleName(/Ride your (own )?bike for 8 minutes/);
  });

  test('an itinerary is shared with its date and without "Current location"', async () => {
    const { services } = await renderApp(PLAN_PATH);
    await pressControl(/take line 120/);

    await pressControl('Share this trip');

    expect(services.shareText).toHaveBeenCalledWith(
      expect.stringMatching(
        /^To Maritime Museum\nMarch 4, 2026, 9:43 – 9:53 · 10\smin · \$2\.25\n9:43 Walk.*\n9:44 At Central.*take line 120/,
      ),
    );
  });
});
