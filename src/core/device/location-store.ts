import { calculateDistanceMeters, type Point } from '@ochava/contract';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationFix, LocationService } from './location-service';
import type { PermissionStatus } from './permission-status';

/** Minimum movement that updates `location`. GPS noise below it would re-sort lists. */
const MIN_MOVEMENT_M = 10;
/** A fix with a worse accuracy does not identify the rider's block. */
const MAX_PRECISE_ACCURACY_M = 100;

export interface LocationState {
  /** The permission status, or null until the first status request resolves. */
  readonly permission: PermissionStatus | null;
  /** The rider's position, or null without permission or before the first fix. */
  readonly location: Point | null;
  /** True if the latest fix is too coarse to identify the rider's block. */
  readonly isApproximate: boolean;
  readonly refreshPermission: () => Promise<void>;
  readonly requestPermission: () => Promise<PermissionStatus>;
  readonly updateLocation: (fix: LocationFix | null) => void;
}

export type LocationStore = StoreApi<LocationState>;

type CurrentLocation = Pick<LocationState, 'location' | 'isApproximate'>;

export function isApproximateFix({ accuracyM }: LocationFix): boolean {
  return accuracyM > MAX_PRECISE_ACCURACY_M;
}

function convertFix(fix: LocationFix): CurrentLocation {
  return { location: { lat: fix.lat, lon: fix.lon }, isApproximate: isApproximateFix(fix) };
}

interface LocationDependencies {
  readonly locationStore: LocationStore;
  readonly locationService: LocationService;
}

/** Requests the permission on first use. `location` is null without the permission or a fix. */
export async function findCurrentLocation({
  locationStore,
  locationService,
}: LocationDependencies): Promise<CurrentLocation> {
  const { permission, requestPermission } = locationStore.getState();
  if (permission !== 'granted') await requestPermission();
  const fix = await locationService.getCurrentLocation();
  return fix ? convertFix(fix) : { location: null, isApproximate: false };
}

export function createLocationStore(locationService: LocationService): LocationStore {
  return createStore<LocationState>((setState, getState) => {
    function setPermission(permission: PermissionStatus): void {
      if (permission !== getState().permission) setState({ permission, location: null });
    }

    return {
      permission: null,
      location: null,
      isApproximate: false,
      refreshPermission: async () => setPermission(await locationService.getForegroundPermission()),
      requestPermission: async () => {
        const permission = await locationService.requestForegroundPermission();
        setPermission(permission);
        return permission;
      },
      updateLocation: (fix) => {
        const { permission, location } = getState();
        if (!fix || permission !== 'granted') return;
        const nextState = convertFix(fix);
        const hasMoved = !location || calculateDistanceMeters(location, fix) >= MIN_MOVEMENT_M;
        if (!hasMoved && nextState.isApproximate === getState().isApproximate) return;
        setState(nextState);
      },
    };
  });
}
