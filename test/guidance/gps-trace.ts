import { createPolyline, getPointAlong, offsetPoint, type Point } from '@ochava/contract';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

import type { LocationFix } from '@/core/device/location-service';
import { getLegDurationMs, type GuidedLeg } from '@/features/guidance/domain/guided-leg';

const FIX_INTERVAL_SECONDS = 5;
/** The standard deviation of the GPS error on each axis. */
const NOISE_M = 15;
/** Half of the outliers report a normal accuracy. */
const OUTLIER = { probability: 0.03, minM: 100, maxM: 500 };
const GAP = { durationSeconds: 60, meanIntervalSeconds: 600 };
const STOP_DWELL = { probability: 0.6, minSeconds: 5, maxSeconds: 25 };
const TRAFFIC_LIGHT = { probability: 0.25, minSeconds: 10, maxSeconds: 40 };
/** Moving time between two stops, as a share of the scheduled time at the leg's mean speed. */
const MOVING_TIME_RATIO = { min: 0.5, max: 1 };
const MAX_BUS_SPEED_METERS_PER_SECOND = 17;
const FINAL_WAIT_SECONDS = 120;

type GenerateNumber = (min: number, max: number) => number;

/** The rider's position without measurement error. */
interface TruePosition {
  readonly legIndex: number;
  readonly alongM: number;
  readonly point: Point;
}

export interface TraceSample extends TruePosition {
  readonly timeMs: number;
  /** The measured fix, or null during a signal gap. */
  readonly fix: LocationFix | null;
}

/** Returns one distance per second for a movement at constant speed. */
function interpolateDistances(fromM: number, toM: number, seconds: number): number[] {
  const length = Math.max(1, Math.round(seconds));
  return Array.from({ length }, (_value, index) => fromM + ((toM - fromM) * (index + 1)) / length);
}

function simulateHalt(
  alongM: number,
  halt: typeof STOP_DWELL,
  generateNumber: GenerateNumber,
): number[] {
  if (generateNumber(0, 1) >= halt.probability) return [];
  return interpolateDistances(alongM, alongM, generateNumber(halt.minSeconds, halt.maxSeconds));
}

function simulateRide(leg: GuidedLeg, generateNumber: GenerateNumber): number[] {
  const scheduledSpeed = leg.lengthM / (getLegDurationMs(leg) / 1000);
  return [...leg.stopDistancesM, leg.lengthM].flatMap((toM, index) => {
    const fromM = leg.stopDistancesM[index - 1] ?? 0;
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

/** Returns the rider's true position for each second of the trip. */
function simulateRider(
  legs: readonly GuidedLeg[],
  startMs: number,
  generateNumber: GenerateNumber,
): TruePosition[] {
  let positions: TruePosition[] = [];
  for (const [legIndex, leg] of legs.entries()) {
    const waitSeconds = (Date.parse(leg.start) - startMs) / 1000 - positions.length;
    const distancesM = [
      ...interpolateDistances(0, 0, waitSeconds),
      ...(leg.mode === 'bus'
        ? simulateRide(leg, generateNumber)
        : interpolateDistances(0, leg.lengthM, getLegDurationMs(leg) / 1000)),
      ...interpolateDistances(
        leg.lengthM,
        leg.lengthM,
        leg === legs.at(-1) ? FINAL_WAIT_SECONDS : 0,
      ),
    ];
    const polyline = createPolyline(leg.geometry);
    positions = positions.concat(
      distancesM.map((alongM) => ({ legIndex, alongM, point: getPointAlong(polyline, alongM) })),
    );
  }
  return positions;
}

function simulateFix(
  point: Point,
  timestampMs: number,
  generateNumber: GenerateNumber,
): LocationFix {
  const isOutlier = generateNumber(0, 1) < OUTLIER.probability;
  // The Rayleigh distribution is the length of a two-dimensional Gaussian error.
  const errorM = isOutlier
    ? generateNumber(OUTLIER.minM, OUTLIER.maxM)
    : NOISE_M * Math.sqrt(-2 * Math.log(1 - generateNumber(0, 1)));
  const angle = generateNumber(0, 2 * Math.PI);
  return {
    ...offsetPoint(point, { northM: errorM * Math.cos(angle), eastM: errorM * Math.sin(angle) }),
    accuracyM: isOutlier && generateNumber(0, 1) < 0.5 ? errorM : NOISE_M,
    timestampMs,
  };
}

/**
 * Generates fixes along `legs` with noise, outliers and gaps. The buses deviate from the schedule.
 */
export function generateGpsTrace(
  legs: readonly GuidedLeg[],
  startMs: number,
  seed: number,
): TraceSample[] {
  const generator = mersenne(seed);
  const generateNumber: GenerateNumber = (min, max) =>
    min + uniformFloat64(generator) * (max - min);

  const samples: TraceSample[] = [];
  let gapEndSecond = 0;
  for (const [second, position] of simulateRider(legs, startMs, generateNumber).entries()) {
    if (second % FIX_INTERVAL_SECONDS !== 0) continue;
    const isGapStart =
      second > gapEndSecond && generateNumber(0, GAP.meanIntervalSeconds) < FIX_INTERVAL_SECONDS;
    if (isGapStart) gapEndSecond = second + GAP.durationSeconds;

    const timeMs = startMs + second * 1000;
    const fix = second < gapEndSecond ? null : simulateFix(position.point, timeMs, generateNumber);
    samples.push({ ...position, timeMs, fix });
  }
  return samples;
}
