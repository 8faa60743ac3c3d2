import {
  type Coordinate,
  createPolyline,
  getPointAlong,
  type Point,
  WALKING_SPEED_METERS_PER_SECOND,
} from '@ochava/contract';

import { getLegDurationMs, type GuidedLeg } from '@/features/guidance/domain/guided-leg';

const STOP_DWELL = { probability: 0.6, minSeconds: 5, maxSeconds: 25 };
const TRAFFIC_LIGHT = { probability: 0.25, minSeconds: 10, maxSeconds: 40 };
/** Moving time between two stops, as a share of the scheduled time at the leg's mean speed. */
const MOVING_TIME_RATIO = { min: 0.5, max: 1 };
const MAX_BUS_SPEED_METERS_PER_SECOND = 17;
const UNPLANNED_STOP_INTERVAL_M = 250;

export type GenerateNumber = (min: number, max: number) => number;

/** The rider's position during one second, without measurement error. */
export interface TruePosition {
  readonly point: Point;
  /** The leg that the rider is on, or left the plan from. */
  readonly legIndex: number;
  /** The distance along the leg or, off the plan, along the unplanned path. */
  readonly alongM: number;
  readonly activity:
    | 'onPlannedStreet'
    | 'waiting'
    | 'waitingWithoutSignal'
    | 'onPlannedLine'
    | 'ridingPastStop'
    | 'ridingAway'
    | 'walkingAway';
}

type Label = Pick<TruePosition, 'legIndex' | 'activity'>;

/** Returns one distance per second for a movement at constant speed. */
export function interpolateDistances(fromM: number, toM: number, seconds: number): number[] {
  const length = Math.max(1, Math.round(seconds));
  return Array.from({ length }, (_value, index) => fromM + ((toM - fromM) * (index + 1)) / length);
}

export function locateDistances(
  path: readonly Coordinate[],
  distancesM: readonly number[],
  label: Label,
): TruePosition[] {
  const polyline = createPolyline(path);
  return distancesM.map((alongM) => ({ ...label, alongM, point: getPointAlong(polyline, alongM) }));
}

export function simulateWalk(
  path: readonly Coordinate[],
  maxM: number,
  label: Label,
): TruePosition[] {
  const toM = Math.min(maxM, createPolyline(path).lengthM);
  const distancesM = interpolateDistances(0, toM, toM / WALKING_SPEED_METERS_PER_SECOND);
  return locateDistances(path, distancesM, label);
}

function simulateHalt(
  alongM: number,
  halt: typeof STOP_DWELL,
  generateNumber: GenerateNumber,
): number[] {
  if (generateNumber(0, 1) >= halt.probability) return [];
  return interpolateDistances(alongM, alongM, generateNumber(halt.minSeconds, halt.maxSeconds));
}

/** Returns one distance per second for a vehicle of `leg` that serves `stopDistancesM`. */
export function simulateVehicle(
  leg: GuidedLeg,
  stopDistancesM: readonly number[],
  generateNumber: GenerateNumber,
): number[] {
  const scheduledSpeed = leg.lengthM / (getLegDurationMs(leg) / 1000);
  return stopDistancesM.flatMap((toM, index) => {
    const fromM = stopDistancesM[index - 1] ?? 0;
    const lightM = generateNumber(fromM, toM);
    const speed = Math.min(
      MAX_BUS_SPEED_METERS_PER_SECOND,
      scheduledSpeed / generateNumber(MOVING_TIME_RATIO.min, MOVING_TIME_RATIO.max),
    );
    return [
      ...interpolateDistances(fromM, lightM, (lightM - fromM) / speed),
      ...simulateHalt(lightM, TRAFFIC_LIGHT, generateNumber),
      ...interpolateDistances(lightM, toM, (toM - lightM) / speed),
      ...simulateHalt(toM, STOP_DWELL, generateNumber),
    ];
  });
}

export function listUnplannedStopDistances(path: readonly Coordinate[]): number[] {
  const { lengthM } = createPolyline(path);
  return interpolateDistances(0, lengthM, lengthM / UNPLANNED_STOP_INTERVAL_M);
}
