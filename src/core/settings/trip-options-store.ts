import {
  createPersistedStore,
  type PersistedStore,
  type StoreDependencies,
} from '../storage/persisted-store';
import { DEFAULT_TRIP_OPTIONS, type TripOptions, tripOptionsSchema } from './trip-options';

export type TripOptionsStore = PersistedStore<TripOptions>;

export function createTripOptionsStore(dependencies: StoreDependencies): TripOptionsStore {
  return createPersistedStore(dependencies, {
    name: 'trip-options',
    schema: tripOptionsSchema,
    initialState: DEFAULT_TRIP_OPTIONS,
  });
}
