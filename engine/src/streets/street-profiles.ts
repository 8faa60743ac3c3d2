import { WALKING_SPEED_METERS_PER_SECOND } from '@ochava/contract';

export type VehicleProfile = 'bike' | 'bus';
/** `stepFree` uses a subset of the arcs of `walk`. */
export type WalkProfile = 'walk' | 'stepFree';
export type StreetProfile = WalkProfile | VehicleProfile;

interface ProfileSettings {
  readonly speedMetersPerSecond: number;
  /**
   * The cost of one turn, expressed as a distance. It prevents routes with many turns in a street
   * grid.
   */
  readonly turnCostM: number;
  /** The cost of turning back along an edge, which would otherwise evade any turn restriction. */
  readonly uTurnCostM: number;
  /**
   * If true, a search labels each arc instead of each node. That triples its work, and finds every
   * way round a block that avoids a U-turn.
   */
  readonly isArcBased: boolean;
}

const WALK_SETTINGS = {
  speedMetersPerSecond: WALKING_SPEED_METERS_PER_SECOND,
  turnCostM: 6,
  uTurnCostM: 0,
  isArcBased: false,
};

export const PROFILE_SETTINGS: Readonly<Record<StreetProfile, ProfileSettings>> = {
  walk: WALK_SETTINGS,
  stepFree: WALK_SETTINGS,
  bike: { speedMetersPerSecond: 4, turnCostM: 25, uTurnCostM: 400, isArcBased: false },
  bus: { speedMetersPerSecond: 5.5, turnCostM: 40, uTurnCostM: 5000, isArcBased: true },
};
