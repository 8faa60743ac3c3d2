import type { Point } from '@ochava/contract';

import type {
  LocationFix,
  LocationListener,
  LocationService,
} from '@/core/device/location-service';
import type { PermissionStatus } from '@/core/device/permission-status';

const DEFAULT_ACCURACY_M = 10;

type LocationPermissionName = 'location' | 'backgroundLocation';

interface FakeLocation extends Point {
  readonly accuracyM?: number;
  /** Defaults to the current time. */
  readonly timestampMs?: number;
}

/** Both permissions start as granted. A request grants one that was set to `undetermined`. */
export class FakeLocationService implements LocationService {
  isBackgroundTracking = false;
  isPrecise = true;
  isEnabled = true;
  private location: FakeLocation | null;
  private readonly listeners = new Set<LocationListener>();
  private readonly permissions: Record<LocationPermissionName, PermissionStatus> = {
    location: 'granted',
    backgroundLocation: 'granted',
  };

  constructor(initialLocation: FakeLocation | null = null) {
    this.location = initialLocation;
  }

  setPermission(name: LocationPermissionName, status: PermissionStatus): void {
    this.permissions[name] = status;
  }

  /**
   * Moves the device and reports the fix to every watcher. A null `location` simulates signal loss.
   */
  setLocation(location: FakeLocation | null): void {
    this.location = location;
    this.emitFix();
  }

  /** Reports the current location again, as the GPS of a stationary phone does. */
  emitFix(): void {
    const fix = this.createFix();
    if (fix) this.listeners.forEach((listener) => listener(fix));
  }

  async getForegroundPermission(): Promise<PermissionStatus> {
    return this.permissions.location;
  }

  async requestForegroundPermission(): Promise<PermissionStatus> {
    return this.requestPermission('location');
  }

  async isPreciseLocationGranted(): Promise<boolean> {
    return this.isPrecise;
  }

  async isLocationEnabled(): Promise<boolean> {
    return this.isEnabled;
  }

  async requestLocationEnabled(): Promise<void> {
    this.isEnabled = true;
  }

  async getBackgroundPermission(): Promise<PermissionStatus> {
    return this.permissions.backgroundLocation;
  }

  async requestBackgroundPermission(): Promise<PermissionStatus> {
    return this.requestPermission('backgroundLocation');
  }

  async getCurrentLocation(): Promise<LocationFix | null> {
    return this.createFix();
  }

  watchLocation(listener: LocationListener): () => void {
    this.listeners.add(listener);
    const fix = this.createFix();
    if (fix) listener(fix);
    return () => this.listeners.delete(listener);
  }

  async startBackgroundTracking(): Promise<boolean> {
    this.isBackgroundTracking = this.isEnabled;
    return this.isEnabled;
  }

  async stopBackgroundTracking(): Promise<void> {
    this.isBackgroundTracking = false;
  }

  private requestPermission(name: LocationPermissionName): PermissionStatus {
    if (this.permissions[name] === 'undetermined') this.permissions[name] = 'granted';
    return this.permissions[name];
  }

  private createFix(): LocationFix | null {
    if (!this.location || !this.isEnabled || this.permissions.location !== 'granted') return null;
    const { lat, lon, accuracyM = DEFAULT_ACCURACY_M, timestampMs = Date.now() } = this.location;
    return { lat, lon, accuracyM, timestampMs };
  }
}
