import { WALKING_SPEED_METERS_PER_SECOND } from '@ochava/contract';

export type StreetProfile = 'walk' | 'bike' | 'bus';

interface ProfileSettings {
  readonly speedMetersPerSecond: number;
  /** Extra distance that is worth covering to avoid one turn; stops zigzags across a grid. */
  readonly turnCostM: number;
}

export const PROFILE_SETTINGS: Readonly<Record<StreetProfile, ProfileSettings>> = {
  walk: { speedMetersPerSecond: WALKING_SPEED_METERS_PER_SECOND, turnCostM: 6 },
  bike: { speedMetersPerSecond: 4, turnCostM: 25 },
  bus: { speedMetersPerSecond: 5.5, turnCostM: 40 },
};
