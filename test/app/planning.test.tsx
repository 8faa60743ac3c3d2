import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { ApiError } from '@/core/errors/api-error';

import {
  buildAlert,
  buildBusItinerary,
  buildWalkLeg,
  getInstantIn,
} from '../../dev/fakes/fake-builders';
import { FAKE_CITY, FAKE_LINES } from '../../dev/fakes/fake-city';
import { TEST_CARDS } from '../../dev/seed/test-cards.ts';
import { buildCard } from '../support/build-card';
import { getItineraryCards, getLastPlanRequest, MUSEUM, PLAN_PATH } from '../support/plan-screen';
import { advanceTime, getMapProps, pressControl, renderApp, typeText } from '../support/render-app';
import { createTestServices, seedStore } from '../support/test-services';

describe('the trip form', () => {
  test('plans from the current location to a searched place', async () => {
    const { services } = await renderApp('/plan');
    await pressControl('Destination: Where to?');
    await typeText('Place, address or stop', 'muse');

    await pressControl(/^Maritime Museum/);

    expect(getLastPlanRequest(services)).toEqual({
      origin: FAKE_CITY.center,
      destination: MUSEUM,
      modes: ['bus', 'bike'],
      stepFree: false,
      walkSpeed: 'normal',
      lessWalking: false,
    });
  });

  test('plans to a point on the map', async () => {
    const { services } = await renderApp('/plan');
    await pressControl('Destination: Where to?');
    await pressControl('Choose on the map');
    await act(() => getMapProps().onCameraIdle?.([41.48, -90.49]));

    await pressControl('Use this point');

    expect(getLastPlanRequest(services)).toMatchObject({
      destination: { lat: 41.48, lon: -90.49 },
    });
  });

  test('the system back action closes the place search and stays on the screen', async () => {
    await renderApp('/plan');
    await pressControl('Destination: Where to?');

    await act(() => router.back());

    expect(screen.getByRole('heading', { name: 'Plan trip' })).toBeOnTheScreen();
  });

  test('a chosen place is a recent place after a restart', async () => {
    const { services, unmount } = await renderApp('/plan');
    await pressControl(/^Maritime Museum/);
    await unmount();

    await renderApp('/plan', services);

    expect(screen.getByRole('heading', { name: 'Recent places' })).toBeOnTheScreen();
  });

  test('swaps the origin and the destination', async () => {
    const { services } = await renderApp(PLAN_PATH);

    await pressControl('Swap origin and destination');

    expect(getLastPlanRequest(services)).toMatchObject({
      origin: MUSEUM,
      destination: FAKE_CITY.center,
    });
  });

  test('plans from a chosen origin when the location permission is denied', async () => {
    const services = createTestServices();
    services.locationService.setPermission('location', 'denied');
    await renderApp(PLAN_PATH, services);
    await pressControl('Choose a place');

    await pressControl(/^100 Market Street/);

    expect(getItineraryCards()).toHaveLength(2);
  });
});

