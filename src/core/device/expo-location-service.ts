import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';

import { toPermissionDecision, toPermissionStatus } from './expo-permission';
import type {
  LocationFix,
  LocationListener,
  LocationService,
  TrackingNotice,
} from './location-service';

const BACKGROUND_TASK_NAME = 'background-location';
const CURRENT_LOCATION_TIMEOUT_MS = 10_000;
const RECENT_FIX_OPTIONS = { maxAge: 30_000, requiredAccuracy: 100 };

/** Android's default `distanceInterval` of 50 m would report nothing for a waiting rider. */
const CONTINUOUS_UPDATE_OPTIONS = { accuracy: Location.Accuracy.High, distanceInterval: 0 };
const FOREGROUND_INTERVAL_MS = 2000;
const BACKGROUND_INTERVAL_MS = 5000;

function toLocationFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy ?? Infinity,
    timestampMs: timestamp,
  };
}

async function readPosition(): Promise<Location.LocationObject> {
  const recentPosition = await Location.getLastKnownPositionAsync(RECENT_FIX_OPTIONS);
  return recentPosition ?? Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High });
}

function getCurrentLocation(): Promise<LocationFix | null> {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(() => resolve(null), CURRENT_LOCATION_TIMEOUT_MS);
    readPosition()
      .then(toLocationFix, () => null)
      .then(resolve)
      .finally(() => clearTimeout(timeoutId));
  });
}

function watchLocation(listener: LocationListener): () => void {
  const pendingSubscription = Location.watchPositionAsync(
    {
      ...CONTINUOUS_UPDATE_OPTIONS,
      timeInterval: FOREGROUND_INTERVAL_MS,
      // If the rider declines this Android dialog, the watcher never starts.
      mayShowUserSettingsDialog: false,
    },
    (position) => listener(toLocationFix(position)),
  ).catch((error: unknown) => console.warn('watchPositionAsync failed', error));

  return () => void pendingSubscription.then((subscription) => subscription?.remove());
}

async function startBackgroundTracking({ title, body }: TrackingNotice): Promise<boolean> {
  try {
    // With the switch off, Android starts the foreground service but requests no updates.
    const isLocationEnabled = await Location.hasServicesEnabledAsync();
    await Location.startLocationUpdatesAsync(BACKGROUND_TASK_NAME, {
      ...CONTINUOUS_UPDATE_OPTIONS,
      timeInterval: BACKGROUND_INTERVAL_MS,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { notificationTitle: title, notificationBody: body },
    });
    return isLocationEnabled;
  } catch {
    // Android refuses to start a foreground service while the app is in the background.
    return false;
  }
}

async function stopBackgroundTracking(): Promise<void> {
  if (await TaskManager.isTaskRegisteredAsync(BACKGROUND_TASK_NAME)) {
    await Location.stopLocationUpdatesAsync(BACKGROUND_TASK_NAME);
  }
}

async function isPreciseLocationGranted(): Promise<boolean> {
  const { ios, android } = await Location.getForegroundPermissionsAsync();
  return ios?.accuracy === 'full' || android?.accuracy === 'fine';
}

export function createExpoLocationService(): LocationService {
  return {
    getForegroundPermission: () =>
      Location.getForegroundPermissionsAsync().then(toPermissionStatus),
    requestForegroundPermission: () =>
      Location.requestForegroundPermissionsAsync().then(toPermissionDecision),
    getBackgroundPermission: () =>
      Location.getBackgroundPermissionsAsync().then(toPermissionStatus),
    requestBackgroundPermission: () =>
      Location.requestBackgroundPermissionsAsync().then(toPermissionDecision),
    isPreciseLocationGranted,
    isLocationEnabled: () => Location.hasServicesEnabledAsync(),
    // The call rejects if the rider declines.
    requestLocationEnabled: () => Location.enableNetworkProviderAsync().catch(() => undefined),
    getCurrentLocation,
    watchLocation,
    startBackgroundTracking,
    stopBackgroundTracking,
  };
}

/**
 * Call it at module scope in the entry file: a headless start mounts no component, and an event
 * for an undefined task unregisters that task.
 */
export function defineBackgroundLocationTask(
  handleFixes: (fixes: readonly LocationFix[]) => Promise<void>,
): void {
  TaskManager.defineTask<{ locations: Location.LocationObject[] }>(
    BACKGROUND_TASK_NAME,
    // An error event has no fix, but the time-based rules still have to run.
    ({ data, error }) => handleFixes(error ? [] : data.locations.map(toLocationFix)),
  );
}
