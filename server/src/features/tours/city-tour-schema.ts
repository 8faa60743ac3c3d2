import {
  type City,
  type Stop,
  toCoordinate,
  toPoint,
  type TourDraft,
  tourDraftSchema,
} from '@ochava/contract';
import {
  IMPLAUSIBLE_POSITION_PROBLEM,
  isPlausiblePosition,
} from '@ochava/engine/city/city-distance.ts';

function createExampleDraft(stops: readonly Stop[]): TourDraft {
  const exampleStops = stops.slice(0, 3);
  return {
    title: 'A first look at the city',
    description: 'Three sights in an hour, each beside a bus stop.',
    points: exampleStops.map(toCoordinate),
    pointNames: exampleStops.map(({ name }) => name),
    stopIds: exampleStops.map(({ id }) => id),
  };
}

/**
 * Extends `tourDraftSchema` with the checks that need the city, and an example that passes them.
 */
export function createCityTourSchema(city: City, stops: readonly Stop[]): typeof tourDraftSchema {
  const knownStopIds = new Set(stops.map(({ id }) => id));
  return tourDraftSchema
    .superRefine(({ points, stopIds }, context) => {
      for (const [index, point] of points.entries()) {
        if (isPlausiblePosition(toPoint(point), city)) continue;
        const message = IMPLAUSIBLE_POSITION_PROBLEM;
        context.addIssue({ code: 'custom', path: ['points', index], message });
      }
      for (const [index, stopId] of stopIds.entries()) {
        if (knownStopIds.has(stopId)) continue;
        const message = `no stop has the id "${stopId}"`;
        context.addIssue({ code: 'custom', path: ['stopIds', index], message });
      }
    })
    .meta({ examples: [createExampleDraft(stops)] });
}
