import {
  type AlertEffect,
  calculateBearingDegrees,
  calculateDistanceMeters,
  createPolyline,
  findNearest,
  findStopClosure,
  isSegmentTraversed,
  isServiceCut,
  type Point,
  projectOntoPolyline,
  RADIANS_PER_DEGREE,
  type Stop,
  type StopClosure,
  type TemporaryStop,
  type VehiclePosition,
} from '@ochava/contract';

/**
 * The penalty for a hop opposite to the vehicle's bearing, which disambiguates an out-and-back
 * loop.
 */
const WRONG_WAY_PENALTY_M = 150;

/** A temporary stop within this distance of a detour is served by it. */
const MAX_DETOUR_OFFSET_M = 60;

/** The service status of a hop, which is the part of a line between two consecutive stops. */
export type HopStatus = 'usual' | 'detour' | 'cut';

export interface TimelineEntry {
  /** The list key, which is unique even where a loop visits a stop twice. */
  readonly key: string;
  readonly stop: Stop;
  readonly closure: StopClosure | null;
  /** The id of the alert that adds this stop, if it is temporary. Such a stop has no code or lines. */
  readonly temporaryAlertId?: string;
  /** The status of the hop from the previous stop, or null at the first stop. */
  readonly incomingHop: HopStatus | null;
  /** The status of the hop to the next stop, or null at the last stop. */
  readonly outgoingHop: HopStatus | null;
}

function getHopStatus(effects: readonly AlertEffect[], from?: Stop, to?: Stop): HopStatus | null {
  if (!from || !to) return null;
  const hopEffects = effects.filter(({ segment }) => isSegmentTraversed(segment, [from.id, to.id]));
  if (hopEffects.some(isServiceCut)) return 'cut';
  return hopEffects.some(({ segment }) => segment.shape) ? 'detour' : 'usual';
}

function listTemporaryStops({ alert, segment }: AlertEffect): TemporaryStop[] {
  const detour = segment.shape && createPolyline(segment.shape);
  return alert.temporaryStops.filter(
    (stop) =>
      segment.replacementStops.some(({ stopId }) => stopId === stop.id) ||
      (detour && projectOntoPolyline(detour, stop).offsetM <= MAX_DETOUR_OFFSET_M),
  );
}

/** Lists a direction's stops. A temporary stop follows the nearest stop of its segment. */
export function buildTimeline(
  stops: readonly Stop[],
  effects: readonly AlertEffect[],
): TimelineEntry[] {
  const temporaryStops = effects.flatMap((effect) => {
    const { stopIds } = effect.segment;
    const segmentStops = stops.filter(({ id }) => stopIds.length === 0 || stopIds.includes(id));
    return listTemporaryStops(effect).map((stop) => ({
      stop: { ...stop, code: '', lineIds: [] },
      temporaryAlertId: effect.alert.id,
      previousStopId: findNearest(segmentStops, stop)[0]?.id,
    }));
  });

  return stops.flatMap((stop, index) => {
    const incomingHop = getHopStatus(effects, stops[index - 1], stop);
    const outgoingHop = getHopStatus(effects, stop, stops[index + 1]);
    const closure = findStopClosure(effects, stop.id);
    const temporaryEntries = temporaryStops
      .filter(({ previousStopId }) => previousStopId === stop.id)
      .map(({ stop: temporaryStop, temporaryAlertId }, temporaryIndex) => ({
        key: `${index}.${temporaryIndex} ${temporaryStop.id}`,
        stop: temporaryStop,
        closure: null,
        temporaryAlertId,
        incomingHop: outgoingHop,
        outgoingHop,
      }));
    return [
      { key: `${index} ${stop.id}`, stop, closure, incomingHop, outgoingHop },
      ...temporaryEntries,
    ];
  });
}

/** Returns true if every hop at the stop is cut. */
export function isInsideCut({ incomingHop, outgoingHop }: TimelineEntry): boolean {
  const hops = [incomingHop, outgoingHop].filter((hop) => hop !== null);
  return hops.length > 0 && hops.every((hop) => hop === 'cut');
}

/**
 * Returns the distance that passing through `position` adds to the straight line from `from` to
 * `to`.
 */
function calculateExcessDistanceM(from: Point, to: Point, position: VehiclePosition): number {
  const excessM =
    calculateDistanceMeters(from, position) +
    calculateDistanceMeters(position, to) -
    calculateDistanceMeters(from, to);
  if (position.bearing === null) return excessM;
  const deviationDegrees = position.bearing - calculateBearingDegrees(from, to);
  const isWrongWay = Math.cos(deviationDegrees * RADIANS_PER_DEGREE) < 0;
  return isWrongWay ? excessM + WRONG_WAY_PENALTY_M : excessM;
}

/** Finds the index of the stop that a vehicle at `position` reaches next. */
export function findNextStopIndex(stops: readonly Point[], position: VehiclePosition): number {
  const excessDistancesM = stops.map((stop, index) => {
    const previous = stops[index - 1];
    return previous ? calculateExcessDistanceM(previous, stop, position) : Infinity;
  });
  return excessDistancesM.indexOf(Math.min(...excessDistancesM));
}
