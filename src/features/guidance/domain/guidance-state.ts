import type { Point } from '@ochava/contract';
import { z } from 'zod';

import { type GuidedLeg, guidedLegSchema, hasBoarded } from './guided-leg';

const routePositionSchema = z.object({ legIndex: z.int(), alongM: z.number() });
export type RoutePosition = Readonly<z.infer<typeof routePositionSchema>>;

const routeMatchSchema = routePositionSchema.extend({ timestampMs: z.number() });
export type RouteMatch = Readonly<z.infer<typeof routeMatchSchema>>;

/** The disruption kinds, most severe first. */
export const DISRUPTION_KINDS = [
  'cancelled',
  'cut',
  'stopClosed',
  'missed',
  'platformChanged',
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
  /** The position that two fixes confirmed. `legIndex` equals the leg count after the arrival. */
  position: routePositionSchema,
  positionTimeMs: z.number(),
  /** The latest route match, which a later fix has yet to confirm. */
  pendingMatch: routeMatchSchema.nullable(),
  lastAccurateFixMs: z.number(),
  /**
   * The timestamp of the first of the consecutive accurate fixes that matched no part of the route.
   */
  firstUnmatchedFixMs: z.number().nullable(),
  isLocationUncertain: z.boolean(),
  isOffRoute: z.boolean(),
  /** True if the current leg's final approach was announced from elapsed time, without a fix. */
  isFinalApproachEstimated: z.boolean(),
  /**
   * The last bus leg whose final approach was estimated. It remains set after a fix corrects the
   * estimate.
   */
  estimatedLegIndex: z.int().nullable(),
  /** The last bus leg whose vehicle was announced as arriving. */
  arrivingVehicleLegIndex: z.int().nullable(),
  disruptions: z.array(disruptionSchema),
});
export type GuidanceState = Readonly<z.infer<typeof guidanceStateSchema>>;

/** Returns the leg at the current position, or undefined after the arrival. */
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

/** Returns the distance travelled on a leg: its length for a past leg, and 0 for a future leg. */
export function getTravelledM(state: GuidanceState, legIndex: number): number {
  if (legIndex < state.position.legIndex) return getLeg(state, legIndex).lengthM;
  return legIndex === state.position.legIndex ? state.position.alongM : 0;
}

/** Returns true if the leg is a bus leg that the rider has not boarded yet. */
export function isBoardingPending(state: GuidanceState, legIndex: number): boolean {
  const leg = getLeg(state, legIndex);
  return leg.mode === 'bus' && !hasBoarded(leg, getTravelledM(state, legIndex));
}
