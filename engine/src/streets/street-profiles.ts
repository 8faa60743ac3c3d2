import { WALKING_SPEED_METERS_PER_SECOND } from '@ochava/contract';

export type StreetProfile = 'walk' | 'bike' | 'bus';

interface ProfileSettings {
  readonly speedMetersPerSecond: number;
  /**
   * The cost of one turn, expressed as a distance. It prevents routes with many turns in a street
   * grid.
   */
  readonly turnCostM: number;
}

export const PROFILE_SETTINGS: Readonly<Record<StreetProfile, ProfileSettings>> = {
  walk: { speedMetersPerSecond: WALKING_SPEED_METERS_PER_SECOND, turnCostM: 6 },
  bike: { speedMetersPerSecond: 4, turnCostM: 25 },
  bus: { speedMetersPerSecond: 5.5, turnCostM: 40 },
};
