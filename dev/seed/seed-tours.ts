import {
  calculateBearingDegrees,
  type City,
  findNearest,
  type Place,
  placesResponseSchema,
  stopsResponseSchema,
  toCoordinate,
  type TourDraft,
  toursResponseSchema,
} from '@ochava/contract';

import { DEMO_CITY } from '../demo-city/city-profile.ts';
import type { AdminClient } from './admin-client.ts';
import { publishDrafts } from './publish-drafts.ts';
import { DEMO_CITY_TOURS, type TourText } from './sample-tours.ts';

interface TourOutline extends TourText {
  readonly places: readonly Place[];
}

const COLLECTION_PATH = '/admin/tours';
const GENERIC_TOUR_PLACE_COUNT = 5;

export async function seedTours(editor: AdminClient, city: City): Promise<void> {
  const outlines =
    city.name === DEMO_CITY.name
      ? await createDemoOutlines(editor)
      : await createGenericOutlines(editor, city);
  const { stops } = await editor.getResource('/stops', stopsResponseSchema);
  const drafts = outlines.map(({ places, ...text }): TourDraft => {
    const nearestStops = places.flatMap((place) => findNearest(stops, place, { maxCount: 1 }));
    return {
      ...text,
      points: places.map(toCoordinate),
      pointNames: places.map(({ name }) => name),
      stopIds: [...new Set(nearestStops.map(({ id }) => id))],
    };
  });
  const { tours } = await editor.getResource(COLLECTION_PATH, toursResponseSchema);
  await publishDrafts(editor, { collectionPath: COLLECTION_PATH, drafts, publishedItems: tours });
}

function createDemoOutlines(editor: AdminClient): Promise<TourOutline[]> {
  return Array.fromAsync(DEMO_CITY_TOURS, async ({ placeNames, ...text }) => ({
    ...text,
    places: await Array.fromAsync(placeNames, (name) => findPlace(editor, name)),
  }));
}

async function findPlace(editor: AdminClient, name: string): Promise<Place> {
  const { places } = await editor.getResource(
    `/places?query=${encodeURIComponent(name)}`,
    placesResponseSchema,
  );
  const place = places.find((candidate) => candidate.kind === 'place' && candidate.name === name);
  if (!place) throw new Error(`GET /places returned no place named "${name}"`);
  return place;
}

/** Splits the city's best-known places into an inner and an outer circuit around its centre. */
async function createGenericOutlines(
  editor: AdminClient,
  { name, center }: City,
): Promise<TourOutline[]> {
  const { places } = await editor.getResource('/places', placesResponseSchema);
  const nearestPlaces = findNearest(places, center);
  const createCircuit = (startIndex: number): Place[] =>
    nearestPlaces
      .slice(startIndex, startIndex + GENERIC_TOUR_PLACE_COUNT)
      .sort(
        (left, right) =>
          calculateBearingDegrees(center, left) - calculateBearingDegrees(center, right),
      );

  return [
    {
      title: `The Heart of ${name}`,
      description:
        'The best-known sights around the city center, in one circuit. Take a bus when your feet get tired.',
      translations: {
        es: {
          title: `El corazón de ${name}`,
          description: 'Los lugares más conocidos del centro, en un solo circuito.',
        },
      },
      places: createCircuit(0),
    },
    {
      title: `${name} by Bike`,
      mode: 'bike' as const,
      description: 'A ride among the sights beyond the center.',
      translations: {
        es: {
          title: `${name} en bici`,
          description: 'Un recorrido por los lugares más allá del centro.',
        },
      },
      places: createCircuit(GENERIC_TOUR_PLACE_COUNT),
    },
  ].filter((outline) => outline.places.length > 1);
}
