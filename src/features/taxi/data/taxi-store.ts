import { pointSchema, taxiRequestSchema } from '@ochava/contract';
import { z } from 'zod';

import { createRequiredContext } from '@/core/required-context';
import {
  createPersistedStore,
  type PersistedStore,
  type StoreDependencies,
} from '@/core/storage/persisted-store';

const pickupSchema = pointSchema.extend({ name: z.string().optional() });
export type Pickup = z.infer<typeof pickupSchema>;

const taxiStateSchema = z.object({
  /** The contact phone of the last order, in E.164. */
  phone: z.string().nullable(),
  /** The pickup of the last order. The server keeps only its coordinates. */
  pickup: pickupSchema.nullable(),
  /** The note of the last order; null in a store of an earlier release. */
  note: z.string().nullable().default(null),
  /** An order that may or may not have reached the server. */
  unansweredOrder: z.object({ id: z.string(), sentAtMs: z.number() }).nullable(),
  request: taxiRequestSchema.nullable(),
  /**
   * The time at which the server reported the end of `request`. A timeout on the device leaves it
   * null.
   */
  endedAtMs: z.number().nullable(),
});

export type TaxiState = z.infer<typeof taxiStateSchema>;
export type TaxiStore = PersistedStore<TaxiState>;

export const NO_TAXI_REQUEST = {
  pickup: null,
  note: null,
  unansweredOrder: null,
  request: null,
  endedAtMs: null,
};

export function createTaxiStore(dependencies: StoreDependencies): TaxiStore {
  return createPersistedStore(dependencies, {
    name: 'taxi',
    schema: taxiStateSchema,
    initialState: { phone: null, ...NO_TAXI_REQUEST },
  });
}

export const [TaxiStoreContext, useTaxiStore] =
  createRequiredContext<TaxiStore>('TaxiStoreContext');
