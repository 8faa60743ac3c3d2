import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import {
  createPersistedStore,
  type PersistedStore,
  type StoreDependencies,
} from '@/core/storage/persisted-store';

import { type GuidanceState, guidanceStateSchema } from '../domain/guidance-state';

const PROGRESS_WRITE_INTERVAL_MS = 15_000;

const guidanceStoreSchema = z.object({
  guidance: guidanceStateSchema.nullable(),
  isMuted: z.boolean(),
  /** The alarm limit prevented the alighting alarm, which is set as soon as there is room. */
  isAlightingAlarmPending: z.boolean().default(false),
});

export interface GuidanceStore extends PersistedStore<z.infer<typeof guidanceStoreSchema>> {
  /** Like `saveState`, but throttles the write, because a fix can arrive every second. */
  readonly updateProgress: (guidance: GuidanceState) => Promise<void>;
}

export function createGuidanceStore(dependencies: StoreDependencies): GuidanceStore {
  const persistedStore = createPersistedStore(dependencies, {
    name: 'guidance',
    schema: guidanceStoreSchema,
    initialState: { guidance: null, isMuted: false, isAlightingAlarmPending: false },
  });
  const { setState, ...liveStore } = createStore(persistedStore.getState);
  let lastWriteMs = 0;

  const saveState: GuidanceStore['saveState'] = (change) => {
    setState(change);
    lastWriteMs = Date.now();
    return persistedStore.saveState(liveStore.getState());
  };

  return {
    ...liveStore,
    hydration: persistedStore.hydration.then(() => setState(persistedStore.getState())),
    saveState,
    async updateProgress(guidance) {
      if (Date.now() - lastWriteMs < PROGRESS_WRITE_INTERVAL_MS) setState({ guidance });
      else await saveState({ guidance });
    },
  };
}
