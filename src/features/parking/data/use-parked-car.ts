import type { ParkingZone } from '@ochava/contract';
import { useStore } from 'zustand';

import { useCity } from '@/core/api/city-context';
import { useAppCore } from '@/core/app-core';
import { useFormatters } from '@/core/i18n/use-formatters';
import { useAlarmService } from '@/features/alarms/data/alarm-service';

import { createParkedCarActions, type ParkedCarActions } from './parked-car-actions';
import { type ParkedCar, useParkingStore } from './parking-store';

export function useParkedCar(
  zones: readonly ParkingZone[],
): ParkedCarActions & { readonly car: ParkedCar | null } {
  const core = useAppCore();
  const formatters = useFormatters();
  const { timeZone } = useCity();
  const { permissions } = useAlarmService();
  const store = useParkingStore();
  return {
    car: useStore(store).car,
    ...createParkedCarActions({ core, formatters, timeZone, permissions, store, zones }),
  };
}