describe('the results', () => {
  test('a card shows the times, the total minutes, the legs, the departure and the fare', async () => {
    await renderApp(PLAN_PATH);

    expect(getItineraryCards()[0]).toHaveTextContent(
      ['9:43 – 9:53', '10 min', '1', '120', '3', 'Leave in 2 min · 120 at 9:44', '$2.25'].join(''),
    );
  });

  test("the label of tomorrow's itinerary names the day", async () => {
    const services = createTestServices();
    services.transitApi.records.plan.itineraries = [buildBusItinerary(FAKE_LINES[120], 24 * 60)];

    await renderApp(PLAN_PATH, services);

    expect(getItineraryCards()[0]).toHaveAccessibleName(/^Tomorrow\. 10 minutes, leaving at/);
  });

  async function renderUnrefreshedPlan(minutes: number) {
    const { services } = await renderApp(PLAN_PATH);
    await act(() => services.transitApi.network.setMode('unreachable'));
    await advanceTime(minutes * 60_000);
  }

  test('a card that could not be refreshed is not realtime', async () => {
    await renderUnrefreshedPlan(1);

    expect(getItineraryCards()[0]).toHaveAccessibleName(/at 9:44, scheduled/);
  });

  test('a card that could not be refreshed says that its bus was due', async () => {
    await renderUnrefreshedPlan(5);

    expect(screen.getByText('Line 120 was due at 9:44')).toBeOnTheScreen();
  });

  async function renderPlanWithCut() {
    const services = createTestServices();
    const alert = buildAlert({ end: '2026-03-04T20:00:00Z' });
    const cutItinerary = buildBusItinerary(FAKE_LINES[120], 3, {
      hasCut: true,
      alertIds: [alert.id],
    });
    cutItinerary.legs[1].alertIds = [alert.id];
    services.transitApi.records.alerts = [alert];
    services.transitApi.records.plan.itineraries = [
      buildBusItinerary(FAKE_LINES[107], 11),
      cutItinerary,
    ];
    await renderApp(PLAN_PATH, services);
  }

  test('the itinerary on a cut line is listed last, with a warning in its label', async () => {
    await renderPlanWithCut();

    expect(getItineraryCards().at(-1)).toHaveAccessibleName(
      /^Warning: a line of this trip is cut\..*take line 120/,
    );
  });

  test('the itinerary on a cut line shows the end time of the cut', async () => {
    await renderPlanWithCut();

    expect(screen.getByRole('button', { name: 'Line 120 is cut until 14:00' })).toBeOnTheScreen();
  });

  test.each([
    ['healthy', 'Your card Work covers any of these trips'],
    ['zero', 'Your balance is not enough on card Work. Recharge before you travel'],
    ['blocked', 'Your card Work is blocked and cannot pay'],
  ] as const)('shows the fare coverage of a %s card', async (cardName, expectedText) => {
    const services = createTestServices();
    seedStore(services, 'cards', { cards: [buildCard(TEST_CARDS[cardName], { alias: 'Work' })] });

    await renderApp(PLAN_PATH, services);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('equal endpoints show a message instead of a walk', async () => {
    const path = '/plan?fromName=A&fromLat=41.5&fromLon=-90.5&toName=A&toLat=41.5&toLon=-90.5';

    await renderApp(path, createTestServices());

    expect(screen.getByText('Both places are the same')).toBeOnTheScreen();
  });

  test('an origin_outside_city error shows a specific message', async () => {
    const services = createTestServices();
    services.transitApi.errors.planTrip = new ApiError('refused', {
      status: 422,
      code: 'origin_outside_city',
      message: '',
    });

    await renderApp(PLAN_PATH, services);

    expect(screen.getByText('Your start is outside the city')).toBeOnTheScreen();
  });

  test('an empty plan with nextDepartureAt offers to plan for that time', async () => {
    const services = createTestServices();
    const nextDepartureAt = getInstantIn(300);
    services.transitApi.records.plan = { itineraries: [], nextDepartureAt };
    await renderApp(PLAN_PATH, services);

    await pressControl('Show the next departure');

    expect(getLastPlanRequest(services)).toMatchObject({ departAt: nextDepartureAt });
  });
});

describe('an itinerary', () => {
  test('is drawn with dotted walks and a solid ride', async () => {
    await renderApp(PLAN_PATH);

    await pressControl(/take line 120/);

    expect(getMapProps().scene.lines?.map(({ pattern = 'solid' }) => pattern)).toEqual([
      'dotted',
      'solid',
      'dotted',
    ]);
  });

  test('lists its intermediate stops on request', async () => {
    await renderApp(PLAN_PATH);
    await pressControl(/take line 120/);
    expect(screen.queryByText('Central Ave & Harbor Ave')).not.toBeOnTheScreen();

    await pressControl(/for 2 stops/);

    expect(screen.getByText('Central Ave & Harbor Ave')).toBeOnTheScreen();
  });

  async function openBikeItinerary() {
    const services = createTestServices();
    const [from, to] = services.transitApi.records.bikeStations;
    const leg = {
      ...buildWalkLeg(from, to, [0, 8]),
      mode: 'bike',
      fromStationId: from.id,
      toStationId: to.id,
      bikePathRatio: 0.82,
    } as const;
    services.transitApi.records.plan.itineraries = [
      buildBusItinerary(FAKE_LINES[120], 1, { legs: [leg] }),
    ];
    await renderApp(PLAN_PATH, services);
    await pressControl(/Ride a public bike/);
  }

  test('by bike shows the live counts of both stations', async () => {
    await openBikeItinerary();

    expect(screen.getByRole('button', { name: 'City Hall, 7 bikes' })).toBeOnTheScreen();
    expect(
      screen.getByRole('button', { name: 'Maritime Museum, 16 free docks' }),
    ).toBeOnTheScreen();
  });

  test('by bike shows the share of the ride on bike paths', async () => {
    await openBikeItinerary();

    expect(screen.getByText(/82% on bike paths/)).toBeOnTheScreen();
  });

  test('starts guidance', async () => {
    const app = await renderApp(PLAN_PATH);
    await pressControl(/take line 120/);

    await pressControl('Start guidance');

    expect(app.getPathname()).toBe('/guidance');
  });
});
