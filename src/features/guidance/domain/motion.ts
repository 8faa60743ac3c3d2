import {
  calculateDistanceMeters,
  createPolyline,
  getMetersPerLongitudeDegree,
  METERS_PER_LATITUDE_DEGREE,
  type Point,
  pointSchema,
  toCoordinate,
} from '@ochava/contract';
import { z } from 'zod';

import type { LocationFix } from '@/core/device/location-service';

export const trackSchema = z
  .array(pointSchema.extend({ accuracyM: z.number(), timestampMs: z.number() }))
  .readonly();
/** The latest accurate fixes, oldest first, without outliers except possibly the last fix. */
export type Track = z.infer<typeof trackSchema>;

const MAX_TRACK_LENGTH = 40;
const MIN_FIX_INTERVAL_MS = 4000;
/** A fix is an outlier if the path through it is this much longer than the path without it. */
const OUTLIER_DETOUR_M = 120;
const WALKING_METERS_PER_SECOND = { min: 0.9, max: 1.7 };
const RESIDUAL_WINDOW_SIZE = 3;
const FAR_POINT_FACTOR = 20;
const MAX_WALKING_METERS_PER_SECOND = 2;
/** A receiver's errors are correlated, so a better reported accuracy does not improve a speed. */
const MIN_NOISE_M = 10;
const MIN_SAMPLE_COUNT = 4;
const RECENT_SAMPLE_COUNT = 8;
const VEHICLE_SAMPLE_COUNT = 14;
const WALKING_GROUP_SIZE = 5;
const MAX_GAP_MS = 25_000;
export const MAX_VEHICLE_METERS_PER_SECOND = 17;

/** The standard errors by which a speed must exceed `MAX_WALKING_METERS_PER_SECOND`. */
const MIN_SPEED_SCORES = { latestFixes: 0.5, beforeLastFix: 1.4, probable: 2.8, certain: 4 };

function isOutlier(before: LocationFix, fix: LocationFix, after: LocationFix): boolean {
  const pathM = calculateDistanceMeters(before, fix) + calculateDistanceMeters(fix, after);
  return pathM - calculateDistanceMeters(before, after) > OUTLIER_DETOUR_M;
}

export function appendFix(track: Track, fix: LocationFix): Track {
  const last = track.at(-1);
  if (!last || fix.timestampMs < last.timestampMs - MIN_FIX_INTERVAL_MS) return [fix];
  if (fix.timestampMs - last.timestampMs < MIN_FIX_INTERVAL_MS) return track;

  const beforeLast = track.at(-2);
  const validFixes = beforeLast && isOutlier(beforeLast, last, fix) ? track.slice(0, -1) : track;
  return [...validFixes, fix].slice(-MAX_TRACK_LENGTH);
}

/**
 * Fits a velocity by least squares to each suffix of `track`: a short one detects a fast vehicle
 * early, and a long one a slow vehicle.
 *
 * @returns The largest excess over walking speed, in standard errors.
 */
function calculateSpeedScore(track: Track): number {
  const last = track.at(-1);
  if (!last) return -Infinity;

  const metersPerLongitudeDegree = getMetersPerLongitudeDegree(last.lat);
  const sums = { time: 0, timeSquared: 0, north: 0, timeNorth: 0, east: 0, timeEast: 0, noise: 0 };
  let maxScore = -Infinity;
  for (const [index, fix] of [...track].reverse().entries()) {
    const seconds = (fix.timestampMs - last.timestampMs) / 1000;
    const northM = (fix.lat - last.lat) * METERS_PER_LATITUDE_DEGREE;
    const eastM = (fix.lon - last.lon) * metersPerLongitudeDegree;
    sums.time += seconds;
    sums.timeSquared += seconds ** 2;
    sums.north += northM;
    sums.timeNorth += seconds * northM;
    sums.east += eastM;
    sums.timeEast += seconds * eastM;
    sums.noise += Math.max(MIN_NOISE_M, fix.accuracyM);

    const count = index + 1;
    if (count < MIN_SAMPLE_COUNT) continue;
    const timeVariation = sums.timeSquared - sums.time ** 2 / count;
    const northSpeed = (sums.timeNorth - (sums.time * sums.north) / count) / timeVariation;
    const eastSpeed = (sums.timeEast - (sums.time * sums.east) / count) / timeVariation;
    const standardError = sums.noise / count / Math.sqrt(timeVariation);
    const excessSpeed = Math.hypot(northSpeed, eastSpeed) - MAX_WALKING_METERS_PER_SECOND;
    maxScore = Math.max(maxScore, excessSpeed / standardError);
  }
  return maxScore;
}

/** Drops the fixes before the last signal gap, because they only show a past mean speed. */
export function getContinuousTrack(track: Track): Track {
  const startIndex = track.findLastIndex(
    (fix, index) => fix.timestampMs - (track[index - 1]?.timestampMs ?? Infinity) > MAX_GAP_MS,
  );
  return track.slice(Math.max(0, startIndex));
}

