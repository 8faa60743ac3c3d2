import type { Point } from '@ochava/contract';
import { z } from 'zod';

import { type GuidedLeg, guidedLegSchema, hasBoarded } from './guided-leg';

const routePositionSchema = z.object({ legIndex: z.int(), alongM: z.number() });
export type RoutePosition = Readonly<z.infer<typeof routePositionSchema>>;

const routeMatchSchema = routePositionSchema.extend({ timestampMs: z.number() });
export type RouteMatch = Readonly<z.infer<typeof routeMatchSchema>>;

/** In order of severity. */
export const DISRUPTION_KINDS = [
  'cancelled',
  'cut',
  'stopClosed',
  'missed',
  'noBikes',
  'noDocks',
] as const;

const disruptionSchema = z.object({ kind: z.enum(DISRUPTION_KINDS), legIndex: z.int() });
export type Disruption = Readonly<z.infer<typeof disruptionSchema>>;

/** Every `…Ms` field is an instant on the device clock. */
export const guidanceStateSchema = z.object({
  itineraryId: z.string(),
  destinationName: z.string(),
  legs: z.array(guidedLegSchema).min(1),
  /** Confirmed by two fixes. `legIndex` equals the leg count after the arrival. */
  position: routePositionSchema,
  positionTimeMs: z.number(),
  /** Where a fix matched the route, awaiting confirmation by a later fix. */
  pendingMatch: routeMatchSchema.nullable(),
  lastAccurateFixMs: z.number(),
  /** The first of the consecutive accurate fixes that matched no part of the route. */
  firstUnmatchedFixMs: z.number().nullable(),
  isLocationUncertain: z.boolean(),
  isOffRoute: z.boolean(),
  /** The current leg's final approach was announced from elapsed time, without a fix. */
  isFinalApproachEstimated: z.boolean(),
  /** The last bus leg with such an estimate, also after a fix has disproved it. */
  estimatedLegIndex: z.int().nullable(),
  /** The last bus leg whose vehicle was announced as arriving. */
  arrivingVehicleLegIndex: z.int().nullable(),
  disruptions: z.array(disruptionSchema),
});
export type GuidanceState = Readonly<z.infer<typeof guidanceStateSchema>>;

/** Undefined after the arrival. */
export function getCurrentLeg(state: GuidanceState): GuidedLeg | undefined {
  return state.legs[state.position.legIndex];
}

export function hasArrived(state: GuidanceState): boolean {
  return state.position.legIndex >= state.legs.length;
}

export function getLeg({ legs }: GuidanceState, legIndex: number): GuidedLeg {
  const leg = legs[legIndex];
  if (!leg) throw new RangeError(`legIndex ${legIndex} is outside 0..${legs.length - 1}`);
  return leg;
}

export function getDestination(state: GuidanceState): Point & { readonly name: string } {
  const { lat, lon } = getLeg(state, state.legs.length - 1).to;
  return { lat, lon, name: state.destinationName };
}

/** The distance that the rider has covered of any leg: all of a past one, none of a future one. */
export function getTravelledM(state: GuidanceState, legIndex: number): number {
  if (legIndex < state.position.legIndex) return getLeg(state, legIndex).lengthM;
  return legIndex === state.position.legIndex ? state.position.alongM : 0;
}

/** Whether the leg is a bus leg that the rider has not boarded yet. */
export function isBoardingPending(state: GuidanceState, legIndex: number): boolean {
  const leg = getLeg(state, legIndex);
  return leg.mode === 'bus' && !hasBoarded(leg, getTravelledM(state, legIndex));
}
