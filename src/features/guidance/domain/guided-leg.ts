import {
  bikeLegSchema,
  busLegSchema,
  createPolyline,
  type IntermediateStop,
  type Leg,
  type Point,
  type Polyline,
  type Step,
  stopTimeSchema,
  walkLegSchema,
} from '@ochava/contract';
import { z } from 'zod';

import { projectOntoEarliestPass } from './earliest-pass';

/**
 * The distance along a bus leg that confirms boarding. A waiting rider stays closer to the stop.
 */
const BOARDING_DISTANCE_M = 70;
/** A stop counts as passed once the vehicle has left it, so that nobody alights one stop early. */
const STOP_DEPARTURE_DISTANCE_M = 20;
/** The minimum length of the final approach, which leaves the rider time to request the stop. */
const MIN_FINAL_APPROACH_M = 100;
const LEG_END_DISTANCE_M = { walk: 20, bike: 25, bus: 20 };

const guidanceFields = {
  /** The length of `geometry`. All distances along the leg are measured on `geometry`. */
  lengthM: z.number(),
  /** Distance along the leg of each of `intermediateStops`. */
  stopDistancesM: z.array(z.number()),
  /** Distance along the leg of each of `steps`. */
  stepDistancesM: z.array(z.number()),
  /** The latest data for the boarding stop; null until the trip has been fetched. */
  boardingStopTime: stopTimeSchema.nullable(),
};

export const guidedLegSchema = z.discriminatedUnion('mode', [
  walkLegSchema.extend(guidanceFields),
  bikeLegSchema.extend(guidanceFields),
  busLegSchema.extend(guidanceFields),
]);
export type GuidedLeg = Readonly<z.infer<typeof guidedLegSchema>>;
export type GuidedBusLeg = Extract<GuidedLeg, { mode: 'bus' }>;
export type GuidedBikeLeg = Extract<GuidedLeg, { mode: 'bike' }>;
export type GuidedStreetLeg = Exclude<GuidedLeg, GuidedBusLeg>;

export interface Turn {
  readonly step: Step;
  readonly alongM: number;
}

function measureDistancesAlong(polyline: Polyline, orderedPoints: readonly Point[]): number[] {
  const distancesM: number[] = [];
  for (const point of orderedPoints) {
    const range = { fromM: distancesM.at(-1) ?? 0, toM: polyline.lengthM };
    distancesM.push(projectOntoEarliestPass(polyline, point, range).alongM);
  }
  return distancesM;
}

export function createGuidedLeg(leg: Leg): GuidedLeg {
  const polyline = createPolyline(leg.geometry);
  return {
    ...leg,
    lengthM: polyline.lengthM,
    stopDistancesM: measureDistancesAlong(polyline, leg.intermediateStops),
    stepDistancesM: measureDistancesAlong(polyline, leg.steps),
    boardingStopTime: null,
  };
}

export function getLegDurationMs(leg: Leg): number {
  return Date.parse(leg.end) - Date.parse(leg.start);
}

export function getTravelledRatio(leg: GuidedLeg, alongM: number): number {
  return leg.lengthM > 0 ? alongM / leg.lengthM : 1;
}

export function getRemainingDurationMs(leg: GuidedLeg, alongM: number): number {
  return getLegDurationMs(leg) * (1 - getTravelledRatio(leg, alongM));
}

/** Returns the last known departure time, even if its prediction is stale. */
export function getDepartureMs(leg: GuidedLeg): number {
  return Date.parse(leg.boardingStopTime?.arrivalTime ?? leg.start);
}

export function hasBoarded(leg: GuidedLeg, alongM: number): boolean {
  return alongM >= Math.min(BOARDING_DISTANCE_M, leg.lengthM / 2);
}

export function isLegComplete(leg: GuidedLeg, alongM: number): boolean {
  if (leg.mode === 'bus' && !hasBoarded(leg, alongM)) return false;
  return leg.lengthM - alongM <= LEG_END_DISTANCE_M[leg.mode];
}

/** Returns the distance along a bus leg from which the next stop is the alighting stop. */
export function getFinalApproachStartM(leg: GuidedLeg): number {
  const previousStopM = leg.stopDistancesM.at(-1) ?? 0;
  return Math.min(previousStopM + STOP_DEPARTURE_DISTANCE_M, leg.lengthM - MIN_FINAL_APPROACH_M);
}

/** Lists the intermediate stops that the vehicle has not left yet. */
export function listRemainingStops(leg: GuidedLeg, alongM: number): IntermediateStop[] {
  if (alongM >= getFinalApproachStartM(leg)) return [];
  return leg.intermediateStops.filter(
    (_stop, index) => alongM < (leg.stopDistancesM[index] ?? 0) + STOP_DEPARTURE_DISTANCE_M,
  );
}

/**
 * Counts the remaining stops including the alighting stop, so the count is 1 on the final approach.
 */
export function countRemainingStops(leg: GuidedLeg, alongM: number): number {
  return listRemainingStops(leg, alongM).length + 1;
}

export function listRemainingTurns(leg: GuidedLeg, alongM: number): Turn[] {
  return leg.steps
    .map((step, index) => ({ step, alongM: leg.stepDistancesM[index] ?? 0 }))
    .filter((turn) => turn.step.maneuver !== 'depart' && turn.alongM > alongM);
}
