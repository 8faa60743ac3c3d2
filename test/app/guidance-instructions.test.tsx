import { type Leg } from '@ochava/contract';
import { act, screen } from '@testing-library/react-native';

import { buildBusItinerary, buildWalkLeg, FAKE_DESTINATION } from '../../dev/fakes/fake-builders';
import { FAKE_CITY, FAKE_LINES, FAKE_STOPS } from '../../dev/fakes/fake-city';
import { seedSettings } from '../guidance/fake-city-trip';
import {
  getSpeech,
  renderGuidance,
  travelByBusTo,
  travelToDestination,
  walkToStop,
} from '../guidance/guided-app';
import { renderApp } from '../support/render-app';
import { createTestServices } from '../support/test-services';

const { market, harbor } = FAKE_STOPS;
const { center } = FAKE_CITY;

const buildWalkItinerary = (walk: Leg) =>
  buildBusItinerary(FAKE_LINES[120], 3, { id: 'walk', legs: [walk] });

test('speaks every instruction from the origin to the destination', async () => {
  const { services } = await renderGuidance();

  await travelToDestination(services);

  const instructions = services.voice.utterances.filter(({ priority }) => priority === 'guidance');
  expect(instructions.map(({ text }) => text)).toEqual([
    'Guiding you to Maritime Museum. Walk 60 meters to Central Ave & Market St. Head north on Central Avenue. Then take line 120 to South Terminal. It leaves in 3 minutes, realtime.',
    'At Central Ave & Market St, stop 4512, on the side heading south, take line 120 to South Terminal. It leaves in 3 minutes, realtime.',
    'Check that you are on line 120 to South Terminal. Get off in 2 stops, at Independence Park.',
    'Next stop is yours: Independence Park, stop 4516.',
    'Get off here, at Independence Park. Walk 250 meters to Maritime Museum. Head east on Central Avenue.',
    'You have arrived at Maritime Museum.',
  ]);
});

test('"Announce every stop" names each next stop', async () => {
  const services = createTestServices();
  seedSettings(services, { announceEveryStop: true });
  await renderGuidance(services);

  await travelByBusTo(services, harbor);

  expect(getSpeech(services)).toContain('Next stop: Central Ave & Harbor Ave.');
});

test("the boarding instruction names the stop's number and description", async () => {
  const services = createTestServices();
  const { records } = services.transitApi;
  records.stops = records.stops.map((stop) => ({ ...stop, description: 'southwest corner' }));
  await renderGuidance(services);

  await walkToStop(services);

  expect(getSpeech(services)).toContain(
    'At Central Ave & Market St, stop 4512, southwest corner, take',
  );
});

describe('starting', () => {
  test('a double press speaks once', async () => {
    const { services, runtime } = await renderApp('/guidance');
    const startTrip = () =>
      runtime.trips.guidanceService.startGuidance(buildBusItinerary(FAKE_LINES[120], 3), 'Museum');

    await act(() => Promise.all([startTrip(), startTrip()]));

    expect(getSpeech(services).match(/Guiding you to Museum/g)).toHaveLength(1);
  });

  test('a destination without a name is "your destination"', async () => {
    const { services, runtime } = await renderApp('/guidance');

    await act(() =>
      runtime.trips.guidanceService.startGuidance(buildBusItinerary(FAKE_LINES[120], 3), null),
    );

    expect(getSpeech(services)).toMatch(/^Guiding you to your destination\./);
  });
});

describe('stairs and pathways', () => {
  test('a walk with stairs has a stairs warning', async () => {
    const walk = buildWalkLeg(center, FAKE_DESTINATION, [0, 14]);
    const steps = walk.steps.map((step) => ({ ...step, hasStairs: true }));

    const { services } = await renderGuidance(undefined, buildWalkItinerary({ ...walk, steps }));

    expect(getSpeech(services)).toContain('There are stairs on the way.');
  });

  test.each([
    ['enter', 'B', 'Enter the station at Central Ave & Market St. Go to platform B.'],
    ['transfer', '2', 'Change inside the station, to Central Ave & Market St. Go to platform 2.'],
    ['exit', undefined, 'Leave the station.'],
  ] as const)('a pathway of kind %s has no distance or heading', async (kind, code, expected) => {
    const pathway = { kind, hasStairs: false, hasLift: true, toPlatformCode: code };
    const walk = { ...buildWalkLeg(center, market, [0, 2]), steps: [], pathway };

    const { services } = await renderGuidance(undefined, buildWalkItinerary(walk));

    expect(getSpeech(services)).toBe(`Guiding you to Maritime Museum. ${expected}`);
  });

  test('a pathway with stairs has a stairs warning', async () => {
    const pathway = { kind: 'exit', hasStairs: true, hasLift: false } as const;
    const walk = { ...buildWalkLeg(center, market, [0, 2]), steps: [], pathway };

    const { services } = await renderGuidance(undefined, buildWalkItinerary(walk));

    expect(getSpeech(services)).toContain('Leave the station. There are stairs on the way.');
  });

  test('the card of a pathway names the platform instead of a distance', async () => {
    const pathway = {
      kind: 'enter',
      hasStairs: false,
      hasLift: true,
      toPlatformCode: 'B',
    } as const;
    const walk = { ...buildWalkLeg(center, market, [0, 2]), steps: [], pathway };

    await renderGuidance(undefined, buildWalkItinerary(walk));

    expect(screen.getByText('Go to platform B')).toBeOnTheScreen();
    expect(screen.getByLabelText(/Enter the station at .* Go to platform B\.$/)).toBeOnTheScreen();
  });
});
