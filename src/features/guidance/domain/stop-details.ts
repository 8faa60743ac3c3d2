import type { Line, Stop, TripResponse } from '@ochava/contract';

import type { GuidedBusLeg, GuidedLeg, StopSign } from './guided-leg';

const MAX_ONWARD_STOP_COUNT = 30;

export interface NetworkData {
  readonly stops: readonly Stop[];
  readonly lines: readonly Line[];
}

/** A stop of another name means that the stop list and the leg come from different timetables. */
function getStopSign(stop: Stop | undefined, expectedName: string): StopSign | null {
  if (stop?.name !== expectedName) return null;
  return { code: stop.isCodeInternal ? null : stop.code, description: stop.description ?? null };
}

/** Prefers the trip's own visits, because a line's direction lists only its main variant. */
function listOnwardStopIds(
  leg: GuidedBusLeg,
  lines: readonly Line[],
  trip: TripResponse | undefined,
): string[] {
  const visits = trip?.stopTimes ?? [];
  if (visits.some(({ stopId }) => stopId === leg.toStopId)) {
    return visits
      .filter(
        ({ status, stopSequence }) => status === 'normal' && stopSequence > leg.to.stopSequence,
      )
      .map(({ stopId }) => stopId);
  }
  if (leg.onwardStops) return leg.onwardStops.map(({ stopId }) => stopId);

  const stopIds =
    lines
      .find(({ id }) => id === leg.lineId)
      ?.directions.find(({ directionId }) => directionId === leg.directionId)?.stopIds ?? [];
  const alightingIndex = stopIds.indexOf(leg.toStopId, stopIds.indexOf(leg.fromStopId) + 1);
  return alightingIndex === -1 ? [] : stopIds.slice(alightingIndex + 1);
}

/** Adds to each ride the signs of its stops and the stops that follow its alighting stop. */
export function addStopDetails(
  legs: readonly GuidedLeg[],
  { stops, lines }: NetworkData,
  trips: readonly TripResponse[] = [],
): GuidedLeg[] {
  const findStop = (stopId: string): Stop | undefined => stops.find(({ id }) => id === stopId);
  return legs.map((leg) => {
    if (leg.mode !== 'bus') return leg;
    const trip = trips.find(({ tripId, lineId }) => tripId === leg.tripId && lineId === leg.lineId);
    const alightingStop = findStop(leg.toStopId);
    if (alightingStop && alightingStop.name !== leg.to.name) return leg;
    return {
      ...leg,
      boardingSign: leg.boardingSign ?? getStopSign(findStop(leg.fromStopId), leg.from.name),
      alightingSign: leg.alightingSign ?? getStopSign(findStop(leg.toStopId), leg.to.name),
      onwardStops: listOnwardStopIds(leg, lines, trip)
        .slice(0, MAX_ONWARD_STOP_COUNT)
        .flatMap((stopId) => findStop(stopId) ?? [])
        .map(({ id, name, lat, lon }) => ({ stopId: id, name, lat, lon })),
    };
  });
}
