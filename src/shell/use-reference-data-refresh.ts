import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getFaresQuery, getLinesQuery, getStopsQuery } from '@/core/api/city-queries';
import { getSuggestedPlacesQuery } from '@/core/api/place-queries';
import { type AppCore, useAppCore } from '@/core/app-core';
import { getBikePathsQuery } from '@/features/bikes/data/bike-queries';
import { getParkingQuery } from '@/features/parking/data/parking-queries';
import { getRechargePointsQuery } from '@/features/recharge/data/recharge-queries';
import { getToursQuery } from '@/features/tours/data/tour-queries';

/**
 * Delay that lets the first screen render before parsing the datasets blocks the JavaScript thread.
 */
const START_DELAY_MS = 1500;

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

/**
 * Keeps every reference dataset on the device, so a screen works offline before its first visit.
 */
export function useReferenceDataRefresh(): void {
  const core = useAppCore();

  useEffect(() => {
    const refreshIfActive = (isActive: boolean): void => {
      if (isActive) void prefetchReferenceData(core);
    };
    const timer = setTimeout(() => refreshIfActive(true), START_DELAY_MS);
    const unsubscribeFromFocus = focusManager.subscribe(refreshIfActive);
    const unsubscribeFromNetwork = onlineManager.subscribe(refreshIfActive);
    return () => {
      clearTimeout(timer);
      unsubscribeFromFocus();
      unsubscribeFromNetwork();
    };
  }, [core]);
}
