import type { Point } from '@ochava/contract';

import type { PermissionStatus } from './permission-status';

export interface LocationFix extends Readonly<Point> {
  /** Radius of the position's uncertainty, in meters. */
  readonly accuracyM: number;
  /** Time of the measurement on the device clock. */
  readonly timestampMs: number;
}

export type LocationListener = (fix: LocationFix) => void;

/** Text of the ongoing notification that Android shows during background tracking. */
export interface TrackingNotice {
  readonly title: string;
  readonly body: string;
}

export interface LocationService {
  getForegroundPermission(): Promise<PermissionStatus>;
  requestForegroundPermission(): Promise<PermissionStatus>;
  /** False if the rider granted only the approximate location. */
  isPreciseLocationGranted(): Promise<boolean>;
  /** False while the system's location switch is off. */
  isLocationEnabled(): Promise<boolean>;
  /** Shows Android's dialog that turns the location switch on. Never rejects. */
  requestLocationEnabled(): Promise<void>;
  getBackgroundPermission(): Promise<PermissionStatus>;
  /** Requires the foreground permission. Opens the system settings on Android 11 and later. */
  requestBackgroundPermission(): Promise<PermissionStatus>;
  /** Resolves to null without permission, with location services off, or after a timeout. */
  getCurrentLocation(): Promise<LocationFix | null>;
  /**
   * Reports fixes while the app is open. Call it once the foreground permission is granted.
   *
   * @returns A function that ends the subscription.
   */
  watchLocation(listener: LocationListener): () => void;
  /**
   * Sends fixes to the background task, also while the screen is locked.
   *
   * @returns False if the updates did not start. A later call tries again.
   */
  startBackgroundTracking(notice: TrackingNotice): Promise<boolean>;
  stopBackgroundTracking(): Promise<void>;
}