/** Returns true if the rider is probably faster than a pedestrian now. It reacts within seconds. */
export function isMovingFast(track: Track): boolean {
  const recentFixes = getContinuousTrack(track).slice(-RECENT_SAMPLE_COUNT);
  return (
    calculateSpeedScore(recentFixes) >= MIN_SPEED_SCORES.probable &&
    calculateSpeedScore(recentFixes.slice(0, -1)) >= MIN_SPEED_SCORES.beforeLastFix &&
    calculateSpeedScore(recentFixes.slice(-MIN_SAMPLE_COUNT)) >= MIN_SPEED_SCORES.latestFixes
  );
}

function calculateMeanFix(fixes: Track): Omit<LocationFix, 'accuracyM'> {
  const calculateMean = (field: keyof LocationFix): number =>
    fixes.reduce((sum, fix) => sum + fix[field], 0) / fixes.length;
  return {
    lat: calculateMean('lat'),
    lon: calculateMean('lon'),
    timestampMs: calculateMean('timestampMs'),
  };
}

/**
 * Returns the mean squared deviation from a constant speed, which is about 1 for noise alone. It
 * sums consecutive residuals, because noise cancels out in the sum and a vehicle's halt does not.
 */
function calculateUnsteadiness(track: Track, farPoint: Point): number {
  const samples = track.map((fix) => ({
    seconds: (fix.timestampMs - (track[0]?.timestampMs ?? 0)) / 1000,
    distanceM: calculateDistanceMeters(fix, farPoint),
    noiseM: Math.max(MIN_NOISE_M, fix.accuracyM),
  }));
  const calculateMean = (getValue: (sample: (typeof samples)[number]) => number): number =>
    samples.reduce((sum, sample) => sum + getValue(sample), 0) / samples.length;
  const meanSeconds = calculateMean(({ seconds }) => seconds);
  const meanM = calculateMean(({ distanceM }) => distanceM);
  const speed =
    calculateMean(({ seconds, distanceM }) => (seconds - meanSeconds) * (distanceM - meanM)) /
    calculateMean(({ seconds }) => (seconds - meanSeconds) ** 2);
  const residuals = samples.map(
    ({ seconds, distanceM, noiseM }) =>
      (distanceM - meanM - speed * (seconds - meanSeconds)) / noiseM,
  );
  const windowSums = residuals
    .slice(RESIDUAL_WINDOW_SIZE - 1)
    .map((_residual, index) =>
      residuals.slice(index, index + RESIDUAL_WINDOW_SIZE).reduce((sum, value) => sum + value),
    );
  const squareSum = windowSums.reduce((sum, value) => sum + value ** 2, 0);
  return squareSum / windowSums.length / RESIDUAL_WINDOW_SIZE;
}

export interface WalkingCriteria {
  /** The number of groups of 5 fixes to examine. */
  readonly groupCount: number;
  readonly maxUnsteadiness: number;
}

/** Returns true if the last fixes are slow and steady. A vehicle in traffic halts and spurts. */
export function isWalking(
  fullTrack: Track,
  { groupCount, maxUnsteadiness }: WalkingCriteria,
): boolean {
  const track = fullTrack.slice(-groupCount * WALKING_GROUP_SIZE);
  if (track.length < groupCount * WALKING_GROUP_SIZE) return false;

  const means = Array.from({ length: groupCount }, (_value, index) =>
    calculateMeanFix(track.slice(index * WALKING_GROUP_SIZE, (index + 1) * WALKING_GROUP_SIZE)),
  );
  const [first] = means;
  const last = means.at(-1);
  if (!first || !last || getContinuousTrack(track).length < WALKING_GROUP_SIZE) return false;

  const pathM = createPolyline(means.map(toCoordinate)).lengthM;
  const speed = (1000 * pathM) / (last.timestampMs - first.timestampMs);
  // The distance to a point far ahead measures the progress in the direction of travel.
  const farPoint = {
    lat: last.lat + FAR_POINT_FACTOR * (last.lat - first.lat),
    lon: last.lon + FAR_POINT_FACTOR * (last.lon - first.lon),
  };
  return (
    speed >= WALKING_METERS_PER_SECOND.min &&
    speed <= WALKING_METERS_PER_SECOND.max &&
    calculateUnsteadiness(track, farPoint) <= maxUnsteadiness
  );
}

/** Returns true if only a vehicle explains the track, with and without its unverified last fix. */
export function hasVehicleSpeed(track: Track): boolean {
  const recentFixes = track.slice(-VEHICLE_SAMPLE_COUNT);
  return [recentFixes, recentFixes.slice(0, -1)].every(
    (fixes) => calculateSpeedScore(fixes) >= MIN_SPEED_SCORES.certain,
  );
}
