import { z } from 'zod';

import {
  createPersistedStore,
  type PersistedStore,
  type StoreDependencies,
} from '@/core/storage/persisted-store';

const voiceStateSchema = z.object({
  /** The rider's consent to online recognition, on a device without on-device recognition. */
  onlineRecognition: z.enum(['undecided', 'allowed', 'declined']),
});

export type VoiceStore = PersistedStore<z.infer<typeof voiceStateSchema>>;

export function createVoiceStore(dependencies: StoreDependencies): VoiceStore {
  return createPersistedStore(dependencies, {
    name: 'voice',
    schema: voiceStateSchema,
    initialState: { onlineRecognition: 'undecided' },
  });
}
