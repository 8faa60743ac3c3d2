import type { Station } from '@ochava/contract';

/** The fastest way through a station. `from` and `to` are indexes into `listWalkPoints`. */
export interface StationPath {
  readonly from: number;
  readonly to: number;
  /** The duration at normal walking speed. */
  readonly durationS: number;
  readonly distanceM: number;
  readonly hasStairs: boolean;
  readonly hasLift: boolean;
}

export interface StationLayout {
  readonly entrances: readonly Station[];
  /** The indexes of the platforms that can be reached only through an entrance. */
  readonly enclosedStops: ReadonlySet<number>;
  /** The paths between two platforms, and between a platform and an entrance. */
  readonly paths: readonly StationPath[];
  readonly stepFreePaths: readonly StationPath[];
}

/** The stop, and optionally the line or the trip, on one side of a transfer. */
export interface TransferSide {
  readonly stop: number;
  /** Always set together with `tripId`. */
  readonly lineIndex?: number;
  /** The GTFS `trip_id`, which selects every run of a frequency-based trip. */
  readonly tripId?: string;
}

/** A row of `transfers.txt` with `transfer_type` 0 to 3, for one pair of stops. */
export interface TransferRule {
  readonly from: TransferSide;
  readonly to: TransferSide;
  readonly kind: 'recommended' | 'timed' | 'minimumTime' | 'forbidden';
  /** 0 unless `kind` is `minimumTime`. */
  readonly minTimeS: number;
}

/** A row of `transfers.txt` with `transfer_type` 4 or 5, which overrides `block_id`. */
export interface TripLink {
  readonly toTripIndex: number;
  readonly staysOnBoard: boolean;
}

export interface TransferData {
  readonly stationLayout: StationLayout;
  /** The first rule that matches a transfer applies, so the most specific ones come first. */
  readonly transferRules: readonly TransferRule[];
  /** The links by the index of the arriving trip. */
  readonly tripLinks: ReadonlyMap<number, readonly TripLink[]>;
}

export const NO_TRANSFER_DATA: TransferData = {
  stationLayout: { entrances: [], enclosedStops: new Set(), paths: [], stepFreePaths: [] },
  transferRules: [],
  tripLinks: new Map(),
};
