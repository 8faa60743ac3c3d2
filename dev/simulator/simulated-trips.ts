import type { Timetable } from '@ochava/engine/timetable/timetable.ts';
import type { ServiceDay } from '@ochava/engine/timetable/timetable-calendar.ts';

import { getStableFraction } from './stable-fraction.ts';

export interface SimulatedTrip {
  readonly tripIndex: number;
  readonly patternIndex: number;
  readonly serviceDay: ServiceDay;
  readonly isCancelled: boolean;
  readonly delaySeconds: number;
  /** The scheduled time of the point that the vehicle has reached, in seconds of `serviceDay`. */
  readonly progressTime: number;
  /** The position of the last stop that the vehicle has left, or -1 before it starts. */
  readonly departedPosition: number;
}

type TripRun = Pick<SimulatedTrip, 'tripIndex' | 'patternIndex' | 'serviceDay'>;

const UNTRACKED_RATIO = 0.15;
const CANCELLED_RATIO = 0.02;
const PREDICTION_HORIZON_MS = 30 * 60_000;
const MAX_BASE_DELAY_SECONDS = 270;
const DRIFT_AMPLITUDE_SECONDS = 25;
const DRIFT_PERIOD_MS = 20 * 60_000;
const MAX_DELAY_MS = (MAX_BASE_DELAY_SECONDS + DRIFT_AMPLITUDE_SECONDS) * 1000;

/**
 * Returns the tracked trips at `nowMs`. The function is pure, so a restart does not change them.
 */
export function simulateTrips(timetable: Timetable, nowMs: number): SimulatedTrip[] {
  return listTripRuns(timetable, nowMs - MAX_DELAY_MS, nowMs + PREDICTION_HORIZON_MS)
    .map((run) => simulateTrip(timetable, run, nowMs))
    .filter((trip) => trip !== null)
    .toArray();
}

/** Yields the trips whose schedule overlaps [fromMs, toMs]. */
function* listTripRuns(timetable: Timetable, fromMs: number, toMs: number): Generator<TripRun> {
  for (const serviceDay of timetable.listServiceDays(fromMs, toMs)) {
    const fromTime = (fromMs - serviceDay.startMs) / 1000;
    const toTime = (toMs - serviceDay.startMs) / 1000;
    for (let patternIndex = 0; patternIndex < timetable.patternCount; patternIndex++) {
      if (!timetable.isPatternActive(patternIndex, serviceDay)) continue;
      const lastPosition = timetable.getPatternStopCount(patternIndex) - 1;
      const startIndex = timetable.findFirstTrip(patternIndex, lastPosition, fromTime);
      const endIndex = timetable.findFirstTrip(patternIndex, 0, toTime);
      for (let tripIndex = startIndex; tripIndex < endIndex; tripIndex++) {
        yield { tripIndex, patternIndex, serviceDay };
      }
    }
  }
}

/** Returns null if the trip has ended or its vehicle is untracked. */
function simulateTrip(timetable: Timetable, run: TripRun, nowMs: number): SimulatedTrip | null {
  const { tripIndex, patternIndex, serviceDay } = run;
  const getTripFraction = (name: string): number =>
    getStableFraction(`${name} ${serviceDay.date} ${timetable.getTripId(tripIndex)}`);
  if (getTripFraction('tracking') < UNTRACKED_RATIO) return null;

  const driftAngle = 2 * Math.PI * (nowMs / DRIFT_PERIOD_MS + getTripFraction('phase'));
  // Squaring makes short delays the most common.
  const delaySeconds = Math.round(
    MAX_BASE_DELAY_SECONDS * getTripFraction('delay') ** 2 +
      DRIFT_AMPLITUDE_SECONDS * Math.sin(driftAngle),
  );
  const progressTime = (nowMs - serviceDay.startMs) / 1000 - delaySeconds;
  const lastPosition = timetable.getPatternStopCount(patternIndex) - 1;
  if (progressTime >= timetable.getArrivalTime(tripIndex, lastPosition)) return null;

  let departedPosition = -1;
  while (timetable.getDepartureTime(tripIndex, departedPosition + 1) <= progressTime) {
    departedPosition++;
  }

  const isCancelled = getTripFraction('cancellation') < CANCELLED_RATIO;
  return { ...run, isCancelled, delaySeconds, progressTime, departedPosition };
}
