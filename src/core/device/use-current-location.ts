import type { Point } from '@ochava/contract';
import { focusManager } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppCore } from '../app-core';
import type { LocationState } from './location-store';

/** Time in the background after which the last location is discarded as stale. */
const MAX_ABSENCE_MS = 300_000;

interface CurrentLocationState extends LocationState {
  /** Equals `location` unless that is approximate. Use it where no `LocationNotice` warns the rider. */
  readonly preciseLocation: Point | null;
}

/** Returns the rider's position and the location permission, without prompting for it. */
export function useCurrentLocation(): CurrentLocationState {
  const state = useStore(useAppCore().locationStore);
  const { refreshPermission } = state;
  useFocusEffect(useCallback(() => void refreshPermission(), [refreshPermission]));
  return { ...state, preciseLocation: state.isApproximate ? null : state.location };
}

/** Updates the location store while the app is open. Mount it once. */
export function useLocationUpdates(): void {
  const { locationService, locationStore } = useAppCore();
  const permission = useStore(locationStore, (state) => state.permission);

  useEffect(() => {
    const { refreshPermission } = locationStore.getState();
    void refreshPermission();
    // The rider may return from the system settings with another permission.
    return focusManager.subscribe(() => void refreshPermission());
  }, [locationStore]);

  useEffect(() => {
    if (permission !== 'granted') return;
    const { updateLocation } = locationStore.getState();
    void locationService.getCurrentLocation().then(updateLocation);
    return locationService.watchLocation(updateLocation);
  }, [locationService, locationStore, permission]);

  useEffect(() => {
    if (permission !== 'granted') return;
    let focusChangedAtMs = Date.now();
    return focusManager.subscribe((isFocused) => {
      const isLocationOutdated = isFocused && Date.now() - focusChangedAtMs > MAX_ABSENCE_MS;
      focusChangedAtMs = Date.now();
      if (!isLocationOutdated) return;
      locationStore.setState({ location: null });
      void locationService.getCurrentLocation().then(locationStore.getState().updateLocation);
    });
  }, [locationService, locationStore, permission]);
}
