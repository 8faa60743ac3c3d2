import { z } from 'zod';

import { calculateDistanceMeters, pointSchema } from './geo.ts';
import { idSchema } from './primitives.ts';

/** Two positions within this distance are the same pole. The opposite stop is further away. */
const SAME_POSITION_DISTANCE_M = 5;
/** The distance that a stop with an unchanged code may move if it is also renamed. */
const MAX_RENAMED_DISTANCE_M = 100;
/** The distance that a stop with an unchanged code and name may move. */
const MAX_MOVED_DISTANCE_M = 500;

/** The fields by which a stop is recognized after a new timetable has changed its id. */
export const stopReferenceSchema = z.object({
  id: idSchema,
  code: z.string(),
  name: z.string(),
  ...pointSchema.shape,
});
export type StopReference = z.infer<typeof stopReferenceSchema>;

/** The fields by which a line is recognized after a new timetable has changed its id. */
export const lineReferenceSchema = z.object({
  id: idSchema,
  shortName: z.string(),
  longName: z.string().optional(),
});
export type LineReference = z.infer<typeof lineReferenceSchema>;

export function toStopReference({ id, code, name, lat, lon }: StopReference): StopReference {
  return { id, code, name, lat, lon };
}

export function toLineReference({ id, shortName, longName }: LineReference): LineReference {
  return { id, shortName, longName };
}

/** Applies each preference that some candidate meets. Returns undefined unless exactly one remains. */
function selectCandidate<Item>(
  candidates: readonly Item[],
  preferences: readonly ((candidate: Item) => boolean)[],
): Item | undefined {
  const remaining = preferences.reduce(
    (items, isPreferred) => (items.some(isPreferred) ? items.filter(isPreferred) : items),
    candidates,
  );
  return remaining.length === 1 ? remaining[0] : undefined;
}

/**
 * Finds the stop that a stored `reference` means, or undefined if it is gone or ambiguous.
 *
 * The id only breaks ties. A code alone is not trusted either if the reference has a position,
 * because a feed without `stop_code` uses its ids as codes. A reference without a position needs
 * a `code`, and one without a code needs `name`, `lat` and `lon`.
 */
export function resolveStopReference<Item extends StopReference>(
  { id, code, name, lat, lon }: Partial<StopReference>,
  stops: readonly Item[],
): Item | undefined {
  const hasId = (stop: Item): boolean => stop.id === id;
  const hasCode = (stop: Item): boolean => stop.code === code;
  const hasName = (stop: Item): boolean => stop.name === name;
  if (lat === undefined || lon === undefined) {
    return selectCandidate(stops.filter(hasCode), [hasName, hasId]);
  }

  const isWithin = (stop: Item, distanceM: number): boolean =>
    calculateDistanceMeters({ lat, lon }, stop) <= distanceM;
  const isAtPosition = (stop: Item): boolean => isWithin(stop, SAME_POSITION_DISTANCE_M);
  const candidates = stops.filter((stop) =>
    hasCode(stop)
      ? isWithin(stop, hasName(stop) ? MAX_MOVED_DISTANCE_M : MAX_RENAMED_DISTANCE_M)
      : hasName(stop) && isAtPosition(stop),
  );
  const isUnmoved = (stop: Item): boolean => stop.lat === lat && stop.lon === lon;
  return selectCandidate(candidates, [isUnmoved, isAtPosition, hasCode, hasName, hasId]);
}

/** Finds the line that a stored `reference` means, or undefined if it is gone or ambiguous. */
export function resolveLineReference<Item extends LineReference>(
  { id, shortName, longName }: LineReference,
  lines: readonly Item[],
): Item | undefined {
  return selectCandidate(
    lines.filter((line) => line.shortName === shortName),
    [(line) => line.longName === longName, (line) => line.id === id],
  );
}
