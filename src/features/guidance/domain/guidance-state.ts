import { itinerarySchema, planRequestSchema, type Point } from '@ochava/contract';
import { z } from 'zod';

import { type GuidedLeg, guidedLegSchema, hasBoarded } from './guided-leg';
import { trackSchema } from './motion';

const routePositionSchema = z.object({ legIndex: z.int(), alongM: z.number() });
export type RoutePosition = Readonly<z.infer<typeof routePositionSchema>>;

const routeMatchSchema = routePositionSchema.extend({ timestampMs: z.number() });
export type RouteMatch = Readonly<z.infer<typeof routeMatchSchema>>;

/** The disruption kinds, most severe first. */
export const DISRUPTION_KINDS = [
  'cancelled',
  'cut',
  'stopClosed',
  'timetableChanged',
  'missed',
  'platformChanged',
  'connectionAtRisk',
  'noBikes',
  'noDocks',
] as const;

const disruptionSchema = z.object({ kind: z.enum(DISRUPTION_KINDS), legIndex: z.int() });
export type Disruption = Readonly<z.infer<typeof disruptionSchema>>;

const { modes, stepFree, walkSpeed, lessWalking } = planRequestSchema.shape;
const planOptionsSchema = z.object({
  modes: modes.unwrap().optional(),
  stepFree: stepFree.unwrap().optional(),
  walkSpeed: walkSpeed.unwrap().optional(),
  lessWalking: lessWalking.unwrap().optional(),
});
/** The options of the request that planned the trip. Replanning repeats them. */
export type PlanOptions = Readonly<z.infer<typeof planOptionsSchema>>;

const routeOfferSchema = z.object({
  itineraryId: z.string(),
  /** All legs of the trip with the offer accepted, the travelled ones included. */
  legs: z.array(guidedLegSchema).min(1),
  position: routePositionSchema,
  /** The index in `legs` of the first newly planned leg. */
  firstNewLegIndex: z.int(),
});
export type RouteOffer = Readonly<z.infer<typeof routeOfferSchema>>;

const replanningSchema = z.object({
  /** Identifies the problem that was replanned; see `getProblemKey`. */
  problemKey: z.string(),
  attemptMs: z.number(),
  status: z.enum(['offered', 'declined', 'notFound', 'failed']),
  offer: routeOfferSchema.nullable(),
});
export type Replanning = Readonly<z.infer<typeof replanningSchema>>;

const tourPlaceSchema = z.object({
  name: z.string(),
  /** The text that is read on arrival; it may be empty. */
  text: z.string(),
  /** The way to this place. Its times count only as a duration. */
  itinerary: itinerarySchema,
  isSkipped: z.boolean().optional(),
});
export type TourPlace = Readonly<z.infer<typeof tourPlaceSchema>>;

const deviationSchema = z.enum(['passedStop', 'wrongVehicle', 'walkingSpeed']);
/** A movement of the rider that the plan does not contain. */
export type Deviation = z.infer<typeof deviationSchema> | 'offRoute';

/**
 * A `…FixMs` field is a fix's own timestamp, except for `lastAccurateFixMs`. That and every other
 * `…Ms` field is an instant on the device clock. The defaults open a trip of an earlier release.
 */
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
  track: trackSchema.default([]),
  /** The last fix at the speed of a vehicle, or the one that ended a ride. */
  lastFastFixMs: z.number().nullable().default(null),
  /** True if the position on a ride last advanced without evidence of a vehicle. */
  isOnBoardUnconfirmed: z.boolean().default(false),
  /** The ride that began so soon after another vehicle's that the rider may not have changed. */
  unconfirmedTransferLegIndex: z.int().nullable().default(null),
  /** The ride that just ended, for as long as the rider may still be on its vehicle. */
  alighting: z.object({ legIndex: z.int(), startFixMs: z.number() }).nullable().default(null),
  deviation: deviationSchema.nullable().default(null),
  /** After a passed stop, the index of the next stop in the leg's `onwardStops`. */
  onwardStopIndex: z.int().default(0),
  planOptions: planOptionsSchema.default({}),
  replanning: replanningSchema.nullable().default(null),
  /** The minutes that the fare of a public bike includes, if the city states them. */
  bikeIncludedMin: z.int().nullable().default(null),
  /** The running rental of a public bike. `startTime` is on the server clock. */
  bikeRental: z
    .object({
      legIndex: z.int(),
      startTime: z.number(),
      isWarned: z.boolean(),
      nearestDockName: z.string().nullable(),
    })
    .nullable()
    .default(null),
  /** On a tour, `legs` lead to `places[visitedCount]`, and each arrival starts the next way. */
  tour: z
    .object({ places: z.array(tourPlaceSchema), visitedCount: z.int() })
    .nullable()
    .default(null),
});
export type GuidanceState = Readonly<z.infer<typeof guidanceStateSchema>>;

export interface Clock {
  /** The server time, for comparison with departure times. */
  readonly now: Date;
  /** The device time, for timeouts. */
  readonly deviceNowMs: number;
}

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

export function isOnBoard(state: GuidanceState): boolean {
  const leg = getCurrentLeg(state);
  return leg?.mode === 'bus' && hasBoarded(leg, state.position.alongM);
}

/** Returns true if the evidence does not show the rider on a vehicle of the current ride's line. */
export function isRideUnconfirmed(state: GuidanceState): boolean {
  return (
    state.isOnBoardUnconfirmed ||
    state.unconfirmedTransferLegIndex === state.position.legIndex ||
    getDeviation(state) !== null
  );
}

export function getDeviation(state: GuidanceState): Deviation | null {
  return state.deviation ?? (state.isOffRoute ? 'offRoute' : null);
}

/** Returns true if the vehicle of the leg continues as the next leg, so that nobody alights. */
export function isContinuedByNextLeg({ legs }: GuidanceState, legIndex: number): boolean {
  const nextLeg = legs[legIndex + 1];
  return nextLeg?.mode === 'bus' && nextLeg.staysOnBoard === true;
}

/** A vehicle can stand this long at a stop and a traffic light. */
const MAX_VEHICLE_HALT_MS = 70_000;

/** Returns true if the rider has been no faster than a pedestrian for longer than a vehicle halts. */
export function isOnFoot({ track, lastFastFixMs }: GuidanceState): boolean {
  const lastFixMs = track.at(-1)?.timestampMs ?? Infinity;
  return lastFastFixMs === null || Math.abs(lastFixMs - lastFastFixMs) >= MAX_VEHICLE_HALT_MS;
}
