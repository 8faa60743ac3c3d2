import { calculateDistanceMeters, type Point } from '@ochava/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationService } from './location-service';
import type { PermissionStatus } from './permission-status';

/** Minimum movement that updates `location`. GPS noise below it would re-sort lists. */
const MIN_MOVEMENT_M = 10;

export interface LocationState {
  /** The permission status, or null until the first status request resolves. */
  readonly permission: PermissionStatus | null;
  /** The rider's position, or null without permission or before the first fix. */
  readonly location: Point | null;
  readonly refreshPermission: () => Promise<void>;
  readonly requestPermission: () => Promise<PermissionStatus>;
  readonly updateLocation: (point: Point | null) => void;
}

export type LocationStore = StoreApi<LocationState>;

export function createLocationStore(locationService: LocationService): LocationStore {
  return createStore<LocationState>((setState, getState) => {
    function setPermission(permission: PermissionStatus): void {
      if (permission !== getState().permission) setState({ permission, location: null });
    }

    return {
      permission: null,
      location: null,
      refreshPermission: async () => setPermission(await locationService.getForegroundPermission()),
      requestPermission: async () => {
        const permission = await locationService.requestForegroundPermission();
        setPermission(permission);
        return permission;
      },
      updateLocation: (point) => {
        const { permission, location } = getState();
        if (!point || permission !== 'granted') return;
        if (location && calculateDistanceMeters(location, point) < MIN_MOVEMENT_M) return;
        setState({ location: { lat: point.lat, lon: point.lon } });
      },
    };
  });
}
