import { calculateDistanceMeters, offsetPoint } from '@ochava/contract';
import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { mersenne } from 'pure-rand/generator/mersenne';

import type { LocationFix } from '@/core/device/location-service';

import type { GenerateNumber, TruePosition } from '../../dev/riders/movement';
import { COARSE_ACCURACY_M, type Journey } from '../../dev/riders/simulate-rider';

export const FIX_INTERVAL_SECONDS = 5;
/** The standard deviation of the GPS error on each axis. */
const NOISE_M = 15;
/** Half of the outliers report a normal accuracy. */
const OUTLIER = { probability: 0.03, minM: 100, maxM: 500 };
const SPEED_PERIOD_SECONDS = 90;
const GAP = { durationSeconds: 60, meanIntervalSeconds: 600 };

export interface TraceSample extends TruePosition {
  readonly timeMs: number;
  /** The true mean speed over the last `SPEED_PERIOD_SECONDS`, in meters per second. */
  readonly meanSpeed: number;
  /** The measured fix, or null during a signal gap. */
  readonly fix: LocationFix | null;
}

export function createNumberGenerator(seed: number): GenerateNumber {
  const generator = mersenne(seed);
  return (min, max) => min + uniformFloat64(generator) * (max - min);
}

function simulateFix(
  { point, activity }: TruePosition,
  timestampMs: number,
  generateNumber: GenerateNumber,
): LocationFix {
  const isCoarse = activity === 'waitingWithoutSignal';
  const accuracyM = isCoarse ? COARSE_ACCURACY_M : NOISE_M;
  // A reported accuracy is the radius that holds 68% of the fixes, which is 1.5 deviations.
  const noiseM = isCoarse ? COARSE_ACCURACY_M / 1.5 : NOISE_M;
  const isOutlier = generateNumber(0, 1) < OUTLIER.probability;
  // The Rayleigh distribution is the length of a two-dimensional Gaussian error.
  const errorM = isOutlier
    ? generateNumber(OUTLIER.minM, OUTLIER.maxM)
    : noiseM * Math.sqrt(-2 * Math.log(1 - generateNumber(0, 1)));
  const angle = generateNumber(0, 2 * Math.PI);
  return {
    ...offsetPoint(point, { northM: errorM * Math.cos(angle), eastM: errorM * Math.sin(angle) }),
    accuracyM: isOutlier && generateNumber(0, 1) < 0.5 ? errorM : accuracyM,
    timestampMs,
  };
}

/** Measures `journey` with noise, outliers and gaps. */
export function generateGpsTrace(
  { startMs, positions }: Journey,
  generateNumber: GenerateNumber,
): TraceSample[] {
  const samples: TraceSample[] = [];
  let gapEndSecond = 0;
  for (const [second, position] of positions.entries()) {
    if (second % FIX_INTERVAL_SECONDS !== 0) continue;
    const isGapStart =
      second > gapEndSecond && generateNumber(0, GAP.meanIntervalSeconds) < FIX_INTERVAL_SECONDS;
    if (isGapStart) gapEndSecond = second + GAP.durationSeconds;

    const timeMs = startMs + second * 1000;
    const fix = second < gapEndSecond ? null : simulateFix(position, timeMs, generateNumber);
    const pastPoint =
      positions[Math.max(0, second - SPEED_PERIOD_SECONDS)]?.point ?? position.point;
    const meanSpeed = calculateDistanceMeters(pastPoint, position.point) / SPEED_PERIOD_SECONDS;
    samples.push({ ...position, timeMs, meanSpeed, fix });
  }
  return samples;
}
