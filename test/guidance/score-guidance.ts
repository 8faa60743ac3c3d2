import type { Itinerary } from '@ochava/contract';

import { createGuidance } from '@/features/guidance/domain/advance-guidance';
import { evaluateGuidance } from '@/features/guidance/domain/evaluate-guidance';
import { hasArrived } from '@/features/guidance/domain/guidance-state';
import type { GuidedLeg } from '@/features/guidance/domain/guided-leg';

import { generateGpsTrace, type TraceSample } from './gps-trace';

interface GuidanceScore {
  readonly itineraryCount: number;
  readonly arrivedCount: number;
  /**
   * The count of itineraries with an off-route announcement, which is a false positive on these
   * traces.
   */
  readonly offRouteCount: number;
  readonly busLegCount: number;
  /**
   * The count of bus legs with exactly one "Next stop is yours", given on board and before the
   * stop.
   */
  readonly timelyCount: number;
  /** The count of timely legs whose announcement came before the bus reached the previous stop. */
  readonly earlyCount: number;
}

/** Stops within this distance count as one, because feeds list some intersections as two stops. */
const SAME_STOP_DISTANCE_M = 30;

function isBeforePreviousStop({ stopDistancesM, lengthM }: GuidedLeg, alongM: number) {
  const previousStopM =
    stopDistancesM.findLast((stopM) => stopM < lengthM - SAME_STOP_DISTANCE_M) ?? 0;
  return alongM < previousStopM - 1;
}

function replayTrace(itinerary: Itinerary, seed: number) {
  const startMs = Math.min(...itinerary.legs.map(({ start }) => Date.parse(start)));
  let { state } = createGuidance(itinerary, 'Destination', startMs);
  const legResults = state.legs.map((leg) => ({ leg, announcedSamples: new Array<TraceSample>() }));
  let wasOffRoute = false;

  for (const sample of generateGpsTrace(state.legs, startMs, seed)) {
    const update = evaluateGuidance(state, {
      fix: sample.fix,
      now: new Date(sample.timeMs),
      deviceNowMs: sample.timeMs,
    });
    state = update.state;
    wasOffRoute ||= state.isOffRoute;
    for (const { kind } of update.announcements) {
      if (kind === 'finalApproach')
        legResults[state.position.legIndex]?.announcedSamples.push(sample);
    }
  }

  const busLegs = legResults.flatMap(
    ({ leg, announcedSamples: [sample, ...repeats] }, legIndex) => {
      if (leg.mode !== 'bus') return [];
      const isTimely =
        repeats.length === 0 &&
        sample?.legIndex === legIndex &&
        sample.alongM > 0 &&
        sample.alongM < leg.lengthM - 1;
      return {
        isTimely,
        isEarly: isTimely && isBeforePreviousStop(leg, sample.alongM),
      };
    },
  );
  return { busLegs, wasOffRoute, hasArrived: hasArrived(state) };
}

/** Runs guidance along one seeded GPS trace per itinerary. */
export function scoreGuidance(itineraries: readonly Itinerary[], firstSeed = 1): GuidanceScore {
  const replays = itineraries.map((itinerary, index) => replayTrace(itinerary, firstSeed + index));
  const busLegs = replays.flatMap((replay) => replay.busLegs);
  return {
    itineraryCount: replays.length,
    arrivedCount: replays.filter((replay) => replay.hasArrived).length,
    offRouteCount: replays.filter((replay) => replay.wasOffRoute).length,
    busLegCount: busLegs.length,
    timelyCount: busLegs.filter(({ isTimely }) => isTimely).length,
    earlyCount: busLegs.filter(({ isEarly }) => isEarly).length,
  };
}

export function formatScore({
  timelyCount,
  busLegCount,
  earlyCount,
  arrivedCount,
  offRouteCount,
  itineraryCount,
}: GuidanceScore): string {
  const percent = ((100 * timelyCount) / busLegCount).toFixed(1);
  return [
    `"Next stop is yours" once and before the stop: ${timelyCount} of ${busLegCount} bus legs (${percent}%), ${earlyCount} of them before the previous stop.`,
    `Arrived: ${arrivedCount} of ${itineraryCount} itineraries. False off-route: ${offRouteCount}.`,
  ].join(' ');
}
