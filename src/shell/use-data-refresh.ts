import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getFaresQuery, getLinesQuery, getStopsQuery } from '@/core/api/city-queries';
import { getSuggestedPlacesQuery } from '@/core/api/place-queries';
import { refetchFailedQueries } from '@/core/api/query-client';
import { type AppCore, useAppCore } from '@/core/app-core';
import { getBikePathsQuery } from '@/features/bikes/data/bike-queries';
import { getParkingQuery } from '@/features/parking/data/parking-queries';
import { getRechargePointsQuery } from '@/features/recharge/data/recharge-queries';
import { getToursQuery } from '@/features/tours/data/tour-queries';

/**
 * Delay that lets the first screen render before parsing the datasets blocks the JavaScript thread.
 */
const START_DELAY_MS = 1500;
/** With the 10 s request timeout, a failed query recovers within 30 s of the server's return. */
const RECOVERY_INTERVAL_MS = 15_000;

async function prefetchReferenceData({ queryClient, transitApi }: AppCore): Promise<void> {
  await queryClient.prefetchQuery(getStopsQuery(transitApi));
  await queryClient.prefetchQuery(getFaresQuery(transitApi));
  await queryClient.prefetchQuery(getLinesQuery(transitApi));
  await queryClient.prefetchQuery(getRechargePointsQuery(transitApi));
  await queryClient.prefetchQuery(getBikePathsQuery(transitApi));
  await queryClient.prefetchQuery(getParkingQuery(transitApi));
  await queryClient.prefetchQuery(getToursQuery(transitApi));
  await queryClient.prefetchQuery(getSuggestedPlacesQuery(transitApi));
}

async function refreshStoredData(core: AppCore): Promise<void> {
  await prefetchReferenceData(core);
  if (onlineManager.isOnline()) await core.bundleUpdater.updateIfDue();
}

/**
 * Keeps every reference dataset and the city bundle on the device, so a screen works offline before
 * its first visit, and refetches failed queries.
 */
export function useDataRefresh(): void {
  const core = useAppCore();

  useEffect(() => {
    function refreshIfActive(): void {
      if (!focusManager.isFocused() || !onlineManager.isOnline()) return;
      void refetchFailedQueries(core.queryClient);
      void refreshStoredData(core);
    }
    const startTimer = setTimeout(() => void refreshStoredData(core), START_DELAY_MS);
    const recoveryTimer = setInterval(refreshIfActive, RECOVERY_INTERVAL_MS);
    const unsubscribeFromFocus = focusManager.subscribe(refreshIfActive);
    const unsubscribeFromNetwork = onlineManager.subscribe(refreshIfActive);
    return () => {
      clearTimeout(startTimer);
      clearInterval(recoveryTimer);
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
    };
  }, [core]);
}
