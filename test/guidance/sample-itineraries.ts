import type { Itinerary, Point } from '@ochava/contract';

import { createRandom } from '../../benchmark/random.ts';

const DEPARTURE_WINDOW_MS = 14 * 3_600_000;

interface SampleOptions {
  readonly count: number;
  readonly seed: number;
  readonly points: readonly Point[];
  readonly firstDepartureMs: number;
  readonly planTrip: (request: {
    origin: Point;
    destination: Point;
    departAt: string;
    modes: ['bus'];
  }) => Promise<readonly Itinerary[]>;
}

/** Plans bus itineraries between random pairs of `points` at random times of one day. */
export async function sampleBusItineraries({
  count,
  seed,
  points,
  firstDepartureMs,
  planTrip,
}: SampleOptions) {
  const random = createRandom(seed);
  /**
   * Picks a point within about 150 m of one of `points`, so that trips begin and end with a walk.
   */
  const pickPoint = (): Point => {
    const { lat, lon } = random.pickItem(points);
    return {
      lat: lat + random.generateInteger(-100, 100) / 1e5,
      lon: lon + random.generateInteger(-100, 100) / 1e5,
    };
  };

  const sample: Itinerary[] = [];
  for (let requestCount = 0; sample.length < count; requestCount++) {
    if (requestCount > count * 3)
      throw new Error(`${requestCount} requests gave only ${sample.length} bus itineraries`);
    const departAt = new Date(
      firstDepartureMs + random.generateInteger(0, DEPARTURE_WINDOW_MS),
    ).toISOString();
    const itineraries = await planTrip({
      origin: pickPoint(),
      destination: pickPoint(),
      departAt,
      modes: ['bus'],
    });
    const itinerary = itineraries.find(({ legs }) => legs.some(({ mode }) => mode === 'bus'));
    if (itinerary) sample.push(itinerary);
  }
  return sample;
}
