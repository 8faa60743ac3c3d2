import {
  bikeLegSchema,
  busLegSchema,
  createPolyline,
  type IntermediateStop,
  type Leg,
  type Point,
  pointSchema,
  type Polyline,
  type Step,
  stopTimeSchema,
  vehiclePositionSchema,
  type WalkLeg,
  walkLegSchema,
} from '@ochava/contract';
import { z } from 'zod';

import { isDistinctStop } from '@/core/transit/ride-stops';

import { projectOntoEarliestPass } from './earliest-pass';

/**
 * The distance along a bus leg that confirms boarding. A waiting rider stays closer to the stop.
 */
const BOARDING_DISTANCE_M = 70;
/** A stop counts as passed once the vehicle has left it, so that nobody alights one stop early. */
const STOP_DEPARTURE_DISTANCE_M = 20;
/** The minimum final approach: 30 s to request the stop, and the delay of two fixes. */
const MIN_FINAL_APPROACH = { distanceM: 100, durationMs: 40_000 };
const LEG_END_DISTANCE_M = { walk: 20, bike: 25, bus: 20 };

/** What tells a stop from others of the same name. */
const stopSignSchema = z.object({
  code: z.string().nullable(),
  description: z.string().nullable(),
});
export type StopSign = Readonly<z.infer<typeof stopSignSchema>>;

const onwardStopSchema = pointSchema.extend({ stopId: z.string(), name: z.string() });
export type OnwardStop = Readonly<z.infer<typeof onwardStopSchema>>;

const guidanceFields = {
  /** The length of `geometry`. All distances along the leg are measured on `geometry`. */
  lengthM: z.number(),
  /** Distance along the leg of each of `intermediateStops`. */
  stopDistancesM: z.array(z.number()),
  /** Distance along the leg of each of `steps`. */
  stepDistancesM: z.array(z.number()),
  /** The latest data for the boarding stop; null until the trip has been fetched. */
  boardingStopTime: stopTimeSchema.nullable(),
  vehiclePosition: vehiclePositionSchema.nullable().default(null),
  /** Null until the stop list has been read, and for a temporary stop. */
  boardingSign: stopSignSchema.nullable().default(null),
  alightingSign: stopSignSchema.nullable().default(null),
  /** The stops that the vehicle serves after the alighting stop; null until they have been read. */
  onwardStops: z.array(onwardStopSchema).nullable().default(null),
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

const polylinesByGeometry = new WeakMap<Leg['geometry'], Polyline>();

/** The result is cached, because every fix is projected onto the remaining legs. */
export function getLegPolyline({ geometry }: Leg): Polyline {
  const polyline = polylinesByGeometry.get(geometry) ?? createPolyline(geometry);
  polylinesByGeometry.set(geometry, polyline);
  return polyline;
}

export function createGuidedLeg(leg: Leg): GuidedLeg {
  const polyline = getLegPolyline(leg);
  return {
    ...leg,
    lengthM: polyline.lengthM,
    stopDistancesM: measureDistancesAlong(polyline, leg.intermediateStops),
    stepDistancesM: measureDistancesAlong(polyline, leg.steps),
    boardingStopTime: null,
    vehiclePosition: null,
    boardingSign: null,
    alightingSign: null,
    onwardStops: null,
  };
}

export function getLegDurationMs(leg: Leg): number {
  return Date.parse(leg.end) - Date.parse(leg.start);
}

export function getTravelledRatio(leg: GuidedLeg, alongM: number): number {
  return leg.lengthM > 0 ? Math.min(1, alongM / leg.lengthM) : 1;
}

export function getRemainingDurationMs(leg: GuidedLeg, alongM: number): number {
  return getLegDurationMs(leg) * (1 - getTravelledRatio(leg, alongM));
}

/** Returns the pathway of a walk inside a station. Its geometry is only a straight line. */
export function getPathway(leg: GuidedLeg | undefined): WalkLeg['pathway'] {
  return leg?.mode === 'walk' ? leg.pathway : undefined;
}

export function hasStairs(leg: GuidedLeg): boolean {
  return leg.steps.some((step) => step.hasStairs) || Boolean(getPathway(leg)?.hasStairs);
}

export function isPublicBikeLeg(leg: GuidedLeg | undefined): boolean {
  return leg?.mode === 'bike' && leg.toStationId !== null;
}

/** Returns the last known departure time, even if its prediction is stale. */
export function getDepartureMs(leg: GuidedLeg): number {
  return Date.parse(leg.boardingStopTime?.arrivalTime ?? leg.start);
}

export function hasBoarded(leg: GuidedLeg, alongM: number): boolean {
  if (leg.mode === 'bus' && leg.staysOnBoard && alongM > 0) return true;
  return alongM >= Math.min(BOARDING_DISTANCE_M, leg.lengthM / 2);
}

export function isLegComplete(leg: GuidedLeg, alongM: number): boolean {
  if (leg.mode === 'bus' && !hasBoarded(leg, alongM)) return false;
  return leg.lengthM - alongM <= LEG_END_DISTANCE_M[leg.mode];
}

/** Lists the distinct intermediate stops with their distances along the leg. */
function locateDistinctStops(leg: GuidedLeg): { stop: IntermediateStop; alongM: number }[] {
  return leg.intermediateStops
    .map((stop, index) => ({ stop, alongM: leg.stopDistancesM[index] ?? 0 }))
    .filter((_, index) => isDistinctStop(leg, index));
}

/** Returns the distance along a bus leg from which the rider must prepare to alight. */
export function getFinalApproachStartM(leg: GuidedLeg): number {
  const previousStopM = locateDistinctStops(leg).at(-1)?.alongM ?? 0;
  const minLengthM = Math.max(
    MIN_FINAL_APPROACH.distanceM,
    (leg.lengthM * MIN_FINAL_APPROACH.durationMs) / Math.max(60_000, getLegDurationMs(leg)),
  );
  return Math.min(previousStopM + STOP_DEPARTURE_DISTANCE_M, leg.lengthM - minLengthM);
}

/** Lists the intermediate stops that the vehicle has not left yet. */
export function listRemainingStops(leg: GuidedLeg, alongM: number): IntermediateStop[] {
  return locateDistinctStops(leg)
    .filter((visit) => alongM < visit.alongM + STOP_DEPARTURE_DISTANCE_M)
    .map(({ stop }) => stop);
}

/**
 * Counts the remaining stops including the alighting stop, so the count is 1 on the final approach.
 */
export function countRemainingStops(leg: GuidedLeg, alongM: number): number {
  return alongM >= getFinalApproachStartM(leg) ? 1 : listRemainingStops(leg, alongM).length + 1;
}

export function listRemainingTurns(leg: GuidedLeg, alongM: number): Turn[] {
  return leg.steps
    .map((step, index) => ({ step, alongM: leg.stepDistancesM[index] ?? 0 }))
    .filter((turn) => turn.step.maneuver !== 'depart' && turn.alongM > alongM);
}
