import {
  type AlertEffect,
  calculateBearingDegrees,
  calculateDistanceMeters,
  findStopClosure,
  isSegmentTraversed,
  isServiceCut,
  type Point,
  RADIANS_PER_DEGREE,
  type Stop,
  type StopClosure,
  type VehiclePosition,
} from '@ochava/contract';

/** Makes the opposite side of an out-and-back loop lose against the side that the vehicle faces. */
const WRONG_WAY_PENALTY_M = 150;

/** How the line runs between two consecutive stops. */
export type HopStatus = 'usual' | 'detour' | 'cut';

export interface TimelineEntry {
  /** Unique even where a loop visits a stop twice. */
  readonly key: string;
  readonly stop: Stop;
  readonly closure: StopClosure | null;
  /** Null at the first stop. */
  readonly incomingHop: HopStatus | null;
  /** Null at the last stop. */
  readonly outgoingHop: HopStatus | null;
}

function getHopStatus(effects: readonly AlertEffect[], from?: Stop, to?: Stop): HopStatus | null {
  if (!from || !to) return null;
  const hopEffects = effects.filter(({ segment }) => isSegmentTraversed(segment, [from.id, to.id]));
  if (hopEffects.some(isServiceCut)) return 'cut';
  return hopEffects.some(({ segment }) => segment.shape) ? 'detour' : 'usual';
}

export function buildTimeline(
  stops: readonly Stop[],
  effects: readonly AlertEffect[],
): TimelineEntry[] {
  return stops.map((stop, index) => ({
    key: `${index} ${stop.id}`,
    stop,
    closure: findStopClosure(effects, stop.id),
    incomingHop: getHopStatus(effects, stops[index - 1], stop),
    outgoingHop: getHopStatus(effects, stop, stops[index + 1]),
  }));
}

/** Whether no vehicle reaches or leaves the stop. */
export function isInsideCut({ incomingHop, outgoingHop }: TimelineEntry): boolean {
  const hops = [incomingHop, outgoingHop].filter((hop) => hop !== null);
  return hops.length > 0 && hops.every((hop) => hop === 'cut');
}

/** How much longer the way from one stop to the next gets by passing through `position`. */
function calculateExcessM(from: Point, to: Point, position: VehiclePosition): number {
  const excessM =
    calculateDistanceMeters(from, position) +
    calculateDistanceMeters(position, to) -
    calculateDistanceMeters(from, to);
  if (position.bearing === null) return excessM;
  const deviationDegrees = position.bearing - calculateBearingDegrees(from, to);
  const isWrongWay = Math.cos(deviationDegrees * RADIANS_PER_DEGREE) < 0;
  return isWrongWay ? excessM + WRONG_WAY_PENALTY_M : excessM;
}

/** The index of the stop that a vehicle at `position` reaches next. */
export function findNextStopIndex(stops: readonly Point[], position: VehiclePosition): number {
  const excessesM = stops.map((stop, index) => {
    const previous = stops[index - 1];
    return previous ? calculateExcessM(previous, stop, position) : Infinity;
  });
  return excessesM.indexOf(Math.min(...excessesM));
}
