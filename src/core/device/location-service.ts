import type { Point } from '@ochava/contract';

import type { PermissionStatus } from './permission-status';

export interface LocationFix extends Readonly<Point> {
  /** Radius of uncertainty. */
  readonly accuracyM: number;
  /** Device clock at the measurement. */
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
  getBackgroundPermission(): Promise<PermissionStatus>;
  /** Needs the foreground permission. Opens the system settings on Android 11 and later. */
  requestBackgroundPermission(): Promise<PermissionStatus>;
  /** Null without permission, with location services off, or if no fix arrives in time. */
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
   * @returns False if the system refused to start the updates.
   */
  startBackgroundTracking(notice: TrackingNotice): Promise<boolean>;
  stopBackgroundTracking(): Promise<void>;
}
