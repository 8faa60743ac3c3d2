import { instantSchema, pointSchema } from '@ochava/contract';
import { z } from 'zod';

import { createRequiredContext } from '@/core/required-context';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreDependencies,
} from '@/core/storage/persisted-store';

const parkedCarSchema = pointSchema.extend({
  /** The address, if the driver chose the position by a search. */
  name: z.string().nullable(),
  parkedAt: instantSchema,
  /** The end of the time that the driver paid for, if they entered one. */
  paidUntil: instantSchema.nullable(),
  /** The delivery time of the scheduled reminder, on the server clock. */
  reminderAt: instantSchema.nullable(),
});
export type ParkedCar = z.infer<typeof parkedCarSchema>;

export type ParkingStore = PersistedStore<{ car: ParkedCar | null }>;

export function createParkingStore(dependencies: StoreDependencies): ParkingStore {
  return createPersistedStore(dependencies, {
    name: 'parking',
    schema: z.object({ car: parkedCarSchema.nullable() }),
    initialState: { car: null },
  });
}

export const [ParkingStoreContext, useParkingStore] =
  createRequiredContext<ParkingStore>('ParkingStoreContext');
