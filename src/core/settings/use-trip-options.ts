import { useStore } from 'zustand';

import { useAppCore } from '../app-core';
import type { TripOptions } from './trip-options';

export function useTripOptions(): TripOptions {
  return useStore(useAppCore().tripOptionsStore);
}
