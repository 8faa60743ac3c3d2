import {
  type Alert,
  type BikeLeg,
  type BusLeg,
  findNextOccurrence,
  type Itinerary,
  type Leg,
} from '@ochava/contract';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';

/** A bike station's present status says nothing about a leg that starts later than this. */
const STATION_STATUS_HORIZON_MS = 60 * 60_000;

export interface LegAlert {
  readonly alert: Alert;
  readonly lineName: string;
  /** The end of the period that affects the leg, or null if the period has no end. */
  readonly end: Date | null;
}

export function getItineraryTimes({ legs }: Itinerary): {
  readonly start: Date;
  readonly end: Date;
} {
  return {
    start: new Date(Math.min(...legs.map(({ start }) => Date.parse(start)))),
    end: new Date(Math.max(...legs.map(({ end }) => Date.parse(end)))),
  };
}

/** Returns the difference of the displayed times, which omit seconds, as `durationMin` does. */
export function countClockMinutes(start: Date | string, end: Date | string): number {
  const toMinute = (time: Date | string): number => Math.floor(new Date(time).getTime() / 60_000);
  return toMinute(end) - toMinute(start);
}

/**
 * A ride on a line takes the difference of its clock times. A walk or a bike ride takes its rounded
 * duration, which does not depend on the second at which it starts.
 */
export function getLegMinutes({ mode, start, end }: Leg): number {
  const minutes =
    mode === 'bus'
      ? countClockMinutes(start, end)
      : differenceInMinutes(end, start, { roundingMethod: 'round' });
  return Math.max(1, minutes);
}

export function isStationStatusRelevant({ start }: BikeLeg, now: Date): boolean {
  return Date.parse(start) - now.getTime() <= STATION_STATUS_HORIZON_MS;
}

/** Merges consecutive walks, such as one to a station's entrance and one to its platform. */
export function mergeConsecutiveWalks(legs: readonly Leg[]): Leg[] {
  const mergedLegs: Leg[] = [];
  for (const leg of legs) {
    const previous = mergedLegs.at(-1);
    if (leg.mode === 'walk' && previous?.mode === 'walk') {
      mergedLegs.splice(-1, 1, { ...previous, end: leg.end });
    } else {
      mergedLegs.push(leg);
    }
  }
  return mergedLegs;
}

/** Finds the alerts of `leg.alertIds`, in which the server lists cuts first. */
export function findLegAlerts(leg: BusLeg, alerts: readonly Alert[]): LegAlert[] {
  return leg.alertIds
    .flatMap((alertId) => alerts.filter(({ id }) => id === alertId))
    .map((alert) => ({
      alert,
      lineName: leg.line.shortName,
      end: findNextOccurrence(alert, new Date(leg.start))?.end ?? null,
    }));
}

/**
 * Finds the alert for an itinerary's card: the first cut if `hasCut` is set, otherwise the first
 * detour.
 */
export function findMainAlert(
  itinerary: Itinerary,
  alerts: readonly Alert[],
): LegAlert | undefined {
  const kind = itinerary.hasCut ? 'cut' : 'detour';
  return itinerary.legs
    .filter((leg) => leg.mode === 'bus')
    .flatMap((leg) => findLegAlerts(leg, alerts))
    .find(({ alert }) => alert.kind === kind);
}
