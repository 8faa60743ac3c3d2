import type { RideEvaluation, WalkLeg } from '@ochava/contract';

import type { StreetRoute } from '../streets/street-route.ts';
import type { TransitNetwork } from '../transit/network.ts';
import type { Ride } from '../transit/ride.ts';
import type { Walker } from '../transit/walker.ts';
import type { WalkEndpoint } from '../transit/walks.ts';

/** The cost of one second in each mode, relative to one second on a bus or at a transfer stop. */
const MODE_WEIGHTS = { walk: 1.8, bike: 1.5, bus: 1 } as const;
const LESS_WALKING_MODE_WEIGHTS = { ...MODE_WEIGHTS, walk: 5 } as const;
/** The cost of one second of waiting at the origin, or of arriving early at the destination. */
const IDLE_WEIGHT = 0.8;
const VEHICLE_PENALTY_S = 300;
/** This penalty is added for each vehicle after the first, because a transfer can be missed. */
const TRANSFER_PENALTY_S = 180;
/**
 * The time between reaching the first stop and the bus's departure, if the requested time allows
 * it.
 */
const BOARDING_MARGIN_MS = 60_000;

export interface RequestedTime {
  readonly timeMs: number;
  readonly isArriveBy: boolean;
}

/** The request's origin or destination, a stop or a bike station. */
export interface Waypoint extends WalkEndpoint {
  readonly name?: string;
  readonly stationId?: string;
}

export interface StreetStage {
  readonly mode: 'walk' | 'bike';
  readonly from: Waypoint;
  readonly to: Waypoint;
  readonly durationS: number;
  /**
   * The route is set if it has been computed already. Other stages are routed only if their
   * candidate is selected.
   */
  readonly route?: StreetRoute;
  readonly pathway?: WalkLeg['pathway'];
}

export interface BusStage {
  readonly mode: 'bus';
  readonly network: TransitNetwork;
  readonly ride: Ride;
  readonly startMs: number;
  readonly durationS: number;
  readonly evaluation: RideEvaluation;
}

/** A stage is a leg whose geometry, steps and intermediate stops have not been computed yet. */
export type Stage = StreetStage | BusStage;

/** A possible itinerary, with the metrics by which it is ranked. */
export interface Candidate {
  readonly stages: readonly Stage[];
  readonly startMs: number;
  readonly endMs: number;
  /**
   * The time between the requested time and the departure or, for an arrive-by request, the
   * arrival.
   */
  readonly idleS: number;
  /** The total waiting time at stops. */
  readonly waitS: number;
  readonly walkS: number;
  /** The weighted duration, with a penalty for each vehicle. */
  readonly effortS: number;
  /** The sum of `effortS` and the weighted `idleS`. */
  readonly costS: number;
  /** The line index of each boarded bus, and `'bike'` for a bike, in travel order. */
  readonly vehicles: readonly (number | 'bike')[];
  readonly hasCut: boolean;
}

export function sumDurationsS(stages: readonly Stage[]): number {
  return stages.reduce((totalS, { durationS }) => totalS + durationS, 0);
}

export function getModeWeight(mode: Stage['mode'], { prefersLessWalking }: Walker): number {
  return (prefersLessWalking ? LESS_WALKING_MODE_WEIGHTS : MODE_WEIGHTS)[mode];
}

export function sumWeightedDurationsS(stages: readonly Stage[], walker: Walker): number {
  return stages.reduce(
    (totalS, { mode, durationS }) => totalS + durationS * getModeWeight(mode, walker),
    0,
  );
}

function calculateVehiclePenaltyS(vehicleCount: number): number {
  return vehicleCount * VEHICLE_PENALTY_S + Math.max(0, vehicleCount - 1) * TRANSFER_PENALTY_S;
}

/**
 * Returns the time from the requested time to the arrival or, for an arrive-by request, from the
 * departure to the requested time.
 */
export function calculateSpanS({ idleS, startMs, endMs }: Candidate): number {
  return idleS + (endMs - startMs) / 1000;
}

/**
 * Returns the longest span of a candidate that has `vehicleCount` vehicles and costs at most
 * `costS`.
 */
export function calculateMaxSpanS(costS: number, vehicleCount: number): number {
  return Math.ceil((costS - calculateVehiclePenaltyS(vehicleCount)) / IDLE_WEIGHT);
}

/** Returns a copy of `candidates` in order of ascending cost. */
export function sortByCost(candidates: readonly Candidate[]): Candidate[] {
  return [...candidates].sort((left, right) => left.costS - right.costS);
}

export function hasMode({ stages }: Candidate, mode: Stage['mode']): boolean {
  return stages.some((stage) => stage.mode === mode);
}

/** A bus stage starts when its bus departs, and any other stage when the previous one ends. */
export function scheduleStages(
  stages: readonly Stage[],
  firstStartMs: number,
): { stage: Stage; startMs: number; endMs: number }[] {
  let endMs = firstStartMs;
  return stages.map((stage) => {
    const startMs = stage.mode === 'bus' ? stage.startMs : endMs;
    endMs = startMs + stage.durationS * 1000;
    return { stage, startMs, endMs };
  });
}

function calculateStartMs(stages: readonly Stage[], { timeMs, isArriveBy }: RequestedTime): number {
  const firstBus = stages.find((stage) => stage.mode === 'bus');
  if (!firstBus) return isArriveBy ? timeMs - sumDurationsS(stages) * 1000 : timeMs;

  const accessStages = stages.slice(0, stages.indexOf(firstBus));
  if (accessStages.length === 0) return firstBus.startMs;

  const startMs = firstBus.startMs - sumDurationsS(accessStages) * 1000 - BOARDING_MARGIN_MS;
  return isArriveBy ? startMs : Math.max(startMs, timeMs);
}

export function createCandidate(
  stages: readonly Stage[],
  time: RequestedTime,
  walker: Walker,
): Candidate {
  const startMs = calculateStartMs(stages, time);
  const endMs = scheduleStages(stages, startMs).at(-1)?.endMs ?? startMs;
  const idleS = (time.isArriveBy ? time.timeMs - endMs : startMs - time.timeMs) / 1000;
  const waitS = (endMs - startMs) / 1000 - sumDurationsS(stages);
  const vehicles = stages
    .filter((stage) => (stage.mode === 'bus' ? !stage.ride.staysOnBoard : stage.mode === 'bike'))
    .map((stage) => (stage.mode === 'bus' ? stage.ride.route.lineIndex : 'bike'));
  const effortS =
    sumWeightedDurationsS(stages, walker) + waitS + calculateVehiclePenaltyS(vehicles.length);
  return {
    stages,
    startMs,
    endMs,
    idleS,
    waitS,
    walkS: sumDurationsS(stages.filter(({ mode }) => mode === 'walk')),
    effortS,
    costS: effortS + idleS * IDLE_WEIGHT,
    vehicles,
    hasCut: stages.some((stage) => stage.mode === 'bus' && stage.evaluation.cut !== null),
  };
}
