import {
  createPolyline,
  type EditableTour,
  projectOntoPolyline,
  resolveStopReference,
  type Stop,
  type StopReference,
  toStopReference,
  type Tour,
} from '@ochava/contract';

/** Stop ids without references are trusted only if half of their stops are this near to the tour. */
const MAX_UNREFERENCED_STOP_OFFSET_M = 1500;

export interface StoredTour extends Tour {
  readonly version: number;
  readonly stopReferences: StopReference[] | null;
}

export function listStopReferences(
  stopIds: readonly string[],
  stops: readonly Stop[],
): StopReference[] {
  return stopIds.flatMap((id) => stops.find((stop) => stop.id === id) ?? []).map(toStopReference);
}

/**
 * Derives the references of a tour that has only `stopIds`. Returns null if an id is unknown or
 * most stops are far from the tour, because the ids then belong to another timetable.
 */
export function inferStopReferences(
  { points, stopIds }: Tour,
  stops: readonly Stop[],
): StopReference[] | null {
  const path = createPolyline(points);
  const references = listStopReferences(stopIds, stops);
  const nearbyStops = references.filter(
    (stop) => projectOntoPolyline(path, stop).offsetM <= MAX_UNREFERENCED_STOP_OFFSET_M,
  );
  const isPlausible =
    references.length === stopIds.length && nearbyStops.length >= stopIds.length / 2;
  return isPlausible ? references : null;
}

/** Replaces the stored stop ids with those of `stops`, and lists the stops that are gone. */
export function resolveTourStops(
  { stopReferences, ...tour }: StoredTour,
  stops: readonly Stop[],
): EditableTour {
  const references = stopReferences ?? inferStopReferences(tour, stops);
  if (!references) return { ...tour, stopIds: [], unresolvedStops: tour.stopIds };

  const matches = references.map((reference) => resolveStopReference(reference, stops));
  return {
    ...tour,
    stopIds: matches.flatMap((stop) => stop?.id ?? []),
    unresolvedStops: references
      .filter((_, index) => !matches[index])
      .map(({ code, name }) => `${code} ${name}`),
  };
}
