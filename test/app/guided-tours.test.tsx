import { toPoint, type Tour } from '@ochava/contract';
import { screen } from '@testing-library/react-native';

import { buildTourItinerary } from '@/features/tours/domain/tour-itinerary';

import { METERS_PER_SECOND, travelAlong } from '../guidance/guided-app';
import { getMapProps, pressControl, renderApp, setNetworkMode } from '../support/render-app';
import { createTestServices, TEST_NOW, type TestServices } from '../support/test-services';

const MARKET: [number, number] = [41.5, -90.5];
const FOUNTAIN: [number, number] = [41.502, -90.5];

function buildLeg(...geometry: [number, number][]) {
  return { geometry, distanceM: 222, durationS: 171, steps: [], bikePathRatio: 0 };
}

/** The tour returns along the street on which it leaves. */
function createServicesWithTour(fields: Partial<Tour> = {}) {
  const services = createTestServices();
  services.transitApi.records.tours = [
    {
      id: 'loop',
      title: 'Loop',
      description: 'Short.\n\nThe second paragraph.',
      points: [MARKET, FOUNTAIN, MARKET],
      pointNames: ['Market', 'Fountain', 'Gate'],
      pointTexts: ['Grain was traded here.', 'It is from 1911.', ''],
      stopIds: [],
      route: { legs: [buildLeg(MARKET, FOUNTAIN), buildLeg(FOUNTAIN, MARKET)], streets: [] },
      ...fields,
    },
  ];
  return services;
}

async function startTour(services = createServicesWithTour()) {
  const app = await renderApp('/tours/loop', services);
  await pressControl('Start tour');
  return app;
}

function walkAlong(services: TestServices, ...path: [number, number][]) {
  return travelAlong(services, path.map(toPoint), METERS_PER_SECOND.walk);
}

function getSpeech({ voice }: TestServices) {
  return voice.utterances.map(({ text }) => text).join(' ');
}

test('a tour that starts at its first place reads its text and guides to the second', async () => {
  const { services } = await startTour();
  expect(getSpeech(services)).toMatch(/Market\. Grain was traded here\. Walk .*Fountain/);
});

test("a place's text is read on arrival, without a connection", async () => {
  const { services } = await renderApp('/tours/loop', createServicesWithTour());
  await setNetworkMode(services, 'unreachable');
  await pressControl('Start tour');
  await walkAlong(services, MARKET, FOUNTAIN);
  expect(getSpeech(services)).toMatch(/Fountain\. It is from 1911\. Walk .*Gate/);
});

test('the last place ends the tour', async () => {
  const { services } = await startTour();
  await walkAlong(services, MARKET, FOUNTAIN, MARKET);
  expect(getSpeech(services)).toMatch(/Gate\. This is the end of the tour\.$/);
});

test('a tour continues after a restart', async () => {
  const { services, unmount } = await startTour();
  await walkAlong(services, MARKET, FOUNTAIN);
  await unmount();
  await renderApp('/guidance', services);
  expect(screen.getByText('Place 2 of 3')).toBeOnTheScreen();
});

test('a rider near the tour is guided to its first place before its text is read', async () => {
  const services = createServicesWithTour();
  const start: [number, number] = [41.498, -90.5];
  const way = {
    id: 'walk',
    mode: 'walk',
    destination: MARKET,
    leg: buildLeg(start, MARKET),
  } as const;
  services.transitApi.records.plan.itineraries = [buildTourItinerary(way, TEST_NOW)];
  services.locationService.setLocation(toPoint(start));
  await startTour(services);
  expect(getSpeech(services)).not.toContain('Grain');
  await walkAlong(services, start, MARKET);
  expect(getSpeech(services)).toContain('Grain was traded here.');
});

describe('skipping a place', () => {
  const GATE: [number, number] = [41.5, -90.497];

  async function skipFountain() {
    const services = createServicesWithTour({ points: [MARKET, FOUNTAIN, GATE] });
    const way = {
      id: 'walk',
      mode: 'walk',
      destination: GATE,
      leg: buildLeg(MARKET, GATE),
    } as const;
    services.transitApi.records.plan.itineraries = [buildTourItinerary(way, TEST_NOW)];
    await startTour(services);
    await pressControl('Skip Fountain');
    return services;
  }

  test("guides to the following place without the skipped one's text", async () => {
    const services = await skipFountain();
    await walkAlong(services, MARKET, GATE);
    expect(getSpeech(services)).toMatch(/Gate\. This is the end of the tour\.$/);
    expect(getSpeech(services)).not.toContain('1911');
  });

  test('keeps showing the place that was visited last', async () => {
    await skipFountain();
    expect(screen.getByText('Place 1 of 3')).toBeOnTheScreen();
  });

  test('is not counted as a visit', async () => {
    await walkAlong(await skipFountain(), MARKET, GATE);
    expect(screen.getByLabelText('Tour finished, You visited 2 of 3 places')).toBeOnTheScreen();
  });

  test('changes nothing if no route is found', async () => {
    const services = createServicesWithTour();
    services.transitApi.records.plan.itineraries = [];
    await startTour(services);
    await pressControl('Skip Fountain');
    expect(screen.getByText('Nothing was skipped: no route to Gate was found.')).toBeOnTheScreen();
  });
});

test('close places share a circle on the map until it is zoomed in', async () => {
  await renderApp('/tours/loop', createServicesWithTour());
  const listLabels = (zoom: number) =>
    getMapProps()
      .scene.points?.filter(({ minZoom }) => minZoom === zoom)
      .map(({ label }) => label);
  expect([listLabels(12), listLabels(15)]).toEqual([['1–3'], ['2', '1, 3']]);
});

test('a rider far from the tour is offered a trip to its start', async () => {
  const services = createServicesWithTour();
  services.locationService.setLocation({ lat: 41.53, lon: -90.5 });
  await startTour(services);
  expect(screen.getByText('You are far from the start')).toBeOnTheScreen();
});

test('a text that the translation leaves empty is read untranslated', async () => {
  const translation = {
    title: 'Loop',
    description: '',
    pointNames: ['Bazaar', 'Well', 'Door'],
    pointTexts: ['', '', ''],
  };
  const { services } = await startTour(
    createServicesWithTour({ translations: { en: translation } }),
  );
  expect(getSpeech(services)).toContain('Bazaar. Grain was traded here.');
});

test('a tour without a street route states no length', async () => {
  await renderApp('/tours', createServicesWithTour({ route: undefined }));
  expect(screen.getByRole('button', { name: 'Loop, 3 places' })).toBeOnTheScreen();
});

test("a card's excerpt has no blank line", async () => {
  await renderApp('/tours', createServicesWithTour());
  expect(
    screen.getByText('Short. The second paragraph.', { normalizer: String }),
  ).toBeOnTheScreen();
});
